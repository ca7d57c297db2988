from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from scrapline.auth.schemas import IssuedCode, MailStatus
from scrapline.models import Role
from scrapline.schemas import RequestModel
from scrapline.users.schemas import DisplayName, UserSummary


class ProfileFields(RequestModel):
    name: DisplayName
    phone: str = Field(default="", max_length=30)


class AccountFields(ProfileFields):
    email: Annotated[EmailStr, AfterValidator(str.lower)]
    role: Role
    department_id: UUID | None = None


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
