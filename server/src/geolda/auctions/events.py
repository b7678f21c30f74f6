"""The events and notifications of an auction."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from geolda.auctions.schemas import AuctionState, OfferNewEvent
from geolda.models.notification import NotificationType
from geolda.models.work import Work
from geolda.notifications.service import create_notification
from geolda.realtime.publisher import publish_to_user, publish_to_work


def publish_offer(session: AsyncSession, state: AuctionState, leader_id: UUID) -> None:
    """Events omit the leader's ID, so the leader receives a separate copy."""
    fields = state.model_dump(exclude={"is_highest_bidder"})
    public_event = OfferNewEvent(**fields, is_highest_bidder=False)
    publish_to_work(session, state.work_id, public_event, excluded_user_id=leader_id)
    publish_to_user(session, leader_id, OfferNewEvent(**fields, is_highest_bidder=True))


def notify_leader_change(
    session: AsyncSession, work: Work, previous_leader_id: UUID | None
) -> None:
    if previous_leader_id is None:
        notify_participant(session, work, work.seller_id, NotificationType.FIRST_OFFER)
    elif previous_leader_id != work.highest_bidder_id:
        notify_participant(session, work, previous_leader_id, NotificationType.OUTBID)


def notify_participant(
    session: AsyncSession,
    work: Work,
    user_id: UUID,
    notification_type: NotificationType,
    transaction_id: UUID | None = None,
) -> None:
    """An auction notification has no actor, because bidders' names are private."""
    create_notification(
        session,
        user_id,
        notification_type,
        work_id=work.id,
        transaction_id=transaction_id,
        amount=work.highest_offer,
    )
