from geolda.account_deletion.router import router as account_deletion_router
from geolda.activity.router import router as activity_router
from geolda.artists.router import router as artists_router
from geolda.auctions.router import router as auctions_router
from geolda.auth.router import router as auth_router
from geolda.blocks.router import router as blocks_router
from geolda.chat.router import router as chat_router
from geolda.commissions.router import router as commissions_router
from geolda.guardian_consent.router import router as guardian_consent_router
from geolda.listings.router import router as listings_router
from geolda.media.router import router as media_router
from geolda.moderation.router import router as moderation_router
from geolda.passwords.router import router as passwords_router
from geolda.push.router import router as push_router
from geolda.ratings.router import router as ratings_router
from geolda.saved_works.router import router as saved_works_router
from geolda.sharing.router import router as sharing_router
from geolda.system.router import router as system_router
from geolda.transactions.router import router as transactions_router
from geolda.users.router import router as users_router
from geolda.websocket.router import router as websocket_router
from geolda.works.router import router as works_router

# Routers are matched in order, so the busiest come first.
ROUTERS = [
    works_router,
    media_router,
    auctions_router,
    transactions_router,
    account_deletion_router,
    activity_router,
    artists_router,
    auth_router,
    blocks_router,
    chat_router,
    commissions_router,
    guardian_consent_router,
    listings_router,
    moderation_router,
    passwords_router,
    push_router,
    ratings_router,
    saved_works_router,
    sharing_router,
    system_router,
    users_router,
    websocket_router,
]
