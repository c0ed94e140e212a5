"""The outcomes of one batch's changes: which are replays, which are held, and which to store."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Self
from uuid import UUID

from sqlalchemy import select

from jornada.errors import ApiError, ErrorBody
from jornada.sync.bulk import filter_by_ids, insert_rows
from jornada.sync.missing_records import build_held_error
from jornada.sync.models import ChangeOutcome
from jornada.sync.parsing import InvalidChange
from jornada.sync.registry import ENTITY_DEFINITIONS
from jornada.sync.schemas import Change
from jornada.workspaces.access import WriteContext

# After any other status the device sends the same change again.
FINAL_STATUSES = frozenset({200, 403, 409})

SELECT_OUTCOMES = filter_by_ids(
    select(ChangeOutcome.id, ChangeOutcome.status, ChangeOutcome.error), ChangeOutcome
)


@dataclass(frozen=True)
class Outcome:
    status: int
    error: ErrorBody | None

    @classmethod
    def from_error(cls, error: ApiError) -> Self:
        return cls(error.code.status, error.body)


APPLIED = Outcome(200, None)


class OutcomeLog:
    def __init__(self, outcomes: dict[UUID, Outcome], held_record_ids: set[UUID]) -> None:
        self.outcomes = outcomes
        self.held_record_ids = held_record_ids

    def copy(self) -> "OutcomeLog":
        return OutcomeLog(dict(self.outcomes), set(self.held_record_ids))

    def record_outcome(self, change: Change | InvalidChange, outcome: Outcome) -> None:
        self.outcomes[change.change_id] = outcome
        if outcome.status not in FINAL_STATUSES:
            self.held_record_ids.add(change.entity_id)

    def require_no_held_dependency(self, change: Change) -> None:
        if not self.held_record_ids:
            return
        for record_id in (change.entity_id, *ENTITY_DEFINITIONS[change.entity_type].get_parent_ids(change)):
            if record_id in self.held_record_ids:
                raise build_held_error(record_id)


def load_outcomes(context: WriteContext, changes: Sequence[Change | InvalidChange]) -> dict[UUID, Outcome]:
    rows = context.session.execute(
        SELECT_OUTCOMES,
        {"workspace_id": context.access.workspace_id, "ids": [change.change_id for change in changes]},
    )
    return {
        change_id: Outcome(status, ErrorBody.model_validate(error) if error else None)
        for change_id, status, error in rows
    }


def store_final_outcomes(context: WriteContext, outcomes: dict[UUID, Outcome]) -> None:
    rows = [
        {
            "workspace_id": context.access.workspace_id,
            "id": change_id,
            "status": outcome.status,
            "error": outcome.error.model_dump(mode="json") if outcome.error else None,
        }
        for change_id, outcome in outcomes.items()
        if outcome.status in FINAL_STATUSES
    ]
    insert_rows(context.session, ChangeOutcome, rows)
