from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from scrapline.models import AppliedWrite, MaterialEntryKind, Role, Stage
from tests.factories.materials import (
    QUARTER,
    build_entry,
    create_entry,
    fetch_entries,
    fetch_summary,
    get_grams_by_material,
    post_entry,
    post_entry_void,
)
from tests.factories.media import create_media
from tests.factories.media_files import build_image, build_video
from tests.factories.vehicles import create_vehicle
from tests.factories.writes import build_write
from tests.responses import get_error


async def upload_slip(client, content):
    return await client.post(
        "/media", data=build_write(category="shipment_slip"), files={"file": ("slip.jpg", content)}
    )


async def test_recovery_of_a_vehicle_is_listed_with_its_weights_in_the_fixed_order(session, yard_client):
    vehicle = await create_vehicle(session, stage=Stage.RECEIVED_AT_YARD)
    await create_entry(yard_client)
    await create_entry(
        yard_client, "recovery", {"refrigerant": 0.45, "steel": 480}, vehicleId=str(vehicle.id)
    )

    [entry] = await fetch_entries(yard_client, vehicleId=str(vehicle.id))

    assert [(weight["material"], weight["weightGrams"]) for weight in entry["weights"]] == [
        ("steel", 480_000),
        ("refrigerant", 450),
    ]
    assert (entry["registrationNumber"], entry["recorderName"], entry["changeGrams"]) == (
        "AB12CD3456",
        "Suresh Pal",
        480_450,
    )


async def test_recovery_of_a_vehicle_that_has_not_reached_the_yard_is_rejected(session, yard_client):
    vehicle = await create_vehicle(session, stage=Stage.COLLECTED)

    assert get_error(await post_entry(yard_client, vehicleId=str(vehicle.id))) == (409, "vehicle_not_at_yard")


async def test_shipment_keeps_its_recycler_and_a_slip_that_compliance_can_open(
    yard_client, compliance_client
):
    slip_id = (await upload_slip(yard_client, build_image())).json()["id"]
    await create_entry(yard_client, "shipment", slipMediaId=slip_id)

    [entry] = await fetch_entries(compliance_client)

    assert (entry["recyclerName"], entry["recyclerAuthorizationNo"]) == ("Bharat Steel", "HSPCB/1048")
    assert (await compliance_client.get(f"/media/{entry['slipMediaId']}")).status_code == 200


async def test_slip_is_hidden_from_a_telecaller(yard_client, telecaller_client):
    slip_id = (await upload_slip(yard_client, build_image())).json()["id"]

    assert get_error(await telecaller_client.get(f"/media/{slip_id}")) == (403, "forbidden")


async def test_video_is_not_a_slip(yard_client):
    assert get_error(await upload_slip(yard_client, build_video())) == (422, "unsupported_media")


async def test_photo_of_a_vehicle_is_not_a_slip(session, yard_client):
    media = await create_media(session, await create_vehicle(session))

    response = await post_entry(yard_client, "shipment", slipMediaId=str(media.id))

    assert get_error(response) == (422, "invalid_media_reference")


async def test_recent_recycler_has_the_number_of_its_last_shipment(yard_client, clock):
    await create_entry(yard_client, "shipment", recyclerName="BHARAT STEEL")
    clock.advance_by(timedelta(minutes=1))
    await create_entry(yard_client, "shipment", recyclerAuthorizationNo="HSPCB/2000")

    response = await yard_client.get("/materials/recyclers")

    assert response.json() == [{"recyclerName": "Bharat Steel", "recyclerAuthorizationNo": "HSPCB/2000"}]


@pytest.mark.parametrize(
    "entry",
    [
        build_entry(weights=[]),
        build_entry("recovery", {"steel": 0}),
        build_entry("stock_count", {"steel": -1}),
        build_entry("recovery", {"steel": 1_000_001}),
        build_entry("recovery", {"gold": 1}),
        build_entry(weights=[{"material": "steel", "weightGrams": 1.5}]),
        build_entry(weights=[{"material": "steel", "weightGrams": 1}] * 2),
        build_entry(recyclerName="Bharat Steel"),
        build_entry("shipment", recyclerName=" "),
        build_entry("shipment", vehicleId=str(uuid4())),
        build_entry("stock_count", note=""),
        build_entry("existing_stock", note=""),
    ],
)
async def test_invalid_entry_is_rejected(manager_client, entry):
    assert get_error(await manager_client.post("/materials/entries", json=entry)) == (
        422,
        "validation_failed",
    )


async def test_entry_for_tomorrow_is_rejected(yard_client):
    assert get_error(await post_entry(yard_client, date="2026-06-16")) == (422, "date_in_future")


async def test_queued_entry_counts_on_the_day_of_its_action(yard_client):
    await create_entry(yard_client, ageMs=11 * 3_600_000)

    assert len(await fetch_entries(yard_client, startDate="2026-06-14", endDate="2026-06-14")) == 1


async def test_double_submission_stores_one_entry(yard_client, send_concurrently):
    entry = build_entry()

    responses = await send_concurrently(
        [yard_client.post("/materials/entries", json=entry) for _ in range(2)], locked_model=AppliedWrite
    )

    assert [response.status_code for response in responses] == [201, 201]
    assert len(await fetch_entries(yard_client)) == 1


async def test_retry_with_another_weight_is_a_conflict(yard_client):
    entry_id = await create_entry(yard_client)

    assert get_error(await post_entry(yard_client, "recovery", {"steel": 9}, id=entry_id)) == (
        409,
        "id_conflict",
    )


async def test_concurrent_stock_counts_set_the_stock_once(manager_client, send_concurrently):
    await create_entry(manager_client, "recovery", {"steel": 500})

    await send_concurrently(
        [post_entry(manager_client, "stock_count", {"steel": 450}) for _ in range(2)],
        locked_model=AppliedWrite,
    )

    assert get_grams_by_material(await fetch_summary(manager_client), "closingGrams") == {"steel": 450_000}


async def test_stock_count_of_an_earlier_day_ignores_later_entries(manager_client):
    await create_entry(manager_client, "recovery", {"steel": 500}, date="2026-06-10")
    await create_entry(manager_client, "recovery", {"steel": 70})

    await create_entry(manager_client, "stock_count", {"steel": 0}, date="2026-06-10")

    assert get_grams_by_material(await fetch_summary(manager_client), "adjustedGrams") == {"steel": -500_000}


async def test_entries_are_filtered_by_kind_and_material(yard_client):
    await create_entry(yard_client, "recovery", {"glass": 20})
    await create_entry(yard_client, "shipment", {"steel": 10})
    expected_id = await create_entry(yard_client, "shipment", {"steel": 5, "glass": 10})

    entries = await fetch_entries(yard_client, kind="shipment", material="glass")

    assert [entry["id"] for entry in entries] == [expected_id]


async def test_voided_entry_stays_listed_with_its_reason(yard_client, manager_client):
    await post_entry_void(manager_client, await create_entry(yard_client))

    [entry] = await fetch_entries(yard_client)

    assert (entry["voiderName"], entry["voidReason"], entry["canVoid"]) == (
        "Vikram Sethi",
        "Wrong weight",
        False,
    )


async def test_second_void_is_a_conflict(yard_client, manager_client):
    entry_id = await create_entry(yard_client)
    await post_entry_void(yard_client, entry_id)

    assert get_error(await post_entry_void(manager_client, entry_id)) == (409, "entry_voided")


async def test_retried_void_succeeds(yard_client):
    entry_id, write = await create_entry(yard_client), build_write()
    await post_entry_void(yard_client, entry_id, **write)

    assert (await post_entry_void(yard_client, entry_id, **write)).status_code == 200


async def test_yard_cannot_void_the_entry_of_a_colleague(yard_client, manager_client):
    assert get_error(await post_entry_void(yard_client, await create_entry(manager_client))) == (
        403,
        "forbidden",
    )


async def test_yard_cannot_void_its_own_entry_after_the_edit_window(
    yard_client, yard_operator, create_client, clock
):
    entry_id = await create_entry(yard_client)
    clock.advance_by(timedelta(hours=25))

    assert get_error(await post_entry_void(await create_client(yard_operator), entry_id)) == (
        403,
        "forbidden",
    )


@pytest.mark.parametrize(
    "statement",
    [
        "DELETE FROM material_weights",
        "UPDATE material_weights SET weight_grams = 1",
        "DELETE FROM material_entries",
        "UPDATE material_entries SET occurred_at = now()",
        "UPDATE material_entries SET voided_at = NULL, voider_id = NULL, void_reason = NULL",
    ],
)
async def test_database_rejects_every_change_after_a_void(session, yard_client, statement):
    await post_entry_void(yard_client, await create_entry(yard_client))

    with pytest.raises(DBAPIError, match="append-only"):
        await session.execute(text(statement))


@pytest.mark.parametrize(
    ("role", "expected_kinds"),
    [
        (Role.TELECALLER, []),
        (Role.AGENT, []),
        (Role.YARD, ["recovery", "shipment"]),
        (Role.COMPLIANCE, ["recovery", "shipment"]),
        (Role.MANAGER, list(MaterialEntryKind)),
        (Role.ADMIN, []),
    ],
)
async def test_role_records_only_its_kinds(role_client, expected_kinds):
    assert [
        kind for kind in MaterialEntryKind if (await post_entry(role_client, kind)).is_success
    ] == expected_kinds


@pytest.mark.parametrize("role", Role)
async def test_materials_are_hidden_from_telecallers_and_agents(role_client, role):
    responses = [
        await role_client.get("/materials/summary", params=QUARTER),
        await role_client.get("/materials/entries"),
        await role_client.get("/materials/recyclers"),
        await role_client.post("/materials/export", json=QUARTER),
    ]

    assert {response.status_code for response in responses} == {
        403 if role in (Role.TELECALLER, Role.AGENT) else 200
    }


async def test_stock_count_stands_after_an_earlier_entry_arrives(manager_client):
    await create_entry(manager_client, "stock_count", {"steel": 500})

    await create_entry(manager_client, "recovery", {"steel": 480}, date="2026-06-10")

    assert get_grams_by_material(await fetch_summary(manager_client), "closingGrams") == {"steel": 500_000}


async def test_stock_count_stands_after_an_earlier_entry_is_voided(manager_client):
    entry_id = await create_entry(manager_client, "recovery", {"steel": 480}, date="2026-06-10")
    await create_entry(manager_client, "stock_count", {"steel": 500})

    await post_entry_void(manager_client, entry_id)

    assert get_grams_by_material(await fetch_summary(manager_client), "adjustedGrams") == {"steel": 500_000}
