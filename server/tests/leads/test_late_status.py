from datetime import timedelta

import pytest

from scrapline.models import Lead
from tests.factories.leads import create_lead
from tests.factories.persistence import load_entity
from tests.factories.writes import build_write
from tests.responses import get_error
from tests.times import NOW

HOUR_MS = 3_600_000


@pytest.fixture
async def lead(session, telecaller):
    return await create_lead(session, owner=telecaller, created_at=NOW - timedelta(days=1))


async def post_queued_loss(client, lead):
    body = build_write(status="lost", lostReason="Not reachable", expectedRevision=0, ageMs=HOUR_MS)
    return await client.post(f"/leads/{lead.id}/status", json=body)


async def test_own_changes_apply_in_order_despite_request_latency(telecaller_client, lead):
    await post_queued_loss(telecaller_client, lead)

    body = build_write(status="interested", expectedRevision=0, ageMs=HOUR_MS + 2000)
    response = await telecaller_client.post(f"/leads/{lead.id}/status", json=body)

    assert response.json()["status"] == "interested"


async def test_queued_loss_is_rejected_after_a_colleagues_callback(telecaller_client, manager_client, lead):
    await manager_client.post(
        f"/leads/{lead.id}/interactions", json=build_write(type="call", outcome="callback")
    )

    assert get_error(await post_queued_loss(telecaller_client, lead)) == (409, "lead_status_conflict")


async def test_queued_loss_counts_for_the_owner_at_its_time(
    session, telecaller, telecaller_client, manager, manager_client, lead
):
    await manager_client.put(f"/leads/{lead.id}/owner", json={"ownerId": str(manager.id)})

    await post_queued_loss(telecaller_client, lead)

    assert (await load_entity(session, Lead)).resolving_owner_id == telecaller.id
