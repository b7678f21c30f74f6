from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.auctions.voiding import void_all_offers
from geolda.database import lock_row
from geolda.models.transaction import OPEN_TRANSACTION_STATES, Transaction
from geolda.models.work import SaleType, Work, WorkStatus
from geolda.transactions.service import close_transaction
from geolda.works.status import change_work_status


async def close_work_activity(session: AsyncSession, work: Work) -> None:
    """Close a locked work's transactions and end its auction. A fixed-price work stays for sale."""
    transaction_ids = await session.scalars(
        select(Transaction.id)
        .where(Transaction.work_id == work.id, Transaction.state.in_(OPEN_TRANSACTION_STATES))
        .order_by(Transaction.id)
    )
    for transaction_id in transaction_ids:
        await close_transaction(session, transaction_id, work.seller_id)
    if work.status is WorkStatus.ACTIVE and work.sale_type is SaleType.AUCTION:
        await void_all_offers(session, work)
        change_work_status(session, work, WorkStatus.ENDED)


async def close_listing(session: AsyncSession, work_id: UUID) -> None:
    work = await lock_row(session, Work, work_id)
    await close_work_activity(session, work)
    if work.status is WorkStatus.ACTIVE:
        change_work_status(session, work, WorkStatus.WITHDRAWN)
