import pytest

from scrapline.models import Stage, Vehicle
from tests.factories.leads import create_lead
from tests.factories.orders import post_conversion, post_identity_correction
from tests.factories.stages import post_rollback
from tests.factories.vehicles import create_vehicle
from tests.responses import get_error

CHASSIS_NUMBER = "MA3EAA61S00777701"


@pytest.fixture
async def lead(session):
    return await create_lead(session, registration_number="ab-12-cd-3456")


def get_conflict(response):
    return response.json()["code"], response.json()["vehicleId"]


async def test_second_order_is_rejected_with_the_id_of_the_first(session, telecaller_client, lead):
    vehicle = await create_vehicle(session)

    response = await post_conversion(telecaller_client, lead, confirmsClosedOrder=True)

    assert get_conflict(response) == ("registration_in_process", str(vehicle.id))


async def test_only_one_of_two_concurrent_conversions_succeeds(
    session, telecaller_client, lead, send_concurrently
):
    other_lead = await create_lead(session)
    requests = [
        post_conversion(telecaller_client, lead),
        post_conversion(telecaller_client, other_lead, registrationNumber="AB12CD3456"),
    ]

    responses = await send_concurrently(requests, locked_model=Vehicle)

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_registration_of_a_closed_order_needs_confirmation(session, telecaller_client, lead):
    vehicle = await create_vehicle(session, stage=Stage.CLOSED)

    assert get_conflict(await post_conversion(telecaller_client, lead)) == (
        "registration_closed",
        str(vehicle.id),
    )


async def test_confirmation_allows_the_registration_of_a_closed_order(session, telecaller_client, lead):
    await create_vehicle(session, stage=Stage.CLOSED)

    assert (await post_conversion(telecaller_client, lead, confirmsClosedOrder=True)).json()["leadId"] == str(
        lead.id
    )


async def test_edit_to_a_registration_in_process_is_rejected(session, manager_client):
    first_vehicle = await create_vehicle(session)
    vehicle = await create_vehicle(session, registration_number="HR26AK7310")

    response = await manager_client.patch(
        f"/leads/{vehicle.lead_id}", json={"registrationNumber": "AB12CD3456"}
    )

    assert get_conflict(response) == ("registration_in_process", str(first_vehicle.id))


async def test_correction_to_a_registration_in_process_is_rejected(session, manager_client):
    first_vehicle = await create_vehicle(session)
    vehicle = await create_vehicle(session, stage=Stage.COLLECTED, registration_number="HR26AK7310")

    response = await post_identity_correction(manager_client, vehicle, registrationNumber="AB12CD3456")

    assert get_conflict(response) == ("registration_in_process", str(first_vehicle.id))


async def test_rollback_from_closed_cannot_create_a_second_order_in_process(session, manager_client):
    closed_vehicle = await create_vehicle(session, stage=Stage.CLOSED)
    vehicle = await create_vehicle(session)

    assert get_conflict(await post_rollback(manager_client, closed_vehicle, "closed")) == (
        "registration_in_process",
        str(vehicle.id),
    )


async def test_stored_pair_can_still_be_edited(session, manager_client):
    await create_vehicle(session)
    vehicle = await create_vehicle(session)

    response = await manager_client.patch(
        f"/leads/{vehicle.lead_id}", json={"registrationNumber": "AB 12 CD 3456"}
    )

    assert response.json()["registrationNumber"] == "AB 12 CD 3456"


async def test_colleagues_conversion_with_another_price_is_rejected(telecaller_client, manager_client, lead):
    vehicle_id = (await post_conversion(telecaller_client, lead, agreedPricePaise=100)).json()["id"]

    assert get_conflict(await post_conversion(manager_client, lead, agreedPricePaise=200)) == (
        "lead_converted",
        vehicle_id,
    )


@pytest.mark.parametrize("placeholder", ["NA", "N/A", "Not registered", "0000"])
async def test_placeholder_registration_cannot_be_converted(telecaller_client, lead, placeholder):
    response = await post_conversion(telecaller_client, lead, registrationNumber=placeholder)

    assert get_error(response) == (422, "registration_required")


async def test_unregistered_vehicle_is_converted_with_its_chassis_number(telecaller_client, lead):
    response = await post_conversion(
        telecaller_client, lead, registrationNumber=CHASSIS_NUMBER, isUnregistered=True
    )

    subject = response.json()["subject"]
    assert (subject["registrationNumber"], subject["isUnregistered"]) == (CHASSIS_NUMBER, True)
