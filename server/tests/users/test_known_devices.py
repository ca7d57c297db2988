from datetime import timedelta

import pytest

from scrapline.auth.known_devices import MAX_KNOWN_DEVICES
from tests.factories.accounts import NEW_PASSWORD, change_password, issue_code, log_in, redeem_code

KNOWN_DEVICE_ID = "known-device"


async def fail_logins(client, user, attempt_count, **overrides):
    return [
        (await log_in(client, user, password="wrong", **overrides)).status_code for _ in range(attempt_count)
    ]


@pytest.fixture(autouse=True)
async def log_in_and_out(anonymous_client, admin):
    tokens = (await log_in(anonymous_client, admin, deviceId=KNOWN_DEVICE_ID)).json()
    await anonymous_client.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})


async def test_failures_for_the_email_do_not_lock_out_a_known_device(anonymous_client, admin):
    assert (await fail_logins(anonymous_client, admin, 11))[-1] == 429

    assert (await log_in(anonymous_client, admin, deviceId=KNOWN_DEVICE_ID)).status_code == 200


async def test_failures_from_the_address_do_not_lock_out_a_known_device(anonymous_client, admin):
    for index in range(10):
        await fail_logins(anonymous_client, admin, 10, email=f"user{index}@example.com")

    assert (await log_in(anonymous_client, admin)).status_code == 429
    assert (await log_in(anonymous_client, admin, deviceId=KNOWN_DEVICE_ID)).status_code == 200


async def test_known_device_gets_10_attempts(anonymous_client, admin):
    assert await fail_logins(anonymous_client, admin, 11, deviceId=KNOWN_DEVICE_ID) == [401] * 10 + [429]


async def test_device_is_known_only_for_its_own_account(anonymous_client, agent):
    await fail_logins(anonymous_client, agent, 10)

    assert (await log_in(anonymous_client, agent, deviceId=KNOWN_DEVICE_ID)).status_code == 429


async def test_only_the_most_recent_devices_stay_known(anonymous_client, admin, clock):
    clock.advance_by(timedelta(minutes=1))
    for index in range(MAX_KNOWN_DEVICES):
        await log_in(anonymous_client, admin, deviceId=f"newer-device-{index}")

    await fail_logins(anonymous_client, admin, 10)

    assert (await log_in(anonymous_client, admin, deviceId=KNOWN_DEVICE_ID)).status_code == 429
    assert (await log_in(anonymous_client, admin, deviceId="newer-device-0")).status_code == 200


async def test_password_reset_ends_the_lockout_of_a_known_device(anonymous_client, admin_client, admin):
    await fail_logins(anonymous_client, admin, 10, deviceId=KNOWN_DEVICE_ID)

    await redeem_code(anonymous_client, await issue_code(admin_client, admin.id))

    response = await log_in(anonymous_client, admin, password=NEW_PASSWORD, deviceId=KNOWN_DEVICE_ID)
    assert response.status_code == 200


async def test_failed_logins_do_not_prevent_a_password_change(anonymous_client, admin_client, admin):
    await fail_logins(anonymous_client, admin, 10)

    assert (await change_password(admin_client)).status_code == 204


async def test_429_has_the_time_until_the_lockout_ends(anonymous_client, agent, clock):
    await fail_logins(anonymous_client, agent, 10)
    clock.advance_by(timedelta(minutes=11))

    response = await log_in(anonymous_client, agent)

    assert (response.headers["Retry-After"], response.json()["retryAfterSeconds"]) == ("240", 240)
