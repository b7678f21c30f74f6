from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from geolda.commissions.queries import get_commission_detail
from geolda.commissions.rules import has_deadline_passed
from geolda.commissions.schemas import CommissionDetail, CommissionInput, CommissionUpdatedEvent
from geolda.database import lock_row
from geolda.errors import ApiError, ErrorCode, NotFoundError
from geolda.idempotency import reserve_row_id
from geolda.media.queries import require_owned_media
from geolda.models.commission import Commission, CommissionState
from geolda.models.media import MediaPurpose
from geolda.models.notification import NotificationType
from geolda.notifications.service import create_notification
from geolda.realtime.events import BadgeUpdateEvent
from geolda.realtime.publisher import publish_to_user
from geolda.settings import Settings
from geolda.transactions.rules import PartyRole
from geolda.transactions.service import create_commission_transaction, require_available_buyer
from geolda.users.service import require_reachable_user

NOTIFICATION_TYPE_BY_STATE = {
    CommissionState.SENT: NotificationType.COMMISSION_RECEIVED,
    CommissionState.ACCEPTED: NotificationType.COMMISSION_ACCEPTED,
    CommissionState.DECLINED: NotificationType.COMMISSION_DECLINED,
    CommissionState.WITHDRAWN: NotificationType.COMMISSION_WITHDRAWN,
}


def publish_commission_state(
    session: AsyncSession,
    commission: Commission,
    actor_id: UUID,
    transaction_id: UUID | None = None,
) -> None:
    """Send the events to both parties and a notification to the counterparty of `actor_id`."""
    event = CommissionUpdatedEvent(commission_id=commission.id)
    publish_to_user(session, commission.buyer_id, event)
    publish_to_user(session, commission.artist_id, event)
    publish_to_user(session, commission.artist_id, BadgeUpdateEvent())
    create_notification(
        session,
        commission.artist_id if actor_id == commission.buyer_id else commission.buyer_id,
        NOTIFICATION_TYPE_BY_STATE[commission.state],
        actor_id=actor_id,
        transaction_id=transaction_id,
        commission_id=commission.id,
        amount=commission.quoted_price,
    )


async def lock_sent_commission(
    session: AsyncSession, user_id: UUID, commission_id: UUID, required_role: PartyRole
) -> Commission:
    commission = await lock_row(session, Commission, commission_id)
    role_by_user_id = {commission.buyer_id: PartyRole.BUYER, commission.artist_id: PartyRole.SELLER}
    if user_id not in role_by_user_id:
        raise NotFoundError("Commission", commission_id)
    if role_by_user_id[user_id] is not required_role:
        raise ApiError(ErrorCode.FORBIDDEN, f"user_id={user_id} does not have role={required_role}")
    if commission.state is not CommissionState.SENT:
        raise ApiError(
            ErrorCode.INVALID_STATE, f"commission_id={commission_id} has state={commission.state}"
        )
    return commission


async def create_commission(
    session: AsyncSession, settings: Settings, buyer_id: UUID, commission_input: CommissionInput
) -> CommissionDetail:
    commission_id = await reserve_row_id(
        session, buyer_id, "commission", commission_input.client_id
    )
    if await session.get(Commission, commission_id) is not None:
        return await get_commission_detail(session, settings, buyer_id, commission_id)

    await require_reachable_user(session, buyer_id, commission_input.artist_id)
    await require_owned_media(
        session, buyer_id, commission_input.ref_image_paths, MediaPurpose.COMMISSION
    )
    values = commission_input.model_dump(by_alias=False, exclude={"client_id"})
    commission = Commission(id=commission_id, buyer_id=buyer_id, **values)
    session.add(commission)
    await session.flush()
    publish_commission_state(session, commission, buyer_id)
    return await get_commission_detail(session, settings, buyer_id, commission.id)


async def accept_commission(
    session: AsyncSession,
    settings: Settings,
    artist_id: UUID,
    commission_id: UUID,
    quoted_price: int,
) -> CommissionDetail:
    commission = await lock_sent_commission(session, artist_id, commission_id, PartyRole.SELLER)
    if has_deadline_passed(commission.deadline):
        raise ApiError(ErrorCode.DEADLINE_PASSED, f"deadline={commission.deadline} has passed")
    await require_available_buyer(session, commission.buyer_id)
    commission.state = CommissionState.ACCEPTED
    commission.quoted_price = quoted_price
    transaction = await create_commission_transaction(session, commission)
    publish_commission_state(session, commission, artist_id, transaction.id)
    return await get_commission_detail(session, settings, artist_id, commission_id)


async def decline_commission(
    session: AsyncSession, settings: Settings, artist_id: UUID, commission_id: UUID
) -> CommissionDetail:
    commission = await lock_sent_commission(session, artist_id, commission_id, PartyRole.SELLER)
    commission.state = CommissionState.DECLINED
    publish_commission_state(session, commission, artist_id)
    return await get_commission_detail(session, settings, artist_id, commission_id)


async def withdraw_commission(
    session: AsyncSession, settings: Settings, buyer_id: UUID, commission_id: UUID
) -> CommissionDetail:
    commission = await lock_sent_commission(session, buyer_id, commission_id, PartyRole.BUYER)
    commission.state = CommissionState.WITHDRAWN
    publish_commission_state(session, commission, buyer_id)
    return await get_commission_detail(session, settings, buyer_id, commission_id)


async def close_commission(
    session: AsyncSession, commission_id: UUID, closed_user_id: UUID
) -> None:
    """Decline a sent commission that `closed_user_id` can no longer take part in. Idempotent."""
    commission = await lock_row(session, Commission, commission_id)
    if commission.state is CommissionState.SENT:
        commission.state = CommissionState.DECLINED
        publish_commission_state(session, commission, closed_user_id)
