"""Copies a report's target. A target that the reporter cannot see is not found."""

from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.chat.queries import MEMBERSHIP
from geolda.errors import NotFoundError
from geolda.models.message import Message
from geolda.models.rating import Rating
from geolda.models.report import ReportTargetType
from geolda.models.user import User, UserStatus
from geolda.models.work import Work
from geolda.works.queries import IS_WORK_PUBLIC


@dataclass(frozen=True)
class TargetSnapshot:
    owner_id: UUID
    text: str
    title: str | None = None
    stars: int | None = None
    image_paths: list[str] = field(default_factory=list)


async def copy_work(session: AsyncSession, work_id: UUID) -> TargetSnapshot:
    work = await session.scalar(
        select(Work).join(User, User.id == Work.seller_id).where(Work.id == work_id, IS_WORK_PUBLIC)
    )
    if work is None:
        raise NotFoundError("Work", work_id)
    text = f"{work.medium}\n{work.description}".strip()
    return TargetSnapshot(work.seller_id, text, title=work.title, image_paths=work.image_paths)


async def copy_message(
    session: AsyncSession, message_id: UUID, reporter_id: UUID
) -> TargetSnapshot:
    conversation_ids = select(MEMBERSHIP.id).where(MEMBERSHIP.member_id == reporter_id)
    message = await session.scalar(
        select(Message).where(
            Message.id == message_id,
            ~Message.is_hidden,
            Message.conversation_id.in_(conversation_ids),
        )
    )
    if message is None:
        raise NotFoundError("Message", message_id)
    image_paths = [message.image_path] if message.image_path else []
    return TargetSnapshot(message.sender_id, message.text or "", image_paths=image_paths)


async def copy_user(session: AsyncSession, user_id: UUID) -> TargetSnapshot:
    user = await session.get(User, user_id)
    if user is None or user.status is not UserStatus.ACTIVE:
        raise NotFoundError("User", user_id)
    image_paths = [user.avatar_path] if user.avatar_path else []
    return TargetSnapshot(user.id, user.bio, title=user.display_name, image_paths=image_paths)


async def copy_rating(session: AsyncSession, rating_id: UUID) -> TargetSnapshot:
    rating = await session.get(Rating, rating_id)
    if rating is None or rating.is_hidden:
        raise NotFoundError("Rating", rating_id)
    return TargetSnapshot(rating.rater_id, rating.comment, stars=rating.stars)


async def copy_target(
    session: AsyncSession, target_type: ReportTargetType, target_id: UUID, reporter_id: UUID
) -> TargetSnapshot:
    match target_type:
        case ReportTargetType.WORK:
            return await copy_work(session, target_id)
        case ReportTargetType.MESSAGE:
            return await copy_message(session, target_id, reporter_id)
        case ReportTargetType.USER:
            return await copy_user(session, target_id)
        case ReportTargetType.RATING:
            return await copy_rating(session, target_id)
