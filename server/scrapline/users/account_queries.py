from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from scrapline.config import Settings
from scrapline.core.errors import NotFoundError
from scrapline.core.phones import format_phone
from scrapline.models import AccountCode, User
from scrapline.users.account_schemas import AccountDetail, AccountStatus

CODE_EXPIRY = select(func.max(AccountCode.expires_at)).where(AccountCode.user_id == User.id).scalar_subquery()
ACCOUNTS_STATEMENT = (
    select(User, CODE_EXPIRY)
    .options(joinedload(User.department))
    .order_by(func.lower(User.name), User.id)
    # The session may hold the user with the department that it had before this request's write.
    .execution_options(populate_existing=True)
)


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


async def list_accounts(session: AsyncSession, settings: Settings) -> list[AccountDetail]:
    return [build_account_detail(*row, settings) for row in await session.execute(ACCOUNTS_STATEMENT)]


async def get_account_detail(session: AsyncSession, user_id: UUID, settings: Settings) -> AccountDetail:
    row = (await session.execute(ACCOUNTS_STATEMENT.where(User.id == user_id))).one_or_none()
    if row is None:
        raise NotFoundError("user", user_id)
    return build_account_detail(*row, settings)
