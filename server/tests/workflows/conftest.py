import pytest

from scrapline.models import Role
from tests.factories.leads import create_lead
from tests.factories.tasks import create_follow_up_task
from tests.factories.users import create_user
from tests.factories.vehicles import create_vehicle


@pytest.fixture
async def successor(session):
    return await create_user(session, role=Role.AGENT)


@pytest.fixture
async def agent_with_work(session, agent):
    await create_follow_up_task(session, await create_lead(session, owner=agent))
    await create_vehicle(session, agent=agent)
    return agent
