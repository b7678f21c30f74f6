"""Who may see a work, and the columns that other features select to show one."""

from typing import Any

from sqlalchemy import ColumnElement, ScalarSelect, SQLColumnExpression, and_, case, select

from geolda.json_columns import build_json_object
from geolda.media.queries import select_image
from geolda.models.user import User, UserStatus
from geolda.models.work import Work, WorkStatus
from geolda.works.schemas import BidStatus

# Requires the seller to be joined as User.
IS_WORK_PUBLIC = and_(
    Work.status != WorkStatus.DRAFT,
    Work.status != WorkStatus.HIDDEN,
    User.status == UserStatus.ACTIVE,
)

# Validates as WorkSummary, with the seller joined as User. It has no visibility condition.
SELECT_WORK_SUMMARIES = select(
    Work.id,
    Work.title,
    select_image(Work.image_paths[1]).label("cover"),
    Work.seller_id,
    User.display_name.label("seller_name"),
    Work.status,
    Work.category,
    Work.medium,
    Work.width_cm,
    Work.height_cm,
    Work.depth_cm,
    Work.region,
    Work.sale_type,
    Work.current_price,
    Work.bid_count,
    Work.ends_at,
).join_from(Work, User, User.id == Work.seller_id)

SELECT_ACTIVE_WORKS = SELECT_WORK_SUMMARIES.where(
    Work.status == WorkStatus.ACTIVE, User.status == UserStatus.ACTIVE
)


def select_work_reference(work_id: SQLColumnExpression[Any]) -> ScalarSelect[Any]:
    """Return a column that validates as WorkReference, or NULL if the work is not public."""
    reference = build_json_object(
        id=Work.id, title=Work.title, cover=select_image(Work.image_paths[1])
    )
    return (
        select(reference)
        .join_from(Work, User, User.id == Work.seller_id)
        .where(Work.id == work_id, IS_WORK_PUBLIC)
        .correlate_except(Work, User)
        .scalar_subquery()
    )


def select_bid_status(bidder_id: SQLColumnExpression[Any]) -> ColumnElement[str]:
    """Return the BidStatus of a user who has a valid offer on the selected Work."""
    is_leading = Work.highest_bidder_id == bidder_id
    is_running = Work.status == WorkStatus.ACTIVE
    return case(
        (and_(is_running, is_leading), BidStatus.LEADING.value),
        (is_running, BidStatus.OUTBID.value),
        (is_leading, BidStatus.WON.value),
        else_=BidStatus.LOST.value,
    )
