from datetime import datetime
from typing import TypedDict
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from scrapline.models.base import Entity
from scrapline.models.task import Task
from scrapline.models.user import User


class MentionSpan(TypedDict):
    """`text[start:end]` is the "@" and the name as it was typed."""

    start: int
    end: int
    user_id: str


class Comment(Entity):
    __tablename__ = "comments"
    __table_args__ = (
        CheckConstraint("char_length(text) BETWEEN 1 AND 2000 OR erased_at IS NOT NULL", name="text_length"),
        Index(None, "task_id", "created_at"),
    )

    task_id: Mapped[UUID] = mapped_column(ForeignKey("tasks.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    text: Mapped[str]
    mention_spans: Mapped[list[MentionSpan]] = mapped_column(JSONB)
    created_at: Mapped[datetime]
    received_at: Mapped[datetime]
    edited_at: Mapped[datetime | None]
    erased_at: Mapped[datetime | None]

    task: Mapped[Task] = relationship(lazy="raise", innerjoin=True)
    user: Mapped[User] = relationship(lazy="raise", innerjoin=True)

    @property
    def mentioned_user_ids(self) -> list[UUID]:
        return list(dict.fromkeys(UUID(span["user_id"]) for span in self.mention_spans))


class Mention(Entity):
    """Gives the mentioned user access to the comment's task, and records when they read the comment."""

    __tablename__ = "mentions"
    __table_args__ = (
        UniqueConstraint("comment_id", "user_id"),
        Index("ix_mentions_unread", "user_id", "created_at", "id", postgresql_where="read_at IS NULL"),
    )

    comment_id: Mapped[UUID] = mapped_column(ForeignKey("comments.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]

    comment: Mapped[Comment] = relationship(lazy="raise", innerjoin=True)
