"""Selects the vehicles of the register, one row each."""

from datetime import date
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from scrapline.audit.formatting import format_status, format_term
from scrapline.audit.schemas import RegisterDate, RegisterQuery
from scrapline.core.schemas import PAISE_PER_RUPEE
from scrapline.leads.queries import LEAD_SUBJECT_COLUMNS
from scrapline.models import Vehicle
from scrapline.models.vehicle import STAGE_TIME_NAMES
from scrapline.reports.periods import get_period_boundaries, validate_range_length
from scrapline.vehicles.derived_columns import IDENTIFIER_FIELDS

# Bounds the memory in use, and the time for which one batch blocks the event loop.
BATCH_SIZE = 300

TIME_COLUMNS = {
    RegisterDate.ORDER_CREATED: Vehicle.created_at,
    RegisterDate.RECEIVED_AT_YARD: Vehicle.yard_received_at,
    RegisterDate.CERTIFICATE_ISSUED: Vehicle.certified_at,
}

WEIGHT_HEADING = "Weight (kg)"
PRICE_HEADING = "Agreed price (₹)"
PAID_HEADING = "Paid (₹)"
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
    *map(format_term, STAGE_TIME_NAMES),
    "Order cancelled",
    PRICE_HEADING,
    PAID_HEADING,
]

RegisterRow = list[str | float | date | None]


def build_row(vehicle: Vehicle, timezone: ZoneInfo) -> RegisterRow:
    """Return the vehicle's cells in the order of HEADINGS."""
    lead = vehicle.lead
    stage_times = [getattr(vehicle, column_name) for column_name in STAGE_TIME_NAMES.values()]
    times = [vehicle.created_at, *stage_times, vehicle.cancelled_at]
    amounts_paise = [vehicle.agreed_price_paise, vehicle.paid_paise]
    return [
        f"Never registered (chassis {lead.registration_number})"
        if lead.is_unregistered
        else lead.registration_number,
        lead.customer_name,
        lead.make,
        lead.model,
        lead.year,
        lead.fuel and format_term(lead.fuel),
        format_status(vehicle),
        vehicle.weight_kg,
        *(getattr(vehicle, field.attribute_name) for field in IDENTIFIER_FIELDS),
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
        .options(joinedload(Vehicle.lead).load_only(*LEAD_SUBJECT_COLUMNS))
        .order_by(time_column, Vehicle.id)
        .execution_options(yield_per=BATCH_SIZE)
    )
    return [build_row(vehicle, timezone) async for batch in vehicles.partitions() for vehicle in batch]
