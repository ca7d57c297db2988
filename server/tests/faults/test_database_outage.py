import asyncio
from contextlib import AsyncExitStack, asynccontextmanager
from datetime import timedelta
from uuid import uuid4

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import make_url, select, text
from websockets.asyncio.client import connect

from dev.push_gateway import RecordingPushGateway
from scrapline.backups.databases import connect_to_maintenance_database
from scrapline.main import create_app
from scrapline.models import Lead, Notification, PushStatus, Task
from tests.connections import drop_database_connections
from tests.factories.accounts import log_in
from tests.factories.leads import build_lead_create, create_lead
from tests.factories.media import upload_media
from tests.factories.media_files import build_image
from tests.factories.persistence import count_rows
from tests.faults.raw_requests import open_request
from tests.locks import wait_until_blocked
from tests.polling import wait_until
from tests.responses import get_error
from tests.sockets import authenticate_socket, receive_event, wait_for_close_code
from tests.times import NOW

UNAVAILABLE = (503, "database_unavailable")


@asynccontextmanager
async def reject_connections(session, settings):
    """Close the test database to everything but the current transaction of `session`."""
    await session.connection()
    async with connect_to_maintenance_database(settings.database_url) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(make_url(settings.database_url).database)
        await connection.execute(text(f"ALTER DATABASE {quoted_name} ALLOW_CONNECTIONS false"))
        try:
            await drop_database_connections(session)
            yield
        finally:
            await connection.execute(text(f"ALTER DATABASE {quoted_name} ALLOW_CONNECTIONS true"))


@pytest.fixture
async def connect_user(server, create_tokens):
    async with AsyncExitStack() as exit_stack:

        async def connect_user(user):
            socket_url = f"{server.url.replace('http', 'ws')}/events"
            client_socket = await exit_stack.enter_async_context(connect(socket_url, proxy=None))
            await authenticate_socket(client_socket, await create_tokens(user))
            return client_socket

        yield connect_user


async def test_write_that_loses_its_connection_returns_503_and_is_applied_once_when_resent(
    session, agent_client
):
    lead_create = build_lead_create()
    await session.execute(text("LOCK leads IN SHARE MODE"))
    request_task = asyncio.create_task(agent_client.post("/leads", json=lead_create))
    await wait_until_blocked(session, connection_count=1)

    await drop_database_connections(session)
    await session.commit()
    # During this request, the server reads the EOF of each idle connection that it lost.
    await agent_client.get("/health")

    assert get_error(await request_task) == UNAVAILABLE
    assert (await agent_client.post("/leads", json=lead_create)).status_code == 201
    assert await count_rows(session, Lead) == 1


async def test_connections_dropped_under_load_cause_no_other_error(session, agent_client):
    results = set()

    async def send_requests():
        while not drop_task.done():
            results.add(get_error(await agent_client.post("/leads", json=build_lead_create())))
            results.add(get_error(await agent_client.get("/leads")))

    async def drop_repeatedly():
        for _ in range(3):
            await agent_client.get("/me")
            await drop_database_connections(session)

    drop_task = asyncio.create_task(drop_repeatedly())
    await asyncio.gather(drop_task, *(send_requests() for _ in range(4)))

    assert results <= {(200, None), (201, None), UNAVAILABLE}


async def test_requests_return_503_while_the_database_rejects_connections(
    session, settings, agent, agent_client, vehicle
):
    async with reject_connections(session, settings):
        responses = [
            await agent_client.get("/me"),
            await agent_client.post("/leads", json=build_lead_create()),
            await log_in(agent_client, agent),
            await agent_client.post("/auth/refresh", json={"refreshToken": "token"}),
            await upload_media(agent_client, vehicle, build_image()),
        ]

    assert {get_error(response) for response in responses} == {UNAVAILABLE}


async def test_outage_that_starts_during_an_upload_is_not_reported_as_a_storage_failure(
    server, session, settings, agent_client, vehicle
):
    fields = {"id": str(uuid4()), "vehicleId": str(vehicle.id), "category": "vehicle"}
    request = agent_client.build_request("POST", "/media", data=fields, files={"file": build_image()})

    async with open_request(request) as (reader, writer), reject_connections(session, settings):
        writer.write(request.read())
        response_bytes = await reader.read()

    assert b'"code":"database_unavailable"' in response_bytes


async def test_first_request_after_an_outage_succeeds(session, settings, agent_client):
    async with reject_connections(session, settings):
        await agent_client.get("/me")

    assert (await agent_client.get("/me")).json()["role"] == "agent"


async def test_request_returns_503_while_postgresql_is_stopped(settings, clock, unreachable_database_url):
    app_settings = settings.model_copy(update={"database_url": unreachable_database_url})
    app = create_app(app_settings, clock, RecordingPushGateway())

    async with AsyncClient(transport=ASGITransport(app), base_url="http://testserver") as client:
        response = await client.post("/auth/refresh", json={"refreshToken": "token"})

    assert get_error(response) == UNAVAILABLE


async def test_outage_tells_sockets_to_reconnect_and_refetch(session, settings, connect_user, agent):
    client_socket = await connect_user(agent)

    async with reject_connections(session, settings):
        assert await wait_for_close_code(client_socket) == 1013


async def test_events_resume_after_an_outage(server, session, settings, connect_user, agent, agent_client):
    async with reject_connections(session, settings):
        await server.wait_for_log("after DatabaseConnectionError")
    client_socket = await connect_user(agent)

    response = await agent_client.post("/leads", json=build_lead_create())

    assert (await receive_event(client_socket, "lead.changed"))["leadId"] == response.json()["id"]


async def test_follow_up_that_falls_due_during_an_outage_is_assigned_and_pushed_once(
    server, session, settings, agent
):
    async with reject_connections(session, settings):
        await create_lead(session, owner=agent, created_at=NOW - timedelta(hours=2))
        for job_name in ("assign_due_follow_ups", "deliver_due_pushes"):
            await server.wait_for_log(f"job {job_name}")

    await wait_until(lambda: session.scalar(select(Notification.push_status == PushStatus.SENT)))

    assert (await count_rows(session, Task), await count_rows(session, Notification)) == (1, 1)
