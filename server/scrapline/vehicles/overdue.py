from datetime import datetime, timedelta

from sqlalchemy import BindParameter, ColumnElement, DateTime, Interval, and_, cast, literal_column

from scrapline.models import IN_PROCESS_VEHICLE_FILTER, Vehicle

MAX_TIME_IN_STAGE = timedelta(hours=72)
# A bound timedelta would be sent as days, whose length in SQL varies with daylight saving time.
MAX_INTERVAL_IN_STAGE = literal_column(f"interval '{MAX_TIME_IN_STAGE.total_seconds()} seconds'", Interval)


def is_overdue(vehicle: Vehicle, now: datetime) -> bool:
    return vehicle.is_in_process and vehicle.stage_entered_at < now - MAX_TIME_IN_STAGE


def build_overdue_filter(now: datetime | BindParameter[datetime]) -> ColumnElement[bool]:
    """SQL form of `is_overdue`."""
    cutoff_time = cast(now, DateTime(timezone=True)) - MAX_INTERVAL_IN_STAGE
    return and_(IN_PROCESS_VEHICLE_FILTER, Vehicle.stage_entered_at < cutoff_time)
