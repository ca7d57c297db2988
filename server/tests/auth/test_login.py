from tests.factories.accounts import log_in
from tests.factories.users import create_user


async def test_login_returns_an_access_token_that_identifies_the_user(anonymous_client, agent):
    login_response = await log_in(anonymous_client, agent)

    access_token = login_response.json()["accessToken"]
    response = await anonymous_client.get("/me", headers={"Authorization": f"Bearer {access_token}"})

    assert response.json()["id"] == str(agent.id)


async def test_login_ignores_case_and_surrounding_spaces_in_the_email(anonymous_client, session):
    user = await create_user(session, email="priya@example.com")

    response = await log_in(anonymous_client, user, email=" Priya@Example.com ")

    assert response.json()["userId"] == str(user.id)


async def test_login_returns_403_when_the_user_is_inactive(anonymous_client, session):
    user = await create_user(session, active=False)

    response = await log_in(anonymous_client, user)

    assert response.status_code == 403
    assert response.json()["code"] == "inactive"


async def test_login_does_not_reveal_inactivity_when_the_password_is_wrong(anonymous_client, session):
    user = await create_user(session, active=False)

    response = await log_in(anonymous_client, user, password="wrong")

    assert response.status_code == 401
    assert response.json()["code"] == "invalid_credentials"
