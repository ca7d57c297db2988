import asyncio
from email.message import EmailMessage
from email.utils import make_msgid

import aiosmtplib

from scrapline.config import Settings
from scrapline.core.clock import Clock
from scrapline.core.mail import Mail, MailDeliveryError

# An admin's request waits for the delivery, and the app's request timeout is 15 s.
DELIVERY_TIMEOUT_SECONDS = 8.0


class SmtpMailer:
    def __init__(
        self, settings: Settings, clock: Clock, timeout_seconds: float = DELIVERY_TIMEOUT_SECONDS
    ) -> None:
        self.settings = settings
        self.clock = clock
        self.timeout_seconds = timeout_seconds

    def build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = f"Scrapline <{self.settings.mail_from}>"
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = self.clock.now()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(mail.body, cte="quoted-printable")
        return message

    async def send_mail(self, mail: Mail) -> None:
        settings = self.settings
        try:
            async with asyncio.timeout(self.timeout_seconds):
                await aiosmtplib.send(
                    self.build_message(mail),
                    recipients=[mail.recipient],
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    username=settings.smtp_username,
                    password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
                    use_tls=settings.smtp_security == "tls",
                    start_tls=settings.smtp_security == "starttls",
                )
        except (aiosmtplib.SMTPException, OSError, ValueError) as error:
            # Report only the error's type, because an SMTP reply can quote the recipient's address.
            raise MailDeliveryError(type(error).__name__) from error
