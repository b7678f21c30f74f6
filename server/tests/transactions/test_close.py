import pytest

from geolda.models.notification import NotificationType
from geolda.models.transaction import TransactionState
from geolda.models.work import WorkStatus
from geolda.transactions.service import close_transaction


@pytest.fixture
def close_for_buyer(database):
    async def close_for_buyer(transaction):
        async with database.begin_transaction() as session:
            await close_transaction(session, transaction.id, transaction.buyer_id)

    return close_for_buyer


@pytest.mark.parametrize(
    ("state", "expected_state"),
    [
        (TransactionState.REQUESTED, TransactionState.DECLINED),
        (TransactionState.PROMISED, TransactionState.CANCELLED),
        (TransactionState.COMPLETED, TransactionState.COMPLETED),
    ],
)
async def test_close_ends_only_open_transaction(
    close_for_buyer, create_transaction, reload_row, state, expected_state
):
    transaction = await create_transaction(state)

    await close_for_buyer(transaction)

    assert (await reload_row(transaction)).state is expected_state


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [(WorkStatus.RESERVED, WorkStatus.ACTIVE), (WorkStatus.HIDDEN, WorkStatus.HIDDEN)],
)
async def test_close_releases_only_reserved_work(
    close_for_buyer, create_transaction, create_work, reload_row, status, expected_status
):
    work = await create_work(status=status)

    await close_for_buyer(await create_transaction(TransactionState.PROMISED, work))

    assert (await reload_row(work)).status is expected_status


async def test_repeated_close_notifies_counterparty_once(
    close_for_buyer, create_transaction, seller, fetch_notification_types
):
    transaction = await create_transaction(TransactionState.PROMISED)

    await close_for_buyer(transaction)
    await close_for_buyer(transaction)

    assert await fetch_notification_types(seller) == [NotificationType.TRANSACTION_CANCELLED]
