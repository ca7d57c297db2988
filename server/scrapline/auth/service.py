import secrets
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from scrapline.auth.known_devices import list_login_keys, save_known_device
from scrapline.auth.passwords import verify_password
from scrapline.auth.rate_limits import release_attempt, reserve_attempt
from scrapline.auth.schemas import AuthTokens, Credentials
from scrapline.auth.tokens import create_access_token, hash_token, read_device_session_id
from scrapline.config import Settings
from scrapline.core.errors import ErrorCode, ForbiddenError, NotFoundError, UnauthorizedError
from scrapline.dependencies import AppContext
from scrapline.models import DeviceSession, User
from scrapline.realtime.events import publish_user_changed

DEVICE_SESSION_IDLE_TIMEOUT = timedelta(days=60)


SIGNED_IN_USERS = select(User).join(DeviceSession).where(User.active)


async def get_user_for_update(session: AsyncSession, user_id: UUID) -> User:
    user = await session.get(User, user_id, with_for_update={"key_share": True}, populate_existing=True)
    if user is None:
        raise NotFoundError("user", user_id)
    return user


async def authenticate_credentials(
    context: AppContext, credentials: Credentials, client_address: str
) -> User:
    async with context.session_factory() as session:
        rate_limit_keys = await list_login_keys(session, credentials, client_address)
        user = await session.scalar(select(User).where(User.email == credentials.email))
    await reserve_attempt(context, rate_limit_keys)
    is_password_correct = await verify_password(credentials.password, user.password_hash if user else None)
    if user is None or not is_password_correct:
        raise UnauthorizedError(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")
    await release_attempt(context, rate_limit_keys)
    return user


async def log_in(context: AppContext, credentials: Credentials, client_address: str) -> AuthTokens:
    async with context.login_semaphore:
        verified_user = await authenticate_credentials(context, credentials, client_address)
    async with context.session_factory.begin() as session:
        # A password change or deactivation may have committed while bcrypt ran.
        user = await get_user_for_update(session, verified_user.id)
        if user.password_hash != verified_user.password_hash:
            raise UnauthorizedError(ErrorCode.INVALID_CREDENTIALS, "a concurrent request replaced password")
        if not user.active:
            raise ForbiddenError(ErrorCode.INACTIVE, f"user id={user.id} has active=false")
        now = context.clock.now()
        await save_known_device(session, user.id, credentials.device_id, now)
        return await create_device_session(
            session, user=user, device_id=credentials.device_id, settings=context.settings, now=now
        )


async def authenticate_access_token(
    session: AsyncSession, access_token: str, *, settings: Settings, now: datetime
) -> User:
    device_session_id = read_device_session_id(access_token, settings=settings, now=now)
    user = await session.scalar(SIGNED_IN_USERS.where(DeviceSession.id == device_session_id))
    if user is None:
        message = f"device session id={device_session_id} is revoked, or its user is inactive"
        raise UnauthorizedError(ErrorCode.UNAUTHORIZED, message)
    return user


async def create_device_session(
    session: AsyncSession, *, user: User, device_id: str, settings: Settings, now: datetime
) -> AuthTokens:
    """Replace the user's previous session on `device_id`, which revokes that session's tokens."""
    device_session_id = uuid4()
    refresh_token = secrets.token_urlsafe(32)
    new_values = {
        "id": device_session_id,
        "refresh_token_hash": hash_token(refresh_token),
        "expires_at": now + DEVICE_SESSION_IDLE_TIMEOUT,
    }
    await session.execute(
        insert(DeviceSession)
        .values(user_id=user.id, device_id=device_id, **new_values)
        .on_conflict_do_update(index_elements=["user_id", "device_id"], set_=new_values)
    )
    access_token = create_access_token(
        user=user, device_session_id=device_session_id, settings=settings, now=now
    )
    return AuthTokens(user_id=user.id, access_token=access_token, refresh_token=refresh_token)


async def refresh_device_session(
    session: AsyncSession, refresh_token: str, *, settings: Settings, now: datetime
) -> AuthTokens:
    """Issue an access token. The refresh token is not rotated, so a lost response ends no session."""
    device_session = await session.scalar(
        select(DeviceSession)
        .join(DeviceSession.user)
        .where(
            DeviceSession.refresh_token_hash == hash_token(refresh_token),
            DeviceSession.expires_at > now,
            User.active,
        )
        .options(contains_eager(DeviceSession.user))
        .with_for_update(of=DeviceSession)
    )
    if device_session is None:
        message = "refreshToken is unknown, revoked or expired, or its user is inactive"
        raise UnauthorizedError(ErrorCode.UNAUTHORIZED, message)
    device_session.expires_at = now + DEVICE_SESSION_IDLE_TIMEOUT
    access_token = create_access_token(
        user=device_session.user, device_session_id=device_session.id, settings=settings, now=now
    )
    return AuthTokens(user_id=device_session.user_id, access_token=access_token, refresh_token=refresh_token)


async def revoke_device_session(session: AsyncSession, refresh_token: str) -> None:
    user_id = await session.scalar(
        delete(DeviceSession)
        .where(DeviceSession.refresh_token_hash == hash_token(refresh_token))
        .returning(DeviceSession.user_id)
    )
    if user_id:
        await publish_user_changed(session, user_id)


async def revoke_user_sessions(
    session: AsyncSession, user_id: UUID, *, retained_session_id: UUID | None = None
) -> None:
    await session.execute(
        delete(DeviceSession).where(
            DeviceSession.user_id == user_id, DeviceSession.id.is_distinct_from(retained_session_id)
        )
    )
    await publish_user_changed(session, user_id)
