from functools import cache

from pydantic import BaseModel, TypeAdapter
from sqlalchemy.ext.asyncio import AsyncSession

from dev.settings import APP_DEV_DIRECTORY
from scrapline.auth.passwords import password_context
from scrapline.models import Department, Role, User

DEPARTMENT_NAMES = {
    Role.TELECALLER: "Sales",
    Role.AGENT: "Field",
    Role.YARD: "Yard",
    Role.COMPLIANCE: "Compliance",
    Role.MANAGER: "Operations",
    Role.ADMIN: "Operations",
}


class Account(BaseModel):
    name: str
    email: str
    password: str
    role: Role


@cache
def hash_test_password(password: str) -> str:
    """Use bcrypt's lowest cost, so that signing in does not dominate the duration of a test."""
    return password_context.copy(bcrypt_sha256__rounds=4).hash(password)


def read_accounts() -> list[Account]:
    return TypeAdapter(list[Account]).validate_json((APP_DEV_DIRECTORY / "accounts.json").read_bytes())


async def create_accounts(session: AsyncSession) -> list[User]:
    departments = {name: Department(name=name) for name in DEPARTMENT_NAMES.values()}
    users = [
        User(
            name=account.name,
            email=account.email,
            phone=f"+9198110000{index:02}",
            role=account.role,
            department=departments[DEPARTMENT_NAMES[account.role]],
            active=True,
            password_hash=hash_test_password(account.password),
        )
        for index, account in enumerate(read_accounts(), start=1)
    ]
    session.add_all(users)
    await session.flush()
    return users
