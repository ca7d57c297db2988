"""Keeps the writes to one locked record from occupying the whole connection pool."""

import asyncio
from weakref import WeakValueDictionary

from scrapline.core.database import POOL_SIZE
from scrapline.core.errors import ConflictError, ErrorCode

MAX_WRITES_PER_TARGET = POOL_SIZE // 3


class WriteLimiter:
    def __init__(self) -> None:
        self.semaphores = WeakValueDictionary[str, asyncio.Semaphore]()

    async def acquire_semaphore(self, target_key: str, timeout_seconds: float) -> asyncio.Semaphore:
        """Return the semaphore of `target_key`, which the caller releases, or raise ConflictError."""
        semaphore = self.semaphores.setdefault(target_key, asyncio.Semaphore(MAX_WRITES_PER_TARGET))
        try:
            async with asyncio.timeout(timeout_seconds):
                await semaphore.acquire()
        except TimeoutError:
            message = f"target has MAX_WRITES_PER_TARGET={MAX_WRITES_PER_TARGET} writes in progress"
            raise ConflictError(ErrorCode.RECORD_BUSY, message) from None
        return semaphore
