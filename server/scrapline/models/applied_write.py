from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from scrapline.models.base import Entity


class AppliedWrite(Entity):
    """The client id of a committed write. It outlives its target, so a replay cannot undo a deletion."""

    __tablename__ = "applied_writes"

    target_id: Mapped[UUID] = mapped_column(index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # SHA-256 of the route and the body. NULL after an erasure, and in rows older than revision 0022.
    digest: Mapped[str | None]
