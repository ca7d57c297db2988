from datetime import date, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.config import Settings
from scrapline.core.database import build_array_filter
from scrapline.core.files import ExportedFile
from scrapline.models import Lead, User

ExportRow = dict[str, str | int | datetime | None]

PHONE_HEADINGS = ("Phone", "Second phone")
QUOTE_HEADING = "Quote (₹)"
COLUMNS_BY_HEADING = {
    "Name": Lead.customer_name,
    "Phone": Lead.phone,
    "Second phone": Lead.second_phone,
    "Status": Lead.status,
    "Handled by": User.name,
    "Source": Lead.source,
    "Registration": Lead.registration_number,
    "Category": Lead.category,
    "Make": Lead.make,
    "Model": Lead.model,
    "Year": Lead.year,
    "Fuel": Lead.fuel,
    QUOTE_HEADING: Lead.quoted_price_paise,
    "Added": Lead.created_at,
    "Last outcome": Lead.last_outcome,
    "Last outcome on": Lead.last_outcome_at,
    "Next follow-up": Lead.next_follow_up_at,
    "Lost reason": Lead.lost_reason,
    "Address": Lead.address,
    "Notes": Lead.notes,
}


async def list_export_rows(session: AsyncSession, lead_ids: list[UUID]) -> list[ExportRow]:
    """Return the stored values by heading, newest lead first. Erased leads are omitted."""
    rows = await session.execute(
        select(*COLUMNS_BY_HEADING.values())
        .join_from(Lead, Lead.owner)
        .where(build_array_filter(Lead.id, lead_ids), Lead.erased_at.is_(None))
        .order_by(Lead.created_at.desc(), Lead.id.desc())
    )
    return [dict(zip(COLUMNS_BY_HEADING, row, strict=True)) for row in rows]


def render_export_file(rows: list[ExportRow], settings: Settings, today: date) -> ExportedFile:
    """Return the workbook. The import is local, so that only an `Executor` process loads XlsxWriter."""
    from scrapline.leads.bulk.export_file import build_export_file

    return build_export_file(rows, settings, today)
