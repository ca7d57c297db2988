"""Search and comparison keys of a lead, and the SQL filters that use them."""

import re

from sqlalchemy import ColumnElement, false, or_

from scrapline.core.text import compact_identifier, normalize_text
from scrapline.models import Lead

LEADING_ZEROS = re.compile(r"(?<=[a-z])0+(?=\d)")
NONZERO_DIGIT = re.compile(r"[1-9]")
# Characters typed between the groups of a phone or registration, including Unicode dashes.
SEPARATORS = re.compile(r"[\s()./+\-\u2010-\u2015]")
QUOTED_DIGIT_COUNT = 4


def build_registration_key(registration_number: str | None) -> str | None:
    """Return the same key for "DL 1C AA 1111" and "dl-01-caa-1111".

    Return None for a placeholder such as "NA" or "0000": every real number has a digit other than zero.
    """
    key = LEADING_ZEROS.sub("", compact_identifier(registration_number or ""))
    return key if NONZERO_DIGIT.search(key) else None


def build_search_text(customer_name: str, registration_number: str | None) -> str:
    # A normalized search term has no newline, so it cannot match across two parts.
    parts = [
        normalize_text(customer_name),
        compact_identifier(registration_number or ""),
        build_registration_key(registration_number) or "",
    ]
    return "\n".join(dict.fromkeys(parts))


def get_phone_digits(compact_term: str) -> str:
    if not compact_term.isdecimal():
        return ""
    # E.164 has no trunk prefix. In a short term, a leading zero is one of the quoted last digits.
    if len(compact_term) > QUOTED_DIGIT_COUNT:
        return compact_term.removeprefix("00").removeprefix("0")
    return compact_term


def build_name_or_registration_filter(search: str) -> ColumnElement[bool]:
    term = normalize_text(search)
    compact_term = SEPARATORS.sub("", term)
    spellings = {term, compact_term, LEADING_ZEROS.sub("", compact_term)} - {""}
    return or_(false(), *(Lead.search_text.contains(spelling, autoescape=True) for spelling in spellings))


def build_phone_filter(search: str) -> ColumnElement[bool]:
    digits = get_phone_digits(SEPARATORS.sub("", normalize_text(search)))
    return Lead.phone.contains(digits) if digits else false()
