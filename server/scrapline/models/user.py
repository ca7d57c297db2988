from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from scrapline.models.base import Entity


class Role(StrEnum):
    TELECALLER = auto()
    AGENT = auto()
    YARD = auto()
    COMPLIANCE = auto()
    MANAGER = auto()
    ADMIN = auto()


class Department(Entity):
    __tablename__ = "departments"
    __table_args__ = (Index("uq_departments_lowercase_name", text("lower(name)"), unique=True),)

    name: Mapped[str]


class User(Entity):
    __tablename__ = "users"
    __table_args__ = (CheckConstraint("email = lower(email)", name="email_is_lowercase"),)

    name: Mapped[str]
    email: Mapped[str] = mapped_column(unique=True)
    phone: Mapped[str | None]
    role: Mapped[Role]
    department_id: Mapped[UUID | None] = mapped_column(ForeignKey("departments.id"))
    active: Mapped[bool]
    # NULL until the user accepts their invitation.
    password_hash: Mapped[str | None]

    department: Mapped[Department | None] = relationship(lazy="raise")


# This filter excludes an invited user, who is active but may never accept the invitation.
CAN_LOG_IN_FILTER = User.active & User.password_hash.is_not(None)


class DeviceSession(Entity):
    """One user's sign-in on one device. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "device_sessions"
    __table_args__ = (UniqueConstraint("user_id", "device_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    device_id: Mapped[str]
    refresh_token_hash: Mapped[str] = mapped_column(unique=True)
    push_token: Mapped[str | None]
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="raise")
