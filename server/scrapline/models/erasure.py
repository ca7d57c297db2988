from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from scrapline.models.base import Entity


class Erasure(Entity):
    """Records who erased a customer and when. It holds no personal data of that customer."""

    __tablename__ = "erasures"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The leads and tasks whose text was erased.
    item_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    created_at: Mapped[datetime] = mapped_column(index=True)
