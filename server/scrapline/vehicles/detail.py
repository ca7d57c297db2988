from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import PAYMENT_VIEWER_ROLES
from scrapline.config import Settings
from scrapline.core.schemas import DeviceLocation
from scrapline.leads.access import can_open_lead
from scrapline.media.schemas import MediaDetail
from scrapline.media.service import build_media_detail
from scrapline.models import (
    CONTACT_FIELDS,
    PRICE_RECORD_KINDS,
    EvidenceAddition,
    OrderRecordKind,
    StageRecord,
    User,
    Vehicle,
)
from scrapline.pickups.queries import build_customer_phones, build_pickup_summary
from scrapline.vehicles.access import (
    EVIDENCE_STRIKE_ROLES,
    FILE_CORRECTION_ROLES,
    HOLD_ROLES,
    can_book_pickup,
    can_cancel_order,
    can_hold_vehicle,
    can_record_certificate,
    can_replace_documents,
    can_roll_back_stage,
    can_set_yard_position,
    can_share_receipt,
    can_view_customer_contact,
    can_view_price,
    get_allowed_stages,
)
from scrapline.vehicles.balance import build_balance
from scrapline.vehicles.evidence import (
    Evidence,
    get_effective_evidence,
    merge_field_values,
    read_field_values,
)
from scrapline.vehicles.file_detail import build_vehicle_file, is_hidden_file_record
from scrapline.vehicles.handovers import build_handover_detail
from scrapline.vehicles.loading import load_vehicle
from scrapline.vehicles.overdue import is_overdue
from scrapline.vehicles.schemas import (
    ChecklistEntry,
    CustomerContact,
    EvidenceAdditionDetail,
    OrderRecordDetail,
    PickupAssignment,
    StageEvidence,
    StageRecordDetail,
    VehicleDetail,
)
from scrapline.vehicles.stage_schemas import ChecklistItem, StageField

CHECKLIST_ORDER: list[str] = list(ChecklistItem)


def build_checklist_entries(checklist: dict[str, str]) -> list[ChecklistEntry]:
    # JSONB does not keep key order, so the enum supplies it.
    items = sorted(checklist, key=CHECKLIST_ORDER.index)
    return [ChecklistEntry(item=item, answer=checklist[item]) for item in items]


def build_stage_evidence(
    evidence: Evidence, media_by_id: dict[UUID, MediaDetail], user: User, *, include_location: bool
) -> StageEvidence:
    record = evidence.advance_record
    has_location = record.lat is not None
    return StageEvidence.from_entity(
        record,
        values=evidence.values,
        checklist=build_checklist_entries(evidence.checklist),
        media=[media_by_id[media_id] for media_id in evidence.media_ids],
        handover=build_handover_detail(record, user),
        is_corrected=evidence.is_corrected,
        has_location=has_location,
        location=DeviceLocation.model_validate(record) if has_location and include_location else None,
    )


def build_record_detail(
    record: StageRecord, media_by_id: dict[UUID, MediaDetail], user: User
) -> StageRecordDetail:
    return StageRecordDetail.from_entity(
        record,
        values=read_field_values(record),
        checklist=build_checklist_entries(record.checklist),
        handover=build_handover_detail(record, user),
        media=[media_by_id[media_id] for media_id in record.media_ids],
        superseded_media=[media_by_id[media_id] for media_id in record.superseded_media_ids],
    )


def build_addition_detail(
    addition: EvidenceAddition, vehicle: Vehicle, media_by_id: dict[UUID, MediaDetail], user: User
) -> EvidenceAdditionDetail:
    media = [media_by_id[media_id] for media_id in addition.media_ids]
    return EvidenceAdditionDetail.from_entity(
        addition,
        media=media,
        handover=build_handover_detail(addition, user),
        strike=vehicle.find_strike(addition),
    )


def list_visible_order_records(vehicle: Vehicle, user: User) -> list[OrderRecordDetail]:
    """Return the order records without the prices, phones and addresses that `user` may not see."""
    hidden_fields = () if can_view_customer_contact(user, vehicle) else CONTACT_FIELDS
    details = []
    for record in vehicle.order_records:
        changes = [change for change in record.changes if change["field"] not in hidden_fields]
        is_own_price = record.user_id == user.id and can_view_price(user, vehicle)
        is_hidden_price = record.kind in PRICE_RECORD_KINDS and not (
            user.role in PAYMENT_VIEWER_ROLES or is_own_price
        )
        is_hidden_change = record.kind == OrderRecordKind.DETAILS_CHANGE and not changes
        if not (is_hidden_price or is_hidden_change or is_hidden_file_record(record, user)):
            details.append(OrderRecordDetail.from_entity(record, changes=changes))
    return details


def build_customer_contact(vehicle: Vehicle, settings: Settings) -> CustomerContact:
    return CustomerContact(
        **dict(build_customer_phones(vehicle.lead, settings)),
        address=vehicle.customer_address,
    )


def build_vehicle_detail(vehicle: Vehicle, *, user: User, settings: Settings, now: datetime) -> VehicleDetail:
    """Return `vehicle`, which must come from `load_vehicle`, as `user` may see it."""
    pickup = vehicle.current_pickup
    media_by_id = {media.id: build_media_detail(media, user) for media in vehicle.media}
    evidence_by_stage = get_effective_evidence(vehicle.stage_records)
    values = merge_field_values(vehicle, evidence_by_stage)
    can_view_contact = can_view_customer_contact(user, vehicle)
    return VehicleDetail.from_entity(
        vehicle,
        subject=vehicle.lead,
        **dict(build_vehicle_file(vehicle, evidence_by_stage, user)),
        is_overdue=is_overdue(vehicle, now),
        balance=build_balance(vehicle) if user.role in PAYMENT_VIEWER_ROLES else None,
        pickup_time=pickup,
        pickup_assignment=(
            PickupAssignment(agent_name=pickup.agent.name, area=pickup.area if can_view_contact else None)
            if pickup and pickup.is_open
            else None
        ),
        pickup_id=pickup.id if pickup else None,
        chassis_no=values.get(StageField.CHASSIS_NO),
        engine_no=values.get(StageField.ENGINE_NO),
        certificate_no=values.get(StageField.CERTIFICATE_NO),
        lead_notes=vehicle.lead.notes if can_book_pickup(user, vehicle) else "",
        agreed_price_paise=vehicle.agreed_price_paise if can_view_price(user, vehicle) else None,
        customer_contact=build_customer_contact(vehicle, settings) if can_view_contact else None,
        pickups=[build_pickup_summary(attempt, user) for attempt in vehicle.pickups],
        # A collection's location reveals the customer's address, so it has the same access rule.
        evidence=[
            build_stage_evidence(evidence, media_by_id, user, include_location=can_view_contact)
            for evidence in evidence_by_stage.values()
        ],
        stage_records=[build_record_detail(record, media_by_id, user) for record in vehicle.stage_records],
        order_records=list_visible_order_records(vehicle, user),
        evidence_additions=[
            build_addition_detail(addition, vehicle, media_by_id, user)
            for addition in vehicle.evidence_additions
        ],
        allowed_stages=get_allowed_stages(user, vehicle),
        can_open_lead=can_open_lead(user, vehicle.lead),
        can_book_pickup=can_book_pickup(user, vehicle),
        can_move_back=can_roll_back_stage(user, vehicle),
        can_hold=can_hold_vehicle(user, vehicle),
        can_release=user.role in HOLD_ROLES and vehicle.is_held,
        can_cancel=can_cancel_order(user, vehicle),
        can_record_certificate=can_record_certificate(user, vehicle),
        can_correct_identity=user.role in FILE_CORRECTION_ROLES,
        can_replace_documents=can_replace_documents(user, vehicle),
        can_set_yard_position=can_set_yard_position(user, vehicle),
        can_share_receipt=can_share_receipt(user, vehicle),
        can_strike_evidence=user.role in EVIDENCE_STRIKE_ROLES,
    )


async def get_vehicle_detail(
    session: AsyncSession, vehicle_id: UUID, *, user: User, settings: Settings, now: datetime
) -> VehicleDetail:
    return build_vehicle_detail(
        await load_vehicle(session, vehicle_id), user=user, settings=settings, now=now
    )
