import logging
from datetime import timedelta

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import exists, select

from scrapline.dependencies import AppContext
from scrapline.media.service import lock_content
from scrapline.media.storage import confirm_media, delete_unconfirmed_files, find_abandoned_digests
from scrapline.models import Media

# Protects the uploads that `lock_content` does not: those still being processed, or using another database.
MIN_ABANDONED_AGE = timedelta(hours=1)

logger = logging.getLogger(__name__)


async def delete_abandoned_uploads(context: AppContext) -> None:
    """Delete the files of uploads that failed before their commit.

    A missing row alone never causes a deletion, because the database may be empty or an older backup.
    """
    media_directory = context.settings.media_directory
    for sha256 in await run_in_threadpool(find_abandoned_digests, media_directory, MIN_ABANDONED_AGE):
        async with context.session_factory.begin() as session:
            await lock_content(session, sha256)
            has_row = await session.scalar(select(exists().where(Media.sha256 == sha256)))
            if has_row:
                await run_in_threadpool(confirm_media, media_directory, sha256)
            await run_in_threadpool(delete_unconfirmed_files, media_directory, sha256)
        logger.info("cleaned up the interrupted upload of sha256=%s with has_row=%s", sha256, has_row)
