from datetime import date
from typing import Literal
from uuid import UUID

from pydantic import Field

from jornada.schema_types import CommentText, Instant, Language, Schema, ShortText, TimeZoneName

TrainingTopic = Literal["getting_started", "team", "reports", "inventory"]


class TrainingDetails(Schema):
    topic: TrainingTopic
    preferred_date: date
    time_of_day: Literal["morning", "afternoon"]
    time_zone: TimeZoneName
    phone: ShortText


class NewSupportMessage(Schema):
    # Chosen by the device, so that a retried request sends one message.
    id: UUID
    text: CommentText = Field(min_length=1)


class NewTrainingRequest(Schema):
    id: UUID
    text: CommentText
    training: TrainingDetails


class SupportMessageView(Schema):
    id: UUID
    # True for a message from the staff.
    is_reply: bool
    author_name: str
    text: str
    training: TrainingDetails | None
    is_read: bool
    created_at: Instant


class SupportCustomer(Schema):
    id: UUID
    email: str
    display_name: str
    language: Language


class SupportConversation(Schema):
    customer: SupportCustomer
    # Oldest first.
    messages: list[SupportMessageView]


class SupportConversationSummary(Schema):
    customer: SupportCustomer
    last_message: SupportMessageView
