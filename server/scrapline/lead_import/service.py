from collections.abc import Iterator
from datetime import datetime
from itertools import cycle
from typing import NamedTuple
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import SALES_ROLES
from scrapline.config import Settings
from scrapline.database import acquire_advisory_lock, force_custom_plans
from scrapline.errors import ErrorCode, InvalidInputError
from scrapline.lead_import.duplicates import separate_duplicates
from scrapline.lead_import.parsing import Candidate, ParsedFile, has_required_fields
from scrapline.lead_import.scheduling import load_follow_up_times
from scrapline.lead_import.schemas import ImportResult, NewRow
from scrapline.leads.service import set_registration
from scrapline.models import Customer, Lead, LeadStatus
from scrapline.realtime.events import Audience, LeadChangedEvent, ScheduleChangedEvent, publish_event
from scrapline.users.service import get_assignable_user

# SQLAlchemy binds a statement's parameters on the event loop, so the batch size bounds that delay.
BATCH_SIZE = 1000
LEAD_COLUMN_NAMES = frozenset(Lead.__table__.columns.keys())


class Assignment(NamedTuple):
    candidate: Candidate
    owner_id: UUID
    follow_up_at: datetime | None


async def get_or_create_customer_ids(
    session: AsyncSession, rows: list[NewRow], now: datetime
) -> dict[str, UUID]:
    """Bulk form of `get_or_create_customer_id`. A new customer takes the details of its first row."""
    customers = {
        row.phone: {"phone": row.phone, "name": row.customer_name, "address": row.address, "created_at": now}
        for row in reversed(rows)
    }
    result = await session.execute(
        insert(Customer)
        .on_conflict_do_update(index_elements=["phone"], set_={"name": Customer.name})
        .returning(Customer.phone, Customer.id),
        list(customers.values()),
    )
    return {customer.phone: customer.id for customer in result}


def build_lead_values(
    assignments: list[Assignment], customer_ids: dict[str, UUID], now: datetime
) -> list[dict[str, object]]:
    lead_values = []
    for candidate, owner_id, follow_up_at in assignments:
        lead = Lead(
            **candidate.row.model_dump(exclude={"row_number"}, by_alias=False),
            id=candidate.lead_id,
            customer_id=customer_ids[candidate.row.phone],
            status=LeadStatus.NEW,
            owner_id=owner_id,
            next_follow_up_at=follow_up_at,
            created_at=now,
            received_at=now,
            updated_at=now,
        )
        set_registration(lead, candidate.row.registration_number)
        lead_values.append({name: value for name, value in vars(lead).items() if name in LEAD_COLUMN_NAMES})
    return lead_values


async def insert_leads(session: AsyncSession, assignments: list[Assignment], now: datetime) -> None:
    # A foreign key check that was planned while `customers` was small would scan it once per lead.
    await force_custom_plans(session)
    for start_index in range(0, len(assignments), BATCH_SIZE):
        batch = assignments[start_index : start_index + BATCH_SIZE]
        rows = [assignment.candidate.row for assignment in batch]
        customer_ids = await get_or_create_customer_ids(session, rows, now)
        lead_values = await run_in_threadpool(build_lead_values, batch, customer_ids, now)
        # Without render_nulls, each change in the set of NULL columns starts a new statement.
        await session.execute(insert(Lead).execution_options(render_nulls=True), lead_values)


async def import_leads(
    session: AsyncSession,
    parsed_file: ParsedFile,
    *,
    owner_ids: list[UUID],
    settings: Settings,
    now: datetime,
) -> ImportResult:
    if not has_required_fields(parsed_file.matches):
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, "matches must include customer_name and phone")
    # Imports run one at a time, so that each sees the leads of the previous one.
    await acquire_advisory_lock(session, "scrapline.lead_import")
    follow_up_times: dict[UUID, Iterator[datetime | None]] = {}
    for owner_id in owner_ids:
        await get_assignable_user(session, owner_id)
        follow_up_times[owner_id] = await load_follow_up_times(
            session, owner_id, timezone=settings.business_timezone, now=now
        )

    candidates, duplicate_rows = await separate_duplicates(session, parsed_file.candidates)
    # All vehicles of one customer go to one owner.
    phones = dict.fromkeys(candidate.row.phone for candidate in candidates)
    owner_ids_by_phone = dict(zip(phones, cycle(follow_up_times)))
    assignments = []
    for candidate in candidates:
        owner_id = owner_ids_by_phone[candidate.row.phone]
        assignments.append(Assignment(candidate, owner_id, next(follow_up_times[owner_id])))
    await insert_leads(session, assignments, now)

    if candidates:
        # An event for any one lead makes the apps reload their lead lists.
        event = LeadChangedEvent(lead_id=candidates[0].lead_id)
        await publish_event(session, event, Audience(user_ids=owner_ids, roles=SALES_ROLES))
        await publish_event(session, ScheduleChangedEvent(), Audience(user_ids=owner_ids))
    scheduled_times = [assignment.follow_up_at for assignment in assignments if assignment.follow_up_at]
    return ImportResult(
        imported_count=len(candidates),
        duplicate_count=len(duplicate_rows),
        invalid_count=len(parsed_file.invalid_rows),
        first_follow_up_at=min(scheduled_times, default=None),
        last_follow_up_at=max(scheduled_times, default=None),
    )
