from dataclasses import replace
from datetime import timedelta

from sqlalchemy import text

from dev.push_gateway import RecordingPushGateway
from scrapline.models import DeviceSession, Notification, PushStatus
from scrapline.notifications.jobs import deliver_due_pushes
from tests.factories.leads import create_lead
from tests.factories.notifications import create_notification
from tests.factories.persistence import load_entity
from tests.times import NOW


class FailingPushGateway(RecordingPushGateway):
    def __init__(self, failure_count):
        super().__init__()
        self.failure_count = failure_count
        self.attempt_count = 0

    async def send(self, session, **push):
        self.attempt_count += 1
        if self.attempt_count <= self.failure_count:
            await session.execute(text("SELECT 1 / 0"))
        await super().send(session, **push)


async def deliver_for_ten_minutes(job_context, gateway):
    for _ in range(10):
        await deliver_due_pushes(replace(job_context, push_gateway=gateway))
        job_context.clock.advance_by(timedelta(minutes=1))


async def list_pending_ids(client):
    return [push["id"] for push in (await client.get("/pushes/pending")).json()]


async def test_concurrent_workers_send_a_push_once(session, agent, job_context, send_concurrently):
    await create_notification(session, agent)

    await send_concurrently([deliver_due_pushes(job_context) for _ in range(3)], locked_model=Notification)

    pushes = [(push.user_id, push.title, push.body) for push in job_context.push_gateway.pushes]
    assert pushes == [(agent.id, "Follow-up due", "Ramesh Gupta")]


async def test_push_is_sent_by_its_third_retry(session, agent, job_context):
    await create_notification(session, agent)
    gateway = FailingPushGateway(failure_count=3)

    await deliver_for_ten_minutes(job_context, gateway)

    assert len(gateway.pushes) == 1


async def test_failing_push_is_retried_three_times_and_each_attempt_is_logged(
    session, agent, job_context, caplog
):
    notification = await create_notification(session, agent)
    gateway = FailingPushGateway(failure_count=10)

    await deliver_for_ten_minutes(job_context, gateway)

    assert gateway.attempt_count == 4
    assert caplog.messages == [
        f"push of notification id={notification.id} failed after attempt_count={count}"
        f", will_retry={count < 4}"
        for count in (1, 2, 3, 4)
    ]


async def test_failed_push_does_not_delay_the_next(session, agent, manager, job_context):
    await create_notification(session, agent, next_push_at=NOW - timedelta(seconds=1))
    await create_notification(session, manager)
    gateway = FailingPushGateway(failure_count=1)

    await deliver_due_pushes(replace(job_context, push_gateway=gateway))

    assert [push.user_id for push in gateway.pushes] == [manager.id]


async def test_push_sent_to_a_closed_app_stays_pending(session, agent, agent_client, job_context):
    notification = await create_notification(session, agent)

    await deliver_due_pushes(job_context)

    assert await list_pending_ids(agent_client) == [str(notification.id)]


async def test_acknowledged_push_is_not_pending(session, agent, agent_client):
    notification = await create_notification(session, agent, push_status=PushStatus.SENT)

    await agent_client.post("/pushes/acknowledge", json={"notificationIds": [str(notification.id)]})

    assert await list_pending_ids(agent_client) == []


async def test_another_user_cannot_acknowledge_a_push(session, agent, agent_client, admin_client):
    notification = await create_notification(session, agent, push_status=PushStatus.SENT)

    await admin_client.post("/pushes/acknowledge", json={"notificationIds": [str(notification.id)]})

    assert await list_pending_ids(agent_client) == [str(notification.id)]


async def test_read_notification_is_not_pending(session, agent, agent_client):
    await create_notification(session, agent, push_status=PushStatus.SENT, read_at=NOW)

    assert await list_pending_ids(agent_client) == []


async def test_push_token_is_stored_with_the_device_session(session, agent_client):
    await agent_client.put("/pushes/token", json={"token": "device-token"})

    assert (await load_entity(session, DeviceSession)).push_token == "device-token"


async def test_push_is_recorded_as_sent_while_its_lead_is_locked(session, agent, job_context):
    lead = await create_lead(session, owner=agent)
    await create_notification(session, agent, lead_id=lead.id)
    await session.refresh(lead, with_for_update=True)

    await deliver_due_pushes(job_context)

    assert (await load_entity(session, Notification)).push_status == PushStatus.SENT
