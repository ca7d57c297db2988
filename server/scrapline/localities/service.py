from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.localities.candidates import (
    Candidate,
    find_district_localities,
    find_literal_matches,
    find_nearest_localities,
    find_similar_names,
)
from scrapline.localities.distance import NEARBY_DISTANCE_KM, Point, compute_distance_km
from scrapline.localities.districts import find_named_district, list_city_keys
from scrapline.localities.ranking import rank_candidates
from scrapline.localities.schemas import LocalitySummary
from scrapline.localities.terms import LocalityTerm, parse_term

MAX_RESULT_COUNT = 20


def has_sufficient_matches(candidates: list[Candidate], term: LocalityTerm, yard: Point) -> bool:
    """Return whether the matches make a fuzzy search unnecessary.

    A few distant matches are insufficient: a misspelling is often the exact name of a distant village.
    """
    matches = [candidate for candidate in candidates if term.matches_key(candidate.search_key)]
    return len(matches) >= MAX_RESULT_COUNT or any(
        match.pin_code == term.pin_prefix
        or match.name_key + match.district_key == term.key
        or compute_distance_km(yard, Point(match.lat, match.lng)) <= NEARBY_DISTANCE_KM
        for match in matches
    )


async def find_approximate_matches(
    session: AsyncSession, search: str, term: LocalityTerm, yard: Point
) -> list[Candidate]:
    """Return the localities with a similar name. If `search` names a district, only that district's."""
    candidates = await find_similar_names(session, term, yard)
    district_key = await find_named_district(session, search, yard)
    if district_key is None:
        return candidates
    return [
        *(candidate for candidate in candidates if candidate.district_key == district_key),
        *await find_district_localities(session, term, district_key, list_city_keys(district_key)),
    ]


async def find_candidates(
    session: AsyncSession, search: str, term: LocalityTerm, yard: Point
) -> list[Candidate]:
    if not term.words and not term.pin_prefix:
        return await find_nearest_localities(session, yard)
    candidates = await find_literal_matches(session, term, yard)
    if not has_sufficient_matches(candidates, term, yard):
        candidates += await find_approximate_matches(session, search, term, yard)
    # Among duplicates, the last one has the highest similarity and is kept.
    candidates.sort(key=lambda candidate: candidate.similarity)
    return list({candidate.id: candidate for candidate in candidates}.values())


async def search_localities(session: AsyncSession, *, search: str, yard: Point) -> list[LocalitySummary]:
    term = parse_term(search)
    ranked_candidates = rank_candidates(await find_candidates(session, search, term, yard), term, yard)
    return [LocalitySummary.model_validate(candidate) for candidate in ranked_candidates[:MAX_RESULT_COUNT]]
