"""Unlike the lead form's warning, these rules cover every status, so a resolved lead is never re-added."""

from collections import Counter
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ARRAY, Text, Uuid, any_, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.lead_import.parsing import Candidate
from scrapline.lead_import.schemas import DuplicateReason, DuplicateRow
from scrapline.models import Lead


@dataclass(frozen=True)
class ExistingLeads:
    ids: set[UUID]
    registration_keys: set[str | None]
    phones: set[str]
    # By phone, the leads without a registration that no row has matched yet.
    unmatched_counts: Counter[str]

    def match_candidate(self, candidate: Candidate) -> DuplicateReason | None:
        phone = candidate.row.phone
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
    ids = literal([candidate.lead_id for candidate in candidates], ARRAY(Uuid))
    keys = literal([candidate.registration_key for candidate in candidates], ARRAY(Text))
    phones = literal([candidate.row.phone for candidate in candidates], ARRAY(Text))
    matching_phones = select(Lead.phone).where(Lead.phone == any_(phones))
    matching_keys = select(Lead.registration_key).where(Lead.registration_key == any_(keys))
    lead_counts = Counter(await session.scalars(matching_phones.where(Lead.registration_key.is_(None))))
    row_counts = Counter(candidate.row.phone for candidate in candidates if not candidate.registration_key)
    return ExistingLeads(
        ids=set(await session.scalars(select(Lead.id).where(Lead.id == any_(ids)))),
        registration_keys=set(await session.scalars(matching_keys)),
        phones=set(await session.scalars(matching_phones)),
        unmatched_counts=lead_counts - row_counts,
    )


def find_repeated_rows(candidates: list[Candidate]) -> dict[int, int]:
    """Map the number of each row that repeats a vehicle to the number of that vehicle's first row."""
    first_row_numbers: dict[str | tuple[str, str], int] = {}
    repeated_rows = {}
    for candidate in candidates:
        row = candidate.row
        identity = candidate.registration_key or (row.phone, candidate.vehicle_key)
        if identity in first_row_numbers:
            repeated_rows[row.row_number] = first_row_numbers[identity]
        else:
            first_row_numbers[identity] = row.row_number
            # A later row with this phone and no vehicle details describes no further vehicle.
            first_row_numbers.setdefault((row.phone, ""), row.row_number)
    return repeated_rows


async def separate_duplicates(
    session: AsyncSession, candidates: list[Candidate]
) -> tuple[list[Candidate], list[DuplicateRow]]:
    repeated_rows = find_repeated_rows(candidates)
    existing_leads = await load_existing_leads(
        session, [candidate for candidate in candidates if candidate.row.row_number not in repeated_rows]
    )
    new_candidates, duplicate_rows = [], []
    for candidate in candidates:
        earlier_row_number = repeated_rows.get(candidate.row.row_number)
        reason = (
            DuplicateReason.EARLIER_ROW if earlier_row_number else existing_leads.match_candidate(candidate)
        )
        if reason:
            duplicate_rows.append(
                DuplicateRow.from_entity(candidate.row, reason=reason, earlier_row_number=earlier_row_number)
            )
        else:
            new_candidates.append(candidate)
    return new_candidates, duplicate_rows
