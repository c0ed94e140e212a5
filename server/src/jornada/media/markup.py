"""Editable marks on a photo."""

from typing import Annotated, Literal

from pydantic import Field

from jornada.schema_types import HexColor, Schema, ShortText

Pixel = Annotated[int, Field(ge=-100_000, le=100_000)]


class Point(Schema):
    """A position in the pixels of the upright original."""

    x: Pixel
    y: Pixel


class Mark(Schema):
    shape: Literal["arrow", "circle", "freehand", "text"]
    color: HexColor
    points: Annotated[list[Point], Field(min_length=1, max_length=2000)]
    text: ShortText
