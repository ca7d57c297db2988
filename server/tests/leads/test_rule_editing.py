from datetime import timedelta

import pytest

from tests.factories.interactions import build_interaction_create
from tests.factories.leads import build_lead_create, create_lead
from tests.responses import get_time
from tests.times import NOW


async def save_rule(client, **overrides):
    return await client.put(
        "/follow-up-rules", json={"onOutcome": None, "delayHours": 5, "active": True} | overrides
    )


async def test_rule_without_an_outcome_sets_the_first_follow_up(admin_client):
    await save_rule(admin_client, delayHours=5)

    response = await admin_client.post("/leads", json=build_lead_create())

    assert get_time(response, "nextFollowUpAt") == NOW + timedelta(hours=5)


@pytest.mark.parametrize("outcome", ["no_answer", "not_interested"])
async def test_saved_rule_applies_to_the_next_interaction(admin_client, session, outcome):
    lead = await create_lead(session)
    await save_rule(admin_client, onOutcome=outcome, delayHours=720)

    await admin_client.post(f"/leads/{lead.id}/interactions", json=build_interaction_create(outcome=outcome))

    assert get_time(await admin_client.get(f"/leads/{lead.id}"), "nextFollowUpAt") == NOW + timedelta(days=30)


async def test_inactive_rule_schedules_no_follow_up(admin_client):
    await save_rule(admin_client, active=False)

    response = await admin_client.post("/leads", json=build_lead_create())

    assert response.json()["nextFollowUpAt"] is None


@pytest.mark.parametrize("delay_hours", [0, 721, 1.5])
async def test_delay_must_be_1_to_720_whole_hours(admin_client, delay_hours):
    assert (await save_rule(admin_client, delayHours=delay_hours)).json()["invalidFields"] == ["delayHours"]
