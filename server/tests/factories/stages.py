from uuid import uuid4

from scrapline.models import Stage
from scrapline.vehicles.stages import NEXT_STAGES
from tests.factories.media import create_media_ids
from tests.factories.pickups import build_location
from tests.factories.writes import build_write

REQUIRED_VALUES = {
    Stage.COLLECTED: {"location": build_location()},
    Stage.RECEIVED_AT_YARD: {"weightKg": 740},
    Stage.DEPOLLUTED: {
        "checklist": dict.fromkeys(["fuel", "oil", "coolant", "battery", "tyres", "refrigerant"], "removed")
    },
    Stage.DISMANTLED: {"checklist": {"body_steel": "recycled"}},
    Stage.REGISTRATION_CANCELLED: {"referenceNumber": "RTO/2026/118"},
}
REQUIRED_PHOTO_CATEGORIES = {
    Stage.COLLECTED: ["vehicle"] * 4 + ["registration_document"],
    Stage.DOCUMENTS_VERIFIED: ["owner_id", "ownership_proof"],
    Stage.DEPOLLUTED: ["depollution"],
    Stage.DISMANTLED: ["dismantling"],
}


def build_stage_move(*, expected_stage, **overrides):
    """Return a move without evidence."""
    return {"id": str(uuid4()), "expectedStage": expected_stage} | overrides


async def create_stage_move(session, vehicle, **overrides):
    """Create the photos that the vehicle's next stage requires, and return a move with complete evidence."""
    next_stage = NEXT_STAGES[vehicle.stage]
    media_ids = await create_media_ids(session, vehicle, REQUIRED_PHOTO_CATEGORIES.get(next_stage, []))
    evidence = REQUIRED_VALUES.get(next_stage, {}) | {"mediaIds": media_ids}
    if next_stage == Stage.CERTIFICATE_ISSUED:
        evidence["certificateNo"] = f"COD-{vehicle.id}"
    return build_stage_move(expected_stage=vehicle.stage, **evidence | overrides)


def build_rollback(*, expected_stage, **overrides):
    return {"id": str(uuid4()), "expectedStage": expected_stage, "reason": "Wrong vehicle"} | overrides


def build_correction(*, stage, **overrides):
    return {"id": str(uuid4()), "stage": stage, "reason": "Typing mistake"} | overrides


async def issue_certificate(client, vehicle, certificate_no, **overrides):
    stage_move = build_stage_move(expected_stage="dismantled", certificateNo=certificate_no, **overrides)
    return await client.post(f"/vehicles/{vehicle.id}/stage", json=stage_move)


async def post_evidence(client, vehicle, media_ids, **overrides):
    addition = build_write(stage="collected", mediaIds=media_ids) | overrides
    return await client.post(f"/vehicles/{vehicle.id}/evidence", json=addition)


async def post_rollback(client, vehicle, expected_stage):
    return await client.post(
        f"/vehicles/{vehicle.id}/rollback", json=build_rollback(expected_stage=expected_stage)
    )


async def post_correction(client, vehicle, stage, **overrides):
    return await client.post(
        f"/vehicles/{vehicle.id}/corrections", json=build_correction(stage=stage, **overrides)
    )
