import pytest

from scrapline.models import Role, Stage
from scrapline.notifications.jobs import deliver_due_pushes
from tests.factories.handovers import post_drop_off
from tests.factories.vehicles import create_vehicle


async def list_hand_offs(client):
    return [
        item for item in (await client.get("/notifications")).json()["items"] if item["kind"] == "hand_off"
    ]


@pytest.mark.parametrize(
    ("role", "expected_stages"),
    [
        (Role.YARD, {"collected", "documents_verified"}),
        (Role.COMPLIANCE, {"received_at_yard", "dismantled"}),
        (Role.TELECALLER, set()),
        (Role.MANAGER, set()),
    ],
)
async def test_role_is_notified_when_the_next_stage_becomes_its_work(role_client, session, expected_stages):
    await create_vehicle(session, stage=Stage.CLOSED)

    assert {item["stage"] for item in await list_hand_offs(role_client)} == expected_stages


async def test_owner_is_notified_of_the_collection_and_the_certificate(
    telecaller_client, session, telecaller
):
    vehicle = await create_vehicle(session, stage=Stage.CLOSED, owner=telecaller)

    hand_offs = await list_hand_offs(telecaller_client)

    assert {item["stage"]: item["vehicleId"] for item in hand_offs} == dict.fromkeys(
        ["collected", "certificate_issued"], str(vehicle.id)
    )


async def test_hand_off_is_read_once_a_colleague_has_done_the_work(yard_client, session):
    await create_vehicle(session, stage=Stage.DOCUMENTS_VERIFIED)

    assert [item["stage"] for item in await list_hand_offs(yard_client) if not item["readAt"]] == [
        "documents_verified"
    ]


async def test_opening_the_vehicle_reads_its_hand_off(yard_client, session):
    vehicle = await create_vehicle(session, stage=Stage.COLLECTED)

    await yard_client.post("/notifications/read", json={"itemId": str(vehicle.id)})

    assert [item["readAt"] is not None for item in await list_hand_offs(yard_client)] == [True]


async def test_drop_off_notifies_the_yard(manager_client, yard_client, session):
    await post_drop_off(manager_client, await create_vehicle(session))

    assert [item["stage"] for item in await list_hand_offs(yard_client)] == ["pickup_scheduled"]


@pytest.mark.parametrize("is_enabled", [True, False])
async def test_setting_controls_the_push(yard_client, session, job_context, is_enabled):
    await yard_client.put("/notification-settings/hand_off", json={"isEnabled": is_enabled})
    await create_vehicle(session, stage=Stage.COLLECTED)

    await deliver_due_pushes(job_context)

    assert bool((await yard_client.get("/pushes/pending")).json()) == is_enabled
