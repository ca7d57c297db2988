import pytest

from tests.responses import get_error


async def put_rate(client, paise_per_kg, category="car"):
    return await client.put(f"/rates/{category}", json={"paisePerKg": paise_per_kg})


async def get_rates(client):
    return {rate["category"]: rate["paisePerKg"] for rate in (await client.get("/rates")).json()}


@pytest.mark.parametrize("role", ["manager", "admin"])
async def test_management_keeps_one_rate_for_each_category(role_client, agent_client):
    await put_rate(role_client, 2400)
    await put_rate(role_client, 2550)
    await put_rate(role_client, 3000, "two_wheeler")

    assert await get_rates(agent_client) == {"car": 2550, "two_wheeler": 3000}


async def test_null_removes_a_rate(manager_client):
    await put_rate(manager_client, 2400)

    await put_rate(manager_client, None)

    assert await get_rates(manager_client) == {}


@pytest.mark.parametrize("role", ["telecaller", "agent", "yard", "compliance"])
async def test_other_roles_cannot_set_a_rate(role_client):
    assert get_error(await put_rate(role_client, 2400)) == (403, "forbidden")


@pytest.mark.parametrize("paise_per_kg", [0, -1, 100_001, 25.5, "25"])
async def test_implausible_rate_is_rejected(manager_client, paise_per_kg):
    assert get_error(await put_rate(manager_client, paise_per_kg)) == (422, "validation_failed")


async def test_yard_sees_no_rate(manager_client, yard_client):
    await put_rate(manager_client, 2400)

    assert await get_rates(yard_client) == {}
