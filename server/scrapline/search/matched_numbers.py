from typing import Any

from scrapline.core.phones import format_phone
from scrapline.core.search import has_digit
from scrapline.core.text import compact_identifier
from scrapline.leads.search import MIN_PHONE_DIGIT_COUNT, get_phone_digits
from scrapline.search.schemas import MatchedNumber, NumberField

PHONE_FIELDS = (NumberField.PHONE, NumberField.SECOND_PHONE)


def find_matched_number(
    row: dict[str, Any], search: str, *, can_view_phones: bool, phone_region: str
) -> MatchedNumber | None:
    """Return the first number of `row` that contains `search`, or else one of its words."""
    for term in map(compact_identifier, [search, *search.split()]):
        if len(term) < MIN_PHONE_DIGIT_COUNT or not has_digit(term):
            continue
        for field in NumberField:
            value = row.get(field) or ""
            if field not in PHONE_FIELDS and term in compact_identifier(value):
                return MatchedNumber(field=field, value=value)
            if field in PHONE_FIELDS and can_view_phones and (get_phone_digits(term) or term) in value:
                return MatchedNumber(field=field, value=format_phone(value, phone_region))
    return None
