from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime
from random import Random
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.working_hours import subtract_working_hours
from scrapline.config import Settings
from scrapline.media.storage import StoredFile
from scrapline.models import Department, Locality, Role, User


@dataclass(frozen=True)
class SeedContext:
    session: AsyncSession
    settings: Settings
    now: datetime
    random: Random
    users: list[User]
    localities: list[Locality]
    sample_files: dict[str, StoredFile]

    def generate_id(self) -> UUID:
        return UUID(int=self.random.getrandbits(128), version=4)

    def get_users(self, role: Role) -> list[User]:
        return [user for user in self.users if user.role == role]

    def choose_user(self, role: Role) -> User:
        return self.random.choice(self.get_users(role))

    def get_time(self, age_hours: float) -> datetime:
        return subtract_working_hours(self.now, age_hours, self.settings.business_timezone)

    def get_rounded_time(self, age_hours: float) -> datetime:
        """Round down to the half hour, for a time that a user enters."""
        exact_time = self.get_time(age_hours)
        return exact_time.replace(minute=exact_time.minute // 30 * 30, second=0, microsecond=0)

    @asynccontextmanager
    async def simulate_request(self, age_hours: float) -> AsyncIterator[datetime]:
        """Yield the request's time, then expunge its entities: services expect a session per request."""
        yield self.get_time(age_hours)
        await self.session.flush()
        for entity in list(self.session):
            if not isinstance(entity, User | Department):
                self.session.expunge(entity)
