from sqlalchemy.orm import Mapped, mapped_column

from geolda.models.base import Base, CreationTime, UserId


class Guardian(Base):
    """An address that was emailed a link with which to withdraw a minor's consent."""

    __tablename__ = "guardians"

    minor_id: Mapped[UserId] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(primary_key=True)
    has_withdrawn: Mapped[bool] = mapped_column(default=False)
    # Links never expire, and those that version 1.0.0 sent name only the minor.
    has_link_without_email: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
