from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from scrapline.models.base import Base


class VehicleTotals(Base):
    """The counts that would otherwise read every past vehicle. A trigger updates them at each commit."""

    __tablename__ = "vehicle_totals"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    closed_count: Mapped[int]
    cancelled_count: Mapped[int]
