from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

END_OF_WORKDAY = time(19)
MIN_NOTICE = timedelta(hours=2)


def calculate_due_at(assigned_at: datetime, timezone: ZoneInfo) -> datetime:
    """Return the first `END_OF_WORKDAY` that is at least `MIN_NOTICE` after `assigned_at`."""
    earliest_due_at = (assigned_at + MIN_NOTICE).astimezone(timezone)
    due_at = datetime.combine(earliest_due_at.date(), END_OF_WORKDAY, timezone)
    return due_at if due_at >= earliest_due_at else due_at + timedelta(days=1)
