"""The steps of a purge. Each is idempotent."""

from uuid import UUID

from sqlalchemy import delete, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.account_closure.queries import select_commission_ids, select_transaction_ids
from geolda.clock import get_current_time
from geolda.media.storage import delete_media_files
from geolda.models.block import Block
from geolda.models.commission import Commission
from geolda.models.conversation import Conversation
from geolda.models.follow import Follow
from geolda.models.guardian import Guardian
from geolda.models.media import Media
from geolda.models.message import Message
from geolda.models.notification import Notification
from geolda.models.offer import Offer
from geolda.models.password_reset_code import PasswordResetCode
from geolda.models.rating import Rating
from geolda.models.refresh_token import RefreshToken
from geolda.models.report import Report
from geolda.models.saved_work import SavedWork
from geolda.models.transaction import Transaction
from geolda.models.user import User, UserRole
from geolda.models.work import Work
from geolda.settings import Settings

# A row that holds the user's ID in one of these columns is deleted. Push tokens cascade.
OWNERSHIP_COLUMNS = [
    Block.blocker_id,
    Block.blocked_id,
    Follow.follower_id,
    Follow.artist_id,
    Guardian.minor_id,
    Notification.user_id,
    Notification.actor_id,
    PasswordResetCode.user_id,
    RefreshToken.user_id,
    SavedWork.user_id,
]


async def purge_reports(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(delete(Report).where(Report.target_owner_id == user_id))
    # The user's own reports stay, because Restore needs the report that hid its target.
    await session.execute(update(Report).where(Report.reporter_id == user_id).values(reason=""))
    # These hold copies of the counterparties' comments that purge_transaction_text() erases.
    rating_ids = select(Rating.id).where(Rating.transaction_id.in_(select_transaction_ids(user_id)))
    await session.execute(
        update(Report).where(Report.target_id.in_(rating_ids)).values(snapshot_text="")
    )


async def purge_works(session: AsyncSession, user_id: UUID) -> None:
    work_ids = select(Work.id).where(Work.seller_id == user_id)
    await session.execute(work_ids.order_by(Work.id).with_for_update(key_share=True))
    await session.execute(
        update(Transaction).where(Transaction.work_id.in_(work_ids)).values(work_id=None)
    )
    for column in (Notification.work_id, Offer.work_id, SavedWork.work_id, Work.id):
        await session.execute(delete(column.class_).where(column.in_(work_ids)))


async def purge_maximum_offers(session: AsyncSession, user_id: UUID) -> None:
    """The offers themselves stay, because they are other sellers' auction histories."""
    await session.execute(
        update(Work).where(Work.highest_bidder_id == user_id).values(highest_bidder_maximum=None)
    )
    await session.execute(
        update(Offer).where(Offer.bidder_id == user_id).values(client_id=None, result_json=None)
    )


async def purge_commissions(session: AsyncSession, user_id: UUID) -> None:
    commission_ids = select_commission_ids(user_id)
    await session.execute(commission_ids.order_by(Commission.id).with_for_update(key_share=True))
    await session.execute(
        update(Transaction)
        .where(Transaction.commission_id.in_(commission_ids))
        .values(commission_id=None)
    )
    await session.execute(delete(Commission).where(Commission.id.in_(commission_ids)))


async def purge_transaction_text(session: AsyncSession, user_id: UUID) -> None:
    """The counterparty's reason and comment are erased too, because they are about the user."""
    transaction_ids = select_transaction_ids(user_id)
    await session.execute(
        update(Transaction).where(Transaction.id.in_(transaction_ids)).values(cancel_reason=None)
    )
    await session.execute(
        update(Rating).where(Rating.transaction_id.in_(transaction_ids)).values(comment="")
    )


async def purge_messages(session: AsyncSession, user_id: UUID) -> None:
    is_member = or_(
        Conversation.first_member_id == user_id, Conversation.second_member_id == user_id
    )
    await session.execute(
        update(Conversation).where(is_member).values(first_unread_count=0, second_unread_count=0)
    )
    await session.execute(delete(Message).where(Message.sender_id == user_id))


async def purge_owned_rows(session: AsyncSession, user_id: UUID) -> None:
    for column in OWNERSHIP_COLUMNS:
        await session.execute(delete(column.class_).where(column == user_id))


async def purge_media(session: AsyncSession, settings: Settings, user_id: UUID) -> None:
    """Delete the files before the commit, so that a disk failure leaves rows to retry from."""
    paths = await session.scalars(
        delete(Media).where(Media.owner_id == user_id).returning(Media.path)
    )
    for path in paths:
        await delete_media_files(settings, path)


def clear_profile(user: User) -> None:
    user.email = None
    user.password_hash = None
    user.display_name = ""
    user.bio = ""
    user.region = None
    user.avatar_path = None
    user.is_artist = False
    user.role = UserRole.MEMBER
    user.disabled_push_categories = []
    user.notifications_read_at = None
    user.birth_year = None
    user.guardian_consent = False
    user.guardian_email = None
    user.consent_withdrawn_at = None
    user.follower_count = 0
    user.purged_at = get_current_time()
