from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from dev.mailer import PrintingMailer
from dev.push_gateway import RecordingPushGateway
from dev.settings import build_dev_settings
from scrapline.auth.role_header import ROLE_HEADER
from scrapline.config import Settings
from scrapline.core.clock import Clock, SystemClock
from scrapline.main import create_app


def create_preview_app(settings: Settings, clock: Clock, push_gateway: RecordingPushGateway) -> FastAPI:
    """Create the application with the CORS headers that the browser preview needs and phones do not."""
    app = create_app(settings, clock, push_gateway, mailer=PrintingMailer(), serve_api_docs=True)
    # In production the proxy compresses responses, and the app benchmark needs the same sizes.
    app.add_middleware(GZipMiddleware, compresslevel=5)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=[ROLE_HEADER],
    )
    return app


def create_dev_app() -> FastAPI:
    """Entry point for `uvicorn --factory`."""
    return create_preview_app(build_dev_settings(), SystemClock(), RecordingPushGateway())
