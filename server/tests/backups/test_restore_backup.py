import pytest
from sqlalchemy import func, select, text, update

from dev.database import create_database
from scrapline.backups.layout import list_backup_paths
from scrapline.core.database import begin_single_transaction
from scrapline.core.database_urls import get_database_name, replace_database_name
from scrapline.models import User
from tests.applications import open_application
from tests.commands import get_error_line, run_command
from tests.factories.accounts import deactivate_user, issue_code, redeem_code


@pytest.fixture
def restore_backup(monkeypatch, target_url):
    async def restore_backup(path="backups"):
        monkeypatch.setenv("DATABASE_URL", target_url)
        return await run_command("restore-backup", str(path))

    return restore_backup


async def test_restore_ends_every_session_and_code(
    settings, target_url, restore_backup, create_tokens, manager, admin_client
):
    tokens, code = await create_tokens(manager), await issue_code(admin_client, manager.id)
    await run_command("create-backup", "backups")
    await deactivate_user(admin_client, manager)

    result = await restore_backup()

    async with open_application(settings, database_url=target_url) as client:
        responses = [
            await client.get("/me", headers={"Authorization": f"Bearer {tokens.access_token}"}),
            await client.post("/auth/refresh", json={"refreshToken": tokens.refresh_token}),
            await redeem_code(client, code),
        ]
    assert [response.status_code for response in responses] == [401, 401, 422]
    assert "Repeat the deactivations, erasures" in result.stdout


async def test_second_restore_succeeds_and_keeps_the_replaced_database(
    target_url, restore_backup, list_target_databases, backup_directory, manager
):
    await run_command("create-backup", "backups")
    await restore_backup()
    async with begin_single_transaction(target_url) as session:
        await session.execute(update(User).values(name="Changed"))

    result = await restore_backup(list_backup_paths(backup_directory)[0])

    user_names = []
    for database_name in await list_target_databases():
        async with begin_single_transaction(replace_database_name(target_url, database_name)) as session:
            user_names.append(await session.scalar(select(User.name)))
    assert (result.exit_code, user_names) == (0, [manager.name, "Changed"])


async def test_restore_keeps_newer_and_replaced_files(upload_photo, restore_backup, media_directory):
    damaged_path = media_directory / await upload_photo()
    content = damaged_path.read_bytes()
    await run_command("create-backup", "backups")
    newer_path = media_directory / await upload_photo()
    damaged_path.write_bytes(content[::-1])

    await restore_backup()

    assert damaged_path.read_bytes() == content
    assert damaged_path.with_suffix(".jpg.replaced").read_bytes() == content[::-1]
    assert newer_path.exists()


async def test_missing_file_is_listed_after_the_restore_has_finished(
    upload_photo, restore_backup, media_directory, backup_directory
):
    path = await upload_photo()
    await run_command("create-backup", "backups")
    (media_directory / path).unlink()
    (backup_directory / "media" / path).unlink()

    result = await restore_backup()

    assert (result.exit_code, result.stdout.splitlines()[-2]) == (1, f"Missing or damaged: media/{path}")
    assert (await run_command("check")).exit_code == 0


async def test_restore_is_rejected_while_the_database_is_in_use(target_url, restore_backup):
    await run_command("create-backup", "backups")
    await create_database(target_url)

    async with begin_single_transaction(target_url) as session:
        await session.execute(select(func.now()))
        result = await restore_backup()

    assert get_error_line(result).endswith("has connection_count=1; stop the server first")


async def test_damaged_dump_is_rejected(restore_backup, backup_directory, list_target_databases):
    await run_command("create-backup", "backups")
    dump_path = list_backup_paths(backup_directory)[0] / "database.dump"
    dump_path.write_bytes(dump_path.read_bytes()[:-100])

    line = get_error_line(await restore_backup())

    assert ("database.dump is damaged" in line, await list_target_databases()) == (True, [])


async def test_backup_of_a_newer_release_replaces_nothing(
    session, target_url, restore_backup, list_target_databases
):
    reverse_revision = text("UPDATE alembic_version SET version_num = reverse(version_num)")
    await session.execute(reverse_revision)
    await session.commit()
    await run_command("create-backup", "backups")
    await session.execute(reverse_revision)
    await session.commit()
    await create_database(target_url)

    line = get_error_line(await restore_backup())

    assert "may be from a newer version" in line
    assert await list_target_databases() == [get_database_name(target_url)]


async def test_directory_without_a_backup_is_rejected(restore_backup):
    result = await restore_backup("media")

    assert get_error_line(result) == "Error: media contains no backup"
