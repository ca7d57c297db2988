import asyncio
from dataclasses import replace

from scrapline import background
from scrapline.core.database import DatabaseConnectionError
from scrapline.realtime.hub import EventHub
from tests.polling import TIMEOUT_SECONDS


async def test_shutdown_ends_a_job_whose_rollback_fails(job_context, monkeypatch):
    job_tasks = []

    async def fail_on_cancellation(_context):
        job_tasks.append(asyncio.current_task())
        try:
            await asyncio.Event().wait()
        finally:
            raise DatabaseConnectionError("connection is closed")

    monkeypatch.setattr(background, "deliver_due_pushes", fail_on_cancellation)
    monkeypatch.setattr(background, "CANCEL_RETRY_SECONDS", 1)
    context = replace(job_context, event_hub=EventHub())

    async with asyncio.timeout(TIMEOUT_SECONDS), background.run_background_tasks(context):
        await context.event_hub.is_listening.wait()

    assert [task.cancelled() for task in job_tasks] == [True]
