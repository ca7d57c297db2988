from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from scrapline.core.pagination import Page, PageQuery
from scrapline.core.schemas import ApiModel, DeviceLocation, Note, Reason, RequestModel, SearchTerm
from scrapline.core.text import compact_identifier
from scrapline.idempotency import ConditionalWrite, IdempotentWrite, QueueableWrite
from scrapline.leads.schemas import IdentityChanges, LeadSubject, RegistrationNumber
from scrapline.media.schemas import MediaDetail
from scrapline.models import OrderRecordKind, RecordedField, Stage, StageRecordKind
from scrapline.pickups.schemas import CustomerPhones, PickupSummary, PickupTime
from scrapline.users.schemas import UserReference
from scrapline.vehicles.file_schemas import FileRecordFields, VehicleFile
from scrapline.vehicles.handover_schemas import Handover, HandoverDetail
from scrapline.vehicles.stage_schemas import ChecklistAnswer, ChecklistItem


def clear_punctuation_only(identifier: str) -> str:
    """Return an empty string for text such as "-", which must not satisfy a required field."""
    return identifier if compact_identifier(identifier) else ""


Identifier = Annotated[str, Field(max_length=50), AfterValidator(clear_punctuation_only)]
MediaIds = Annotated[list[UUID], Field(max_length=100)]


class StageValues(RequestModel):
    weight_kg: float | None = Field(default=None, ge=1, le=100_000)
    yard_position: Identifier | None = None
    chassis_no: Identifier | None = None
    engine_no: Identifier | None = None
    cutout_location: Identifier | None = None
    certificate_no: Identifier | None = None
    scrapping_certificate_no: Identifier | None = None
    reference_number: Identifier | None = None


class EvidenceInput(StageValues, ConditionalWrite):
    checklist: dict[ChecklistItem, ChecklistAnswer] = {}
    media_ids: MediaIds = []


class StageMove(EvidenceInput):
    expected_stage: Stage = Field(description="The stage that the client believes to be current.")
    expected_registration: RegistrationNumber = Field(default="", description="As the user saw it, if known.")
    location: DeviceLocation | None = None
    handover: Handover | None = Field(default=None, description="Only a collection takes one.")
    note: Note = ""


class StageCorrection(EvidenceInput):
    """`mediaIds` are added. A value or a checklist, when given, replaces the previous one."""

    stage: Stage
    checklist_changes: dict[ChecklistItem, ChecklistAnswer | None] = Field(
        default={}, description="Replaces single answers and keeps the others. null removes an answer."
    )
    superseded_media_ids: MediaIds = []
    reason: Reason


class EvidenceAdditionCreate(QueueableWrite):
    stage: Stage = Field(description="The stage for which the media was captured.")
    media_ids: Annotated[MediaIds, Field(min_length=1)]
    note: Note = ""
    handover: Handover | None = Field(
        default=None, description="Its lower price is recorded, but not applied."
    )


class EvidenceStrike(IdempotentWrite):
    reason: Reason


class IdentityCorrection(IdentityChanges, IdempotentWrite):
    reason: Reason


class StageRollback(IdempotentWrite):
    expected_stage: Stage
    reason: Reason


class HoldCreate(IdempotentWrite):
    reason: Reason
    replaced_hold_id: UUID | None = Field(default=None, description="The active hold, to change its reason.")


class HoldRelease(IdempotentWrite):
    hold_id: UUID = Field(description="The order record of the hold that the client believes to be active.")
    reason: Reason


class DropOffCreate(IdempotentWrite):
    pass


class YardPositionUpdate(QueueableWrite):
    yard_position: Identifier = Field(description="An empty string removes the position.")


class VehicleSearchQuery(RequestModel):
    search: SearchTerm = ""


class VehicleListQuery(VehicleSearchQuery, PageQuery):
    stage: Stage | None = None
    overdue: bool = False
    in_process: bool = False
    unpaid: bool = False
    held: bool = False
    cancelled: bool = False


class StageCount(ApiModel):
    stage: Stage
    vehicle_count: int


class StageCounts(ApiModel):
    total_count: int
    overdue_count: int
    stages: list[StageCount]


class VehicleCounts(StageCounts):
    """`totalCount` includes the cancelled vehicles, which are in no stage's count."""

    is_closed_count_partial: bool = Field(
        default=False, description="A search stopped counting, so Closed and `totalCount` are lower bounds."
    )
    cancelled_count: int
    held_count: int
    unpaid_count: int | None = Field(description="null unless the user may see payments.")
    unpaid_paise: int | None = Field(description="The total that is due on those vehicles, or null likewise.")


class Balance(ApiModel):
    paid_paise: int
    due_paise: int | None = Field(description="null without an agreed price, and for a cancelled order.")
    is_unpaid: bool


class PickupAssignment(ApiModel):
    agent_name: str
    area: str | None = Field(description="null unless the user may see the customer's address.")


class VehicleSummary(ApiModel):
    id: UUID
    subject: LeadSubject
    stage: Stage
    stage_entered_at: datetime
    is_overdue: bool
    hold_reason: str | None
    cancelled_at: datetime | None
    balance: Balance | None = Field(description="null unless the user may see payments.")
    cover_media_id: UUID | None
    is_drop_off: bool = Field(description="The customer brings the vehicle to the yard.")
    pickup_time: PickupTime | None = Field(description="null while no pickup is booked.")
    pickup_assignment: PickupAssignment | None = Field(description="null unless a pickup is open.")


class VehiclePage(Page[VehicleSummary]):
    pass


class CustomerContact(CustomerPhones):
    address: str


class ChecklistEntry(ApiModel):
    item: ChecklistItem
    answer: ChecklistAnswer


class StageEntry(ApiModel):
    stage: Stage
    user: UserReference
    occurred_at: datetime
    note: str
    values: StageValues
    checklist: list[ChecklistEntry]
    handover: HandoverDetail | None
    media: list[MediaDetail]


class StageEvidence(StageEntry):
    """The advance into a stage with its corrections applied."""

    is_corrected: bool
    has_location: bool
    location: DeviceLocation | None = Field(
        description="null unless the user may see the customer's address."
    )


class StageRecordDetail(StageEntry):
    id: UUID
    kind: StageRecordKind
    superseded_media: list[MediaDetail]


class FieldChangeDetail(ApiModel):
    field: RecordedField
    old_value: str | int | bool | None
    new_value: str | int | bool | None


class OrderRecordDetail(FileRecordFields):
    id: UUID
    kind: OrderRecordKind
    user: UserReference
    occurred_at: datetime
    reason: str
    certificate_no: str | None
    price_paise: int | None
    yard_position: str | None
    changes: list[FieldChangeDetail] = Field(description="Those that the user may see.")


class EvidenceAdditionDetail(ApiModel):
    id: UUID
    stage: Stage
    user: UserReference
    occurred_at: datetime
    note: str
    media: list[MediaDetail]
    handover: HandoverDetail | None = None
    strike: OrderRecordDetail | None = Field(description="The record that struck this evidence out.")


class VehicleDetail(VehicleSummary, VehicleFile):
    lead_id: UUID
    pickup_id: UUID | None
    chassis_no: str | None
    engine_no: str | None
    certificate_no: str | None
    scrapping_certificate_no: str | None
    weight_kg: float | None
    yard_position: str | None
    lead_notes: str = Field(description="Prefills a booking's instructions. Empty unless `canBookPickup`.")
    agreed_price_paise: int | None = Field(description="Also null when the user may not see it.")
    active_hold_id: UUID | None
    revision: int = Field(description="The number of moves back.")
    has_gas_cylinder: bool = Field(description="If true, Depolluted requires the item `gas_cylinder`.")
    reported_collector_name: str | None = Field(description="A former agent who reported the collection.")
    creator: UserReference
    created_at: datetime
    customer_contact: CustomerContact | None
    pickups: list[PickupSummary]
    evidence: list[StageEvidence]
    stage_records: list[StageRecordDetail]
    order_records: list[OrderRecordDetail]
    evidence_additions: list[EvidenceAdditionDetail]
    allowed_stages: list[Stage]
    can_open_lead: bool
    can_book_pickup: bool
    can_move_back: bool
    can_hold: bool
    can_release: bool
    can_cancel: bool
    can_record_certificate: bool
    can_correct_identity: bool
    can_replace_documents: bool
    can_strike_evidence: bool
    can_set_yard_position: bool
    can_share_receipt: bool


class OrderCancellation(IdempotentWrite):
    reason: Reason


class DepositCertificateUpdate(IdempotentWrite):
    certificate_no: Identifier = Field(description="An empty string removes the number.")
