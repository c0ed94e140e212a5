"""Reads a report's entries, with their comments, transcripts and signatures, in batches."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from jornada.comments.models import Comment
from jornada.database import JsonObject
from jornada.entries.models import Entry
from jornada.media.models import Media
from jornada.search.documents import get_local_timestamp, list_visible_photos
from jornada.search.models import SearchDocument
from jornada.search.service import IS_DOCUMENT_ENTRY
from jornada.search.sql import is_any_of
from jornada.signatures.models import Signature
from jornada.signatures.validity import is_signature_current

BATCH_ENTRY_COUNT = 1000


@dataclass(frozen=True, slots=True)
class ReportSignature:
    typed_name: str
    signer_id: UUID
    is_guest: bool
    signed_at: datetime
    entry_version: int | None
    image_id: UUID | None
    is_current: bool


@dataclass(slots=True)
class ReportEntry:
    number: int
    logbook_id: UUID
    author_id: UUID
    # An `EntryContent` as stored. Validating it again would dominate a large report's time.
    content: JsonObject
    comments: Sequence[Comment]
    signatures: Sequence[ReportSignature]
    # The automatic transcripts, by attachment ID.
    transcripts: dict[str, str]

    @property
    def local_timestamp(self) -> datetime:
        return get_local_timestamp(self.content)

    @property
    def photos(self) -> list[JsonObject]:
        return list_visible_photos(self.content)

    @property
    def signed_amount(self) -> Decimal | None:
        """The amount, negative for a cost."""
        money = self.content["money"]
        if money is None:
            return None
        return Decimal(money["amount"]) if money["direction"] == "income" else -Decimal(money["amount"])

    def list_attachments(self, attachment_type: str) -> list[JsonObject]:
        return [item for item in self.content["attachments"] if item["type"] == attachment_type]

    def get_transcript(self, clip: JsonObject) -> str:
        corrected_transcript: str | None = clip["corrected_transcript"]
        return self.transcripts.get(clip["id"], "") if corrected_transcript is None else corrected_transcript


def iterate_entries(
    session: Session, workspace_id: UUID, is_match: ColumnElement[bool], *, includes_comments: bool
) -> Iterator[ReportEntry]:
    """Yield the entries whose search document satisfies `is_match`, oldest first."""
    result = session.connection().execute(
        select(
            Entry.id, Entry.entry_number, Entry.logbook_id, Entry.author_id, Entry.is_locked, Entry.content
        )
        .join(SearchDocument, IS_DOCUMENT_ENTRY)
        .where(is_match)
        .order_by(SearchDocument.local_timestamp, Entry.entry_number, SearchDocument.id)
        .execution_options(yield_per=BATCH_ENTRY_COUNT)
    )
    for rows in result.partitions():
        comments = load_comments(session, workspace_id, [row.id for row in rows] if includes_comments else [])
        signatures = load_signatures(session, workspace_id, [row.id for row in rows if row.is_locked])
        transcripts = load_transcripts(
            session, workspace_id, [row.id for row in rows if row.content["attachments"]]
        )
        for entry_id, number, logbook_id, author_id, _, content in rows:
            yield ReportEntry(
                number,
                logbook_id,
                author_id,
                content,
                comments.get(entry_id, ()),
                signatures.get(entry_id, ()),
                transcripts,
            )


def load_comments(session: Session, workspace_id: UUID, entry_ids: list[UUID]) -> dict[UUID, list[Comment]]:
    comments = defaultdict(list)
    for comment in session.scalars(
        select(Comment)
        .where(Comment.workspace_id == workspace_id, is_any_of(Comment.target_id, entry_ids))
        .order_by(Comment.created_at)
    ):
        comments[comment.target_id].append(comment)
    return comments


def load_transcripts(session: Session, workspace_id: UUID, entry_ids: list[UUID]) -> dict[str, str]:
    rows = session.execute(
        select(Media.id, Media.transcript).where(
            Media.workspace_id == workspace_id, is_any_of(Media.entry_id, entry_ids), Media.transcript != ""
        )
    )
    return {str(row.id): row.transcript for row in rows}


def load_signatures(
    session: Session, workspace_id: UUID, entry_ids: list[UUID]
) -> dict[UUID, list[ReportSignature]]:
    signatures = defaultdict(list)
    for signature, entry in session.execute(
        select(Signature, Entry)
        .join(Entry, (Entry.workspace_id == Signature.workspace_id) & (Entry.id == Signature.entry_id))
        .where(Signature.workspace_id == workspace_id, is_any_of(Signature.entry_id, entry_ids))
        .where(Signature.state == "signed")
        .order_by(Signature.signed_at)
    ):
        signatures[entry.id].append(
            ReportSignature(
                typed_name=signature.typed_name or "",
                signer_id=signature.signer_id,
                is_guest=signature.is_guest,
                signed_at=signature.signed_at or signature.created_at,
                entry_version=signature.entry_version,
                image_id=UUID(signature.image["id"]) if signature.image else None,
                is_current=is_signature_current(signature, entry),
            )
        )
    return signatures
