from collections import Counter
from uuid import uuid4

import pytest
from sqlalchemy import select

from scrapline.leads.bulk.schemas import MAX_BULK_LEAD_COUNT
from scrapline.models import Lead, LeadOwnerChange, LeadStatus, LeadStatusChange, Notification, Task
from tests.factories.bulk_work import list_ids, post_assignment, post_bulk_loss, post_lead_export
from tests.factories.leads import create_lead
from tests.factories.persistence import count_rows, load_entity
from tests.factories.tasks import create_follow_up_task
from tests.factories.users import create_user
from tests.factories.vehicles import create_vehicle
from tests.responses import get_error


@pytest.fixture
async def leads(session, telecaller):
    leads = [await create_lead(session, owner=telecaller) for _ in range(4)]
    for lead in leads:
        await create_follow_up_task(session, lead)
    return leads


@pytest.fixture
async def owners(session):
    return [await create_user(session) for _ in range(2)]


async def count_values(session, column):
    return Counter(await session.scalars(select(column)))


async def count_notifications(session):
    columns = (Notification.user_id, Notification.kind, Notification.subject, Notification.detail)
    return Counter(map(tuple, await session.execute(select(*columns))))


async def test_matching_ids_follow_the_filters(manager_client, session, telecaller, leads):
    await create_lead(session)
    await create_lead(session, owner=telecaller, status=LeadStatus.LOST)
    await create_lead(session, owner=telecaller, customer_name="Sita Devi")

    response = await manager_client.get(
        "/leads/bulk/ids", params={"status": "open", "ownerId": str(telecaller.id), "search": "ramesh"}
    )

    assert sorted(response.json()["leadIds"]) == sorted(list_ids(leads))


async def test_assignment_shares_the_leads_and_their_tasks_equally(manager_client, session, leads, owners):
    response = await post_assignment(manager_client, leads, owners)

    expected_counts = {owner.id: 2 for owner in owners}
    assert response.json() == {"changedCount": 4}
    assert await count_values(session, Lead.owner_id) == expected_counts
    assert await count_values(session, Task.assignee_id) == expected_counts
    assert await count_values(session, LeadOwnerChange.owner_id) == expected_counts


async def test_leads_of_one_customer_go_to_one_owner(manager_client, session, owners):
    fleet_leads = [await create_lead(session, phone="+919811122233") for _ in range(2)]

    await post_assignment(manager_client, fleet_leads, owners)

    assert list((await count_values(session, Lead.owner_id)).values()) == [2]


async def test_assignment_notifies_each_person_once(manager_client, session, telecaller, leads, owners):
    await post_assignment(manager_client, leads, owners)

    assert await count_notifications(session) == {
        (telecaller.id, "leads_unassigned", "4", ""): 1,
        (owners[0].id, "leads_assigned", "2", ""): 1,
        (owners[1].id, "leads_assigned", "2", ""): 1,
    }


async def test_current_owner_among_the_new_owners_keeps_a_share(manager_client, telecaller, leads, owners):
    response = await post_assignment(manager_client, leads, [telecaller, owners[0]])

    assert response.json() == {"changedCount": 2}


async def test_person_who_gains_and_loses_leads_gets_one_notification(manager_client, session, owners):
    first_owner, second_owner = sorted(owners, key=lambda owner: owner.id)
    fleet_leads = [await create_lead(session, owner=second_owner, phone="+919811122233") for _ in range(2)]

    await post_assignment(
        manager_client, [*fleet_leads, await create_lead(session, owner=first_owner)], owners
    )

    assert await count_notifications(session) == {
        (first_owner.id, "leads_exchanged", "2", "1"): 1,
        (second_owner.id, "leads_exchanged", "1", "2"): 1,
    }


async def test_inactive_owner_rejects_the_whole_assignment(
    manager_client, session, telecaller, leads, owners
):
    response = await post_assignment(
        manager_client, leads, [*owners, await create_user(session, active=False)]
    )

    assert get_error(response) == (422, "user_unavailable")
    assert await count_values(session, Lead.owner_id) == {telecaller.id: 4}


async def test_double_tap_assigns_once(manager_client, session, leads, owners, send_concurrently):
    write_id = str(uuid4())
    requests = [post_assignment(manager_client, leads, owners, id=write_id) for _ in range(2)]

    responses = await send_concurrently(requests, locked_model=Lead)

    assert {response.json()["changedCount"] for response in responses} == {4, None}
    assert await count_rows(session, LeadOwnerChange) == 4


async def test_concurrent_assignment_and_loss_both_apply(
    manager_client, admin_client, leads, owners, send_concurrently
):
    requests = [post_assignment(manager_client, leads, owners), post_bulk_loss(admin_client, leads[::-1])]

    responses = await send_concurrently(requests, locked_model=Lead)

    assert [response.json() for response in responses] == [{"changedCount": 4}] * 2


async def test_loss_records_the_reason_and_cancels_the_follow_ups(manager_client, session, leads):
    await post_bulk_loss(manager_client, leads)

    assert await count_values(session, Lead.status) == {"lost": 4}
    assert await count_values(session, LeadStatusChange.lost_reason) == {"No reply": 4}
    assert await count_values(session, Task.status) == {"cancelled": 4}


async def test_loss_notifies_the_owner_once(manager_client, session, telecaller, leads):
    await post_bulk_loss(manager_client, leads)

    assert await count_notifications(session) == {(telecaller.id, "leads_lost", "4", ""): 1}


async def test_loss_skips_converted_lost_and_deleted_leads(manager_client, session, leads):
    vehicle = await create_vehicle(session)
    lost_lead = await create_lead(session, status=LeadStatus.LOST)
    await manager_client.delete(f"/leads/{leads[0].id}")

    response = await post_bulk_loss(manager_client, [*leads, vehicle.lead, lost_lead])

    assert response.json() == {"changedCount": 3}
    assert await count_values(session, Lead.lost_reason) == {"No reply": 3, "Sold elsewhere": 1, None: 1}


async def test_retried_loss_keeps_a_lead_that_was_reopened(manager_client, session, leads):
    write_id = str(uuid4())
    await post_bulk_loss(manager_client, leads, id=write_id)
    await manager_client.post(f"/leads/{leads[0].id}/status", json={"id": str(uuid4()), "status": "new"})

    response = await post_bulk_loss(manager_client, leads, id=write_id)

    assert (response.status_code, (await load_entity(session, Lead, id=leads[0].id)).status) == (200, "new")


@pytest.mark.parametrize(
    ("lead_count", "expected_status"), [(0, 422), (MAX_BULK_LEAD_COUNT, 200), (MAX_BULK_LEAD_COUNT + 1, 422)]
)
async def test_selection_is_limited_to_5000_leads(manager_client, lead_count, expected_status):
    response = await post_bulk_loss(manager_client, [], leadIds=[str(uuid4()) for _ in range(lead_count)])

    assert response.status_code == expected_status


@pytest.mark.parametrize("role", ["telecaller", "compliance"])
async def test_only_management_does_bulk_work(role_client, lead, owners):
    responses = [
        await role_client.get("/leads/bulk/ids"),
        await post_assignment(role_client, [lead], owners),
        await post_bulk_loss(role_client, [lead]),
        await post_lead_export(role_client, [lead]),
    ]

    assert {get_error(response) for response in responses} == {(403, "forbidden")}
