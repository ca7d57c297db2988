import pytest

from tests.applications import open_application
from tests.responses import get_error

ACCEPTED = (200, None)
REJECTED = (426, "app_update_required")


@pytest.mark.parametrize(
    ("app_version", "expected_result"),
    [
        ("1.9.12", REJECTED),
        ("1.9.0-beta.1", REJECTED),
        ("1.10.0", ACCEPTED),
        ("2.0.0", ACCEPTED),
        ("", ACCEPTED),
        pytest.param(f"{'9' * 5000}.0.0", ACCEPTED, id="not a version"),
    ],
)
async def test_only_a_version_below_the_minimum_is_rejected(
    settings, agent_client, app_version, expected_result
):
    async with open_application(settings, headers=agent_client.headers, min_app_version="1.10.0") as client:
        response = await client.get("/me", headers={"X-App-Version": app_version})

    assert get_error(response) == expected_result
