from datetime import datetime

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from scrapline.models.base import Entity


class Customer(Entity):
    __tablename__ = "customers"
    __table_args__ = (
        # The composite foreign key in `leads` references this constraint.
        UniqueConstraint("id", "phone"),
        Index(None, "created_at", "id"),
    )

    name: Mapped[str]
    phone: Mapped[str] = mapped_column(unique=True)
    address: Mapped[str]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    created_at: Mapped[datetime]
