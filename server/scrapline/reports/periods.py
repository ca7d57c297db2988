"""Calendar arithmetic for date ranges. Weeks start on Monday."""

from datetime import date, datetime, time, timedelta
from typing import Self
from zoneinfo import ZoneInfo

from pydantic import model_validator

from scrapline.core.errors import ErrorCode, InvalidInputError
from scrapline.core.schemas import ApiModel, CalendarDate, RequestModel
from scrapline.models import Grouping

ONE_DAY = timedelta(days=1)
TIME_GROUPINGS = (Grouping.DAY, Grouping.WEEK, Grouping.MONTH)
# The limit is five years, two of which can be leap years.
MAX_RANGE_DAYS = 1827
FIRST_FINANCIAL_MONTH = 4


class DateRange(ApiModel):
    """Both dates are inclusive, in the business time zone."""

    start_date: date
    end_date: date

    @property
    def day_count(self) -> int:
        return (self.end_date - self.start_date).days + 1


def require_ordered_dates(start_date: date, end_date: date) -> None:
    if end_date < start_date:
        raise ValueError(f"end_date={end_date} precedes start_date={start_date}")


class RequestedRange(DateRange, RequestModel):
    start_date: CalendarDate
    end_date: CalendarDate

    @model_validator(mode="after")
    def validate_date_order(self) -> Self:
        require_ordered_dates(self.start_date, self.end_date)
        return self


class OptionalRange(RequestModel):
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None

    @model_validator(mode="after")
    def validate_dates(self) -> Self:
        if (self.start_date is None) != (self.end_date is None):
            raise ValueError("start_date and end_date must be given together")
        if self.start_date and self.end_date:
            require_ordered_dates(self.start_date, self.end_date)
        return self


def validate_range_length(date_range: DateRange) -> None:
    if date_range.day_count > MAX_RANGE_DAYS:
        message = f"day_count={date_range.day_count} exceeds MAX_RANGE_DAYS={MAX_RANGE_DAYS}"
        raise InvalidInputError(ErrorCode.RANGE_TOO_LONG, message)


def get_enclosing_period(day: date, grouping: Grouping) -> DateRange:
    if grouping == Grouping.WEEK:
        monday = day - timedelta(days=day.weekday())
        return DateRange(start_date=monday, end_date=monday + timedelta(days=6))
    if grouping == Grouping.MONTH:
        return DateRange(start_date=get_month_start(day, 0), end_date=get_month_start(day, 1) - ONE_DAY)
    return DateRange(start_date=day, end_date=day)


def get_month_start(day: date, month_offset: int) -> date:
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_offset, 12)
    return date(year, month_index + 1, 1)


def get_financial_year(day: date) -> DateRange:
    start_date = get_month_start(day, -((day.month - FIRST_FINANCIAL_MONTH) % 12))
    return DateRange(start_date=start_date, end_date=get_month_start(start_date, 12) - ONE_DAY)


def split_range(date_range: DateRange, grouping: Grouping) -> list[DateRange]:
    """Return consecutive days, weeks or months. The first and the last are clipped to `date_range`."""
    periods = []
    start_date = date_range.start_date
    while start_date <= date_range.end_date:
        end_date = min(get_enclosing_period(start_date, grouping).end_date, date_range.end_date)
        periods.append(DateRange(start_date=start_date, end_date=end_date))
        start_date = end_date + ONE_DAY
    return periods


def get_previous_range(date_range: DateRange) -> DateRange:
    """Return as many preceding months for a range of whole months, and otherwise as many days."""
    if date_range.start_date.day == (date_range.end_date + ONE_DAY).day == 1:
        start_date = get_month_start(date_range.start_date, -len(split_range(date_range, Grouping.MONTH)))
    else:
        start_date = date_range.start_date - timedelta(days=date_range.day_count)
    return DateRange(start_date=start_date, end_date=date_range.start_date - ONE_DAY)


def get_comparison_range(date_range: DateRange, today: date) -> DateRange:
    """Return the previous range, clipped to as many days as have begun if `date_range` is unfinished."""
    previous_range = get_previous_range(date_range)
    if not date_range.start_date <= today < date_range.end_date:
        return previous_range
    end_date = min(previous_range.start_date + (today - date_range.start_date), previous_range.end_date)
    return DateRange(start_date=previous_range.start_date, end_date=end_date)


def get_period_boundaries(periods: list[DateRange], timezone: ZoneInfo) -> list[datetime]:
    """Return the first instant of each of the consecutive `periods`, then the instant after the last."""
    days = [*(period.start_date for period in periods), periods[-1].end_date + ONE_DAY]
    return [datetime.combine(day, time.min, timezone) for day in days]
