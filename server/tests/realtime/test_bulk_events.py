from tests.factories.bulk_work import post_assignment
from tests.factories.leads import create_lead
from tests.factories.tasks import create_follow_up_task
from tests.sockets import receive_committed_event_types


async def test_bulk_assignment_sends_no_event_for_each_lead_or_task(
    connect_user, session, agent, manager_client
):
    lead = await create_lead(session)
    await create_follow_up_task(session, lead)
    socket = await connect_user(agent)

    await post_assignment(manager_client, [lead], [agent])

    assert await receive_committed_event_types(socket, session) == {
        "work.changed",
        "schedule.changed",
        "inbox.changed",
    }
