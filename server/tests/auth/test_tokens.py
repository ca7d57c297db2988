from datetime import timedelta

import pytest

from scrapline.models import Role
from tests.factories.accounts import log_in
from tests.responses import get_error


@pytest.fixture
async def tokens(anonymous_client, agent):
    return (await log_in(anonymous_client, agent)).json()


async def get_profile(client, tokens):
    return await client.get("/me", headers={"Authorization": f"Bearer {tokens['accessToken']}"})


async def refresh_tokens(client, tokens):
    return await client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


async def test_access_token_expires_after_15_minutes(anonymous_client, tokens, clock):
    clock.advance_by(timedelta(minutes=15))

    assert get_error(await get_profile(anonymous_client, tokens)) == (401, "unauthorized")


async def test_tokens_state_the_lifetime_of_the_access_token(tokens):
    assert tokens["expiresInSeconds"] == 15 * 60


async def test_refresh_replaces_an_expired_access_token(anonymous_client, tokens, clock):
    clock.advance_by(timedelta(days=1))

    response = await refresh_tokens(anonymous_client, tokens)

    assert (await get_profile(anonymous_client, response.json())).json()["id"] == tokens["userId"]


async def test_refresh_token_still_works_after_a_lost_response(anonymous_client, tokens):
    await refresh_tokens(anonymous_client, tokens)

    assert (await refresh_tokens(anonymous_client, tokens)).json()["userId"] == tokens["userId"]


async def test_refresh_token_expires_after_60_idle_days(anonymous_client, tokens, clock):
    clock.advance_by(timedelta(days=60))

    assert (await refresh_tokens(anonymous_client, tokens)).status_code == 401


async def test_refresh_restarts_the_idle_timeout(anonymous_client, tokens, clock):
    clock.advance_by(timedelta(days=59))
    await refresh_tokens(anonymous_client, tokens)
    clock.advance_by(timedelta(days=59))

    assert (await refresh_tokens(anonymous_client, tokens)).json()["userId"] == tokens["userId"]


async def test_logout_revokes_both_tokens(anonymous_client, tokens):
    await anonymous_client.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})

    assert (await get_profile(anonymous_client, tokens)).status_code == 401
    assert (await refresh_tokens(anonymous_client, tokens)).status_code == 401


async def test_logout_leaves_other_devices_signed_in(anonymous_client, agent_client, tokens, agent):
    await anonymous_client.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})

    assert (await agent_client.get("/me")).json()["id"] == str(agent.id)


async def test_deactivation_revokes_both_tokens(anonymous_client, session, agent, tokens):
    agent.active = False
    await session.commit()

    assert (await get_profile(anonymous_client, tokens)).status_code == 401
    assert (await refresh_tokens(anonymous_client, tokens)).status_code == 401


async def test_role_change_applies_to_an_existing_token(manager_client, session, manager):
    manager.role = Role.YARD
    await session.commit()

    assert get_error(await manager_client.get("/customers")) == (403, "forbidden")


async def test_access_token_with_a_wrong_signature_is_rejected(anonymous_client, tokens):
    signed_part, _, _ = tokens["accessToken"].rpartition(".")

    response = await get_profile(anonymous_client, {"accessToken": f"{signed_part}.{'A' * 43}"})

    assert get_error(response) == (401, "unauthorized")
