"""A real SMTP server on a free loopback port."""

import asyncio
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP, AuthResult

from geolda.emails.sender import SmtpEmailSender
from geolda.settings import SmtpSettings


class RecordingHandler:
    def __init__(self):
        self.messages = []
        self.recipients = []
        self.logins = []
        self.recipient_refusal = None

    def record_login(self, _server, _session, _envelope, _mechanism, credentials):
        self.logins.append((credentials.login, credentials.password))
        return AuthResult(success=True)

    async def handle_RCPT(self, _server, _session, envelope, recipient, _options):  # noqa: N802
        envelope.rcpt_tos.append(recipient)
        return self.recipient_refusal or "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.recipients.extend(envelope.rcpt_tos)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def smtp_handler():
    return RecordingHandler()


@pytest.fixture
async def smtp_server(smtp_handler):
    def create_protocol():
        return SMTP(
            smtp_handler,
            hostname="localhost",
            authenticator=smtp_handler.record_login,
            auth_require_tls=False,
        )

    async with await asyncio.get_running_loop().create_server(
        create_protocol, "127.0.0.1", 0
    ) as server:
        yield server


@pytest.fixture
def create_email_sender(smtp_server):
    values = {
        "host": "127.0.0.1",
        "port": smtp_server.sockets[0].getsockname()[1],
        "security": "none",
        "sender": "걸다 <no-reply@geolda.example>",
        "username": None,
    }
    return lambda **overrides: SmtpEmailSender(SmtpSettings(**values | overrides))
