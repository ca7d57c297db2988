"""Writes one vehicle's advances, rollbacks and corrections."""

from dev.seed.context import SeedContext
from dev.seed.conversions import SeededVehicle
from dev.seed.evidence import build_checklist, choose_samples, generate_stage_fields, generate_stage_note
from dev.seed.media import add_media_rows
from dev.seed.vehicle_files import add_file_evidence
from scrapline.models import Role, Stage, User
from scrapline.vehicles.corrections import correct_stage
from scrapline.vehicles.moves import advance_stage, roll_back_stage
from scrapline.vehicles.schemas import StageCorrection, StageMove, StageRollback
from scrapline.vehicles.stages import PREVIOUS_STAGES

ROLLBACK_REASONS = {
    Stage.DOCUMENTS_VERIFIED: "Name on the ID does not match the RC. Please check again.",
    Stage.DEPOLLUTED: "There is still coolant in the radiator. Drain it before dismantling.",
}


async def seed_advance(
    context: SeedContext, vehicle: SeededVehicle, stage: Stage, user: User, age_hours: float
) -> None:
    samples = choose_samples(context.random, stage, vehicle.lead.car)
    async with context.simulate_request(age_hours) as now:
        stage_move = StageMove(
            id=context.generate_id(),
            expected_stage=PREVIOUS_STAGES[stage],
            media_ids=add_media_rows(context, samples, vehicle_id=vehicle.id, user=user, now=now),
            checklist=build_checklist(stage, vehicle.lead.car),
            note=generate_stage_note(context.random, stage),
            **generate_stage_fields(context.random, stage, vehicle.lead),
        )
        add_file_evidence(context, vehicle.id, stage_move, user=user, now=now)
        await advance_stage(
            context.session,
            vehicle_id=vehicle.id,
            stage_move=stage_move,
            user=user,
            timezone=context.settings.business_timezone,
            now=now,
        )


async def seed_rollback(context: SeedContext, vehicle: SeededVehicle, stage: Stage, age_hours: float) -> None:
    rollback = StageRollback(id=context.generate_id(), expected_stage=stage, reason=ROLLBACK_REASONS[stage])
    manager = context.choose_user(Role.MANAGER)
    async with context.simulate_request(age_hours) as now:
        await roll_back_stage(
            context.session,
            vehicle_id=vehicle.id,
            rollback=rollback,
            user=manager,
            settings=context.settings,
            now=now,
        )


async def seed_weight_correction(
    context: SeedContext, vehicle: SeededVehicle, user: User, age_hours: float
) -> None:
    correction = StageCorrection(
        id=context.generate_id(),
        stage=Stage.RECEIVED_AT_YARD,
        weight_kg=vehicle.lead.car.weight_kg - 45,
        reason="The first weight included the towing dolly.",
    )
    async with context.simulate_request(age_hours) as now:
        await correct_stage(context.session, vehicle_id=vehicle.id, correction=correction, user=user, now=now)
