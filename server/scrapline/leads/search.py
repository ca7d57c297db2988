"""Search and comparison keys of a lead, and the SQL filters that use them."""

import re
from itertools import zip_longest

from sqlalchemy import bindparam, or_

from scrapline.core.text import compact_identifier, normalize_text
from scrapline.models import Lead

LEADING_ZEROS = re.compile(r"(?<=[a-z])0+(?=\d)")
NONZERO_DIGIT = re.compile(r"[1-9]")
# Characters typed between the groups of a phone or registration, including Unicode dashes.
SEPARATORS = re.compile(r"[\s()./+\-\u2010-\u2015]")
LIKE_METACHARACTERS = re.compile(r"[\\%_]")
QUOTED_DIGIT_COUNT = 4

TEXT_PATTERN_NAMES = ("text_pattern_1", "text_pattern_2", "text_pattern_3")
NAME_OR_REGISTRATION_FILTER = or_(*(Lead.search_text.like(bindparam(name)) for name in TEXT_PATTERN_NAMES))
PHONE_FILTER = Lead.phone.like(bindparam("phone_pattern"))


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


def build_substring_pattern(substring: str) -> str | None:
    escaped_substring = LIKE_METACHARACTERS.sub(r"\\\g<0>", substring)
    return f"%{escaped_substring}%" if substring else None


def get_phone_digits(compact_term: str) -> str:
    if not compact_term.isdecimal():
        return ""
    # E.164 has no trunk prefix. In a short term, a leading zero is one of the quoted last digits.
    if len(compact_term) > QUOTED_DIGIT_COUNT:
        return compact_term.removeprefix("00").removeprefix("0")
    return compact_term


def build_search_parameters(search: str) -> dict[str, str | None]:
    """Return the patterns of both filters. An unused pattern is NULL, which a custom plan omits."""
    term = normalize_text(search)
    compact_term = SEPARATORS.sub("", term)
    variants = dict.fromkeys([term, compact_term, LEADING_ZEROS.sub("", compact_term)])
    substrings = dict(zip_longest(TEXT_PATTERN_NAMES, variants, fillvalue=""))
    substrings["phone_pattern"] = get_phone_digits(compact_term)
    return {name: build_substring_pattern(substring) for name, substring in substrings.items()}
