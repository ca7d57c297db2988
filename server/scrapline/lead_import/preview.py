from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.customers.phones import format_phone
from scrapline.lead_import.duplicates import separate_duplicates
from scrapline.lead_import.parsing import Candidate, ParsedFile
from scrapline.lead_import.schemas import REQUIRED_FIELDS, ImportPreview, NewRow

MAX_LISTED_ROW_COUNT = 100


def build_new_row(candidate: Candidate, phone_region: str) -> NewRow:
    phone = format_phone(candidate.phone, phone_region)
    return NewRow.model_validate(candidate.fields | {"row_number": candidate.row_number, "phone": phone})


async def build_preview(session: AsyncSession, parsed_file: ParsedFile, phone_region: str) -> ImportPreview:
    candidates, duplicate_rows = await separate_duplicates(session, parsed_file.candidates)
    return ImportPreview.from_entity(
        parsed_file,
        required_fields=REQUIRED_FIELDS,
        new_count=len(candidates),
        duplicate_count=len(duplicate_rows),
        new_rows=[build_new_row(candidate, phone_region) for candidate in candidates[:MAX_LISTED_ROW_COUNT]],
        duplicate_rows=duplicate_rows[:MAX_LISTED_ROW_COUNT],
    )
