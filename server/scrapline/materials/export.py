from dataclasses import dataclass
from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.core.files import ExportedFile
from scrapline.materials.entries import build_entry_detail, select_entries
from scrapline.materials.schemas import MaterialEntryDetail, MaterialSummary
from scrapline.materials.summary import get_material_summary
from scrapline.models import MaterialEntry, User
from scrapline.reports.periods import DateRange, get_period_boundaries

# Bounds the time for which one batch blocks the event loop.
ENTRY_BATCH_SIZE = 100


@dataclass(frozen=True)
class MassFlow:
    summary: MaterialSummary
    entries: list[MaterialEntryDetail]


async def load_mass_flow(
    session: AsyncSession, date_range: DateRange, *, user: User, timezone: ZoneInfo, now: datetime
) -> MassFlow:
    """Return the summary with its entries, oldest first. `session` must not have begun a transaction."""
    # The entries must add up to the summary, so all statements read one snapshot.
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    summary = await get_material_summary(session, date_range, timezone)
    start_time, end_time = get_period_boundaries([date_range], timezone)
    rows = await session.stream(
        select_entries()
        .where(MaterialEntry.occurred_at >= start_time, MaterialEntry.occurred_at < end_time)
        .order_by(MaterialEntry.occurred_at, MaterialEntry.received_at, MaterialEntry.id)
        .execution_options(yield_per=ENTRY_BATCH_SIZE)
    )
    return MassFlow(summary, [build_entry_detail(row, user, now) async for row in rows])


def render_mass_flow_file(mass_flow: MassFlow, business_name: str, timezone: ZoneInfo) -> ExportedFile:
    """Return the workbook. The import is local, so that only an `Executor` process loads XlsxWriter."""
    from scrapline.materials.workbook import build_mass_flow_file

    return build_mass_flow_file(mass_flow.summary, mass_flow.entries, business_name, timezone)
