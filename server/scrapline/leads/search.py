"""Search and comparison keys of a lead, and the SQL filters that use them."""

import re

from sqlalchemy import ColumnElement, false, or_

from scrapline.core.search import fold_text, match_all_words, remove_separators
from scrapline.core.text import compact_identifier
from scrapline.models import Lead

LEADING_ZEROS = re.compile(r"(?<=[a-z])0+(?=\d)")
NONZERO_DIGIT = re.compile(r"[1-9]")
SPACE_BETWEEN_INITIALS = re.compile(r"(?<!\S)(\S) (?=\S(?!\S))")
QUOTED_DIGIT_COUNT = 4
# Most phones contain any one or two digits.
MIN_PHONE_DIGIT_COUNT = 3


def build_registration_key(registration_number: str | None) -> str | None:
    """Return the same key for "DL 1C AA 1111" and "dl-01-caa-1111".

    Return None for a placeholder such as "NA" or "0000": every real number has a digit other than zero.
    """
    key = LEADING_ZEROS.sub("", compact_identifier(registration_number or ""))
    return key if NONZERO_DIGIT.search(key) else None


def build_search_text(customer_name: str, registration_number: str | None, make: str, model: str) -> str:
    """Return the text in which each word of a search must occur. It joins "R K", and "Wagon R"."""
    # A word has no newline, so it cannot match across two parts.
    parts = [
        SPACE_BETWEEN_INITIALS.sub(r"\1", fold_text(customer_name)),
        compact_identifier(registration_number or ""),
        build_registration_key(registration_number),
        remove_separators(fold_text(make + model)),
    ]
    return "\n".join(filter(None, dict.fromkeys(parts)))


def get_phone_digits(compact_term: str) -> str:
    if not compact_term.isdecimal():
        return ""
    # E.164 has no trunk prefix. In a short term, a leading zero is one of the quoted last digits.
    if len(compact_term) > QUOTED_DIGIT_COUNT:
        return compact_term.removeprefix("00").removeprefix("0")
    return compact_term


def match_lead_text(word: str) -> ColumnElement[bool]:
    """Return a filter of the leads that have the folded `word` in their name, registration, make or model."""
    compact_word = remove_separators(word)
    spellings = {word, compact_word, LEADING_ZEROS.sub("", compact_word)} - {""}
    return or_(*(Lead.search_text.contains(spelling, autoescape=True) for spelling in spellings))


def match_lead_phones(word: str) -> ColumnElement[bool]:
    digits = get_phone_digits(remove_separators(word))
    if len(digits) < MIN_PHONE_DIGIT_COUNT:
        return false()
    return Lead.phone.contains(digits) | Lead.second_phone.contains(digits)


def build_lead_search_filter(search: str) -> ColumnElement[bool]:
    """Return a filter that includes the phones, which every user who may open a lead sees."""
    return match_all_words(search, lambda word: match_lead_text(word) | match_lead_phones(word))
