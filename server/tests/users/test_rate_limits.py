import asyncio
from datetime import timedelta

from httpx import ASGITransport, AsyncClient
from sqlalchemy import func, select

from scrapline.models import RateLimitCounter
from tests.factories.accounts import NEW_PASSWORD, issue_code, log_in, redeem_code
from tests.responses import get_error


async def fail_logins(client, user, attempt_count, **overrides):
    requests = (log_in(client, user, password="wrong", **overrides) for _ in range(attempt_count))
    return sorted(response.status_code for response in await asyncio.gather(*requests))


async def test_parallel_logins_get_only_10_attempts(anonymous_client, agent):
    assert await fail_logins(anonymous_client, agent, 30) == [401] * 10 + [429] * 20


async def test_unknown_email_is_limited_like_a_known_email(anonymous_client, agent):
    assert await fail_logins(anonymous_client, agent, 11, email="nobody@example.com") == [401] * 10 + [429]


async def test_correct_password_is_rejected_from_any_address_during_a_lockout(app, anonymous_client, agent):
    await fail_logins(anonymous_client, agent, 10)

    transport = ASGITransport(app, client=("192.0.2.1", 50000))
    async with AsyncClient(transport=transport, base_url="http://testserver") as other_client:
        assert get_error(await log_in(other_client, agent)) == (429, "rate_limited")


async def test_lockout_does_not_affect_a_colleague_at_the_same_address(anonymous_client, agent, manager):
    await fail_logins(anonymous_client, agent, 110)

    assert (await log_in(anonymous_client, manager)).json()["userId"] == str(manager.id)


async def test_110_simultaneous_valid_logins_succeed(anonymous_client, agent):
    responses = await asyncio.gather(*(log_in(anonymous_client, agent) for _ in range(110)))

    assert {response.json().get("userId") for response in responses} == {str(agent.id)}


async def test_lockout_ends_after_15_minutes(anonymous_client, agent, clock):
    await fail_logins(anonymous_client, agent, 11)
    clock.advance_by(timedelta(minutes=15))

    assert (await log_in(anonymous_client, agent)).json()["userId"] == str(agent.id)


async def test_password_reset_ends_a_lockout(anonymous_client, admin_client, agent):
    await fail_logins(anonymous_client, agent, 11)

    await redeem_code(anonymous_client, await issue_code(admin_client, agent.id))

    assert (await log_in(anonymous_client, agent, password=NEW_PASSWORD)).json()["userId"] == str(agent.id)


async def test_successful_logins_are_not_counted(anonymous_client, agent):
    assert {(await log_in(anonymous_client, agent)).status_code for _ in range(11)} == {200}


async def test_one_address_receives_100_failures_across_emails(anonymous_client, agent):
    for index in range(10):
        await fail_logins(anonymous_client, agent, 10, email=f"user{index}@example.com")

    assert (await log_in(anonymous_client, agent)).status_code == 429


async def test_parallel_code_attempts_are_limited_to_20(anonymous_client):
    responses = await asyncio.gather(*(redeem_code(anonymous_client, "BBBB-BBBB-BBBB") for _ in range(25)))

    assert sorted(response.status_code for response in responses) == [422] * 20 + [429] * 5


async def test_expired_counters_are_deleted(anonymous_client, session, agent, clock):
    await fail_logins(anonymous_client, agent, 1)
    clock.advance_by(timedelta(minutes=15))

    await redeem_code(anonymous_client, "BBBB-BBBB-BBBB")

    assert await session.scalar(select(func.count(RateLimitCounter.key_hash))) == 1
