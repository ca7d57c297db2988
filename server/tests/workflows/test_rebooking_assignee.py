import pytest

from scrapline.models import Notification, Pickup, Role, Task
from tests.factories.accounts import deactivate_user, update_account
from tests.factories.persistence import load_entity
from tests.factories.pickups import build_pickup_failure
from tests.factories.users import create_user
from tests.factories.vehicles import create_vehicle


@pytest.fixture
def create_failed_booking(session, agent, agent_client):
    """Return a function that gives `owner` a rebooking task, and returns the id of the pickup's booker."""

    async def create_failed_booking(owner):
        vehicle = await create_vehicle(session, agent=agent, owner=owner)
        pickup = await load_entity(session, Pickup)
        await agent_client.post(f"/pickups/{pickup.id}/failure", json=build_pickup_failure())
        return vehicle.creator_id

    return create_failed_booking


async def test_task_moves_when_the_new_role_may_not_book(
    admin_client, session, telecaller, create_failed_booking
):
    booker_id = await create_failed_booking(telecaller)

    await update_account(admin_client, telecaller, role="yard")

    assert (await load_entity(session, Task, kind="rebooking")).assignee_id == booker_id
    assert (await load_entity(session, Notification, user_id=booker_id)).kind == "task_assigned"


async def test_task_stays_when_the_new_role_may_book(
    admin_client, session, telecaller, create_failed_booking
):
    await create_failed_booking(telecaller)

    await update_account(admin_client, telecaller, role="manager")

    assert (await load_entity(session, Task, kind="rebooking")).assignee_id == telecaller.id


async def test_task_moves_when_an_admin_deactivates_themselves_and_the_successor_may_not_book(
    admin_client, session, admin, yard_operator, create_failed_booking
):
    await create_user(session, role=Role.ADMIN)
    booker_id = await create_failed_booking(admin)

    await deactivate_user(admin_client, admin, successorId=str(yard_operator.id))

    assert (await load_entity(session, Task, kind="rebooking")).assignee_id == booker_id
