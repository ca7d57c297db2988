"""Neither fault relies on file permissions, which do not restrict root."""

import resource
from contextlib import contextmanager
from io import BytesIO
from pathlib import Path
from uuid import uuid4

import pytest

from scrapline.media.processing import process_upload
from scrapline.models import Media
from tests.factories.media import create_media, upload_media
from tests.factories.media_files import build_image, build_video, pad_video
from tests.factories.persistence import count_rows
from tests.faults.raw_requests import open_request
from tests.polling import wait_until
from tests.responses import get_error

# Larger than one test's log and `LARGE_PHOTO`, and smaller than the JPEG that is stored for it.
MAX_WRITABLE_BYTES = 16 * 1024
LARGE_PHOTO = build_image(size=(1600, 1600), image_format="WEBP")
FULL_DEVICE_PATH = Path("/dev/full")


@contextmanager
def replace_directory_with_file(server):
    server.media_directory.rmdir()
    server.media_directory.touch()
    try:
        yield
    finally:
        server.media_directory.unlink()
        server.media_directory.mkdir()


@contextmanager
def limit_file_size(server):
    """Make the kernel fail the server's writes partway through a file, as it does on a full disk."""
    if not hasattr(resource, "prlimit"):
        pytest.skip("resource.prlimit exists only on Linux")
    limits = resource.prlimit(server.process.pid, resource.RLIMIT_FSIZE)
    resource.prlimit(server.process.pid, resource.RLIMIT_FSIZE, (MAX_WRITABLE_BYTES, limits[1]))
    try:
        yield
    finally:
        resource.prlimit(server.process.pid, resource.RLIMIT_FSIZE, limits)


@pytest.mark.parametrize(
    ("inject_fault", "expected_code"),
    [(replace_directory_with_file, "media_storage_unavailable"), (limit_file_size, "media_storage_full")],
)
async def test_storage_failure_is_named_in_the_response_and_the_log(
    server, manager_client, vehicle, inject_fault, expected_code
):
    with inject_fault(server):
        response = await upload_media(manager_client, vehicle, LARGE_PHOTO)

    assert get_error(response) == (503, expected_code)
    assert f"code={expected_code}: [Errno" in server.read_log()


@pytest.mark.parametrize("inject_fault", [replace_directory_with_file, limit_file_size])
async def test_upload_resent_after_a_storage_failure_is_stored_once(
    server, session, manager_client, vehicle, inject_fault
):
    media_id = str(uuid4())
    with inject_fault(server):
        await upload_media(manager_client, vehicle, LARGE_PHOTO, id=media_id)
    assert await count_rows(session, Media) == 0

    await upload_media(manager_client, vehicle, LARGE_PHOTO, id=media_id)

    assert await count_rows(session, Media) == 1
    assert (await manager_client.get(f"/media/{media_id}")).status_code == 200


async def test_renamed_media_directory_is_not_recreated(server, manager_client, vehicle):
    renamed_directory = server.media_directory.rename(server.media_directory.with_name("renamed"))

    response = await upload_media(manager_client, vehicle, build_image())

    was_recreated = server.media_directory.exists()
    renamed_directory.rename(server.media_directory)
    assert (*get_error(response), was_recreated) == (503, "media_storage_unavailable", False)


async def test_full_disk_leaves_no_partial_file(server, manager_client, vehicle):
    with limit_file_size(server):
        await upload_media(manager_client, vehicle, LARGE_PHOTO)

    assert list(server.media_directory.rglob("*.partial")) == []


@pytest.mark.parametrize(
    "content",
    [build_image(size=(1600, 1600)), pad_video(build_video(), size_bytes=2 * 1024 * 1024)],
    ids=["copy for decoding", "form parser"],
)
async def test_failed_temporary_file_is_reported_as_full_storage(server, manager_client, vehicle, content):
    with limit_file_size(server):
        response = await upload_media(manager_client, vehicle, content)

    assert get_error(response) == (503, "media_storage_full")


@pytest.mark.skipif(not FULL_DEVICE_PATH.exists(), reason="/dev/full exists only on Linux")
@pytest.mark.parametrize("build_content", [build_image, build_video])
def test_full_disk_during_conversion_is_not_reported_as_an_unsupported_file(build_content):
    with FULL_DEVICE_PATH.open("wb", buffering=0) as output, pytest.raises(OSError, match="No space left"):
        process_upload(BytesIO(build_content()), output)


async def test_client_that_disconnects_during_an_upload_causes_no_logged_error(server, manager_client):
    request = manager_client.build_request("POST", "/media", files={"file": build_image()})
    async with open_request(request) as (_reader, writer):
        writer.write(request.read()[:100])

    # A graceful shutdown waits for the handler of that request.
    server.process.terminate()
    await wait_until(lambda: not server.is_running)

    assert "ERROR" not in server.read_log()


@pytest.mark.parametrize("path", ["", "/thumbnail", "/cover"])
async def test_download_of_a_missing_file_names_the_storage(session, manager_client, vehicle, path):
    media = await create_media(session, vehicle)

    response = await manager_client.get(f"/media/{media.id}{path}")

    assert get_error(response) == (503, "media_storage_unavailable")
