import pytest

from scrapline.models import Role, User
from tests.factories.accounts import deactivate_user, invite_user, update_account
from tests.factories.users import create_user
from tests.openapi import list_operations
from tests.responses import get_error


async def test_user_edits_their_own_name_and_phone(agent_client):
    response = await agent_client.patch("/me/account", json={"name": " इमरान  ख़ान ", "phone": "09876543210"})

    profile = (await agent_client.get("/me")).json()
    assert (profile["name"], profile["phone"]) == ("इमरान ख़ान", "+919876543210")
    assert response.json()["formattedPhone"] == "98765 43210"


async def test_user_cannot_edit_their_own_role(agent_client):
    response = await agent_client.patch("/me/account", json={"name": "Imran", "role": "admin"})

    assert response.json()["invalidFields"] == ["role"]


async def test_role_change_applies_to_the_next_request(admin_client, agent, agent_client):
    await update_account(admin_client, agent, role="manager")

    assert (await agent_client.get("/me")).json()["permissions"]["canViewReports"]


async def test_account_list_shows_each_status(admin_client, session):
    await create_user(session, name="Bala", active=False)
    await invite_user(admin_client, name="Chetan")

    accounts = (await admin_client.get("/accounts")).json()

    assert [account["status"] for account in accounts] == ["active", "inactive", "invited"]


async def test_last_admin_cannot_be_demoted(admin_client, admin):
    assert get_error(await update_account(admin_client, admin, role="manager")) == (409, "last_admin")


@pytest.mark.parametrize("overrides", [{"active": False}, {"password_hash": None}])
async def test_last_admin_who_can_log_in_cannot_be_deactivated(admin_client, admin, session, overrides):
    await create_user(session, role=Role.ADMIN, **overrides)

    assert get_error(await deactivate_user(admin_client, admin)) == (409, "last_admin")


async def test_admin_can_demote_themselves_when_another_admin_exists(admin_client, admin, session):
    await create_user(session, role=Role.ADMIN)

    assert (await update_account(admin_client, admin, role="manager")).json()["role"] == "manager"


async def test_one_admin_remains_when_two_remove_each_other(
    admin_client, admin, create_client, session, send_concurrently
):
    other_admin = await create_user(session, role=Role.ADMIN)
    other_client = await create_client(other_admin)
    requests = [deactivate_user(admin_client, other_admin), update_account(other_client, admin, role="yard")]

    responses = await send_concurrently(requests, locked_model=User)

    assert sorted(map(get_error, responses)) == [(200, None), (409, "last_admin")]


@pytest.mark.parametrize("role", [role for role in Role if role != Role.ADMIN])
async def test_administration_routes_reject_other_roles(app, role_client):
    status_codes = set()
    for method, path, _tags in list_operations(app):
        is_settings_write = path.startswith(("/departments", "/follow-up-rules")) and method != "get"
        if path.startswith("/accounts") or is_settings_write:
            status_codes.add((await role_client.request(method, path)).status_code)

    assert status_codes == {403}
