import pytest

from scrapline.models import Stage
from tests.factories.orders import post_cancellation, post_hold, post_payment
from tests.factories.vehicles import create_vehicle
from tests.sockets import receive_committed_event_types


@pytest.mark.parametrize("post_change", [post_hold, post_cancellation])
async def test_yard_receives_holds_and_cancellations(
    session, manager_client, yard_operator, connect_user, post_change
):
    vehicle = await create_vehicle(session, stage=Stage.COLLECTED)
    socket = await connect_user(yard_operator)

    await post_change(manager_client, vehicle)

    assert "vehicle.stage" in await receive_committed_event_types(socket, session)


async def test_payment_event_is_delivered_to_compliance_but_not_the_yard(
    session, manager_client, yard_operator, compliance_officer, connect_user
):
    vehicle = await create_vehicle(session)
    yard_socket, compliance_socket = await connect_user(yard_operator), await connect_user(compliance_officer)

    await post_payment(manager_client, vehicle, 100)

    assert "vehicle.stage" not in await receive_committed_event_types(yard_socket, session)
    assert "vehicle.stage" in await receive_committed_event_types(compliance_socket, session)
