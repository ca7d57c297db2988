import pytest

from scrapline.notifications.jobs import deliver_due_pushes
from tests.factories.notifications import create_notification


@pytest.mark.parametrize(
    ("subject", "expected_body"),
    [
        ("[rebooking_task] DL3CAB4821", "Rebook pickup for DL3CAB4821"),
        ("[follow_up_task] Ramesh Gupta", "Follow up with Ramesh Gupta"),
        ("[erased_task]", "Task about an erased customer"),
        ("[urgent] Call the bank", "[urgent] Call the bank"),
    ],
)
async def test_push_body_has_no_text_code(session, agent, job_context, subject, expected_body):
    await create_notification(session, agent, subject=subject)

    await deliver_due_pushes(job_context)

    assert [push.body for push in job_context.push_gateway.pushes] == [expected_body]
