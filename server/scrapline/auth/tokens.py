import hashlib
import hmac
from datetime import datetime, timedelta
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from scrapline.config import Settings
from scrapline.core.errors import ErrorCode, UnauthorizedError
from scrapline.models import User

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
SIGNING_ALGORITHM = "HS256"


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def hash_with_secret_key(value: str, settings: Settings) -> str:
    """Return a keyed hash, for a value so short that brute force could reverse an unkeyed one."""
    return hmac.new(settings.secret_key.get_secret_value().encode(), value.encode(), "sha256").hexdigest()


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), SIGNING_ALGORITHM)


def create_access_token(*, user: User, device_session_id: UUID, settings: Settings, now: datetime) -> str:
    claims = {
        "sub": str(user.id),
        "sid": str(device_session_id),
        "role": user.role,
        "exp": now + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(claims, load_signing_key(settings.secret_key), SIGNING_ALGORITHM)


def read_device_session_id(access_token: str, *, settings: Settings, now: datetime) -> UUID:
    try:
        # PyJWT compares `exp` with the system clock, so expiry is checked below against `now`.
        claims = jwt.decode(
            access_token,
            load_signing_key(settings.secret_key),
            algorithms=[SIGNING_ALGORITHM],
            options={"verify_exp": False, "require": ["exp", "sid"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(ErrorCode.UNAUTHORIZED, f"access token is invalid: {error}") from error
    if claims["exp"] <= now.timestamp():
        raise UnauthorizedError(ErrorCode.UNAUTHORIZED, f"access token expired at exp={claims['exp']}")
    return UUID(claims["sid"])
