import asyncio
import shutil
from itertools import count

from pypdf import PdfReader

from scrapline.backups.databases import connect_to_maintenance_database, execute_ddl
from scrapline.core.database_urls import get_database_name
from tests.applications import open_application
from tests.commands import run_command
from tests.factories.accounts import log_in
from tests.factories.media import upload_media
from tests.factories.media_files import build_image
from tests.factories.pickups import build_location
from tests.factories.writes import build_write
from tests.responses import decode_file

image_widths = count(80)


async def upload_new_photo(client, vehicle, category="vehicle"):
    response = await upload_media(
        client, vehicle, build_image(size=(next(image_widths), 60)), category=category
    )
    return response.raise_for_status().json()["id"]


async def collect_vehicle(client, vehicle):
    categories = ["vehicle"] * 4 + ["registration_document"]
    media_ids = [await upload_new_photo(client, vehicle, category) for category in categories]
    move = build_write(expectedStage="pickup_scheduled", mediaIds=media_ids, location=build_location())
    (await client.post(f"/vehicles/{vehicle.id}/stage", json=move)).raise_for_status()


async def read_audit_file(client, vehicle):
    pages = PdfReader(decode_file(await client.post(f"/vehicles/{vehicle.id}/audit-file"))).pages
    return [page.extract_text() for page in pages], [image.data for page in pages for image in page.images]


async def back_up_during_uploads(client, vehicle):
    backup_task = asyncio.create_task(run_command("create-backup", "backups"))
    while not backup_task.done():
        await upload_new_photo(client, vehicle)
    return backup_task.result()


async def destroy_data(database_url, media_directory):
    shutil.rmtree(media_directory.resolve())
    async with connect_to_maintenance_database(database_url) as connection:
        await execute_ddl(connection, "DROP DATABASE {}", get_database_name(database_url))


async def test_backup_during_uploads_restores_the_same_audit_file_after_a_total_loss(
    monkeypatch, settings, target_url, media_directory, manager, vehicle
):
    # The server runs on a copy, because the other tests need the shared database.
    await run_command("create-backup", "fixtures")
    monkeypatch.setenv("DATABASE_URL", target_url)
    await run_command("restore-backup", "fixtures")
    server_settings = settings.model_copy(
        update={"database_url": target_url, "media_directory": media_directory}
    )

    async def authenticate_client(client):
        client.headers["Authorization"] = f"Bearer {(await log_in(client, manager)).json()['accessToken']}"

    async with open_application(server_settings) as client:
        await authenticate_client(client)
        await collect_vehicle(client, vehicle)
        expected_texts, expected_images = await read_audit_file(client, vehicle)
        backup_result = await back_up_during_uploads(client, vehicle)
    await destroy_data(target_url, media_directory)

    restore_result = await run_command("restore-backup", "backups")

    assert (backup_result.exit_code, restore_result.exit_code, len(expected_images)) == (0, 0, 5)
    async with open_application(server_settings) as client:
        await authenticate_client(client)
        assert await read_audit_file(client, vehicle) == (expected_texts, expected_images)
