from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from scrapline.core.schemas import ApiModel, CalendarDate, RequestModel
from scrapline.leads.paper_schemas import PapersWarning
from scrapline.leads.schemas import LeadSubject
from scrapline.models import PickupSlot, PickupStatus, TransportMethod
from scrapline.pickups.schemas import PickupTime
from scrapline.users.schemas import UserReference


class BoardQuery(RequestModel):
    date: CalendarDate


class BoardDay(ApiModel):
    date: date
    stop_count: int


class BoardStop(PickupTime):
    id: UUID
    vehicle_id: UUID
    agent_id: UUID
    subject: LeadSubject
    status: PickupStatus
    area: str
    transport_method: TransportMethod | None
    hold_reason: str | None
    papers_warning: PapersWarning | None = None
    is_late: bool = Field(description="True for an open pickup of an earlier day, which today's board lists.")


class BoardAgent(UserReference):
    is_bookable: bool = Field(description="False for a deactivated or former agent who has stops on the day.")
    stops: list[BoardStop]


class UnbookedVehicle(ApiModel):
    id: UUID
    subject: LeadSubject
    address: str
    stage_entered_at: datetime
    has_failed_pickup: bool
    papers_warning: PapersWarning | None = None


class PickupBoard(ApiModel):
    date: date
    days: list[BoardDay] = Field(description="Consecutive days that include `date`.")
    bookable_slots: list[PickupSlot] = Field(description="The slots of `date` that have not ended.")
    agents: list[BoardAgent]
    unbooked_count: int
    unbooked_vehicles: list[UnbookedVehicle] = Field(description="Those that have waited longest.")
