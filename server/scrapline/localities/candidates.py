"""Indexed queries that each return a bounded number of localities for ranking."""

import re
from typing import NamedTuple

from sqlalchemy import ColumnElement, Executable, and_, case, func, or_, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.localities.distance import Point, compute_longitude_scale
from scrapline.localities.terms import LocalityTerm
from scrapline.models import Locality

CANDIDATE_LIMIT = 40
# One wrong letter leaves a trigram similarity of 0.4 in a name of 6 letters.
SIMILARITY_THRESHOLD = 0.4
# A pattern without a trigram would scan the whole trigram index.
INDEXABLE_WORD = re.compile(r"[a-z0-9]{3,}")
COLUMNS = (
    Locality.id,
    Locality.label,
    Locality.lat,
    Locality.lng,
    Locality.pin_code,
    Locality.name_key,
    Locality.district_key,
    Locality.search_key,
)


class Candidate(NamedTuple):
    id: int
    label: str
    lat: float
    lng: float
    pin_code: str
    name_key: str
    district_key: str
    search_key: str
    similarity: float = 0.0


async def set_similarity_threshold(session: AsyncSession) -> None:
    """Set the threshold of the `%` operator on the session's connection."""
    await session.execute(
        select(func.set_config("pg_trgm.similarity_threshold", str(SIMILARITY_THRESHOLD), False))
    )


async def fetch_candidates(session: AsyncSession, query: Executable) -> list[Candidate]:
    return [Candidate(*row) for row in await session.execute(query)]


def build_squared_distance(origin: Point) -> ColumnElement[float]:
    latitude_offset = Locality.lat - origin.lat
    longitude_offset = (Locality.lng - origin.lng) * compute_longitude_scale(origin)
    return latitude_offset * latitude_offset + longitude_offset * longitude_offset


def build_literal_filters(term: LocalityTerm) -> list[ColumnElement[bool]]:
    word_filters = [Locality.search_key.contains(word, autoescape=True) for word in term.words]
    name_filters = [Locality.name_key.contains(word) for word in term.words if INDEXABLE_WORD.fullmatch(word)]
    filters = []
    if term.words:
        prefix_filter = Locality.search_key.startswith(term.key, autoescape=True)
        filters.append(and_(prefix_filter, Locality.name_key == term.key))
        filters.append(or_(prefix_filter, Locality.district_key == term.key))
    if name_filters:
        filters.append(and_(or_(*name_filters), *word_filters))
    if term.pin_prefix:
        pin_filter = Locality.pin_code.startswith(term.pin_prefix)
        filters.append(pin_filter)
        if term.words:
            filters.append(and_(pin_filter, *word_filters))
    return filters


async def find_nearest_localities(session: AsyncSession, yard: Point) -> list[Candidate]:
    distance = func.point(Locality.lng, Locality.lat).op("<->")(func.point(yard.lng, yard.lat))
    query = select(*COLUMNS).order_by(distance).limit(CANDIDATE_LIMIT)
    return await fetch_candidates(session, query)


async def find_literal_matches(session: AsyncSession, term: LocalityTerm, yard: Point) -> list[Candidate]:
    nearest = select(*COLUMNS).order_by(build_squared_distance(yard), Locality.id).limit(CANDIDATE_LIMIT)
    query = union(*(nearest.where(condition) for condition in build_literal_filters(term)))
    return await fetch_candidates(session, query)


async def find_similar_names(session: AsyncSession, term: LocalityTerm, yard: Point) -> list[Candidate]:
    await set_similarity_threshold(session)
    # The last one or two words may be a city or a block that is not part of the name.
    keys = dict.fromkeys([term.key, "".join(term.words[:-1]), "".join(term.words[:-2])])
    address_similarity = func.word_similarity(term.key, Locality.search_key)
    queries = []
    for key in filter(INDEXABLE_WORD.fullmatch, keys):
        name_similarity = func.similarity(Locality.name_key, key)
        queries.append(
            select(*COLUMNS, (name_similarity + address_similarity) * 0.5)
            .where(Locality.name_key.bool_op("%")(key))
            .order_by(name_similarity.desc(), build_squared_distance(yard), Locality.id)
            .limit(CANDIDATE_LIMIT)
        )
    return await fetch_candidates(session, union(*queries)) if queries else []


async def find_district_localities(
    session: AsyncSession, term: LocalityTerm, district_key: str, city_keys: list[str]
) -> list[Candidate]:
    """Return the district's localities whose names resemble `term` most. Its city ranks as a weak match."""
    name_key = re.sub("|".join(map(re.escape, city_keys)), "", term.key)
    similarity = case(
        (Locality.name_key.in_(city_keys), SIMILARITY_THRESHOLD),
        else_=func.similarity(Locality.name_key, name_key),
    )
    query = (
        select(*COLUMNS, similarity)
        .where(Locality.district_key == district_key)
        .order_by(similarity.desc(), Locality.id)
        .limit(CANDIDATE_LIMIT)
    )
    return await fetch_candidates(session, query)
