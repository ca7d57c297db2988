"""The order records and payments in the audit file."""

from zoneinfo import ZoneInfo

from scrapline.audit import styles
from scrapline.audit.document import Document, Fields
from scrapline.audit.formatting import format_rupees, format_term, format_time, join_details
from scrapline.models import OrderRecord, OrderRecordKind, Payment, Vehicle

ORDER_RECORD_BANNERS = {
    OrderRecordKind.HOLD: ("Put on hold", styles.DANGER),
    OrderRecordKind.INHERITED_HOLD: ("Hold carried over from an earlier order", styles.DANGER),
    OrderRecordKind.RELEASE: ("Hold released", styles.NEUTRAL),
    OrderRecordKind.CANCELLATION: ("Order cancelled", styles.DANGER),
    OrderRecordKind.DEPOSIT_CERTIFICATE: ("Certificate of Deposit", styles.NEUTRAL),
    OrderRecordKind.AGREED_PRICE: ("Agreed price", styles.NEUTRAL),
}


def list_order_record_fields(record: OrderRecord, timezone: ZoneInfo) -> Fields:
    yield "Recorded by", record.user.name
    yield "Time", format_time(record.occurred_at, timezone)
    if record.kind == OrderRecordKind.DEPOSIT_CERTIFICATE:
        yield "Number", record.certificate_no or "Cleared"
    if record.kind == OrderRecordKind.AGREED_PRICE:
        yield "Price", "Cleared" if record.price_paise is None else format_rupees(record.price_paise)
    yield "Reason", record.reason


def list_payment_fields(payment: Payment, timezone: ZoneInfo) -> Fields:
    yield "Recorded by", payment.recorder.name
    yield "Time", format_time(payment.created_at, timezone)
    yield "Reference", payment.reference
    if payment.voider and payment.voided_at:
        yield "Voided by", join_details(payment.voider.name, format_time(payment.voided_at, timezone))
        yield "Reason", payment.void_reason


def write_order_records(document: Document, vehicle: Vehicle, timezone: ZoneInfo) -> None:
    if vehicle.order_records:
        document.write_heading("Holds and order changes")
    for record in vehicle.order_records:
        document.write_banner(*ORDER_RECORD_BANNERS[record.kind])
        document.write_fields(list_order_record_fields(record, timezone))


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
