from datetime import datetime

from pydantic import Field

from scrapline.core.schemas import ApiModel


class ServerStatus(ApiModel):
    last_backup_at: datetime | None
    is_backup_overdue: bool = Field(description="Also true if there is no backup.")
    missing_file_count: int = Field(description="Media files that the last backup found missing or damaged.")
    free_disk_bytes: int | None = Field(description="null if the media directory is missing or not writable.")
    is_disk_low: bool
