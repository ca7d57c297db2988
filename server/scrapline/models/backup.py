from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from scrapline.models.base import Entity


class Backup(Entity):
    """A finished run of `scrapline create-backup`."""

    __tablename__ = "backups"

    created_at: Mapped[datetime] = mapped_column(index=True)
    # The number of files that were missing or damaged in MEDIA_DIRECTORY.
    missing_file_count: Mapped[int]
