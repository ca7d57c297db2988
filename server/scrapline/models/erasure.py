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
    # The other rows in which the customer's details were masked.
    masked_row_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    # The audited records that still quote the customer's phone, and their vehicles.
    kept_record_count: Mapped[int] = mapped_column(server_default="0")
    kept_vehicle_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    created_at: Mapped[datetime] = mapped_column(index=True)
