from tests.factories.accounts import (
    get_open_work,
    update_account,
)
from tests.responses import get_error


async def test_role_change_is_rejected_while_pickups_would_remain(admin_client, agent_with_work):
    assert get_error(await update_account(admin_client, agent_with_work, role="yard")) == (
        409,
        "open_pickups_remain",
    )


async def test_role_change_moves_only_the_pickups(admin_client, agent_with_work, successor):
    response = await update_account(
        admin_client, agent_with_work, role="yard", pickupAgentId=str(successor.id)
    )

    assert response.json()["role"] == "yard"
    assert await get_open_work(admin_client, successor) == {"leadCount": 0, "taskCount": 0, "pickupCount": 1}
