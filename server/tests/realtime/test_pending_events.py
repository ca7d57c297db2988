from contextlib import suppress
from uuid import uuid4

from scrapline.auth.access import SALES_ROLES
from scrapline.intake.limits import MAX_OWNER_COUNT
from scrapline.realtime.events import (
    ALL_USERS,
    Audience,
    CustomerErasedEvent,
    InboxChangedEvent,
    LeadChangedEvent,
    publish_event,
)
from tests.sockets import receive_committed_event_types


async def test_savepoint_rollback_discards_only_its_own_events(connect_user, session, agent):
    socket = await connect_user(agent)
    await publish_event(session, InboxChangedEvent(), ALL_USERS)

    with suppress(TimeoutError):
        async with session.begin_nested():
            await publish_event(session, CustomerErasedEvent(), ALL_USERS)
            raise TimeoutError

    assert await receive_committed_event_types(socket, session) == {"inbox.changed"}


async def test_rollback_discards_the_events_of_a_released_savepoint(connect_user, session, agent):
    socket = await connect_user(agent)
    async with session.begin_nested():
        await publish_event(session, InboxChangedEvent(), ALL_USERS)

    await session.rollback()

    assert await receive_committed_event_types(socket, session) == set()


async def test_event_for_the_most_import_owners_fits_the_payload_limit(connect_user, session, agent):
    socket = await connect_user(agent)
    owner_ids = [*(uuid4() for _ in range(MAX_OWNER_COUNT - 1)), agent.id]

    await publish_event(
        session, LeadChangedEvent(lead_id=uuid4()), Audience(user_ids=owner_ids, roles=SALES_ROLES)
    )

    assert await receive_committed_event_types(socket, session) == {"lead.changed"}
