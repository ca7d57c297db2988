import json

import pytest

from scrapline.auth.tokens import ACCESS_TOKEN_LIFETIME
from scrapline.models import Role
from scrapline.realtime.events import publish_user_changed
from tests.factories.leads import build_lead_create
from tests.sockets import receive_committed_event_types, receive_event, wait_for_close_code


@pytest.mark.parametrize("frame", ["", "{}", "not json", b"\x00"])
async def test_malformed_first_frame_closes_the_socket(open_socket, frame):
    assert await wait_for_close_code(await open_socket(frame)) == 1008


async def test_expired_token_closes_the_socket_as_unauthorized(open_socket, create_tokens, agent, clock):
    tokens = await create_tokens(agent)
    clock.advance_by(ACCESS_TOKEN_LIFETIME)

    socket = await open_socket(json.dumps({"accessToken": tokens.access_token}))

    assert await wait_for_close_code(socket) == 4401


async def test_deactivation_ends_the_socket_and_both_tokens(
    connect_user, create_tokens, agent, admin_client, anonymous_client
):
    tokens = await create_tokens(agent)
    socket = await connect_user(agent, tokens)

    (await admin_client.post(f"/accounts/{agent.id}/deactivate", json={})).raise_for_status()

    profile = await anonymous_client.get("/me", headers={"Authorization": f"Bearer {tokens.access_token}"})
    refresh = await anonymous_client.post("/auth/refresh", json={"refreshToken": tokens.refresh_token})
    assert (await wait_for_close_code(socket), profile.status_code, refresh.status_code) == (4401, 401, 401)


async def test_sign_out_closes_only_the_socket_of_that_device(
    connect_user, create_tokens, agent, anonymous_client, clock
):
    tokens = await create_tokens(agent)
    socket, other_socket = await connect_user(agent, tokens), await connect_user(agent)
    clock.advance_by(ACCESS_TOKEN_LIFETIME)

    await anonymous_client.post("/auth/logout", json={"refreshToken": tokens.refresh_token})

    assert await wait_for_close_code(socket) == 4401
    assert (await receive_event(other_socket, "user.changed"))["userId"] == str(agent.id)


async def test_new_role_applies_to_an_open_socket(connect_user, session, telecaller, manager_client):
    socket = await connect_user(telecaller)
    telecaller.role = Role.YARD
    await publish_user_changed(session, telecaller.id)
    await session.commit()

    (await manager_client.post("/leads", json=build_lead_create())).raise_for_status()

    assert await receive_committed_event_types(socket, session) == {"user.changed"}
