from enum import StrEnum, auto

from pydantic import Field

from scrapline.core.schemas import ApiModel, RequestModel, SearchTerm
from scrapline.leads.schemas import LeadListItem
from scrapline.tasks.schemas import TaskSummary
from scrapline.vehicles.schemas import VehicleSummary


class SearchQuery(RequestModel):
    search: SearchTerm


class NumberField(StrEnum):
    """The values are attribute names of `Lead` or `Vehicle`."""

    PHONE = auto()
    SECOND_PHONE = auto()
    CHASSIS_NO = auto()
    ENGINE_NO = auto()
    SCRAPPING_CERTIFICATE_NO = auto()


class MatchedNumber(ApiModel):
    """A number that explains a result, and that its card would not otherwise show."""

    field: NumberField
    value: str


class VehicleResult(VehicleSummary):
    certificate_no: str | None
    matched_number: MatchedNumber | None


class LeadResult(LeadListItem):
    matched_number: MatchedNumber | None


class SearchResults(ApiModel):
    vehicles: list[VehicleResult]
    leads: list[LeadResult] = Field(description="Omits converted leads, which appear as their vehicles.")
    tasks: list[TaskSummary]
    is_truncated: bool = Field(description="Whether any of the lists omits older matches.")
