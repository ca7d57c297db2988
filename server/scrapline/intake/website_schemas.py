from typing import Literal

from pydantic import ConfigDict

from scrapline.core.schemas import ApiModel, Note, RequestModel
from scrapline.leads.customer_schemas import Address, CustomerName
from scrapline.leads.schemas import MakeOrModel, RegistrationNumber


class WebsiteInquiry(RequestModel):
    """The usual field names. Any header of an import is also accepted, and other names are ignored."""

    model_config = ConfigDict(extra="ignore")

    customer_name: CustomerName
    phone: str
    second_phone: str = ""
    registration_number: RegistrationNumber = ""
    category: str = ""
    make: MakeOrModel = ""
    model: MakeOrModel = ""
    year: str | int = ""
    fuel: str = ""
    address: Address = ""
    notes: Note = ""


class InquiryReceipt(ApiModel):
    status: Literal["recorded"] = "recorded"
