import os
import time

from scrapline.media.jobs import MIN_ABANDONED_AGE
from scrapline.media.storage import PENDING_DIRECTORY_NAME
from tests.polling import wait_until


def list_file_names(directory):
    return sorted(name for _path, _directories, names in os.walk(directory) for name in names)


def backdate_files(media_directory):
    timestamp = time.time() - 2 * MIN_ABANDONED_AGE.total_seconds()
    # The pending files come last, because a running server starts to delete once they are all old.
    paths = sorted(media_directory.glob("*/*"), key=lambda path: path.parent.name == PENDING_DIRECTORY_NAME)
    for path in paths:
        os.utime(path, (timestamp, timestamp))


async def wait_for_cleanup(media_directory):
    backdate_files(media_directory)
    await wait_until(lambda: not list_file_names(media_directory / PENDING_DIRECTORY_NAME))
