"""Exactly-once handling of the writes that the app may send more than once."""

import hashlib
import json
from collections.abc import Awaitable
from datetime import datetime, timedelta
from typing import TypeVar
from uuid import UUID

from pydantic import Field
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.core.errors import ConflictError, ErrorCode, ForbiddenError, NotFoundError
from scrapline.core.schemas import ApiModel, RequestModel
from scrapline.models import AppliedWrite, User

DetailT = TypeVar("DetailT")

MAX_WRITE_AGE = timedelta(days=365)


class IdempotentWrite(RequestModel):
    id: UUID = Field(
        description="Client-generated. A repeated id succeeds with the same content, and otherwise gets 409."
    )


class QueueableWrite(IdempotentWrite):
    age_ms: int = Field(default=0, ge=0, description="Time between the user's action and this request.")

    def get_occurred_at(self, now: datetime) -> datetime:
        # An implausible age is clamped, not rejected, so that a device clock change cannot lose the write.
        return now - timedelta(milliseconds=min(self.age_ms, MAX_WRITE_AGE.total_seconds() * 1000))


class ConditionalWrite(QueueableWrite):
    """An action that is valid only for the state that the user saw.

    Its target has a `revision`, which counts the decisions that invalidate such an action.
    """

    expected_revision: int | None = Field(
        default=None,
        ge=0,
        description="The target's `revision` as the user saw it. Default: that at the time of the action.",
    )

    def predates_revision(self, revision: int, revised_at: datetime | None, now: datetime) -> bool:
        """Return whether the user acted without having seen `revision`, which was made at `revised_at`."""
        if self.expected_revision is not None:
            return self.expected_revision < revision
        return revised_at is not None and self.get_occurred_at(now) < revised_at


class WriteReceipt(ApiModel):
    """Confirms a write without any data of its target."""

    id: UUID


def calculate_write_digest(write: IdempotentWrite, route_name: str, target_id: UUID) -> str:
    # Unset fields are excluded, so that adding an optional field to a schema changes no stored digest.
    body = write.model_dump(mode="json", exclude={"age_ms"}, exclude_unset=True)
    return hashlib.sha256(json.dumps([route_name, str(target_id), body], sort_keys=True).encode()).hexdigest()


async def claim_write_id(
    session: AsyncSession, write: IdempotentWrite, route_name: str, *, target_id: UUID, user: User
) -> bool:
    """Record `write.id` in this transaction. Return False if the same write was already applied.

    Raise ConflictError if the id was applied with other content. Call it before any access check, so that a
    retry succeeds after the user has lost access. A concurrent request with the same id blocks on the insert
    until the first transaction ends. `route_name` is part of stored digests, so it must never change.
    """
    digest = calculate_write_digest(write, route_name, target_id)
    claimed_id = await session.scalar(
        insert(AppliedWrite)
        .values(id=write.id, target_id=target_id, user_id=user.id, digest=digest)
        .on_conflict_do_nothing()
        .returning(AppliedWrite.id)
    )
    if claimed_id:
        return True
    applied_write = await session.get_one(AppliedWrite, write.id)
    has_same_origin = (applied_write.target_id, applied_write.user_id) == (target_id, user.id)
    if not has_same_origin or applied_write.digest not in (digest, None):
        raise ConflictError(ErrorCode.ID_CONFLICT, f"id={write.id} was applied with different content")
    return False


async def get_detail_or_receipt(write: IdempotentWrite, detail: Awaitable[DetailT]) -> DetailT | WriteReceipt:
    """Return `detail`, or a receipt if the target was deleted or reassigned before this retry of `write`."""
    try:
        return await detail
    except (NotFoundError, ForbiddenError):
        return WriteReceipt(id=write.id)
