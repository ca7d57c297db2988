from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from scrapline.models.base import Base


class AccountCode(Base):
    """A single-use code that lets its holder set the user's password: an invitation or a reset."""

    __tablename__ = "account_codes"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime]
    # A used code sets no password. It is kept to recognize a retry after a lost response.
    is_used: Mapped[bool] = mapped_column(default=False, server_default="false")
