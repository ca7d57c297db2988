"""Selects the vehicles of the register, one row each."""

from datetime import date
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from scrapline.audit.formatting import format_status, format_term
from scrapline.audit.schemas import RegisterDate, RegisterQuery
from scrapline.models import Vehicle
from scrapline.reports.export import PAISE_PER_RUPEE
from scrapline.reports.periods import get_period_boundaries, validate_range_length
from scrapline.vehicles.evidence import get_effective_evidence, get_effective_values
from scrapline.vehicles.stage_schemas import StageField
from scrapline.vehicles.stages import PREVIOUS_STAGES

# Bounds the memory in use, and the time for which one batch blocks the event loop.
BATCH_SIZE = 200

TIME_COLUMNS = {
    RegisterDate.ORDER_CREATED: Vehicle.created_at,
    RegisterDate.RECEIVED_AT_YARD: Vehicle.yard_received_at,
    RegisterDate.CERTIFICATE_ISSUED: Vehicle.certified_at,
}

WEIGHT_HEADING = "Weight (kg)"
PRICE_HEADING = "Agreed price (₹)"
PAID_HEADING = "Paid (₹)"
IDENTIFIER_FIELDS = [field for field in StageField if field != StageField.WEIGHT_KG]
HEADINGS = [
    "Registration",
    "Customer",
    "Make",
    "Model",
    "Year",
    "Fuel",
    "Status",
    WEIGHT_HEADING,
    *map(format_term, IDENTIFIER_FIELDS),
    "Order created",
    *map(format_term, PREVIOUS_STAGES),
    "Order cancelled",
    PRICE_HEADING,
    PAID_HEADING,
]

RegisterRow = list[str | float | date | None]


def build_row(vehicle: Vehicle, timezone: ZoneInfo) -> RegisterRow:
    """The cells are in the order of HEADINGS."""
    lead, values = vehicle.lead, get_effective_values(vehicle)
    stage_times = {
        stage: evidence.advance_record.occurred_at
        for stage, evidence in get_effective_evidence(vehicle.stage_records).items()
    }
    times = [vehicle.created_at, *map(stage_times.get, PREVIOUS_STAGES), vehicle.cancelled_at]
    amounts_paise = [vehicle.agreed_price_paise, vehicle.paid_paise]
    return [
        lead.registration_number,
        lead.customer_name,
        lead.make,
        lead.model,
        lead.year,
        lead.fuel and format_term(lead.fuel),
        format_status(vehicle),
        values.get(StageField.WEIGHT_KG),
        *(values.get(field) for field in IDENTIFIER_FIELDS),
        *(time and time.astimezone(timezone).date() for time in times),
        *(None if amount is None else amount / PAISE_PER_RUPEE for amount in amounts_paise),
    ]


async def list_register_rows(
    session: AsyncSession, query: RegisterQuery, timezone: ZoneInfo
) -> list[RegisterRow]:
    validate_range_length(query)
    start_time, end_time = get_period_boundaries([query], timezone)
    time_column = TIME_COLUMNS[query.date_field]
    vehicles = await session.stream_scalars(
        select(Vehicle)
        .where(time_column >= start_time, time_column < end_time)
        .options(joinedload(Vehicle.lead), selectinload(Vehicle.stage_records))
        .order_by(time_column, Vehicle.id)
        .execution_options(yield_per=BATCH_SIZE)
    )
    return [build_row(vehicle, timezone) async for vehicle in vehicles]
