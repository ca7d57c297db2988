from uuid import UUID

from pydantic import Field

from scrapline.core.schemas import ApiModel


class ErasureSummary(ApiModel):
    id: UUID
    item_ids: list[UUID] = Field(description="Leads and tasks whose cached copies an app must delete.")
