import pytest

from tests.factories.accounts import update_account


@pytest.mark.parametrize(("path", "expected_status"), [("/tasks", 200), ("/customers", 403)])
async def test_next_response_names_the_new_role(admin_client, manager, manager_client, path, expected_status):
    await update_account(admin_client, manager, role="yard")

    response = await manager_client.get(path)

    assert (response.status_code, response.headers["X-User-Role"]) == (expected_status, "yard")


async def test_response_to_an_anonymous_request_names_no_role(manager_client, anonymous_client):
    await manager_client.get("/tasks")

    assert "X-User-Role" not in (await anonymous_client.get("/tasks")).headers
