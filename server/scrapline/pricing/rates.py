from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import MANAGEMENT_ROLES, QUOTE_ROLES, require_role
from scrapline.models import CategoryRate, User, VehicleCategory
from scrapline.pricing.schemas import RateDetail


async def list_rates(session: AsyncSession, user: User) -> list[RateDetail]:
    """Return the stored rates, or none if `user` may not see quotes."""
    if user.role not in QUOTE_ROLES:
        return []
    rows = await session.execute(
        select(
            CategoryRate.category,
            CategoryRate.paise_per_kg,
            CategoryRate.updated_at,
            User.name.label("updater_name"),
        )
        .join_from(CategoryRate, User)
        .order_by(CategoryRate.category)
    )
    return [RateDetail.model_validate(row) for row in rows]


async def save_rate(
    session: AsyncSession, category: VehicleCategory, paise_per_kg: int | None, *, user: User, now: datetime
) -> None:
    require_role(user, MANAGEMENT_ROLES)
    if paise_per_kg is None:
        await session.execute(delete(CategoryRate).where(CategoryRate.category == category))
        return
    new_values = {"paise_per_kg": paise_per_kg, "updater_id": user.id, "updated_at": now}
    await session.execute(
        insert(CategoryRate)
        .values(category=category, **new_values)
        .on_conflict_do_update(index_elements=["category"], set_=new_values)
    )
