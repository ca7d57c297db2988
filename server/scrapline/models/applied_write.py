from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from scrapline.models.base import Entity


class AppliedWrite(Entity):
    """The client id of a committed write. It outlives its target, so a replay cannot undo a deletion."""

    __tablename__ = "applied_writes"

    target_id: Mapped[UUID]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
