"""A request is sent again with the same id, as after a lost response."""

from sqlalchemy import update

from scrapline.models import AppliedWrite, Lead, Role, Stage
from tests.factories.leads import build_lead_create, create_lead
from tests.factories.media import upload_media
from tests.factories.media_files import build_image
from tests.factories.orders import post_conversion, post_hold, post_payment
from tests.factories.persistence import count_rows, load_entity
from tests.factories.pickups import build_pickup_create, build_pickup_start, create_pickup
from tests.factories.reports import build_saved_report_create
from tests.factories.stages import create_stage_move
from tests.factories.tasks import create_task
from tests.factories.users import create_user
from tests.factories.vehicles import create_vehicle
from tests.factories.writes import build_write
from tests.responses import get_error

ID_CONFLICT = (409, "id_conflict")


async def test_booking_with_another_slot_is_a_conflict(session, telecaller_client, agent, locality):
    booking = build_pickup_create(await create_vehicle(session), agent, locality)
    await telecaller_client.post("/pickups", json=booking)

    assert (
        get_error(await telecaller_client.post("/pickups", json=booking | {"slot": "evening"})) == ID_CONFLICT
    )


async def test_conversion_with_another_price_is_a_conflict(session, telecaller_client):
    lead, write = await create_lead(session, registration_number="DL1CAA1111"), build_write()
    await post_conversion(telecaller_client, lead, agreedPricePaise=100, **write)

    assert (
        get_error(await post_conversion(telecaller_client, lead, agreedPricePaise=200, **write))
        == ID_CONFLICT
    )


async def test_report_with_another_name_is_a_conflict(manager_client):
    report = build_saved_report_create()
    await manager_client.post("/saved-reports", json=report)

    assert (
        get_error(await manager_client.post("/saved-reports", json=report | {"name": "June"})) == ID_CONFLICT
    )


async def test_hold_with_another_reason_is_a_conflict(session, manager_client):
    vehicle, write = await create_vehicle(session), build_write()
    await post_hold(manager_client, vehicle, **write)

    assert get_error(await post_hold(manager_client, vehicle, reason="Theft flag", **write)) == ID_CONFLICT


async def test_move_with_another_weight_is_a_conflict(session, yard_client):
    vehicle = await create_vehicle(session, stage=Stage.COLLECTED)
    url, stage_move = f"/vehicles/{vehicle.id}/stage", await create_stage_move(session, vehicle)
    await yard_client.post(url, json=stage_move)

    assert get_error(await yard_client.post(url, json=stage_move | {"weightKg": 950})) == ID_CONFLICT


async def test_upload_with_another_file_is_a_conflict(session, manager_client):
    vehicle, write = await create_vehicle(session), build_write()
    await upload_media(manager_client, vehicle, build_image(), **write)

    assert (
        get_error(await upload_media(manager_client, vehicle, build_image(size=(8, 8)), **write))
        == ID_CONFLICT
    )


async def test_hold_with_the_id_of_a_payment_is_a_conflict(session, manager_client):
    vehicle, write = await create_vehicle(session), build_write()
    await post_payment(manager_client, vehicle, 100, **write)

    assert get_error(await post_hold(manager_client, vehicle, **write)) == ID_CONFLICT


async def test_same_body_on_another_route_is_a_conflict(session, agent, agent_client):
    task, write = await create_task(session, assignee=agent), build_write()
    await agent_client.post(f"/tasks/{task.id}/start", json=write)

    assert get_error(await agent_client.post(f"/tasks/{task.id}/done", json=write)) == ID_CONFLICT


async def test_later_age_and_other_key_order_are_the_same_content(session, agent_client):
    lead_create = build_lead_create()
    await agent_client.post("/leads", json=lead_create)

    response = await agent_client.post("/leads", json=dict(reversed(lead_create.items())) | {"ageMs": 9000})

    assert (response.status_code, await count_rows(session, Lead)) == (201, 1)


async def test_write_stored_without_a_digest_is_recognized(session, agent_client):
    lead_create = build_lead_create()
    await agent_client.post("/leads", json=lead_create)
    await session.execute(update(AppliedWrite).values(digest=None))
    await session.commit()

    assert (await agent_client.post("/leads", json=lead_create)).json()["id"] == lead_create["id"]


async def test_retry_after_the_lead_was_reassigned_returns_only_a_receipt(
    agent_client, manager_client, telecaller
):
    lead_create = build_lead_create()
    await agent_client.post("/leads", json=lead_create)
    await manager_client.put(f"/leads/{lead_create['id']}/owner", json={"ownerId": str(telecaller.id)})

    response = await agent_client.post("/leads", json=lead_create)

    assert (response.status_code, response.json()) == (201, {"id": lead_create["id"]})


async def test_retry_after_the_pickup_was_reassigned_returns_only_a_receipt(
    session, agent, agent_client, manager_client
):
    pickup = await create_pickup(session, await create_vehicle(session), agent=agent)
    new_agent, pickup_start = await create_user(session, role=Role.AGENT), build_pickup_start()
    await agent_client.post(f"/pickups/{pickup.id}/start", json=pickup_start)
    await manager_client.patch(f"/pickups/{pickup.id}", json={"agentId": str(new_agent.id)})

    response = await agent_client.post(f"/pickups/{pickup.id}/start", json=pickup_start)

    assert (response.status_code, response.json()) == (200, {"id": pickup_start["id"]})


async def test_retry_of_a_payment_after_a_demotion_returns_only_a_receipt(
    session, manager, manager_client, admin_client
):
    vehicle, write = await create_vehicle(session), build_write()
    await post_payment(manager_client, vehicle, 100, **write)
    await admin_client.patch(f"/accounts/{manager.id}", json={"role": "yard"})

    response = await post_payment(manager_client, vehicle, 100, **write)

    assert (response.status_code, response.json()) == (201, write)


async def test_erasure_removes_the_digests_of_the_customers_writes(session, admin_client):
    lead = (await admin_client.post("/leads", json=build_lead_create())).json()

    await admin_client.post(f"/customers/{lead['customerId']}/erase")

    assert (await load_entity(session, AppliedWrite)).digest is None
