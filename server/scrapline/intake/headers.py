"""Matches a sheet's columns to lead fields, by the words of their headers."""

import re
from collections import defaultdict
from collections.abc import Callable, Sequence
from itertools import groupby
from typing import NamedTuple

from scrapline.core.text import is_word_character, normalize_text
from scrapline.intake import choices, values
from scrapline.intake.header_vocabulary import FIELD_HEADERS, FILLER_WORDS, SYNONYMS
from scrapline.intake.schemas import ColumnMatch, ImportField
from scrapline.intake.vehicle_keys import is_full_registration

MAX_HEADER_LENGTH = 100
# Such as "(10 digits)", or a form's field id in "tel-482". One word, as in "Name (Father)", is no hint.
HINT = re.compile(r"\((?:[^()]*[ /-][^()]*|optional|required)\)|[-_]\d+$", re.IGNORECASE)
# These fields take every matching column, and not only the best one of each part.
UNLIMITED_FIELDS = (ImportField.PHONE, ImportField.NOTES)
CELL_CHECKS: dict[ImportField, Callable[[str], object]] = {
    ImportField.PHONE: values.resembles_phone,
    ImportField.REGISTRATION_NUMBER: is_full_registration,
    ImportField.CATEGORY: choices.parse_category,
    ImportField.YEAR: values.is_year,
    ImportField.FUEL: choices.parse_fuel,
    ImportField.QUOTED_PRICE_PAISE: values.resembles_price,
}


class Column(NamedTuple):
    header: str
    # The first cells that are not empty.
    sample_cells: Sequence[str] = ()


class Phrase(NamedTuple):
    field: ImportField
    part_index: int
    rank: int
    words: set[str]
    qualifiers: set[str]
    needs_confirmation: bool

    def matches_column(self, header_words: set[str], sample_cells: Sequence[str]) -> bool:
        if not (self.words <= header_words and header_words - self.words <= self.qualifiers):
            return False
        if not self.needs_confirmation:
            return True
        return sum(bool(CELL_CHECKS[self.field](cell)) for cell in sample_cells) > len(sample_cells) / 2


PHRASES = [
    Phrase(field, part_index, rank, set(text.strip("?").split()), set(qualifiers.split()), text.endswith("?"))
    for field, (parts, qualifiers) in FIELD_HEADERS.items()
    for part_index, part in enumerate(parts)
    for rank, text in enumerate(part.split(","))
]
CANONICAL_WORDS = {
    **{word: word for phrase in PHRASES for word in phrase.words | phrase.qualifiers},
    **{synonym: word for word, synonyms in SYNONYMS.items() for synonym in normalize_text(synonyms).split()},
    **dict.fromkeys(FILLER_WORDS.split(), ""),
}
KNOWN_WORD = re.compile("|".join(sorted(CANONICAL_WORDS, key=len, reverse=True)))


def split_header(header: str) -> set[str]:
    """Return the canonical words of `header`. Known words may be written as one, as in "MobileNo"."""
    words: list[str] = []
    for is_word, characters in groupby(normalize_text(header).replace(".", ""), is_word_character):
        if is_word:
            word = "".join(characters)
            known_words = KNOWN_WORD.findall(word)
            words += known_words if "".join(known_words) == word else [word]
    return {CANONICAL_WORDS.get(word, word) for word in words} - {""}


def list_matching_phrases(header: str, sample_cells: Sequence[str]) -> list[Phrase]:
    header_words = split_header(header)
    return [phrase for phrase in PHRASES if phrase.matches_column(header_words, sample_cells)]


def find_phrase(column: Column) -> Phrase | None:
    """Return the phrase with the most words of the header, or None if several fields have such a phrase."""
    header, cells = column.header[:MAX_HEADER_LENGTH], column.sample_cells
    phrases = list_matching_phrases(header, cells) or list_matching_phrases(HINT.sub("", header), cells)
    max_word_count = max((len(phrase.words) for phrase in phrases), default=0)
    phrases = [phrase for phrase in phrases if len(phrase.words) == max_word_count]
    if confirmed_fields := {phrase.field for phrase in phrases if phrase.needs_confirmation}:
        phrases = [phrase for phrase in phrases if phrase.field in confirmed_fields]
    return phrases[0] if len({phrase.field for phrase in phrases}) == 1 else None


def count_known_headers(headers: Sequence[str]) -> int:
    return sum(find_phrase(Column(header)) is not None for header in headers if header)


def match_columns(columns: Sequence[Column]) -> list[ColumnMatch]:
    """Return the matches of each field, in the order in which their cells are joined."""
    phrases = {index: phrase for index, column in enumerate(columns) if (phrase := find_phrase(column))}
    matches = []
    for field in ImportField:
        indexes = [index for index, phrase in phrases.items() if phrase.field == field]
        # An export has every column of its program, so an empty one must not displace a filled one.
        indexes = [index for index in indexes if columns[index].sample_cells] or indexes[:1]
        indexes_by_part = defaultdict(list)
        for index in sorted(indexes, key=lambda index: (phrases[index].part_index, phrases[index].rank)):
            indexes_by_part[phrases[index].part_index].append(index)
        for part_indexes in indexes_by_part.values():
            chosen_indexes = part_indexes if field in UNLIMITED_FIELDS else part_indexes[:1]
            matches += [ColumnMatch(field=field, column_index=index) for index in chosen_indexes]
    return matches
