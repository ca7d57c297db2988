"""The one-page receipt that the seller gets at the collection."""

from datetime import datetime

from scrapline.audit import styles
from scrapline.audit.document import COLUMN_GAP, LABEL_WIDTH, Document, Fields
from scrapline.audit.formatting import (
    format_registration,
    format_rupees,
    format_time,
    format_vehicle_description,
    join_details,
)
from scrapline.audit.handover import draw_signature, list_handover_fields
from scrapline.audit.summary import draw_number_plate, write_title
from scrapline.config import Settings
from scrapline.core.files import ExportedFile, build_file_stem
from scrapline.core.phones import format_phone
from scrapline.models import PRICE_RECORD_KINDS, OrderRecordKind, Stage, StageRecord, User, Vehicle
from scrapline.vehicles.access import can_view_customer_contact, can_view_price, can_view_signature
from scrapline.vehicles.evidence import get_effective_evidence

TITLE = "Vehicle collection receipt"
DISCLAIMER = "This receipt is not a government certificate"
EXPLANATION = (
    "It confirms only that the vehicle was handed over. The Certificate of Deposit and the Certificate of "
    "Vehicle Scrapping are issued separately, in the government's register."
)
# With this limit, the longest possible values still fit one page.
MAX_VALUE_LINE_COUNT = 3


def truncate_value(document: Document, value: str) -> str:
    lines = document.prepare_lines(
        " ".join(value.split()), styles.BODY, document.epw - LABEL_WIDTH - COLUMN_GAP
    )
    if len(lines) <= MAX_VALUE_LINE_COUNT:
        return "\n".join(lines)
    return "\n".join(lines[:MAX_VALUE_LINE_COUNT])[:-4] + "…"


def list_price_fields(vehicle: Vehicle, collection: StageRecord) -> Fields:
    """Yield the price as it stood at `collection`, which the seller signed, and any later change apart."""
    records = [
        record
        for record in vehicle.order_records
        if record.kind in PRICE_RECORD_KINDS and record.occurred_at <= collection.received_at
    ]
    prices = [
        record.price_paise for record in records if record.kind != OrderRecordKind.UNAPPLIED_HANDOVER_PRICE
    ]
    price_paise = prices[-1] if prices else None
    if price_paise is not None:
        yield "Agreed price", format_rupees(price_paise)
    # A price from an undone or rejected collection is not a term of this one.
    record = next(
        (record for record in reversed(records) if record.occurred_at == collection.occurred_at), None
    )
    if record and record.kind == OrderRecordKind.HANDOVER_PRICE:
        yield "Reason for the lower price", record.reason
    if record and record.kind == OrderRecordKind.UNAPPLIED_HANDOVER_PRICE:
        yield "Proposed at handover", f"{format_rupees(record.price_paise or 0)} (not applied)"
    if vehicle.agreed_price_paise is not None and vehicle.agreed_price_paise != price_paise:
        yield "Changed later by the office to", format_rupees(vehicle.agreed_price_paise)
    if vehicle.agreed_price_paise is not None or vehicle.paid_paise:
        yield "Paid so far", format_rupees(vehicle.paid_paise)


def list_receipt_fields(vehicle: Vehicle, collection: StageRecord, user: User, settings: Settings) -> Fields:
    """Yield the fields that `user` may see: a yard operator's receipt has no contact details or money."""
    lead = vehicle.lead
    yield "Vehicle", format_vehicle_description(lead)
    yield "Customer", lead.customer_name
    if can_view_customer_contact(user, vehicle):
        yield "Phone", format_phone(lead.phone, settings.phone_region)
        yield "Collected from", vehicle.current_pickup.address if vehicle.current_pickup else None
    time_label = "Brought to the yard" if vehicle.is_drop_off else "Collected"
    yield time_label, format_time(collection.occurred_at, settings.business_timezone)
    yield "Received by", collection.user.name
    if can_view_price(user, vehicle):
        yield from list_price_fields(vehicle, collection)
    yield from list_handover_fields(collection)


def build_receipt_file(vehicle: Vehicle, *, user: User, settings: Settings, now: datetime) -> ExportedFile:
    """Return the PDF of a collected `vehicle`. It blocks on the CPU, so call it through an `Executor`."""
    collection = get_effective_evidence(vehicle.stage_records)[Stage.COLLECTED].advance_record
    registration_number = vehicle.lead.registration_number or ""
    document = Document()
    document.set_properties(join_details(TITLE, registration_number), settings.business_name, now)
    document.set_auto_page_break(False)

    write_title(document, settings.business_name, TITLE)
    draw_number_plate(document, format_registration(registration_number))
    document.write_banner(DISCLAIMER, styles.WARNING)
    document.write_text(EXPLANATION, styles.FOOTNOTE)
    document.ln(3)
    document.write_fields(
        (label, value and truncate_value(document, value))
        for label, value in list_receipt_fields(vehicle, collection, user, settings)
    )
    if can_view_signature(user, collection):
        draw_signature(document, collection.signature)
    elif collection.signature:
        document.write_fields([("Signature", "On record")])
    document.write_footers(f"Issued {format_time(now, settings.business_timezone)}")

    return ExportedFile.from_content(
        bytes(document.output()),
        file_name=f"Receipt_{build_file_stem(registration_number, default='Vehicle')}.pdf",
        media_type="application/pdf",
    )
