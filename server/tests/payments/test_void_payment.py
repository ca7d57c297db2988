from uuid import uuid4

from tests.factories.orders import post_cancellation, post_payment, post_void
from tests.factories.reports import build_report_definition
from tests.responses import get_error


async def test_voided_payment_stays_listed_and_is_not_counted(manager_client, vehicle):
    payment_id = str(uuid4())
    await post_payment(manager_client, vehicle, 100, id=payment_id)

    body = (await post_void(manager_client, vehicle, payment_id)).json()

    assert body["balance"]["paidPaise"] == 0
    assert [(item["voidReason"], item["canVoid"]) for item in body["payments"]] == [("Wrong amount", False)]


async def test_payment_cannot_be_voided_twice(manager_client, vehicle):
    payment_id = str(uuid4())
    await post_payment(manager_client, vehicle, 100, id=payment_id)
    await post_void(manager_client, vehicle, payment_id)

    assert get_error(await post_void(manager_client, vehicle, payment_id)) == (409, "payment_voided")


async def test_cancelled_order_accepts_a_void(manager_client, vehicle):
    payment_id = str(uuid4())
    await post_payment(manager_client, vehicle, 100, id=payment_id)
    await post_cancellation(manager_client, vehicle)

    assert (await post_void(manager_client, vehicle, payment_id)).json()["balance"]["paidPaise"] == 0


async def test_amount_paid_metric_omits_voided_payments(manager_client, vehicle):
    voided_id = str(uuid4())
    await post_payment(manager_client, vehicle, 500_050)
    await post_payment(manager_client, vehicle, 700_000, id=voided_id)
    await post_void(manager_client, vehicle, voided_id)

    response = await manager_client.post(
        "/reports/run", json=build_report_definition(metrics=["amount_paid"])
    )

    [column] = response.json()["columns"]
    assert (column["total"], column["unit"]) == (500_050, "paise")
