import pytest
from sqlalchemy import select

from scrapline.models import Role, User
from tests.commands import run_command
from tests.factories.accounts import NEW_PASSWORD, log_in


async def test_create_admin_creates_an_admin_who_can_log_in(anonymous_client, session):
    await run_command("create-admin", "--name", "Anita Menon", "--email", "Anita@Example.com")

    admin = (await session.scalars(select(User))).one()
    assert (admin.email, admin.role) == ("anita@example.com", Role.ADMIN)
    assert (await log_in(anonymous_client, admin, password=NEW_PASSWORD)).status_code == 200


async def test_create_admin_accepts_a_local_address(session):
    await run_command("create-admin", "--name", "Anita Menon", "--email", "anita@yard.local")

    assert (await session.scalars(select(User.email))).one() == "anita@yard.local"


async def test_create_admin_rejects_an_existing_email(agent):
    result = await run_command("create-admin", "--name", "Anita", "--email", agent.email, "--password-stdin")

    assert (result.exit_code, result.output) == (1, "Error: email belongs to another user\n")


@pytest.mark.parametrize(
    ("email", "password", "expected_prefix"),
    [("anita", NEW_PASSWORD, "Invalid email"), ("anita@example.com", "short", "Invalid password")],
)
async def test_create_admin_rejects_invalid_input(email, password, expected_prefix):
    result = await run_command(
        "create-admin", "--name", "Anita", "--email", email, "--password-stdin", password=password
    )

    assert result.exit_code == 1
    assert result.output.startswith(expected_prefix)


async def test_reset_password_replaces_the_password_and_revokes_tokens(agent, agent_client):
    await run_command("reset-password", "--email", agent.email, "--password-stdin")

    assert (await agent_client.get("/me")).status_code == 401
    assert (await log_in(agent_client, agent, password=NEW_PASSWORD)).status_code == 200


async def test_reset_password_rejects_an_unknown_email():
    result = await run_command("reset-password", "--email", "nobody@example.com", "--password-stdin")

    assert (result.exit_code, result.output) == (1, "Error: no user has email=nobody@example.com\n")


async def test_check_accepts_a_migrated_database():
    assert (await run_command("check")).exit_code == 0


async def test_check_reports_a_missing_database_in_one_line(monkeypatch, settings):
    monkeypatch.setenv("DATABASE_URL", settings.database_url.replace("_test", "_missing"))

    [line] = (await run_command("check")).output.splitlines()

    assert line.startswith("Cannot use the database at DATABASE_URL")


async def test_check_reports_a_missing_media_directory(monkeypatch):
    monkeypatch.setenv("MEDIA_DIRECTORY", "missing")

    assert (await run_command("check")).output == "MEDIA_DIRECTORY=missing is not a writable directory\n"
