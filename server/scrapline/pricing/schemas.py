from datetime import datetime

from pydantic import Field

from scrapline.core.schemas import ApiModel, RequestModel
from scrapline.models import VehicleCategory

# The limit is ₹1,000 a kg. A larger rate is a typing mistake, such as the price of a tonne.
MAX_PAISE_PER_KG = 100_000


class RateUpdate(RequestModel):
    paise_per_kg: int | None = Field(
        strict=True, ge=1, le=MAX_PAISE_PER_KG, description="null removes the rate."
    )


class RateDetail(ApiModel):
    category: VehicleCategory
    paise_per_kg: int
    updater_name: str
    updated_at: datetime


class VehicleModel(ApiModel):
    """A make and model in the business's recent records, in its most frequent spelling."""

    make: str
    model: str
    category: VehicleCategory | None = Field(description="The most frequent one.")
    weighed_count: int
    median_weight_kg: float | None
    last_prices_paise: list[int] = Field(description="Newest first. Empty unless the user may see payments.")
