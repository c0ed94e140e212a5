"""Binds media IDs to the record that first references them."""

from uuid import UUID

from jornada.errors import ApiError, ErrorCode
from jornada.media.models import Media
from jornada.media.schemas import MediaReference, MediaType
from jornada.workspaces.access import WriteContext


def register_media(
    context: WriteContext,
    reference: MediaReference,
    media_type: MediaType,
    *,
    owner_id: UUID,
    logbook_id: UUID | None = None,
    entry_id: UUID | None = None,
) -> None:
    """Let the caller upload `reference`, unless it already belongs to `owner_id`."""
    media = context.session.get(Media, (context.access.workspace_id, reference.id))
    if media is None:
        context.session.add(
            Media(
                workspace_id=context.access.workspace_id,
                changed_at=context.clock.next_timestamp(),
                type=media_type,
                owner_id=owner_id,
                logbook_id=logbook_id,
                entry_id=entry_id,
                uploader_id=context.access.user_id,
                **reference.model_dump(include=set(MediaReference.model_fields)),
            )
        )
    elif media.owner_id != owner_id or media.sha256 != reference.sha256:
        raise ApiError(
            ErrorCode.MEDIA_BELONGS_TO_ANOTHER_RECORD, f"Media {reference.id} belongs to another record."
        )
