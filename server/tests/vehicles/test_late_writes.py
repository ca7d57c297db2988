"""A queued move or correction arrives after a colleague's decision."""

from datetime import timedelta

import pytest

from scrapline.models import Role, Stage
from tests.factories.stages import build_stage_move, post_correction, post_rollback
from tests.factories.users import create_user
from tests.factories.vehicles import create_vehicle
from tests.responses import get_error
from tests.times import NOW

ONE_HOUR_MS = 3_600_000
SEEN_STATES = [{"expectedRevision": 0}, {"ageMs": ONE_HOUR_MS}]


@pytest.fixture
async def vehicle(session):
    return await create_vehicle(
        session, stage=Stage.RECEIVED_AT_YARD, stage_entered_at=NOW - timedelta(days=1)
    )


async def post_receipt(client, vehicle, **fields):
    stage_move = build_stage_move(expected_stage="collected", weightKg=900, **fields)
    return await client.post(f"/vehicles/{vehicle.id}/stage", json=stage_move)


@pytest.mark.parametrize("seen_state", SEEN_STATES)
async def test_move_that_was_made_and_undone_meanwhile_is_rejected(
    yard_client, manager_client, vehicle, seen_state
):
    await post_rollback(manager_client, vehicle, "received_at_yard")

    response = await post_receipt(yard_client, vehicle, **seen_state)

    assert (response.status_code, response.json()["currentStage"]) == (409, "collected")


async def test_move_made_after_seeing_the_rollback_is_applied(yard_client, manager_client, vehicle):
    revision = (await post_rollback(manager_client, vehicle, "received_at_yard")).json()["revision"]

    assert (await post_receipt(yard_client, vehicle, expectedRevision=revision)).json()[
        "stage"
    ] == "received_at_yard"


@pytest.mark.parametrize("seen_state", SEEN_STATES)
async def test_correction_of_an_undone_record_is_rejected(yard_client, manager_client, vehicle, seen_state):
    await post_rollback(manager_client, vehicle, "received_at_yard")
    await post_receipt(manager_client, vehicle)

    response = await post_correction(yard_client, vehicle, "received_at_yard", weightKg=950, **seen_state)

    assert get_error(response) == (409, "stage_conflict")


async def test_correction_ignores_the_rollback_of_a_later_stage(session, yard_client, manager_client):
    vehicle = await create_vehicle(session, stage=Stage.DOCUMENTS_VERIFIED)
    await post_rollback(manager_client, vehicle, "documents_verified")

    response = await post_correction(
        yard_client, vehicle, "received_at_yard", weightKg=950, expectedRevision=0
    )

    assert response.json()["evidence"][-1]["values"]["weightKg"] == 950


async def test_correction_typed_before_a_colleagues_is_rejected(
    yard_client, manager_client, manager, vehicle
):
    await post_correction(manager_client, vehicle, "received_at_yard", weightKg=910)

    error = (
        await post_correction(yard_client, vehicle, "received_at_yard", weightKg=950, ageMs=ONE_HOUR_MS)
    ).json()

    assert (error["code"], error["changedByName"]) == ("correction_conflict", manager.name)


async def test_checklist_changes_keep_the_other_answers(session, yard_client):
    vehicle = await create_vehicle(session, stage=Stage.DISMANTLED)
    await post_correction(yard_client, vehicle, "dismantled", checklistChanges={"glass": "recycled"})

    response = await post_correction(
        yard_client, vehicle, "dismantled", checklistChanges={"body_steel": None}
    )

    assert response.json()["evidence"][-1]["checklist"] == [{"item": "glass", "answer": "recycled"}]


async def test_removing_the_last_checklist_answer_is_rejected(session, yard_client):
    vehicle = await create_vehicle(session, stage=Stage.DISMANTLED)

    response = await post_correction(
        yard_client, vehicle, "dismantled", checklistChanges={"body_steel": None}
    )

    assert get_error(response) == (422, "requirements_not_met")


async def test_corrections_of_different_checklist_items_are_both_kept(session, yard_client, create_client):
    vehicle = await create_vehicle(session, stage=Stage.DEPOLLUTED, stage_entered_at=NOW - timedelta(days=1))
    colleague_client = await create_client(await create_user(session, role=Role.YARD))
    await post_correction(colleague_client, vehicle, "depolluted", checklistChanges={"airbags": "removed"})

    response = await post_correction(
        yard_client, vehicle, "depolluted", checklistChanges={"oil": "not_applicable"}, ageMs=3_600_000
    )

    answers = {entry["item"]: entry["answer"] for entry in response.json()["evidence"][-1]["checklist"]}
    assert (answers["airbags"], answers["oil"]) == ("removed", "not_applicable")
