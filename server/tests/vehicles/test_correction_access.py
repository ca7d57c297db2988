import pytest

from scrapline.models import Media, Role, Stage
from tests.factories.media import create_media_ids
from tests.factories.persistence import load_entity
from tests.factories.stages import post_correction
from tests.factories.vehicles import create_vehicle
from tests.responses import get_error


async def replace_registration_document(client, session, vehicle):
    old_document = await load_entity(session, Media, category="registration_document")
    new_ids = await create_media_ids(session, vehicle, ["registration_document"])
    return await post_correction(
        client, vehicle, "collected", mediaIds=new_ids, supersededMediaIds=[str(old_document.id)]
    )


@pytest.mark.parametrize(
    ("stage", "expected_code"),
    [(Stage.DOCUMENTS_VERIFIED, "documents_locked"), (Stage.CLOSED, "vehicle_closed")],
)
async def test_agent_cannot_replace_a_verified_document(session, agent_client, agent, stage, expected_code):
    vehicle = await create_vehicle(session, stage=stage, agent=agent)

    assert get_error(await replace_registration_document(agent_client, session, vehicle)) == (
        403,
        expected_code,
    )


async def test_manager_cannot_replace_a_verified_document(session, manager_client):
    vehicle = await create_vehicle(session, stage=Stage.CLOSED)

    assert get_error(await replace_registration_document(manager_client, session, vehicle)) == (
        403,
        "documents_locked",
    )


async def test_compliance_replaces_a_verified_document(session, compliance_client):
    vehicle = await create_vehicle(session, stage=Stage.DOCUMENTS_VERIFIED)

    response = await replace_registration_document(compliance_client, session, vehicle)

    assert response.json()["evidence"][0]["isCorrected"] is True


async def test_yard_cannot_correct_a_closed_vehicle(session, yard_client):
    vehicle = await create_vehicle(session, stage=Stage.CLOSED)

    assert get_error(await post_correction(yard_client, vehicle, "received_at_yard", weightKg=950)) == (
        403,
        "vehicle_closed",
    )


@pytest.mark.parametrize("role", [Role.COMPLIANCE, Role.MANAGER])
async def test_compliance_and_managers_correct_a_yard_stage_after_closing(session, role_client):
    vehicle = await create_vehicle(session, stage=Stage.CLOSED)

    response = await post_correction(
        role_client, vehicle, "depolluted", checklistChanges={"airbags": "removed"}
    )

    assert {"item": "airbags", "answer": "removed"} in response.json()["evidence"][3]["checklist"]
