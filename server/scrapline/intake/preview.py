from collections import Counter
from collections.abc import Mapping
from typing import Any

from anyio import to_thread
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.core.phones import format_phone
from scrapline.intake.choices import build_term_key
from scrapline.intake.digests import load_import_key
from scrapline.intake.duplicates import Duplicate, RowClasses, classify_rows, list_phones
from scrapline.intake.limits import MAX_QUOTED_LENGTH
from scrapline.intake.owners import find_named_owners
from scrapline.intake.parsed_file import Candidate, ParsedFile
from scrapline.intake.schemas import (
    REQUIRED_FIELDS,
    SEPARATORS_BY_FIELD,
    DuplicateRow,
    ImportField,
    ImportPreview,
    MatchedRecord,
    UnrecognizedCells,
    ValidRow,
)
from scrapline.models import User

MAX_LISTED_ROW_COUNT = 100
MAX_LISTED_STATUS_COUNT = 30
SAMPLE_VALUE_COUNT = 3


def summarize_unrecognized_cells(
    candidates: list[Candidate], owners: dict[str, User]
) -> list[UnrecognizedCells]:
    counts_by_field: dict[ImportField, Counter[str]] = {field: Counter() for field in ImportField}
    for candidate in candidates:
        for field, cell in candidate.unrecognized_cells.items():
            counts_by_field[field][cell] += 1
        if (owner_cell := candidate.values["owner"]) and owner_cell not in owners:
            counts_by_field[ImportField.OWNER][owner_cell] += 1
    return [
        UnrecognizedCells(
            field=field,
            row_count=counts.total(),
            sample_values=[cell[:MAX_QUOTED_LENGTH] for cell, _ in counts.most_common(SAMPLE_VALUE_COUNT)],
        )
        for field, counts in counts_by_field.items()
        if counts
    ]


def list_unknown_statuses(counts: Counter[str]) -> list[str]:
    """Return the most frequent statuses, each in its most frequent spelling."""
    texts_by_key: dict[str, str] = {}
    for text, _ in counts.most_common():
        texts_by_key.setdefault(build_term_key(text), text)
    return list(texts_by_key.values())[:MAX_LISTED_STATUS_COUNT]


def describe_rows(
    parsed_file: ParsedFile, classes: RowClasses, owners: dict[str, User], phone_region: str
) -> ImportPreview:
    def format_phones(values: Mapping[Any, Any]) -> list[str]:
        return [format_phone(phone, phone_region) for phone in list_phones(values)]

    def describe_row(candidate: Candidate) -> ValidRow:
        owner = owners.get(candidate.values["owner"])
        return ValidRow(
            **candidate.values,
            row_number=candidate.row_number,
            phones=format_phones(candidate.values),
            owner_name=owner.name if owner else None,
        )

    def describe_duplicate(duplicate: Duplicate) -> DuplicateRow:
        values, row_number = duplicate.match.values, duplicate.match.row_number
        return DuplicateRow(
            row=describe_row(duplicate.candidate),
            match=MatchedRecord(**values, row_number=row_number, phones=format_phones(values)),
            is_same_vehicle=duplicate.is_same_vehicle,
        )

    importable_candidates = classes.new + [duplicate.candidate for duplicate in classes.duplicates]
    return ImportPreview.from_entity(
        parsed_file,
        required_fields=REQUIRED_FIELDS,
        multi_column_fields=list(SEPARATORS_BY_FIELD),
        new_count=len(classes.new),
        new_rows=list(map(describe_row, classes.new[:MAX_LISTED_ROW_COUNT])),
        imported_before_count=len(classes.imported_before),
        imported_before_rows=list(map(describe_row, classes.imported_before[:MAX_LISTED_ROW_COUNT])),
        duplicate_rows=list(map(describe_duplicate, classes.duplicates)),
        ownerless_count=sum(candidate.values["owner"] not in owners for candidate in classes.new),
        unrecognized_cells=summarize_unrecognized_cells(importable_candidates, owners),
        unknown_statuses=list_unknown_statuses(parsed_file.unknown_status_counts),
    )


async def build_preview(session: AsyncSession, parsed_file: ParsedFile, phone_region: str) -> ImportPreview:
    classes = await classify_rows(session, parsed_file.candidates, await load_import_key(session))
    owners = await find_named_owners(session, parsed_file.candidates)
    # In a thread, formatting the phones of thousands of duplicates does not delay other requests.
    return await to_thread.run_sync(describe_rows, parsed_file, classes, owners, phone_region)
