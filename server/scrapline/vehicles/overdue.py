from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, and_

from scrapline.models import IN_PROCESS_VEHICLE_FILTER, Vehicle

MAX_TIME_IN_STAGE = timedelta(hours=72)


def is_overdue(vehicle: Vehicle, now: datetime) -> bool:
    return vehicle.is_in_process and vehicle.stage_entered_at < now - MAX_TIME_IN_STAGE


def build_overdue_filter(now: datetime) -> ColumnElement[bool]:
    """Return the SQL form of `is_overdue`."""
    return and_(IN_PROCESS_VEHICLE_FILTER, Vehicle.stage_entered_at < now - MAX_TIME_IN_STAGE)
