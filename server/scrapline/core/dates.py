from datetime import date, datetime
from zoneinfo import ZoneInfo

from scrapline.core.errors import ErrorCode, InvalidInputError


def require_past_date(day: date, timezone: ZoneInfo, now: datetime) -> None:
    """Raise InvalidInputError if `day` is after today in `timezone`."""
    today = now.astimezone(timezone).date()
    if day > today:
        raise InvalidInputError(ErrorCode.DATE_IN_FUTURE, f"date={day} is after today={today}")
