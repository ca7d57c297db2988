from datetime import timedelta

import pytest

from scrapline.models import Interaction, Lead, LeadStatus, SharedInteraction, Task
from tests.factories.interactions import build_interaction_create
from tests.factories.leads import create_lead
from tests.factories.persistence import count_rows, load_entity
from tests.factories.tasks import create_follow_up_task
from tests.times import NOW

CREATED_AT = NOW - timedelta(days=1)
FIRST_FOLLOW_UP_AT = CREATED_AT + timedelta(hours=1)


@pytest.fixture
async def other_lead(session, lead, telecaller):
    return await create_lead(session, owner=telecaller, phone=lead.phone, created_at=CREATED_AT)


@pytest.fixture
def get_other_lead_state(session, other_lead):
    async def get_other_lead_state():
        stored_lead = await load_entity(session, Lead, id=other_lead.id)
        return stored_lead.last_outcome, stored_lead.next_follow_up_at

    return get_other_lead_state


async def test_one_interaction_moves_the_follow_up_of_the_other_lead(
    session, log_interaction, get_other_lead_state
):
    await log_interaction(outcome="reached", coversOtherLeads=True)

    assert await get_other_lead_state() == ("reached", NOW + timedelta(hours=72))
    assert await count_rows(session, Interaction) == 1


async def test_shared_outcome_completes_the_task_of_the_other_lead(session, log_interaction, other_lead):
    await create_follow_up_task(session, other_lead)

    await log_interaction(coversOtherLeads=True)

    assert (await load_entity(session, Task)).status == "done"


async def test_other_lead_is_contacted_and_shows_the_interaction(
    telecaller_client, log_interaction, other_lead
):
    interaction_id = await log_interaction(outcome="reached", coversOtherLeads=True)

    detail = (await telecaller_client.get(f"/leads/{other_lead.id}")).json()

    assert detail["status"] == "contacted"
    assert [interaction["id"] for interaction in detail["interactions"]] == [interaction_id]


@pytest.mark.parametrize(
    "fields",
    [
        {"coversOtherLeads": False},
        {"coversOtherLeads": True, "outcome": "not_interested"},
        {"coversOtherLeads": True, "ageMs": 2 * 24 * 60 * 60 * 1000},
    ],
    ids=["not_requested", "not_interested", "older_than_the_lead"],
)
async def test_unshared_interaction_leaves_the_other_lead_unchanged(
    log_interaction, get_other_lead_state, fields
):
    await log_interaction(**fields)

    assert await get_other_lead_state() == (None, FIRST_FOLLOW_UP_AT)


async def test_late_shared_outcome_keeps_a_newer_follow_up(
    telecaller_client, log_interaction, other_lead, get_other_lead_state
):
    await telecaller_client.post(f"/leads/{other_lead.id}/interactions", json=build_interaction_create())

    await log_interaction(outcome="reached", coversOtherLeads=True, ageMs=60_000)

    assert await get_other_lead_state() == ("no_answer", NOW + timedelta(hours=4))


async def test_lost_inaccessible_and_unrelated_leads_are_not_covered(agent_client, agent, session):
    lead = await create_lead(session, owner=agent)
    await create_lead(session, owner=agent, phone=lead.phone, status=LeadStatus.LOST)
    await create_lead(session, phone=lead.phone)
    await create_lead(session, owner=agent)

    response = await agent_client.post(
        f"/leads/{lead.id}/interactions", json=build_interaction_create(coversOtherLeads=True)
    )

    assert (response.status_code, await count_rows(session, SharedInteraction)) == (201, 0)


@pytest.mark.parametrize(
    ("outcome", "expected_state"),
    [("no_answer", ("no_answer", NOW + timedelta(hours=4))), ("not_interested", (None, FIRST_FOLLOW_UP_AT))],
)
async def test_edit_reschedules_the_other_lead(
    telecaller_client, log_interaction, get_other_lead_state, outcome, expected_state
):
    interaction_id = await log_interaction(outcome="reached", coversOtherLeads=True)

    await telecaller_client.patch(f"/interactions/{interaction_id}", json={"outcome": outcome})

    assert await get_other_lead_state() == expected_state


async def test_deletion_restores_the_follow_up_and_task_of_the_other_lead(
    telecaller_client, session, log_interaction, other_lead, get_other_lead_state
):
    await create_follow_up_task(session, other_lead)
    interaction_id = await log_interaction(coversOtherLeads=True)

    await telecaller_client.delete(f"/interactions/{interaction_id}")

    assert await get_other_lead_state() == (None, FIRST_FOLLOW_UP_AT)
    assert (await load_entity(session, Task)).status == "open"


async def test_shared_interaction_survives_the_deletion_of_its_own_lead(
    manager_client, session, log_interaction, lead, other_lead
):
    third_lead = await create_lead(session, phone=lead.phone, created_at=CREATED_AT)
    interaction_id = await log_interaction(coversOtherLeads=True)

    (await manager_client.delete(f"/leads/{lead.id}")).raise_for_status()

    for covered_lead in (other_lead, third_lead):
        detail = (await manager_client.get(f"/leads/{covered_lead.id}")).json()
        assert [interaction["id"] for interaction in detail["interactions"]] == [interaction_id]


async def test_edit_schedules_no_follow_up_for_an_erased_lead(
    admin_client, log_interaction, lead, other_lead, get_other_lead_state
):
    interaction_id = await log_interaction(outcome="reached", coversOtherLeads=True)
    (await admin_client.patch(f"/leads/{lead.id}", json={"phone": "9000000000"})).raise_for_status()
    (await admin_client.post(f"/customers/{other_lead.customer_id}/erase")).raise_for_status()

    response = await admin_client.patch(f"/interactions/{interaction_id}", json={"outcome": "no_answer"})

    assert (response.status_code, await get_other_lead_state()) == (200, ("reached", None))


async def test_concurrent_shared_interactions_both_succeed(
    telecaller_client, lead, other_lead, send_concurrently
):
    requests = [
        telecaller_client.post(
            f"/leads/{lead_id}/interactions", json=build_interaction_create(coversOtherLeads=True)
        )
        for lead_id in (lead.id, other_lead.id)
    ]

    responses = await send_concurrently(requests, locked_model=Lead)

    assert [response.status_code for response in responses] == [201, 201]
