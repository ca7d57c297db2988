from uuid import UUID

from pydantic import Field

from scrapline.core.schemas import ApiModel, RequestModel
from scrapline.models import Outcome


class FollowUpRuleDetail(ApiModel):
    id: UUID
    on_outcome: Outcome | None = Field(description="null for a new lead's first follow-up.")
    delay_hours: int
    active: bool


class FollowUpRuleFields(RequestModel):
    on_outcome: Outcome | None = Field(description="null for a new lead's first follow-up.")
    delay_hours: int = Field(ge=1, le=720)
    active: bool
