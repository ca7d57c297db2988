from uuid import UUID

from pydantic import Field

from scrapline.idempotency import IdempotentWrite
from scrapline.schemas import Reason


class HoldCreate(IdempotentWrite):
    reason: Reason


class HoldRelease(IdempotentWrite):
    hold_id: UUID = Field(description="The order record of the hold that the client believes to be active.")
    reason: Reason
