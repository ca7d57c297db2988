from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.config import Settings
from scrapline.models import User
from scrapline.pickups.rebooking_tasks import reassign_rebooking_tasks
from scrapline.users.accounts import deactivate_account
from scrapline.workflows.reassign_work import WorkReassignment, reassign_work


async def deactivate_user(
    session: AsyncSession,
    user_id: UUID,
    reassignment: WorkReassignment,
    *,
    admin: User,
    settings: Settings,
    now: datetime,
) -> None:
    """Deactivate the user. Reassignment is optional, so that access can be revoked without a successor."""
    user = await reassign_work(session, user_id, reassignment, admin=admin, settings=settings, now=now)
    await deactivate_account(session, user)
    await reassign_rebooking_tasks(session, user, assigner=admin, now=now)
