from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints
from pydantic_core import PydanticCustomError

from scrapline.auth.passwords import normalize_password
from scrapline.auth.tokens import ACCESS_TOKEN_LIFETIME
from scrapline.core.schemas import ApiModel, FieldCause, RequestModel

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 256


def validate_normalized_length(password: str) -> str:
    # Normalization expands some characters to 18, which could exceed passlib's size limit.
    if len(normalize_password(password)) > MAX_PASSWORD_LENGTH:
        message = f"normalized password exceeds MAX_PASSWORD_LENGTH={MAX_PASSWORD_LENGTH}"
        raise PydanticCustomError(FieldCause.TOO_LONG, message)
    return password


Password = Annotated[
    str,
    StringConstraints(strip_whitespace=False, min_length=1, max_length=MAX_PASSWORD_LENGTH),
    AfterValidator(validate_normalized_length),
]
NewPassword = Annotated[
    str,
    StringConstraints(strip_whitespace=False, min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH),
    AfterValidator(validate_normalized_length),
]
LoginEmail = Annotated[str, StringConstraints(to_lower=True, min_length=1, max_length=254)]


class Credentials(RequestModel):
    email: LoginEmail
    password: Password
    device_id: str = Field(min_length=1, max_length=200)


class RefreshTokenRequest(RequestModel):
    refresh_token: str = Field(max_length=200)


class AuthTokens(ApiModel):
    user_id: UUID = Field(description="The owner of the tokens, whose stored data the app opens offline.")
    access_token: str
    refresh_token: str
    # A factory keeps the value out of the schema, where it would become a default for older stored tokens.
    expires_in_seconds: int = Field(
        default_factory=lambda: int(ACCESS_TOKEN_LIFETIME.total_seconds()),
        description="The lifetime of the access token.",
    )


class PasswordChange(RequestModel):
    current_password: Password
    new_password: NewPassword


class PasswordResetRequest(RequestModel):
    email: LoginEmail


class PasswordResetReceipt(ApiModel):
    is_mail_configured: bool = Field(
        description="If false, the address gets no mail, and only an admin can issue a reset code."
    )


class CodeRedemption(RequestModel):
    code: str = Field(min_length=1, max_length=50, description="Case, spaces and dashes are ignored.")
    password: NewPassword


class RedeemedAccount(ApiModel):
    email: str


class CodePurpose(StrEnum):
    INVITATION = auto()
    PASSWORD_RESET = auto()


class MailStatus(StrEnum):
    SENT = auto()
    FAILED = auto()
    NOT_CONFIGURED = auto()


class IssuedCode(ApiModel):
    code: str
    purpose: CodePurpose
    expires_at: datetime
