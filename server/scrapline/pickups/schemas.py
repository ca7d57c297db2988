from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from scrapline.core.schemas import ApiModel, CalendarDate, DeviceLocation, Note, Reason, RequestModel
from scrapline.idempotency import ConditionalWrite, IdempotentWrite
from scrapline.leads.interaction_schemas import InteractionDetail
from scrapline.leads.paper_schemas import PapersDetail
from scrapline.leads.schemas import LeadSubject
from scrapline.localities.schemas import LocalitySummary
from scrapline.models import PickupSlot, PickupStatus, TransportMethod
from scrapline.users.schemas import UserReference

MAX_POSTGRES_INTEGER = 2**31 - 1


LocalityId = Annotated[int, Field(ge=0, le=MAX_POSTGRES_INTEGER)]
Street = Annotated[str, Field(min_length=1, max_length=300)]


class SlotSelection(RequestModel):
    date: CalendarDate
    slot: PickupSlot


class PickupFields(SlotSelection):
    agent_id: UUID
    locality_id: LocalityId
    street: Street
    instructions: Note = ""
    transport_method: TransportMethod | None = None


class PickupChanges(RequestModel):
    """An omitted field keeps its value."""

    date: CalendarDate | MISSING = MISSING
    slot: PickupSlot | MISSING = MISSING
    agent_id: UUID | MISSING = MISSING
    locality_id: LocalityId | MISSING = MISSING
    street: Street | MISSING = MISSING
    instructions: Note | MISSING = MISSING
    transport_method: TransportMethod | MISSING | None = MISSING


class PickupCreate(PickupFields, IdempotentWrite):
    vehicle_id: UUID


class PickupStart(ConditionalWrite):
    location: DeviceLocation


class PickupFailure(ConditionalWrite):
    reason: Reason


class LocalitySuggestionQuery(RequestModel):
    vehicle_id: UUID


class LocalitySuggestion(ApiModel):
    locality: LocalitySummary | None = Field(description="null unless the lead's address gives exactly one.")


class AgentAvailability(UserReference):
    pickup_count: int


class PickupTime(ApiModel):
    scheduled_at: datetime
    slot: PickupSlot


class PickupSummary(PickupTime):
    id: UUID
    agent: UserReference
    status: PickupStatus
    failure_reason: str | None = Field(description="null unless the user may open the pickup.")
    is_agent_unavailable: bool
    can_open: bool


class CustomerPhones(ApiModel):
    phone: str
    formatted_phone: str
    second_phone: str | None
    formatted_second_phone: str | None


class PickupDetail(CustomerPhones, PickupTime):
    id: UUID
    vehicle_id: UUID
    lead_id: UUID
    subject: LeadSubject
    agent: UserReference
    status: PickupStatus
    street: str
    locality: LocalitySummary
    address: str
    instructions: str
    transport_method: TransportMethod | None
    started_at: datetime | None
    finished_at: datetime | None
    failure_reason: str | None
    is_agent_unavailable: bool
    revision: int = Field(description="The number of times that the booking was changed or reopened.")
    hold_reason: str | None
    reported_collector_name: str | None = Field(description="A former agent who reported the collection.")
    agreed_price_paise: int | None = Field(description="Also null for a failed or cancelled pickup.")
    papers: PapersDetail | None = Field(default=None, description="null if untouched.")
    other_attempts: list[PickupSummary]
    interactions: list[InteractionDetail] = Field(description="Those logged since the booking.")
    can_reschedule: bool
    can_perform: bool
    can_log_interaction: bool
