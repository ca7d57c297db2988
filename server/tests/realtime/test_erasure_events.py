from tests.factories.leads import create_lead
from tests.factories.notifications import create_notification
from tests.factories.tasks import create_follow_up_task
from tests.sockets import receive_committed_event_types


async def test_erasure_refreshes_the_lead_task_and_inbox_of_the_owner(
    connect_user, session, agent, admin_client
):
    lead = await create_lead(session, owner=agent)
    await create_follow_up_task(session, lead)
    await create_notification(session, agent, lead_id=lead.id)
    socket = await connect_user(agent)

    await admin_client.post(f"/customers/{lead.customer_id}/erase")

    assert await receive_committed_event_types(socket, session) >= {
        "lead.changed",
        "task.changed",
        "inbox.changed",
    }


async def test_erasure_is_delivered_to_a_user_who_cannot_see_the_lead(
    connect_user, session, agent, admin_client
):
    lead = await create_lead(session)
    socket = await connect_user(agent)

    await admin_client.post(f"/customers/{lead.customer_id}/erase")

    assert "customer.erased" in await receive_committed_event_types(socket, session)
