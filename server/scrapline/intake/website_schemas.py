from pydantic import Field

from scrapline.core.schemas import RequestModel
from scrapline.leads.customer_schemas import Address, CustomerName, PhoneInput
from scrapline.leads.schemas import MakeOrModel, ModelYear, RegistrationNumber
from scrapline.models import Fuel


class WebsiteInquiry(RequestModel):
    """The subset of `LeadFields` that a customer may set."""

    customer_name: CustomerName
    phone: PhoneInput
    registration_number: RegistrationNumber = ""
    make: MakeOrModel = ""
    model: MakeOrModel = ""
    year: ModelYear | None = None
    fuel: Fuel | None = None
    address: Address = ""
    # The note for a repeat inquiry holds this text and every other field, within the length of a `Note`.
    notes: str = Field(default="", max_length=1300)
