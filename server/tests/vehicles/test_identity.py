import pytest

from scrapline.models import Role, Stage
from tests.factories.orders import post_cancellation, post_hold, post_identity_correction
from tests.factories.pickups import create_pickup
from tests.factories.vehicles import create_vehicle
from tests.responses import get_error, get_item_ids

IDENTITY_EDITS = [
    {"registrationNumber": "HR26AK7310"},
    {"isUnregistered": True},
    {"customerName": "Meena Iyer"},
    {"make": "Honda"},
    {"model": "City"},
    {"year": 2005},
    {"fuel": "cng"},
]


@pytest.fixture
async def vehicle(session):
    return await create_vehicle(session, stage=Stage.COLLECTED, phone="+919876543210")


async def list_changes(client, vehicle):
    records = (await client.get(f"/vehicles/{vehicle.id}")).json()["orderRecords"]
    return [tuple(change.values()) for record in records for change in record["changes"]]


@pytest.mark.parametrize("edit", IDENTITY_EDITS)
async def test_lead_edit_cannot_change_a_collected_vehicles_identity(manager_client, vehicle, edit):
    assert get_error(await manager_client.patch(f"/leads/{vehicle.lead_id}", json=edit)) == (
        409,
        "identity_locked",
    )


async def test_identity_stays_locked_after_a_cancellation(manager_client, vehicle):
    await post_cancellation(manager_client, vehicle)

    response = await manager_client.patch(f"/leads/{vehicle.lead_id}", json={"make": "Honda"})

    assert get_error(response) == (409, "identity_locked")


async def test_lead_edit_before_the_collection_is_recorded(session, manager_client):
    vehicle = await create_vehicle(session)

    await manager_client.patch(f"/leads/{vehicle.lead_id}", json={"model": "Zen", "notes": "No wheels"})

    assert await list_changes(manager_client, vehicle) == [("model", "Alto", "Zen")]


@pytest.mark.parametrize("role", [Role.COMPLIANCE, Role.MANAGER])
async def test_correction_records_the_old_and_new_values(role_client, vehicle):
    await post_identity_correction(role_client, vehicle, registrationNumber="hr26ak7310", year=2005)

    assert await list_changes(role_client, vehicle) == [
        ("registration_number", "AB12CD3456", "HR26AK7310"),
        ("year", None, 2005),
    ]


async def test_search_finds_the_corrected_name(compliance_client, vehicle):
    await post_identity_correction(compliance_client, vehicle, customerName="Meena Iyer")

    assert get_item_ids(await compliance_client.get("/vehicles?search=meena")) == [str(vehicle.id)]


@pytest.mark.parametrize("role", [Role.TELECALLER, Role.AGENT, Role.YARD, Role.ADMIN])
async def test_other_roles_cannot_correct_the_identity(role_client, vehicle):
    assert get_error(await post_identity_correction(role_client, vehicle, make="Honda")) == (403, "forbidden")


async def test_correction_without_a_reason_is_rejected(manager_client, vehicle):
    response = await post_identity_correction(manager_client, vehicle, make="Honda", reason=" ")

    assert get_error(response) == (422, "validation_failed")


async def test_correction_cannot_change_a_held_registration(manager_client, vehicle):
    await post_hold(manager_client, vehicle)

    response = await post_identity_correction(manager_client, vehicle, registrationNumber="HR26AK7310")

    assert get_error(response) == (409, "registration_locked")


@pytest.mark.parametrize("path", ["/leads/{lead.id}", "/customers/{lead.customer_id}"])
async def test_new_phone_is_recorded(manager_client, vehicle, path):
    await manager_client.patch(path.format(lead=vehicle.lead), json={"phone": "9811122333"})

    assert await list_changes(manager_client, vehicle) == [("phone", "+919876543210", "+919811122333")]


async def test_new_pickup_address_is_recorded(session, manager_client, agent, locality):
    vehicle = await create_vehicle(session)
    pickup = await create_pickup(session, vehicle, agent=agent)

    await manager_client.patch(f"/pickups/{pickup.id}", json={"street": "9 Mall Road"})

    assert await list_changes(manager_client, vehicle) == [
        ("pickup_address", pickup.address, f"9 Mall Road, {locality.label}")
    ]


async def test_yard_sees_no_phone_or_address_change(manager_client, yard_client, vehicle):
    await manager_client.patch(
        f"/leads/{vehicle.lead_id}", json={"phone": "9811122333", "address": "9 Mall Road"}
    )

    assert (await yard_client.get(f"/vehicles/{vehicle.id}")).json()["orderRecords"] == []
