"""Matching of typed words in any order, which every search of leads, vehicles and tasks uses."""

import re
import unicodedata
from collections.abc import Callable

from sqlalchemy import ColumnElement, and_, false

from scrapline.core.text import normalize_text
from scrapline.models.search_text import APOSTROPHES, IGNORED_CHARACTERS

# A comma, or a dot between an initial and a name, as in "R.K.Sharma".
WORD_BREAKS = re.compile(r",|\.(?=[^\s.\d]{2})")
# Characters typed between the groups of a phone or registration, including Unicode dashes.
SEPARATORS = re.compile(r"[\s()/+\-\u2010-\u2015]")


def fold_text(text: str) -> str:
    """Return normalized `text` with one kind of apostrophe, and without `IGNORED_CHARACTERS`."""
    decomposed_text = unicodedata.normalize("NFKD", normalize_text(text))
    return " ".join(re.sub(IGNORED_CHARACTERS, "", re.sub(APOSTROPHES, "'", decomposed_text)).split())


def remove_separators(text: str) -> str:
    return SEPARATORS.sub("", text)


def has_digit(text: str) -> bool:
    return any(character.isdecimal() for character in text)


def match_all_words(search: str, match_word: Callable[[str], ColumnElement[bool]]) -> ColumnElement[bool]:
    """Return a filter that requires `match_word` for each word, or for a number typed in several groups."""
    words = fold_text(WORD_BREAKS.sub(" ", search)).split()
    if not words:
        return false()
    words_filter = and_(*map(match_word, dict.fromkeys(words)))
    joined_words = "".join(words)
    if len(words) > 1 and has_digit(joined_words):
        return words_filter | match_word(joined_words)
    return words_filter
