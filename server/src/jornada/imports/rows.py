"""Turns one row of a table into the content of an entry."""

import re
from datetime import datetime, timedelta, timezone
from decimal import ROUND_HALF_UP, Decimal
from functools import lru_cache
from uuid import UUID, uuid5

from jornada.database import JsonObject
from jornada.imports.columns import ITEM_FIELDS, PERSON_FIELDS, QUANTITY_FIELDS
from jornada.imports.dates import parse_date, parse_time
from jornada.imports.layout import Layout
from jornada.imports.numbers import Number, parse_currency, read_number
from jornada.imports.schemas import ImportField, RowProblem
from jornada.imports.sheets import Cell, format_cell
from jornada.imports.vocabulary import (
    DIRECTIONS_BY_WORD,
    MOVEMENTS_BY_WORD,
    PLACEHOLDERS,
    normalize_words,
)
from jornada.limits import MAX_NAME_LENGTH, MAX_TAG_COUNT, MAX_TEXT_LENGTH
from jornada.schema_types import format_instant
from jornada.text import normalize_text

MONEY_FIELDS: tuple[ImportField, ...] = ("amount", "cost", "income")
# A dash in a title or a text is the user's own text.
FREE_TEXT_FIELDS = ("title", "text")
NUMBER_LIMIT = Decimal(10) ** 12
MAX_UTC_OFFSET = timedelta(hours=16)


class InvalidRowError(Exception):
    def __init__(self, problem: RowProblem, column_index: int | None) -> None:
        super().__init__(problem)
        self.problem = problem
        self.column_index = column_index


@lru_cache(4096)
def build_tag(workspace_id: UUID, label: str) -> JsonObject:
    """Return the tag with the ID that a device gives the same label."""
    return {"id": str(uuid5(workspace_id, normalize_text(label))), "label": label}


class RowReader:
    """Each method raises `InvalidRowError` for the first cell that it cannot read."""

    def __init__(self, layout: Layout, cells: list[Cell]) -> None:
        self.layout = layout
        self.cells = cells
        # The first cell with a value of each field, and its column's index.
        self.values: dict[ImportField, Cell] = {}
        self.indexes: dict[ImportField, int] = {}
        for index, (field, cell) in enumerate(zip(layout.fields, cells, strict=False)):
            if field is None or cell == "" or field in self.values:
                continue
            if field in FREE_TEXT_FIELDS or format_cell(cell).lower() not in PLACEHOLDERS:
                self.values[field], self.indexes[field] = cell, index
        # The columns whose values fit no field of this entry, and so are kept in its text.
        self.leftover_indexes: list[int] = []

    def read_content(self) -> JsonObject:
        """Return the JSON of an `EntryContent`."""
        if len(self.cells) > len(self.layout.headers):
            raise InvalidRowError("extra_cells", None)
        occurred = self.read_occurrence()
        details = self.read_details()
        money = self.read_money()
        responsible_id = self.read_responsible_id()
        supplier = self.read_name("supplier")
        tags = self.read_tags()
        title, text = self.read_title_and_text()
        title = title or details.get("item_name") or details.get("person_name") or ""
        if not title and not text:
            title = supplier or (tags[0]["label"] if tags else "")
        if not title and not text:
            raise InvalidRowError("no_content", None)
        return {
            "occurred": occurred,
            "title": title,
            "text": text,
            "details": details,
            "money": money,
            "supplier": supplier,
            "responsible_id": responsible_id,
            "progress": None,
            "tags": tags,
            "attachments": [],
        }

    def build_error(self, problem: RowProblem, *fields: ImportField) -> InvalidRowError:
        """Name the column of the first of `fields` that has one."""
        indexes = (index for field in fields for index in self.layout.column_indexes[field])
        return InvalidRowError(problem, next(indexes, None))

    def get_text(self, field: ImportField) -> str:
        return format_cell(self.values.get(field, ""))

    def read_name(self, field: ImportField) -> str:
        name = " ".join(self.get_text(field).split())
        if len(name) > MAX_NAME_LENGTH:
            raise self.build_error("too_long", field)
        return name

    def keep_in_text(self, *fields: ImportField) -> None:
        self.leftover_indexes += [self.indexes[field] for field in fields if field in self.indexes]

    def read_occurrence(self) -> JsonObject:
        if "date" not in self.values:
            raise self.build_error("missing", "date")
        moment = parse_date(self.values["date"], self.layout.conventions.date_order)
        if moment is None or abs(moment.utcoffset() or timedelta()) > MAX_UTC_OFFSET:
            raise self.build_error("invalid_date", "date")
        if "time" in self.values:
            time_of_day = parse_time(self.values["time"])
            if time_of_day is None:
                raise self.build_error("invalid_time", "time")
            moment = datetime.combine(moment, time_of_day, moment.tzinfo)
        offset = moment.utcoffset() if moment.tzinfo else self.layout.destination.time_zone.utcoffset(moment)
        offset_minutes = round((offset or timedelta()) / timedelta(minutes=1))
        instant = moment.replace(tzinfo=timezone(timedelta(minutes=offset_minutes)))
        return {"at": format_instant(instant), "utc_offset_minutes": offset_minutes}

    def read_signed_number(
        self, fields: tuple[ImportField, ...], problem: RowProblem, decimal_count: int
    ) -> tuple[ImportField, Number, Decimal] | None:
        """Return the one of `fields` that has a number, the number and its value. Zero yields to others."""
        results = []
        for field in fields:
            if field not in self.values:
                continue
            number = read_number(self.values[field])
            if number is None:
                raise self.build_error(problem, field)
            value = number.get_value(self.layout.conventions.decimal_separator)
            if abs(value) >= NUMBER_LIMIT:
                raise self.build_error(problem, field)
            rounded_value = value.quantize(Decimal(10) ** -decimal_count, ROUND_HALF_UP)
            # Excel shows a formula's result rounded. Typed digits are never dropped.
            if rounded_value != value and isinstance(self.values[field], str):
                raise self.build_error(problem, field)
            is_negated = field in self.layout.conventions.negated_fields
            results.append((field, number, -rounded_value if is_negated else rounded_value))
        nonzero_results = [result for result in results if result[2] != 0]
        if len(nonzero_results) > 1:
            raise self.build_error("both_directions", nonzero_results[1][0])
        return next(iter(nonzero_results or results), None)

    def read_money(self) -> JsonObject | None:
        result = self.read_signed_number(MONEY_FIELDS, "invalid_amount", 2)
        if result is None:
            return None
        field, number, value = result
        direction: str | None = self.layout.conventions.positive_amounts if field == "amount" else field
        if field == "amount" and "direction" in self.values:
            direction = DIRECTIONS_BY_WORD.get(normalize_words(self.get_text("direction")))
            if direction is None:
                raise self.build_error("invalid_direction", "direction")
        elif value < 0:
            direction = "income" if direction == "cost" else "cost"
        currency = self.read_currency(field, number.label)
        return {"amount": f"{abs(value):.2f}", "direction": direction, "currency": currency}

    def read_currency(self, money_field: ImportField, label: str) -> str:
        layout = self.layout
        currency = layout.header_currencies[self.indexes[money_field]] or layout.destination.currency
        if "currency" in self.values:
            column_currency = parse_currency(self.get_text("currency"), currency)
            if column_currency is None:
                raise self.build_error("invalid_currency", "currency")
            currency = column_currency
        label_currency = parse_currency(label, currency) if label else currency
        if label_currency is None:
            raise self.build_error("invalid_amount", money_field)
        return currency if "currency" in self.values else label_currency

    def read_details(self) -> JsonObject:
        if "item" in self.values:
            self.keep_in_text(*PERSON_FIELDS)
            return self.read_movement()
        self.keep_in_text(*ITEM_FIELDS)
        if "person" not in self.values:
            self.keep_in_text(*PERSON_FIELDS)
            return {"kind": "general"}
        return {
            "kind": "person",
            "person_name": self.read_name("person"),
            "role": self.read_name("role"),
            "organization": self.read_name("organization"),
            "purpose": self.read_name("purpose"),
        }

    def read_movement(self) -> JsonObject:
        result = self.read_signed_number(QUANTITY_FIELDS, "invalid_quantity", 6)
        if result is None:
            raise self.build_error("missing", *QUANTITY_FIELDS, "item")
        field, number, value = result
        if value == 0:
            raise self.build_error("invalid_quantity", field)
        direction: str | None = "out" if (field == "quantity_out") != (value < 0) else "in"
        if field == "quantity" and "movement" in self.values:
            direction = MOVEMENTS_BY_WORD.get(normalize_words(self.get_text("movement")))
            if direction is None:
                raise self.build_error("invalid_movement", "movement")
        return {
            "kind": "item_movement",
            "item_name": self.read_name("item"),
            "sku": self.read_name("sku"),
            "quantity": f"{abs(value).normalize():f}",
            "unit": self.read_name("unit") or number.label,
            "direction": direction,
        }

    def read_responsible_id(self) -> str | None:
        member_id = self.layout.destination.member_ids.get(normalize_text(self.get_text("responsible")))
        if member_id is None:
            self.keep_in_text("responsible")
            return None
        return str(member_id)

    def list_texts(self, indexes: list[int]) -> list[tuple[int, str]]:
        return [
            (i, format_cell(self.cells[i])) for i in indexes if i < len(self.cells) and self.cells[i] != ""
        ]

    def read_tags(self) -> list[JsonObject]:
        tags: dict[str, JsonObject] = {}
        for index, text in self.list_texts(self.layout.column_indexes["tags"]):
            for part in re.split(r"[,;|\n]", text):
                label = " ".join(part.split())
                if len(label) > MAX_NAME_LENGTH:
                    raise InvalidRowError("too_long", index)
                if label and label.lower() not in PLACEHOLDERS:
                    tag = build_tag(self.layout.destination.workspace_id, label)
                    tags.setdefault(tag["id"], tag)
        if len(tags) > MAX_TAG_COUNT:
            raise self.build_error("too_many_tags", "tags")
        return list(tags.values())

    def read_title_and_text(self) -> tuple[str, str]:
        """A title over the limit is shortened, and kept whole in the text."""
        lines = []
        title = " ".join(self.get_text("title").split())
        if len(title) > MAX_NAME_LENGTH:
            lines.append(self.get_text("title"))
            title = f"{title[: MAX_NAME_LENGTH - 1]}…"
        for index, text in self.list_texts([*self.layout.column_indexes["text"], *self.leftover_indexes]):
            lines.append(self.layout.text_prefixes[index] + text)
        text = "\n".join(lines)
        if len(text) > MAX_TEXT_LENGTH:
            raise self.build_error("too_long", "text", "title")
        return title, text
