import pytest


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_health_returns_an_uncacheable_200_without_a_token(anonymous_client, method):
    response = await anonymous_client.request(method, "/health")

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "no-store")
