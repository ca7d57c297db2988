"""What `delete_abandoned_uploads` must keep. `tests/faults` covers what it deletes after a real crash."""

import asyncio
import os
from contextlib import contextmanager
from datetime import timedelta
from unittest.mock import patch
from uuid import uuid4

import pytest
from sqlalchemy import delete, text

from scrapline.media.jobs import delete_abandoned_uploads
from scrapline.models import Media
from tests.factories.media import upload_media
from tests.factories.media_files import build_image
from tests.locks import wait_until_blocked
from tests.media_directory import backdate_files, list_file_names

BEFORE_COMMIT = "scrapline.media.storage.sync_directory"
AFTER_COMMIT = "scrapline.media.service.confirm_media"
CONFIRMED_SUFFIXES = ["jpg", "thumbnail.jpg"]


class CrashError(Exception):
    pass


@contextmanager
def crash_at(function_path):
    with patch(function_path, side_effect=CrashError), pytest.raises(CrashError):
        yield


def list_suffixes(media_directory):
    return [name.partition(".")[2] for name in list_file_names(media_directory)]


async def delete_media_rows(session):
    """Leave the database as an empty one or an older backup would be."""
    await session.execute(delete(Media))
    await session.commit()


async def clean_up_old_files(job_context):
    backdate_files(job_context.settings.media_directory)
    await delete_abandoned_uploads(job_context)


@pytest.fixture(autouse=True)
def media_directory(settings, tmp_path, monkeypatch):
    monkeypatch.setattr(settings, "media_directory", tmp_path)
    return tmp_path


async def test_acknowledged_file_is_kept_without_its_row(
    manager_client, session, vehicle, job_context, media_directory
):
    await upload_media(manager_client, vehicle, build_image())
    await delete_media_rows(session)

    await clean_up_old_files(job_context)

    assert list_suffixes(media_directory) == CONFIRMED_SUFFIXES


async def test_acknowledged_file_is_kept_without_its_row_after_a_failed_upload_of_the_same_content(
    manager_client, session, vehicle, job_context, media_directory
):
    await upload_media(manager_client, vehicle, build_image())
    with crash_at(BEFORE_COMMIT):
        await upload_media(manager_client, vehicle, build_image())
    await delete_media_rows(session)

    await clean_up_old_files(job_context)

    assert list_suffixes(media_directory) == CONFIRMED_SUFFIXES


@pytest.mark.parametrize("function_path", [BEFORE_COMMIT, AFTER_COMMIT])
async def test_file_acknowledged_on_a_resend_is_kept_without_its_row(
    manager_client, session, vehicle, job_context, media_directory, function_path
):
    media_id = str(uuid4())
    with crash_at(function_path):
        await upload_media(manager_client, vehicle, build_image(), id=media_id)
    await upload_media(manager_client, vehicle, build_image(), id=media_id)
    await delete_media_rows(session)

    await clean_up_old_files(job_context)

    assert list_suffixes(media_directory) == CONFIRMED_SUFFIXES


async def test_committed_but_unacknowledged_file_is_confirmed(
    manager_client, vehicle, job_context, media_directory
):
    with crash_at(AFTER_COMMIT):
        await upload_media(manager_client, vehicle, build_image())

    await clean_up_old_files(job_context)

    assert list_suffixes(media_directory) == CONFIRMED_SUFFIXES


async def test_recent_file_without_a_row_is_kept_by_a_host_whose_clock_is_ahead(
    manager_client, vehicle, job_context, media_directory, clock
):
    with crash_at(BEFORE_COMMIT):
        await upload_media(manager_client, vehicle, build_image())
    clock.advance_by(timedelta(days=36_500))

    await delete_abandoned_uploads(job_context)

    assert list_suffixes(media_directory) == [*CONFIRMED_SUFFIXES, "unconfirmed"]


async def test_upload_in_progress_is_kept_at_any_age(
    manager_client, session, vehicle, job_context, media_directory
):
    await session.execute(text("LOCK media IN SHARE MODE"))
    upload_task = asyncio.create_task(upload_media(manager_client, vehicle, build_image()))
    await wait_until_blocked(session, connection_count=1)

    cleanup_task = asyncio.create_task(clean_up_old_files(job_context))
    await wait_until_blocked(session, connection_count=2)
    await session.commit()
    await asyncio.gather(upload_task, cleanup_task)

    assert list_suffixes(media_directory) == CONFIRMED_SUFFIXES


async def test_concurrent_workers_delete_an_abandoned_upload_without_an_error(
    manager_client, vehicle, job_context, media_directory
):
    with crash_at(BEFORE_COMMIT):
        await upload_media(manager_client, vehicle, build_image())
    backdate_files(media_directory)

    await asyncio.gather(*(delete_abandoned_uploads(job_context) for _ in range(3)))

    assert list_suffixes(media_directory) == []


async def test_files_and_their_directories_are_synced_before_the_commit(
    manager_client, session, vehicle, media_directory, monkeypatch
):
    synced_inodes = set()
    monkeypatch.setattr(os, "fsync", lambda descriptor: synced_inodes.add(os.fstat(descriptor).st_ino))
    await session.execute(text("LOCK media IN SHARE MODE"))

    upload_task = asyncio.create_task(upload_media(manager_client, vehicle, build_image()))
    await wait_until_blocked(session, connection_count=1)
    inodes_before_commit = synced_inodes.copy()
    await session.commit()
    await upload_task

    expected_paths = [media_directory, *media_directory.glob("??"), *media_directory.glob("??/*")]
    assert inodes_before_commit == {path.stat().st_ino for path in expected_paths}
