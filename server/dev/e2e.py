"""The server for end-to-end tests: its own database, an adjustable clock, and routes that control both."""

import asyncio
import os
from contextlib import suppress
from datetime import datetime
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import uvicorn
from fastapi import APIRouter, Body

from dev.accounts import create_accounts
from dev.clock import AdjustableClock
from dev.data_reset import create_data_resetter
from dev.database import prepare_database
from dev.main import create_preview_app
from dev.push_gateway import RecordedPush, RecordingPushGateway
from dev.settings import build_dev_settings
from scrapline.config import Settings
from scrapline.core.clock import SystemClock
from scrapline.dependencies import AppContext
from scrapline.leads.follow_up_jobs import assign_due_follow_ups
from scrapline.notifications.jobs import deliver_due_pushes
from scrapline.reports.jobs import check_overdue_work

# Longer than any test run, so that only POST /e2e/jobs scans the follow-ups.
JOB_INTERVAL_SECONDS = 24 * 60 * 60


async def create_control_router(
    context: AppContext, clock: AdjustableClock, push_gateway: RecordingPushGateway
) -> APIRouter:
    router = APIRouter(prefix="/e2e")
    reset_data = await create_data_resetter(context.session_factory)

    @router.post("/reset", status_code=204)
    async def reset_database() -> None:
        await reset_data()
        push_gateway.pushes.clear()
        async with context.session_factory.begin() as session:
            await create_accounts(session)

    @router.put("/time", status_code=204)
    async def set_time(time: Annotated[datetime, Body(embed=True)]) -> None:
        clock.current_time = time

    @router.post("/jobs", status_code=204)
    async def run_jobs() -> None:
        await assign_due_follow_ups(context)
        await deliver_due_pushes(context)
        await check_overdue_work(context)

    @router.get("/pushes")
    async def list_recorded_pushes() -> list[RecordedPush]:
        return list(push_gateway.pushes)

    return router


async def run_test_server(settings: Settings, now: datetime) -> None:
    clock = AdjustableClock(now)
    push_gateway = RecordingPushGateway()
    app = create_preview_app(
        settings.model_copy(update={"job_interval_seconds": JOB_INTERVAL_SECONDS}), clock, push_gateway
    )
    app.include_router(await create_control_router(app.state.context, clock, push_gateway))
    # Node and uvicorn both keep an idle connection for 5 s by default, so a request could race its closing.
    config = uvicorn.Config(
        app, port=int(os.environ["API_PORT"]), log_level="warning", timeout_keep_alive=3600
    )
    await uvicorn.Server(config).serve()


async def main() -> None:
    with TemporaryDirectory() as media_directory:
        settings = build_dev_settings("_e2e").model_copy(update={"media_directory": Path(media_directory)})
        await prepare_database(settings.database_url, drop_existing=True)
        await run_test_server(settings, SystemClock().now())


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        asyncio.run(main())
