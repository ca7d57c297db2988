from datetime import datetime
from uuid import UUID

from pydantic import MISSING
from sqlalchemy import exists, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.codes import issue_code, revoke_codes
from scrapline.auth.schemas import IssuedCode
from scrapline.auth.service import get_user_for_update, revoke_user_sessions
from scrapline.config import Settings
from scrapline.core.database import acquire_advisory_lock, violates_constraint
from scrapline.core.errors import ConflictError, ErrorCode, InvalidInputError
from scrapline.core.phones import require_phone
from scrapline.idempotency import claim_write_id
from scrapline.models import CAN_LOG_IN_FILTER, Role, User
from scrapline.realtime.events import publish_user_changed
from scrapline.users.account_schemas import AccountChanges, AccountFields, Invitation, ProfileChanges


async def lock_account(session: AsyncSession, user_id: UUID) -> User:
    """Serialize changes to `role` and `active`, so that two admins cannot remove each other at once."""
    await acquire_advisory_lock(session, "scrapline.accounts")
    return await get_user_for_update(session, user_id)


async def require_remaining_admin(session: AsyncSession, removed_user: User) -> None:
    if removed_user.role != Role.ADMIN:
        return
    other_admin_exists = exists().where(
        User.role == Role.ADMIN, CAN_LOG_IN_FILTER, User.id != removed_user.id
    )
    if not await session.scalar(select(other_admin_exists)):
        raise ConflictError(ErrorCode.LAST_ADMIN, f"user id={removed_user.id} is the last active admin")


async def save_account_fields(
    session: AsyncSession, user: User, fields: AccountFields | ProfileChanges, settings: Settings
) -> None:
    values = fields.model_dump(include=set(AccountFields.model_fields), by_alias=False)
    if "phone" in values:
        values["phone"] = require_phone(values["phone"], settings.phone_region) if values["phone"] else None
    user.set_values(values)
    session.add(user)
    try:
        await session.flush()
    except IntegrityError as error:
        if violates_constraint(error, "uq_users_email"):
            raise ConflictError(ErrorCode.EMAIL_IN_USE, "email belongs to another user") from error
        if violates_constraint(error, "fk_users_department_id"):
            message = f"departmentId={values['department_id']} is unknown"
            raise InvalidInputError(ErrorCode.UNKNOWN_DEPARTMENT, message) from error
        raise
    await publish_user_changed(session, user.id)


async def create_account(session: AsyncSession, fields: AccountFields, settings: Settings) -> User:
    user = User(active=True, password_hash=None)
    await save_account_fields(session, user, fields, settings)
    return user


async def invite_user(
    session: AsyncSession, invitation: Invitation, *, admin: User, settings: Settings
) -> User:
    """Return the invited user, whom only the first request with `invitation.id` creates."""
    if not await claim_write_id(session, invitation, "invite_user", target_id=invitation.id, user=admin):
        return await get_user_for_update(session, invitation.id)
    if await session.get(User, invitation.id):
        raise ConflictError(ErrorCode.ID_CONFLICT, f"id={invitation.id} belongs to a different user")
    user = User(id=invitation.id, active=True, password_hash=None)
    await save_account_fields(session, user, invitation, settings)
    return user


async def update_account(
    session: AsyncSession, user: User, changes: AccountChanges, settings: Settings
) -> None:
    """Apply `changes` to `user`, which must come from `lock_account`."""
    if changes.role not in (MISSING, Role.ADMIN):
        await require_remaining_admin(session, user)
    if changes.email not in (MISSING, user.email):
        # The codes were mailed to the previous address, which may be someone else's.
        await revoke_codes(session, user.id)
    await save_account_fields(session, user, changes, settings)


async def deactivate_account(session: AsyncSession, user: User) -> None:
    """Deactivate `user`, who must come from `lock_account`."""
    await require_remaining_admin(session, user)
    user.active = False
    await revoke_codes(session, user.id)
    await revoke_user_sessions(session, user.id)


async def activate_account(session: AsyncSession, user_id: UUID) -> None:
    user = await lock_account(session, user_id)
    user.active = True
    await publish_user_changed(session, user.id)


async def replace_code(session: AsyncSession, user: User, *, settings: Settings, now: datetime) -> IssuedCode:
    if not user.active:
        raise ConflictError(ErrorCode.USER_DEACTIVATED, f"user id={user.id} has active=false")
    await revoke_codes(session, user.id)
    return issue_code(session, user, settings=settings, now=now)
