from scrapline.models import Stage
from tests.factories.stages import build_rollback, create_stage_move
from tests.factories.vehicles import create_vehicle


async def test_collection_responds_with_the_stored_vehicle(session, agent, agent_client):
    vehicle = await create_vehicle(session, agent=agent)
    path = f"/vehicles/{vehicle.id}"

    response = await agent_client.post(f"{path}/stage", json=await create_stage_move(session, vehicle))

    assert response.json() == (await agent_client.get(path)).json()


async def test_rollback_responds_with_the_stored_vehicle(session, agent, manager_client):
    vehicle = await create_vehicle(session, stage=Stage.COLLECTED, agent=agent)
    path = f"/vehicles/{vehicle.id}"

    response = await manager_client.post(f"{path}/rollback", json=build_rollback(expected_stage="collected"))

    assert response.json() == (await manager_client.get(path)).json()
