from datetime import timedelta
from importlib import import_module

from sqlalchemy import select, text, update

from scrapline.models import Stage, Vehicle
from tests.factories.orders import post_cancellation, put_deposit_certificate
from tests.factories.stages import post_correction, post_rollback
from tests.factories.vehicles import advance_vehicle, create_vehicle
from tests.times import NOW

migration = import_module("scrapline.migrations.versions.0031_add_materials_and_vehicle_files")


async def test_backfill_equals_the_columns_that_the_server_derives(
    session, manager_client, compliance_client, yard_operator
):
    for stage in Stage:
        await create_vehicle(session, stage=stage)
    await create_vehicle(session, stage=Stage.CLOSED, is_unregistered=True)
    await post_cancellation(manager_client, await create_vehicle(session, stage=Stage.DOCUMENTS_VERIFIED))
    await put_deposit_certificate(
        compliance_client, await create_vehicle(session, stage=Stage.DISMANTLED), "COD-1"
    )
    closed_vehicle = await create_vehicle(session, stage=Stage.CLOSED)
    await post_correction(
        manager_client, closed_vehicle, "certificate_issued", scrappingCertificateNo="CVS-1"
    )
    await post_correction(manager_client, closed_vehicle, "documents_verified", chassisNo="MA3EAA61")
    for is_dismantled_again in (False, True):
        vehicle = await create_vehicle(
            session, stage=Stage.DISMANTLED, stage_entered_at=NOW - timedelta(days=1)
        )
        await post_rollback(manager_client, vehicle, "dismantled")
        if is_dismantled_again:
            await session.refresh(vehicle, ["stage", "stage_entered_at"])
            await advance_vehicle(session, vehicle, user=yard_operator)
    statement = select(Vehicle.dismantled_at, Vehicle.missing_records).order_by(Vehicle.id)
    expected_rows = (await session.execute(statement)).all()
    await session.execute(update(Vehicle).values(dismantled_at=None, missing_records=[]))

    await session.execute(text(migration.FILL_VEHICLES))

    assert (await session.execute(statement)).all() == expected_rows
