from tests.factories.leads import build_lead_fields, create_lead
from tests.factories.orders import post_cancellation, post_hold, post_release, reopen_and_convert
from tests.factories.vehicles import create_vehicle
from tests.responses import get_item_ids


async def test_converting_again_inherits_the_hold(manager_client, telecaller_client, vehicle):
    await post_hold(manager_client, vehicle)
    await post_cancellation(manager_client, vehicle)

    new_vehicle = (await reopen_and_convert(telecaller_client, vehicle.lead_id)).json()

    assert (new_vehicle["holdReason"], new_vehicle["canBookPickup"]) == ("Open loan", False)
    assert [record["kind"] for record in new_vehicle["orderRecords"]] == ["inherited_hold"]


async def test_new_lead_with_the_same_registration_inherits_the_hold(manager_client, session, vehicle):
    await post_hold(manager_client, vehicle)
    await post_cancellation(manager_client, vehicle)
    lead = await create_lead(session, registration_number="ab 12 cd 3456")

    response = await manager_client.post(f"/leads/{lead.id}/convert", json={})

    assert response.json()["holdReason"] == "Open loan"


async def test_released_hold_is_not_inherited(manager_client, vehicle):
    held_vehicle = (await post_hold(manager_client, vehicle)).json()
    await post_cancellation(manager_client, vehicle)
    await post_release(manager_client, held_vehicle)

    assert (await reopen_and_convert(manager_client, vehicle.lead_id)).json()["holdReason"] is None


async def test_inherited_hold_is_listed_once(manager_client, vehicle):
    await post_hold(manager_client, vehicle)
    await post_cancellation(manager_client, vehicle)

    new_vehicle = (await reopen_and_convert(manager_client, vehicle.lead_id)).json()

    assert get_item_ids(await manager_client.get("/vehicles?held=true")) == [new_vehicle["id"]]


async def test_hold_is_inherited_despite_a_later_release_of_another_order(manager_client, session, vehicle):
    other_held_vehicle = (await post_hold(manager_client, await create_vehicle(session))).json()
    await post_hold(manager_client, vehicle, reason="Theft flag")
    await post_cancellation(manager_client, vehicle)
    await post_release(manager_client, other_held_vehicle)

    assert (await reopen_and_convert(manager_client, vehicle.lead_id)).json()["holdReason"] == "Theft flag"


async def test_uncancelled_vehicle_keeps_a_hold_that_another_inherits(manager_client, session, vehicle):
    await post_hold(manager_client, vehicle)
    lead = await create_lead(session, registration_number="AB12CD3456")

    await manager_client.post(f"/leads/{lead.id}/convert", json={})

    assert (await manager_client.get("/vehicles/counts")).json()["heldCount"] == 2


async def test_registration_corrected_to_a_held_one_inherits_the_hold(manager_client, session, vehicle):
    await post_hold(manager_client, vehicle)
    await post_cancellation(manager_client, vehicle)
    new_vehicle = await create_vehicle(session, registration_number="AB12CD3465")

    fields = build_lead_fields(registrationNumber="AB12CD3456")
    (await manager_client.put(f"/leads/{new_vehicle.lead_id}", json=fields)).raise_for_status()

    assert (await manager_client.get(f"/vehicles/{new_vehicle.id}")).json()["holdReason"] == "Open loan"


async def test_write_id_equal_to_an_inherited_hold_id_is_accepted(manager_client, vehicle):
    await post_hold(manager_client, vehicle)
    await post_cancellation(manager_client, vehicle)
    new_vehicle = (await reopen_and_convert(manager_client, vehicle.lead_id)).json()

    response = await post_release(manager_client, new_vehicle, id=new_vehicle["activeHoldId"])

    assert response.json()["holdReason"] is None
