"""Building blocks of the wire schemas.

Each value has one canonical JSON spelling, because merging compares values for equality.
"""

from datetime import UTC, datetime
from typing import Annotated, Literal
from zoneinfo import available_timezones

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)

from jornada.limits import MAX_COMMENT_LENGTH, MAX_NAME_LENGTH, MAX_TEXT_LENGTH

# PostgreSQL cannot store NUL in text or JSON.
WITHOUT_NUL = r"^[^\x00]*$"
TIME_ZONE_NAMES = frozenset(available_timezones())
EARLIEST_INSTANT = datetime(1900, 1, 1, tzinfo=UTC)
LATEST_INSTANT = datetime(3000, 1, 1, tzinfo=UTC)


class Schema(BaseModel):
    model_config = ConfigDict(from_attributes=True)


def format_instant(value: datetime) -> str:
    """Return `value` as `YYYY-MM-DDTHH:MM:SS.mmmZ`, the format of JavaScript's `toISOString`."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def validate_instant(value: datetime) -> datetime:
    if not EARLIEST_INSTANT <= value < LATEST_INSTANT:
        raise ValueError(f"year {value.year} is outside the range 1900 to 2999")
    return value


def validate_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError(f"{name!r} is not an IANA time zone")
    return name


Instant = Annotated[
    AwareDatetime,
    AfterValidator(validate_instant),
    PlainSerializer(format_instant, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
ShortText = Annotated[str, StringConstraints(max_length=MAX_NAME_LENGTH, pattern=WITHOUT_NUL)]
Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH, pattern=WITHOUT_NUL),
]
CommentText = Annotated[str, StringConstraints(max_length=MAX_COMMENT_LENGTH, pattern=WITHOUT_NUL)]
LongText = Annotated[str, StringConstraints(max_length=MAX_TEXT_LENGTH, pattern=WITHOUT_NUL)]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
Language = Literal["en", "es"]
TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]
Currency = Annotated[str, StringConstraints(pattern=r"^[A-Z]{3}$")]
HexColor = Annotated[str, StringConstraints(pattern=r"^#[0-9A-F]{6}$")]
Sha256 = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{64}$")]
Percent = Annotated[int, Field(ge=0, le=100)]
# Exactly two decimals: "12.50".
Amount = Annotated[str, StringConstraints(pattern=r"^(0|[1-9][0-9]{0,11})\.[0-9]{2}$")]
# Greater than zero, up to six decimals, no trailing zeros: "1.5".
Quantity = Annotated[
    str, StringConstraints(pattern=r"^([1-9][0-9]{0,11}(\.[0-9]{0,5}[1-9])?|0\.[0-9]{0,5}[1-9])$")
]
