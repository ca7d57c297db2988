import pytest


@pytest.mark.parametrize("path", ["/leads", "/home", "/leads/not-an-id"])
async def test_response_forbids_http_caching(telecaller_client, path):
    assert (await telecaller_client.get(path)).headers["Cache-Control"] == "no-store"
