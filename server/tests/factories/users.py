from uuid import uuid4

from dev.accounts import hash_test_password
from scrapline.models import Role, User
from tests.factories.persistence import save_entity

DEFAULT_PASSWORD = "correct horse battery"


async def create_user(session, *, password=DEFAULT_PASSWORD, **overrides):
    defaults = {
        "name": "Test User",
        "email": f"{uuid4()}@example.com",
        "role": Role.TELECALLER,
        "active": True,
        "password_hash": hash_test_password(password),
    }
    return await save_entity(session, User(**defaults | overrides))


def build_credentials(user, **overrides):
    return {"email": user.email, "password": DEFAULT_PASSWORD, "deviceId": "device-1"} | overrides
