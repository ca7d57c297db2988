import pytest

from scrapline.models import PickupStatus, Stage, StageRecordKind
from tests.factories.reports import create_finished_pickup, create_stage_record
from tests.factories.stages import build_correction, build_rollback
from tests.factories.vehicles import create_vehicle

ROLLBACK, CORRECTION = StageRecordKind.ROLLBACK, StageRecordKind.CORRECTION


@pytest.fixture
async def vehicle(session):
    return await create_vehicle(session)


@pytest.fixture
def add_record(session, vehicle):
    async def add_record(stage, local_time, **overrides):
        await create_stage_record(session, vehicle, stage, local_time, **overrides)

    return add_record


@pytest.mark.parametrize(("metric", "expected_total"), [("pickups_collected", 1), ("pickups_failed", 2)])
async def test_pickup_attempts_are_counted_when_they_finished(
    session, fetch_total, vehicle, agent, metric, expected_total
):
    await create_finished_pickup(session, vehicle, PickupStatus.FAILED, "2026-05-30 10:00", agent=agent)
    await create_finished_pickup(session, vehicle, PickupStatus.FAILED, "2026-06-01 10:00", agent=agent)
    await create_finished_pickup(session, vehicle, PickupStatus.FAILED, "2026-06-02 10:00", agent=agent)
    await create_finished_pickup(session, vehicle, PickupStatus.COLLECTED, "2026-06-03 10:00", agent=agent)

    assert await fetch_total(metric) == expected_total


async def test_stage_moves_count_advances_only(fetch_total, add_record):
    await add_record(Stage.COLLECTED, "2026-06-01 10:00")
    await add_record(Stage.RECEIVED_AT_YARD, "2026-06-02 10:00")
    await add_record(Stage.RECEIVED_AT_YARD, "2026-06-03 10:00", kind=CORRECTION)
    await add_record(Stage.COLLECTED, "2026-06-04 10:00", kind=ROLLBACK)

    assert await fetch_total("stage_moves") == 2


async def test_a_vehicle_closed_twice_is_counted_once_at_its_last_closure(fetch_rows, add_record):
    await add_record(Stage.CLOSED, "2026-05-28 10:00")
    await add_record(Stage.REGISTRATION_CANCELLED, "2026-06-01 10:00", kind=ROLLBACK)
    await add_record(Stage.CLOSED, "2026-06-02 10:00")

    rows = await fetch_rows(metrics=["vehicles_closed"], groupBy="month", startDate="2026-05-01")

    assert rows == [("2026-05-01", 0), ("2026-06-01", 1)]


async def test_a_vehicle_moved_back_from_closed_is_not_counted(session, manager_client, fetch_total):
    await create_vehicle(session, stage=Stage.CLOSED)
    reopened_vehicle = await create_vehicle(session, stage=Stage.CLOSED)

    await manager_client.post(
        f"/vehicles/{reopened_vehicle.id}/rollback", json=build_rollback(expected_stage="closed")
    )

    assert await fetch_total("vehicles_closed") == 1


async def test_weight_received_sums_the_vehicles(session, fetch_total, add_record):
    await add_record(Stage.RECEIVED_AT_YARD, "2026-06-02 10:00", weight_kg=640.5)
    other_vehicle = await create_vehicle(session)
    await create_stage_record(
        session, other_vehicle, Stage.RECEIVED_AT_YARD, "2026-06-03 10:00", weight_kg=1000
    )

    assert await fetch_total("weight_received") == 1640.5


async def test_weight_received_uses_the_latest_corrected_weight_at_the_time_of_receipt(
    fetch_total, add_record
):
    await add_record(Stage.RECEIVED_AT_YARD, "2026-06-02 10:00", weight_kg=6400)
    await add_record(Stage.RECEIVED_AT_YARD, "2026-06-03 10:00", kind=CORRECTION, weight_kg=700)
    await add_record(Stage.RECEIVED_AT_YARD, "2026-07-01 10:00", kind=CORRECTION, weight_kg=640)
    await add_record(Stage.RECEIVED_AT_YARD, "2026-07-02 10:00", kind=CORRECTION, weight_kg=None)

    assert await fetch_total("weight_received") == 640


async def test_weight_received_reflects_a_correction_sent_to_the_api(session, yard_client, fetch_total):
    received_vehicle = await create_vehicle(session, stage=Stage.RECEIVED_AT_YARD)

    await yard_client.post(
        f"/vehicles/{received_vehicle.id}/corrections",
        json=build_correction(stage="received_at_yard", weightKg=715),
    )

    assert await fetch_total("weight_received") == 715


async def test_weight_received_ignores_a_rolled_back_receipt_and_its_correction(fetch_total, add_record):
    await add_record(Stage.RECEIVED_AT_YARD, "2026-06-02 10:00", weight_kg=900)
    await add_record(Stage.RECEIVED_AT_YARD, "2026-06-03 10:00", kind=CORRECTION, weight_kg=950)
    await add_record(Stage.COLLECTED, "2026-06-04 10:00", kind=ROLLBACK)
    await add_record(Stage.RECEIVED_AT_YARD, "2026-06-05 10:00", weight_kg=640)

    assert await fetch_total("weight_received") == 640


async def test_weight_received_is_kept_after_the_rollback_of_a_later_stage(fetch_total, add_record):
    await add_record(Stage.RECEIVED_AT_YARD, "2026-06-02 10:00", weight_kg=640)
    await add_record(Stage.DOCUMENTS_VERIFIED, "2026-06-03 10:00")
    await add_record(Stage.RECEIVED_AT_YARD, "2026-06-04 10:00", kind=ROLLBACK)

    assert await fetch_total("weight_received") == 640


async def test_days_to_certificate_averages_the_vehicles_certified_in_the_range(session, fetch_total):
    for collected_time, certified_time in [
        ("2026-05-29 10:00", "2026-06-02 10:00"),  # 4 days
        ("2026-06-01 08:00", "2026-06-08 20:00"),  # 7.5 days
        ("2026-06-01 10:00", "2026-07-01 10:00"),
    ]:
        vehicle = await create_vehicle(session)
        await create_stage_record(session, vehicle, Stage.COLLECTED, collected_time)
        await create_stage_record(session, vehicle, Stage.CERTIFICATE_ISSUED, certified_time)

    assert await fetch_total("days_to_certificate") == 5.75


async def test_days_to_certificate_runs_between_the_effective_records(fetch_total, add_record):
    await add_record(Stage.COLLECTED, "2026-06-01 10:00")
    await add_record(Stage.PICKUP_SCHEDULED, "2026-06-02 10:00", kind=ROLLBACK)
    await add_record(Stage.COLLECTED, "2026-06-05 10:00")
    await add_record(Stage.CERTIFICATE_ISSUED, "2026-06-09 10:00")
    await add_record(Stage.DISMANTLED, "2026-06-10 10:00", kind=ROLLBACK)
    await add_record(Stage.CERTIFICATE_ISSUED, "2026-06-11 10:00")
    await add_record(Stage.CERTIFICATE_ISSUED, "2026-06-14 10:00", kind=CORRECTION)

    assert await fetch_total("days_to_certificate") == 6


async def test_days_to_certificate_is_null_without_a_certificate(fetch_total, add_record):
    await add_record(Stage.COLLECTED, "2026-06-01 10:00")

    assert await fetch_total("days_to_certificate") is None


@pytest.mark.parametrize(
    ("metric", "stage", "expected_total"),
    [
        ("weight_received", Stage.RECEIVED_AT_YARD, 640),
        ("days_to_certificate", Stage.CERTIFICATE_ISSUED, 2),
        ("vehicles_closed", Stage.CLOSED, 1),
    ],
)
async def test_a_corrected_stage_stays_credited_to_the_user_who_entered_it(
    fetch_total, add_record, yard_operator, metric, stage, expected_total
):
    await add_record(Stage.COLLECTED, "2026-06-01 10:00")
    await add_record(stage, "2026-06-03 10:00", user_id=yard_operator.id)
    await add_record(stage, "2026-06-04 10:00", kind=CORRECTION)

    assert await fetch_total(metric, filters={"ownerId": str(yard_operator.id)}) == expected_total
