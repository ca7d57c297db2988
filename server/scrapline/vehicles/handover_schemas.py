from typing import Self

from pydantic import Field, model_validator

from scrapline.core.schemas import ApiModel, Paise, Reason, RequestModel
from scrapline.models import MissingPart

SIGNATURE_WIDTH = 1000
SIGNATURE_HEIGHT = 400
SIGNATURE_POINT = "[0-9]{1,3} [0-3]?[0-9]{1,2}"


class PriceReduction(RequestModel):
    previous_price_paise: Paise = Field(description="The agreed price as the user saw it.")
    price_paise: Paise
    reason: Reason

    @model_validator(mode="after")
    def validate_lower_price(self) -> Self:
        if self.price_paise >= self.previous_price_paise:
            raise ValueError(
                f"pricePaise={self.price_paise} is not below previousPricePaise={self.previous_price_paise}"
            )
        return self


class Handover(RequestModel):
    missing_parts: list[MissingPart] = Field(default=[], max_length=len(MissingPart))
    handed_over_by: str = Field(default="", max_length=100)
    signature: str = Field(
        default="",
        max_length=16_000,
        pattern=f"^(M{SIGNATURE_POINT}(L{SIGNATURE_POINT})+)*$",
        description=f"An SVG path of lines, in a box of {SIGNATURE_WIDTH} by {SIGNATURE_HEIGHT} units.",
    )
    price_reduction: PriceReduction | None = None


class HandoverDetail(ApiModel):
    missing_parts: list[MissingPart]
    handed_over_by: str
    is_signed: bool
    signature: str = Field(description="Also empty when the user may not see it.")
