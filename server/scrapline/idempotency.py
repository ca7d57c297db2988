"""Exactly-once handling of the writes that the app may send more than once."""

from datetime import datetime, timedelta
from uuid import UUID

from pydantic import Field
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.errors import ConflictError, ErrorCode
from scrapline.models import AppliedWrite, User
from scrapline.schemas import RequestModel

MAX_WRITE_AGE = timedelta(days=365)
CLAIM_STATEMENT = insert(AppliedWrite).on_conflict_do_nothing().returning(AppliedWrite.id)


class IdempotentWrite(RequestModel):
    id: UUID = Field(description="Client-generated. A repeated id applies nothing and returns success.")


class QueueableWrite(IdempotentWrite):
    age_ms: int = Field(default=0, ge=0, description="Time between the user's action and this request.")

    def get_occurred_at(self, now: datetime) -> datetime:
        # An implausible age is clamped, not refused: a device clock change must not lose the write.
        return now - timedelta(milliseconds=min(self.age_ms, MAX_WRITE_AGE.total_seconds() * 1000))


async def claim_write_id(
    session: AsyncSession, write: IdempotentWrite, *, target_id: UUID, user: User
) -> bool:
    """Record `write.id` in this transaction. Return False if the write was already applied.

    A concurrent request with the same id blocks on the insert until the first transaction ends.
    """
    connection = await session.connection()
    if await connection.scalar(CLAIM_STATEMENT, {"id": write.id, "target_id": target_id, "user_id": user.id}):
        return True
    applied_write = await session.get_one(AppliedWrite, write.id)
    if (applied_write.target_id, applied_write.user_id) != (target_id, user.id):
        raise ConflictError(ErrorCode.ID_CONFLICT, f"id={write.id} belongs to a different write")
    return False
