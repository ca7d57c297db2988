import errno
import os
import shutil
from datetime import datetime, timedelta
from pathlib import Path

from anyio import fail_after, to_thread
from sqlalchemy import select

from scrapline.dependencies import AppContext
from scrapline.media.limits import MAX_FILE_BYTES
from scrapline.media.storage import is_writable_directory, translate_storage_errors
from scrapline.models import Backup
from scrapline.operations.schemas import ServerStatus

# A daily backup that is half a day late.
MAX_BACKUP_AGE = timedelta(hours=36)
LOW_DISK_BYTES = 5 * 10**9
# An upload is on disk three times: as the form parser's file, as its copy and as the converted content.
MIN_READY_DISK_BYTES = 3 * MAX_FILE_BYTES
DISK_TIMEOUT_SECONDS = 3


def read_free_bytes(media_directory: Path) -> int:
    if not is_writable_directory(media_directory):
        raise OSError(errno.EACCES, "not a writable directory", str(media_directory))
    return shutil.disk_usage(media_directory).free


async def measure_free_bytes(media_directory: Path) -> int:
    """Return the free space, or raise OSError if `media_directory` is unusable or does not respond."""
    with fail_after(DISK_TIMEOUT_SECONDS):
        return await to_thread.run_sync(read_free_bytes, media_directory, abandon_on_cancel=True)


async def require_readiness(context: AppContext) -> None:
    """Raise the error that an upload would get from the media directory or from the database."""
    with translate_storage_errors():
        free_bytes = await measure_free_bytes(context.settings.media_directory)
        if free_bytes < MIN_READY_DISK_BYTES:
            raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))
    async with context.session_factory() as session:
        # PostgreSQL rejects a locking read in a read-only database, and this one locks no row.
        await session.execute(select(Backup.id).limit(0).with_for_update())


async def get_server_status(context: AppContext, now: datetime) -> ServerStatus:
    async with context.session_factory() as session:
        backup = await session.scalar(select(Backup).order_by(Backup.created_at.desc()).limit(1))
    try:
        free_bytes = await measure_free_bytes(context.settings.media_directory)
    except OSError:
        free_bytes = None
    return ServerStatus(
        last_backup_at=backup.created_at if backup else None,
        is_backup_overdue=backup is None or now - backup.created_at > MAX_BACKUP_AGE,
        missing_file_count=backup.missing_file_count if backup else 0,
        free_disk_bytes=free_bytes,
        is_disk_low=free_bytes is not None and free_bytes < LOW_DISK_BYTES,
    )
