"""Every stage record and evidence addition of a vehicle, in the order recorded."""

from datetime import timedelta
from zoneinfo import ZoneInfo

from scrapline.audit import styles
from scrapline.audit.document import Document, Fields
from scrapline.audit.formatting import format_term, format_time, format_values, join_details
from scrapline.audit.handover import draw_signature, list_handover_fields
from scrapline.audit.photos import PhotoWriter
from scrapline.models import EvidenceAddition, StageRecord, StageRecordKind, Vehicle
from scrapline.vehicles.evidence import get_effective_evidence, read_field_values
from scrapline.vehicles.stage_schemas import ChecklistAnswer, ChecklistItem
from scrapline.vehicles.stages import NEXT_STAGES

# A record that took longer to reach the server was queued on the phone, so both times are printed.
MAX_ONLINE_DELAY = timedelta(minutes=5)
HISTORY_NOTE = (
    "Records are never changed or deleted; a correction or a move back is a new record. Pictures are reduced "
    "copies. The code under each is the SHA-256 of the stored file."
)


def list_author_fields(record: StageRecord | EvidenceAddition, timezone: ZoneInfo) -> Fields:
    yield "Recorded by", record.user.name
    yield "Time", format_time(record.occurred_at, timezone)
    if record.received_at - record.occurred_at > MAX_ONLINE_DELAY:
        yield "Received by the server", format_time(record.received_at, timezone)


def list_evidence_fields(record: StageRecord) -> Fields:
    if record.lat is not None:
        yield "Location", f"{record.lat:.5f}, {record.lng:.5f} (within {record.accuracy_meters:.0f} m)"
    empty_value = "Cleared" if record.kind == StageRecordKind.CORRECTION else None
    for label, value in format_values(read_field_values(record)):
        yield label, value or empty_value
    for answer in ChecklistAnswer:
        items = [format_term(item) for item in ChecklistItem if record.checklist.get(item) == answer]
        yield format_term(answer), ", ".join(items)


def describe_record(record: StageRecord, *, is_undone: bool) -> tuple[str, styles.Tone]:
    stage_name = format_term(record.stage)
    if record.kind == StageRecordKind.ROLLBACK:
        return f"Moved back from {format_term(NEXT_STAGES[record.stage])} to {stage_name}", styles.DANGER
    is_correction = record.kind == StageRecordKind.CORRECTION
    title = f"Correction of {stage_name}" if is_correction else stage_name
    if is_undone:
        return f"{title} (later undone)", styles.MUTED
    return title, styles.WARNING if is_correction else styles.NEUTRAL


def write_stage_records(
    document: Document, vehicle: Vehicle, photos: PhotoWriter, timezone: ZoneInfo
) -> None:
    document.write_heading("Stage records")
    if not vehicle.stage_records:
        document.write_text("No stage has been recorded yet.", styles.LABEL)
        return
    document.write_text(HISTORY_NOTE, styles.FOOTNOTE)
    evidence_by_stage = get_effective_evidence(vehicle.stage_records)
    for number, record in enumerate(vehicle.stage_records, start=1):
        evidence = evidence_by_stage.get(record.stage)
        is_undone = evidence is None or record.sequence_number < evidence.advance_record.sequence_number
        title, tone = describe_record(record, is_undone=is_undone)
        if evidence and evidence.is_corrected and record is evidence.advance_record:
            title += " (later corrected)"
        document.write_banner(f"{number}. {title}", tone)
        document.write_fields(
            [
                *list_author_fields(record, timezone),
                *list_evidence_fields(record),
                *list_handover_fields(record),
                ("Withdrawn", ", ".join(map(photos.format_name, record.superseded_media_ids))),
                ("Note" if record.kind == StageRecordKind.ADVANCE else "Reason", record.note),
            ]
        )
        draw_signature(document, record.signature)
        photos.write_grid(record.media_ids)


def write_evidence_additions(
    document: Document, vehicle: Vehicle, photos: PhotoWriter, timezone: ZoneInfo
) -> None:
    if vehicle.evidence_additions:
        document.write_heading("Additional evidence")
    for addition in vehicle.evidence_additions:
        title = f"Taken for {format_term(addition.stage)}"
        fields = [
            *list_author_fields(addition, timezone),
            *list_handover_fields(addition),
            ("Note", addition.note),
        ]
        if strike := vehicle.find_strike(addition):
            document.write_banner(f"{title} (struck out)", styles.MUTED)
            document.write_fields(
                [
                    *fields,
                    ("Withdrawn", ", ".join(map(photos.format_name, addition.media_ids))),
                    (
                        "Struck out by",
                        join_details(strike.user.name, format_time(strike.occurred_at, timezone)),
                    ),
                    ("Reason", strike.reason),
                ]
            )
        else:
            document.write_banner(title, styles.NEUTRAL)
            document.write_fields(fields)
            draw_signature(document, addition.signature)
            photos.write_grid(addition.media_ids)
