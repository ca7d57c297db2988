from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from scrapline.models.base import Entity


class KnownDevice(Entity):
    """A device on which the user has logged in. It outlasts the session, and grants no access."""

    __tablename__ = "known_devices"
    __table_args__ = (UniqueConstraint("user_id", "device_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    device_id: Mapped[str]
    logged_in_at: Mapped[datetime]
