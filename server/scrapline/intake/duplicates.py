"""Puts each valid row in one of three classes: imported before, possible duplicate, or new."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from itertools import islice
from typing import Any, NamedTuple

from anyio import to_thread
from sqlalchemy import RowMapping, desc, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.intake.bulk_statements import unnest_values
from scrapline.intake.digests import add_digests, find_imported_row_numbers
from scrapline.intake.parsed_file import Candidate
from scrapline.intake.vehicle_keys import VehicleKey, build_vehicle_key
from scrapline.models import ImportKey, Lead

# This bounds the comparisons if thousands of rows have one phone, such as a dealer's.
MAX_COMPARED_RECORD_COUNT = 50


@dataclass(slots=True)
class Record:
    """A lead or an earlier row, with which the following rows are compared."""

    values: Mapping[Any, Any]
    vehicle_key: VehicleKey
    # None for a lead.
    row_number: int | None = None


class Duplicate(NamedTuple):
    candidate: Candidate
    match: Record
    is_same_vehicle: bool


@dataclass(frozen=True)
class RowClasses:
    imported_before: list[Candidate] = field(default_factory=list)
    duplicates: list[Duplicate] = field(default_factory=list)
    new: list[Candidate] = field(default_factory=list)


def list_phones(values: Mapping[Any, Any]) -> list[str]:
    return [phone for phone in (values["phone"], values["second_phone"]) if phone]


class RecordIndex:
    def __init__(self) -> None:
        self.records_by_registration: dict[str, Record] = {}
        # The inner keys are vehicle identities, in the order of their first records.
        self.records_by_phone: dict[str, dict[str, Record]] = defaultdict(dict)

    def add_record(self, record: Record) -> None:
        if record.vehicle_key.full_registration:
            self.records_by_registration.setdefault(record.vehicle_key.full_registration, record)
        for phone in list_phones(record.values):
            self.records_by_phone[phone].setdefault(record.vehicle_key.get_identity(), record)

    def list_matches(self, candidate: Candidate) -> list[Record]:
        """Return the records with a phone or the full registration of `candidate`, the closest first."""
        vehicle_key = candidate.vehicle_key
        phone_records = list(filter(None, map(self.records_by_phone.get, list_phones(candidate.values))))
        matches = [self.records_by_registration.get(vehicle_key.full_registration)]
        matches += [records.get(vehicle_key.get_identity()) for records in phone_records]
        for records in phone_records:
            matches += islice(records.values(), MAX_COMPARED_RECORD_COUNT)
        return list(filter(None, matches))


def build_duplicate(candidate: Candidate, matches: list[Record]) -> Duplicate:
    for match in matches:
        if match.vehicle_key.is_same_vehicle(candidate.vehicle_key):
            # A record without details is one vehicle, so it must not match each vehicle of a fleet.
            match.vehicle_key = match.vehicle_key.add_details(candidate.vehicle_key)
            return Duplicate(candidate, match, is_same_vehicle=True)
    return Duplicate(candidate, matches[0], is_same_vehicle=False)


def compare_rows(
    candidates: list[Candidate], imported_row_numbers: set[int], leads: Sequence[RowMapping]
) -> RowClasses:
    index, classes = RecordIndex(), RowClasses()
    for lead in leads:
        index.add_record(Record(lead, build_vehicle_key(lead)))
    for candidate in candidates:
        if candidate.row_number in imported_row_numbers:
            classes.imported_before.append(candidate)
        elif matches := index.list_matches(candidate):
            classes.duplicates.append(build_duplicate(candidate, matches))
        else:
            classes.new.append(candidate)
        index.add_record(Record(candidate.values, candidate.vehicle_key, candidate.row_number))
    return classes


async def load_matching_leads(session: AsyncSession, candidates: list[Candidate]) -> Sequence[RowMapping]:
    """Return the leads of any status that share a phone or a full registration, the newest first."""
    phones = [phone for candidate in candidates for phone in list_phones(candidate.values)]
    registrations = [candidate.vehicle_key.full_registration for candidate in candidates]
    leads = select(
        *(Lead.created_at, Lead.customer_name, Lead.phone, Lead.second_phone, Lead.status),
        *(Lead.registration_number, Lead.make, Lead.model, Lead.year, Lead.category),
    )
    lookups = [(Lead.phone, phones), (Lead.second_phone, phones), (Lead.registration_key, registrations)]
    # For `phone = ANY(...)`, PostgreSQL may choose the trigram index, which takes seconds.
    statement = union(
        *(leads.where(column.in_(select(unnest_values(column, keys)))) for column, keys in lookups)
    )
    return (await session.execute(statement.order_by(desc("created_at")))).mappings().all()


async def classify_rows(session: AsyncSession, candidates: list[Candidate], key: ImportKey) -> RowClasses:
    """Return the classes of `candidates`, and set the `import_digest` in the values of each."""
    add_digests(candidates, key)
    imported_row_numbers = await find_imported_row_numbers(session, candidates)
    leads = await load_matching_leads(
        session, [candidate for candidate in candidates if candidate.row_number not in imported_row_numbers]
    )
    # In a thread, the comparisons of a large file do not delay other requests.
    return await to_thread.run_sync(compare_rows, candidates, imported_row_numbers, leads)
