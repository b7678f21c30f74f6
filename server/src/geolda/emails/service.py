from sqlalchemy.ext.asyncio import AsyncSession

from geolda.models.outgoing_email import OutgoingEmail
from geolda.schemas import normalize_line


def queue_email(session: AsyncSession, recipient: str, subject: str, body: str) -> None:
    """Store a plain-text email in the caller's transaction. A job sends it after the commit."""
    session.add(OutgoingEmail(recipient=recipient, subject=normalize_line(subject), body=body))
