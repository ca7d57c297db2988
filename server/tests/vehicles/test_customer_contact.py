import pytest

from scrapline.models import Stage
from tests.factories.pickups import build_location
from tests.factories.vehicles import create_vehicle


@pytest.fixture
async def vehicle(session, agent):
    return await create_vehicle(session, stage=Stage.COLLECTED, agent=agent, phone="+919876543210")


@pytest.mark.parametrize("role", ["telecaller", "compliance", "manager", "admin"])
async def test_office_roles_see_the_contact_and_collection_location(role_client, vehicle):
    response = await role_client.get(f"/vehicles/{vehicle.id}")

    assert response.json()["customerContact"]["phone"] == "+919876543210"
    assert response.json()["evidence"][0]["location"] == build_location()


async def test_agent_sees_the_contact_of_their_own_pickup(agent_client, vehicle):
    response = await agent_client.get(f"/vehicles/{vehicle.id}")

    assert response.json()["customerContact"]["phone"] == "+919876543210"


@pytest.mark.parametrize("role", ["yard", "agent"])
@pytest.mark.parametrize("path", ["/vehicles", "/vehicles/{id}"])
async def test_yard_and_other_agents_receive_no_phone_address_or_location(role_client, vehicle, path):
    response = await role_client.get(path.format(id=vehicle.id))

    assert response.status_code == 200
    for private_text in ("9876543210", "Rajouri Garden", "Station Road", "28.64"):
        assert private_text not in response.text
