"""Finds a phone in text, with any prefix, separators and script of digits. Phones are in E.164."""

import re
import unicodedata
from collections.abc import Iterator, Sequence
from functools import cache

import phonenumbers
from phonenumbers import Leniency, PhoneNumberFormat, PhoneNumberMatcher
from sqlalchemy import Boolean, ColumnElement, Text, and_, literal_column

from scrapline.models import Entity
from scrapline.models.free_text import render_free_text, render_possible_phone_predicate

Span = tuple[int, int]

# Only the first two planes of Unicode have digits.
DIGIT_CODE_POINT_LIMIT = 0x20000


@cache
def build_digit_classes() -> dict[str, str]:
    """Return, for each ASCII digit, a character class with that digit in every script."""
    digits = list(filter(str.isdecimal, map(chr, range(DIGIT_CODE_POINT_LIMIT))))
    return {
        str(value): f"[{''.join(digit for digit in digits if unicodedata.decimal(digit) == value)}]"
        for value in range(10)
    }


def build_digits_pattern(digits: object, separator_pattern: str) -> str:
    return separator_pattern.join(build_digit_classes()[digit] for digit in str(digits))


def build_quoted_phone_filter(model: type[Entity], phones: Sequence[str]) -> ColumnElement[bool]:
    """Return a filter for a superset of the rows in whose free text `find_phone_spans` finds a phone."""
    patterns = (
        build_digits_pattern(phonenumbers.parse(phone).national_number, "[^0-9]*") for phone in phones
    )
    return and_(
        # This condition repeats the predicate of the partial index, so that PostgreSQL uses it.
        literal_column(render_possible_phone_predicate(model), Boolean),
        literal_column(f"({render_free_text(model)})", Text).regexp_match("|".join(patterns)),
    )


def find_phone_spans(text: str, phone: str, region: str) -> Iterator[Span]:
    """Yield the start and end index of each occurrence of `phone`. The spans can overlap."""
    for match in PhoneNumberMatcher(text, region, leniency=Leniency.POSSIBLE):
        if phonenumbers.format_number(match.number, PhoneNumberFormat.E164) == phone:
            yield match.start, match.end

    # The matcher skips a phone that adjoins another number, resembles a date or has a long separator.
    number, separator = phonenumbers.parse(phone), r"[\W_]*"
    prefixes = (
        f"00{number.country_code}",
        f"0{number.country_code}",
        f"{number.country_code}0",
        number.country_code,
        0,
    )
    prefix_pattern = "|".join(build_digits_pattern(prefix, separator) for prefix in prefixes)
    national_pattern = build_digits_pattern(number.national_number, separator)
    for digits_match in re.finditer(
        rf"(?<!\d)(?:\+?(?:{prefix_pattern}){separator})?{national_pattern}(?!\d)", text
    ):
        yield digits_match.span()
