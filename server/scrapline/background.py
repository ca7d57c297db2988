"""What each worker runs besides requests: the event listener and the scheduled jobs."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from scrapline.core.database import describe_database_outage
from scrapline.dependencies import AppContext
from scrapline.leads.follow_up_jobs import assign_due_follow_ups
from scrapline.media.jobs import delete_abandoned_uploads
from scrapline.notifications.jobs import deliver_due_pushes
from scrapline.realtime.events import EventEnvelope, InboxChangedEvent
from scrapline.realtime.listener import listen_for_events
from scrapline.reports.jobs import check_overdue_work

CANCEL_RETRY_SECONDS = 5

logger = logging.getLogger(__name__)


async def run_job_on_trigger(
    job: Callable[[AppContext], Awaitable[None]], trigger: asyncio.Event, context: AppContext
) -> None:
    """Run `job` now and whenever `trigger` is set. Any number of triggers during a run cause one more run."""
    while True:
        trigger.clear()
        try:
            await job(context)
        except Exception as error:
            if outage := describe_database_outage(error):
                logger.warning("job %s runs again at its next trigger after: %s", job.__name__, outage)
            else:
                logger.exception("job %s failed and runs again at its next trigger", job.__name__)
        await trigger.wait()


async def cancel_asyncio_tasks(tasks: set[asyncio.Task[None]]) -> None:
    """Cancel `tasks` until all have ended, because a failed rollback can replace a `CancelledError`."""
    while tasks:
        for task in tasks:
            task.cancel()
        _ended_tasks, tasks = await asyncio.wait(tasks, timeout=CANCEL_RETRY_SECONDS)


@asynccontextmanager
async def run_background_tasks(context: AppContext) -> AsyncIterator[None]:
    jobs = (assign_due_follow_ups, deliver_due_pushes, delete_abandoned_uploads, check_overdue_work)
    triggers = {job: asyncio.Event() for job in jobs}

    # APScheduler would run a synchronous function in a thread, where asyncio.Event is unsafe.
    async def trigger_jobs() -> None:
        for trigger in triggers.values():
            trigger.set()

    def trigger_push_delivery(envelope: EventEnvelope) -> None:
        if isinstance(envelope.event, InboxChangedEvent):
            triggers[deliver_due_pushes].set()

    scheduler = AsyncIOScheduler(timezone=UTC)
    scheduler.add_job(
        trigger_jobs, "interval", seconds=context.settings.job_interval_seconds, misfire_grace_time=None
    )
    scheduler.start()
    coroutines = (
        listen_for_events(context.settings.database_url, context.event_hub, trigger_push_delivery),
        context.event_hub.emit_dashboard_ticks(),
        *(run_job_on_trigger(job, trigger, context) for job, trigger in triggers.items()),
    )
    tasks = {asyncio.create_task(coroutine) for coroutine in coroutines}
    try:
        yield
    finally:
        scheduler.shutdown()
        await cancel_asyncio_tasks(tasks)
