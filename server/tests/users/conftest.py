import asyncio
from dataclasses import replace
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP

from scrapline.auth import passwords
from scrapline.core.smtp import SmtpMailer
from tests.polling import TIMEOUT_SECONDS


class RecordingSmtpHandler:
    def __init__(self):
        self.messages = []
        self.recipients = []
        self.reply = "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        self.recipients.extend(envelope.rcpt_tos)
        return self.reply


@pytest.fixture(autouse=True)
def use_lowest_bcrypt_cost(monkeypatch):
    monkeypatch.setattr(
        passwords, "password_context", passwords.password_context.copy(bcrypt_sha256__rounds=4)
    )


@pytest.fixture
def smtp_handler():
    return RecordingSmtpHandler()


@pytest.fixture
def smtp_options():
    return {}


@pytest.fixture
async def smtp_server(smtp_handler, smtp_options):
    loop = asyncio.get_running_loop()
    async with await loop.create_server(
        lambda: SMTP(smtp_handler, hostname="localhost", **smtp_options), "127.0.0.1", 0
    ) as server:
        yield server


@pytest.fixture
def configure_mail(app, settings, clock, smtp_server):
    """Return a function that makes the application send mail to `smtp_server`, and returns the mailer."""
    original_context = app.state.context
    host, port = smtp_server.sockets[0].getsockname()
    defaults = {"smtp_host": host, "smtp_port": port, "smtp_security": "none", "mail_from": "app@example.com"}

    def configure_mail(**overrides):
        mailer = SmtpMailer(settings.model_copy(update=defaults | overrides), clock, TIMEOUT_SECONDS)
        app.state.context = replace(original_context, mailer=mailer)
        return mailer

    yield configure_mail
    app.state.context = original_context
