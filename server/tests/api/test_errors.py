from uuid import uuid4

import pytest

from tests.factories.leads import build_lead_create
from tests.responses import get_error


async def test_validation_error_names_every_invalid_field(telecaller_client):
    response = await telecaller_client.post("/leads", json=build_lead_create(customerName=" ", year=10**30))

    assert get_error(response) == (422, "validation_failed")
    assert response.json()["invalidFields"] == ["customerName", "year"]


async def test_validation_error_does_not_repeat_the_password(anonymous_client):
    response = await anonymous_client.post("/auth/login", json={"password": "secret text"})

    assert response.status_code == 422
    assert "secret text" not in response.text


@pytest.mark.parametrize("resource", ["leads", "customers", "vehicles", "pickups", "media", "unknown"])
async def test_unknown_resource_returns_a_code_and_a_message(manager_client, resource):
    response = await manager_client.get(f"/{resource}/{uuid4()}")

    assert get_error(response) == (404, "not_found")
    assert response.json().keys() == {"code", "message"}


async def test_oversized_body_returns_413(telecaller_client):
    response = await telecaller_client.post("/leads", json=build_lead_create(notes="x" * 300_000))

    assert get_error(response) == (413, "request_too_large")


async def test_oversized_body_without_content_length_returns_413(telecaller_client):
    async def generate_chunks():
        for _ in range(3):
            yield b" " * 100_000

    response = await telecaller_client.post(
        "/leads", content=generate_chunks(), headers={"Content-Type": "application/json"}
    )

    assert get_error(response) == (413, "request_too_large")
