from datetime import datetime, timedelta

import pytest
from sqlalchemy import event

from scrapline.models import Lead, Pickup, Role, Vehicle
from tests.factories.leads import create_lead
from tests.factories.orders import post_conversion
from tests.factories.persistence import load_entity
from tests.factories.vehicle_files import fetch_vehicle, patch_papers
from tests.factories.vehicles import create_vehicle
from tests.responses import get_error
from tests.times import BUSINESS_TIMEZONE, NOW

HEIR_WITH_LOAN = {
    "sellerType": "heir",
    "registeredOwnerName": "Om Prakash",
    "papers": {"original_rc": True, "identity_proof": True},
    "checks": {"loan": "problem", "dues": "clear"},
}


async def list_problem_notifications(client):
    notifications = (await client.get("/notifications")).json()["items"]
    return [
        (item["subject"], item["vehicleId"]) for item in notifications if item["kind"] == "papers_problem"
    ]


async def count_statements(session, request):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(session.bind.sync_engine, "before_cursor_execute", record_statement)
    try:
        (await request).raise_for_status()
    finally:
        event.remove(session.bind.sync_engine, "before_cursor_execute", record_statement)
    return len(statements)


async def test_untouched_papers_are_null(session, telecaller_client):
    lead = await create_lead(session)

    assert (await telecaller_client.get(f"/leads/{lead.id}")).json()["papers"] is None


async def test_papers_add_no_statement_to_opening_a_lead(session, telecaller_client):
    lead = await create_lead(session)
    untouched_count = await count_statements(session, telecaller_client.get(f"/leads/{lead.id}"))
    await patch_papers(telecaller_client, lead.id, **HEIR_WITH_LOAN)

    assert await count_statements(session, telecaller_client.get(f"/leads/{lead.id}")) == untouched_count == 2


@pytest.mark.parametrize(
    ("seller_type", "additional_papers"),
    [
        ("owner", []),
        ("representative", ["written_authorization", "representative_proof"]),
        ("heir", ["death_certificate", "succession_proof"]),
        ("company", ["letter_of_authority", "representative_proof"]),
        ("auction_buyer", ["sale_order"]),
    ],
)
async def test_seller_type_selects_the_papers(session, telecaller_client, seller_type, additional_papers):
    response = await patch_papers(telecaller_client, (await create_lead(session)).id, sellerType=seller_type)

    assert response.json()["missingPapers"] == ["original_rc", "identity_proof", *additional_papers]


async def test_unregistered_vehicle_needs_its_invoice(session, telecaller_client):
    lead = await create_lead(session, is_unregistered=True)

    response = await patch_papers(telecaller_client, lead.id, sellerType="owner")

    assert response.json()["missingPapers"] == ["invoice", "identity_proof"]


async def test_check_alone_reports_no_missing_paper(session, telecaller_client):
    response = await patch_papers(
        telecaller_client, (await create_lead(session)).id, checks={"loan": "clear"}
    )

    assert response.json()["missingPapers"] == []


async def test_repeated_result_keeps_its_user_and_time(session, telecaller_client, manager_client, clock):
    lead = await create_lead(session)
    await patch_papers(telecaller_client, lead.id, checks={"loan": "clear"})
    clock.advance_by(timedelta(minutes=1))

    loan, *_ = (await patch_papers(manager_client, lead.id, checks={"loan": "clear"})).json()["checks"]

    assert (loan["userName"], datetime.fromisoformat(loan["checkedAt"])) == ("Priya Nair", NOW)


async def test_papers_that_are_reset_are_untouched_again(session, telecaller_client):
    lead = await create_lead(session)
    await patch_papers(telecaller_client, lead.id, sellerType="heir", checks={"loan": "problem"})

    await patch_papers(telecaller_client, lead.id, sellerType=None, checks={"loan": "not_checked"})

    assert (await telecaller_client.get(f"/leads/{lead.id}")).json()["papers"] is None


async def test_concurrent_changes_of_different_items_are_both_kept(
    session, telecaller_client, manager_client, send_concurrently
):
    lead_id = (await create_vehicle(session)).lead_id

    await send_concurrently(
        [
            patch_papers(telecaller_client, lead_id, papers={"original_rc": True}),
            patch_papers(manager_client, lead_id, papers={"identity_proof": True}),
        ],
        locked_model=Vehicle,
    )

    assert (await manager_client.get(f"/leads/{lead_id}/papers")).json()["readyPapers"] == [
        "original_rc",
        "identity_proof",
    ]


@pytest.mark.parametrize("role", Role)
async def test_agents_and_the_yard_cannot_change_papers(session, role_client, role):
    response = await patch_papers(role_client, (await create_vehicle(session)).lead_id, sellerType="owner")

    assert response.status_code == (403 if role in (Role.AGENT, Role.YARD) else 200)


async def test_compliance_cannot_open_the_papers_of_a_lead_without_a_vehicle(session, compliance_client):
    await create_vehicle(session)
    lead = await create_lead(session)

    assert get_error(await compliance_client.get(f"/leads/{lead.id}/papers")) == (404, "not_found")


async def test_agent_sees_the_list_on_the_pickup_without_the_checks(
    session, agent, agent_client, manager_client
):
    vehicle = await create_vehicle(session, agent=agent)
    await patch_papers(manager_client, vehicle.lead_id, **HEIR_WITH_LOAN)
    pickup = await load_entity(session, Pickup)

    papers = (await agent_client.get(f"/pickups/{pickup.id}")).json()["papers"]

    assert (papers["missingPapers"], papers["checks"], papers["problems"]) == (
        ["death_certificate", "succession_proof"],
        [],
        [],
    )


@pytest.mark.parametrize("role", [Role.YARD, Role.AGENT])
async def test_vehicle_hides_its_papers_from_the_yard_and_other_agents(session, manager_client, role_client):
    vehicle = await create_vehicle(session)
    await patch_papers(manager_client, vehicle.lead_id, **HEIR_WITH_LOAN)

    detail = await fetch_vehicle(role_client, vehicle)

    assert (detail["papers"], detail["orderRecords"], detail["missingRecords"]) == (None, [], [])


async def test_change_is_in_the_history_of_the_vehicle(session, compliance_client):
    vehicle = await create_vehicle(session)

    await patch_papers(compliance_client, vehicle.lead_id, checks={"loan": "problem"})

    [record] = (await fetch_vehicle(compliance_client, vehicle))["orderRecords"]
    assert record["paperChanges"] == [{"field": "loan", "oldValue": "not_checked", "newValue": "problem"}]


async def test_problem_on_a_vehicle_notifies_compliance_once(session, telecaller_client, compliance_client):
    vehicle = await create_vehicle(session)

    await patch_papers(telecaller_client, vehicle.lead_id, checks={"loan": "problem"})
    await patch_papers(telecaller_client, vehicle.lead_id, **HEIR_WITH_LOAN)

    assert await list_problem_notifications(compliance_client) == [("AB12CD3456", str(vehicle.id))]


async def test_problem_on_a_lead_notifies_compliance_only_at_conversion(
    session, telecaller_client, compliance_client
):
    lead = await create_lead(session, registration_number="DL1CAA1111")
    await patch_papers(telecaller_client, lead.id, checks={"theft_record": "problem"})
    assert await list_problem_notifications(compliance_client) == []

    vehicle_id = (await post_conversion(telecaller_client, lead)).json()["id"]

    assert await list_problem_notifications(compliance_client) == [("DL1CAA1111", vehicle_id)]


@pytest.mark.parametrize(
    ("changes", "expected_warning"),
    [
        ({}, None),
        ({"sellerType": "owner"}, "missing"),
        ({"sellerType": "owner", "papers": HEIR_WITH_LOAN["papers"]}, None),
        (HEIR_WITH_LOAN, "problem"),
    ],
)
async def test_board_warns_on_stops_and_unbooked_vehicles(
    session, agent, manager_client, changes, expected_warning
):
    for vehicle in (await create_vehicle(session, agent=agent), await create_vehicle(session)):
        await patch_papers(manager_client, vehicle.lead_id, **changes)
    pickup_day = (await load_entity(session, Pickup)).scheduled_at.astimezone(BUSINESS_TIMEZONE).date()

    board = (await manager_client.get("/pickup-board", params={"date": str(pickup_day)})).json()

    rows = [*board["agents"][0]["stops"], *board["unbookedVehicles"]]
    assert [row["papersWarning"] for row in rows] == [expected_warning] * 2


async def test_erasure_removes_the_papers(session, admin_client):
    lead = await create_lead(session)
    await patch_papers(admin_client, lead.id, **HEIR_WITH_LOAN)

    await admin_client.post(f"/customers/{lead.customer_id}/erase")

    assert (await load_entity(session, Lead)).papers is None


async def test_papers_of_an_erased_lead_cannot_be_changed(session, admin_client):
    lead = await create_lead(session)
    await admin_client.post(f"/customers/{lead.customer_id}/erase")

    assert get_error(await patch_papers(admin_client, lead.id, **HEIR_WITH_LOAN)) == (409, "customer_erased")
