"""Every periodic job and its interval."""

from geolda.database import Database
from geolda.emails.sender import EmailSender
from geolda.push.sender import PushSender
from geolda.rate_limits import delete_expired_counters
from geolda.scheduler import Scheduler
from geolda.settings import Settings


def create_scheduler(
    database: Database, settings: Settings, push_sender: PushSender, email_sender: EmailSender
) -> Scheduler:
    scheduler = Scheduler()
    scheduler.add_job(delete_expired_counters, database, interval_seconds=600)
    return scheduler
