"""Fixed-window rate limits. The counters are database rows, so every worker shares them."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from math import ceil

from sqlalchemy import case, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.tokens import hash_with_secret_key
from scrapline.config import Settings
from scrapline.core.errors import ErrorCode, RateLimitError
from scrapline.dependencies import AppContext
from scrapline.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta


# A whole office shares one address, so the limits per address are the higher ones.
PASSWORDS_PER_ADDRESS = RateLimit("passwords_per_address", 100, timedelta(minutes=15))
PASSWORDS_PER_EMAIL = RateLimit("passwords_per_email", 10, timedelta(minutes=15))
PASSWORDS_PER_DEVICE = RateLimit("passwords_per_device", 10, timedelta(minutes=15))
PASSWORD_CHANGES_PER_USER = RateLimit("password_changes_per_user", 10, timedelta(minutes=15))
CODES_PER_ADDRESS = RateLimit("codes_per_address", 20, timedelta(minutes=15))
RESET_REQUESTS_PER_ADDRESS = RateLimit("reset_requests_per_address", 20, timedelta(minutes=15))
RESET_REQUESTS_PER_EMAIL = RateLimit("reset_requests_per_email", 3, timedelta(minutes=15))


@dataclass(frozen=True)
class RateLimitKey:
    limit: RateLimit
    subject: str

    def get_hash(self, settings: Settings) -> str:
        return hash_with_secret_key(f"{self.limit.name}:{self.subject}", settings)


async def reserve_attempt(context: AppContext, keys: Sequence[RateLimitKey]) -> None:
    """Count one attempt against each of `keys`, or raise `RateLimitError` and count none.

    Call it before checking the secret, so that parallel requests cannot exceed a limit. It commits its own
    transaction, which a failed request does not roll back. To avoid deadlocks, list an address key first.
    """
    now = context.clock.now()
    is_expired = RateLimitCounter.expires_at <= now
    async with context.session_factory.begin() as session:
        for key in keys:
            expires_at = now + key.limit.window
            result = await session.execute(
                insert(RateLimitCounter)
                .values(key_hash=key.get_hash(context.settings), attempt_count=1, expires_at=expires_at)
                .on_conflict_do_update(
                    index_elements=["key_hash"],
                    set_={
                        "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                        "expires_at": case((is_expired, expires_at), else_=RateLimitCounter.expires_at),
                    },
                )
                .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
            )
            counter = result.one()
            if counter.attempt_count > key.limit.max_attempts:
                message = f"limit={key.limit.name} allows max_attempts={key.limit.max_attempts}"
                raise RateLimitError(
                    ErrorCode.RATE_LIMITED,
                    f"{message} per window={key.limit.window}",
                    retry_after_seconds=ceil((counter.expires_at - now).total_seconds()),
                )

        expired_keys = select(RateLimitCounter.key_hash).where(is_expired).with_for_update(skip_locked=True)
        await session.execute(delete(RateLimitCounter).where(RateLimitCounter.key_hash.in_(expired_keys)))


async def release_attempt(context: AppContext, keys: Sequence[RateLimitKey]) -> None:
    """Reverse `reserve_attempt` after a success, so that only failures accumulate."""
    async with context.session_factory.begin() as session:
        for key in keys:
            await session.execute(
                update(RateLimitCounter)
                .where(RateLimitCounter.key_hash == key.get_hash(context.settings))
                .where(RateLimitCounter.attempt_count > 0)
                .values(attempt_count=RateLimitCounter.attempt_count - 1)
            )


async def clear_attempts(session: AsyncSession, key: RateLimitKey, settings: Settings) -> None:
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.key_hash == key.get_hash(settings)))
