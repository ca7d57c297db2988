"""The order records and payments in the audit file."""

from zoneinfo import ZoneInfo

from scrapline.audit import styles
from scrapline.audit.document import Document, Fields
from scrapline.audit.file_sections import list_file_record_fields
from scrapline.audit.formatting import (
    format_date,
    format_registration,
    format_rupees,
    format_term,
    format_time,
    join_details,
)
from scrapline.audit.photos import PhotoWriter
from scrapline.config import Settings
from scrapline.core.phones import format_phone
from scrapline.models import PRICE_RECORD_KINDS, OrderRecord, OrderRecordKind, Payment, RecordedField, Vehicle

ORDER_RECORD_BANNERS = {
    OrderRecordKind.HOLD: ("Put on hold", styles.DANGER),
    OrderRecordKind.INHERITED_HOLD: ("Hold carried over from another order", styles.DANGER),
    OrderRecordKind.HOLD_TRANSFER: ("Hold moved to a new order", styles.NEUTRAL),
    OrderRecordKind.RELEASE: ("Hold released", styles.NEUTRAL),
    OrderRecordKind.CANCELLATION: ("Order cancelled", styles.DANGER),
    OrderRecordKind.DEPOSIT_CERTIFICATE: ("Certificate of Deposit", styles.NEUTRAL),
    OrderRecordKind.AGREED_PRICE: ("Agreed price", styles.NEUTRAL),
    OrderRecordKind.HANDOVER_PRICE: ("Price lowered at handover", styles.WARNING),
    OrderRecordKind.UNAPPLIED_HANDOVER_PRICE: ("Price proposed at handover, not applied", styles.WARNING),
    OrderRecordKind.DROP_OFF: ("Customer brings the vehicle", styles.NEUTRAL),
    OrderRecordKind.YARD_POSITION: ("Moved within the yard", styles.NEUTRAL),
    OrderRecordKind.PAPERS_CHANGE: ("Papers updated", styles.NEUTRAL),
    OrderRecordKind.CERTIFICATE_DETAILS: ("Certificate date or copy", styles.NEUTRAL),
    OrderRecordKind.WAIVER: ("Missing record waived", styles.WARNING),
    OrderRecordKind.WAIVER_WITHDRAWAL: ("Waiver withdrawn", styles.NEUTRAL),
    OrderRecordKind.DETAILS_CHANGE: ("Details changed", styles.NEUTRAL),
    OrderRecordKind.IDENTITY_CORRECTION: ("Vehicle details corrected", styles.WARNING),
    OrderRecordKind.EVIDENCE_STRIKE: ("Additional evidence struck out", styles.WARNING),
    OrderRecordKind.REPORTED_COLLECTION: ("Collection reported by an earlier agent", styles.WARNING),
}
FIELD_LABELS = {
    RecordedField.REGISTRATION_NUMBER: "Registration",
    RecordedField.IS_UNREGISTERED: "Never registered",
    RecordedField.CUSTOMER_NAME: "Customer",
}


def format_field_value(field: RecordedField, value: str | int | bool | None, phone_region: str) -> str:
    if isinstance(value, bool):
        return "Yes" if value else "No"
    if not value:
        return "(empty)"
    if field in (RecordedField.PHONE, RecordedField.SECOND_PHONE):
        return format_phone(str(value), phone_region)
    if field == RecordedField.REGISTRATION_NUMBER:
        return format_registration(str(value))
    return format_term(str(value)) if field in (RecordedField.FUEL, RecordedField.CATEGORY) else str(value)


def list_order_record_fields(record: OrderRecord, photos: PhotoWriter, settings: Settings) -> Fields:
    yield (
        "Hold placed by" if record.kind == OrderRecordKind.HOLD_TRANSFER else "Recorded by",
        record.user.name,
    )
    yield "Time", format_time(record.occurred_at, settings.business_timezone)
    for change in record.changes:
        field = change["field"]
        label = FIELD_LABELS.get(field) or format_term(field)
        yield f"{label} before", format_field_value(field, change["old_value"], settings.phone_region)
        yield f"{label} after", format_field_value(field, change["new_value"], settings.phone_region)
    if record.kind == OrderRecordKind.DEPOSIT_CERTIFICATE:
        yield "Number", record.certificate_no or "Cleared"
    if record.kind == OrderRecordKind.YARD_POSITION:
        yield "Yard position", record.yard_position or "Cleared"
    if record.kind in PRICE_RECORD_KINDS:
        yield "Price", "Cleared" if record.price_paise is None else format_rupees(record.price_paise)
    yield from list_file_record_fields(record, photos)
    yield "Reason", record.reason


def list_payment_fields(payment: Payment, timezone: ZoneInfo) -> Fields:
    yield "Recorded by", payment.recorder.name
    yield "Time", format_time(payment.created_at, timezone)
    yield "Paid on", format_date(payment.backdated_to, timezone) if payment.backdated_to else None
    yield "Reference", payment.reference
    if payment.voider and payment.voided_at:
        yield "Voided by", join_details(payment.voider.name, format_time(payment.voided_at, timezone))
        yield "Reason", payment.void_reason


def write_order_records(
    document: Document, vehicle: Vehicle, photos: PhotoWriter, settings: Settings
) -> None:
    if vehicle.order_records:
        document.write_heading("Holds and order changes")
    for record in vehicle.order_records:
        document.write_banner(*ORDER_RECORD_BANNERS[record.kind])
        document.write_fields(list_order_record_fields(record, photos, settings))


def write_payments(document: Document, vehicle: Vehicle, timezone: ZoneInfo) -> None:
    if vehicle.payments:
        document.write_heading("Payments")
    for payment in vehicle.payments:
        title = join_details(format_rupees(payment.amount_paise), format_term(payment.method))
        if payment.voided_at:
            document.write_banner(f"{title} (voided)", styles.MUTED)
        else:
            document.write_banner(title, styles.NEUTRAL)
        document.write_fields(list_payment_fields(payment, timezone))
