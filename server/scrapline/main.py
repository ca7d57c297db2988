from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from scrapline.auth.router import router as auth_router
from scrapline.clock import Clock, SystemClock
from scrapline.config import Settings
from scrapline.customers.router import router as customers_router
from scrapline.database import create_engine, create_session_factory
from scrapline.dependencies import AppContext
from scrapline.error_handlers import BodyLimitErrorMiddleware, register_error_handlers
from scrapline.errors import ErrorResponse
from scrapline.follow_ups.router import router as follow_ups_router
from scrapline.health.router import router as health_router
from scrapline.home.router import router as home_router
from scrapline.leads.router import router as leads_router
from scrapline.localities.router import router as localities_router
from scrapline.media.router import router as media_router
from scrapline.pickups.router import router as pickups_router
from scrapline.tasks.router import router as tasks_router
from scrapline.users.router import router as users_router
from scrapline.vehicles.router import router as vehicles_router
from scrapline.workflows.router import router as workflows_router

MAX_JSON_BODY_BYTES = 256 * 1024

ROUTERS = (
    auth_router,
    customers_router,
    follow_ups_router,
    health_router,
    home_router,
    leads_router,
    localities_router,
    media_router,
    pickups_router,
    tasks_router,
    users_router,
    vehicles_router,
    workflows_router,
)


def create_app(settings: Settings, clock: Clock) -> FastAPI:
    engine = create_engine(settings.database_url)

    @asynccontextmanager
    async def lifespan(_app: FastAPI) -> AsyncIterator[None]:
        yield
        await engine.dispose()

    app = FastAPI(
        title="Scrapline",
        version=version("scrapline"),
        lifespan=lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
    )
    app.state.context = AppContext(settings, clock, create_session_factory(engine))
    register_error_handlers(app)
    # FastAPI(max_body_size=...) would apply the limit outside BodyLimitErrorMiddleware.
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_JSON_BODY_BYTES)
    app.add_middleware(BodyLimitErrorMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_production_app() -> FastAPI:
    """Entry point for `uvicorn --factory`."""
    return create_app(Settings(), SystemClock())
