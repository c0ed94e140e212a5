"""What all rows of a table share: their columns, their spelling conventions and their workspace."""

from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID
from zoneinfo import ZoneInfo

from jornada.imports.columns import Fields, match_header
from jornada.imports.numbers import find_header_currency
from jornada.imports.schemas import DateOrder, DecimalSeparator, ImportField, MoneyDirection


@dataclass(frozen=True)
class Destination:
    """What the workspace contributes to its imported entries."""

    workspace_id: UUID
    currency: str
    time_zone: ZoneInfo
    # Keyed by normalised display name and by email address.
    member_ids: Mapping[str, UUID]


@dataclass(frozen=True)
class Conventions:
    date_order: DateOrder | None
    decimal_separator: DecimalSeparator | None
    positive_amounts: MoneyDirection
    # The cost and outgoing columns in which no number is positive, so that the sign means nothing.
    negated_fields: set[ImportField]


class Layout:
    def __init__(
        self, headers: list[str], fields: Fields, conventions: Conventions, destination: Destination
    ) -> None:
        self.headers = headers
        self.fields = fields
        self.conventions = conventions
        self.destination = destination
        self.column_indexes: dict[ImportField | None, list[int]] = defaultdict(list)
        for index, field in enumerate(fields):
            self.column_indexes[field].append(index)
        self.header_currencies = [find_header_currency(header, destination.currency) for header in headers]
        # In an entry's text, a value that is no note needs its header to be understood.
        self.text_prefixes = [
            f"{header}: " if header and match_header(header) not in ("title", "text") else ""
            for header in headers
        ]
