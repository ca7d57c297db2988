from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from dev.accounts import create_accounts
from scrapline.config import Settings


async def seed_demo_data(session: AsyncSession, *, settings: Settings, now: datetime) -> None:
    await create_accounts(session)
