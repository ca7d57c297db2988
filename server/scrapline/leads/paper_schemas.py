from datetime import datetime
from typing import Literal

from pydantic import Field

from scrapline.core.schemas import ApiModel
from scrapline.models import CheckResult, Paper, RegisterCheck, SellerType

PapersWarning = Literal["missing", "problem"]


class PaperState(ApiModel):
    paper: Paper
    is_ready: bool


class CheckState(ApiModel):
    check: RegisterCheck
    result: CheckResult
    user_name: str | None
    checked_at: datetime | None


class PapersDetail(ApiModel):
    seller_type: SellerType | None
    registered_owner_name: str
    required_papers: list[PaperState] = Field(description="The list of `sellerType`, or else of an owner.")
    missing_papers: list[Paper] = Field(
        description="Empty until a seller type is chosen or a paper is ticked."
    )
    checks: list[CheckState] = Field(description="Empty for an agent.")
    problems: list[RegisterCheck] = Field(description="Empty for an agent.")
