import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version
from typing import Any

from fastapi import FastAPI
from pydantic import BaseModel
from pydantic.json_schema import JsonSchemaMode, models_json_schema
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from scrapline.audit.router import router as audit_router
from scrapline.auth.role_header import RoleHeaderMiddleware
from scrapline.auth.router import router as auth_router
from scrapline.background import run_background_tasks
from scrapline.compliance.router import router as compliance_router
from scrapline.config import Settings, load_settings
from scrapline.core.app_version import AppVersionMiddleware
from scrapline.core.cache_control import NoStoreMiddleware
from scrapline.core.clock import Clock, SystemClock
from scrapline.core.database import (
    create_engine,
    create_read_session_factory,
    create_search_engine,
    create_session_factory,
)
from scrapline.core.error_handlers import BodyLimitErrorMiddleware, register_error_handlers
from scrapline.core.errors import ErrorResponse
from scrapline.core.executors import Executor, ProcessExecutor, ThreadExecutor
from scrapline.core.logs import configure_logging
from scrapline.core.mail import Mailer
from scrapline.core.router import router as health_router
from scrapline.core.smtp import SmtpMailer
from scrapline.dependencies import AppContext
from scrapline.erasure.router import router as erasure_router
from scrapline.home.router import router as home_router
from scrapline.intake.router import router as lead_import_router
from scrapline.intake.schemas import ImportForm, PreviewForm
from scrapline.intake.website_router import router as website_inquiries_router
from scrapline.intake.website_schemas import WebsiteInquiry
from scrapline.leads.bulk.router import router as bulk_leads_router
from scrapline.leads.customer_router import router as customers_router
from scrapline.leads.follow_up_router import router as follow_ups_router
from scrapline.leads.router import router as leads_router
from scrapline.localities.router import router as localities_router
from scrapline.materials.router import router as materials_router
from scrapline.media.router import router as media_router
from scrapline.media.schemas import MediaForm
from scrapline.notifications.gateway import PushGateway, WebSocketPushGateway
from scrapline.notifications.router import router as notifications_router
from scrapline.offline.router import router as offline_router
from scrapline.operations.router import router as operations_router
from scrapline.payments.router import router as payments_router
from scrapline.pickups.router import router as pickups_router
from scrapline.pricing.router import router as pricing_router
from scrapline.realtime.hub import EventHub
from scrapline.realtime.router import router as realtime_router
from scrapline.realtime.schemas import ServerEvent, SocketAuthentication
from scrapline.reports.router import router as reports_router
from scrapline.search.router import router as search_router
from scrapline.tasks.router import router as tasks_router
from scrapline.users.account_router import router as accounts_router
from scrapline.users.department_router import router as departments_router
from scrapline.users.router import router as users_router
from scrapline.vehicles.order_router import router as orders_router
from scrapline.vehicles.router import router as vehicles_router
from scrapline.workflows.router import router as workflows_router

MAX_JSON_BODY_BYTES = 256 * 1024

ROUTERS = (
    accounts_router,
    audit_router,
    auth_router,
    bulk_leads_router,
    compliance_router,
    customers_router,
    departments_router,
    erasure_router,
    follow_ups_router,
    health_router,
    home_router,
    lead_import_router,
    leads_router,
    localities_router,
    materials_router,
    media_router,
    notifications_router,
    offline_router,
    operations_router,
    orders_router,
    payments_router,
    pickups_router,
    pricing_router,
    realtime_router,
    reports_router,
    search_router,
    tasks_router,
    users_router,
    vehicles_router,
    website_inquiries_router,
    workflows_router,
)


# FastAPI sees neither WebSocket frames nor the multipart bodies that routes parse themselves.
UNDECLARED_MODELS: list[tuple[type[BaseModel], JsonSchemaMode]] = [
    (ImportForm, "validation"),
    (MediaForm, "validation"),
    (PreviewForm, "validation"),
    (ServerEvent, "serialization"),
    (SocketAuthentication, "validation"),
    (WebsiteInquiry, "validation"),
]


class Application(FastAPI):
    def openapi(self) -> dict[str, Any]:
        document = super().openapi()
        _references, schemas = models_json_schema(
            UNDECLARED_MODELS, ref_template="#/components/schemas/{model}"
        )
        document["components"]["schemas"] |= schemas["$defs"]
        return document


def create_app(
    settings: Settings,
    clock: Clock,
    push_gateway: PushGateway,
    mailer: Mailer | None = None,
    executor: Executor | None = None,
    *,
    serve_api_docs: bool = False,
) -> FastAPI:
    engine = create_engine(settings.database_url, settings.database_timeout_seconds)
    search_engine = create_search_engine(settings.database_url, settings.database_timeout_seconds)

    @asynccontextmanager
    async def lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with run_background_tasks(app.state.context):
            yield
        await app.state.context.close_connections()

    app = Application(
        title="Scrapline",
        version=version("scrapline"),
        lifespan=lifespan,
        openapi_url="/openapi.json" if serve_api_docs else None,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
    )
    app.state.context = AppContext(
        settings,
        clock,
        create_session_factory(engine),
        create_read_session_factory(engine),
        create_read_session_factory(search_engine),
        mailer,
        EventHub(),
        push_gateway,
        executor or ThreadExecutor(),
    )
    register_error_handlers(app)
    # FastAPI(max_body_size=...) would apply the limit outside BodyLimitErrorMiddleware.
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_JSON_BODY_BYTES)
    app.add_middleware(BodyLimitErrorMiddleware)
    app.add_middleware(RoleHeaderMiddleware)
    app.add_middleware(AppVersionMiddleware, min_app_version=settings.min_app_version)
    app.add_middleware(NoStoreMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_production_app() -> FastAPI:
    """Return the application with its production dependencies, for `uvicorn --factory`."""
    configure_logging()
    settings, clock = load_settings(Settings), SystemClock()
    mailer = SmtpMailer(settings, clock) if settings.smtp_host else None
    app = create_app(settings, clock, WebSocketPushGateway(), mailer, ProcessExecutor())
    # A full garbage collection blocks the event loop, mostly to traverse the imported modules.
    gc.collect()
    gc.freeze()
    # At the default threshold of 700 allocations, the collector would run several times in every request.
    gc.set_threshold(50_000)
    return app
