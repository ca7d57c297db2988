from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import BigInteger, ColumnElement, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.core.schemas import GRAMS_PER_KG
from scrapline.materials.schemas import CategoryInput, MaterialFlow, MaterialGroup, MaterialSummary, StockFlow
from scrapline.models import (
    ADJUSTMENT_KINDS,
    UNVOIDED_ENTRY_FILTER,
    Lead,
    Material,
    MaterialEntry,
    MaterialEntryKind,
    MaterialWeight,
    Vehicle,
)
from scrapline.reports.periods import DateRange, get_period_boundaries, validate_range_length

HAZARDOUS_MATERIALS = (
    Material.BATTERIES,
    Material.CATALYSTS,
    Material.USED_OIL,
    Material.OTHER_FLUIDS,
    Material.REFRIGERANT,
    Material.ELECTRONIC_WASTE,
)
NO_FLOW = StockFlow(opening_grams=0, recovered_grams=0, adjusted_grams=0, sent_grams=0, closing_grams=0)


def get_material_group(material: Material) -> MaterialGroup:
    if material == Material.STEEL:
        return MaterialGroup.STEEL
    return MaterialGroup.HAZARDOUS if material in HAZARDOUS_MATERIALS else MaterialGroup.OTHER


def sum_change_grams(*conditions: ColumnElement[bool]) -> ColumnElement[int]:
    return cast(func.coalesce(func.sum(MaterialWeight.change_grams).filter(*conditions), 0), BigInteger)


async def list_material_flows(
    session: AsyncSession, start_time: datetime, end_time: datetime
) -> list[MaterialFlow]:
    is_in_range, kind = MaterialEntry.occurred_at >= start_time, MaterialEntry.kind
    rows = await session.execute(
        select(
            MaterialWeight.material,
            sum_change_grams(~is_in_range).label("opening_grams"),
            sum_change_grams(is_in_range, kind == MaterialEntryKind.RECOVERY).label("recovered_grams"),
            sum_change_grams(is_in_range, kind.in_(ADJUSTMENT_KINDS)).label("adjusted_grams"),
            (-sum_change_grams(is_in_range, kind == MaterialEntryKind.SHIPMENT)).label("sent_grams"),
            sum_change_grams().label("closing_grams"),
        )
        .join(MaterialEntry)
        .where(UNVOIDED_ENTRY_FILTER, MaterialEntry.occurred_at < end_time)
        .group_by(MaterialWeight.material)
    )
    rows_by_material = {row.material: row for row in rows}
    return [
        MaterialFlow.from_entity(
            rows_by_material.get(material, NO_FLOW), material=material, group=get_material_group(material)
        )
        for material in Material
    ]


async def get_material_summary(
    session: AsyncSession, date_range: DateRange, timezone: ZoneInfo
) -> MaterialSummary:
    validate_range_length(date_range)
    start_time, end_time = get_period_boundaries([date_range], timezone)
    # Each weight is rounded to grams first, so that the sum has no floating-point error.
    input_grams = func.sum(cast(Vehicle.weight_kg * GRAMS_PER_KG, BigInteger)).label("input_grams")
    result = await session.execute(
        select(Lead.category, func.count().label("vehicle_count"), input_grams)
        .join_from(Vehicle, Lead)
        .where(Vehicle.dismantled_at >= start_time, Vehicle.dismantled_at < end_time)
        .group_by(Lead.category)
        .order_by(input_grams.desc(), Lead.category)
    )
    category_rows = result.all()
    total_input_grams = sum(int(row.input_grams) for row in category_rows)

    flows = await list_material_flows(session, start_time, end_time)
    totals = StockFlow(
        **{name: sum(getattr(flow, name) for flow in flows) for name in StockFlow.model_fields}
    )
    return MaterialSummary(
        range=date_range,
        vehicle_count=sum(row.vehicle_count for row in category_rows),
        input_weight_kg=total_input_grams / GRAMS_PER_KG,
        categories=[
            CategoryInput.from_entity(row, input_weight_kg=int(row.input_grams) / GRAMS_PER_KG)
            for row in category_rows
        ],
        materials=flows,
        totals=totals,
        unaccounted_grams=total_input_grams - totals.recovered_grams,
        overdrawn_materials=[flow.material for flow in flows if flow.closing_grams < 0],
    )
