"""The makes and models in the business's own records, with their weights and prices."""

from typing import Any

from sqlalchemy import ColumnElement, Subquery, case, func, null, select, union_all
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import PAYMENT_VIEWER_ROLES
from scrapline.models import UNCANCELLED_VEHICLE_FILTER, Lead, User, Vehicle
from scrapline.pricing.schemas import VehicleModel

# Reading only the newest records keeps the query's cost constant as the business grows.
RECENT_VEHICLE_COUNT = 3000
RECENT_LEAD_COUNT = 1000
MAX_MODEL_COUNT = 300
LAST_PRICE_COUNT = 3


def select_recent_records() -> Subquery:
    # An advance or a part payment is not a price.
    is_paid_in_full = (Vehicle.paid_paise > 0) & (Vehicle.paid_paise == Vehicle.agreed_price_paise)
    vehicles = (
        select(
            Lead.make,
            Lead.model,
            Lead.category,
            Vehicle.created_at,
            Vehicle.weight_kg,
            case((is_paid_in_full, Vehicle.paid_paise)).label("price_paise"),
        )
        .join_from(Vehicle, Lead)
        .where(UNCANCELLED_VEHICLE_FILTER)
        .order_by(Vehicle.created_at.desc())
        .limit(RECENT_VEHICLE_COUNT)
    )
    leads = (
        select(Lead.make, Lead.model, Lead.category, Lead.created_at, null(), null())
        .order_by(Lead.created_at.desc())
        .limit(RECENT_LEAD_COUNT)
    )
    return union_all(vehicles, leads).subquery()


def build_spelling_key(column: ColumnElement[Any]) -> ColumnElement[str]:
    """Return the same key for "Wagon R", "wagon-r" and "WagonR"."""
    return func.translate(func.lower(column), " .-", "")


async def list_vehicle_models(session: AsyncSession, user: User) -> list[VehicleModel]:
    """Return the most often weighed models first, and then the most frequent ones."""
    records = select_recent_records().c
    weighed_count = func.count(records.weight_kg)
    prices = func.array_agg(aggregate_order_by(records.price_paise, records.created_at.desc()))
    rows = await session.execute(
        select(
            *(func.mode().within_group(records[name]).label(name) for name in ("make", "model", "category")),
            weighed_count.label("weighed_count"),
            func.percentile_cont(0.5).within_group(records.weight_kg).label("median_weight_kg"),
            prices.filter(records.price_paise.is_not(None)).label("prices_paise"),
        )
        .where(records.model != "")
        .group_by(build_spelling_key(records.make), build_spelling_key(records.model))
        .order_by(weighed_count.desc(), func.count().desc())
        .limit(MAX_MODEL_COUNT)
    )
    price_count = LAST_PRICE_COUNT if user.role in PAYMENT_VIEWER_ROLES else 0
    return [
        VehicleModel.from_entity(row, last_prices_paise=(row.prices_paise or [])[:price_count])
        for row in rows
    ]
