from enum import StrEnum, auto

from pydantic import Field

from scrapline.reports.periods import RequestedRange


class RegisterDate(StrEnum):
    ORDER_CREATED = auto()
    RECEIVED_AT_YARD = auto()
    CERTIFICATE_ISSUED = auto()


class RegisterQuery(RequestedRange):
    date_field: RegisterDate = Field(description="The date of a vehicle that must be in the range.")
