from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from scrapline.auth.access import AUDIT_ROLES, require_role
from scrapline.auth.dependencies import CurrentUser
from scrapline.compliance import certificates, completion, listing, papers
from scrapline.compliance.schemas import (
    CertificateChanges,
    IncompleteVehicleCounts,
    IncompleteVehiclePage,
    LeadPapers,
    MissingRecordsQuery,
    MissingRecordsRange,
    PapersChanges,
    RecordCompletion,
    WaiverDecision,
)
from scrapline.core.files import ExportedFile
from scrapline.dependencies import AppSettings, CurrentTime, DatabaseSession
from scrapline.media.access import CERTIFICATE_VIEWER_ROLES
from scrapline.models import CertificateKind, MissingRecord
from scrapline.vehicles.detail import build_vehicle_detail
from scrapline.vehicles.loading import load_vehicle
from scrapline.vehicles.schemas import VehicleDetail

router = APIRouter(tags=["compliance"])


@router.get("/leads/{lead_id}/papers")
async def get_lead_papers(lead_id: UUID, session: DatabaseSession, user: CurrentUser) -> LeadPapers:
    return await papers.get_lead_papers(session, lead_id, user)


@router.patch("/leads/{lead_id}/papers")
async def update_lead_papers(
    lead_id: UUID, changes: PapersChanges, session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> LeadPapers:
    await papers.update_lead_papers(session, lead_id=lead_id, changes=changes, user=user, now=now)
    return await papers.get_lead_papers(session, lead_id, user)


@router.patch("/vehicles/{vehicle_id}/certificates/{certificate_kind}")
async def update_certificate(
    vehicle_id: UUID,
    certificate_kind: CertificateKind,
    changes: CertificateChanges,
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    now: CurrentTime,
) -> VehicleDetail:
    vehicle = await certificates.update_certificate(
        session,
        vehicle_id=vehicle_id,
        kind=certificate_kind,
        changes=changes,
        user=user,
        timezone=settings.business_timezone,
        now=now,
    )
    return build_vehicle_detail(vehicle, user=user, settings=settings, now=now)


@router.post("/vehicles/{vehicle_id}/certificates/{certificate_kind}/export")
async def export_certificate_copy(
    vehicle_id: UUID,
    certificate_kind: CertificateKind,
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
) -> ExportedFile:
    require_role(user, CERTIFICATE_VIEWER_ROLES)
    vehicle = await load_vehicle(session, vehicle_id)
    return await certificates.export_certificate_copy(vehicle, certificate_kind, settings.media_directory)


@router.get("/missing-records")
async def list_incomplete_vehicles(
    query: Annotated[MissingRecordsQuery, Query()],
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    now: CurrentTime,
) -> IncompleteVehiclePage:
    require_role(user, AUDIT_ROLES)
    return await listing.list_incomplete_vehicles(
        session, query, user=user, timezone=settings.business_timezone, now=now
    )


@router.get("/missing-records/counts")
async def count_incomplete_vehicles(
    query: Annotated[MissingRecordsRange, Query()],
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    now: CurrentTime,
) -> IncompleteVehicleCounts:
    require_role(user, AUDIT_ROLES)
    return await listing.count_incomplete_vehicles(session, query, settings.business_timezone, now)


@router.post("/vehicles/{vehicle_id}/missing-records/{missing_record}")
async def fill_missing_record(
    vehicle_id: UUID,
    missing_record: MissingRecord,
    record_completion: RecordCompletion,
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    now: CurrentTime,
) -> VehicleDetail:
    vehicle = await completion.fill_missing_record(
        session,
        vehicle_id=vehicle_id,
        missing_record=missing_record,
        completion=record_completion,
        user=user,
        now=now,
    )
    return build_vehicle_detail(vehicle, user=user, settings=settings, now=now)


@router.put("/vehicles/{vehicle_id}/missing-records/{missing_record}/waiver")
async def set_waiver(
    vehicle_id: UUID,
    missing_record: MissingRecord,
    decision: WaiverDecision,
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    now: CurrentTime,
) -> VehicleDetail:
    vehicle = await completion.set_waiver(
        session, vehicle_id=vehicle_id, missing_record=missing_record, decision=decision, user=user, now=now
    )
    return build_vehicle_detail(vehicle, user=user, settings=settings, now=now)
