import json
from pathlib import Path
from typing import Annotated
from uuid import UUID
from zoneinfo import ZoneInfo

import typer

from jornada.errors import ApiError
from jornada.imports.layout import Destination
from jornada.imports.parsing import ParsedSheet, parse_sheet
from jornada.imports.schemas import DateOrder, DecimalSeparator, ImportOptions, MoneyDirection
from jornada.imports.sheets import read_sheets
from jornada.schema_types import TIME_ZONE_NAMES


def preview_import(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="An Excel or CSV file.")],
    sheet: Annotated[int | None, typer.Option(min=1, help="The sheet's position, from 1.")] = None,
    date_order: Annotated[DateOrder | None, typer.Option(help="Decides dates like 01/02/2027.")] = None,
    decimal_separator: Annotated[DecimalSeparator | None, typer.Option(help="Decides 1.234.")] = None,
    positive_amounts: MoneyDirection | None = None,
    currency: Annotated[str, typer.Option(help="For amounts that name none.")] = "EUR",
    time_zone: Annotated[str, typer.Option(help="For times that name none.")] = "UTC",
) -> None:
    """Print as JSON the entries that importing FILE would create, and its errors by row."""
    if time_zone not in TIME_ZONE_NAMES:
        raise typer.BadParameter(f"{time_zone!r} is not an IANA time zone.", param_hint="--time-zone")
    options = ImportOptions(
        sheet_index=None if sheet is None else sheet - 1,
        date_order=date_order,
        decimal_separator=decimal_separator,
        positive_amounts=positive_amounts,
    )
    destination = Destination(UUID(int=0), currency.upper(), ZoneInfo(time_zone), member_ids={})
    try:
        parsed_sheet = parse_sheet(read_sheets(file.read_bytes()), options, destination)
    except ApiError as error:
        raise SystemExit(error.body.message) from None
    if not parsed_sheet.is_ready:
        raise SystemExit(describe_missing_choice(parsed_sheet, options))
    result = {
        "columns": [{"header": column.header, "field": column.field} for column in parsed_sheet.columns],
        "rows": [{"row_number": row.row_number, **row.content} for row in parsed_sheet.rows],
        "errors": [error.model_dump() for error in parsed_sheet.errors],
    }
    typer.echo(json.dumps(result, indent=2, ensure_ascii=False))


def describe_missing_choice(parsed_sheet: ParsedSheet, options: ImportOptions) -> str:
    if (ambiguity := parsed_sheet.ambiguous_date) and options.date_order is None:
        return (
            f"Row {ambiguity.row_number}: the day and month of {ambiguity.value!r} are ambiguous. "
            "Pass --date-order day_first or --date-order month_first."
        )
    if (ambiguity := parsed_sheet.ambiguous_number) and options.decimal_separator is None:
        return (
            f"Row {ambiguity.row_number}: {ambiguity.value!r} can have decimals or thousands. "
            "Pass --decimal-separator . or --decimal-separator ,"
        )
    headers = [column.header for column in parsed_sheet.columns]
    return f'No column of {headers} holds dates. Give the date column the header "Date" or "Fecha".'
