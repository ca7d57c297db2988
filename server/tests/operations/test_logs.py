import logging
from io import StringIO

import pytest
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.exc import IntegrityError

from scrapline.core.logs import create_log_handler
from tests.factories.users import create_user

UVICORN_ACCESS_FORMAT = '%s - "%s %s HTTP/%s" %d'


@pytest.fixture
def log_stream():
    return StringIO()


@pytest.fixture
def logger(log_stream):
    handler = create_log_handler()
    handler.setStream(log_stream)
    logger = logging.Logger("test")
    logger.addHandler(handler)
    return logger


def test_access_log_omits_the_query_string_and_client_address(logger, log_stream):
    logger.info(UVICORN_ACCESS_FORMAT, "192.0.2.1:50000", "GET", "/leads?search=9876543210", "1.1", 200)

    assert log_stream.getvalue().endswith(' test "GET /leads HTTP/1.1" 200\n')


def test_health_checks_are_not_logged(logger, log_stream):
    logger.info(UVICORN_ACCESS_FORMAT, "192.0.2.1:50000", "HEAD", "/health", "1.1", 200)

    assert log_stream.getvalue() == ""


async def test_database_error_is_logged_without_its_row(logger, log_stream, session, agent):
    email = agent.email
    with pytest.raises(IntegrityError) as error_info:
        await create_user(session, email=email)

    logger.error("request failed", exc_info=error_info.value)

    assert email in str(error_info.value.driver_exception)
    assert "UniqueViolationError" in log_stream.getvalue()
    assert email not in log_stream.getvalue()


def test_validation_error_in_a_group_is_logged_without_its_input(logger, log_stream):
    customer_name = "Ramesh Gupta"
    with pytest.raises(ValidationError) as error_info:
        TypeAdapter(int).validate_python(customer_name)

    logger.error("request failed", exc_info=ExceptionGroup("task group failed", [error_info.value]))

    assert "ValidationError" in log_stream.getvalue()
    assert customer_name not in log_stream.getvalue()
