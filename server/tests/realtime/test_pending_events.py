from contextlib import suppress

from scrapline.realtime.events import ALL_USERS, CustomerErasedEvent, InboxChangedEvent, publish_event
from tests.sockets import receive_committed_event_types


async def test_savepoint_rollback_discards_only_its_own_events(connect_user, session, agent):
    socket = await connect_user(agent)
    publish_event(session, InboxChangedEvent(), ALL_USERS)

    with suppress(TimeoutError):
        async with session.begin_nested():
            publish_event(session, CustomerErasedEvent(), ALL_USERS)
            raise TimeoutError

    assert await receive_committed_event_types(socket, session) == {"inbox.changed"}


async def test_rollback_discards_the_events_of_a_released_savepoint(connect_user, session, agent):
    socket = await connect_user(agent)
    async with session.begin_nested():
        publish_event(session, InboxChangedEvent(), ALL_USERS)

    await session.rollback()

    assert await receive_committed_event_types(socket, session) == set()
