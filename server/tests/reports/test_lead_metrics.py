from scrapline.models import LeadSource
from tests.factories.interactions import create_interaction
from tests.factories.leads import build_lead_fields, build_status_update, create_lead
from tests.factories.reports import JULY, JUNE, create_resolved_leads
from tests.times import parse_local_time


async def test_june_has_exactly_the_leads_added_between_its_local_midnights(session, fetch_rows):
    await create_lead(session, created_at=parse_local_time("2026-05-31 23:50"), source=LeadSource.CALL)
    await create_lead(session, created_at=parse_local_time("2026-06-01 00:10"), source=LeadSource.WALK_IN)
    await create_lead(session, created_at=parse_local_time("2026-06-30 23:50"), source=LeadSource.WEBSITE)
    await create_lead(session, created_at=parse_local_time("2026-07-01 00:10"), source=LeadSource.REFERRAL)

    rows = await fetch_rows(metrics=["leads_added"], groupBy="source")

    assert rows == [("walk_in", 1), ("website", 1), ("call", 0), ("referral", 0), ("other", 0)]


async def test_leads_converted_are_counted_when_they_were_resolved(session, fetch_total):
    await create_resolved_leads(session, "2026-06-10 12:00", converted_count=2, lost_count=1)
    await create_resolved_leads(session, "2026-05-10 12:00", converted_count=1)

    assert await fetch_total("leads_converted") == 2


async def test_leads_lost_are_counted_when_they_were_resolved(session, fetch_total):
    await create_resolved_leads(session, "2026-06-10 12:00", converted_count=1, lost_count=2)
    await create_resolved_leads(session, "2026-05-10 12:00", lost_count=1)

    assert await fetch_total("leads_lost") == 2


async def test_a_reopened_lead_is_no_longer_counted_as_lost(session, manager_client, fetch_total):
    [lead] = await create_resolved_leads(session, "2026-06-10 12:00", lost_count=1)

    await manager_client.post(f"/leads/{lead.id}/status", json=build_status_update())

    assert await fetch_total("leads_lost") == 0


async def test_conversion_rate_ignores_open_leads(session, fetch_total):
    await create_resolved_leads(session, "2026-06-10 12:00", converted_count=3, lost_count=1)
    await create_lead(session)

    assert await fetch_total("conversion_rate") == 0.75


async def test_total_conversion_rate_is_computed_from_the_counts(session, fetch_total):
    await create_resolved_leads(session, "2026-06-10 12:00", converted_count=1, source=LeadSource.CALL)
    await create_resolved_leads(session, "2026-06-10 12:00", lost_count=3, source=LeadSource.WEBSITE)

    assert await fetch_total("conversion_rate", groupBy="source") == 0.25


async def test_editing_a_lost_lead_in_july_leaves_it_in_the_rate_of_june(
    session, clock, create_client, manager
):
    *_, lost_lead = await create_resolved_leads(session, "2026-06-10 12:00", converted_count=3, lost_count=1)
    clock.current_time = parse_local_time("2026-07-03 10:00")
    client = await create_client(manager)

    response = await client.patch(f"/leads/{lost_lead.id}", json=build_lead_fields(notes="Sold to a dealer"))

    assert response.status_code == 200
    assert (await client.get("/dashboard", params=JUNE)).json()["conversionRate"]["value"] == 0.75
    assert (await client.get("/dashboard", params=JULY)).json()["conversionRate"]["value"] is None


async def test_interactions_are_credited_to_the_user_who_logged_them(session, fetch_rows, telecaller, agent):
    lead = await create_lead(session, owner=telecaller)
    await create_interaction(session, lead)
    await create_interaction(session, lead)
    await create_interaction(session, lead, user_id=agent.id)
    await create_interaction(session, lead, occurred_at=parse_local_time("2026-05-31 23:59"))

    assert await fetch_rows(metrics=["interactions"], groupBy="owner") == [
        ("Priya Nair", 2),
        ("Imran Khan", 1),
    ]
