from datetime import timedelta

import pytest

from scrapline.models import Lead, Task
from tests.factories.interactions import build_interaction_create
from tests.factories.leads import create_lead
from tests.factories.persistence import load_entity
from tests.factories.tasks import create_follow_up_task
from tests.responses import get_error
from tests.times import NOW, parse_local_time


@pytest.mark.parametrize(("outcome", "delay_hours"), [("no_answer", 4), ("callback", 24), ("reached", 72)])
async def test_outcome_sets_the_follow_up_by_its_rule(
    log_interaction, get_follow_up_time, outcome, delay_hours
):
    await log_interaction(outcome=outcome)

    assert await get_follow_up_time() == NOW + timedelta(hours=delay_hours)


async def test_outcome_without_an_active_rule_clears_the_follow_up(log_interaction, get_follow_up_time):
    await log_interaction(outcome="not_interested")

    assert await get_follow_up_time() is None


async def test_callback_time_overrides_the_rule(log_interaction, get_follow_up_time):
    await log_interaction(outcome="callback", callbackAt="2026-06-20T17:30:00+05:30")

    assert await get_follow_up_time() == parse_local_time("2026-06-20 17:30")


async def test_callback_time_in_the_past_is_rejected(telecaller_client, lead):
    interaction_create = build_interaction_create(outcome="callback", callbackAt="2026-06-15T09:00:00+05:30")

    response = await telecaller_client.post(f"/leads/{lead.id}/interactions", json=interaction_create)

    assert get_error(response) == (422, "callback_in_past")


async def test_note_leaves_the_follow_up_and_its_task_unchanged(
    log_interaction, get_follow_up_time, session, lead
):
    await create_follow_up_task(session, lead)

    await log_interaction(type="note", outcome=None, note="Prefers Hindi")

    assert await get_follow_up_time() == lead.created_at + timedelta(hours=1)
    assert (await load_entity(session, Task)).status == "open"


async def test_outcome_completes_the_follow_up_task(log_interaction, session, lead):
    await create_follow_up_task(session, lead)

    await log_interaction(outcome="no_answer")

    assert (await load_entity(session, Task)).done_at == NOW


async def test_delay_of_a_queued_outcome_starts_at_the_call(log_interaction, get_follow_up_time):
    await log_interaction(outcome="no_answer", ageMs=3_600_000)

    assert await get_follow_up_time() == NOW + timedelta(hours=3)


async def test_queued_outcome_does_not_override_a_newer_one(log_interaction, get_follow_up_time):
    await log_interaction(outcome="reached")

    await log_interaction(outcome="no_answer", ageMs=60_000)

    assert await get_follow_up_time() == NOW + timedelta(hours=72)


@pytest.mark.parametrize("status", ["converted", "lost"])
async def test_resolved_lead_receives_no_follow_up(telecaller_client, session, status):
    lead = await create_lead(session, status=status, registration_number="MPJ 123")

    response = await telecaller_client.post(f"/leads/{lead.id}/interactions", json=build_interaction_create())

    assert response.status_code == 201
    assert (await load_entity(session, Lead)).next_follow_up_at is None


async def test_rule_list_holds_the_default_delays(telecaller_client):
    response = await telecaller_client.get("/follow-up-rules")

    delays = {rule["onOutcome"]: rule["delayHours"] for rule in response.json() if rule["active"]}
    assert delays == {None: 1, "no_answer": 4, "callback": 24, "reached": 72}
