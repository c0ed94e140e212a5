from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from jornada.entries.content import EntryKind
from jornada.entries.schemas import EntryRecord
from jornada.limits import MAX_TAG_COUNT
from jornada.schema_types import Amount, Schema, ShortText

MAX_HIT_COUNT = 200


class EntryFilter(Schema):
    """Narrows the entries of a search or a report. An absent field matches every entry."""

    # Each word must occur in the entry, one of its comments or one of its transcripts.
    text: ShortText | None = None
    logbook_id: UUID | None = None
    kind: EntryKind | None = None
    # Matches an entry with any of the tags.
    tag_ids: Annotated[list[UUID], Field(max_length=MAX_TAG_COUNT)] | None = None
    # Inclusive dates where the entry was recorded.
    date_from: date | None = None
    date_to: date | None = None
    # Inclusive, for costs and income alike.
    amount_min: Amount | None = None
    amount_max: Amount | None = None
    # Any part of the supplier's name.
    supplier: ShortText | None = None
    responsible_id: UUID | None = None
    is_signed: bool | None = None


class SearchRequest(Schema):
    filter: EntryFilter
    limit: Annotated[int, Field(ge=1, le=MAX_HIT_COUNT)] = 50


class SearchHit(Schema):
    entry: EntryRecord
    # The entry's comments and automatic transcripts, for the excerpt.
    related_texts: list[str]


class SearchResult(Schema):
    # Newest first.
    hits: list[SearchHit]
    has_more: bool
