import pytest
from sqlalchemy import select

from scrapline.models import Notification
from tests.factories.tasks import create_task


@pytest.fixture
async def task(session, agent, telecaller):
    return await create_task(session, assignee=agent, creator=telecaller)


@pytest.fixture
def list_notified_user_ids(session):
    async def list_notified_user_ids(kind):
        return sorted(await session.scalars(select(Notification.user_id).where(Notification.kind == kind)))

    return list_notified_user_ids
