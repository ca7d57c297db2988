"""The seed's time axis. An `age_hours` value counts only working hours before `now`."""

from datetime import UTC, datetime, time, timedelta
from random import Random
from zoneinfo import ZoneInfo

OPENING_TIME = time(9)
WORKDAY_HOURS = 9
HISTORY_HOURS = 12 * 7 * WORKDAY_HOURS
GROWTH_FACTOR = 0.2


def subtract_working_hours(now: datetime, hours: float, timezone: ZoneInfo) -> datetime:
    """Every day is a working day. A negative `hours` returns a time after `now`."""
    workday = timedelta(hours=WORKDAY_HOURS)
    opened_at = datetime.combine(now.astimezone(timezone).date(), OPENING_TIME, timezone)
    elapsed_today = min(max(now - opened_at, timedelta()), workday)
    day_offset, time_since_opening = divmod(elapsed_today - timedelta(hours=hours), workday)
    return (opened_at + timedelta(days=day_offset) + time_since_opening).astimezone(UTC)


def generate_growth_ages(random: Random, age_count: int, max_age_hours: float) -> list[float]:
    """Return `age_count` ages whose spacing shrinks from `GROWTH_FACTOR` above its mean to as much below."""
    quantiles = [(index + random.uniform(0.1, 1)) / age_count for index in range(age_count)]
    return [max_age_hours * quantile * (1 - GROWTH_FACTOR * (1 - quantile)) for quantile in quantiles]
