"""Gives a device on which a user has logged in its own password limit, which nobody else can exhaust."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth import rate_limits
from scrapline.auth.rate_limits import RateLimitKey
from scrapline.auth.schemas import Credentials
from scrapline.models import KnownDevice, User

# Someone who once knew the password could otherwise keep any number of devices, each with its own attempts.
MAX_KNOWN_DEVICES = 5


def build_device_key(email: str, device_id: str) -> RateLimitKey:
    return RateLimitKey(rate_limits.PASSWORDS_PER_DEVICE, f"{email} {device_id}")


async def list_device_keys(session: AsyncSession, email: str) -> list[RateLimitKey]:
    device_ids = await session.scalars(select(KnownDevice.device_id).join(User).where(User.email == email))
    return [build_device_key(email, device_id) for device_id in device_ids]


async def list_login_keys(
    session: AsyncSession, credentials: Credentials, client_address: str
) -> list[RateLimitKey]:
    """Return the rate limits against which a login with `credentials` counts."""
    device_key = build_device_key(credentials.email, credentials.device_id)
    if device_key in await list_device_keys(session, credentials.email):
        return [device_key]
    return [
        RateLimitKey(rate_limits.PASSWORDS_PER_ADDRESS, client_address),
        RateLimitKey(rate_limits.PASSWORDS_PER_EMAIL, credentials.email),
    ]


async def save_known_device(session: AsyncSession, user_id: UUID, device_id: str, now: datetime) -> None:
    await session.execute(
        insert(KnownDevice)
        .values(user_id=user_id, device_id=device_id, logged_in_at=now)
        .on_conflict_do_update(index_elements=["user_id", "device_id"], set_={"logged_in_at": now})
    )
    oldest_ids = (
        select(KnownDevice.id)
        .where(KnownDevice.user_id == user_id, KnownDevice.device_id != device_id)
        .order_by(KnownDevice.logged_in_at.desc())
        .offset(MAX_KNOWN_DEVICES - 1)
    )
    await session.execute(delete(KnownDevice).where(KnownDevice.id.in_(oldest_ids)))
