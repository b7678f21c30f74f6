from geolda.models.conversation import Conversation
from geolda.models.follow import Follow
from geolda.models.saved_work import SavedWork
from geolda.models.transaction import TransactionState
from geolda.models.user import UserStatus
from geolda.models.work import WorkStatus


async def test_pending_request_count_excludes_answered_requests(seller_client, create_transaction):
    await create_transaction(TransactionState.REQUESTED)
    await create_transaction(TransactionState.PROMISED)

    response = await seller_client.get("/me/badges")

    assert response.json()["pendingRequestCount"] == 1


async def test_unread_message_count_is_per_member(create_client, insert_row, buyer, seller):
    first_member, second_member = sorted([buyer, seller], key=lambda user: user.id)
    await insert_row(
        Conversation(
            first_member_id=first_member.id,
            second_member_id=second_member.id,
            first_unread_count=2,
            second_unread_count=5,
        )
    )

    response = await (await create_client(second_member)).get("/me/badges")

    assert response.json()["unreadMessageCount"] == 5


async def test_leading_auction_count_excludes_closed_auctions(buyer_client, buyer, create_auction):
    await create_auction(120_000, buyer)
    await create_auction(120_000, buyer, status=WorkStatus.RESERVED)

    response = await buyer_client.get("/me/summary")

    assert response.json()["leadingAuctionCount"] == 1


async def test_followed_artist_count_excludes_hidden_artists(
    buyer_client, buyer, seller, create_user, insert_row
):
    for artist in [seller, await create_user(status=UserStatus.HIDDEN)]:
        await insert_row(Follow(follower_id=buyer.id, artist_id=artist.id))

    response = await buyer_client.get("/me/summary")

    assert response.json()["followedArtistCount"] == 1


async def test_saved_work_count_excludes_hidden_works(buyer_client, buyer, create_work, insert_row):
    for work in [await create_work(), await create_work(status=WorkStatus.HIDDEN)]:
        await insert_row(SavedWork(user_id=buyer.id, work_id=work.id))

    response = await buyer_client.get("/me/summary")

    assert response.json()["savedWorkCount"] == 1
