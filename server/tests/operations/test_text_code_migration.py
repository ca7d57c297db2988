from importlib import import_module

import pytest
from alembic.migration import MigrationContext
from alembic.operations import Operations

from scrapline.models import Interaction, InteractionType, TaskKind
from tests.factories.leads import create_lead
from tests.factories.persistence import save_entity
from tests.factories.tasks import create_task, post_comment
from tests.times import NOW

migration = import_module("scrapline.migrations.versions.0017_store_text_codes")


async def run_migration(session, migrate):
    def run_on_connection(connection):
        with Operations.context(MigrationContext.configure(connection)):
            migrate()

    await (await session.connection()).run_sync(run_on_connection)
    await session.commit()


@pytest.mark.parametrize(
    ("kind", "expected_title"),
    [(TaskKind.FOLLOW_UP, "[follow_up_task] राकेश"), (TaskKind.MANUAL, "Follow up with राकेश")],
)
async def test_the_upgrade_encodes_only_automatic_titles(session, telecaller, kind, expected_title):
    task = await create_task(session, assignee=telecaller, kind=kind, title="Follow up with राकेश")

    await run_migration(session, migration.upgrade)

    await session.refresh(task)
    assert task.title == expected_title


async def test_the_upgrade_encodes_the_first_line_of_a_website_note(session, telecaller):
    lead = await create_lead(session, owner=telecaller)
    note = "Website inquiry from Asha\nCall after 5"
    interaction = Interaction(
        lead_id=lead.id, type=InteractionType.NOTE, note=note, occurred_at=NOW, received_at=NOW
    )
    await save_entity(session, interaction)

    await run_migration(session, migration.upgrade)

    await session.refresh(interaction)
    assert interaction.note == "[website_inquiry] Asha\nCall after 5"


@pytest.mark.parametrize(
    ("steps", "expected_texts"),
    [
        ([migration.downgrade], ["Task about an erased customer", "Erased customer", "Text erased"]),
        ([migration.downgrade, migration.upgrade], ["[erased_task]", "[erased_customer]", "[erased_text]"]),
    ],
)
async def test_erased_text_converts_in_both_directions(session, admin, admin_client, steps, expected_texts):
    lead = await create_lead(session, owner=admin)
    task = await create_task(session, assignee=admin, lead_id=lead.id)
    await post_comment(admin_client, task, "Call after 5")
    await admin_client.post(f"/customers/{lead.customer_id}/erase")

    for migrate in steps:
        await run_migration(session, migrate)

    detail = (await admin_client.get(f"/tasks/{task.id}")).json()
    [comment] = detail["comments"]
    assert [
        detail["title"],
        detail["subject"]["customerName"],
        comment["segments"][0]["text"],
    ] == expected_texts
