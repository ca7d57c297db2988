import pytest

from scrapline.models import Role
from tests.openapi import list_operations


@pytest.mark.parametrize("role", [Role.TELECALLER, Role.AGENT, Role.YARD, Role.COMPLIANCE])
async def test_every_report_route_rejects_a_role_outside_management(role_client, app):
    status_codes = {
        (await role_client.request(method, path)).status_code
        for method, path, tags in list_operations(app)
        if "reports" in tags
    }

    assert status_codes == {403}


@pytest.mark.parametrize("role", [Role.MANAGER, Role.ADMIN])
async def test_management_roles_read_the_dashboard(role_client):
    assert (await role_client.get("/dashboard")).json()["openLeadCount"] == 0
