import pytest

from scrapline.notifications.jobs import deliver_due_pushes
from tests.factories.notifications import create_notification
from tests.factories.tasks import create_task
from tests.times import NOW


@pytest.mark.parametrize(
    ("task_values", "subject", "expected_body"),
    [
        ({"kind": "rebooking"}, "DL3CAB4821", "Rebook pickup for DL3CAB4821"),
        ({"kind": "follow_up"}, "Ramesh Gupta", "Follow up with Ramesh Gupta"),
        ({"erased_at": NOW}, "", "Task about an erased customer"),
        ({}, "[urgent] Call the bank", "[urgent] Call the bank"),
    ],
)
async def test_push_body_is_worded_from_the_task(
    session, agent, job_context, task_values, subject, expected_body
):
    task = await create_task(session, assignee=agent, **task_values)
    await create_notification(session, agent, subject=subject, task_id=task.id)

    await deliver_due_pushes(job_context)

    assert [push.body for push in job_context.push_gateway.pushes] == [expected_body]
