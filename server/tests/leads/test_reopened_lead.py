from datetime import timedelta

import pytest

from tests.factories.leads import build_status_update
from tests.times import NOW


@pytest.fixture(autouse=True)
async def reopen_lead(telecaller_client, log_interaction, lead):
    """The customer declined two hours before `NOW`, and the lead was reopened 30 minutes before it."""
    await log_interaction(outcome="not_interested", ageMs=120 * 60_000)
    for status_update in (
        build_status_update(status="lost", lostReason="Not interested", ageMs=110 * 60_000),
        build_status_update(status="interested", ageMs=30 * 60_000),
    ):
        (await telecaller_client.post(f"/leads/{lead.id}/status", json=status_update)).raise_for_status()


async def test_deleting_a_later_outcome_restores_the_follow_up_of_the_reopening(
    telecaller_client, log_interaction, get_follow_up_time
):
    interaction_id = await log_interaction(outcome="reached")

    await telecaller_client.delete(f"/interactions/{interaction_id}")

    assert await get_follow_up_time() == NOW + timedelta(minutes=30)


async def test_outcome_queued_before_the_reopening_leaves_the_follow_up_unchanged(
    log_interaction, get_follow_up_time
):
    await log_interaction(outcome="not_interested", ageMs=60 * 60_000)

    assert await get_follow_up_time() == NOW + timedelta(minutes=30)
