"""The first page of the audit file: the values and stages now in effect."""

from zoneinfo import ZoneInfo

from scrapline.audit import styles
from scrapline.audit.document import PAGE_MARGIN, Document
from scrapline.audit.formatting import (
    format_registration,
    format_rupees,
    format_status,
    format_term,
    format_time,
    format_values,
    format_vehicle_description,
)
from scrapline.config import Settings
from scrapline.core.phones import format_phone
from scrapline.models import OrderRecordKind, Vehicle
from scrapline.vehicles.evidence import get_effective_evidence, get_effective_values
from scrapline.vehicles.stages import PREVIOUS_STAGES

DISCLAIMER = (
    "This is the business's own record of its work on this vehicle. It is not a government certificate. "
    "Certificate numbers are as entered by staff."
)
TITLE_PADDING = 11
PLATE_HEIGHT = 13
PLATE_STRIPE_WIDTH = 5
PLATE_PADDING = 4


def write_title(document: Document, business_name: str, subtitle: str) -> None:
    name_height = document.measure_height(business_name, styles.TITLE, document.epw)
    height = name_height + styles.SUBTITLE.line_height + 2 * TITLE_PADDING
    document.fill_rectangle(styles.NAVY, 0, 0, document.w, height)
    document.fill_rectangle(styles.GOLD, 0, height, document.w, 1.2)
    document.set_y(TITLE_PADDING)
    document.write_text(business_name, styles.TITLE)
    document.write_text(subtitle, styles.SUBTITLE)
    document.set_y(height + 9)


def draw_number_plate(document: Document, registration_number: str) -> None:
    inset = PLATE_STRIPE_WIDTH + 2 * PLATE_PADDING
    line_width = document.get_string_width(document.prepare_text(registration_number, styles.PLATE))
    text_width = min(line_width + 1, document.epw - inset)
    padding = (PLATE_HEIGHT - styles.PLATE.line_height) / 2
    top, height = (
        document.y,
        document.measure_height(registration_number, styles.PLATE, text_width) + 2 * padding,
    )
    document.fill_rectangle(styles.PRIMARY, PAGE_MARGIN + 0.2, top + 0.2, PLATE_STRIPE_WIDTH, height - 0.4)
    document.set_draw_color(styles.TEXT_COLOR)
    document.set_line_width(0.6)
    document.rect(PAGE_MARGIN, top, text_width + inset, height, round_corners=True, corner_radius=1.5)
    document.set_y(top + padding)
    text_x = PAGE_MARGIN + PLATE_STRIPE_WIDTH + PLATE_PADDING
    document.write_text(registration_number, styles.PLATE, x=text_x, width=text_width)
    document.set_y(top + height + 3)


def write_stage_table(document: Document, vehicle: Vehicle, timezone: ZoneInfo) -> None:
    evidence_by_stage = get_effective_evidence(vehicle.stage_records)
    rows = [["Order created", format_time(vehicle.created_at, timezone), vehicle.creator.name]]
    for stage in PREVIOUS_STAGES:
        if evidence := evidence_by_stage.get(stage):
            record = evidence.advance_record
            name = f"{format_term(stage)} (corrected)" if evidence.is_corrected else format_term(stage)
            rows.append([name, format_time(record.occurred_at, timezone), record.user.name])
        else:
            rows.append([format_term(stage), "Not reached", ""])
    document.write_heading("Stages")
    document.write_table(["Stage", "Time", "Recorded by"], rows)


def write_summary(document: Document, vehicle: Vehicle, settings: Settings) -> None:
    lead, price_paise = vehicle.lead, vehicle.agreed_price_paise
    write_title(document, settings.business_name, "Vehicle audit file")
    draw_number_plate(document, format_registration(lead.registration_number or "No registration"))
    document.write_text(DISCLAIMER, styles.FOOTNOTE)
    if vehicle.is_held:
        document.write_banner("On hold: do not dismantle", styles.DANGER)
    if vehicle.is_cancelled:
        document.write_banner("This order was cancelled", styles.DANGER)
    if vehicle.missing_records:
        document.write_banner("This file is incomplete: see Missing records", styles.WARNING)
    if vehicle.find_last_order_record(OrderRecordKind.IDENTITY_CORRECTION):
        document.write_banner("Details were corrected: see Holds and order changes", styles.WARNING)

    document.write_heading("Summary")
    document.write_fields(
        [
            ("Vehicle", format_vehicle_description(lead)),
            (
                "Registration",
                "Never registered. The number above is the chassis number." if lead.is_unregistered else None,
            ),
            ("Status", format_status(vehicle)),
            ("Customer", lead.customer_name),
            ("Phone", format_phone(lead.phone, settings.phone_region)),
            ("Address", lead.address),
            ("Pickup address", vehicle.current_pickup.address if vehicle.current_pickup else None),
            *format_values(get_effective_values(vehicle)),
            ("Agreed price", None if price_paise is None else format_rupees(price_paise)),
            ("Paid", format_rupees(vehicle.paid_paise) if price_paise or vehicle.paid_paise else None),
        ]
    )
    write_stage_table(document, vehicle, settings.business_timezone)
