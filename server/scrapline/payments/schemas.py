from datetime import datetime
from uuid import UUID

from pydantic import Field

from scrapline.core.schemas import MAX_AMOUNT_PAISE, ApiModel, CalendarDate, Paise, Reason
from scrapline.idempotency import IdempotentWrite
from scrapline.leads.schemas import LeadSubject
from scrapline.models import PaymentMethod, Stage
from scrapline.users.schemas import UserReference
from scrapline.vehicles.schemas import Balance


class PriceUpdate(IdempotentWrite):
    agreed_price_paise: Paise | None


class PaymentCreate(IdempotentWrite):
    amount_paise: int = Field(strict=True, ge=1, le=MAX_AMOUNT_PAISE)
    method: PaymentMethod
    reference: str = Field(default="", max_length=50)
    paid_on: CalendarDate | None = Field(default=None, description="Default: today. Never a later day.")


class PaymentVoid(IdempotentWrite):
    reason: Reason


class PaymentDetail(ApiModel):
    id: UUID
    amount_paise: int
    method: PaymentMethod
    reference: str
    recorder: UserReference
    created_at: datetime
    paid_at: datetime = Field(description="`createdAt`, or noon of an earlier day on which it was made.")
    voider: UserReference | None
    voided_at: datetime | None
    void_reason: str | None
    can_void: bool


class VehiclePayments(ApiModel):
    subject: LeadSubject
    stage: Stage
    hold_reason: str | None
    cancelled_at: datetime | None
    agreed_price_paise: int | None
    balance: Balance
    payments: list[PaymentDetail] = Field(description="Newest first, including voided payments.")
    can_set_price: bool
    can_record_payment: bool
