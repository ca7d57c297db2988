import asyncio
import socket
from contextlib import AsyncExitStack
from dataclasses import replace
from uuid import uuid4

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import text

from dev.clock import AdjustableClock
from dev.data_reset import create_data_resetter
from dev.database import prepare_database
from dev.push_gateway import RecordingPushGateway
from dev.settings import build_dev_settings
from scrapline.auth.service import create_device_session
from scrapline.main import create_app
from scrapline.models import Role
from tests.factories.pickups import get_locality
from tests.factories.users import create_user
from tests.locks import wait_until_blocked
from tests.times import NOW


@pytest.fixture(scope="session")
def settings(tmp_path_factory, worker_id):
    """Each pytest-xdist worker has its own database. `worker_id` is "master" in a serial run."""
    database_suffix = "_test" if worker_id == "master" else f"_test_{worker_id}"
    media_directory = tmp_path_factory.mktemp("media")
    return build_dev_settings(database_suffix).model_copy(update={"media_directory": media_directory})


@pytest.fixture(scope="session")
def clock():
    return AdjustableClock(NOW)


@pytest.fixture(scope="session")
async def app(settings, clock):
    """The application without its lifespan, so that no job runs unless a test calls it."""
    await prepare_database(settings.database_url, drop_existing=True)
    app = create_app(settings, clock, RecordingPushGateway())
    yield app
    await app.state.context.close_connections()


@pytest.fixture(scope="session")
async def reset_data(app):
    return await create_data_resetter(app.state.context.session_factory)


@pytest.fixture(autouse=True)
async def isolate_test(reset_data, clock):
    clock.current_time = NOW
    await reset_data()


@pytest.fixture
def unreachable_database_url():
    """A bound port without a listener rejects connections, as a stopped PostgreSQL does."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield f"postgresql://127.0.0.1:{bound_socket.getsockname()[1]}/scrapline"


@pytest.fixture
def job_context(app):
    """The argument of a job, with a push gateway that has recorded nothing."""
    return replace(app.state.context, push_gateway=RecordingPushGateway())


@pytest.fixture
async def session(app):
    async with app.state.context.session_factory() as session:
        yield session


@pytest.fixture
def create_tokens(session, settings, clock):
    async def create_tokens(user):
        tokens = await create_device_session(
            session, user=user, device_id=str(uuid4()), settings=settings, now=clock.now()
        )
        await session.commit()
        return tokens

    return create_tokens


@pytest.fixture
async def create_client(app, create_tokens):
    """Return a function that creates an HTTP client, signed in as `user` unless that is None."""
    async with AsyncExitStack() as exit_stack:

        async def create_client(user):
            client = AsyncClient(transport=ASGITransport(app), base_url="http://testserver")
            if user:
                tokens = await create_tokens(user)
                client.headers["Authorization"] = f"Bearer {tokens.access_token}"
            return await exit_stack.enter_async_context(client)

        yield create_client


@pytest.fixture
async def anonymous_client(create_client):
    return await create_client(None)


@pytest.fixture
async def telecaller(session):
    return await create_user(session, role=Role.TELECALLER, name="Priya Nair")


@pytest.fixture
async def telecaller_client(create_client, telecaller):
    return await create_client(telecaller)


@pytest.fixture
async def agent(session):
    return await create_user(session, role=Role.AGENT, name="Imran Khan")


@pytest.fixture
async def agent_client(create_client, agent):
    return await create_client(agent)


@pytest.fixture
async def yard_operator(session):
    return await create_user(session, role=Role.YARD, name="Suresh Pal")


@pytest.fixture
async def yard_client(create_client, yard_operator):
    return await create_client(yard_operator)


@pytest.fixture
async def compliance_officer(session):
    return await create_user(session, role=Role.COMPLIANCE, name="Kavita Rao")


@pytest.fixture
async def compliance_client(create_client, compliance_officer):
    return await create_client(compliance_officer)


@pytest.fixture
async def manager(session):
    return await create_user(session, role=Role.MANAGER, name="Vikram Sethi")


@pytest.fixture
async def manager_client(create_client, manager):
    return await create_client(manager)


@pytest.fixture
async def admin(session):
    return await create_user(session, role=Role.ADMIN, name="Anita Menon")


@pytest.fixture
async def admin_client(create_client, admin):
    return await create_client(admin)


@pytest.fixture
async def role_client(create_client, session, role):
    """A client of a new user with the `role` that the test is parametrized with."""
    return await create_client(await create_user(session, role=role))


@pytest.fixture
async def locality(session):
    return await get_locality(session)


@pytest.fixture
def send_concurrently(session):
    """Return a function that blocks all `requests` on a table lock, so that their transactions overlap."""

    async def send_concurrently(requests, *, locked_model):
        await session.execute(text(f"LOCK {locked_model.__tablename__} IN EXCLUSIVE MODE"))
        responses = asyncio.gather(*requests)
        await wait_until_blocked(session, connection_count=len(requests))
        await session.commit()
        return await responses

    return send_concurrently
