from datetime import datetime
from uuid import UUID

from pydantic import MISSING
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.config import Settings
from scrapline.core.errors import ConflictError, ErrorCode
from scrapline.models import Role, User
from scrapline.pickups.rebooking_tasks import reassign_rebooking_tasks
from scrapline.users import accounts
from scrapline.users.account_schemas import AccountChanges
from scrapline.workflows.reassign_work import count_open_work, reassign_pickups


async def update_account(
    session: AsyncSession,
    user_id: UUID,
    changes: AccountChanges,
    *,
    admin: User,
    settings: Settings,
    now: datetime,
) -> None:
    user = await accounts.lock_account(session, user_id)
    if user.role == Role.AGENT and changes.role not in (MISSING, Role.AGENT):
        if agent_id := changes.pickup_agent_id:
            await reassign_pickups(session, user.id, agent_id, admin=admin, settings=settings, now=now)
        open_work = await count_open_work(session, user.id)
        if open_work.pickup_count:
            message = f"user id={user.id} has pickup_count={open_work.pickup_count}; set pickupAgentId"
            raise ConflictError(ErrorCode.OPEN_PICKUPS_REMAIN, message)
    await accounts.update_account(session, user, changes, settings)
    await reassign_rebooking_tasks(session, user, assigner=admin, now=now)
