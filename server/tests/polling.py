import asyncio
from inspect import isawaitable

# Only a failing test reaches this limit, so it allows for a very slow machine.
TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.01


async def wait_until(predicate):
    """Poll `predicate`, which may be asynchronous, until its result is true."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            result = predicate()
            if await result if isawaitable(result) else result:
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
