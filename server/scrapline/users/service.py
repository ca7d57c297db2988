from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from scrapline.auth.access import (
    AUDIT_ROLES,
    MANAGEMENT_ROLES,
    MATERIAL_RECORDER_ROLES,
    MATERIAL_VIEWER_ROLES,
    PAPER_EDITOR_ROLES,
    PAYMENT_VIEWER_ROLES,
    QUOTE_ROLES,
    SALES_ROLES,
    STOCK_ADJUSTER_ROLES,
)
from scrapline.config import Settings
from scrapline.core.errors import ErrorCode, InvalidInputError
from scrapline.models import Role, User
from scrapline.users.schemas import UserPermissions, UserProfile


def build_user_profile(user: User, settings: Settings) -> UserProfile:
    return UserProfile.from_entity(
        user,
        permissions=UserPermissions(
            can_administer=user.role == Role.ADMIN,
            can_book_pickups=user.role in SALES_ROLES,
            can_adjust_stock=user.role in STOCK_ADJUSTER_ROLES,
            can_edit_papers=user.role in PAPER_EDITOR_ROLES,
            can_record_materials=user.role in MATERIAL_RECORDER_ROLES,
            can_view_materials=user.role in MATERIAL_VIEWER_ROLES,
            can_export_records=user.role in AUDIT_ROLES,
            can_import_leads=user.role in MANAGEMENT_ROLES,
            can_manage_sales=user.role in MANAGEMENT_ROLES,
            can_view_all_leads=user.role in SALES_ROLES,
            can_view_payments=user.role in PAYMENT_VIEWER_ROLES,
            can_view_quotes=user.role in QUOTE_ROLES,
            can_view_reports=user.role in MANAGEMENT_ROLES,
            can_view_team_tasks=user.role in MANAGEMENT_ROLES,
        ),
        business_name=settings.business_name if "business_name" in settings.model_fields_set else "",
        business_timezone=settings.business_timezone.key,
        phone_region=settings.phone_region,
    )


async def list_users(session: AsyncSession) -> Sequence[User]:
    return (
        await session.scalars(select(User).options(joinedload(User.department)).order_by(User.name))
    ).all()


async def get_assignable_user(session: AsyncSession, user_id: UUID) -> User:
    """Return an active user. The shared row lock delays a concurrent deactivation until the commit."""
    user = await session.scalar(
        select(User).where(User.id == user_id, User.active).with_for_update(read=True)
    )
    if user is None:
        raise InvalidInputError(ErrorCode.USER_UNAVAILABLE, f"user id={user_id} is unknown or inactive")
    return user


async def lock_active_agent(session: AsyncSession, user_id: UUID) -> User | None:
    """Return the user if they are an active agent. The lock delays a deactivation or role change."""
    statement = select(User).where(User.id == user_id, User.active, User.role == Role.AGENT)
    return (await session.scalars(statement.with_for_update(read=True))).one_or_none()
