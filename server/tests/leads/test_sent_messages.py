import pytest

from scrapline.models import Lead, Task
from tests.factories.leads import create_lead
from tests.factories.persistence import load_entity
from tests.factories.tasks import create_follow_up_task
from tests.factories.vehicles import create_vehicle
from tests.factories.writes import build_write
from tests.responses import get_error


async def post_message(client, lead_id, **overrides):
    message = build_write(type="message", messageKind="certificate_ready") | overrides
    return await client.post(f"/leads/{lead_id}/interactions", json=message)


async def test_sent_message_is_stored_with_its_kind_and_no_outcome(telecaller_client, lead):
    await post_message(telecaller_client, lead.id, messageKind="quote")

    [interaction] = (await telecaller_client.get(f"/leads/{lead.id}")).json()["interactions"]

    assert (interaction["messageKind"], interaction["outcome"]) == ("quote", None)


async def test_sent_message_leaves_the_status_and_follow_up_unchanged(telecaller_client, session, lead):
    expected_follow_up_at = lead.next_follow_up_at
    await create_follow_up_task(session, lead)

    (await post_message(telecaller_client, lead.id)).raise_for_status()

    stored_lead = await load_entity(session, Lead)
    assert (stored_lead.status, stored_lead.next_follow_up_at) == ("new", expected_follow_up_at)
    assert (await load_entity(session, Task)).status == "open"


@pytest.mark.parametrize(("role", "expected_status"), [("compliance", 201), ("yard", 404), ("agent", 404)])
async def test_compliance_logs_a_message_about_a_vehicle(role_client, session, expected_status):
    vehicle = await create_vehicle(session)

    assert (await post_message(role_client, vehicle.lead_id)).status_code == expected_status


async def test_compliance_cannot_log_on_a_lead_without_a_vehicle(compliance_client, session):
    lead = await create_lead(session)

    assert get_error(await post_message(compliance_client, lead.id)) == (404, "not_found")


async def test_compliance_cannot_log_an_outcome(compliance_client, session):
    vehicle = await create_vehicle(session)

    response = await post_message(compliance_client, vehicle.lead_id, outcome="reached")

    assert get_error(response) == (403, "forbidden")


async def test_compliance_cannot_edit_a_message_into_a_call(compliance_client, session):
    vehicle = await create_vehicle(session)
    interaction_id = (await post_message(compliance_client, vehicle.lead_id)).json()["id"]

    response = await compliance_client.patch(
        f"/interactions/{interaction_id}", json={"type": "call", "outcome": "reached"}
    )

    assert get_error(response) == (403, "forbidden")
