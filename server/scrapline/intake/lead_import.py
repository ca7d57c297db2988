from collections.abc import Iterator
from datetime import datetime
from itertools import cycle
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import SALES_ROLES
from scrapline.config import Settings
from scrapline.core.database import acquire_advisory_lock, force_custom_plans
from scrapline.core.errors import ErrorCode, InvalidInputError
from scrapline.intake.duplicates import separate_duplicates
from scrapline.intake.parsed_file import Candidate, ParsedFile, has_required_fields
from scrapline.intake.scheduling import load_follow_up_times
from scrapline.intake.schemas import ImportResult, NewRow
from scrapline.leads.customers import CUSTOMER_UPSERT_STATEMENT
from scrapline.leads.service import build_registration_columns
from scrapline.models import Lead, LeadStatus
from scrapline.realtime.events import (
    Audience,
    LeadChangedEvent,
    ScheduleChangedEvent,
    publish_events,
)
from scrapline.users.service import get_assignable_user

# SQLAlchemy binds a statement's parameters on the event loop, so the batch size bounds that delay.
BATCH_SIZE = 500


class Assignment(NamedTuple):
    candidate: Candidate
    owner_id: UUID
    follow_up_at: datetime | None


async def get_or_create_customer_ids(
    session: AsyncSession, rows: list[NewRow], now: datetime
) -> dict[str, UUID]:
    """Return the customer id of each phone in `rows`. A new customer takes the details of its first row."""
    customers = {
        row.phone: {"phone": row.phone, "name": row.customer_name, "address": row.address, "created_at": now}
        for row in reversed(rows)
    }
    connection = await session.connection()
    result = await connection.execute(CUSTOMER_UPSERT_STATEMENT, list(customers.values()))
    return {customer.phone: customer.id for customer in result}


def build_lead_values(
    assignment: Assignment, row: NewRow, customer_id: UUID, now: datetime
) -> dict[str, object]:
    return {
        **row.model_dump(exclude={"row_number"}, by_alias=False),
        **build_registration_columns(
            row.customer_name, row.registration_number, make=row.make, model=row.model
        ),
        "id": assignment.candidate.lead_id,
        "customer_id": customer_id,
        "status": LeadStatus.NEW,
        "owner_id": assignment.owner_id,
        "next_follow_up_at": assignment.follow_up_at,
        "created_at": now,
        "received_at": now,
        "updated_at": now,
    }


async def insert_leads(session: AsyncSession, assignments: list[Assignment], now: datetime) -> None:
    # A foreign key check that was planned while `customers` was small would scan it once per lead.
    await force_custom_plans(session)
    connection = await session.connection()
    for start_index in range(0, len(assignments), BATCH_SIZE):
        batch = assignments[start_index : start_index + BATCH_SIZE]
        rows = [assignment.candidate.load_row() for assignment in batch]
        customer_ids = await get_or_create_customer_ids(session, rows, now)
        lead_values = [
            build_lead_values(assignment, row, customer_ids[row.phone], now)
            for assignment, row in zip(batch, rows, strict=True)
        ]
        await connection.execute(insert(Lead), lead_values)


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

    candidates, duplicates = await separate_duplicates(session, parsed_file.candidates)
    # All vehicles of one customer go to one owner.
    phones = dict.fromkeys(candidate.phone for candidate in candidates)
    owner_ids_by_phone = dict(zip(phones, cycle(follow_up_times)))
    assignments = []
    for candidate in candidates:
        owner_id = owner_ids_by_phone[candidate.phone]
        assignments.append(Assignment(candidate, owner_id, next(follow_up_times[owner_id])))
    await insert_leads(session, assignments, now)

    if candidates:
        # An event for any one lead makes the apps reload their lead lists.
        event = LeadChangedEvent(lead_id=candidates[0].lead_id)
        await publish_events(
            session,
            (event, Audience(user_ids=owner_ids, roles=SALES_ROLES)),
            (ScheduleChangedEvent(), Audience(user_ids=owner_ids)),
        )
    scheduled_times = [assignment.follow_up_at for assignment in assignments if assignment.follow_up_at]
    return ImportResult(
        imported_count=len(candidates),
        duplicate_count=len(duplicates),
        invalid_count=len(parsed_file.invalid_rows),
        first_follow_up_at=min(scheduled_times, default=None),
        last_follow_up_at=max(scheduled_times, default=None),
    )
