import pytest


@pytest.mark.parametrize("path", ["/docs", "/redoc", "/openapi.json"])
async def test_api_docs_are_not_served_by_default(anonymous_client, path):
    assert (await anonymous_client.get(path)).status_code == 404
