"""Binds media IDs to the record that first references them."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select

from jornada.database import JsonObject, get_current_time
from jornada.entries.content import Attachment
from jornada.errors import ApiError, ErrorCode
from jornada.media.models import Media
from jornada.media.schemas import MediaReference, MediaType
from jornada.sync.bulk import filter_by_ids, insert_rows
from jornada.workspaces.access import WriteContext

SELECT_BINDINGS = filter_by_ids(select(Media.id, Media.owner_id, Media.sha256), Media)


class MediaBatch:
    """Registers any number of the files `media_ids` with one read and one write."""

    def __init__(self, context: WriteContext, media_ids: Collection[UUID]) -> None:
        self.context = context
        self.new_rows: list[JsonObject] = []
        # The owner's ID and the checksum of each registered file.
        self.bindings: dict[UUID, tuple[UUID, str]] = {}
        if media_ids:
            parameters = {"workspace_id": context.access.workspace_id, "ids": list(media_ids)}
            for media_id, owner_id, sha256 in context.session.execute(SELECT_BINDINGS, parameters):
                self.bindings[media_id] = (owner_id, sha256)

    def register_attachments(
        self, attachments: Sequence[Attachment], entry_id: UUID, logbook_id: UUID
    ) -> None:
        """Register all of `attachments`, or raise and register none."""
        for attachment in attachments:
            self.require_available(attachment, entry_id)
        for attachment in attachments:
            self.add_reference(attachment, attachment.type, entry_id, logbook_id, entry_id)

    def require_available(self, reference: MediaReference, owner_id: UUID) -> None:
        if self.bindings.get(reference.id) not in (None, (owner_id, reference.sha256)):
            raise ApiError(
                ErrorCode.MEDIA_BELONGS_TO_ANOTHER_RECORD, f"Media {reference.id} belongs to another record."
            )

    def add_reference(
        self,
        reference: MediaReference,
        media_type: MediaType,
        owner_id: UUID,
        logbook_id: UUID | None,
        entry_id: UUID | None,
    ) -> None:
        if reference.id in self.bindings:
            return
        self.bindings[reference.id] = (owner_id, reference.sha256)
        self.new_rows.append(
            {
                "workspace_id": self.context.access.workspace_id,
                "id": reference.id,
                "changed_at": self.context.clock.next_timestamp(),
                "type": media_type,
                "owner_id": owner_id,
                "logbook_id": logbook_id,
                "entry_id": entry_id,
                "uploader_id": self.context.access.user_id,
                "mime": reference.mime,
                "bytes": reference.bytes,
                "sha256": reference.sha256,
                "is_uploaded": False,
                "transcript_state": "none",
                "created_at": get_current_time(),
            }
        )

    def write_rows(self) -> None:
        insert_rows(self.context.session, Media, self.new_rows)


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
    batch = MediaBatch(context, [reference.id])
    batch.require_available(reference, owner_id)
    batch.add_reference(reference, media_type, owner_id, logbook_id, entry_id)
    batch.write_rows()
