import pytest

from tests.factories.accounts import invite_user, redeem_code


async def test_invitation_is_mailed_with_its_code(admin_client, configure_mail, smtp_handler):
    configure_mail()

    invitation = (await invite_user(admin_client)).json()

    assert invitation["mailStatus"] == "sent"
    assert smtp_handler.recipients == ["ravi@example.com"]
    assert invitation["code"] in smtp_handler.messages[0].get_content()


async def test_invitation_reports_that_mail_is_not_configured(admin_client):
    assert (await invite_user(admin_client)).json()["mailStatus"] == "not_configured"


@pytest.mark.parametrize(
    "name", ["सीता देवी", "<b>Ravi</b> {code}", "=?utf-8?q?Ravi?=", "Ravi\r\nBcc: other@example.com"]
)
async def test_name_stays_text_in_the_mail(admin_client, configure_mail, smtp_handler, name):
    configure_mail()

    await invite_user(admin_client, name=name)

    [message] = smtp_handler.messages
    assert smtp_handler.recipients == [message["To"]] == ["ravi@example.com"]
    assert message.get_content_type() == "text/plain"
    assert message.get_content().startswith(f"Hello {' '.join(name.split())},")


async def test_invitation_is_kept_after_a_rejected_mail(
    admin_client, anonymous_client, configure_mail, smtp_handler
):
    configure_mail()
    smtp_handler.reply = "550 Mailbox unavailable"

    invitation = (await invite_user(admin_client)).json()

    assert invitation["mailStatus"] == "failed"
    assert (await redeem_code(anonymous_client, invitation["code"])).status_code == 200


async def test_stopped_mail_server_is_reported_as_a_failure(admin_client, configure_mail, smtp_server):
    configure_mail()
    smtp_server.close()

    assert (await invite_user(admin_client)).json()["mailStatus"] == "failed"


async def test_delivery_timeout_is_reported_as_a_failure(admin_client, configure_mail):
    configure_mail().timeout_seconds = 0

    assert (await invite_user(admin_client)).json()["mailStatus"] == "failed"


async def test_mail_is_not_sent_unencrypted_when_starttls_is_unavailable(
    admin_client, configure_mail, smtp_handler
):
    configure_mail(smtp_security="starttls")

    response = await invite_user(admin_client)

    assert (response.json()["mailStatus"], smtp_handler.messages) == ("failed", [])


async def test_mail_failure_is_logged_without_the_address(admin_client, configure_mail, smtp_handler, caplog):
    configure_mail()
    smtp_handler.reply = "550 ravi@example.com is unknown"

    await invite_user(admin_client)

    assert "SMTPDataError" in caplog.text
    assert "ravi@example.com" not in caplog.text
