from datetime import datetime, timedelta

from geolda.models.notification import NotificationType
from geolda.realtime.publisher import get_work_topic


async def test_late_offer_publishes_new_state_without_bidder_id(
    post_offer, set_remaining_seconds, buyer, auction, fetch_published_events
):
    ends_at = await set_remaining_seconds(auction, 120)

    await post_offer(buyer, auction, 125_000, maximumAmount=200_000)

    [event] = await fetch_published_events(get_work_topic(auction.id))
    assert datetime.fromisoformat(event.pop("endsAt")) == ends_at + timedelta(minutes=5)
    assert event == {
        "type": "offer.new",
        "workId": str(auction.id),
        "highestOffer": 125_000,
        "bidCount": 2,
        "minimumAmount": 130_000,
        "isHighestBidder": False,
    }


async def test_watching_bidder_receives_one_event_per_offer_with_own_status(
    open_socket, post_offer, buyer, leader, auction
):
    socket = await open_socket(buyer)
    await socket.request_reply({"type": "work.subscribe", "workId": auction.id})

    await post_offer(buyer, auction, 125_000)
    await post_offer(leader, auction, 130_000)

    events = [await socket.receive_event("offer.new") for _ in range(2)]
    statuses = [(event["highestOffer"], event["isHighestBidder"]) for event in events]
    assert statuses == [(125_000, True), (130_000, False)]


async def test_refused_offer_publishes_nothing(post_offer, buyer, auction, fetch_published_events):
    await post_offer(buyer, auction, 122_000)

    assert await fetch_published_events(get_work_topic(auction.id)) == []


async def test_only_first_offer_notifies_seller(
    post_offer, create_auction, buyer, leader, seller, fetch_notification_types
):
    work = await create_auction()

    await post_offer(leader, work, 100_000)
    await post_offer(buyer, work, 105_000)

    assert await fetch_notification_types(seller) == [NotificationType.FIRST_OFFER]


async def test_higher_offer_notifies_previous_leader(
    post_offer, buyer, leader, auction, fetch_notification_types
):
    await post_offer(buyer, auction, 125_000)

    assert await fetch_notification_types(leader) == [NotificationType.OUTBID]


async def test_offer_answered_by_maximum_does_not_notify_leader(
    post_offer, update_row, buyer, leader, auction, fetch_notification_types
):
    await update_row(auction, highest_bidder_maximum=150_000)

    await post_offer(buyer, auction, 125_000)

    assert await fetch_notification_types(leader) == []
