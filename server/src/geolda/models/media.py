from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from geolda.models.base import Base, CreationTime, UserId


class MediaPurpose(StrEnum):
    WORK = "work"
    AVATAR = "avatar"
    CHAT = "chat"
    COMMISSION = "commission"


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

    path: Mapped[str] = mapped_column(primary_key=True)
    owner_id: Mapped[UserId] = mapped_column(index=True)
    purpose: Mapped[MediaPurpose]
    width: Mapped[int]
    height: Mapped[int]
    placeholder_color: Mapped[str]
    colors: Mapped[list[str]] = mapped_column(default=list)
    is_hidden: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
