from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Mail:
    """A plain-text message. Users' text belongs only in `body`, where nothing interprets it."""

    recipient: str
    subject: str
    body: str


def has_mailbox(address: str) -> bool:
    """Return False for an address such as name@yard.local, which is only a name to sign in with."""
    return not address.endswith(".local")


class MailDeliveryError(Exception):
    """Its message holds no personal data, so it can be logged."""


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Raise `MailDeliveryError` unless the mail server accepted `mail`."""
