from pydantic import Field

from scrapline.schemas import RequestModel
from scrapline.users.schemas import DepartmentSummary, DisplayName


class DepartmentFields(RequestModel):
    name: DisplayName


class DepartmentDetail(DepartmentSummary):
    member_count: int = Field(description="Excludes deactivated users.")
