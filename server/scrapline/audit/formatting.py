"""The labels and number formats of the audit file and the register. They match the app's."""

import re
from datetime import datetime
from zoneinfo import ZoneInfo

from scrapline.core.schemas import PAISE_PER_RUPEE
from scrapline.models import Fuel, Lead, MediaCategory, MediaKind, PaymentMethod, Vehicle
from scrapline.reports.labels import format_label
from scrapline.vehicles.evidence import FieldValues
from scrapline.vehicles.stage_schemas import ChecklistAnswer, ChecklistItem, StageField

# Indian digit grouping separates the last three digits, then each pair.
DIGIT_GROUP_BOUNDARY = re.compile(r"(?<=\d)(?=(?:\d\d)*\d{3}\.)")
# In Delhi, the first letter after the district number is the vehicle class and belongs to that group.
DELHI_REGISTRATION = re.compile(r"(DL)(\d{1,2}[A-Z])([A-Z]{0,2})(\d{4})", re.ASCII)
STANDARD_REGISTRATION = re.compile(r"([A-Z]{2})(\d{1,2})([A-Z]{0,3})(\d{4})", re.ASCII)

IRREGULAR_TERMS: dict[str, str] = {
    ChecklistAnswer.RECYCLED: "For recycling",
    ChecklistItem.BODY_STEEL: "Body and chassis steel",
    ChecklistItem.ELECTRICALS: "Wiring and electricals",
    ChecklistItem.NON_FERROUS_METALS: "Aluminium and copper",
    Fuel.CNG: "CNG",
    Fuel.LPG: "LPG",
    MediaCategory.CHASSIS_CUTOUT: "Chassis cut-out",
    MediaCategory.OWNER_ID: "Owner ID",
    MediaKind.PDF: "PDF",
    PaymentMethod.UPI: "UPI",
    StageField.CERTIFICATE_NO: "Certificate of Deposit no.",
    StageField.CHASSIS_NO: "Chassis no.",
    StageField.CUTOUT_LOCATION: "Cut-out kept at",
    StageField.ENGINE_NO: "Engine no.",
    StageField.REFERENCE_NUMBER: "Registration cancellation ref.",
    StageField.SCRAPPING_CERTIFICATE_NO: "Certificate of Scrapping no.",
    StageField.WEIGHT_KG: "Weight",
}


def format_term(enum_value: str) -> str:
    return IRREGULAR_TERMS.get(enum_value) or format_label(enum_value)


def format_number(value: float) -> str:
    return DIGIT_GROUP_BOUNDARY.sub(",", f"{value:.2f}").removesuffix(".00")


def format_rupees(amount_paise: int) -> str:
    return f"₹{format_number(amount_paise / PAISE_PER_RUPEE)}"


def format_registration(registration_number: str) -> str:
    """Space "DL3CAB4821" into groups. Any other form is printed as it was typed."""
    match = DELHI_REGISTRATION.fullmatch(registration_number) or STANDARD_REGISTRATION.fullmatch(
        registration_number
    )
    return " ".join(filter(None, match.groups())) if match else registration_number


def format_date(instant: datetime, timezone: ZoneInfo) -> str:
    local_time = instant.astimezone(timezone)
    return f"{local_time.day} {local_time:%b %Y}"


def format_time(instant: datetime, timezone: ZoneInfo) -> str:
    local_time = instant.astimezone(timezone)
    period = "am" if local_time.hour < 12 else "pm"
    return f"{format_date(instant, timezone)}, {local_time.hour % 12 or 12}:{local_time:%M} {period}"


def join_details(*details: object) -> str:
    return " · ".join(str(detail) for detail in details if detail)


def format_vehicle_description(lead: Lead) -> str:
    return join_details(f"{lead.make} {lead.model}".strip(), lead.year, lead.fuel and format_term(lead.fuel))


def format_status(vehicle: Vehicle) -> str:
    stage_name = format_term(vehicle.stage)
    if vehicle.is_cancelled:
        return f"Order cancelled ({stage_name})"
    return f"On hold ({stage_name})" if vehicle.is_held else stage_name


def format_values(values: FieldValues) -> list[tuple[str, str]]:
    return [
        (format_term(field), value if isinstance(value, str) else f"{format_number(value)} kg")
        for field in StageField
        if (value := values.get(field)) is not None
    ]
