"""Unlike the lead form's warning, these rules cover every status, so a resolved lead is never re-added."""

from collections import Counter
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select, union
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.core.database import build_array_filter
from scrapline.intake.parsed_file import Candidate
from scrapline.intake.schemas import DuplicateReason
from scrapline.models import Lead


class Duplicate(NamedTuple):
    candidate: Candidate
    reason: DuplicateReason
    earlier_row_number: int | None


@dataclass(frozen=True)
class ExistingLeads:
    ids: set[UUID]
    registration_keys: set[str | None]
    phones: set[str]
    # This counts, by phone, the leads without a registration that no row has matched yet.
    unmatched_counts: Counter[str]

    def match_candidate(self, candidate: Candidate) -> DuplicateReason | None:
        phone = candidate.phone
        if candidate.lead_id in self.ids:
            return DuplicateReason.ALREADY_IMPORTED
        if candidate.registration_key is None:
            return DuplicateReason.PHONE if phone in self.phones else None
        if candidate.registration_key in self.registration_keys:
            return DuplicateReason.REGISTRATION
        # A lead without a registration accounts for one vehicle of its customer.
        if self.unmatched_counts[phone] > 0:
            self.unmatched_counts[phone] -= 1
            return DuplicateReason.PHONE
        return None


async def load_existing_leads(session: AsyncSession, candidates: list[Candidate]) -> ExistingLeads:
    lead_keys = select(Lead.id, Lead.registration_key, Lead.phone)
    statement = union(
        lead_keys.where(build_array_filter(Lead.id, [row.lead_id for row in candidates])),
        lead_keys.where(
            build_array_filter(Lead.registration_key, [row.registration_key for row in candidates])
        ),
        lead_keys.where(build_array_filter(Lead.phone, [row.phone for row in candidates])),
    )
    leads = (await session.execute(statement)).all()
    lead_counts = Counter(lead.phone for lead in leads if lead.registration_key is None)
    row_counts = Counter(candidate.phone for candidate in candidates if not candidate.registration_key)
    return ExistingLeads(
        ids={lead.id for lead in leads},
        registration_keys={lead.registration_key for lead in leads},
        phones={lead.phone for lead in leads},
        unmatched_counts=lead_counts - row_counts,
    )


def find_repeated_rows(candidates: list[Candidate]) -> dict[int, int]:
    """Map the number of each row that repeats a vehicle to the number of that vehicle's first row."""
    first_row_numbers: dict[str | tuple[str, str], int] = {}
    repeated_rows = {}
    for candidate in candidates:
        identity = candidate.registration_key or (candidate.phone, candidate.vehicle_key)
        if identity in first_row_numbers:
            repeated_rows[candidate.row_number] = first_row_numbers[identity]
        else:
            first_row_numbers[identity] = candidate.row_number
            # A later row with this phone and no vehicle details describes no further vehicle.
            first_row_numbers.setdefault((candidate.phone, ""), candidate.row_number)
    return repeated_rows


async def separate_duplicates(
    session: AsyncSession, candidates: list[Candidate]
) -> tuple[list[Candidate], list[Duplicate]]:
    repeated_rows = find_repeated_rows(candidates)
    existing_leads = await load_existing_leads(
        session, [candidate for candidate in candidates if candidate.row_number not in repeated_rows]
    )
    new_candidates, duplicates = [], []
    for candidate in candidates:
        earlier_row_number = repeated_rows.get(candidate.row_number)
        reason = (
            DuplicateReason.EARLIER_ROW if earlier_row_number else existing_leads.match_candidate(candidate)
        )
        if reason:
            duplicates.append(Duplicate(candidate, reason, earlier_row_number))
        else:
            new_candidates.append(candidate)
    return new_candidates, duplicates
