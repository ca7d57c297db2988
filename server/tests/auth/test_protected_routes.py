from tests.openapi import list_operations


async def test_only_the_sign_in_routes_work_without_a_token(anonymous_client, app):
    public_paths = {
        path
        for method, path, _tags in list_operations(app)
        if (await anonymous_client.request(method, path)).status_code != 401
    }

    assert public_paths == {
        "/auth/login",
        "/auth/refresh",
        "/auth/logout",
        "/auth/forgot-password",
        "/auth/redeem-code",
        "/health",
        "/ready",
    }
