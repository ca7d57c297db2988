"""Papers, cut-outs and certificate copies. A few vehicles keep a gap, so that Missing records has work."""

from dataclasses import replace
from datetime import datetime
from random import Random
from uuid import UUID

from sqlalchemy import select

from dev.seed.cars import generate_identifier
from dev.seed.context import SeedContext
from dev.seed.media import add_media_rows
from scrapline.compliance.papers import update_lead_papers
from scrapline.compliance.schemas import PapersChanges
from scrapline.models import (
    HELD_VEHICLE_FILTER,
    UNCANCELLED_VEHICLE_FILTER,
    CertificateKind,
    CheckResult,
    MediaCategory,
    OrderRecord,
    OrderRecordKind,
    Paper,
    RegisterCheck,
    Role,
    SellerType,
    Stage,
    User,
    Vehicle,
)
from scrapline.vehicles.derived_columns import update_derived_columns
from scrapline.vehicles.loading import load_vehicles
from scrapline.vehicles.schemas import StageMove
from scrapline.vehicles.stages import NEXT_STAGES

GAP_SHARE = 0.03
ALL_CLEAR = dict.fromkeys(RegisterCheck, CheckResult.CLEAR)
BASIC_PAPERS = {Paper.ORIGINAL_RC: True, Paper.IDENTITY_PROOF: True}
OWNER_PAPERS = PapersChanges(seller_type=SellerType.OWNER, papers=BASIC_PAPERS, checks=ALL_CLEAR)
HEIR_PAPERS = PapersChanges(
    seller_type=SellerType.HEIR, registered_owner_name="Om Prakash", papers=BASIC_PAPERS, checks=ALL_CLEAR
)
LOAN_PAPERS = OWNER_PAPERS.model_copy(
    update={"checks": ALL_CLEAR | {RegisterCheck.LOAN: CheckResult.PROBLEM}}
)


def add_file_evidence(
    context: SeedContext, vehicle_id: UUID, stage_move: StageMove, *, user: User, now: datetime
) -> None:
    """Add the cut-out or the scrapping certificate's number to `stage_move`, if its stage takes one."""
    random = Random(stage_move.id.int)
    stage = NEXT_STAGES[stage_move.expected_stage]
    if random.random() < GAP_SHARE:
        return
    if stage == Stage.DISMANTLED:
        samples = {"chassis-cutout": MediaCategory.CHASSIS_CUTOUT}
        stage_move.media_ids += add_media_rows(
            replace(context, random=random), samples, vehicle_id=vehicle_id, user=user, now=now
        )
        stage_move.cutout_location = generate_identifier(random, "Rack %, box %#")
    if stage == Stage.CERTIFICATE_ISSUED:
        stage_move.scrapping_certificate_no = generate_identifier(random, "CVS-DL-%#######")


def add_certificate_copies(context: SeedContext, vehicle: Vehicle, certified_at: datetime) -> None:
    officer = context.choose_user(Role.COMPLIANCE)
    issue_times = {
        CertificateKind.DEPOSIT: vehicle.collected_at,
        CertificateKind.SCRAPPING: certified_at if vehicle.scrapping_certificate_no else None,
    }
    for kind, issued_at in issue_times.items():
        if issued_at and context.random.random() > GAP_SHARE / 2:
            samples = {"certificate-copy": MediaCategory.CERTIFICATE}
            [media_id] = add_media_rows(
                context, samples, vehicle_id=vehicle.id, user=officer, now=certified_at
            )
            record = OrderRecord(
                vehicle_id=vehicle.id,
                kind=OrderRecordKind.CERTIFICATE_DETAILS,
                user_id=officer.id,
                certificate_kind=kind,
                issue_date=issued_at.astimezone(context.settings.business_timezone).date(),
                copy_media_id=media_id,
                occurred_at=certified_at,
            )
            context.session.add(record)


async def seed_certificate_copies(context: SeedContext) -> None:
    """Write the rows in bulk, because a service call per copy would slow the seed."""
    async with context.simulate_request(age_hours=0):
        for vehicle in await context.session.scalars(select(Vehicle).order_by(Vehicle.created_at)):
            if vehicle.certified_at:
                add_certificate_copies(context, vehicle, vehicle.certified_at)
    async with context.simulate_request(age_hours=0):
        for vehicle in await load_vehicles(context.session, Vehicle.certified_at.is_not(None)):
            update_derived_columns(vehicle)


async def seed_papers(context: SeedContext) -> None:
    session = context.session
    uncollected_lead_ids = await session.scalars(
        select(Vehicle.lead_id)
        .where(Vehicle.stage == Stage.PICKUP_SCHEDULED, UNCANCELLED_VEHICLE_FILTER)
        .order_by(Vehicle.created_at)
    )
    changes_by_lead_id = {
        lead_id: HEIR_PAPERS if index % 4 == 0 else OWNER_PAPERS
        for index, lead_id in enumerate(uncollected_lead_ids)
    }
    held_lead_ids = await session.scalars(select(Vehicle.lead_id).where(HELD_VEHICLE_FILTER))
    for lead_id, changes in (changes_by_lead_id | dict.fromkeys(held_lead_ids, LOAN_PAPERS)).items():
        async with context.simulate_request(age_hours=0.01) as now:
            telecaller = context.choose_user(Role.TELECALLER)
            await update_lead_papers(session, lead_id=lead_id, changes=changes, user=telecaller, now=now)


async def seed_vehicle_files(context: SeedContext) -> None:
    await seed_certificate_copies(context)
    await seed_papers(context)
