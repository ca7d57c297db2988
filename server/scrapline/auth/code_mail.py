import logging

from scrapline.auth.schemas import CodePurpose, IssuedCode, MailStatus
from scrapline.core.mail import Mail, MailDeliveryError, Mailer, has_mailbox
from scrapline.models import User

logger = logging.getLogger(__name__)

# The server does not know the user's language, so each mail is in English and Hindi.
INVITATION_BODY = """\
Hello {name},

You have been invited to Scrapline. Open the app, tap "Enter your invite code" and type:

{code}

The code works once and is valid for 7 days.
After that, sign in with {email} and the password that you chose.

---

नमस्ते {name},

आपको Scrapline पर इनवाइट किया गया है। ऐप खोलें, "इनवाइट कोड डालें" दबाएँ और यह कोड डालें:

{code}

यह कोड 7 दिन तक, सिर्फ़ एक बार चलेगा।
इसके बाद {email} और अपने बनाए पासवर्ड से साइन इन करें।
"""

PASSWORD_RESET_BODY = """\
Hello {name},

To choose a new password, open Scrapline, tap "Forgot password?", then "I have a code", and type:

{code}

The code works once and is valid for 1 hour.
If you did not ask for it, ignore this message. Your password has not changed.

---

नमस्ते {name},

नया पासवर्ड बनाने के लिए Scrapline खोलें। "पासवर्ड याद नहीं?", फिर "मेरे पास कोड है" दबाएँ और यह कोड डालें:

{code}

यह कोड 1 घंटे तक, सिर्फ़ एक बार चलेगा।
अगर आपने कोड नहीं माँगा, तो इस मेल पर ध्यान न दें। आपका पासवर्ड नहीं बदला है।
"""

TEMPLATES = {
    CodePurpose.INVITATION: ("Your Scrapline invite code / आपका इनवाइट कोड", INVITATION_BODY),
    CodePurpose.PASSWORD_RESET: ("Your Scrapline reset code / आपका रीसेट कोड", PASSWORD_RESET_BODY),
}


async def send_code_mail(mailer: Mailer | None, user: User, issued_code: IssuedCode) -> MailStatus:
    """Call it after the code's transaction has committed, so that a mail failure cannot lose the code."""
    # A relay would accept mail for an address without a mailbox, and bounce it later.
    if mailer is None or not has_mailbox(user.email):
        return MailStatus.NOT_CONFIGURED
    subject, body_template = TEMPLATES[issued_code.purpose]
    body = body_template.format(name=user.name, email=user.email, code=issued_code.code)
    try:
        await mailer.send_mail(Mail(recipient=user.email, subject=subject, body=body))
    except MailDeliveryError as error:
        logger.warning("mail with purpose=%s to user id=%s failed: %s", issued_code.purpose, user.id, error)
        return MailStatus.FAILED
    return MailStatus.SENT
