"""What a user enters in an entry. Each top-level field is one unit of the merge."""

from collections.abc import Sequence
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from jornada.limits import MAX_ATTACHMENT_COUNT, MAX_AUDIO_DURATION_MS, MAX_TAG_COUNT
from jornada.media.markup import Mark
from jornada.media.schemas import MediaReference
from jornada.schema_types import (
    Amount,
    CommentText,
    Currency,
    Instant,
    LongText,
    Name,
    Percent,
    Quantity,
    Schema,
    ShortText,
)

EntryKind = Literal["general", "item_movement", "person"]


class Occurrence(Schema):
    at: Instant
    # East of UTC is positive. The entry's day is the date at this offset, for every reader.
    utc_offset_minutes: Annotated[int, Field(ge=-16 * 60, le=16 * 60)]


class Money(Schema):
    amount: Amount
    direction: Literal["cost", "income"]
    currency: Currency


class GeneralDetails(Schema):
    kind: Literal["general"]


class ItemMovementDetails(Schema):
    kind: Literal["item_movement"]
    item_name: Name
    sku: ShortText
    quantity: Quantity
    unit: ShortText
    direction: Literal["in", "out"]


class PersonDetails(Schema):
    kind: Literal["person"]
    person_name: Name
    role: ShortText
    organization: ShortText
    purpose: ShortText


class Progress(Schema):
    task_id: UUID
    percent: Percent


class EntryTag(Schema):
    id: UUID
    label: Name


class BaseAttachment(MediaReference):
    comment: CommentText


class PhotoAttachment(BaseAttachment):
    type: Literal["photo"]
    width: Annotated[int, Field(ge=1, le=100_000)]
    height: Annotated[int, Field(ge=1, le=100_000)]
    # A marked copy names its original, which stays in the list and is shown through the copy.
    marked_from_id: UUID | None
    marks: Annotated[list[Mark], Field(max_length=500)]


class FileAttachment(BaseAttachment):
    type: Literal["file"]
    file_name: Name


class AudioAttachment(BaseAttachment):
    type: Literal["audio"]
    duration_ms: Annotated[int, Field(ge=0, le=MAX_AUDIO_DURATION_MS)]
    waveform: Annotated[list[Percent], Field(max_length=100)]
    corrected_transcript: LongText | None


def validate_unique_ids(elements: Sequence[EntryTag | BaseAttachment]) -> Sequence[EntryTag | BaseAttachment]:
    if len({element.id for element in elements}) < len(elements):
        raise ValueError("two elements have the same id")
    return elements


EntryDetails = Annotated[GeneralDetails | ItemMovementDetails | PersonDetails, Field(discriminator="kind")]
Attachment = Annotated[PhotoAttachment | FileAttachment | AudioAttachment, Field(discriminator="type")]
TagList = Annotated[list[EntryTag], Field(max_length=MAX_TAG_COUNT), AfterValidator(validate_unique_ids)]
AttachmentList = Annotated[
    list[Attachment], Field(max_length=MAX_ATTACHMENT_COUNT), AfterValidator(validate_unique_ids)
]


class EntryContent(Schema):
    occurred: Occurrence
    title: ShortText
    text: LongText
    details: EntryDetails
    money: Money | None
    supplier: ShortText
    responsible_id: UUID | None
    progress: Progress | None
    tags: TagList
    attachments: AttachmentList
