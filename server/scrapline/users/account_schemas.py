from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID, uuid4

from email_validator import SPECIAL_USE_DOMAIN_NAMES
from pydantic import MISSING, EmailStr, Field, ValidationError, ValidatorFunctionWrapHandler, WrapValidator
from pydantic_core import PydanticCustomError

from scrapline.auth.schemas import IssuedCode, MailStatus
from scrapline.core.schemas import FieldCause, RequestModel
from scrapline.idempotency import IdempotentWrite
from scrapline.models import Role
from scrapline.users.schemas import DisplayName, UserSummary

# Staff without a mailbox sign in as name@yard.local. Editing this list is the validator's documented setting.
SPECIAL_USE_DOMAIN_NAMES.remove("local")


def normalize_email(value: object, validate_email: ValidatorFunctionWrapHandler) -> str:
    try:
        return str(validate_email(value)).lower()
    except ValidationError as error:
        raise PydanticCustomError(FieldCause.INVALID_EMAIL, error.errors()[0]["msg"]) from error


Email = Annotated[EmailStr, WrapValidator(normalize_email)]
OptionalPhone = Annotated[str, Field(max_length=30)]


class AccountFields(RequestModel):
    name: DisplayName
    phone: OptionalPhone = ""
    email: Email
    role: Role
    department_id: UUID | None = None


class Invitation(AccountFields, IdempotentWrite):
    id: UUID = Field(default_factory=uuid4, description="Client-generated. It becomes the user's id.")


class ProfileChanges(RequestModel):
    """An omitted field keeps its value."""

    name: DisplayName | MISSING = MISSING
    phone: OptionalPhone | MISSING = MISSING


class AccountChanges(ProfileChanges):
    email: Email | MISSING = MISSING
    role: Role | MISSING = MISSING
    department_id: UUID | MISSING | None = MISSING
    pickup_agent_id: UUID | None = Field(
        default=None, description="Required when an agent with open pickups gets another role."
    )


class AccountStatus(StrEnum):
    ACTIVE = auto()
    INVITED = auto()
    INACTIVE = auto()


class AccountDetail(UserSummary):
    """A user with the contact details that only admins and the user themselves may read."""

    email: str
    phone: str | None
    formatted_phone: str | None
    status: AccountStatus
    invitation_expires_at: datetime | None = Field(description="null unless an invitation code exists.")


class CodeDelivery(IssuedCode):
    account: AccountDetail
    mail_status: MailStatus
