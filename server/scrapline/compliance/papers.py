from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import PAPER_EDITOR_ROLES, require_role
from scrapline.compliance.schemas import LeadPapers, PaperList, PapersChanges
from scrapline.core.errors import NotFoundError
from scrapline.leads.access import build_loggable_lead_filter
from scrapline.leads.events import publish_lead_changed
from scrapline.leads.papers import (
    UNTOUCHED_PAPERS,
    build_papers_detail,
    get_check_result,
    list_problems,
    list_required_papers,
)
from scrapline.leads.service import require_unerased_lead
from scrapline.models import (
    UNCANCELLED_VEHICLE_FILTER,
    CheckResult,
    Lead,
    NotificationKind,
    OrderRecord,
    OrderRecordKind,
    Paper,
    PaperChange,
    RegisterCheck,
    Role,
    SellerType,
    StoredCheck,
    StoredPapers,
    User,
    Vehicle,
)
from scrapline.vehicles.identity import lock_lead_with_vehicles
from scrapline.vehicles.loading import load_vehicles
from scrapline.vehicles.records import append_order_record
from scrapline.vehicles.staff_notifications import notify_staff


async def get_lead_papers(session: AsyncSession, lead_id: UUID, user: User) -> LeadPapers:
    require_role(user, PAPER_EDITOR_ROLES)
    vehicle_id = (
        select(Vehicle.id).where(Vehicle.lead_id == Lead.id, UNCANCELLED_VEHICLE_FILTER).label("vehicle_id")
    )
    result = await session.execute(
        select(Lead, vehicle_id).where(Lead.id == lead_id, build_loggable_lead_filter(user))
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("lead", lead_id)
    lead = row.Lead
    require_unerased_lead(lead)
    return LeadPapers(
        **dict(build_papers_detail(lead, user)),
        subject=lead,
        phone=lead.phone,
        ready_papers=(lead.papers or UNTOUCHED_PAPERS)["ready_papers"],
        vehicle_id=row.vehicle_id,
        paper_lists=[
            PaperList(
                seller_type=seller_type,
                papers=list_required_papers(seller_type, is_unregistered=lead.is_unregistered),
            )
            for seller_type in SellerType
        ],
    )


def apply_paper_changes(
    papers: StoredPapers, changes: PapersChanges, user: User, now: datetime
) -> StoredPapers:
    """Return a changed copy of `papers`. A repeated result keeps its user and time, as a retry must."""
    checks = dict(papers["checks"])
    for check, result in changes.checks.items():
        if result == CheckResult.NOT_CHECKED:
            checks.pop(check, None)
        elif result != get_check_result(papers, check):
            checks[check] = StoredCheck(result=result, user_name=user.name, checked_at=now.isoformat())
    sent_values = changes.get_sent_values()
    return StoredPapers(
        seller_type=sent_values.get("seller_type", papers["seller_type"]),
        registered_owner_name=sent_values.get("registered_owner_name", papers["registered_owner_name"]),
        ready_papers=[paper for paper in Paper if changes.papers.get(paper, paper in papers["ready_papers"])],
        checks=checks,
    )


def flatten_papers(papers: StoredPapers) -> dict[str, str | bool | None]:
    """Return the value of each `PaperChange.field`."""
    return {
        "seller_type": papers["seller_type"],
        "registered_owner_name": papers["registered_owner_name"],
        **{paper.value: paper in papers["ready_papers"] for paper in Paper},
        **{check.value: get_check_result(papers, check) for check in RegisterCheck},
    }


def list_paper_changes(old_papers: StoredPapers, new_papers: StoredPapers) -> list[PaperChange]:
    old_values = flatten_papers(old_papers)
    return [
        PaperChange(field=field, old_value=old_values[field], new_value=new_value)
        for field, new_value in flatten_papers(new_papers).items()
        if new_value != old_values[field]
    ]


async def notify_of_problem(session: AsyncSession, vehicle: Vehicle, *, actor: User, now: datetime) -> None:
    """Notify compliance if a check of the uncancelled `vehicle` found a problem."""
    if list_problems(vehicle.lead.papers) and not vehicle.is_cancelled:
        is_officer = User.role == Role.COMPLIANCE
        await notify_staff(
            session, is_officer, NotificationKind.PAPERS_PROBLEM, vehicle, actor=actor, now=now
        )


async def update_lead_papers(
    session: AsyncSession, *, lead_id: UUID, changes: PapersChanges, user: User, now: datetime
) -> None:
    require_role(user, PAPER_EDITOR_ROLES)
    lead = await lock_lead_with_vehicles(session, lead_id, {}, build_loggable_lead_filter(user))
    old_papers = lead.papers or UNTOUCHED_PAPERS
    new_papers = apply_paper_changes(old_papers, changes, user, now)
    paper_changes = list_paper_changes(old_papers, new_papers)
    if not paper_changes:
        return

    lead.papers = None if new_papers == UNTOUCHED_PAPERS else new_papers
    has_new_problem = not set(list_problems(new_papers)) <= set(list_problems(old_papers))
    for vehicle in await load_vehicles(session, Vehicle.lead_id == lead.id):
        record = OrderRecord(
            kind=OrderRecordKind.PAPERS_CHANGE, user=user, paper_changes=paper_changes, occurred_at=now
        )
        await append_order_record(session, vehicle, record)
        if has_new_problem:
            await notify_of_problem(session, vehicle, actor=user, now=now)
    await publish_lead_changed(session, lead)
