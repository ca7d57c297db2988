from datetime import timedelta

import pytest

from tests.factories.pickups import create_pickup
from tests.factories.vehicles import create_vehicle
from tests.times import NOW


@pytest.fixture
async def vehicle(session):
    return await create_vehicle(session, stage_entered_at=NOW - timedelta(days=1))


@pytest.fixture
async def pickup(session, vehicle, agent):
    return await create_pickup(session, vehicle, agent=agent)
