from importlib import import_module
from uuid import NAMESPACE_URL, uuid4, uuid5

import pytest
from alembic.migration import MigrationContext
from alembic.operations import Operations

from tests.factories.lead_imports import HEADER, get_preview
from tests.factories.leads import create_lead

migration = import_module("scrapline.migrations.versions.0028_add_import_digests")


def add_digests(connection):
    with Operations.context(MigrationContext.configure(connection)):
        migration.add_digests_of_imported_leads()


@pytest.mark.parametrize("registration", ["DL 01 CAA 1111", "HR 26", ""])
@pytest.mark.parametrize(
    ("lead_id", "expected_count"), [(uuid5(NAMESPACE_URL, "row"), 1), (uuid4(), 0)], ids=["imported", "typed"]
)
async def test_upgrade_recognizes_the_rows_of_earlier_imports(
    manager_client, session, registration, lead_id, expected_count
):
    await create_lead(session, id=lead_id, phone="+919876543210", registration_number=registration, year=2008)

    await (await session.connection()).run_sync(add_digests)
    await session.commit()

    rows = [[*HEADER, "Vehicle", "Year"], ["A", "9876543210", registration, "Maruti Suzuki Alto", 2008]]
    assert (await get_preview(manager_client, rows))["importedBeforeCount"] == expected_count
