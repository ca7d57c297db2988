from collections.abc import Iterable

from scrapline.localities.candidates import Candidate
from scrapline.localities.distance import Point, compute_distance_km
from scrapline.localities.terms import LocalityTerm

PREFIX_WEIGHT = 0.1
EXACT_NAME_WEIGHT = 0.05
DISTRICT_WEIGHT = 0.2
PIN_PREFIX_WEIGHT = 0.8
PROXIMITY_WEIGHT = 0.3
HALF_PROXIMITY_DISTANCE_KM = 100
MAX_EXACT_MATCH_INDEX = 2


def compute_score(candidate: Candidate, term: LocalityTerm, yard: Point) -> float:
    distance_km = compute_distance_km(yard, Point(candidate.lat, candidate.lng))
    return (
        (1.0 if term.matches_key(candidate.search_key) else candidate.similarity)
        + PREFIX_WEIGHT * candidate.search_key.startswith(term.key)
        + EXACT_NAME_WEIGHT * (candidate.name_key == term.key)
        + DISTRICT_WEIGHT * (candidate.district_key == term.key)
        + PIN_PREFIX_WEIGHT * candidate.pin_code.startswith(term.pin_prefix)
        + PROXIMITY_WEIGHT / (1 + distance_km / HALF_PROXIMITY_DISTANCE_KM)
    )


def rank_candidates(candidates: Iterable[Candidate], term: LocalityTerm, yard: Point) -> list[Candidate]:
    """Sort by score, then move the best exact name match up to MAX_EXACT_MATCH_INDEX if it ranks lower."""
    ranked_candidates = sorted(
        candidates, key=lambda candidate: (-compute_score(candidate, term, yard), candidate.id)
    )
    exact_index = next(
        (index for index, candidate in enumerate(ranked_candidates) if candidate.name_key == term.key), 0
    )
    if exact_index > MAX_EXACT_MATCH_INDEX:
        ranked_candidates.insert(MAX_EXACT_MATCH_INDEX, ranked_candidates.pop(exact_index))
    return ranked_candidates
