"""Converts every exception to an `ErrorResponse`."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import SQLAlchemyError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from scrapline.core.database import (
    DatabaseConnectionError,
    describe_database_outage,
    get_sqlstate,
    is_lock_conflict,
)
from scrapline.core.errors import ApiError, ErrorCode, ErrorResponse, ServiceUnavailableError
from scrapline.core.schemas import FieldCause

ERROR_CODES_BY_STATUS = {404: ErrorCode.NOT_FOUND, 413: ErrorCode.REQUEST_TOO_LARGE}
CAUSES_BY_ISSUE_TYPE = {
    "greater_than": FieldCause.TOO_SMALL,
    "greater_than_equal": FieldCause.TOO_SMALL,
    "less_than": FieldCause.TOO_LARGE,
    "less_than_equal": FieldCause.TOO_LARGE,
    "string_too_long": FieldCause.TOO_LONG,
    **{cause.value: cause for cause in FieldCause},
}

logger = logging.getLogger(__name__)


def build_json_response(status_code: int, error: ErrorResponse) -> JSONResponse:
    headers = {"Retry-After": str(error.retry_after_seconds)} if error.retry_after_seconds else None
    return JSONResponse(error.model_dump(mode="json", exclude_none=True), status_code, headers)


class BodyLimitErrorMiddleware:
    """Replaces the plain-text 413 of `RequestBodyLimitMiddleware`, which bypasses the exception handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_message(message: Message) -> None:
            nonlocal is_replaced
            if message["type"] == "http.response.start" and message["status"] == 413:
                is_replaced = True
                error = ErrorResponse(code=ErrorCode.REQUEST_TOO_LARGE, message="body exceeds max_body_size")
                await build_json_response(413, error)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_message)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_json_response(error.status_code, error.response)

    @app.exception_handler(ServiceUnavailableError)
    async def handle_unavailable_service(request: Request, error: ServiceUnavailableError) -> JSONResponse:
        logger.error("request failed with code=%s: %s", error.response.code, error.__cause__)
        return await handle_api_error(request, error)

    @app.exception_handler(DatabaseConnectionError)
    @app.exception_handler(SQLAlchemyError)
    async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
        if is_lock_conflict(error):
            message = f"transaction was rolled back after a lock conflict with sqlstate={get_sqlstate(error)}"
            logger.warning("request failed with code=%s: %s", ErrorCode.RECORD_BUSY, message)
            return build_json_response(409, ErrorResponse(code=ErrorCode.RECORD_BUSY, message=message))
        outage = describe_database_outage(error)
        if outage is None:
            raise error
        logger.error("request failed with code=%s: %s", ErrorCode.DATABASE_UNAVAILABLE, outage)
        message = "database is unavailable; the server log has the cause"
        return build_json_response(503, ErrorResponse(code=ErrorCode.DATABASE_UNAVAILABLE, message=message))

    @app.exception_handler(ClientDisconnect)
    async def handle_client_disconnect(_request: Request, _error: ClientDisconnect) -> JSONResponse:
        """Return 408 without logging, because a disconnect during an upload is normal on a mobile network."""
        message = "client disconnected before the end of the body"
        # If a proxy still delivers this response, status 408 makes the app retry.
        return build_json_response(408, ErrorResponse(code=ErrorCode.VALIDATION_FAILED, message=message))

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        # loc[0] is the request part ("body", "query"); the remainder is the field path.
        issues = {".".join(map(str, issue["loc"][1:])): issue for issue in error.errors()}
        response = ErrorResponse(
            code=ErrorCode.VALIDATION_FAILED,
            message="; ".join(f"{field or 'request'}: {issue['msg']}" for field, issue in issues.items()),
            invalid_fields=[field for field in issues if field],
            field_causes={
                field: cause
                for field, issue in issues.items()
                if field and (cause := CAUSES_BY_ISSUE_TYPE.get(issue["type"]))
            },
        )
        return build_json_response(422, response)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = ERROR_CODES_BY_STATUS.get(error.status_code, ErrorCode.VALIDATION_FAILED)
        response = build_json_response(error.status_code, ErrorResponse(code=code, message=error.detail))
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, error: Exception) -> JSONResponse:
        message = f"unhandled {type(error).__name__}; the server log has the traceback"
        return build_json_response(500, ErrorResponse(code=ErrorCode.INTERNAL_ERROR, message=message))
