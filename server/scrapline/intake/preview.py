from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.core.phones import format_phone
from scrapline.intake.duplicates import Duplicate, separate_duplicates
from scrapline.intake.parsed_file import Candidate, ParsedFile
from scrapline.intake.schemas import REQUIRED_FIELDS, DuplicateRow, ImportPreview, NewRow

MAX_LISTED_ROW_COUNT = 100


def build_new_row(candidate: Candidate, phone_region: str) -> NewRow:
    phone = format_phone(candidate.phone, phone_region)
    return candidate.load_row().model_copy(update={"phone": phone})


def build_duplicate_row(duplicate: Duplicate) -> DuplicateRow:
    return DuplicateRow.from_entity(
        duplicate.candidate.load_row(),
        reason=duplicate.reason,
        earlier_row_number=duplicate.earlier_row_number,
    )


async def build_preview(session: AsyncSession, parsed_file: ParsedFile, phone_region: str) -> ImportPreview:
    candidates, duplicates = await separate_duplicates(session, parsed_file.candidates)
    return ImportPreview.from_entity(
        parsed_file,
        required_fields=REQUIRED_FIELDS,
        new_count=len(candidates),
        duplicate_count=len(duplicates),
        new_rows=[build_new_row(candidate, phone_region) for candidate in candidates[:MAX_LISTED_ROW_COUNT]],
        duplicate_rows=[build_duplicate_row(duplicate) for duplicate in duplicates[:MAX_LISTED_ROW_COUNT]],
    )
