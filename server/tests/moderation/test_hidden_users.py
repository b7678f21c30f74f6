import pytest

from geolda.models.transaction import TransactionState
from geolda.models.user import UserStatus
from geolda.realtime.publisher import get_user_topic
from tests.support.chat import fetch_unread_count


@pytest.mark.parametrize("url", ["/works", "/artists/popular", "/artists?query=sea"])
async def test_hidden_user_leaves_list(create_work, seller, hide_target, guest_client, url):
    await create_work()
    assert len((await guest_client.get(url)).json()["items"]) == 1

    await hide_target("user", seller)

    assert (await guest_client.get(url)).json()["items"] == []


async def test_hidden_user_profile_returns_404(seller, hide_target, guest_client):
    await hide_target("user", seller)

    assert (await guest_client.get(f"/artists/{seller.id}")).status_code == 404


async def test_hidden_follower_is_not_counted(buyer, buyer_client, seller, hide_target, reload_row):
    await buyer_client.put(f"/artists/{seller.id}/follow")

    await hide_target("user", buyer)

    assert (await reload_row(seller)).follower_count == 0


async def test_restored_follower_is_counted(
    buyer, buyer_client, seller, hide_target, moderator_client, reload_row
):
    await buyer_client.put(f"/artists/{seller.id}/follow")
    report_path = await hide_target("user", buyer)

    await moderator_client.post(f"{report_path}/restore")

    assert (await reload_row(seller)).follower_count == 1


async def test_hidden_senders_message_is_not_counted_as_unread(
    buyer, buyer_client, seller, store_message, hide_target
):
    await store_message(seller, buyer)

    await hide_target("user", seller)

    assert await fetch_unread_count(buyer_client) == 0


async def test_hiding_sender_publishes_badge_update_to_recipient(
    buyer, seller, store_message, hide_target, fetch_published_events
):
    await store_message(seller, buyer)
    earlier_events = await fetch_published_events(get_user_topic(buyer.id))

    await hide_target("user", seller)

    events = await fetch_published_events(get_user_topic(buyer.id))
    assert events == [*earlier_events, {"type": "badge.update"}]


async def test_hiding_user_cancels_promised_transaction(
    buyer, create_transaction, hide_target, run_closure_job, reload_row
):
    transaction = await create_transaction(TransactionState.PROMISED)

    await hide_target("user", buyer)
    await run_closure_job()

    assert (await reload_row(transaction)).state is TransactionState.CANCELLED


async def test_restored_user_lists_fixed_price_work_but_not_auction(
    create_work, create_auction, seller, hide_target, run_closure_job, moderator_client
):
    fixed_price_work = await create_work()
    await create_auction()
    report_path = await hide_target("user", seller)
    await run_closure_job()

    await moderator_client.post(f"{report_path}/restore")

    works = (await moderator_client.get("/works")).json()["items"]
    assert [work["id"] for work in works] == [str(fixed_price_work.id)]


async def test_hide_and_restore_keep_deletion_requested(
    seller, seller_client, report_target, moderator_client, reload_row
):
    report_path = await report_target("user", seller)
    await seller_client.delete("/me")

    for action in ["hide", "restore"]:
        (await moderator_client.post(f"{report_path}/{action}")).raise_for_status()
        assert (await reload_row(seller)).status is UserStatus.DELETION_REQUESTED


async def test_moderator_hiding_own_account_returns_self_action(
    moderator, moderator_client, report_target
):
    response = await moderator_client.post(f"{await report_target('user', moderator)}/hide")

    assert response.json()["code"] == "selfAction"
