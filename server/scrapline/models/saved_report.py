from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from scrapline.models.base import Entity


class Grouping(StrEnum):
    SOURCE = auto()
    OWNER = auto()
    DEPARTMENT = auto()
    STAGE = auto()
    CATEGORY = auto()
    LOST_REASON = auto()
    DAY = auto()
    WEEK = auto()
    MONTH = auto()


class SavedReport(Entity):
    """A report's definition. Its result is computed whenever it is opened."""

    __tablename__ = "saved_reports"
    __table_args__ = (
        CheckConstraint("start_date <= end_date", name="dates_are_ordered"),
        CheckConstraint("cardinality(metrics) > 0", name="has_metric"),
        Index(None, "owner_id", "created_at", "id"),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    name: Mapped[str]
    metrics: Mapped[list[str]] = mapped_column(ARRAY(Text))
    start_date: Mapped[date]
    end_date: Mapped[date]
    filters: Mapped[dict[str, str]] = mapped_column(JSONB)
    group_by: Mapped[Grouping]
    created_at: Mapped[datetime]
