import pytest

from tests.factories.interactions import build_interaction_create
from tests.factories.leads import build_lead_fields, build_status_update, create_lead
from tests.factories.users import create_user
from tests.responses import get_error, get_item_ids


@pytest.mark.parametrize("role", ["telecaller", "manager", "admin"])
async def test_sales_roles_see_the_leads_of_others(role_client, session):
    lead = await create_lead(session)

    assert get_item_ids(await role_client.get("/leads")) == [str(lead.id)]
    assert (await role_client.get(f"/leads/{lead.id}")).status_code == 200


@pytest.mark.parametrize("role", ["agent", "yard", "compliance"])
@pytest.mark.parametrize("search", ["", "sita", "9876543210"])
async def test_other_roles_list_only_their_own_leads(create_client, session, role, search):
    user = await create_user(session, role=role)
    client = await create_client(user)
    own_lead = await create_lead(session, owner=user, customer_name="Sita", phone="+919876543210")
    await create_lead(session, customer_name="Sita", phone="+919876543210")

    response = await client.get("/leads", params={"search": search})

    assert get_item_ids(response) == [str(own_lead.id)]


@pytest.mark.parametrize("role", ["agent", "yard", "compliance"])
@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "", None),
        ("PATCH", "", build_lead_fields()),
        ("DELETE", "", None),
        ("POST", "/status", build_status_update()),
        ("POST", "/interactions", build_interaction_create()),
    ],
)
async def test_inaccessible_lead_returns_404(role_client, session, method, path, body):
    lead = await create_lead(session)

    response = await role_client.request(method, f"/leads/{lead.id}{path}", json=body)

    assert get_error(response) == (404, "not_found")
