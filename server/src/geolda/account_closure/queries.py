"""The IDs of the open activity that a closed account leaves behind."""

from uuid import UUID

from sqlalchemy import Select, or_, select

from geolda.auctions.queries import IS_VALID_OFFER
from geolda.models.commission import Commission, CommissionState
from geolda.models.offer import Offer
from geolda.models.transaction import OPEN_TRANSACTION_STATES, Transaction
from geolda.models.user import User
from geolda.models.work import SaleType, Work, WorkStatus
from geolda.users.rules import is_browse_only


def select_commission_ids(user_id: UUID) -> Select[UUID]:
    return select(Commission.id).where(
        or_(Commission.buyer_id == user_id, Commission.artist_id == user_id)
    )


def select_transaction_ids(user_id: UUID) -> Select[UUID]:
    return select(Transaction.id).where(
        or_(Transaction.buyer_id == user_id, Transaction.seller_id == user_id)
    )


def select_open_commission_ids(user: User) -> Select[UUID]:
    return select_commission_ids(user.id).where(Commission.state == CommissionState.SENT)


def select_open_transaction_ids(user: User) -> Select[UUID]:
    return select_transaction_ids(user.id).where(Transaction.state.in_(OPEN_TRANSACTION_STATES))


def select_entered_auction_ids(user: User) -> Select[UUID]:
    work_ids = select(Offer.work_id).where(Offer.bidder_id == user.id, IS_VALID_OFFER)
    return select(Work.id).where(Work.id.in_(work_ids), Work.status == WorkStatus.ACTIVE)


def select_closable_listing_ids(user: User) -> Select[UUID]:
    """A hidden seller's fixed-price works stay active: no list shows them until Restore."""
    work_ids = select(Work.id).where(Work.seller_id == user.id, Work.status == WorkStatus.ACTIVE)
    if is_browse_only(user.birth_year, user.guardian_consent):
        return work_ids
    return work_ids.where(Work.sale_type == SaleType.AUCTION)
