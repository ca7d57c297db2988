from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, and_

from scrapline.models import Stage, Vehicle

MAX_TIME_IN_STAGE = timedelta(hours=72)


def is_overdue(vehicle: Vehicle, now: datetime) -> bool:
    return vehicle.stage != Stage.CLOSED and vehicle.stage_entered_at < now - MAX_TIME_IN_STAGE


def build_overdue_filter(now: datetime) -> ColumnElement[bool]:
    """SQL form of `is_overdue`. Listing the open stages, not excluding `closed`, lets it use the index."""
    open_stages = [stage for stage in Stage if stage != Stage.CLOSED]
    return and_(Vehicle.stage.in_(open_stages), Vehicle.stage_entered_at < now - MAX_TIME_IN_STAGE)
