from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from scrapline.models.base import Base


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
