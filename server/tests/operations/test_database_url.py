import pytest

from scrapline.core.database_urls import split_password
from tests.certificates import create_server_context
from tests.commands import run_command
from tests.database_proxy import run_database_proxy


@pytest.fixture
async def tls_proxy(settings, tmp_path):
    async with run_database_proxy(
        settings.database_url, create_server_context(tmp_path / "root.crt")
    ) as proxy:
        yield proxy


@pytest.mark.parametrize(
    "query",
    [
        "sslmode=require",
        "sslmode=verify-full&sslrootcert=root.crt",
        "connect_timeout=5&keepalives=1&application_name=scrapline&options=-c%20work_mem%3D8MB",
    ],
)
async def test_url_with_libpq_parameters_connects(monkeypatch, tls_proxy, query):
    monkeypatch.setenv("DATABASE_URL", f"{tls_proxy.url}?{query}")

    assert (await run_command("check")).output == "The server is ready to start.\n"


async def test_backup_uses_the_parameters_of_the_url(monkeypatch, tls_proxy, tmp_path_factory):
    monkeypatch.setenv("DATABASE_URL", f"{tls_proxy.url}?sslmode=require&options=-c%20work_mem%3D8MB")

    result = await run_command("create-backup", str(tmp_path_factory.mktemp("backups")))

    assert result.exit_code == 0, result.output


@pytest.mark.parametrize("query", ["sslmode=require", "sslmode=always", "unknown_parameter=1"])
async def test_unusable_parameter_is_reported_in_one_line(monkeypatch, settings, query):
    async with run_database_proxy(settings.database_url) as proxy_without_tls:
        monkeypatch.setenv("DATABASE_URL", f"{proxy_without_tls.url}?{query}")

        [line] = (await run_command("check")).output.splitlines()

    assert line.startswith("Cannot use the database at DATABASE_URL")


@pytest.mark.parametrize(
    "database_url", ["postgres://app:p%40ss@host/yard", "postgresql://app@host/yard?password=p%40ss"]
)
def test_password_is_removed_from_the_url_of_a_command_line(database_url):
    assert split_password(database_url) == ("postgresql://app@host/yard", "p@ss")
