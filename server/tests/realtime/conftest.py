"""Sockets connect to their own worker and HTTP clients to `app`, so every event crosses two instances."""

import asyncio
import socket
from contextlib import AsyncExitStack

import pytest
import uvicorn
from websockets.asyncio.client import connect

from scrapline.main import create_app
from scrapline.notifications.gateway import WebSocketPushGateway
from tests.sockets import authenticate_socket


@pytest.fixture
def job_interval_seconds():
    return 3600


@pytest.fixture
async def worker_url(app, settings, clock, job_interval_seconds):
    worker_settings = settings.model_copy(update={"job_interval_seconds": job_interval_seconds})
    worker = create_app(worker_settings, clock, WebSocketPushGateway())
    server = uvicorn.Server(uvicorn.Config(worker, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        server_task = asyncio.create_task(server.serve([server_socket]))
        yield f"ws://127.0.0.1:{server_socket.getsockname()[1]}/events"
        server.should_exit = True
        await server_task


@pytest.fixture
async def open_socket(worker_url):
    async with AsyncExitStack() as exit_stack:

        async def open_socket(first_frame=None):
            client_socket = await exit_stack.enter_async_context(connect(worker_url, proxy=None))
            if first_frame is not None:
                await client_socket.send(first_frame)
            return client_socket

        yield open_socket


@pytest.fixture
def connect_user(open_socket, create_tokens):
    """Return a function that opens a socket and waits for the server to accept its token."""

    async def connect_user(user, tokens=None):
        client_socket = await open_socket()
        await authenticate_socket(client_socket, tokens or await create_tokens(user))
        return client_socket

    return connect_user
