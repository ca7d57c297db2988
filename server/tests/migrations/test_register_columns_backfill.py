from datetime import timedelta
from importlib import import_module

from sqlalchemy import select, text, update

from scrapline.models import Stage, Vehicle
from tests.factories.stages import post_correction, post_rollback
from tests.factories.vehicles import advance_vehicle, create_vehicle
from tests.times import NOW

migration = import_module("scrapline.migrations.versions.0035_add_register_columns")
COLUMNS = (Vehicle.verified_at, Vehicle.depolluted_at, Vehicle.deregistered_at, Vehicle.reference_number)


async def test_backfill_equals_the_columns_that_the_server_derives(
    session, manager_client, compliance_officer
):
    for stage in Stage:
        await create_vehicle(session, stage=stage)
    closed_vehicle = await create_vehicle(session, stage=Stage.CLOSED)
    await post_correction(manager_client, closed_vehicle, "registration_cancelled", referenceNumber="RTO-2")
    for stage in (Stage.DOCUMENTS_VERIFIED, Stage.DEPOLLUTED, Stage.REGISTRATION_CANCELLED):
        vehicle = await create_vehicle(session, stage=stage, stage_entered_at=NOW - timedelta(days=1))
        await post_rollback(manager_client, vehicle, stage)
    await session.refresh(vehicle, ["stage", "stage_entered_at"])
    await advance_vehicle(session, vehicle, user=compliance_officer)
    statement = select(*COLUMNS).order_by(Vehicle.id)
    expected_rows = (await session.execute(statement)).all()
    await session.execute(update(Vehicle).values(dict.fromkeys(COLUMNS)))

    await session.execute(text(migration.FILL_VEHICLES))

    assert (await session.execute(statement)).all() == expected_rows
