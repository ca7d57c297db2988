import shutil
from contextlib import AsyncExitStack, closing

import pytest

from tests.factories.vehicles import create_vehicle
from tests.faults.server_process import ServerProcess


@pytest.fixture(scope="module")
def module_server(app, settings, tmp_path_factory):
    """The tests of a module share the process until one of them kills it."""
    with closing(ServerProcess(settings, tmp_path_factory.mktemp("server"))) as server:
        yield server


@pytest.fixture
async def server(module_server):
    """A running server with an empty media directory."""
    shutil.rmtree(module_server.media_directory)
    module_server.media_directory.mkdir()
    if not module_server.is_running:
        await module_server.start()
    yield module_server
    module_server.flush_log()


@pytest.fixture
async def create_client(server, create_tokens):
    """Directs `manager_client` and the other client fixtures to `server`."""
    async with AsyncExitStack() as exit_stack:

        async def create_client(user):
            headers = {"Authorization": f"Bearer {(await create_tokens(user)).access_token}"} if user else {}
            return await exit_stack.enter_async_context(server.create_client(headers=headers))

        yield create_client


@pytest.fixture
async def vehicle(session):
    return await create_vehicle(session)
