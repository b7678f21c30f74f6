from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from geolda.models.base import Base, CreationTime, UserId


class MediaPurpose(StrEnum):
    WORK = "work"
    AVATAR = "avatar"
    CHAT = "chat"
    COMMISSION = "commission"


PUBLIC_PURPOSES = (MediaPurpose.WORK, MediaPurpose.AVATAR)


class Color(StrEnum):
    RED = "red"
    ORANGE = "orange"
    YELLOW = "yellow"
    GREEN = "green"
    BLUE = "blue"
    PURPLE = "purple"
    PINK = "pink"
    BROWN = "brown"
    BEIGE = "beige"
    WHITE = "white"
    GRAY = "gray"
    BLACK = "black"


class Media(Base):
    __tablename__ = "media"
    __table_args__ = (Index("ix_media_last_use", text("coalesce(referenced_at, created_at)")),)

    path: Mapped[str] = mapped_column(primary_key=True)
    owner_id: Mapped[UserId] = mapped_column(index=True)
    purpose: Mapped[MediaPurpose]
    width: Mapped[int]
    height: Mapped[int]
    placeholder_color: Mapped[str]
    colors: Mapped[list[str]] = mapped_column(default=list)
    is_hidden: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
    # When the unreferenced-upload job last found a reference to this image.
    referenced_at: Mapped[datetime | None]
