"""What an admin still has to set up in a new installation."""

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.home.schemas import SetupProgress
from scrapline.models import CategoryRate, Lead, Role, User, Vehicle

# The roles that take a vehicle from its first call to its certificate, in that order.
WORKING_ROLES = (Role.TELECALLER, Role.AGENT, Role.YARD, Role.COMPLIANCE)


async def get_setup_progress(session: AsyncSession) -> SetupProgress | None:
    """Return None once every step is done, or a vehicle has reached the yard without some of them."""
    result = await session.execute(
        select(
            exists().where(Vehicle.yard_received_at.is_not(None)),
            select(func.array_agg(User.role.distinct())).where(User.active).scalar_subquery(),
            exists().select_from(CategoryRate),
            exists().select_from(Lead),
        )
    )
    has_received_vehicle, roles, has_rates, has_leads = result.one()
    missing_roles = [role for role in WORKING_ROLES if role not in roles]
    if has_received_vehicle or (has_rates and has_leads and not missing_roles):
        return None
    return SetupProgress(missing_roles=missing_roles, has_rates=has_rates, has_leads=has_leads)
