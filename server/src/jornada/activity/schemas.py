from typing import Literal
from uuid import UUID

from jornada.schema_types import Instant
from jornada.sync.base_schemas import BaseChange, NoFields, SyncedRecord

ActivityKind = Literal[
    "member_joined",
    "member_left",
    "member_removed",
    "role_changed",
    "access_changed",
    "task_assigned",
    "task_completed",
    "signature_requested",
    "signature_signed",
    "signature_declined",
]
NotificationKind = Literal[
    "mentioned",
    "commented",
    "member_joined",
    "role_changed",
    "access_changed",
    "task_assigned",
    "task_completed",
    "signature_requested",
    "signature_signed",
    "signature_declined",
    "correction_proposed",
]


class UserActionRecord(SyncedRecord):
    actor_id: UUID
    logbook_id: UUID | None
    entry_id: UUID | None
    task_id: UUID | None
    # The title of the entry or task, a member's role, or the names of a collaborator's logbooks.
    subject: str
    created_at: Instant


class ActivityRecord(UserActionRecord):
    """A feed item. The feed's entries and comments come from their own records."""

    kind: ActivityKind
    target_user_id: UUID | None


class NotificationRecord(UserActionRecord):
    kind: NotificationKind
    comment_id: UUID | None
    is_read: bool


class ReadNotification(BaseChange):
    entity_type: Literal["notification"]
    operation: Literal["read_notification"]
    fields: NoFields


NotificationChange = ReadNotification
