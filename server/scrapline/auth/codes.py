"""Invitation and password reset codes."""

import secrets
import textwrap
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.schemas import CodePurpose, IssuedCode
from scrapline.auth.tokens import hash_with_secret_key
from scrapline.config import Settings
from scrapline.core.errors import ErrorCode, InvalidInputError
from scrapline.core.text import compact_identifier
from scrapline.models import AccountCode, User

# Consonants need no keyboard switch on a phone, resemble no digit and spell no word. 12 of them are 51 bits.
CODE_ALPHABET = "BCDFGHJKLMNPQRSTVWXZ"
CODE_LENGTH = 12
CODE_GROUP_LENGTH = 4

CODE_LIFETIMES = {CodePurpose.INVITATION: timedelta(days=7), CodePurpose.PASSWORD_RESET: timedelta(hours=1)}


def generate_code() -> str:
    letters = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
    return "-".join(textwrap.wrap(letters, CODE_GROUP_LENGTH))


def hash_code(code: str, settings: Settings) -> str:
    return hash_with_secret_key(compact_identifier(code), settings)


def issue_code(session: AsyncSession, user: User, *, settings: Settings, now: datetime) -> IssuedCode:
    """Issue an invitation if `user` has never set a password, and otherwise a reset code."""
    purpose = CodePurpose.INVITATION if user.password_hash is None else CodePurpose.PASSWORD_RESET
    code = generate_code()
    expires_at = now + CODE_LIFETIMES[purpose]
    session.add(AccountCode(code_hash=hash_code(code, settings), user_id=user.id, expires_at=expires_at))
    return IssuedCode(code=code, purpose=purpose, expires_at=expires_at)


class InvalidCodeError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.INVALID_CODE, "code is unknown, used, revoked or expired")


async def get_account_code(
    session: AsyncSession, code: str, *, settings: Settings, now: datetime
) -> AccountCode:
    """Return the unexpired code of an active user, whether or not it is used."""
    account_code = await session.scalar(
        select(AccountCode)
        .join(User)
        .where(AccountCode.code_hash == hash_code(code, settings), AccountCode.expires_at > now, User.active)
    )
    if account_code is None:
        raise InvalidCodeError
    return account_code


async def revoke_codes(
    session: AsyncSession, user_id: UUID, *, retained_code_hash: str | None = None
) -> None:
    await session.execute(
        delete(AccountCode).where(
            AccountCode.user_id == user_id, AccountCode.code_hash.is_distinct_from(retained_code_hash)
        )
    )
