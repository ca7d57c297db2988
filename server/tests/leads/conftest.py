from datetime import timedelta

import pytest
from sqlalchemy import select

from scrapline.models import Lead
from tests.factories.interactions import build_interaction_create
from tests.factories.leads import create_lead
from tests.times import NOW


@pytest.fixture
async def lead(session, telecaller):
    return await create_lead(session, owner=telecaller, created_at=NOW - timedelta(days=7))


@pytest.fixture
def log_interaction(telecaller_client, lead):
    """Return a function that logs an interaction on `lead` and returns its id."""

    async def log_interaction(**fields):
        response = await telecaller_client.post(
            f"/leads/{lead.id}/interactions", json=build_interaction_create(**fields)
        )
        return response.raise_for_status().json()["id"]

    return log_interaction


@pytest.fixture
def get_follow_up_time(session, lead):
    async def get_follow_up_time():
        return await session.scalar(select(Lead.next_follow_up_at).where(Lead.id == lead.id))

    return get_follow_up_time
