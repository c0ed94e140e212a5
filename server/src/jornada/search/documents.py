"""Derives an entry's search document from its stored content."""

from collections import defaultdict
from collections.abc import Collection, Iterator
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from jornada.comments.models import Comment
from jornada.database import JsonObject
from jornada.media.models import Media
from jornada.search.sql import is_any_of
from jornada.text import normalize_text

DETAIL_TEXT_FIELDS = ("item_name", "sku", "person_name", "role", "organization", "purpose")
ATTACHMENT_TEXT_FIELDS = ("comment", "file_name", "corrected_transcript")


@dataclass
class RelatedTexts:
    """The searchable texts of one entry that are stored outside its content."""

    comments: dict[UUID, str] = field(default_factory=dict)
    # Keyed by attachment ID, as the content spells it.
    transcripts: dict[str, str] = field(default_factory=dict)

    def list_texts(self, content: JsonObject) -> list[str]:
        """Return the comments, and the transcripts of the clips that `content` still holds."""
        attachment_ids = {attachment["id"] for attachment in content["attachments"]}
        transcripts = [text for media_id, text in self.transcripts.items() if media_id in attachment_ids]
        return [*self.comments.values(), *transcripts]


def load_related_texts(
    session: Session, workspace_id: UUID, entry_ids: Collection[UUID]
) -> defaultdict[UUID, RelatedTexts]:
    related_texts: defaultdict[UUID, RelatedTexts] = defaultdict(RelatedTexts)
    for comment in session.execute(
        select(Comment.target_id, Comment.id, Comment.text)
        .where(Comment.workspace_id == workspace_id, is_any_of(Comment.target_id, entry_ids))
        .order_by(Comment.created_at)
    ):
        related_texts[comment.target_id].comments[comment.id] = comment.text
    for media in session.execute(
        select(Media.entry_id, Media.id, Media.transcript).where(
            Media.workspace_id == workspace_id, is_any_of(Media.entry_id, entry_ids), Media.transcript != ""
        )
    ):
        related_texts[media.entry_id].transcripts[str(media.id)] = media.transcript
    return related_texts


def get_local_timestamp(content: JsonObject) -> datetime:
    """Return the wall-clock time where the entry was recorded, without a time zone."""
    occurred = content["occurred"]
    utc_time = datetime.fromisoformat(occurred["at"].removesuffix("Z"))
    return utc_time + timedelta(minutes=occurred["utc_offset_minutes"])


def list_visible_photos(content: JsonObject) -> list[JsonObject]:
    """Return the photos to show: a marked copy replaces its original."""
    photos = [attachment for attachment in content["attachments"] if attachment["type"] == "photo"]
    original_ids = {photo["marked_from_id"] for photo in photos}
    return [photo for photo in photos if photo["id"] not in original_ids]


def list_image_files(content: JsonObject) -> list[JsonObject]:
    return [
        attachment
        for attachment in content["attachments"]
        if attachment["type"] == "file" and attachment["mime"].startswith("image/")
    ]


def iterate_searchable_texts(content: JsonObject) -> Iterator[str]:
    yield from (content["title"], content["text"], content["supplier"])
    yield from (content["details"].get(name, "") for name in DETAIL_TEXT_FIELDS)
    yield from (tag["label"] for tag in content["tags"])
    for attachment in content["attachments"]:
        yield from (attachment.get(name) or "" for name in ATTACHMENT_TEXT_FIELDS)


def build_content_columns(content: JsonObject, related_texts: RelatedTexts) -> JsonObject:
    """Return the `SearchDocument` columns that derive from `content` and `related_texts`."""
    texts = [*iterate_searchable_texts(content), *related_texts.list_texts(content)]
    return {
        "local_timestamp": get_local_timestamp(content),
        "kind": content["details"]["kind"],
        "tag_ids": [tag["id"] for tag in content["tags"]],
        "amount": content["money"] and content["money"]["amount"],
        "supplier_key": normalize_text(content["supplier"]),
        "responsible_id": content["responsible_id"],
        "photo_ids": [photo["id"] for photo in list_visible_photos(content)],
        "image_file_ids": [file["id"] for file in list_image_files(content)],
        "comment_ids": list(related_texts.comments) or None,
        "search_text": normalize_text(" ".join(texts)),
    }
