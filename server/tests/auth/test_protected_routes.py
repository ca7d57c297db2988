import re
from uuid import uuid4


async def test_only_the_sign_in_routes_work_without_a_token(anonymous_client, app):
    public_paths = set()
    for path, operations in app.openapi()["paths"].items():
        for method in operations:
            response = await anonymous_client.request(method, re.sub(r"\{\w+\}", str(uuid4()), path))
            if response.status_code != 401:
                public_paths.add(path)

    assert public_paths == {
        "/auth/login",
        "/auth/refresh",
        "/auth/logout",
        "/auth/forgot-password",
        "/auth/redeem-code",
        "/health",
    }
