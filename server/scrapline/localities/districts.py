"""Finds the district that a search or an address names."""

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.localities.distance import NEARBY_DISTANCE_KM, Point, compute_distance_km
from scrapline.localities.terms import PIN_PREFIX, build_key, split_words
from scrapline.models import Locality

DISTRICT_ALIASES = {
    "Bengaluru": "Bangalore",
    "Chennai": "Madras",
    "Delhi": "New Delhi",
    "Ernakulam": "Kochi",
    "Gautam Buddha Nagar": "Greater Noida",
    "Gurugram": "Gurgaon",
    "Kamrup Metro": "Guwahati",
    "Kolkata": "Calcutta",
    "Mumbai": "Bombay",
    "Mysuru": "Mysore",
    "Prayagraj": "Allahabad",
    "S.A.S Nagar": "Mohali",
    "Vadodara": "Baroda",
}
DISTRICT_KEYS_BY_ALIAS_KEY = {
    build_key(alias): build_key(district)
    for district, alias in [*DISTRICT_ALIASES.items(), ("Gautam Buddha Nagar", "Noida")]
}
MAX_DISTRICT_WORD_COUNT = 3


def list_city_keys(district_key: str) -> list[str]:
    """Return the keys of the names by which addresses call the district."""
    alias_keys = [alias_key for alias_key, key in DISTRICT_KEYS_BY_ALIAS_KEY.items() if key == district_key]
    return [district_key, *alias_keys]


def list_possible_districts(text: str) -> list[tuple[str, bool]]:
    """Return the keys that end a comma-separated part of `text`, last part first.

    Each is paired with whether it stands apart: after a comma or a number, and so not as the end of a name.
    """
    possible_districts = []
    for part_index, part in reversed(list(enumerate(text.split(",")))):
        words = PIN_PREFIX.sub("", " ".join(split_words(part))).split()
        # The first word of `text` belongs to the locality.
        min_index = max(len(words) - MAX_DISTRICT_WORD_COUNT, 0 if part_index else 1)
        for index in range(min_index, len(words)):
            key = "".join(words[index:])
            is_apart = index == 0 or words[index - 1][-1].isdigit()
            possible_districts.append((DISTRICT_KEYS_BY_ALIAS_KEY.get(key, key), is_apart))
    return possible_districts


async def find_named_district(session: AsyncSession, text: str, yard: Point) -> str | None:
    """Return the key of the last district in `text`.

    A distant district counts only if it stands apart, because "Janak Puri" is not in the district of Puri.
    """
    possible_districts = list_possible_districts(text)
    if not possible_districts:
        return None
    rows = await session.execute(
        select(Locality.district_key, func.avg(Locality.lat), func.avg(Locality.lng))
        .where(Locality.district_key.in_({key for key, _is_apart in possible_districts}))
        .group_by(Locality.district_key)
    )
    centers = {key: Point(lat, lng) for key, lat, lng in rows}
    for key, is_apart in possible_districts:
        if key in centers and (is_apart or compute_distance_km(yard, centers[key]) <= NEARBY_DISTANCE_KM):
            return key
    return None
