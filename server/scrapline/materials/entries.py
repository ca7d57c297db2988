from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import JSON, Row, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from scrapline.core.pagination import fetch_page
from scrapline.materials.access import can_void_entry
from scrapline.materials.schemas import (
    MaterialEntryDetail,
    MaterialEntryPage,
    MaterialEntryQuery,
    MaterialWeightDetail,
    Recycler,
)
from scrapline.models import (
    UNVOIDED_ENTRY_FILTER,
    Lead,
    Material,
    MaterialEntry,
    MaterialEntryKind,
    MaterialWeight,
    User,
    Vehicle,
)
from scrapline.pickups.slots import get_day_start
from scrapline.reports.periods import ONE_DAY

RECENT_SHIPMENT_COUNT = 500
MAX_RECENT_RECYCLERS = 8

Recorder, Voider = aliased(User), aliased(User)


def select_entries() -> Select[*tuple[Any, ...]]:
    """Select the columns that `build_entry_detail` reads."""
    grams = func.json_build_array(MaterialWeight.weight_grams, MaterialWeight.change_grams)
    return (
        select(
            MaterialEntry.__table__,
            select(func.json_object_agg(MaterialWeight.material, grams, type_=JSON))
            .where(MaterialWeight.entry_id == MaterialEntry.id)
            .label("grams_by_material"),
            Lead.registration_number,
            Recorder.name.label("recorder_name"),
            Voider.name.label("voider_name"),
        )
        .join_from(MaterialEntry, Recorder, Recorder.id == MaterialEntry.recorder_id)
        .outerjoin(Voider, Voider.id == MaterialEntry.voider_id)
        .outerjoin(Vehicle, Vehicle.id == MaterialEntry.vehicle_id)
        .outerjoin(Vehicle.lead)
    )


def build_entry_detail(row: Row[*tuple[Any, ...]], user: User, now: datetime) -> MaterialEntryDetail:
    weights = []
    for material in Material:
        if material in row.grams_by_material:
            weight_grams, change_grams = row.grams_by_material[material]
            weights.append(
                MaterialWeightDetail(material=material, weight_grams=weight_grams, change_grams=change_grams)
            )
    can_void = row.voided_at is None and can_void_entry(
        user, kind=row.kind, recorder_id=row.recorder_id, received_at=row.received_at, now=now
    )
    return MaterialEntryDetail.from_entity(
        row, weights=weights, change_grams=sum(weight.change_grams for weight in weights), can_void=can_void
    )


async def list_entries(
    session: AsyncSession, query: MaterialEntryQuery, *, user: User, timezone: ZoneInfo, now: datetime
) -> MaterialEntryPage:
    statement = select_entries()
    if query.start_date:
        statement = statement.where(MaterialEntry.occurred_at >= get_day_start(query.start_date, timezone))
    if query.end_date:
        statement = statement.where(
            MaterialEntry.occurred_at < get_day_start(query.end_date + ONE_DAY, timezone)
        )
    if query.kind:
        statement = statement.where(MaterialEntry.kind == query.kind)
    if query.material:
        statement = statement.where(MaterialEntry.weights.any(MaterialWeight.material == query.material))
    if query.vehicle_id:
        statement = statement.where(MaterialEntry.vehicle_id == query.vehicle_id)
    rows, next_cursor = await fetch_page(
        session, statement, sort_column=MaterialEntry.occurred_at, page_query=query
    )
    return MaterialEntryPage(
        items=[build_entry_detail(row, user, now) for row in rows], next_cursor=next_cursor
    )


async def list_recent_recyclers(session: AsyncSession) -> list[Recycler]:
    """Return the recyclers of the latest shipments, each with its last authorization number."""
    latest_shipments = (
        select(
            MaterialEntry.recycler_name, MaterialEntry.recycler_authorization_no, MaterialEntry.received_at
        )
        .where(MaterialEntry.kind == MaterialEntryKind.SHIPMENT, UNVOIDED_ENTRY_FILTER)
        .order_by(MaterialEntry.occurred_at.desc())
        .limit(RECENT_SHIPMENT_COUNT)
        .subquery()
    )
    rank = func.row_number().over(
        partition_by=func.lower(latest_shipments.c.recycler_name),
        order_by=latest_shipments.c.received_at.desc(),
    )
    shipments = select(latest_shipments, rank.label("rank")).subquery()
    rows = await session.execute(
        select(shipments)
        .where(shipments.c.rank == 1)
        .order_by(shipments.c.received_at.desc())
        .limit(MAX_RECENT_RECYCLERS)
    )
    return [Recycler.model_validate(row) for row in rows]
