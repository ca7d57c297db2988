from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from scrapline.accounts.schemas import AccountDetail, AccountStatus
from scrapline.config import Settings
from scrapline.customers.phones import format_phone
from scrapline.errors import NotFoundError
from scrapline.models import AccountCode, User


def get_account_status(user: User) -> AccountStatus:
    if not user.active:
        return AccountStatus.INACTIVE
    return AccountStatus.INVITED if user.password_hash is None else AccountStatus.ACTIVE


def build_account_detail(user: User, code_expires_at: datetime | None, settings: Settings) -> AccountDetail:
    status = get_account_status(user)
    return AccountDetail.from_entity(
        user,
        formatted_phone=format_phone(user.phone, settings.phone_region) if user.phone else None,
        status=status,
        invitation_expires_at=code_expires_at if status == AccountStatus.INVITED else None,
    )


async def list_accounts(
    session: AsyncSession, settings: Settings, *filters: ColumnElement[bool]
) -> list[AccountDetail]:
    code_expiry = select(func.max(AccountCode.expires_at)).where(AccountCode.user_id == User.id)
    rows = await session.execute(
        select(User, code_expiry.scalar_subquery())
        .where(*filters)
        .options(joinedload(User.department))
        .order_by(func.lower(User.name), User.id)
        # The session may hold the user with the department that it had before this request's write.
        .execution_options(populate_existing=True)
    )
    return [build_account_detail(user, code_expires_at, settings) for user, code_expires_at in rows]


async def get_account_detail(session: AsyncSession, user_id: UUID, settings: Settings) -> AccountDetail:
    accounts = await list_accounts(session, settings, User.id == user_id)
    if not accounts:
        raise NotFoundError("user", user_id)
    return accounts[0]
