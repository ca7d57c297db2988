import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import func, select, text
from sqlalchemy.exc import DBAPIError

from scrapline.core.database import POOL_SIZE, begin_single_transaction, describe_database_outage
from scrapline.core.write_limiter import MAX_WRITES_PER_TARGET
from scrapline.leads.follow_up_jobs import assign_due_follow_ups
from scrapline.models import Lead, Notification, Task
from tests.applications import open_application
from tests.database_proxy import run_database_proxy
from tests.factories.interactions import build_interaction_create
from tests.factories.leads import create_lead
from tests.factories.persistence import load_entity
from tests.factories.tasks import create_follow_up_task
from tests.locks import wait_until_blocked
from tests.responses import get_error
from tests.times import NOW

RETRY_COUNT = 45
BUSY = (409, "record_busy")
UNAVAILABLE = (503, "database_unavailable")


@pytest.fixture
async def locked_lead(session, manager_client, telecaller_client):
    """The clients are created first, because their commits would release the lock."""
    lead = await create_lead(session)
    await create_lead(session)
    await session.execute(select(Lead).where(Lead.id == lead.id).with_for_update())
    return lead


@pytest.fixture
async def proxy(settings):
    async with run_database_proxy(settings.database_url) as proxy:
        yield proxy


@pytest.fixture
async def proxied_client(settings, proxy, manager_client):
    overrides = {"database_url": proxy.url, "database_timeout_seconds": 2}
    async with open_application(settings, headers=manager_client.headers, **overrides) as client:
        (await client.get("/me")).raise_for_status()
        yield client


def send_retries(client, lead):
    body = build_interaction_create()
    return asyncio.gather(
        *(client.post(f"/leads/{lead.id}/interactions", json=body) for _ in range(RETRY_COUNT))
    )


async def test_retries_on_a_locked_record_fail_while_the_lock_is_held(manager_client, locked_lead):
    responses = await send_retries(manager_client, locked_lead)

    assert set(map(get_error, responses)) == {BUSY}


async def test_retries_on_a_locked_record_do_not_delay_another_record(
    settings, session, manager_client, telecaller_client, locked_lead
):
    other_lead_id = await session.scalar(select(Lead.id).where(Lead.id != locked_lead.id))
    # With this timeout, a request that waited for a connection of the retries would not finish.
    async with open_application(
        settings, headers=manager_client.headers, database_timeout_seconds=300
    ) as client:
        retries = send_retries(client, locked_lead)
        await wait_until_blocked(session, connection_count=MAX_WRITES_PER_TARGET)

        response = await client.post(
            f"/leads/{other_lead_id}/interactions",
            json=build_interaction_create(),
            headers=telecaller_client.headers,
        )

        await session.commit()
        assert {response.status_code for response in (response, *await retries)} == {201}


async def test_locked_task_does_not_stop_the_follow_ups_of_other_leads(session, job_context):
    await create_follow_up_task(session, await create_lead(session, created_at=NOW - timedelta(hours=3)))
    later_lead = await create_lead(session, created_at=NOW - timedelta(hours=2))
    await session.execute(select(Task).with_for_update())

    await assign_due_follow_ups(job_context)

    assert (await load_entity(session, Notification)).lead_id == later_lead.id


async def test_swapping_the_phones_of_two_leads_returns_no_server_error(session, manager_client):
    first_lead, second_lead = await create_lead(session), await create_lead(session)
    # Each request then holds the customer of its new phone, and next needs the customer of its old one.
    await session.execute(text("LOCK leads IN SHARE MODE"))
    responses = asyncio.gather(
        manager_client.patch(f"/leads/{first_lead.id}", json={"phone": second_lead.phone}),
        manager_client.patch(f"/leads/{second_lead.id}", json={"phone": first_lead.phone}),
    )
    await wait_until_blocked(session, connection_count=2)

    await session.commit()

    assert set(map(get_error, await responses)) - {BUSY} == {(200, None)}


async def test_slow_statement_is_cancelled_and_counts_as_an_outage(settings):
    with pytest.raises(DBAPIError, match="statement timeout") as error_info:
        async with begin_single_transaction(settings.database_url, timeout_seconds=2) as session:
            await session.execute(select(func.pg_sleep(60)))

    assert describe_database_outage(error_info.value).startswith("sqlstate=57014")


async def test_every_request_to_a_silent_database_returns_503(proxy, proxied_client):
    proxy.is_forwarding.clear()

    # One request has the open connection, some wait for a new one, and the others wait for the pool.
    responses = await asyncio.gather(*(proxied_client.get(path) for path in ["/me", "/ready"] * POOL_SIZE))

    assert set(map(get_error, responses)) == {UNAVAILABLE}


async def test_request_succeeds_once_a_silent_database_responds_again(proxy, proxied_client):
    proxy.is_forwarding.clear()
    await proxied_client.get("/me")

    proxy.is_forwarding.set()

    assert (await proxied_client.get("/me")).json()["role"] == "manager"
