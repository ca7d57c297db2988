"""Computes the columns of a vehicle that repeat what its append-only records say."""

from uuid import UUID

from scrapline.core.text import compact_identifier, is_masked_copy
from scrapline.models import (
    APPLIED_PRICE_KINDS,
    MediaCategory,
    MediaKind,
    OrderRecordKind,
    Stage,
    Vehicle,
)
from scrapline.models.vehicle import STAGE_TIME_NAMES
from scrapline.vehicles.evidence import Evidence, get_effective_evidence, merge_field_values
from scrapline.vehicles.missing_records import list_missing_records
from scrapline.vehicles.stage_schemas import StageField

SEARCHED_FIELDS = (
    StageField.CHASSIS_NO,
    StageField.ENGINE_NO,
    StageField.CERTIFICATE_NO,
    StageField.SCRAPPING_CERTIFICATE_NO,
)
# `Vehicle` has a column for each.
IDENTIFIER_FIELDS = (*SEARCHED_FIELDS, StageField.REFERENCE_NUMBER)


def build_certificate_key(certificate_no: str | float | None) -> str | None:
    """Return the value that is unique among vehicles, without case, spaces and punctuation."""
    return compact_identifier(str(certificate_no)) if certificate_no else None


def find_cover_media_id(vehicle: Vehicle, collection: Evidence) -> UUID:
    vehicle_photo_ids = {
        media.id
        for media in vehicle.media
        if media.category == MediaCategory.VEHICLE and media.kind == MediaKind.PHOTO
    }
    return next(media_id for media_id in collection.media_ids if media_id in vehicle_photo_ids)


def get_advance_user_id(evidence: Evidence | None) -> UUID | None:
    return evidence.advance_record.user.id if evidence else None


def find_yard_position(vehicle: Vehicle, receipt: Evidence) -> str | None:
    """Return the position of the latest move since `receipt`, or else the position in `receipt`."""
    moves = [
        record
        for record in reversed(vehicle.order_records)
        if record.kind == OrderRecordKind.YARD_POSITION
        and record.occurred_at >= receipt.advance_record.occurred_at
    ]
    if moves:
        return max(moves, key=lambda move: move.occurred_at).yard_position
    return str(receipt.values.get(StageField.YARD_POSITION, "")) or None


def update_order_columns(vehicle: Vehicle) -> None:
    cancellation = vehicle.find_last_order_record(OrderRecordKind.CANCELLATION)
    deposit = vehicle.find_last_order_record(OrderRecordKind.DEPOSIT_CERTIFICATE)
    price = vehicle.find_last_order_record(*APPLIED_PRICE_KINDS)
    hold_reason = vehicle.active_hold.reason if vehicle.active_hold else None
    if not is_masked_copy(vehicle.hold_reason, hold_reason):
        vehicle.hold_reason = hold_reason
    vehicle.cancelled_at = cancellation.occurred_at if cancellation else None
    vehicle.deposit_certificate_no = deposit.certificate_no if deposit else None
    vehicle.agreed_price_paise = price.price_paise if price else None

    report = vehicle.find_last_order_record(OrderRecordKind.REPORTED_COLLECTION)
    is_unsettled = report and all(record.received_at < report.occurred_at for record in vehicle.stage_records)
    vehicle.reported_collector_name = report.user.name if report and is_unsettled else None


def update_stage_columns(vehicle: Vehicle, evidence_by_stage: dict[Stage, Evidence]) -> None:
    if move := vehicle.last_move:
        vehicle.stage, vehicle.stage_entered_at = move.stage, move.occurred_at
    collection = evidence_by_stage.get(Stage.COLLECTED)
    vehicle.cover_media_id = find_cover_media_id(vehicle, collection) if collection else None
    receipt = evidence_by_stage.get(Stage.RECEIVED_AT_YARD)
    vehicle.yard_position = find_yard_position(vehicle, receipt) if receipt else None


def update_metric_columns(vehicle: Vehicle, evidence_by_stage: dict[Stage, Evidence]) -> None:
    for stage, column_name in STAGE_TIME_NAMES.items():
        evidence = evidence_by_stage.get(stage)
        setattr(vehicle, column_name, evidence.advance_record.occurred_at if evidence else None)
    receipt = evidence_by_stage.get(Stage.RECEIVED_AT_YARD)
    vehicle.weight_kg = float(receipt.values[StageField.WEIGHT_KG]) if receipt else None
    vehicle.yard_receiver_id = get_advance_user_id(receipt)
    vehicle.certifier_id = get_advance_user_id(evidence_by_stage.get(Stage.CERTIFICATE_ISSUED))
    vehicle.closer_id = get_advance_user_id(evidence_by_stage.get(Stage.CLOSED))


def update_derived_columns(vehicle: Vehicle) -> None:
    """Recompute every derived column of `vehicle`, which must come from `load_vehicle`."""
    evidence_by_stage = get_effective_evidence(vehicle.stage_records)
    update_order_columns(vehicle)
    update_stage_columns(vehicle, evidence_by_stage)
    update_metric_columns(vehicle, evidence_by_stage)
    vehicle.missing_records = list_missing_records(vehicle, evidence_by_stage)
    values = merge_field_values(vehicle, evidence_by_stage)
    vehicle.set_values({field.attribute_name: values.get(field) for field in IDENTIFIER_FIELDS})
    vehicle.search_text = "\n".join(
        compact_identifier(str(values[field])) for field in SEARCHED_FIELDS if field in values
    )
    vehicle.certificate_key = build_certificate_key(values.get(StageField.CERTIFICATE_NO))
    vehicle.scrapping_certificate_key = build_certificate_key(values.get(StageField.SCRAPPING_CERTIFICATE_NO))
