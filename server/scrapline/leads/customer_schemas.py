from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from scrapline.core.pagination import Page
from scrapline.core.schemas import ApiModel, RequestModel

CustomerName = Annotated[str, Field(min_length=1, max_length=100)]
PhoneInput = Annotated[str, Field(min_length=1, max_length=30)]
Address = Annotated[str, Field(max_length=300)]


class CustomerChanges(RequestModel):
    name: CustomerName | MISSING = MISSING
    phone: PhoneInput | MISSING = MISSING
    address: Address | MISSING = MISSING


class CustomerDetail(ApiModel):
    id: UUID
    name: str
    phone: str
    address: str
    lat: float | None
    lng: float | None


class CustomerPage(Page[CustomerDetail]):
    pass
