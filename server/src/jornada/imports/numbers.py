"""Reads amounts and quantities exactly, with either decimal separator."""

import re
import unicodedata
from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal
from functools import lru_cache

from babel.numbers import get_currency_symbol, list_currencies

from jornada.imports.schemas import DecimalSeparator
from jornada.imports.sheets import Cell, format_cell
from jornada.text import normalize_text

NUMBER_PATTERN = re.compile(
    r"(?P<prefix>[^0-9]*?)(?P<digits>[.,]?[0-9](?:[0-9.,' ]*[0-9])?[.,]?)(?P<exponent>[eE][+-]?[0-9]{1,2})?"
    r"(?P<suffix>(?:[^0-9]|(?<=[a-z])[23])*)"
)
DIGIT_PATTERNS: dict[DecimalSeparator, re.Pattern[str]] = {
    ".": re.compile(r"([0-9]*|[1-9][0-9]{0,2}([,' ])(?:[0-9]{2,3}\2)*[0-9]{3})(?:\.([0-9]*))?"),
    ",": re.compile(r"([0-9]*|[1-9][0-9]{0,2}([.' ])(?:[0-9]{3}\2)*[0-9]{3})(?:,([0-9]*))?"),
}
TYPOGRAPHIC_CHARACTERS = str.maketrans({"\u2212": "-", "\u2013": "-", "\u2019": "'"})
DIGITS_TO_ONES = str.maketrans("23456789", "11111111")
MAX_NUMBER_LENGTH = 60
CURRENCY_CODES = frozenset(list_currencies())
# Written with a dollar sign at home, and with their code in English.
PESO_CODES = ("ARS", "CLP", "COP", "CUP", "DOP", "UYU")
CURRENCIES_BY_NAME = {
    **dict.fromkeys(("€", "euro", "euros"), "EUR"),
    **dict.fromkeys(("us$", "u$s", "$us"), "USD"),
    **{"£": "GBP", "¥": "JPY", "₹": "INR", "r$": "BRL", "s/": "PEN", "mx$": "MXN"},
}


@dataclass(frozen=True)
class Number:
    # The value under each decimal separator that can read the digits.
    readings: dict[DecimalSeparator, Decimal]
    # The text beside the digits: a currency or a unit.
    label: str

    def get_value(self, separator: DecimalSeparator | None) -> Decimal:
        """`separator` decides an ambiguous number only, so a column may mix 12,50 and 12.50."""
        return self.readings[separator] if separator in self.readings else next(iter(self.readings.values()))


@lru_cache(4096)
def read_number(cell: Cell) -> Number | None:
    if isinstance(cell, float):
        value = Decimal(format_cell(cell))
        return Number({".": value, ",": value}, "") if value.is_finite() else None
    text = unicodedata.normalize("NFKC", cell.strip()).translate(TYPOGRAPHIC_CHARACTERS)
    match = NUMBER_PATTERN.fullmatch(text) if len(text) <= MAX_NUMBER_LENGTH else None
    if match is None:
        return None
    affixes = f"{match['prefix']} {match['suffix']}"
    # Accountants put a negative amount in brackets, or its sign last.
    is_negative = "-" in affixes or ("(" in match["prefix"] and ")" in match["suffix"])
    readings = {}
    for separator, pattern in DIGIT_PATTERNS.items():
        if digits := pattern.fullmatch(match["digits"]):
            value = Decimal(f"0{re.sub(r'[^0-9]', '', digits[1])}.{digits[3] or 0}{match['exponent'] or ''}")
            readings[separator] = -value if is_negative else value
    return Number(readings, re.sub(r"[-+()']", "", affixes).strip()) if readings else None


def list_number_readings(cell: Cell) -> dict[str, str]:
    number = read_number(cell)
    return {key: f"{value.normalize():f}" for key, value in number.readings.items()} if number else {}


def list_shapes(cells: Iterable[Cell]) -> list[Number]:
    """Return one number for each spelling. Only its sign and its separators are those of a cell.

    A column has few spellings, so this is much faster than reading every cell.
    """
    shapes = {
        cell.translate(DIGITS_TO_ONES) if isinstance(cell, str) else float((cell > 0) - (cell < 0))
        for cell in cells
    }
    return list(filter(None, map(read_number, shapes)))


def infer_decimal_separator(cells: Iterable[Cell]) -> DecimalSeparator | None:
    """Return the separator that numbers such as 12,50 prove, unless others prove the opposite."""
    separators = {next(iter(shape.readings)) for shape in list_shapes(cells) if len(shape.readings) == 1}
    return separators.pop() if len(separators) == 1 else None


@lru_cache(256)
def parse_currency(text: str, default_currency: str) -> str | None:
    """`$` is the default currency if that is written with a dollar sign, and the US dollar otherwise."""
    name = normalize_text(text).removesuffix(".")
    if name == "$":
        is_dollar = "$" in get_currency_symbol(default_currency, "en") or default_currency in PESO_CODES
        return default_currency if is_dollar else "USD"
    return name.upper() if name.upper() in CURRENCY_CODES else CURRENCIES_BY_NAME.get(name)


def find_header_currency(header: str, default_currency: str) -> str | None:
    """Return the currency of a header such as `Amount (USD)` or `Importe €`."""
    symbols = re.findall(r"(?<=[\s(\[_])[A-Z]{3}\b|[€£$]", header)
    return next(filter(None, (parse_currency(symbol, default_currency) for symbol in symbols)), None)
