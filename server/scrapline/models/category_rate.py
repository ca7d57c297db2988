from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from scrapline.models.base import Entity
from scrapline.models.lead import VehicleCategory


class CategoryRate(Entity):
    """The price per kg from which the app suggests a quote."""

    __tablename__ = "category_rates"
    __table_args__ = (CheckConstraint("paise_per_kg > 0", name="rate_is_positive"),)

    category: Mapped[VehicleCategory] = mapped_column(unique=True)
    paise_per_kg: Mapped[int]
    updater_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    updated_at: Mapped[datetime]
