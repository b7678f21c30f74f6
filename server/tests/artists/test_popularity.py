from datetime import timedelta
from uuid import UUID

from geolda.artists.jobs import expire_recent_sales
from geolda.clock import get_current_time
from geolda.models.transaction import TransactionState

# Ranks first in a complete tie.
HIGHEST_UUID = UUID("f" * 32)


async def test_follower_count_ranks_before_recent_sales(
    guest_client, create_artist, list_artist_names
):
    await create_artist("Third", follower_count=1, recent_sale_count=9)
    await create_artist("First", follower_count=30)
    await create_artist("Second", follower_count=2, recent_sale_count=1)

    assert await list_artist_names(guest_client, "/artists/popular") == ["First", "Second", "Third"]


async def test_completed_sale_breaks_follower_count_tie(
    buyer_client, seller_client, create_artist, create_transaction, list_artist_names
):
    await create_artist("Ink Room", id=HIGHEST_UUID)
    transaction = await create_transaction(TransactionState.PROMISED)

    for client in (buyer_client, seller_client):
        await client.post(f"/transactions/{transaction.id}/complete")

    assert await list_artist_names(buyer_client, "/artists/popular") == ["Sea Studio", "Ink Room"]


async def test_sale_older_than_30_days_leaves_recent_sale_count(
    database, seller, create_transaction, update_row, reload_row
):
    for age in (timedelta(days=29, hours=23), timedelta(days=30, hours=1)):
        await create_transaction(TransactionState.COMPLETED, completed_at=get_current_time() - age)
    await update_row(seller, recent_sale_count=2)

    await expire_recent_sales(database)

    assert (await reload_row(seller)).recent_sale_count == 1


async def test_recount_ignores_other_sellers_and_transactions_without_work(
    database, seller, create_artist, create_transaction, update_row, reload_row
):
    await create_transaction(TransactionState.COMPLETED, work_id=None)
    await create_transaction(TransactionState.COMPLETED, seller_id=(await create_artist()).id)
    await update_row(seller, recent_sale_count=1)

    await expire_recent_sales(database)

    assert (await reload_row(seller)).recent_sale_count == 0
