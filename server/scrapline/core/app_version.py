"""Rejects the requests of an app that is older than MIN_APP_VERSION."""

import re

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Receive, Scope, Send

from scrapline.config import VERSION_PATTERN
from scrapline.core.error_handlers import build_json_response
from scrapline.core.errors import ErrorCode, ErrorResponse

APP_VERSION_HEADER = "X-App-Version"


def parse_version(text: str) -> tuple[int, ...]:
    """Return the major, minor and patch numbers that `text` starts with, or an empty tuple."""
    match = re.match(VERSION_PATTERN, text)
    return tuple(map(int, match.groups())) if match else ()


class AppVersionMiddleware:
    """Accepts a request without a version, because monitors, websites and image views send none."""

    def __init__(self, app: ASGIApp, min_app_version: str) -> None:
        self.app = app
        self.min_version = parse_version(min_app_version)
        self.error = ErrorResponse(
            code=ErrorCode.APP_UPDATE_REQUIRED,
            message=f"{APP_VERSION_HEADER} is below MIN_APP_VERSION={min_app_version}",
        )

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            version = parse_version(Headers(scope=scope).get(APP_VERSION_HEADER, ""))
            if version and version < self.min_version:
                await build_json_response(426, self.error)(scope, receive, send)
                return
        await self.app(scope, receive, send)
