from uuid import UUID

from pydantic import Field

from scrapline.core.schemas import ApiModel, Reason, RequestModel
from scrapline.idempotency import IdempotentWrite

MAX_BULK_LEAD_COUNT = 5000


class MatchingLeadIds(ApiModel):
    lead_ids: list[UUID] = Field(description="Newest first.")
    is_truncated: bool = Field(description="Whether more leads match than one bulk action accepts.")


class LeadSelection(RequestModel):
    lead_ids: list[UUID] = Field(min_length=1, max_length=MAX_BULK_LEAD_COUNT)


class BulkAssignment(LeadSelection, IdempotentWrite):
    owner_ids: list[UUID] = Field(min_length=1, max_length=100)


class BulkLoss(LeadSelection, IdempotentWrite):
    lost_reason: Reason


class BulkResult(ApiModel):
    changed_count: int | None = Field(description="null for the retry of an applied request.")
