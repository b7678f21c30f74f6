"""Stand-ins for SMTP and Expo's push service that print instead of sending."""

from collections.abc import Sequence
from uuid import uuid4

from geolda.push.sender import PushMessage, PushResult


class FakeEmailSender:
    async def send_email(self, recipient: str, subject: str, body: str) -> None:
        print(f"[email] To: {recipient}\nSubject: {subject}\n\n{body}\n", flush=True)


class FakePushSender:
    async def send_messages(self, messages: Sequence[PushMessage]) -> list[PushResult]:
        for message in messages:
            print(f"[push] {message.title}: {message.body}", flush=True)
        return [PushResult(status="ok", id=str(uuid4())) for _ in messages]

    async def fetch_receipts(self, ticket_ids: Sequence[str]) -> dict[str, PushResult]:
        return {ticket_id: PushResult(status="ok") for ticket_id in ticket_ids}
