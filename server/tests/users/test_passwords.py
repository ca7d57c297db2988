import pytest

from scrapline.auth import passwords
from tests.factories.accounts import NEW_PASSWORD, change_password, issue_code, log_in, redeem_code
from tests.responses import get_error


async def test_password_change_signs_out_only_the_other_devices(create_client, agent, agent_client):
    other_device_client = await create_client(agent)

    await change_password(agent_client)

    assert (await agent_client.get("/me")).status_code == 200
    assert (await other_device_client.get("/me")).status_code == 401


async def test_password_change_requires_the_current_password(agent_client):
    assert get_error(await change_password(agent_client, current_password="wrong")) == (422, "wrong_password")


async def test_wrong_current_passwords_are_rate_limited(agent_client):
    for _ in range(10):
        await change_password(agent_client, current_password="wrong")

    assert get_error(await change_password(agent_client)) == (429, "rate_limited")


@pytest.mark.parametrize(
    ("stored_password", "typed_password", "expected_status"),
    [
        pytest.param("क" * 200, "क" * 200, 200, id="long Devanagari"),
        pytest.param("क" * 199 + "ख", "क" * 200, 401, id="differs in the last character"),
        pytest.param("\u095bindagi-123", "\u091c\u093cindagi-123", 200, id="nukta forms"),
        pytest.param("Jose\u0301-12345", "Jos\u00e9-12345", 200, id="accent forms"),
        pytest.param(" password ", "password", 401, id="surrounding spaces"),
    ],
)
async def test_login_compares_the_whole_normalized_password(
    agent_client, agent, stored_password, typed_password, expected_status
):
    assert (await change_password(agent_client, stored_password)).status_code == 204

    assert (await log_in(agent_client, agent, password=typed_password)).status_code == expected_status


@pytest.mark.parametrize("password", ["a" * 257, "\ufdfa" * 256], ids=["typed", "normalized"])
async def test_overlong_password_is_rejected(agent_client, password):
    assert (await change_password(agent_client, password)).json()["invalidFields"] == ["newPassword"]


async def test_bcrypt_runs_without_a_pooled_connection(app, admin_client, agent_client, agent, monkeypatch):
    pool = app.state.context.session_factory.kw["bind"].pool
    initial_count = pool.checkedout()
    checked_out_counts = []

    async def run_and_record(function, *arguments):
        checked_out_counts.append(pool.checkedout() - initial_count)
        return function(*arguments)

    monkeypatch.setattr(passwords, "run_in_threadpool", run_and_record)

    await log_in(agent_client, agent)
    await change_password(agent_client)
    await redeem_code(agent_client, await issue_code(admin_client, agent.id))

    assert checked_out_counts == [0, 0, 0, 0]


async def test_login_fails_when_the_password_changes_during_verification(
    anonymous_client, session, agent, monkeypatch
):
    async def run_after_password_change(function, *arguments):
        agent.password_hash = passwords.password_context.hash(NEW_PASSWORD)
        await session.commit()
        return function(*arguments)

    monkeypatch.setattr(passwords, "run_in_threadpool", run_after_password_change)

    assert get_error(await log_in(anonymous_client, agent)) == (401, "invalid_credentials")


async def test_repeated_password_change_succeeds_and_keeps_the_new_password(
    agent_client, anonymous_client, agent
):
    await change_password(agent_client)

    (await change_password(agent_client)).raise_for_status()

    assert (await log_in(anonymous_client, agent, password=NEW_PASSWORD)).json()["userId"] == str(agent.id)
