from datetime import timedelta
from types import SimpleNamespace

import pytest
from sqlalchemy import make_url

from scrapline.core.database_urls import render_url
from scrapline.models import Backup, Role
from tests.applications import open_application
from tests.factories.persistence import save_entity
from tests.responses import get_error, get_time
from tests.times import NOW


@pytest.fixture
def set_free_bytes(monkeypatch):
    def set_free_bytes(free_bytes):
        monkeypatch.setattr("shutil.disk_usage", lambda _path: SimpleNamespace(free=free_bytes))

    return set_free_bytes


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_ready_returns_an_uncacheable_200_without_a_token(anonymous_client, method):
    response = await anonymous_client.request(method, "/ready")

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "no-store")


async def test_ready_reports_a_stopped_database(settings, unreachable_database_url):
    async with open_application(settings, database_url=unreachable_database_url) as client:
        assert get_error(await client.get("/ready")) == (503, "database_unavailable")


async def test_ready_reports_a_read_only_database(settings):
    url = make_url(settings.database_url).update_query_dict({"default_transaction_read_only": "on"})

    async with open_application(settings, database_url=render_url(url)) as client:
        assert get_error(await client.get("/ready")) == (503, "database_unavailable")


async def test_ready_reports_a_missing_media_directory(settings, tmp_path):
    async with open_application(settings, media_directory=tmp_path / "missing") as client:
        assert get_error(await client.get("/ready")) == (503, "media_storage_unavailable")


async def test_ready_reports_a_full_disk(anonymous_client, set_free_bytes):
    set_free_bytes(10**6)

    assert get_error(await anonymous_client.get("/ready")) == (503, "media_storage_full")


@pytest.mark.parametrize("role", [role for role in Role if role != Role.ADMIN])
async def test_only_an_admin_can_read_the_server_status(role_client):
    assert get_error(await role_client.get("/server-status")) == (403, "forbidden")


async def test_server_without_a_backup_is_overdue(admin_client):
    status = (await admin_client.get("/server-status")).json()

    assert (status["lastBackupAt"], status["isBackupOverdue"]) == (None, True)


@pytest.mark.parametrize(("age_hours", "is_overdue"), [(36, False), (37, True)])
async def test_status_has_the_newest_backup(session, admin_client, age_hours, is_overdue):
    created_at = NOW - timedelta(hours=age_hours)
    for time in (created_at, created_at - timedelta(days=1)):
        await save_entity(session, Backup(created_at=time, missing_file_count=0))

    response = await admin_client.get("/server-status")

    assert (get_time(response, "lastBackupAt"), response.json()["isBackupOverdue"]) == (
        created_at,
        is_overdue,
    )


@pytest.mark.parametrize(("free_bytes", "is_low"), [(5 * 10**9, False), (5 * 10**9 - 1, True)])
async def test_status_has_the_free_disk_space(admin_client, set_free_bytes, free_bytes, is_low):
    set_free_bytes(free_bytes)

    status = (await admin_client.get("/server-status")).json()

    assert (status["freeDiskBytes"], status["isDiskLow"]) == (free_bytes, is_low)


async def test_status_has_no_free_space_for_a_missing_media_directory(settings, admin_client, tmp_path):
    async with open_application(
        settings, headers=admin_client.headers, media_directory=tmp_path / "missing"
    ) as client:
        assert (await client.get("/server-status")).json()["freeDiskBytes"] is None
