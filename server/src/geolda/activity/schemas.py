from datetime import datetime
from uuid import UUID

from geolda.models.notification import NotificationType
from geolda.schemas import ApiModel
from geolda.users.schemas import UserSummary
from geolda.works.schemas import WorkReference


class NotificationItem(ApiModel):
    id: UUID
    type: NotificationType
    actor: UserSummary | None
    work: WorkReference | None
    work_id: UUID | None
    transaction_id: UUID | None
    commission_id: UUID | None
    amount: int | None
    is_read: bool
    created_at: datetime


class BadgeCounts(ApiModel):
    unread_notification_count: int
    unread_message_count: int
    # Purchase requests and commissions that await the viewer's answer.
    pending_request_count: int
    # The commissions among them.
    pending_commission_count: int


class ActivitySummary(ApiModel):
    leading_auction_count: int
    followed_artist_count: int
    saved_work_count: int
