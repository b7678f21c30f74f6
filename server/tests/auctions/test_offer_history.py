import pytest

from geolda.models.offer import Offer
from geolda.models.user import UserStatus
from geolda.models.work import WorkStatus
from geolda.pagination import PAGE_SIZE


async def fetch_page(client, work, **parameters):
    return (await client.get(f"/works/{work.id}/offers", params=parameters)).json()


@pytest.fixture
def insert_offers(insert_row, create_user, auction):
    async def insert_offers(offer_count):
        amounts = [125_000 + index * 5_000 for index in range(offer_count)]
        for amount in amounts:
            bidder = await create_user()
            await insert_row(Offer(work_id=auction.id, bidder_id=bidder.id, amount=amount))
        return amounts

    return insert_offers


@pytest.mark.parametrize(("name", "expected"), [("Quiet Flat", "Q***"), ("노을", "노***")])
async def test_history_masks_bidder_name(guest_client, update_row, leader, auction, name, expected):
    await update_row(leader, display_name=name)

    [offer] = (await fetch_page(guest_client, auction))["items"]

    assert offer["maskedBidderName"] == expected


async def test_history_for_seller_omits_bidder_id(seller_client, leader, auction):
    assert str(leader.id) not in str(await fetch_page(seller_client, auction))


async def test_history_omits_hidden_bidder_name(guest_client, update_row, leader, auction):
    await update_row(leader, status=UserStatus.HIDDEN)

    [offer] = (await fetch_page(guest_client, auction))["items"]

    assert offer["maskedBidderName"] is None


async def test_history_marks_only_viewers_offers_as_automatic(
    post_offer, update_row, buyer, buyer_client, auction
):
    await update_row(auction, highest_bidder_maximum=150_000)
    await post_offer(buyer, auction, 125_000, maximumAmount=200_000)

    offers = (await fetch_page(buyer_client, auction))["items"]

    assert [(offer["amount"], offer["isOwnOffer"], offer["isAutomatic"]) for offer in offers] == [
        (155_000, True, True),
        (150_000, False, False),
        (125_000, True, False),
        (120_000, False, False),
    ]


async def test_pages_list_each_offer_once_highest_first(guest_client, insert_offers, auction):
    amounts = [120_000, *await insert_offers(PAGE_SIZE)]

    first_page = await fetch_page(guest_client, auction)
    second_page = await fetch_page(guest_client, auction, cursor=first_page["nextCursor"])

    offers = first_page["items"] + second_page["items"]
    assert [offer["amount"] for offer in offers] == amounts[::-1]


@pytest.mark.parametrize("status", [WorkStatus.DRAFT, WorkStatus.HIDDEN])
async def test_history_of_private_work_returns_404(buyer_client, create_auction, status):
    page = await fetch_page(buyer_client, await create_auction(status=status))

    assert page["code"] == "notFound"


async def test_history_query_count_does_not_grow(
    buyer_client, insert_offers, auction, record_queries
):
    with record_queries() as short_list_statements:
        await fetch_page(buyer_client, auction)
    await insert_offers(5)

    with record_queries() as long_list_statements:
        await fetch_page(buyer_client, auction)

    assert len(long_list_statements) == len(short_list_statements)
