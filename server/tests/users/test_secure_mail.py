import pytest
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from tests.certificates import create_server_context
from tests.factories.accounts import invite_user

SECURE_SETTINGS = {
    "smtp_security": "starttls",
    "smtp_username": "app",
    "smtp_password": SecretStr("p@ss word"),
}


def authenticate_client(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=tuple(credentials) == (b"app", b"p@ss word"), handled=False)


@pytest.fixture
def smtp_options(tmp_path, monkeypatch):
    """The server accepts mail only after STARTTLS and a login, and the client trusts its certificate."""
    certificate_path = tmp_path / "smtp.crt"
    tls_context = create_server_context(certificate_path)
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    return {
        "tls_context": tls_context,
        "require_starttls": True,
        "auth_required": True,
        "authenticator": authenticate_client,
    }


async def test_invitation_is_mailed_with_starttls_and_a_password(admin_client, configure_mail, smtp_handler):
    configure_mail(**SECURE_SETTINGS)

    invitation = (await invite_user(admin_client)).json()

    assert invitation["mailStatus"] == "sent"
    assert invitation["code"] in smtp_handler.messages[0].get_content()


async def test_wrong_password_is_reported_as_a_failure(admin_client, configure_mail, caplog):
    configure_mail(**SECURE_SETTINGS | {"smtp_password": SecretStr("wrong")})

    assert (await invite_user(admin_client)).json()["mailStatus"] == "failed"
    assert "SMTPAuthenticationError" in caplog.text


async def test_mail_is_not_sent_to_a_server_with_an_untrusted_certificate(
    admin_client, configure_mail, smtp_handler, monkeypatch
):
    monkeypatch.delenv("SSL_CERT_FILE")
    configure_mail(**SECURE_SETTINGS)

    response = await invite_user(admin_client)

    assert (response.json()["mailStatus"], smtp_handler.messages) == ("failed", [])
