"""Text normalisation, shared with the app through `contracts/normalization.json`."""

import re
import unicodedata

COMBINING_DIACRITICS = re.compile("[\u0300-\u036f]")
# Python's and JavaScript's `\s` differ, so both implementations list the characters.
WHITESPACE = re.compile("[ \t\n\v\f\r\u0085\u2028\u2029\ufeff]+")


def normalize_text(text: str) -> str:
    """Return the form of `text` that ignores case, accents and repeated or outer whitespace."""
    unaccented = COMBINING_DIACRITICS.sub("", unicodedata.normalize("NFKD", text))
    # The final sigma depends on its position, so a prefix would not match its own word.
    lowercase = unaccented.lower().replace("ς", "σ")
    return WHITESPACE.sub(" ", lowercase).strip(" ")
