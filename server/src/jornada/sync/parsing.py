"""Validates each pushed change on its own, so that an invalid one does not fail its batch."""

from dataclasses import dataclass
from uuid import UUID

from pydantic import TypeAdapter, ValidationError

from jornada.error_handlers import build_validation_error
from jornada.errors import ApiError
from jornada.schema_types import Schema
from jornada.sync.schemas import Change

CHANGE_ADAPTER: TypeAdapter[Change] = TypeAdapter(Change)


class ChangeIds(Schema):
    change_id: UUID
    entity_id: UUID


@dataclass(frozen=True)
class InvalidChange:
    change_id: UUID
    entity_id: UUID
    error: ApiError


def parse_change(value: object) -> Change | InvalidChange:
    """Raise only if `value` lacks the IDs that its result needs."""
    try:
        return CHANGE_ADAPTER.validate_python(value)
    except ValidationError as error:
        validation_error = build_validation_error(error.errors())
    try:
        ids = ChangeIds.model_validate(value)
    except ValidationError as error:
        raise build_validation_error(error.errors()) from error
    return InvalidChange(ids.change_id, ids.entity_id, validation_error)
