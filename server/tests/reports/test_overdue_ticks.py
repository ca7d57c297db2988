import asyncio
from dataclasses import replace
from datetime import timedelta

from scrapline.realtime.hub import DASHBOARD_TICK, EventHub
from scrapline.reports.jobs import check_overdue_work
from tests.factories.tasks import create_task


async def test_task_that_becomes_overdue_causes_a_dashboard_tick(session, job_context, clock, agent):
    context = replace(job_context, event_hub=EventHub())
    task = await create_task(session, assignee=agent)
    await check_overdue_work(context)
    clock.current_time = task.due_at + timedelta(seconds=1)

    with context.event_hub.subscribe_to_events() as subscription:
        ticker = asyncio.create_task(context.event_hub.emit_dashboard_ticks())
        await check_overdue_work(context)
        event = await asyncio.wait_for(subscription.queue.get(), 5)
        ticker.cancel()

    assert event is DASHBOARD_TICK
