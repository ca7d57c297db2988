from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from scrapline.models.base import Entity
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


class MessageKind(StrEnum):
    """A ready message, which the app words."""

    QUOTE = auto()
    PAPERS = auto()
    MISSED_CALL = auto()
    PICKUP_BOOKED = auto()
    ON_THE_WAY = auto()
    RECEIPT = auto()
    PAYMENT_MADE = auto()
    CERTIFICATE_READY = auto()


class Interaction(Entity):
    __tablename__ = "interactions"
    __table_args__ = (
        CheckConstraint(
            "type = 'message' OR (type = 'note') = (outcome IS NULL)", name="outcome_matches_type"
        ),
        Index(None, "lead_id", "occurred_at"),
        Index(
            None,
            "occurred_at",
            postgresql_include=["user_id", "lead_id"],
            postgresql_where="user_id IS NOT NULL",
        ),
    )

    lead_id: Mapped[UUID] = mapped_column(ForeignKey("leads.id", ondelete="CASCADE"))
    # NULL for the note of a website inquiry, which no user wrote.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # The name that was entered in the website's form.
    inquirer_name: Mapped[str | None]
    type: Mapped[InteractionType]
    outcome: Mapped[Outcome | None]
    message_kind: Mapped[MessageKind | None]
    note: Mapped[str]
    callback_at: Mapped[datetime | None]
    occurred_at: Mapped[datetime]
    received_at: Mapped[datetime]

    user: Mapped[User | None] = relationship(lazy="raise")


class SharedInteraction(Entity):
    """Makes an interaction count for another lead of the same customer."""

    __tablename__ = "shared_interactions"
    __table_args__ = (UniqueConstraint("lead_id", "interaction_id"),)

    lead_id: Mapped[UUID] = mapped_column(ForeignKey("leads.id", ondelete="CASCADE"))
    interaction_id: Mapped[UUID] = mapped_column(
        ForeignKey("interactions.id", ondelete="CASCADE"), index=True
    )

    interaction: Mapped[Interaction] = relationship(lazy="raise")
