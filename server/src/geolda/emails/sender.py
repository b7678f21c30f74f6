from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib
from email_validator import validate_email

from geolda.settings import SmtpSettings

SMTP_TIMEOUT_SECONDS = 15
MINIMUM_PERMANENT_FAILURE_CODE = 500


class RecipientRefusedError(Exception):
    """The mail server refused the recipient permanently, so a retry cannot succeed."""


class EmailSender(Protocol):
    async def send_email(self, recipient: str, subject: str, body: str) -> None: ...


def encode_domain(email: str) -> str:
    """Convert a domain such as 예시.한국 to Punycode, which needs no SMTPUTF8 support."""
    return validate_email(email, check_deliverability=False).ascii_email or email


class SmtpEmailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_email(self, recipient: str, subject: str, body: str) -> None:
        settings = self._settings
        recipient = encode_domain(recipient)
        try:
            await aiosmtplib.send(
                self._build_message(recipient, subject, body),
                recipients=[recipient],
                hostname=settings.host,
                port=settings.port,
                username=settings.username,
                password=settings.password.get_secret_value() if settings.password else None,
                use_tls=settings.security == "tls",
                start_tls=settings.security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except aiosmtplib.SMTPRecipientsRefused as error:
            if error.recipients[0].code >= MINIMUM_PERMANENT_FAILURE_CODE:
                raise RecipientRefusedError from error
            raise

    def _build_message(self, recipient: str, subject: str, body: str) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._settings.sender
        message["To"] = recipient
        # "=?" starts an RFC 2047 encoded word, in which a display name could hide a line break.
        message["Subject"] = subject.replace("=?", "= ?")
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self._settings.host)
        message.set_content(body)
        return message
