from scrapline.idempotency import IdempotentWrite
from scrapline.schemas import Reason


class OrderCancellation(IdempotentWrite):
    reason: Reason
