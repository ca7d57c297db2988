"""Production logging, without tokens or personal data."""

import logging
import traceback
from collections.abc import Iterator
from copy import copy

from asyncpg import PostgresError
from fastapi.exceptions import ValidationException
from pydantic import ValidationError
from sqlalchemy.exc import StatementError

# The messages of these errors, and of their causes, quote the offending row or input.
ERRORS_WITH_USER_DATA = (PostgresError, StatementError, ValidationError, ValidationException)


def redact_request_line(record: logging.LogRecord) -> bool:
    """Remove the client address and the query string from uvicorn's HTTP and WebSocket request lines."""
    if str(record.msg).startswith('%s - "') and isinstance(record.args, tuple):
        _client_address, *values = record.args
        record.msg = record.msg.removeprefix("%s - ")
        record.args = tuple(value.partition("?")[0] if isinstance(value, str) else value for value in values)
        # Omit /health, because every disconnected phone polls it.
        return "/health" not in record.args
    return True


def format_exception_chain(error: BaseException, *, is_redacted: bool = False) -> Iterator[str]:
    is_redacted = is_redacted or isinstance(error, ERRORS_WITH_USER_DATA)
    message = "[redacted]" if is_redacted else str(error)
    yield f"{type(error).__name__}: {message}\n{''.join(traceback.format_tb(error.__traceback__))}"
    causes = error.exceptions if isinstance(error, BaseExceptionGroup) else [error.__cause__]
    for cause in filter(None, causes):
        yield from format_exception_chain(cause, is_redacted=is_redacted)


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        if record.exc_info and (error := record.exc_info[1]):
            record = copy(record)
            record.exc_text = "Caused by ".join(format_exception_chain(error)).rstrip()
        return super().format(record)


def create_log_handler() -> logging.Handler:
    handler = logging.StreamHandler()
    handler.addFilter(redact_request_line)
    handler.setFormatter(RedactingFormatter("%(asctime)s %(levelname)s %(name)s %(message)s"))
    return handler


def configure_logging() -> None:
    """Send every record, uvicorn's included, through the redacting handler to standard error."""
    logging.basicConfig(handlers=[create_log_handler()], level=logging.WARNING, force=True)
    logging.getLogger("scrapline").setLevel(logging.INFO)
    for logger_name in ("uvicorn", "uvicorn.access"):
        logger = logging.getLogger(logger_name)
        logger.handlers.clear()
        logger.propagate = True
