from datetime import datetime, timedelta

import pytest

from tests.factories.interactions import build_interaction_create
from tests.factories.leads import create_lead
from tests.responses import get_item_ids
from tests.times import NOW


async def test_item_has_the_owner_phone_and_last_outcome(
    telecaller_client, telecaller, lead, log_interaction
):
    await log_interaction(outcome="reached")
    await log_interaction(outcome="no_answer", ageMs=60_000)

    [item] = (await telecaller_client.get("/leads")).json()["items"]

    assert (item["id"], item["phone"], item["lastOutcome"]) == (str(lead.id), lead.phone, "reached")
    assert item["owner"] == {"id": str(telecaller.id), "name": telecaller.name}


async def test_last_outcome_follows_a_deletion(telecaller_client, log_interaction):
    await log_interaction(outcome="no_answer", ageMs=60_000)
    await telecaller_client.delete(f"/interactions/{await log_interaction(outcome='reached')}")

    [item] = (await telecaller_client.get("/leads")).json()["items"]

    assert item["lastOutcome"] == "no_answer"


async def test_only_the_yard_cannot_see_the_quote(yard_client, telecaller_client, yard_operator, session):
    await create_lead(session, owner=yard_operator, quoted_price_paise=100)

    pages = [(await client.get("/leads")).json() for client in (telecaller_client, yard_client)]

    assert [page["items"][0]["quotedPricePaise"] for page in pages] == [100, None]


@pytest.mark.parametrize("limit", [1, 2, 3, 30])
async def test_follow_up_order_ends_with_the_leads_without_one(telecaller_client, session, limit):
    leads = [
        await create_lead(session, next_follow_up_at=NOW - timedelta(hours=1)),
        await create_lead(session, next_follow_up_at=NOW + timedelta(hours=1)),
        await create_lead(session, next_follow_up_at=None),
        await create_lead(session, next_follow_up_at=None, created_at=NOW - timedelta(days=1)),
    ]
    query = {"sort": "next_follow_up", "limit": limit}

    response = await telecaller_client.get("/leads", params=query)
    listed_ids = get_item_ids(response)
    while cursor := response.json()["nextCursor"]:
        response = await telecaller_client.get("/leads", params=query | {"cursor": cursor})
        listed_ids += get_item_ids(response)

    assert listed_ids == [str(lead.id) for lead in leads]


async def test_no_contact_filter_counts_from_the_last_contact_or_the_creation(telecaller_client, session):
    old_time = NOW - timedelta(days=30)
    uncalled_lead = await create_lead(session, created_at=old_time)
    stale_lead = await create_lead(session, created_at=old_time, last_contact_at=old_time)
    await create_lead(session, created_at=old_time, last_contact_at=NOW - timedelta(days=29))
    await create_lead(session)

    response = await telecaller_client.get("/leads", params={"noContactDays": 30})

    assert set(get_item_ids(response)) == {str(uncalled_lead.id), str(stale_lead.id)}


@pytest.mark.parametrize(
    ("outcome", "expected_count"), [("no_answer", 1), ("reached", 0), ("callback", 0), ("not_interested", 0)]
)
async def test_no_contact_filter_ignores_only_no_answer(telecaller_client, session, outcome, expected_count):
    lead = await create_lead(session, created_at=NOW - timedelta(days=30))
    await telecaller_client.post(
        f"/leads/{lead.id}/interactions", json=build_interaction_create(outcome=outcome)
    )

    response = await telecaller_client.get("/leads", params={"noContactDays": 30})

    assert len(get_item_ids(response)) == expected_count


async def test_last_contact_follows_an_edit_to_no_answer(telecaller_client, log_interaction):
    interaction_id = await log_interaction(outcome="reached")

    await telecaller_client.patch(f"/interactions/{interaction_id}", json={"outcome": "no_answer"})

    [item] = (await telecaller_client.get("/leads")).json()["items"]
    assert item["lastContactAt"] is None


async def test_no_answer_keeps_the_earlier_contact(telecaller_client, log_interaction):
    await log_interaction(outcome="reached")
    await log_interaction(outcome="no_answer")

    [item] = (await telecaller_client.get("/leads")).json()["items"]

    assert datetime.fromisoformat(item["lastContactAt"]) == NOW
