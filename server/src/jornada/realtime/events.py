"""Events that tell connected devices to pull. They carry IDs and no content."""

from typing import Literal
from uuid import UUID

from jornada.schema_types import Schema
from jornada.settings import Settings

EventName = Literal[
    "entry.changed",
    "task.assigned",
    "member.invited",
    "report.done",
    "workspace.changed",
    "access.changed",
    "support.replied",
]


class EventMessage(Schema):
    """What a device receives on the WebSocket."""

    name: EventName
    workspace_id: UUID | None
    record_ids: list[UUID]


class Event(Schema):
    """A message and its recipients, resolved in the transaction that caused it."""

    message: EventMessage
    user_ids: list[UUID]


def get_channel_name(settings: Settings) -> str:
    return f"{settings.redis_namespace}:events"
