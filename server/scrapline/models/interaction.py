from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from scrapline.models.base import Entity, build_digits_index
from scrapline.models.user import User


class InteractionType(StrEnum):
    CALL = auto()
    VISIT = auto()
    MESSAGE = auto()
    NOTE = auto()


class Outcome(StrEnum):
    REACHED = auto()
    NO_ANSWER = auto()
    CALLBACK = auto()
    NOT_INTERESTED = auto()


class Interaction(Entity):
    __tablename__ = "interactions"
    __table_args__ = (
        CheckConstraint("(type = 'note') = (outcome IS NULL)", name="only_note_lacks_outcome"),
        Index(None, "lead_id", "occurred_at"),
        Index(
            None,
            "occurred_at",
            postgresql_include=["user_id", "lead_id"],
            postgresql_where="user_id IS NOT NULL",
        ),
        build_digits_index("ix_interactions_digits", "note"),
    )

    lead_id: Mapped[UUID] = mapped_column(ForeignKey("leads.id", ondelete="CASCADE"))
    # NULL for the note of a website inquiry, which no user wrote.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # The name that was entered in the website's form.
    inquirer_name: Mapped[str | None]
    type: Mapped[InteractionType]
    outcome: Mapped[Outcome | None]
    note: Mapped[str]
    callback_at: Mapped[datetime | None]
    occurred_at: Mapped[datetime]
    received_at: Mapped[datetime]

    user: Mapped[User | None] = relationship(lazy="raise")
