import asyncio

import pytest
from alembic import command

from dev.database import create_database
from scrapline.backups.layout import list_backup_paths, lock_backup_directory
from scrapline.migrations import build_alembic_config
from scrapline.models import Backup
from tests.commands import get_error_line, run_command
from tests.factories.persistence import count_rows


async def test_backup_has_the_files_behind_a_symbolic_link(upload_photo, media_directory, backup_directory):
    path = await upload_photo()

    result = await run_command("create-backup", "backups")

    assert result.exit_code == 0
    assert not (backup_directory / "media").is_symlink()
    assert (backup_directory / "media" / path).read_bytes() == (media_directory / path).read_bytes()


async def test_backup_has_a_private_copy_of_the_settings(tmp_path, backup_directory):
    await run_command("create-backup", "backups")

    [backup_path] = list_backup_paths(backup_directory)
    assert (backup_path / ".env").read_text() == (tmp_path / ".env").read_text()
    assert backup_path.stat().st_mode & 0o077 == 0


async def test_repeated_backup_copies_only_new_media(upload_photo):
    await upload_photo()
    await run_command("create-backup", "backups")
    await upload_photo()

    assert "Copied 2 of 4 media files." in (await run_command("create-backup", "backups")).output


@pytest.mark.parametrize(
    "damage_file",
    [lambda path: path.unlink(), lambda path: path.write_bytes(path.read_bytes()[::-1])],
    ids=["deleted", "changed"],
)
async def test_missing_file_is_listed_after_the_other_files_are_copied(
    upload_photo, admin_client, media_directory, backup_directory, damage_file
):
    damaged_path, intact_path = sorted([await upload_photo(), await upload_photo()])
    damage_file(media_directory / damaged_path)

    result = await run_command("create-backup", "backups")

    assert get_error_line(result).endswith("file_count=1")
    assert result.stdout.splitlines()[-2] == f"Missing or damaged: media/{damaged_path}"
    assert (backup_directory / "media" / intact_path).exists()
    assert (await admin_client.get("/server-status")).json()["missingFileCount"] == 1


async def test_damaged_file_does_not_replace_its_earlier_copy(
    upload_photo, media_directory, backup_directory
):
    path = await upload_photo()
    content = (media_directory / path).read_bytes()
    await run_command("create-backup", "backups")
    (media_directory / path).write_bytes(content[:10])

    result = await run_command("create-backup", "backups")

    assert (result.exit_code, (backup_directory / "media" / path).read_bytes()) == (1, content)


async def test_keep_deletes_the_older_backups(backup_directory):
    for _ in range(2):
        await run_command("create-backup", "backups")
    _oldest_path, newer_path = list_backup_paths(backup_directory)

    await run_command("create-backup", "backups", "--keep", "2")

    assert list_backup_paths(backup_directory)[:-1] == [newer_path]


async def test_database_of_an_older_release_is_backed_up_and_restored(monkeypatch, target_url):
    await create_database(target_url)
    await asyncio.to_thread(command.upgrade, build_alembic_config(target_url), "0021")
    monkeypatch.setenv("DATABASE_URL", target_url)

    commands = [("create-backup", "backups"), ("restore-backup", "backups"), ("check",)]

    assert [(await run_command(*arguments)).exception for arguments in commands] == [None] * 3


@pytest.mark.parametrize(
    ("variable", "expected_text"),
    [
        ("DATABASE_URL", "pg_dump: error"),
        ("MEDIA_DIRECTORY", "is not a directory"),
        ("PATH", "is not on PATH"),
    ],
)
async def test_failure_exits_with_one_line_and_leaves_no_backup(
    monkeypatch, session, unreachable_database_url, backup_directory, variable, expected_text
):
    monkeypatch.setenv(variable, unreachable_database_url if variable == "DATABASE_URL" else "missing")

    result = await run_command("create-backup", "backups")

    assert expected_text in get_error_line(result)
    assert (list_backup_paths(backup_directory), await count_rows(session, Backup)) == ([], 0)


@pytest.mark.parametrize(
    ("path", "expected_text"),
    [
        (".", "is in MEDIA_DIRECTORY"),
        ("media/backups", "is in MEDIA_DIRECTORY"),
        ("unmounted/backups", "No such file"),
    ],
)
async def test_unusable_backup_directory_is_rejected(path, expected_text):
    line = get_error_line(await run_command("create-backup", path))

    assert expected_text in line


async def test_concurrent_backup_is_rejected(backup_directory):
    backup_directory.mkdir()

    with lock_backup_directory(backup_directory):
        result = await run_command("create-backup", "backups")

    assert get_error_line(result) == "Error: another backup is writing to backups"
