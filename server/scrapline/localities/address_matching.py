"""Finds the one locality that a free-text address gives."""

import re

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.localities.candidates import COLUMNS, Candidate, fetch_candidates
from scrapline.localities.distance import KM_PER_DEGREE, Point
from scrapline.localities.districts import find_named_district, list_city_keys
from scrapline.localities.terms import split_words
from scrapline.models import Locality

MAX_NAME_WORD_COUNT = 4
MAX_ADDRESS_WORD_COUNT = 20
# A shorter key is more often a block or house number than a name.
MIN_NAME_KEY_LENGTH = 4
# An address without a district or a PIN code is assumed to be in the yard's own city.
LOCAL_DISTANCE_KM = 30
PIN_CODE = re.compile(r"\b[1-9]\d{5}\b|\b[1-9]\d\d \d{3}$")
NUMBERED_SECTOR = re.compile(r"sec\d+")
# "Najafgarh Road" leads to Najafgarh, and is not in it.
STREET_WORDS = ("road", "rd", "marg", "highway")


def list_name_keys(words: list[str], city_keys: list[str]) -> list[str]:
    """Return the keys of the runs of `words`, the last and longest first: the area follows the street."""
    keys = []
    for end_index in range(len(words), 0, -1):
        last_word, following_words = words[end_index - 1], words[end_index : end_index + 1]
        if any(word in STREET_WORDS for word in following_words):
            continue
        if NUMBERED_SECTOR.fullmatch(last_word):
            # The directory lists "Sector 7, Rohini" as "Rohini Sector 7".
            keys += [name + last_word for name in [*following_words, *city_keys]]
        start_indexes = range(max(end_index - MAX_NAME_WORD_COUNT, 0), end_index)
        keys += ["".join(words[start_index:end_index]) for start_index in start_indexes]
    return [key for key in keys if len(key) >= MIN_NAME_KEY_LENGTH]


def build_region_filter(pin_code: str | None, district_key: str | None, yard: Point) -> ColumnElement[bool]:
    if pin_code:
        return Locality.pin_code == pin_code
    if district_key:
        return Locality.district_key == district_key
    local_area = func.circle(func.point(yard.lng, yard.lat), LOCAL_DISTANCE_KM / KM_PER_DEGREE)
    return func.point(Locality.lng, Locality.lat).bool_op("<@")(local_area)


async def match_address(session: AsyncSession, address: str, yard: Point) -> Candidate | None:
    """Return the locality of `address`, or None if the address gives none or could mean several."""
    words = split_words(address)[-MAX_ADDRESS_WORD_COUNT:]
    pin_codes = PIN_CODE.findall(" ".join(words))
    pin_code = pin_codes[-1].replace(" ", "") if pin_codes else None
    district_key = await find_named_district(session, address, yard)
    city_keys = list_city_keys(district_key) if district_key else []
    candidates = await fetch_candidates(
        session, select(*COLUMNS).where(build_region_filter(pin_code, district_key, yard))
    )

    # The city's head office has one PIN code of many, so it counts only together with that code.
    name_keys = [key for key in list_name_keys(words, city_keys) if key not in city_keys]
    for key in [*name_keys, *city_keys] if pin_code else name_keys:
        if matches := [candidate for candidate in candidates if candidate.name_key == key]:
            return matches[0] if len(matches) == 1 else None
    return candidates[0] if pin_code and len(candidates) == 1 else None
