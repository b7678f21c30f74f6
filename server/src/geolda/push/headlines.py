from enum import StrEnum

from geolda.models.notification import NotificationType


class PushCategory(StrEnum):
    """Also the IDs of the Android channels that the app creates."""

    MESSAGES = "messages"
    TRANSACTIONS = "transactions"
    AUCTIONS = "auctions"
    COMMISSIONS = "commissions"
    NEW_WORKS = "newWorks"
    # Moderation decisions, which have no setting.
    ACCOUNT = "account"


# Each value is the English and the Korean headline.
HEADLINES_BY_CATEGORY = {
    PushCategory.TRANSACTIONS: {
        NotificationType.PURCHASE_REQUESTED: ("New purchase request", "새 구매 요청"),
        NotificationType.TRANSACTION_PROMISED: (
            "The seller promised you the work",
            "판매자가 거래를 약속했어요",
        ),
        NotificationType.TRANSACTION_DECLINED: ("Request declined", "구매 요청이 거절되었어요"),
        NotificationType.TRANSACTION_EXPIRED: (
            "Request closed unanswered",
            "구매 요청이 답변 없이 마감되었어요",
        ),
        NotificationType.TRANSACTION_CANCELLED: ("Trade cancelled", "거래가 취소되었어요"),
        NotificationType.COMPLETION_MARKED: (
            "Confirm that the trade is complete",
            "거래 완료를 확인해 주세요",
        ),
        NotificationType.COMPLETION_REMINDER: (
            "Has the work been handed over?",
            "거래를 마치셨나요?",
        ),
        NotificationType.TRANSACTION_COMPLETED: (
            "Trade complete. Leave a rating",
            "거래 완료! 평가를 남겨 주세요",
        ),
        NotificationType.RATING_RECEIVED: ("You received a rating", "새 평가를 받았어요"),
        NotificationType.SAVED_PRICE_DROPPED: (
            "A saved work costs less now",
            "찜한 작품의 가격이 내렸어요",
        ),
    },
    PushCategory.AUCTIONS: {
        NotificationType.FIRST_OFFER: ("Your auction has its first offer", "첫 입찰이 들어왔어요"),
        NotificationType.OUTBID: ("You were outbid", "더 높은 입찰이 들어왔어요"),
        NotificationType.LEAD_RESTORED: ("You’re leading again", "다시 최고 입찰자가 되었어요"),
        NotificationType.OFFER_VOIDED: (
            "The highest offer was removed",
            "최고 입찰이 취소되었어요",
        ),
        NotificationType.AUCTION_WON: ("You won the auction", "낙찰받았어요"),
        NotificationType.AUCTION_LOST: ("Another bidder won", "다른 입찰자에게 낙찰되었어요"),
        NotificationType.AUCTION_SOLD: ("Your auction has a winner", "작품이 낙찰되었어요"),
        NotificationType.AUCTION_UNSOLD: (
            "Your auction ended without offers",
            "경매가 입찰 없이 끝났어요",
        ),
        NotificationType.AUCTION_CANCELLED: ("An auction was stopped", "경매가 중단되었어요"),
        NotificationType.SAVED_AUCTION_ENDING: (
            "A saved auction ends within an hour",
            "찜한 경매가 1시간 안에 끝나요",
        ),
    },
    PushCategory.COMMISSIONS: {
        NotificationType.COMMISSION_RECEIVED: ("New commission", "새 의뢰가 왔어요"),
        NotificationType.COMMISSION_ACCEPTED: ("Commission accepted", "의뢰가 수락되었어요"),
        NotificationType.COMMISSION_DECLINED: ("Commission declined", "의뢰가 거절되었어요"),
        NotificationType.COMMISSION_WITHDRAWN: ("Commission withdrawn", "의뢰가 철회되었어요"),
    },
    PushCategory.NEW_WORKS: {
        NotificationType.NEW_WORK: (
            "New work from an artist you follow",
            "팔로우한 작가의 새 작품",
        ),
    },
    PushCategory.MESSAGES: {
        NotificationType.MESSAGE_RECEIVED: ("New message", "새 메시지"),
    },
    PushCategory.ACCOUNT: {
        NotificationType.WORK_HIDDEN: ("Your work was hidden", "작품이 숨겨졌어요"),
        NotificationType.MESSAGE_HIDDEN: ("Your message was hidden", "메시지가 숨겨졌어요"),
        NotificationType.RATING_HIDDEN: ("Your rating was hidden", "평가가 숨겨졌어요"),
        NotificationType.ACCOUNT_HIDDEN: ("Your account was hidden", "계정이 숨겨졌어요"),
        NotificationType.CONTENT_RESTORED: (
            "Hidden content was restored",
            "숨겨졌던 내용이 복원되었어요",
        ),
    },
}

CATEGORY_BY_TYPE = {
    notification_type: category
    for category, headlines in HEADLINES_BY_CATEGORY.items()
    for notification_type in headlines
}
