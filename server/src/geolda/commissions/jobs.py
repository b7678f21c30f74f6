from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.clock import get_korean_date
from geolda.commissions.service import close_commission
from geolda.database import Database, claim_row
from geolda.models.commission import Commission, CommissionState
from geolda.scheduler import process_due_items


async def decline_expired_commission(session: AsyncSession, commission_id: UUID) -> None:
    commission = await claim_row(session, Commission, commission_id)
    if commission is not None:
        await close_commission(session, commission_id, commission.artist_id)


async def decline_expired_commissions(database: Database) -> None:
    due_ids = select(Commission.id).where(
        Commission.state == CommissionState.SENT, Commission.deadline < get_korean_date()
    )
    await process_due_items(database, due_ids, decline_expired_commission)
