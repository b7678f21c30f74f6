from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from geolda.clock import get_current_time
from geolda.database import lock_row
from geolda.errors import ApiError, ErrorCode, InvalidFieldsError
from geolda.idempotency import reserve_row_id
from geolda.listings import validation
from geolda.listings.schemas import WorkCreate, WorkUpdate
from geolda.media.queries import require_owned_media
from geolda.models.media import MediaPurpose
from geolda.models.user import User
from geolda.models.work import Work, WorkStatus
from geolda.transactions.service import decline_open_requests
from geolda.users.rules import can_trade
from geolda.works import rules
from geolda.works.detail import get_work_detail
from geolda.works.schemas import WorkDetail
from geolda.works.status import change_work_status, publish_work_update


async def lock_own_work(session: AsyncSession, seller_id: UUID, work_id: UUID) -> Work:
    work = await lock_row(session, Work, work_id)
    if work.seller_id != seller_id:
        # Raises 404 for a work that the caller may not see, which keeps its existence private.
        await get_work_detail(session, work_id, seller_id)
        raise ApiError(ErrorCode.FORBIDDEN, f"user_id={seller_id} does not own work_id={work_id}")
    return work


async def attach_images(session: AsyncSession, work: Work) -> None:
    """Check that `work.image_paths` are the seller's uploads, and copy the cover's colors."""
    images = await require_owned_media(session, work.seller_id, work.image_paths, MediaPurpose.WORK)
    work.colors = images[0].colors if images else []


def clear_unused_pricing(work: Work) -> None:
    """A draft keeps the input for both sale types; a published work keeps only its own."""
    for sale_type, field_names in validation.PRICING_FIELD_NAMES.items():
        if sale_type is not work.sale_type:
            assign_fields(work, dict.fromkeys(field_names))


def assign_fields(work: Work, values: dict[str, Any]) -> None:
    for field_name, value in values.items():
        setattr(work, field_name, value)


async def save_work(session: AsyncSession, work: Work) -> WorkDetail:
    session.add(work)
    await session.flush()
    return await get_work_detail(session, work.id, work.seller_id)


async def create_draft(session: AsyncSession, seller_id: UUID, fields: WorkCreate) -> WorkDetail:
    work_id = await reserve_row_id(session, seller_id, "work", fields.client_id)
    values = fields.model_dump(by_alias=False, exclude={"client_id"})
    if await session.get(Work, work_id) is not None:
        if (await lock_own_work(session, seller_id, work_id)).status is WorkStatus.DRAFT:
            return await update_work(session, seller_id, work_id, WorkUpdate(**values))
        return await get_work_detail(session, work_id, seller_id)
    work = Work(id=work_id, seller_id=seller_id, **values)
    await attach_images(session, work)
    return await save_work(session, work)


def update_active_work(session: AsyncSession, work: Work, changes: dict[str, Any]) -> None:
    if changes.get("sale_type", work.sale_type) != work.sale_type:
        raise InvalidFieldsError({"saleType": "cannot change after publication"})
    previous_price = work.price
    assign_fields(work, changes)
    validation.require_complete_work(work)
    clear_unused_pricing(work)
    if work.price != previous_price:
        work.is_price_drop_pending = changes["price"] < previous_price
    publish_work_update(session, work)


async def update_work(
    session: AsyncSession, seller_id: UUID, work_id: UUID, update: WorkUpdate
) -> WorkDetail:
    work = await lock_own_work(session, seller_id, work_id)
    if not rules.can_edit_work(work):
        raise validation.create_state_error(work, ErrorCode.WORK_NOT_EDITABLE)

    changes = update.model_dump(exclude_unset=True, by_alias=False)
    changes["title"] = update.title or work.title
    if work.status is WorkStatus.ACTIVE:
        update_active_work(session, work, changes)
    else:
        assign_fields(work, changes)
    await attach_images(session, work)
    return await save_work(session, work)


async def delete_draft(session: AsyncSession, seller_id: UUID, work_id: UUID) -> None:
    work = await lock_own_work(session, seller_id, work_id)
    validation.require_draft(work)
    await session.delete(work)


async def publish_work(session: AsyncSession, seller_id: UUID, work_id: UUID) -> WorkDetail:
    work = await lock_own_work(session, seller_id, work_id)
    validation.require_draft(work)
    validation.require_complete_work(work)
    await attach_images(session, work)
    # Rechecked under the lock: a concurrent account closure would not see this work as active.
    seller = await lock_row(session, User, seller_id)
    if not can_trade(seller):
        raise ApiError(ErrorCode.FORBIDDEN, f"seller_id={seller_id} may no longer trade")

    seller.is_artist = True
    clear_unused_pricing(work)
    work.published_at = get_current_time()
    if work.duration_days is not None:
        work.ends_at = work.published_at + timedelta(days=work.duration_days)
    work.is_announcement_pending = True
    change_work_status(session, work, WorkStatus.ACTIVE)
    return await save_work(session, work)


async def withdraw_work(session: AsyncSession, seller_id: UUID, work_id: UUID) -> WorkDetail:
    work = await lock_own_work(session, seller_id, work_id)
    validation.require_no_open_offers(work)
    if not rules.can_withdraw_work(work):
        raise validation.create_state_error(work)
    change_work_status(session, work, WorkStatus.WITHDRAWN)
    await decline_open_requests(session, work)
    return await save_work(session, work)


async def relist_work(
    session: AsyncSession, seller_id: UUID, work_id: UUID, client_id: str | None
) -> WorkDetail:
    draft_id = await reserve_row_id(session, seller_id, f"relist:{work_id}", client_id)
    if await session.get(Work, draft_id) is not None:
        return await get_work_detail(session, draft_id, seller_id)

    source = await lock_own_work(session, seller_id, work_id)
    if not rules.can_relist_work(source):
        raise validation.create_state_error(source)
    values = {field_name: getattr(source, field_name) for field_name in WorkUpdate.model_fields}
    draft = Work(id=draft_id, seller_id=seller_id, colors=source.colors, **values)
    return await save_work(session, draft)
