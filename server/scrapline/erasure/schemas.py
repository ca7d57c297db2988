from datetime import datetime
from uuid import UUID

from pydantic import Field

from scrapline.core.schemas import ApiModel


class ErasureSummary(ApiModel):
    id: UUID
    item_ids: list[UUID] = Field(
        description="Erased and masked items, whose cached copies an app must delete."
    )


class KeptVehicle(ApiModel):
    id: UUID
    registration_number: str


class ErasureDetail(ApiModel):
    user_name: str
    created_at: datetime
    masked_record_count: int = Field(description="Other records in which the customer's details were masked.")
    kept_record_count: int = Field(description="Audited records that still quote the customer's phone.")
    kept_vehicles: list[KeptVehicle] = Field(description="The vehicles of those records.")
