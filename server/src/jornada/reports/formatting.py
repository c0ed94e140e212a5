"""Dates and numbers in the report's language."""

from datetime import date, datetime
from decimal import Decimal

from babel import Locale, dates, localedata, numbers

from jornada.reports.labels import LABELS
from jornada.schema_types import Language

MINUS_SIGN = "−"


def choose_locale(language: Language, currency: str) -> Locale:
    """Return the locale of `language` in the country of `currency`, which decides the separators."""
    regional_name = f"{language}_{currency[:2]}"
    return Locale.parse(regional_name if localedata.exists(regional_name) else language)


class Formatter:
    def __init__(self, language: Language, currency: str) -> None:
        self.labels = LABELS[language]
        self.locale = choose_locale(language, currency)
        # The app writes the day before the month in English too.
        self.date_locale = Locale.parse("en_GB" if language == "en" else language)
        self.formatted_dates: dict[tuple[date, str], str] = {}

    def format_date(self, value: date, pattern_name: str = "date_pattern") -> str:
        key = (value, pattern_name)
        if key not in self.formatted_dates:
            self.formatted_dates[key] = dates.format_date(value, self.labels[pattern_name], self.date_locale)
        return self.formatted_dates[key]

    def format_timestamp(self, value: datetime, pattern_name: str = "date_pattern") -> str:
        text = f"{self.format_date(value.date(), pattern_name)}, {value.hour:02}:{value.minute:02}"
        return text[0].upper() + text[1:]

    def format_date_range(self, start: date, end: date) -> str:
        if start == end:
            return dates.format_date(start, "long", self.date_locale)
        return dates.format_interval(start, end, "yMMMMd", locale=self.date_locale)

    def format_number(self, value: Decimal | int) -> str:
        text = numbers.format_decimal(abs(Decimal(value)), locale=self.locale, decimal_quantization=False)
        return MINUS_SIGN + text if value < 0 else text

    def format_amount(self, amount: Decimal, currency: str) -> str:
        """Return `amount` with two decimals in every currency, so that no stored cent is rounded away."""
        text = numbers.format_currency(abs(amount), currency, locale=self.locale, currency_digits=False)
        return MINUS_SIGN + text if amount < 0 else text


def format_duration(duration_ms: int) -> str:
    minutes, seconds = divmod(duration_ms // 1000, 60)
    return f"{minutes}:{seconds:02}"
