from uuid import uuid4

import pytest
from sqlalchemy import delete, update
from sqlalchemy.exc import DBAPIError

from scrapline.models import Payment, Role, Vehicle
from tests.factories.orders import post_cancellation, post_payment, post_void
from tests.responses import get_error


async def test_part_payments_reduce_the_amount_due(compliance_client, vehicle):
    await post_payment(compliance_client, vehicle, 1_000_000)

    response = await post_payment(compliance_client, vehicle, 50)

    assert response.json()["balance"] == {"paidPaise": 1_000_050, "duePaise": 850_000, "isUnpaid": True}


@pytest.mark.parametrize("role", [Role.TELECALLER, Role.AGENT, Role.YARD, Role.ADMIN])
async def test_only_managers_and_compliance_record_or_void(role_client, vehicle):
    assert get_error(await post_payment(role_client, vehicle, 100)) == (403, "forbidden")
    assert get_error(await post_void(role_client, vehicle, uuid4())) == (403, "forbidden")


@pytest.mark.parametrize("amount_paise", [0, -1, 100.5, "100", True, 10**20])
async def test_amount_must_be_a_positive_integer(manager_client, vehicle, amount_paise):
    assert get_error(await post_payment(manager_client, vehicle, amount_paise)) == (422, "validation_failed")


async def test_retry_records_one_payment(manager_client, vehicle):
    payment_id = str(uuid4())
    await post_payment(manager_client, vehicle, 1_850_050, id=payment_id, reference="UTR 17")

    response = await post_payment(manager_client, vehicle, 1_850_050, id=payment_id, reference="UTR 17")

    assert [payment["id"] for payment in response.json()["payments"]] == [payment_id]


async def test_retry_with_an_edited_amount_is_rejected(manager_client, vehicle):
    payment_id = str(uuid4())
    await post_payment(manager_client, vehicle, 100, id=payment_id)

    response = await post_payment(manager_client, vehicle, 200, id=payment_id)

    assert get_error(response) == (409, "id_conflict")


async def test_repeated_reference_is_rejected(manager_client, compliance_client, vehicle):
    await post_payment(manager_client, vehicle, 100, reference="UTR 17")

    response = await post_payment(compliance_client, vehicle, 100, reference="utr-17")

    assert get_error(response) == (409, "payment_already_recorded")


async def test_concurrent_payments_cannot_exceed_the_price(
    manager_client, compliance_client, vehicle, send_concurrently
):
    requests = [post_payment(client, vehicle, 1_850_050) for client in (manager_client, compliance_client)]

    responses = await send_concurrently(requests, locked_model=Vehicle)

    assert {get_error(response) for response in responses} == {(201, None), (409, "amount_exceeds_balance")}


@pytest.mark.parametrize("statement", [delete(Payment), update(Payment).values(amount_paise=1)])
async def test_database_rejects_to_alter_a_payment(manager_client, session, vehicle, statement):
    await post_payment(manager_client, vehicle, 100)

    with pytest.raises(DBAPIError, match="append-only"):
        await session.execute(statement)


async def test_cancelled_order_accepts_no_payment(manager_client, vehicle):
    await post_cancellation(manager_client, vehicle)

    assert get_error(await post_payment(manager_client, vehicle, 100)) == (409, "vehicle_cancelled")
