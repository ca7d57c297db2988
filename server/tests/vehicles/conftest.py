import pytest

from scrapline.models import Stage
from tests.factories.vehicles import create_vehicle


@pytest.fixture
async def vehicle(session):
    return await create_vehicle(session, stage=Stage.DOCUMENTS_VERIFIED)
