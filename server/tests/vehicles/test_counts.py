import pytest

from scrapline.models import Stage, VehicleTotals
from tests.factories.orders import post_cancellation, post_hold, reopen_and_convert
from tests.factories.vehicles import create_vehicle
from tests.factories.writes import build_write


async def fetch_counts(client, search=""):
    """Return the non-zero counts, those of the stages included."""
    counts = (await client.get("/vehicles/counts", params={"search": search})).json()
    counts |= {entry["stage"]: entry["vehicleCount"] for entry in counts.pop("stages")}
    return {name: count for name, count in counts.items() if count}


@pytest.mark.parametrize("search", ["", "3456"])
async def test_closed_count_reflects_a_closure_and_its_rollback(manager_client, yard_client, session, search):
    vehicle = await create_vehicle(session, stage=Stage.CLOSED)
    assert await fetch_counts(yard_client, search) == {"totalCount": 1, "closed": 1}

    rollback = build_write(expectedStage="closed", reason="Closed early")
    await manager_client.post(f"/vehicles/{vehicle.id}/rollback", json=rollback)

    assert await fetch_counts(yard_client, search) == {"totalCount": 1, "registration_cancelled": 1}


@pytest.mark.parametrize("search", ["", "3456"])
async def test_cancelled_and_repeated_orders_of_a_lead_count_once_each(manager_client, session, search):
    vehicle = await create_vehicle(session)
    await post_cancellation(manager_client, vehicle)
    assert await fetch_counts(manager_client, search) == {"totalCount": 1, "cancelledCount": 1}

    await reopen_and_convert(manager_client, vehicle.lead_id)

    assert await fetch_counts(manager_client, search) == {
        "totalCount": 2,
        "cancelledCount": 1,
        "pickup_scheduled": 1,
    }


async def test_concurrent_cancellations_are_both_counted(manager_client, session, send_concurrently):
    vehicles = [await create_vehicle(session) for _ in range(2)]

    await send_concurrently(
        [post_cancellation(manager_client, vehicle) for vehicle in vehicles], locked_model=VehicleTotals
    )

    assert await fetch_counts(manager_client) == {"totalCount": 2, "cancelledCount": 2}


async def test_search_narrows_the_held_unpaid_and_cancelled_counts(manager_client, session):
    await post_cancellation(manager_client, await create_vehicle(session, customer_name="Mohan Lal"))
    await post_hold(
        manager_client, await create_vehicle(session, customer_name="Sita", stage=Stage.COLLECTED)
    )

    assert await fetch_counts(manager_client, "mohan") == {"totalCount": 1, "cancelledCount": 1}
    assert await fetch_counts(manager_client, "sita") == {
        "totalCount": 1,
        "collected": 1,
        "heldCount": 1,
        "unpaidCount": 1,
    }


async def test_search_stops_counting_closed_vehicles_at_its_limit(manager_client, session, monkeypatch):
    monkeypatch.setattr("scrapline.vehicles.counts.MAX_CLOSED_MATCH_COUNT", 2)
    for _ in range(3):
        await create_vehicle(session, stage=Stage.CLOSED)

    counts = await fetch_counts(manager_client, "3456")

    assert counts == {"totalCount": 2, "closed": 2, "isClosedCountPartial": True}
