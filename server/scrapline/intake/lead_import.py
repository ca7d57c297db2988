from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import SALES_ROLES
from scrapline.core.database import acquire_advisory_lock
from scrapline.core.errors import ErrorCode, InvalidInputError
from scrapline.idempotency import claim_write_id
from scrapline.intake.bulk_statements import insert_leads
from scrapline.intake.digests import load_import_key
from scrapline.intake.duplicates import RowClasses, classify_rows
from scrapline.intake.limits import MAX_OWNER_COUNT
from scrapline.intake.owners import Assignment, assign_leads
from scrapline.intake.parsed_file import Candidate, ParsedFile, has_required_fields
from scrapline.intake.scheduling import FIRST_SLOT_TIME
from scrapline.intake.schemas import DuplicateChoice, ImportOptions, ImportResult
from scrapline.models import LeadImport, User
from scrapline.realtime.events import Audience, LeadChangedEvent, ScheduleChangedEvent, publish_events


def list_chosen_duplicates(classes: RowClasses, choices: list[DuplicateChoice]) -> list[Candidate]:
    choices_by_row_number = {choice.row_number: choice.is_imported for choice in choices}
    return [
        candidate
        for candidate, _match, is_same_vehicle in classes.duplicates
        if choices_by_row_number.get(candidate.row_number, not is_same_vehicle)
    ]


def build_lead_values(assignment: Assignment, timezone: ZoneInfo, now: datetime) -> dict[str, Any]:
    candidate = assignment.candidate
    created_at = now
    if inquiry_date := candidate.values["inquiry_date"]:
        created_at = min(now, datetime.combine(inquiry_date, FIRST_SLOT_TIME, timezone))
    return candidate.values | {
        "id": candidate.lead_id,
        "owner_id": assignment.owner_id,
        "next_follow_up_at": assignment.follow_up_at,
        "is_imported_as_lost": candidate.is_lost,
        "resolved_at": created_at if candidate.is_lost else None,
        "created_at": created_at,
        "received_at": now,
        "updated_at": now,
    }


async def publish_import(session: AsyncSession, assignments: list[Assignment]) -> None:
    owner_ids = list({assignment.owner_id for assignment in assignments})
    # An event for any one lead makes the apps reload their lead lists.
    event = LeadChangedEvent(lead_id=assignments[0].candidate.lead_id)
    # The payload of a PostgreSQL notification is limited, and a file can name any number of owners.
    for start_index in range(0, len(owner_ids), MAX_OWNER_COUNT):
        user_ids = owner_ids[start_index : start_index + MAX_OWNER_COUNT]
        await publish_events(
            session,
            (event, Audience(user_ids=user_ids, roles=SALES_ROLES)),
            (ScheduleChangedEvent(), Audience(user_ids=user_ids)),
        )


async def add_leads(
    session: AsyncSession, parsed_file: ParsedFile, options: ImportOptions, timezone: ZoneInfo, now: datetime
) -> ImportResult:
    # Imports run one at a time, so that each sees the key and the leads of the previous one.
    await acquire_advisory_lock(session, "scrapline.lead_import")
    key = await load_import_key(session)
    session.add(key)
    classes = await classify_rows(session, parsed_file.candidates, key)
    chosen_duplicates = list_chosen_duplicates(classes, options.duplicate_choices)
    candidates = classes.new + chosen_duplicates
    assignments = await assign_leads(session, candidates, options.owner_ids, timezone=timezone, now=now)
    if assignments:
        leads = (build_lead_values(assignment, timezone, now) for assignment in assignments)
        await insert_leads(session, leads, now)
        await publish_import(session, assignments)

    follow_up_times = [assignment.follow_up_at for assignment in assignments if assignment.follow_up_at]
    return ImportResult(
        imported_count=len(candidates),
        lost_count=sum(candidate.is_lost for candidate in candidates),
        imported_before_count=len(classes.imported_before),
        duplicate_count=len(classes.duplicates) - len(chosen_duplicates),
        won_count=len(parsed_file.won_rows),
        invalid_count=len(parsed_file.invalid_rows),
        first_follow_up_at=min(follow_up_times, default=None),
        last_follow_up_at=max(follow_up_times, default=None),
    )


async def import_leads(
    session: AsyncSession,
    parsed_file: ParsedFile,
    options: ImportOptions,
    *,
    user: User,
    timezone: ZoneInfo,
    now: datetime,
) -> ImportResult:
    """Return the result of adding the file's leads. A retry returns the result of the first attempt."""
    if not has_required_fields(parsed_file.matches):
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, "matches must include customer_name and phone")
    if not await claim_write_id(session, options, "import_leads", target_id=parsed_file.file_id, user=user):
        return ImportResult.model_validate((await session.get_one(LeadImport, options.id)).result)
    result = await add_leads(session, parsed_file, options, timezone, now)
    session.add(LeadImport(id=options.id, result=result.model_dump(mode="json", by_alias=False)))
    return result
