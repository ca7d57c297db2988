from pydantic import Field

from scrapline.idempotency import IdempotentWrite
from scrapline.vehicles.schemas import Identifier


class DepositCertificateUpdate(IdempotentWrite):
    certificate_no: Identifier = Field(description="An empty string removes the number.")
