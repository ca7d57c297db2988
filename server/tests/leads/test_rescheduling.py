from datetime import timedelta

from scrapline.models import Task
from tests.factories.interactions import build_interaction_fields
from tests.factories.persistence import load_entity
from tests.factories.tasks import create_follow_up_task
from tests.times import NOW


async def test_editing_the_newest_outcome_recalculates_the_follow_up(
    telecaller_client, log_interaction, get_follow_up_time
):
    interaction_id = await log_interaction(outcome="no_answer")

    await telecaller_client.patch(
        f"/interactions/{interaction_id}", json=build_interaction_fields(outcome="reached")
    )

    assert await get_follow_up_time() == NOW + timedelta(hours=72)


async def test_editing_an_older_outcome_leaves_the_follow_up_unchanged(
    telecaller_client, log_interaction, get_follow_up_time
):
    older_id = await log_interaction(outcome="callback", ageMs=60_000)
    await log_interaction(outcome="no_answer")

    response = await telecaller_client.patch(
        f"/interactions/{older_id}", json=build_interaction_fields(outcome="reached")
    )

    assert response.status_code == 200
    assert await get_follow_up_time() == NOW + timedelta(hours=4)


async def test_editing_a_note_into_an_outcome_completes_the_task(
    telecaller_client, log_interaction, session, lead
):
    await create_follow_up_task(session, lead)
    note_id = await log_interaction(type="note", outcome=None, note="Spoke to the owner")

    await telecaller_client.patch(
        f"/interactions/{note_id}", json=build_interaction_fields(outcome="reached")
    )

    assert (await load_entity(session, Task)).status == "done"


async def test_deleting_the_newest_outcome_restores_the_previous_follow_up(
    telecaller_client, log_interaction, get_follow_up_time
):
    await log_interaction(outcome="no_answer", ageMs=3_600_000)
    newest_id = await log_interaction(outcome="reached")

    await telecaller_client.delete(f"/interactions/{newest_id}")

    assert await get_follow_up_time() == NOW + timedelta(hours=3)


async def test_deleting_the_only_outcome_restores_the_first_follow_up(
    telecaller_client, log_interaction, get_follow_up_time, lead
):
    interaction_id = await log_interaction(outcome="reached")

    await telecaller_client.delete(f"/interactions/{interaction_id}")

    assert await get_follow_up_time() == lead.created_at + timedelta(hours=1)
