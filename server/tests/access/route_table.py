"""Every route, who may call it, and a request that is valid for those who may."""

from collections.abc import Callable
from datetime import timedelta
from typing import NamedTuple

from geolda.clock import get_korean_date
from geolda.push.schemas import NotificationSettings
from tests.access.policies import (
    ACTIVE,
    ACTIVE_OWNER,
    ACTIVE_SELLER,
    BROWSE_ONLY,
    HIGHEST_BIDDER,
    LINK_TOKEN,
    MODERATOR,
    NOT_HIDDEN,
    OWNER,
    PUBLIC,
    REFRESH_TOKEN,
    RESET_CODE,
    SIGNED_IN,
    AccessPolicy,
)
from tests.access.targets import Targets
from tests.media.sample_images import create_solid_file


class Route(NamedTuple):
    """`create_target` supplies the `{placeholders}` of `name` and of the strings in `json`."""

    name: str
    policy: AccessPolicy
    create_target: Callable = Targets.get_other_user
    json: dict | None = None
    params: dict | None = None
    files: dict | None = None

    @property
    def method(self):
        return self.name.split()[0]

    @property
    def path(self):
        return self.name.split()[1]


PASSWORD = "correct horse"
CREDENTIALS = {"email": "{email}", "password": PASSWORD}
NEW_ACCOUNT = {
    "email": "{id}@example.com",
    "password": PASSWORD,
    "displayName": "New",
    "region": "jeju",
}
RESET = {"email": "nobody@example.com", "code": "000000", "newPassword": PASSWORD}
PASSWORD_CHANGE = {"currentPassword": PASSWORD, "newPassword": "battery staple"}
CONSENT = {"guardianConsent": True, "guardianEmail": "guardian@example.com"}
PUSH_TOKEN = {"token": "ExponentPushToken[device]"}
PUSH_CATEGORIES = dict.fromkeys(NotificationSettings.model_fields, True)
MAXIMUM = {"maximumAmount": 200_000}
REASON = {"reason": "Too wide"}
STARS = {"stars": 4}
QUOTE = {"quotedPrice": 320_000}
READ_POSITION = {"messageId": "{message_id}"}
MESSAGE = {"type": "message.send", "conversationId": "{id}", "clientId": "1", "text": "Hello"}
REPORT = {"targetType": "user", "targetId": "{id}", "category": "spam"}
COMMISSION = {
    "artistId": "{id}",
    "subjectType": "object",
    "description": "A moon jar",
    "sizeNote": "40 cm",
    "budget": 300_000,
    "deadline": str(get_korean_date() + timedelta(days=30)),
}

WEBSOCKET_ROUTE = Route("WEBSOCKET /ws", ACTIVE_OWNER, Targets.create_own_conversation, MESSAGE)

HTTP_ROUTES = [
    Route("GET /health", PUBLIC),
    Route("GET /config", PUBLIC),
    # Accounts
    Route("POST /auth/signup", PUBLIC, json=NEW_ACCOUNT),
    Route("POST /auth/login", PUBLIC, Targets.get_own_email, CREDENTIALS),
    Route("POST /auth/refresh", REFRESH_TOKEN, json={"refreshToken": "unknown"}),
    Route("POST /auth/logout", PUBLIC, json={"refreshToken": "unknown"}),
    Route("POST /auth/password-reset", PUBLIC, Targets.get_own_email, {"email": "{email}"}),
    Route("POST /auth/password-reset/confirm", RESET_CODE, json=RESET),
    Route("GET /me", SIGNED_IN),
    Route("PATCH /me", ACTIVE, json={"bio": "Hello"}),
    Route("DELETE /me", SIGNED_IN),
    Route("PUT /me/password", SIGNED_IN, json=PASSWORD_CHANGE),
    Route("GET /me/guardian-consent", SIGNED_IN),
    Route("PUT /me/guardian-consent", BROWSE_ONLY, json=CONSENT),
    Route("GET /guardian-consent", LINK_TOKEN),
    Route("POST /guardian-consent/withdraw", LINK_TOKEN),
    Route("POST /guardian-consent/restore", LINK_TOKEN),
    Route("GET /account-deletion", PUBLIC),
    Route("POST /account-deletion", PUBLIC, files={"email": (None, "nobody@example.com")}),
    Route("GET /account-deletion/confirm", LINK_TOKEN),
    Route("POST /account-deletion/confirm", LINK_TOKEN),
    # Notifications
    Route("GET /me/badges", SIGNED_IN),
    Route("GET /me/summary", SIGNED_IN),
    Route("GET /notifications", SIGNED_IN),
    Route("POST /notifications/read", SIGNED_IN),
    Route("POST /notifications/{id}/read", OWNER, Targets.create_own_notification),
    Route("GET /me/notification-settings", SIGNED_IN),
    Route("PUT /me/notification-settings", SIGNED_IN, json=PUSH_CATEGORIES),
    Route("PUT /me/push-token", SIGNED_IN, json=PUSH_TOKEN),
    Route("POST /push-tokens/unregister", PUBLIC, json=PUSH_TOKEN),
    # Works
    Route("POST /media", ACTIVE, files={"file": create_solid_file()}),
    Route("GET /media/{path}/{file_name}", PUBLIC, Targets.create_public_image),
    Route("GET /works", PUBLIC),
    Route("GET /works/{id}", PUBLIC, Targets.create_other_work),
    Route("GET /works/{id}", OWNER._replace(guest="notFound"), Targets.create_own_draft),
    Route("GET /works/{id}/related", PUBLIC, Targets.create_other_work),
    Route("GET /share/works/{id}", PUBLIC, Targets.create_other_work),
    Route("POST /works", ACTIVE, json={"title": "Moon Jar"}),
    Route("PATCH /works/{id}", ACTIVE_SELLER, Targets.create_own_work, {"title": "Moon Jar"}),
    Route("DELETE /works/{id}", ACTIVE_OWNER, Targets.create_own_draft),
    Route("POST /works/{id}/publish", ACTIVE_OWNER, Targets.create_own_draft),
    Route("POST /works/{id}/withdraw", ACTIVE_SELLER, Targets.create_own_work),
    Route("POST /works/{id}/relist", ACTIVE_SELLER, Targets.create_own_ended_work),
    Route("GET /me/listings", SIGNED_IN),
    Route("GET /me/listing-counts", SIGNED_IN),
    Route("PUT /works/{id}/save", ACTIVE, Targets.create_other_work),
    Route("DELETE /works/{id}/save", ACTIVE, Targets.create_other_work),
    Route("GET /me/saved-works", SIGNED_IN),
    Route("GET /me/saved-work-ids", SIGNED_IN),
    # Artists
    Route("GET /artists", PUBLIC, params={"query": "sea"}),
    Route("GET /artists/popular", PUBLIC),
    Route("GET /artists/{id}", PUBLIC),
    Route("GET /artists/{id}/works", PUBLIC),
    Route("GET /share/artists/{id}", PUBLIC),
    Route("GET /users/{id}/reviews", PUBLIC),
    Route("PUT /artists/{id}/follow", ACTIVE),
    Route("DELETE /artists/{id}/follow", ACTIVE),
    Route("GET /me/following", SIGNED_IN),
    # Auctions
    Route("GET /works/{id}/offers", PUBLIC, Targets.create_other_auction),
    Route("POST /works/{id}/offers", ACTIVE, Targets.create_other_auction, {"amount": 100_000}),
    Route("PUT /works/{id}/offers/maximum", HIGHEST_BIDDER, Targets.create_led_auction, MAXIMUM),
    Route("DELETE /works/{id}/offers/maximum", HIGHEST_BIDDER, Targets.create_led_auction),
    Route("GET /me/offers", SIGNED_IN),
    # Transactions
    Route("POST /transactions", ACTIVE, Targets.create_other_work, {"workId": "{id}"}),
    Route("GET /transactions", SIGNED_IN),
    Route("GET /users/{id}/open-transaction", SIGNED_IN),
    Route("GET /transactions/{id}", OWNER, Targets.create_own_sale),
    Route("POST /transactions/{id}/promise", ACTIVE_OWNER, Targets.create_own_sale),
    Route("POST /transactions/{id}/decline", ACTIVE_OWNER, Targets.create_own_sale),
    Route("POST /transactions/{id}/cancel", ACTIVE_OWNER, Targets.create_own_promised_sale, REASON),
    Route("POST /transactions/{id}/complete", ACTIVE_OWNER, Targets.create_own_promised_sale),
    Route("PUT /transactions/{id}/rating", ACTIVE_OWNER, Targets.create_own_completed_sale, STARS),
    # Commissions
    Route("POST /commissions", ACTIVE, json=COMMISSION),
    Route("GET /commissions", SIGNED_IN),
    Route("GET /commissions/{id}", OWNER, Targets.create_received_commission),
    Route("POST /commissions/{id}/accept", ACTIVE_OWNER, Targets.create_received_commission, QUOTE),
    Route("POST /commissions/{id}/decline", ACTIVE_OWNER, Targets.create_received_commission),
    Route("POST /commissions/{id}/withdraw", ACTIVE_OWNER, Targets.create_sent_commission),
    # Chat
    Route("POST /conversations", ACTIVE, json={"recipientId": "{id}"}),
    Route("GET /conversations", SIGNED_IN),
    Route("GET /users/{id}/conversation", SIGNED_IN),
    Route("GET /conversations/{id}/messages", OWNER, Targets.create_own_conversation),
    Route("POST /conversations/{id}/read", OWNER, Targets.create_own_conversation, READ_POSITION),
    Route("GET /me/blocked-users", SIGNED_IN),
    Route("GET /users/{id}/block", SIGNED_IN),
    Route("PUT /users/{id}/block", ACTIVE),
    Route("DELETE /users/{id}/block", ACTIVE),
    # Moderation
    Route("POST /reports", NOT_HIDDEN, json=REPORT),
    Route("GET /admin/reports", MODERATOR),
    Route("POST /admin/reports/{id}/hide", MODERATOR, Targets.create_open_report),
    Route("POST /admin/reports/{id}/dismiss", MODERATOR, Targets.create_open_report),
    Route("POST /admin/reports/{id}/restore", MODERATOR, Targets.create_hidden_report),
]
