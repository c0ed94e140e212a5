"""Reads dates and times as people and spreadsheets spell them, in English and Spanish."""

import re
from collections.abc import Iterable
from contextlib import suppress
from datetime import UTC, date, datetime, time, timedelta, timezone
from functools import lru_cache
from typing import cast

from babel.dates import get_day_names, get_month_names
from openpyxl.utils.datetime import from_excel

from jornada.imports.schemas import DateOrder
from jornada.imports.sheets import Cell, format_cell
from jornada.text import normalize_text

LANGUAGES = ("en", "es")
MONTHS_BY_NAME = {
    spelling: month
    for language in LANGUAGES
    for month, name in get_month_names("wide", locale=language).items()
    for spelling in (name.lower(), name.lower()[:3], name.lower()[:4])
} | {"setiembre": 9, "set": 9}
IGNORED_WORDS = {
    spelling
    for language in LANGUAGES
    for name in get_day_names("wide", locale=language).values()
    for spelling in (normalize_text(name), *(normalize_text(name)[:length] for length in (3, 4, 5)))
} | {"de", "del", "a", "las", "la", "of", "the", "at", "st", "nd", "rd", "th", "o", "t"}

TIME_PATTERN = re.compile(
    r"(?<![\d:])(?P<hour>\d{1,2})(?:[:h](?P<minute>\d\d)(?::(?P<second>\d\d)(?:[.,]\d+)?)?"
    r"|(?= ?[ap]\.? ?m\b))"
    r"(?: ?(?P<meridiem>[ap])\.? ?m\b\.?| ?(?:h|hs|hrs)\b\.?)?"
    r"(?: ?(?P<utc>z|utc|gmt))?(?: ?(?P<sign>[+-])(?P<offset_hours>\d\d):?(?P<offset_minutes>\d\d)?$)?"
)
# Excel's numbers of the days from 1927 to 2118. A smaller number is more likely a year or a count.
SERIAL_PATTERN = re.compile(r"[1-7]\d{4}(?:[.,]\d+)?")
COMPACT_DATE_PATTERN = re.compile(r"^((?:19|20)\d\d)(\d\d)(\d\d)(?:t(\d\d)(\d\d)(\d\d))?(?!\d)")
CLOCK_PATTERN = re.compile(r" \d\d?:\d\d(:\d\d)?$")
MAX_DATE_LENGTH = 80
YEAR_RANGE = range(1901, 2999)


def convert_time(match: re.Match[str]) -> time:
    hour = int(match["hour"])
    if match["meridiem"] and hour <= 12:
        hour = hour % 12 + (12 if match["meridiem"] == "p" else 0)
    zone = UTC if match["utc"] else None
    if match["sign"]:
        offset = timedelta(hours=int(match["offset_hours"]), minutes=int(match["offset_minutes"] or 0))
        zone = timezone(-offset if match["sign"] == "-" else offset)
    return time(hour, int(match["minute"] or 0), int(match["second"] or 0), tzinfo=zone)


def split_time(text: str) -> tuple[str, time | None]:
    """Return `text` without its time of day, and that time. Raise `ValueError` for an impossible one."""
    match = TIME_PATTERN.search(text)
    if match is None:
        return text, None
    return f"{text[: match.start()]} {text[match.end() :]}".strip(), convert_time(match)


def build_date(year: str, month: str | int, day: str) -> date | None:
    # As in Excel, a two-digit year from 50 on is of the last century.
    full_year = int(year) + (0 if len(year) != 2 else 2000 if int(year) < 50 else 1900)
    with suppress(ValueError):
        return date(full_year, int(month), int(day)) if full_year in YEAR_RANGE else None
    return None


@lru_cache(16384)
def read_days(text: str) -> tuple[date | None, date | None]:
    """Return the day that `text` names if the day comes first, and the one if the month does."""
    tokens = re.findall(r"[0-9]+|[a-z]+", text)
    numbers = [token for token in tokens if token.isdigit()]
    words = [token for token in tokens if not token.isdigit()]
    if any(len(number) > 4 for number in numbers):
        return None, None
    if len(numbers) == 3 and IGNORED_WORDS.issuperset(words):
        first, second, third = numbers
        if len(first) == 4:
            return build_date(first, second, third), build_date(first, second, third)
        return build_date(third, second, first), build_date(third, first, second)
    # "mar" is March, and also Tuesday in Spanish, which precedes the month.
    month_names = [word for word in words if word in MONTHS_BY_NAME]
    if len(numbers) == 2 and month_names and IGNORED_WORDS.issuperset(set(words) - {month_names[-1]}):
        day, year = reversed(numbers) if len(numbers[0]) == 4 else numbers
        named_date = build_date(year, MONTHS_BY_NAME[month_names[-1]], day)
        return named_date, named_date
    return None, None


def read_date_cell(cell: Cell) -> tuple[date | None, date | None, time | None]:
    """Return the day-first reading, the month-first reading and the time of day of `cell`."""
    text = format_cell(cell)
    if len(text) > MAX_DATE_LENGTH:
        return None, None, None
    text = normalize_text(text)
    if SERIAL_PATTERN.fullmatch(text):
        moment = cast(datetime, from_excel(float(text.replace(",", ".")))) + timedelta(milliseconds=500)
        return moment.date(), moment.date(), moment.time().replace(microsecond=0)
    if compact := COMPACT_DATE_PATTERN.match(text):
        clock_text = f" {compact[4]}:{compact[5]}:{compact[6]}" if compact[4] else ""
        text = f"{compact[1]}-{compact[2]}-{compact[3]}{clock_text}{text[compact.end() :]}"
    try:
        day_text, time_of_day = split_time(text)
    except ValueError:
        return None, None, None
    return *read_days(day_text), time_of_day


def is_date(text: str) -> bool:
    """A plain number does not count, because an amount can look like Excel's number of a day."""
    return not re.fullmatch(r"\d+([.,]\d+)?", text.strip()) and any(read_date_cell(text)[:2])


def list_date_readings(cell: Cell) -> dict[str, str]:
    day_first, month_first, _ = read_date_cell(cell)
    days = {"day_first": day_first, "month_first": month_first}
    return {order: day.isoformat() for order, day in days.items() if day}


def infer_date_order(cells: Iterable[Cell]) -> DateOrder | None:
    """Return the order that dates such as 25/01/2027 prove, unless others prove the opposite."""
    orders: set[DateOrder] = set()
    # Without their times, most cells repeat.
    for cell in {CLOCK_PATTERN.sub("", cell) for cell in cells if isinstance(cell, str)}:
        day_first, month_first, _ = read_date_cell(cell)
        if (day_first is None) != (month_first is None):
            orders.add("day_first" if day_first else "month_first")
    return orders.pop() if len(orders) == 1 else None


def parse_date(cell: Cell, order: DateOrder | None) -> datetime | None:
    """Return a time that has a zone only if `cell` names one. `order` decides an ambiguous day only."""
    day_first, month_first, time_of_day = read_date_cell(cell)
    day = (month_first or day_first) if order == "month_first" else (day_first or month_first)
    return datetime.combine(day, time_of_day or time()) if day else None


def parse_time(cell: Cell) -> time | None:
    if isinstance(cell, float) and 0 <= cell < 1:
        return (
            (datetime.fromtimestamp(0, UTC) + timedelta(days=cell, milliseconds=500))
            .time()
            .replace(microsecond=0)
        )
    # In a column of times, "8", "8h" and "8.30" can mean nothing else.
    text = normalize_text(f"{cell:.2f}" if isinstance(cell, float) else cell)
    if plain_time := re.fullmatch(r"(\d{1,2})(?:\.(\d\d))? ?h?", text):
        text = f"{plain_time[1]}:{plain_time[2] or '00'}"
    try:
        rest, time_of_day = split_time(text)
    except ValueError:
        return None
    return time_of_day if rest == "" or any(read_days(rest)) else None
