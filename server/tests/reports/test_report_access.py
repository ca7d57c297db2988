import re
from uuid import uuid4

import pytest

from scrapline.models import Role


@pytest.mark.parametrize("role", [Role.TELECALLER, Role.AGENT, Role.YARD, Role.COMPLIANCE])
async def test_every_report_route_refuses_a_role_outside_management(role_client, app):
    status_codes = {
        (await role_client.request(method, re.sub(r"\{\w+\}", str(uuid4()), path))).status_code
        for path, operations in app.openapi()["paths"].items()
        for method, operation in operations.items()
        if "reports" in operation.get("tags", [])
    }

    assert status_codes == {403}


@pytest.mark.parametrize("role", [Role.MANAGER, Role.ADMIN])
async def test_management_roles_read_the_dashboard(role_client):
    assert (await role_client.get("/dashboard")).status_code == 200
