"""The rows are seeded once. The server rolls back every write, so each request reads the same rows."""

from contextlib import AsyncExitStack
from functools import cache

import pytest
import requests

from scrapline.auth.service import create_device_session
from scrapline.models import Role
from tests.factories.users import create_user
from tests.faults.fuzzing.operation_client import OperationClient
from tests.faults.fuzzing.valid_values import seed_valid_values
from tests.times import NOW

# The manager may call the most operations.
ROLES = sorted(Role, key=lambda role: (role != Role.MANAGER, role != Role.ADMIN))


@pytest.fixture
def isolate_test(module_server):
    """Replaces the fixture that deletes all rows before each test."""
    yield
    module_server.flush_log()


@pytest.fixture(scope="module")
async def create_operation_client(app, settings, reset_data, module_server):
    await reset_data()
    await module_server.start()
    users, clients, candidate_headers = {}, {}, []
    async with app.state.context.session_factory() as session, AsyncExitStack() as exit_stack:
        for role in ROLES:
            users[role] = await create_user(session, role=role, name=role.title())
            tokens = await create_device_session(
                session, user=users[role], device_id=role, settings=settings, now=NOW
            )
            headers = {
                "Authorization": f"Bearer {tokens.access_token}",
                "X-Intake-Key": settings.intake_key.get_secret_value(),
            }
            candidate_headers.append(headers)
            clients[role] = await exit_stack.enter_async_context(module_server.create_client(headers=headers))
        valid_values = await seed_valid_values(session, users, clients, tokens.refresh_token)
    await module_server.start(discard_writes=True)

    @cache
    def create_operation_client(operation):
        values = valid_values.get_values(operation.definition.raw["operationId"])
        client = OperationClient(operation, http_session, module_server.url, values)
        client.select_authorized_headers(candidate_headers)
        return client

    with requests.Session() as http_session:
        http_session.trust_env = False
        yield create_operation_client
