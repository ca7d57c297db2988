from scrapline.models import Role, Stage
from tests.factories.accounts import invite_user
from tests.factories.leads import build_lead_create
from tests.factories.users import create_user
from tests.factories.vehicles import create_vehicle


async def get_setup_progress(client):
    return (await client.get("/home")).json()["setupProgress"]


async def test_empty_installation_has_every_step_open(admin_client):
    assert await get_setup_progress(admin_client) == {
        "missingRoles": ["telecaller", "agent", "yard", "compliance"],
        "hasRates": False,
        "hasLeads": False,
    }


async def test_invited_user_fills_a_role_and_a_deactivated_user_does_not(admin_client, session):
    await invite_user(admin_client, role="agent")
    await create_user(session, role=Role.YARD, active=False)

    assert (await get_setup_progress(admin_client))["missingRoles"] == ["telecaller", "yard", "compliance"]


async def test_setup_ends_when_every_step_is_done(admin_client, session):
    for role in Role:
        await create_user(session, role=role)
    await admin_client.put("/rates/car", json={"paisePerKg": 2500})
    await admin_client.post("/leads", json=build_lead_create())

    assert await get_setup_progress(admin_client) is None


async def test_setup_ends_when_a_vehicle_reaches_the_yard(admin_client, session):
    await create_vehicle(session, stage=Stage.RECEIVED_AT_YARD)

    assert await get_setup_progress(admin_client) is None


async def test_manager_has_no_setup(manager_client):
    assert await get_setup_progress(manager_client) is None
