"""Spreads first follow-ups, so that an import does not make all of its leads due at once."""

from collections.abc import Collection, Iterator
from datetime import datetime, time, timedelta
from itertools import count, repeat
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.leads.follow_ups import calculate_first_follow_up
from scrapline.models import Lead

WORKING_ISO_WEEKDAYS = range(1, 7)
FIRST_SLOT_TIME = time(10)
SLOT_DURATION = timedelta(minutes=12)
SLOTS_PER_DAY = 40


def iterate_free_slots(
    earliest_at: datetime, occupied_times: Collection[datetime | None], timezone: ZoneInfo
) -> Iterator[datetime]:
    for day_offset in count():
        day = earliest_at.astimezone(timezone).date() + timedelta(days=day_offset)
        if day.isoweekday() not in WORKING_ISO_WEEKDAYS:
            continue
        for slot_index in range(SLOTS_PER_DAY):
            slot_at = datetime.combine(day, FIRST_SLOT_TIME, timezone) + slot_index * SLOT_DURATION
            if slot_at >= earliest_at and slot_at not in occupied_times:
                yield slot_at


async def load_follow_up_times(
    session: AsyncSession, owner_id: UUID, *, timezone: ZoneInfo, now: datetime
) -> Iterator[datetime | None]:
    """Return an infinite iterator. It yields None if the rule for new leads is inactive."""
    earliest_at = await calculate_first_follow_up(session, now)
    if earliest_at is None:
        return repeat(None)
    occupied_times = await session.scalars(
        select(Lead.next_follow_up_at).where(Lead.owner_id == owner_id, Lead.next_follow_up_at >= earliest_at)
    )
    return iterate_free_slots(earliest_at, set(occupied_times), timezone)
