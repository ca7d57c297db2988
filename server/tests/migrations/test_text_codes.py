from importlib import import_module

import pytest
from alembic.migration import MigrationContext
from alembic.operations import Operations

from tests.factories.leads import create_lead
from tests.factories.tasks import create_task, post_comment

migration = import_module("scrapline.migrations.versions.0017_store_text_codes")


async def run_migration(session, migrate):
    def run_on_connection(connection):
        with Operations.context(MigrationContext.configure(connection)):
            migrate()

    await (await session.connection()).run_sync(run_on_connection)
    await session.commit()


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
