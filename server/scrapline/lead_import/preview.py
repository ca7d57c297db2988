from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.customers.phones import format_phone
from scrapline.lead_import.duplicates import separate_duplicates
from scrapline.lead_import.parsing import ParsedFile
from scrapline.lead_import.schemas import REQUIRED_FIELDS, ImportPreview

MAX_LISTED_ROW_COUNT = 100


async def build_preview(session: AsyncSession, parsed_file: ParsedFile, phone_region: str) -> ImportPreview:
    candidates, duplicate_rows = await separate_duplicates(session, parsed_file.candidates)
    return ImportPreview.from_entity(
        parsed_file,
        sheet_names=parsed_file.sheet.workbook_sheet_names,
        sheet_index=parsed_file.sheet.index,
        required_fields=REQUIRED_FIELDS,
        new_count=len(candidates),
        duplicate_count=len(duplicate_rows),
        new_rows=[
            candidate.row.model_copy(update={"phone": format_phone(candidate.row.phone, phone_region)})
            for candidate in candidates[:MAX_LISTED_ROW_COUNT]
        ],
        duplicate_rows=duplicate_rows[:MAX_LISTED_ROW_COUNT],
    )
