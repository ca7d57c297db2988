from scrapline.notifications.jobs import deliver_due_pushes
from tests.factories.notifications import create_notification

SETTING_PATH = "/notification-settings/follow_up_due"


async def test_disabled_kind_is_delivered_to_the_inbox_without_a_push(
    session, agent, agent_client, job_context
):
    await agent_client.put(SETTING_PATH, json={"isEnabled": False})
    await create_notification(session, agent)

    await deliver_due_pushes(job_context)

    assert not job_context.push_gateway.pushes
    assert (await agent_client.get("/pushes/pending")).json() == []
    assert len((await agent_client.get("/notifications")).json()["items"]) == 1


async def test_kind_that_is_enabled_again_is_pushed(session, agent, agent_client, job_context):
    await agent_client.put(SETTING_PATH, json={"isEnabled": False})
    await agent_client.put(SETTING_PATH, json={"isEnabled": True})
    await create_notification(session, agent)

    await deliver_due_pushes(job_context)

    assert len(job_context.push_gateway.pushes) == 1


async def test_settings_list_the_kinds_that_the_role_can_receive(yard_client):
    await yard_client.put(SETTING_PATH, json={"isEnabled": False})

    response = await yard_client.get("/notification-settings")

    assert response.json() == [
        {"kind": "hand_off", "isEnabled": True},
        {"kind": "follow_up_due", "isEnabled": False},
        {"kind": "lead_assigned", "isEnabled": True},
        {"kind": "mention", "isEnabled": True},
        {"kind": "task_assigned", "isEnabled": True},
    ]
