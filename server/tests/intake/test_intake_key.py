from dataclasses import replace
from datetime import timedelta

import pytest
from pydantic import ValidationError

from scrapline.config import Settings
from scrapline.dependencies import resolve_app_context
from scrapline.intake.website_router import INQUIRIES_PER_ADDRESS
from scrapline.models import Lead
from tests.factories.persistence import count_rows
from tests.responses import get_error


async def test_route_returns_404_without_a_configured_key(post_inquiry, app, settings, monkeypatch):
    context = replace(app.state.context, settings=settings.model_copy(update={"intake_key": None}))
    monkeypatch.setitem(app.dependency_overrides, resolve_app_context, lambda: context)

    assert get_error(await post_inquiry()) == (404, "not_found")


@pytest.mark.parametrize("headers", [{}, {"X-Intake-Key": "wrong"}, {"X-Intake-Key": b"\xe9"}])
async def test_wrong_key_is_rejected(post_inquiry, headers):
    assert get_error(await post_inquiry(headers)) == (401, "unauthorized")


@pytest.mark.parametrize(
    ("elapsed_time", "expected_status"), [(timedelta(), 429), (INQUIRIES_PER_ADDRESS.window, 200)]
)
async def test_wrong_keys_block_the_address_for_one_window(
    post_inquiry, telecaller, clock, elapsed_time, expected_status, session
):
    for _ in range(INQUIRIES_PER_ADDRESS.max_attempts):
        await post_inquiry({"X-Intake-Key": "wrong"})

    clock.advance_by(elapsed_time)

    assert (await post_inquiry()).status_code == expected_status
    assert await count_rows(session, Lead) == (1 if expected_status == 200 else 0)


def test_short_intake_key_is_rejected(settings):
    with pytest.raises(ValidationError, match="32 random characters"):
        Settings(**dict(settings) | {"intake_key": "short"})


def test_signing_key_is_rejected_as_the_intake_key(settings):
    with pytest.raises(ValidationError, match="must differ"):
        Settings(**dict(settings) | {"intake_key": settings.secret_key})
