from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import MISSING, Field, model_validator

from scrapline.core.pagination import Page, PageQuery
from scrapline.core.schemas import ApiModel, Note, Paise, Reason, RequestModel, SearchTerm
from scrapline.idempotency import ConditionalWrite, QueueableWrite
from scrapline.leads.customer_schemas import Address, CustomerName, PhoneInput
from scrapline.leads.interaction_schemas import InteractionDetail
from scrapline.leads.paper_schemas import PapersDetail
from scrapline.models import Fuel, LeadSource, LeadStatus, Outcome, PickupSlot, VehicleCategory
from scrapline.users.schemas import UserReference

RegistrationNumber = Annotated[str, Field(max_length=20)]
MakeOrModel = Annotated[str, Field(max_length=50)]
ModelYear = Annotated[int, Field(ge=1900, le=2100)]


class LeadFields(RequestModel):
    customer_name: CustomerName
    phone: PhoneInput
    second_phone: PhoneInput | None = None
    source: LeadSource
    category: VehicleCategory | None = None
    registration_number: RegistrationNumber = ""
    make: MakeOrModel = ""
    model: MakeOrModel = ""
    year: ModelYear | None = None
    fuel: Fuel | None = None
    address: Address = ""
    notes: Note = ""
    quoted_price_paise: Paise | None = Field(
        default=None, description="Ignored for a user who may not see it."
    )


class LeadCreate(LeadFields, QueueableWrite):
    pass


class IdentityChanges(RequestModel):
    """The details that identify a vehicle and its seller. An omitted field keeps its value."""

    registration_number: RegistrationNumber | MISSING = MISSING
    is_unregistered: bool | MISSING = MISSING
    customer_name: CustomerName | MISSING = MISSING
    make: MakeOrModel | MISSING = MISSING
    model: MakeOrModel | MISSING = MISSING
    year: ModelYear | MISSING | None = MISSING
    fuel: Fuel | MISSING | None = MISSING
    confirms_closed_order: bool = Field(
        default=False, description="Accepts a new registration although a closed order has it."
    )


class LeadChanges(IdentityChanges):
    phone: PhoneInput | MISSING = MISSING
    second_phone: PhoneInput | MISSING | None = MISSING
    source: LeadSource | MISSING = MISSING
    category: VehicleCategory | MISSING | None = MISSING
    address: Address | MISSING = MISSING
    notes: Note | MISSING = MISSING
    quoted_price_paise: Paise | MISSING | None = Field(
        default=MISSING, description="Ignored for a user who may not see it."
    )


class LeadStatusUpdate(ConditionalWrite):
    status: Literal[LeadStatus.NEW, LeadStatus.CONTACTED, LeadStatus.INTERESTED, LeadStatus.LOST]
    lost_reason: Reason | None = None

    @model_validator(mode="after")
    def validate_lost_reason(self) -> Self:
        if (self.status == LeadStatus.LOST) != (self.lost_reason is not None):
            raise ValueError("lostReason is required if and only if status=lost")
        return self


class LeadOwnerUpdate(RequestModel):
    owner_id: UUID


class LeadFilters(RequestModel):
    search: SearchTerm = ""
    status: LeadStatus | Literal["open"] | None = None
    source: LeadSource | None = None
    owner_id: UUID | None = None
    no_contact_days: int | None = Field(
        default=None,
        ge=1,
        le=3650,
        description="The minimum age of the last contact, or of a lead without one.",
    )


class LeadSort(StrEnum):
    NEWEST = auto()
    NEXT_FOLLOW_UP = auto()


class LeadListQuery(LeadFilters, PageQuery):
    sort: LeadSort = LeadSort.NEWEST


class PhoneQuery(RequestModel):
    phone: SearchTerm


class DuplicateQuery(RequestModel):
    phone: SearchTerm = ""
    registration_number: SearchTerm = ""
    exclude_lead_id: UUID | None = None


class LeadSubject(ApiModel):
    """The customer and vehicle that a lead is about. It holds no contact details."""

    customer_name: str
    registration_number: str | None = Field(description="The chassis number if `isUnregistered`.")
    is_unregistered: bool
    make: str
    model: str
    year: int | None
    fuel: Fuel | None


class LeadSummary(LeadSubject):
    id: UUID
    source: LeadSource
    status: LeadStatus
    next_follow_up_at: datetime | None
    resolved_at: datetime | None
    erased_at: datetime | None = Field(description="If set, `customerName` and all other text is empty.")
    created_at: datetime


class LeadListItem(LeadSummary):
    phone: str
    owner: UserReference
    quoted_price_paise: int | None = Field(description="Also null when the user may not see it.")
    last_outcome: Outcome | None = None
    last_outcome_at: datetime | None = None
    last_contact_at: datetime | None = Field(default=None, description="No answer is not a contact.")


class LeadPage(Page[LeadListItem]):
    pass


class LeadStatusChangeDetail(ApiModel):
    id: UUID
    user: UserReference
    status: LeadStatus
    lost_reason: str | None
    occurred_at: datetime


class LeadOwnerChangeDetail(ApiModel):
    id: UUID
    user: UserReference | None = Field(description="null when the server moved the lead.")
    previous_owner: UserReference
    owner: UserReference
    occurred_at: datetime


class CancelledVehicle(ApiModel):
    id: UUID
    cancelled_at: datetime
    hold_reason: str | None


class UnparsedCells(ApiModel):
    """The imported cells that could not be stored, or stored in full, in their own fields."""

    unparsed_phone: Note = ""
    unparsed_registration_number: Note = ""
    unparsed_year: Note = ""
    unparsed_fuel: Note = ""
    unparsed_source: Note = ""


class OrderEventKind(StrEnum):
    PICKUP_BOOKED = auto()
    PICKUP_FAILED = auto()
    COLLECTED = auto()
    PAYMENT = auto()
    CERTIFICATE = auto()


class OrderEvent(ApiModel):
    kind: OrderEventKind
    occurred_at: datetime
    scheduled_at: datetime | None
    slot: PickupSlot | None
    amount_paise: int | None
    reference: str | None = Field(description="A payment's reference, or a certificate's number.")


class OptionalLeadField(StrEnum):
    """The values are attribute names of `Lead`."""

    SECOND_PHONE = auto()
    CATEGORY = auto()
    REGISTRATION_NUMBER = auto()
    MAKE = auto()
    MODEL = auto()
    YEAR = auto()
    FUEL = auto()
    QUOTED_PRICE_PAISE = auto()
    ADDRESS = auto()
    NOTES = auto()


class LeadDetail(LeadListItem, UnparsedCells):
    customer_id: UUID | None = Field(description="null once the customer is erased.")
    formatted_phone: str
    second_phone: str | None = None
    formatted_second_phone: str | None = None
    category: VehicleCategory | None = None
    address: str
    notes: str
    lost_reason: str | None
    updated_at: datetime
    vehicle_id: UUID | None = Field(description="The vehicle that is not cancelled.")
    cancelled_vehicles: list[CancelledVehicle]
    papers: PapersDetail | None = Field(
        default=None, description="null if untouched, or hidden from the user."
    )
    interactions: list[InteractionDetail] = Field(description="Includes those shared by another lead.")
    order_events: list[OrderEvent] = []
    status_changes: list[LeadStatusChangeDetail]
    owner_changes: list[LeadOwnerChangeDetail]
    revision: int = Field(description="The number of status changes that other users have made.")
    other_leads: list[LeadListItem]
    is_identity_locked: bool = Field(description="If true, only a correction changes the identity.")
    fillable_fields: list[OptionalLeadField] = Field(
        default=[], description="The fields that the owner may still set if `canEdit` is false."
    )
    can_edit: bool
    can_delete: bool
    can_change_status: bool
    can_change_owner: bool
    can_convert: bool
    can_erase_customer: bool


class DuplicateMatch(ApiModel):
    matched_field: Literal["phone", "registrationNumber"]
    owner_name: str
    lead: LeadSummary | None = Field(description="null when the user may not open the lead.")
    vehicle_id: UUID | None


class KnownCustomer(ApiModel):
    customer_name: str
    address: str
