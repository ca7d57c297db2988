from scrapline.models import User
from tests.factories.accounts import NEW_PASSWORD, invite_user, log_in, redeem_code
from tests.factories.persistence import load_entity
from tests.factories.users import create_user

LOCAL_ADDRESS = "ravi@yard.local"


async def test_invitee_with_a_local_address_logs_in(admin_client, anonymous_client, session):
    invitation = (await invite_user(admin_client, email="Ravi@Yard.Local")).json()

    await redeem_code(anonymous_client, invitation["code"])

    user = await load_entity(session, User, email=LOCAL_ADDRESS)
    assert (await log_in(anonymous_client, user, password=NEW_PASSWORD)).status_code == 200


async def test_email_can_be_changed_to_a_local_address(admin_client, agent):
    response = await admin_client.patch(f"/accounts/{agent.id}", json={"email": LOCAL_ADDRESS})

    assert response.json()["email"] == LOCAL_ADDRESS


async def test_invitation_of_a_local_address_is_not_mailed(admin_client, configure_mail, smtp_handler):
    configure_mail()

    invitation = (await invite_user(admin_client, email=LOCAL_ADDRESS)).json()

    assert (invitation["mailStatus"], smtp_handler.messages) == ("not_configured", [])


async def test_reset_of_a_local_address_needs_an_admin(
    anonymous_client, configure_mail, smtp_handler, session
):
    configure_mail()
    await create_user(session, email=LOCAL_ADDRESS)

    response = await anonymous_client.post("/auth/forgot-password", json={"email": LOCAL_ADDRESS})

    assert (response.json()["isMailConfigured"], smtp_handler.messages) == (False, [])
