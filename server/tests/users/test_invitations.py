import re
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from scrapline.models import AccountCode, User
from tests.factories.accounts import NEW_PASSWORD, invite_user, issue_code, log_in, redeem_code
from tests.factories.persistence import load_entity
from tests.factories.users import create_user
from tests.factories.writes import build_write
from tests.responses import get_error


@pytest.fixture
async def invitation(admin_client):
    return (await invite_user(admin_client)).json()


async def test_invitee_logs_in_with_the_password_that_they_set(anonymous_client, invitation):
    email = (await redeem_code(anonymous_client, invitation["code"])).json()["email"]

    response = await anonymous_client.post(
        "/auth/login", json={"email": email, "password": NEW_PASSWORD, "deviceId": "device-1"}
    )

    assert response.json()["userId"] == invitation["account"]["id"]


async def test_invitee_cannot_log_in_before_setting_a_password(anonymous_client, session):
    user = await create_user(session, password_hash=None)

    assert get_error(await log_in(anonymous_client, user)) == (401, "invalid_credentials")


@pytest.mark.parametrize("separator", ["", " ", " - ", "\N{EN DASH}"])
async def test_code_ignores_case_spaces_and_dashes(anonymous_client, invitation, separator):
    typed_code = invitation["code"].lower().replace("-", separator)

    assert (await redeem_code(anonymous_client, typed_code)).json()["email"] == invitation["account"]["email"]


@pytest.mark.parametrize(
    ("age", "expected_status"), [(timedelta(days=7, seconds=-1), 200), (timedelta(days=7), 422)]
)
async def test_invitation_is_valid_for_7_days(
    anonymous_client, invitation, clock, age, expected_status, session
):
    clock.advance_by(age)

    assert (await redeem_code(anonymous_client, invitation["code"])).status_code == expected_status
    invitee = await load_entity(session, User, email=invitation["account"]["email"])
    assert (invitee.password_hash is not None) == (expected_status == 200)


async def test_code_works_only_once(anonymous_client, invitation):
    await redeem_code(anonymous_client, invitation["code"])

    response = await redeem_code(anonymous_client, invitation["code"], "another password")

    assert get_error(response) == (422, "invalid_code")


async def test_repeated_redemption_with_the_same_password_returns_the_email(anonymous_client, invitation):
    await redeem_code(anonymous_client, invitation["code"])

    assert (await redeem_code(anonymous_client, invitation["code"])).json() == {"email": "ravi@example.com"}


async def test_repeated_invitation_returns_a_working_code(admin_client, anonymous_client):
    write = build_write()
    await invite_user(admin_client, **write)

    code = (await invite_user(admin_client, **write)).json()["code"]

    assert (await redeem_code(anonymous_client, code)).json() == {"email": "ravi@example.com"}


async def test_repeated_invitation_issues_no_code_after_the_user_has_joined(admin_client, anonymous_client):
    write = build_write()
    await redeem_code(anonymous_client, (await invite_user(admin_client, **write)).json()["code"])

    assert (await invite_user(admin_client, **write)).json() == write


async def test_only_one_concurrent_redemption_succeeds(anonymous_client, invitation, send_concurrently):
    requests = [redeem_code(anonymous_client, invitation["code"], f"password {index}") for index in range(2)]

    responses = await send_concurrently(requests, locked_model=User)

    assert sorted(response.status_code for response in responses) == [200, 422]


async def test_short_password_is_rejected_without_using_the_code(anonymous_client, invitation):
    response = await redeem_code(anonymous_client, invitation["code"], password="1234567")

    assert response.json()["invalidFields"] == ["password"]
    assert (await redeem_code(anonymous_client, invitation["code"])).status_code == 200


async def test_new_invitation_revokes_the_previous_code(admin_client, anonymous_client, invitation):
    new_code = await issue_code(admin_client, invitation["account"]["id"])

    assert (await redeem_code(anonymous_client, invitation["code"])).status_code == 422
    assert (await redeem_code(anonymous_client, new_code)).status_code == 200


async def test_code_is_stored_as_a_hash(session, invitation):
    code_hash = await session.scalar(select(AccountCode.code_hash))

    assert re.fullmatch("[0-9a-f]{64}", code_hash)


async def test_email_is_unique_regardless_of_case(admin_client, invitation):
    assert get_error(await invite_user(admin_client, email=" Ravi@Example.com ")) == (409, "email_in_use")


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"email": "ravi"}, "validation_failed"),
        ({"email": "ravi@example.com\r\nBcc: other@example.com"}, "validation_failed"),
        ({"name": " "}, "validation_failed"),
        ({"name": "\N{ZERO WIDTH SPACE}"}, "validation_failed"),
        ({"name": "Ravi\x1b"}, "validation_failed"),
        ({"phone": "12345"}, "invalid_phone"),
        ({"departmentId": str(uuid4())}, "unknown_department"),
    ],
)
async def test_invalid_invitation_is_rejected(admin_client, overrides, expected_code):
    assert get_error(await invite_user(admin_client, **overrides)) == (422, expected_code)
