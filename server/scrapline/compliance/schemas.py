from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from scrapline.core.pagination import Page, PageQuery
from scrapline.core.schemas import ApiModel, CalendarDate, Reason, RequestModel
from scrapline.idempotency import IdempotentWrite
from scrapline.leads.paper_schemas import PapersDetail
from scrapline.leads.schemas import LeadSubject
from scrapline.models import CheckResult, MissingRecord, Paper, RegisterCheck, SellerType, Stage
from scrapline.reports.periods import OptionalRange
from scrapline.vehicles.schemas import Identifier, MediaIds


class PapersChanges(RequestModel):
    """An omitted field, paper or check keeps its value."""

    seller_type: SellerType | MISSING | None = MISSING
    registered_owner_name: Annotated[str, Field(max_length=100)] | MISSING = MISSING
    papers: dict[Paper, bool] = Field(default={}, description="Whether each paper is ready.")
    checks: dict[RegisterCheck, CheckResult] = {}


class PaperList(ApiModel):
    seller_type: SellerType
    papers: list[Paper]


class LeadPapers(PapersDetail):
    subject: LeadSubject
    phone: str
    vehicle_id: UUID | None = Field(description="The vehicle that is not cancelled.")
    paper_lists: list[PaperList]
    ready_papers: list[Paper] = Field(description="Including those of another seller type.")


class CertificateChanges(IdempotentWrite):
    """An omitted field keeps its value, and null removes it."""

    issue_date: CalendarDate | MISSING | None = MISSING
    copy_media_id: UUID | MISSING | None = MISSING
    reason: str = Field(default="", max_length=500, description="Required to replace or remove a value.")


class RecordCompletion(IdempotentWrite):
    number: Identifier = Field(default="", description="For a certificate number or the chassis number.")
    media_ids: MediaIds = Field(default=[], description="For the cut-out photo.")
    cutout_location: Identifier = ""
    reason: Reason


class WaiverDecision(IdempotentWrite):
    is_waived: bool = Field(description="false withdraws the waiver.")
    reason: Reason


class RecordGroup(StrEnum):
    CERTIFICATES = auto()
    CUTOUT = auto()
    CHASSIS = auto()
    PAPERS = auto()


class MissingRecordsRange(OptionalRange):
    """Without dates, the range is the current financial year."""


class MissingRecordsQuery(MissingRecordsRange, PageQuery):
    group: RecordGroup | None = None


class IncompleteVehicle(ApiModel):
    id: UUID
    lead_id: UUID
    subject: LeadSubject
    stage: Stage
    cover_media_id: UUID | None
    missing_records: list[MissingRecord]
    can_complete_file: bool


class IncompleteVehiclePage(Page[IncompleteVehicle]):
    pass


class RecordGroupCount(ApiModel):
    group: RecordGroup
    vehicle_count: int


class IncompleteVehicleCounts(ApiModel):
    total_count: int
    groups: list[RecordGroupCount]
