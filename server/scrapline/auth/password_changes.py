"""The ways to set a password. Each opens its own transactions, so that none is open while bcrypt runs."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth import rate_limits
from scrapline.auth.code_mail import send_code_mail
from scrapline.auth.codes import InvalidCodeError, get_account_code, issue_code, revoke_codes
from scrapline.auth.known_devices import list_device_keys
from scrapline.auth.passwords import hash_password, verify_password
from scrapline.auth.rate_limits import RateLimitKey, clear_attempts, release_attempt, reserve_attempt
from scrapline.auth.schemas import CodeRedemption, PasswordChange
from scrapline.auth.service import get_user_for_update, revoke_user_sessions
from scrapline.config import Settings
from scrapline.core.errors import ErrorCode, InvalidInputError
from scrapline.dependencies import AppContext
from scrapline.models import CAN_LOG_IN_FILTER, User


async def replace_password(
    session: AsyncSession,
    user: User,
    password_hash: str,
    *,
    settings: Settings,
    retained_session_id: UUID | None = None,
    retained_code_hash: str | None = None,
) -> None:
    """Set the password, revoke the user's codes and other device sessions, and end a login lockout."""
    user.password_hash = password_hash
    await revoke_codes(session, user.id, retained_code_hash=retained_code_hash)
    await revoke_user_sessions(session, user.id, retained_session_id=retained_session_id)
    for key in (
        RateLimitKey(rate_limits.PASSWORDS_PER_EMAIL, user.email),
        RateLimitKey(rate_limits.PASSWORD_CHANGES_PER_USER, str(user.id)),
        *await list_device_keys(session, user.email),
    ):
        await clear_attempts(session, key, settings)


async def change_password(
    context: AppContext, password_change: PasswordChange, *, user: User, device_session_id: UUID
) -> None:
    await reserve_attempt(context, [RateLimitKey(rate_limits.PASSWORD_CHANGES_PER_USER, str(user.id))])
    # In a retry after a lost response, new_password is already the current one.
    if not (
        await verify_password(password_change.current_password, user.password_hash)
        or await verify_password(password_change.new_password, user.password_hash)
    ):
        raise InvalidInputError(ErrorCode.WRONG_PASSWORD, "currentPassword is incorrect")
    password_hash = await hash_password(password_change.new_password)
    async with context.session_factory.begin() as session:
        locked_user = await get_user_for_update(session, user.id)
        if locked_user.password_hash != user.password_hash:
            raise InvalidInputError(ErrorCode.WRONG_PASSWORD, "a concurrent request replaced currentPassword")
        await replace_password(
            session,
            locked_user,
            password_hash,
            settings=context.settings,
            retained_session_id=device_session_id,
        )


async def redeem_code(context: AppContext, redemption: CodeRedemption, client_address: str) -> User:
    settings, now = context.settings, context.clock.now()
    rate_limit_keys = [RateLimitKey(rate_limits.CODES_PER_ADDRESS, client_address)]
    await reserve_attempt(context, rate_limit_keys)
    async with context.session_factory() as session:
        account_code = await get_account_code(session, redemption.code, settings=settings, now=now)

    password_hash = await hash_password(redemption.password)
    async with context.session_factory.begin() as session:
        user = await get_user_for_update(session, account_code.user_id)
        # A concurrent request may have used or revoked the code while bcrypt ran.
        account_code = await get_account_code(session, redemption.code, settings=settings, now=now)
        is_retry, account_code.is_used = account_code.is_used, True
        if not is_retry:
            await replace_password(
                session, user, password_hash, settings=settings, retained_code_hash=account_code.code_hash
            )
    if is_retry:
        # A used code confirms a guess of the password, so the limit of a login applies too.
        password_key = RateLimitKey(rate_limits.PASSWORDS_PER_EMAIL, user.email)
        await reserve_attempt(context, [password_key])
        if not await verify_password(redemption.password, user.password_hash):
            raise InvalidCodeError
        rate_limit_keys.append(password_key)
    await release_attempt(context, rate_limit_keys)
    return user


async def count_reset_request(context: AppContext, *, email: str, client_address: str) -> None:
    address_key = RateLimitKey(rate_limits.RESET_REQUESTS_PER_ADDRESS, client_address)
    await reserve_attempt(context, [address_key, RateLimitKey(rate_limits.RESET_REQUESTS_PER_EMAIL, email)])


async def mail_reset_code(context: AppContext, email: str) -> None:
    """Mail a reset code. The caller is anonymous, so it revokes no earlier code and renews no invitation."""
    async with context.session_factory.begin() as session:
        user = await session.scalar(
            select(User).where(User.email == email, CAN_LOG_IN_FILTER).with_for_update(read=True)
        )
        if user is None:
            return
        issued_code = issue_code(session, user, settings=context.settings, now=context.clock.now())
    await send_code_mail(context.mailer, user, issued_code)
