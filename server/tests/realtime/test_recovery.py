import json
from datetime import timedelta
from unittest.mock import patch

import pytest

from scrapline.core.database import DatabaseConnectionError
from scrapline.models import Task
from tests.connections import drop_database_connections
from tests.factories.leads import build_lead_create, create_lead
from tests.factories.persistence import count_rows
from tests.sockets import receive_event, wait_for_close_code


async def test_first_request_after_dropped_connections_succeeds(session, agent_client):
    await session.connection()
    await agent_client.get("/me")

    await drop_database_connections(session)

    assert (await agent_client.get("/me")).json()["role"] == "agent"


async def test_dropped_listener_tells_clients_to_reconnect(session, connect_user, agent):
    socket = await connect_user(agent)

    await drop_database_connections(session)

    assert await wait_for_close_code(socket) == 1013


async def test_events_resume_after_dropped_connections(session, connect_user, agent, agent_client):
    await connect_user(agent)
    await drop_database_connections(session)
    socket = await connect_user(agent)

    response = await agent_client.post("/leads", json=build_lead_create())

    assert (await receive_event(socket, "lead.changed"))["leadId"] == response.json()["id"]


@pytest.mark.parametrize("job_interval_seconds", [0.05])
async def test_scheduled_jobs_resume_after_dropped_connections(session, connect_user, agent, clock):
    await create_lead(session, owner=agent)
    await connect_user(agent)
    await drop_database_connections(session)
    socket = await connect_user(agent)

    clock.advance_by(timedelta(hours=1))

    await receive_event(socket, "push.sent")
    assert await count_rows(session, Task) == 1


async def test_outage_during_authentication_tells_the_client_to_reconnect(open_socket):
    error = DatabaseConnectionError("too many clients already")

    with patch("scrapline.realtime.connection.authenticate_access_token", side_effect=error):
        socket = await open_socket(json.dumps({"accessToken": "token"}))

        assert await wait_for_close_code(socket) == 1013
