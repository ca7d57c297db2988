import re
from datetime import timedelta

import pytest

from tests.factories.accounts import NEW_PASSWORD, issue_code, log_in, redeem_code, update_account
from tests.factories.users import create_user
from tests.responses import get_error


async def request_reset(client, email):
    return await client.post("/auth/forgot-password", json={"email": email})


async def test_mailed_code_sets_a_new_password(anonymous_client, agent, configure_mail, smtp_handler):
    configure_mail()
    await request_reset(anonymous_client, agent.email.upper())
    [code] = set(re.findall(r"[A-Z]{4}-[A-Z]{4}-[A-Z]{4}", smtp_handler.messages[0].get_content()))

    await redeem_code(anonymous_client, code)

    assert (await log_in(anonymous_client, agent, password=NEW_PASSWORD)).status_code == 200
    assert (await log_in(anonymous_client, agent)).status_code == 401


async def test_responses_are_identical_for_known_and_unknown_emails(anonymous_client, agent, configure_mail):
    configure_mail()

    known_responses = [await request_reset(anonymous_client, agent.email) for _ in range(4)]
    unknown_responses = [await request_reset(anonymous_client, "nobody@example.com") for _ in range(4)]

    assert [response.status_code for response in known_responses] == [200, 200, 200, 429]
    assert [response.text for response in known_responses] == [
        response.text for response in unknown_responses
    ]


@pytest.mark.parametrize("overrides", [{"active": False}, {"password_hash": None}])
async def test_deactivated_and_invited_users_receive_no_mail(
    anonymous_client, session, configure_mail, smtp_handler, overrides
):
    configure_mail()
    user = await create_user(session, **overrides)

    response = await request_reset(anonymous_client, user.email)

    assert (response.status_code, smtp_handler.messages) == (200, [])


async def test_response_reports_that_mail_is_not_configured(anonymous_client, agent):
    assert (await request_reset(anonymous_client, agent.email)).json() == {"isMailConfigured": False}


async def test_anonymous_request_keeps_the_code_from_the_admin(
    anonymous_client, admin_client, agent, configure_mail
):
    configure_mail()
    code = await issue_code(admin_client, agent.id)

    await request_reset(anonymous_client, agent.email)

    assert (await redeem_code(anonymous_client, code)).json()["email"] == agent.email


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(59, 200), (60, 422)])
async def test_reset_code_is_valid_for_1_hour(
    anonymous_client, admin_client, agent, clock, age_minutes, expected_status
):
    code = await issue_code(admin_client, agent.id)
    clock.advance_by(timedelta(minutes=age_minutes))

    assert (await redeem_code(anonymous_client, code)).status_code == expected_status
    assert (await log_in(anonymous_client, agent, password=NEW_PASSWORD)).is_success == (
        expected_status == 200
    )


async def test_reset_revokes_the_tokens_of_every_device(anonymous_client, admin_client, agent, agent_client):
    await redeem_code(anonymous_client, await issue_code(admin_client, agent.id))

    assert (await agent_client.get("/me")).status_code == 401


async def test_email_change_revokes_the_codes(anonymous_client, admin_client, agent):
    code = await issue_code(admin_client, agent.id)

    await update_account(admin_client, agent, email="corrected@example.com")

    assert get_error(await redeem_code(anonymous_client, code)) == (422, "invalid_code")


async def test_the_mail_is_in_english_and_hindi(anonymous_client, agent, configure_mail, smtp_handler):
    configure_mail()

    await request_reset(anonymous_client, agent.email)

    body = smtp_handler.messages[0].get_content()
    assert f"Hello {agent.name}," in body
    assert f"नमस्ते {agent.name}," in body
