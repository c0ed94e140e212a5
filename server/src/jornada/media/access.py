from uuid import UUID

from sqlalchemy.orm import Session

from jornada.errors import ApiError, ErrorCode
from jornada.media.models import Media
from jornada.workspaces.access import Access


def load_readable_media(session: Session, access: Access, media_id: UUID) -> Media:
    media = session.get(Media, (access.workspace_id, media_id))
    if media is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No record references media {media_id}.")
    if media.logbook_id is not None:
        access.require_logbook(media.logbook_id)
    return media
