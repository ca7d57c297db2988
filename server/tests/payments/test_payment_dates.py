from datetime import datetime

import pytest

from tests.factories.orders import post_payment
from tests.responses import get_error
from tests.times import NOW, parse_local_time


@pytest.mark.parametrize(
    ("paid_on", "expected_time"),
    [(None, NOW), ("2026-06-15", NOW), ("2026-05-31", parse_local_time("2026-05-31 12:00"))],
)
async def test_payment_has_the_date_on_which_it_was_made(manager_client, vehicle, paid_on, expected_time):
    [payment] = (await post_payment(manager_client, vehicle, 100, paidOn=paid_on)).json()["payments"]

    assert [datetime.fromisoformat(payment[name]) for name in ("paidAt", "createdAt")] == [expected_time, NOW]


async def test_future_date_is_rejected(manager_client, vehicle):
    assert get_error(await post_payment(manager_client, vehicle, 100, paidOn="2026-06-16")) == (
        422,
        "date_in_future",
    )
