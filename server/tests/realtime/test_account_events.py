from tests.factories.accounts import (
    change_password,
    deactivate_user,
    issue_code,
    redeem_code,
    update_account,
)
from tests.sockets import receive_event, wait_for_close_code


async def test_role_change_is_reported_to_the_user(connect_user, admin_client, agent):
    socket = await connect_user(agent)

    await update_account(admin_client, agent, role="manager")

    assert (await receive_event(socket, "user.changed"))["userId"] == str(agent.id)


async def test_deactivation_closes_the_socket(connect_user, admin_client, agent):
    socket = await connect_user(agent)

    await deactivate_user(admin_client, agent)

    assert await wait_for_close_code(socket) == 4401


async def test_password_reset_closes_the_socket(connect_user, admin_client, anonymous_client, agent):
    socket = await connect_user(agent)

    await redeem_code(anonymous_client, await issue_code(admin_client, agent.id))

    assert await wait_for_close_code(socket) == 4401


async def test_password_change_closes_the_socket_of_another_device(connect_user, agent_client, agent):
    socket = await connect_user(agent)

    await change_password(agent_client)

    assert await wait_for_close_code(socket) == 4401
