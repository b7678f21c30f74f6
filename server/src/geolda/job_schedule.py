"""Every periodic job and its interval."""

from geolda.account_closure.jobs import close_pending_accounts
from geolda.account_deletion.jobs import purge_deleted_accounts
from geolda.artists.jobs import announce_new_works, expire_recent_sales
from geolda.auctions.jobs import close_due_auctions
from geolda.auth.jobs import delete_expired_credentials
from geolda.commissions.jobs import decline_expired_commissions
from geolda.database import Database
from geolda.emails.jobs import send_due_emails
from geolda.emails.sender import EmailSender
from geolda.media.jobs import delete_unreferenced_media
from geolda.push.jobs import send_due_pushes
from geolda.push.receipts import check_push_receipts
from geolda.push.sender import PushSender
from geolda.rate_limits import delete_expired_counters
from geolda.saved_works.jobs import notify_ending_auctions, notify_price_drops
from geolda.scheduler import Scheduler
from geolda.settings import Settings
from geolda.transactions.jobs import decline_expired_requests, send_completion_reminders


def create_scheduler(
    database: Database, settings: Settings, push_sender: PushSender, email_sender: EmailSender
) -> Scheduler:
    scheduler = Scheduler()
    scheduler.add_job(close_due_auctions, database, interval_seconds=0.5)
    scheduler.add_job(close_pending_accounts, database, interval_seconds=2)
    scheduler.add_job(send_due_pushes, database, push_sender, interval_seconds=2)
    scheduler.add_job(send_due_emails, database, email_sender, interval_seconds=2)
    scheduler.add_job(announce_new_works, database, interval_seconds=5)
    scheduler.add_job(notify_price_drops, database, interval_seconds=10)
    scheduler.add_job(notify_ending_auctions, database, interval_seconds=30)
    scheduler.add_job(decline_expired_requests, database, interval_seconds=60)
    scheduler.add_job(send_completion_reminders, database, interval_seconds=60)
    scheduler.add_job(decline_expired_commissions, database, interval_seconds=60)
    scheduler.add_job(check_push_receipts, database, push_sender, interval_seconds=300)
    scheduler.add_job(expire_recent_sales, database, interval_seconds=600)
    scheduler.add_job(purge_deleted_accounts, database, settings, interval_seconds=600)
    scheduler.add_job(delete_expired_counters, database, interval_seconds=600)
    scheduler.add_job(delete_expired_credentials, database, interval_seconds=3600)
    scheduler.add_job(delete_unreferenced_media, database, settings, interval_seconds=60)
    return scheduler
