from scrapline.models import Stage
from tests.factories.leads import create_lead
from tests.factories.orders import (
    post_cancellation,
    post_hold,
    post_release,
    put_deposit_certificate,
    reopen_and_convert,
)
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


async def test_hold_responds_with_the_stored_vehicle(session, manager_client):
    vehicle = await create_vehicle(session)

    response = await post_hold(manager_client, vehicle)

    assert response.json() == (await manager_client.get(f"/vehicles/{vehicle.id}")).json()


async def test_release_responds_with_the_stored_vehicle(session, manager_client):
    vehicle = await create_vehicle(session)

    response = await post_release(manager_client, (await post_hold(manager_client, vehicle)).json())

    assert response.json() == (await manager_client.get(f"/vehicles/{vehicle.id}")).json()


async def test_cancellation_responds_with_the_stored_vehicle(session, agent, manager_client):
    vehicle = await create_vehicle(session, agent=agent)

    response = await post_cancellation(manager_client, vehicle)

    assert response.json() == (await manager_client.get(f"/vehicles/{vehicle.id}")).json()


async def test_deposit_certificate_responds_with_the_stored_vehicle(session, compliance_client):
    vehicle = await create_vehicle(session, stage=Stage.COLLECTED)

    response = await put_deposit_certificate(compliance_client, vehicle, "COD-77")

    assert response.json() == (await compliance_client.get(f"/vehicles/{vehicle.id}")).json()


async def test_conversion_responds_with_the_stored_vehicle(session, manager_client):
    lead = await create_lead(session)
    conversion = {"registrationNumber": "dl3cab4821", "agreedPricePaise": 1_850_000}

    vehicle = (await manager_client.post(f"/leads/{lead.id}/convert", json=conversion)).json()

    assert vehicle == (await manager_client.get(f"/vehicles/{vehicle['id']}")).json()


async def test_conversion_that_inherits_a_hold_responds_with_the_stored_vehicle(session, manager_client):
    held_vehicle = await create_vehicle(session)
    await post_hold(manager_client, held_vehicle)
    await post_cancellation(manager_client, held_vehicle)

    vehicle = (await reopen_and_convert(manager_client, held_vehicle.lead_id)).json()

    assert vehicle == (await manager_client.get(f"/vehicles/{vehicle['id']}")).json()
