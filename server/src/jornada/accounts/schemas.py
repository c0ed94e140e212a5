from uuid import UUID

from jornada.schema_types import Instant, Schema


class DeviceSessionView(Schema):
    id: UUID
    device_name: str
    created_at: Instant
    last_used_at: Instant
    is_current: bool
