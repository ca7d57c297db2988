from scrapline.core.mail import Mail


class PrintingMailer:
    """Prints each mail to the terminal, where a developer can read its code."""

    async def send_mail(self, mail: Mail) -> None:
        print(f"\nTo: {mail.recipient}\nSubject: {mail.subject}\n\n{mail.body}", flush=True)
