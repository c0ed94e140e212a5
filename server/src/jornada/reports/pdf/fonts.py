"""Chooses a font for each character, because ReportLab drops a missing glyph silently."""

import re
import unicodedata
from collections.abc import Callable
from functools import cache
from io import BytesIO
from itertools import groupby

import pymupdf_fonts
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.cidfonts import UnicodeCIDFont
from reportlab.pdfbase.ttfonts import TTFont

# In order of preference: Noto Sans, then FiraGO and Cascadia for arrows, symbols and more scripts.
REGULAR_FONT_CODES = ("notos", "figo", "cascadia")
BOLD_FONT_CODES = ("notosbo", "figbo", "cascadiab")
# These fonts are not embedded: PDF readers supply them.
CJK_FONT_CHARACTERS = {
    "STSong-Light": re.compile("[\u3001-\u303f\u4e00-\u9fa5\uff01-\uff5e]"),
    "HeiseiKakuGo-W5": re.compile("[\u3041-\u30ff]"),
    "HYGothic-Medium": re.compile("[\uac00-\ud7a3]"),
}
# Joiners, direction marks and variation selectors have no shape of their own.
INVISIBLE_CHARACTERS = re.compile("[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f\ufeff]")


class CharacterWidths(dict[str, float]):
    """Measures each character on its first lookup."""

    def __init__(self, measure_character: Callable[[str], float]) -> None:
        self.measure_character = measure_character

    def __missing__(self, character: str) -> float:
        self[character] = self.measure_character(character)
        return self[character]


class Typeface:
    """One weight of the report's fonts."""

    def __init__(self, font_codes: tuple[str, ...]) -> None:
        self.fonts = [TTFont(code, BytesIO(pymupdf_fonts.myfont(code))) for code in font_codes]
        for font in self.fonts:
            pdfmetrics.registerFont(font)
        self.primary_font_name = font_codes[0]
        self.primary_characters = frozenset(
            chr(code) for code in self.fonts[0].face.charToGlyph if chr(code).isprintable()
        )
        self.widths = CharacterWidths(
            lambda character: pdfmetrics.stringWidth(character, self.get_font_name(character), 1)
        )

    def find_font_name(self, character: str) -> str | None:
        if unicodedata.category(character) == "Cc":
            return None
        for font in self.fonts:
            if ord(character) in font.face.charToGlyph:
                return font.fontName
        for font_name, pattern in CJK_FONT_CHARACTERS.items():
            if pattern.match(character):
                return register_cjk_font(font_name)
        return None

    def get_font_name(self, character: str) -> str:
        return self.find_font_name(character) or self.primary_font_name

    def to_printable(self, line: str) -> str:
        """Return `line` with its name in place of each character that no font has: `[rocket]`."""
        if self.primary_characters.issuperset(line):
            return line
        visible_text = INVISIBLE_CHARACTERS.sub("", unicodedata.normalize("NFC", line)).expandtabs(4)
        return "".join(
            character if self.find_font_name(character) else describe_character(character)
            for character in visible_text
        )

    def split_runs(self, printable_line: str) -> list[tuple[str, str]]:
        """Return `(font_name, text)` for each stretch of `printable_line` that one font draws."""
        if self.primary_characters.issuperset(printable_line):
            return [(self.primary_font_name, printable_line)]
        return [(name, "".join(run)) for name, run in groupby(printable_line, self.get_font_name)]


def describe_character(character: str) -> str:
    if character.isspace():
        return " "
    return f"[{unicodedata.name(character, '').lower() or f'U+{ord(character):04X}'}]"


@cache
def register_cjk_font(font_name: str) -> str:
    pdfmetrics.registerFont(UnicodeCIDFont(font_name))
    return font_name


@cache
def get_typeface(is_bold: bool) -> Typeface:
    return Typeface(BOLD_FONT_CODES if is_bold else REGULAR_FONT_CODES)
