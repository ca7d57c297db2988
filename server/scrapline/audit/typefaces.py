"""Chooses the bundled fonts for a text. No system font is used."""

import re
import unicodedata
from functools import cache
from pathlib import Path

from fontTools.ttLib import TTFont

FONT_DIRECTORY = Path(__file__).parent / "fonts"
DEFAULT_FAMILY = "NotoSans"
SCRIPTS = (
    "Devanagari",
    "Bengali",
    "Gujarati",
    "Gurmukhi",
    "Kannada",
    "Malayalam",
    "Oriya",
    "Tamil",
    "Telugu",
)
FAMILIES = (DEFAULT_FAMILY, *(f"{DEFAULT_FAMILY}{script}" for script in SCRIPTS))
FAMILIES_WITH_BOLD = (DEFAULT_FAMILY, "NotoSansDevanagari")
# Each of these characters is one glyph of the default family, whatever its neighbours.
SIMPLE_TEXT = re.compile("[ -~\n·₹]*")


def get_font_path(family: str, *, is_bold: bool = False) -> Path:
    weight = "Bold" if is_bold and family in FAMILIES_WITH_BOLD else "Regular"
    return FONT_DIRECTORY / f"{family}-{weight}.ttf"


@cache
def load_families_by_character() -> dict[str, str]:
    families_by_character = {"\n": DEFAULT_FAMILY}
    for family in FAMILIES:
        with TTFont(get_font_path(family)) as font:
            for character in map(chr, font.getBestCmap()):
                if unicodedata.category(character) != "Cc":
                    families_by_character.setdefault(character, family)
    return families_by_character


def escape_missing_glyphs(text: str) -> str:
    """Write a character that no font has as its code point, such as "[U+1F697]", so that none is lost."""
    families_by_character = load_families_by_character()
    normalized_text = "\n".join(text.replace("\t", " ").splitlines())
    return "".join(
        character if character in families_by_character else f"[U+{ord(character):04X}]"
        for character in normalized_text
    )


def needs_shaping(escaped_text: str) -> bool:
    return SIMPLE_TEXT.fullmatch(escaped_text) is None


def list_families(escaped_text: str) -> list[str]:
    """Return the font families in fallback order.

    The default family is last: a zero-width joiner taken from it would split a syllable of a script.
    """
    families = dict.fromkeys(load_families_by_character()[character] for character in escaped_text)
    return [*(family for family in families if family != DEFAULT_FAMILY), DEFAULT_FAMILY]
