from datetime import timedelta

import pytest

from tests.factories.leads import create_lead
from tests.responses import get_item_ids
from tests.times import NOW


@pytest.mark.parametrize(
    "search", ["SITA", "देवी", "3210", "098765 43210", "+91 98765-43210", "1111", "dl-01-caa", "११११"]
)
async def test_search_matches_part_of_the_name_phone_or_registration(telecaller_client, session, search):
    lead = await create_lead(
        session, customer_name="Sita देवी", phone="+919876543210", registration_number="DL 1C AA 1111"
    )
    await create_lead(session, phone="+919000000000")

    response = await telecaller_client.get("/leads", params={"search": search})

    assert get_item_ids(response) == [str(lead.id)]


@pytest.mark.parametrize("character", ["%", "_", "\\", "/", "'"])
async def test_search_matches_special_characters_literally(telecaller_client, session, character):
    lead = await create_lead(session, customer_name=f"A{character}B Motors")
    await create_lead(session)

    response = await telecaller_client.get("/leads", params={"search": character})

    assert get_item_ids(response) == [str(lead.id)]


async def test_filters_combine(telecaller_client, session, agent):
    lead = await create_lead(session, owner=agent, status="interested", source="website")
    await create_lead(session, owner=agent, status="interested", source="call")
    await create_lead(session, owner=agent, status="new", source="website")
    await create_lead(session, status="interested", source="website")

    response = await telecaller_client.get(
        "/leads", params={"ownerId": str(agent.id), "status": "interested", "source": "website"}
    )

    assert get_item_ids(response) == [str(lead.id)]


async def test_pages_hold_each_lead_once_despite_equal_timestamps_and_an_insert(telecaller_client, session):
    leads = [await create_lead(session, created_at=NOW - timedelta(hours=1)) for _ in range(25)]

    response = await telecaller_client.get("/leads", params={"limit": 10})
    listed_ids = get_item_ids(response)
    await create_lead(session)
    while cursor := response.json()["nextCursor"]:
        response = await telecaller_client.get("/leads", params={"limit": 10, "cursor": cursor})
        listed_ids += get_item_ids(response)

    assert sorted(listed_ids) == sorted(str(lead.id) for lead in leads)
