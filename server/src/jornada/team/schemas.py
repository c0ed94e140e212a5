from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from jornada.schema_types import Email, Instant, Schema

MAX_INVITATION_ADDRESS_COUNT = 50

GrantableRole = Literal["admin", "member", "viewer"]


class AccessGrant(Schema):
    """A role, and the logbooks that it applies to."""

    role: GrantableRole
    # A collaborator's logbooks. None grants every logbook.
    logbook_ids: Annotated[list[UUID], Field(min_length=1, max_length=1000)] | None

    @model_validator(mode="after")
    def validate_admin_scope(self) -> Self:
        if self.role == "admin" and self.logbook_ids is not None:
            raise ValueError("role 'admin' requires logbook_ids to be null")
        return self


class MemberSyncTime(Schema):
    id: UUID
    last_synced_at: Instant | None


class NewInvitations(AccessGrant):
    emails: list[Email] = Field(min_length=1, max_length=MAX_INVITATION_ADDRESS_COUNT)


class SentInvitation(Schema):
    id: UUID
    email: str
    role: GrantableRole
    logbook_ids: list[UUID] | None
    expires_at: Instant
    # The link of the email. It works only for the account with the invited address.
    url: str


class ReceivedInvitation(Schema):
    id: UUID
    workspace_name: str
    inviter_name: str
    role: GrantableRole
    # None for an invitation to every logbook.
    logbook_names: list[str] | None
    expires_at: Instant
