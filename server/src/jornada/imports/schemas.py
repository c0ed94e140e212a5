from typing import Literal
from uuid import UUID

from jornada.entries.content import EntryContent
from jornada.errors import ErrorCode
from jornada.schema_types import Instant, Schema

ImportField = Literal[
    "date",
    "time",
    "title",
    "text",
    "tags",
    "amount",
    "cost",
    "income",
    "direction",
    "currency",
    "supplier",
    "responsible",
    "item",
    "sku",
    "quantity",
    "quantity_in",
    "quantity_out",
    "movement",
    "unit",
    "person",
    "role",
    "organization",
    "purpose",
]
DateOrder = Literal["day_first", "month_first"]
DecimalSeparator = Literal[".", ","]
MoneyDirection = Literal["cost", "income"]
ImportStatus = Literal["draft", "running", "done", "failed", "undoing", "undone"]
RowProblem = Literal[
    "missing",
    "invalid_date",
    "invalid_time",
    "invalid_amount",
    "invalid_quantity",
    "invalid_currency",
    "invalid_direction",
    "invalid_movement",
    "both_directions",
    "too_long",
    "too_many_tags",
    "no_content",
    "extra_cells",
]


class ImportOptions(Schema):
    """The user's choices. The server infers each one that is None."""

    sheet_index: int | None = None
    # The field of each column; None skips the column. Only `text` and `tags` take several columns.
    fields: list[ImportField | None] | None = None
    date_order: DateOrder | None = None
    decimal_separator: DecimalSeparator | None = None
    positive_amounts: MoneyDirection | None = None


class Ambiguity(Schema):
    """The first value that has two readings, where nothing else in the file decides between them."""

    row_number: int
    value: str
    # The ISO date or the decimal that `value` is under each answer.
    readings: dict[str, str]


class RowError(Schema):
    row_number: int
    problem: RowProblem
    # None for a problem of the whole row.
    column_index: int | None
    value: str


class ImportColumn(Schema):
    header: str
    # Empty for a column without values.
    example: str
    field: ImportField | None


class PreviewRow(Schema):
    row_number: int
    content: EntryContent


class ImportPreview(Schema):
    sheet_names: list[str]
    sheet_index: int
    columns: list[ImportColumn]
    # False without a date column, or while an ambiguity lacks its option. No row is read then.
    is_ready: bool
    ambiguous_date: Ambiguity | None
    ambiguous_number: Ambiguity | None
    # None where other columns say whether an amount is a cost or income.
    positive_amounts: MoneyDirection | None
    new_count: int
    duplicate_count: int
    error_count: int
    # The first new rows and the first errors.
    rows: list[PreviewRow]
    errors: list[RowError]


class ImportView(Schema):
    id: UUID
    file_name: str
    status: ImportStatus
    progress_percent: int
    imported_count: int
    duplicate_count: int
    error_count: int
    undone_count: int
    error: ErrorCode | None
    created_at: Instant
