from contextlib import asynccontextmanager

from httpx import ASGITransport, AsyncClient

from dev.clock import AdjustableClock
from dev.push_gateway import RecordingPushGateway
from scrapline.main import create_app
from tests.times import NOW


@asynccontextmanager
async def open_application(settings, *, headers=None, **overrides):
    """Yield a client of a separate application, whose settings have `overrides`."""
    app = create_app(settings.model_copy(update=overrides), AdjustableClock(NOW), RecordingPushGateway())
    try:
        async with AsyncClient(
            transport=ASGITransport(app), base_url="http://testserver", headers=headers
        ) as client:
            yield client
    finally:
        await app.state.context.close_connections()
