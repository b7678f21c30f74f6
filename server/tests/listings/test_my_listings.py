import pytest

from geolda.models.transaction import TransactionState
from geolda.models.work import WorkStatus
from geolda.pagination import PAGE_SIZE


@pytest.fixture
async def work_in_each_status(create_work):
    for status in WorkStatus:
        await create_work(status=status)


@pytest.mark.usefixtures("work_in_each_status")
@pytest.mark.parametrize(
    ("group", "expected_statuses"),
    [
        ("draft", {"draft"}),
        ("active", {"active", "reserved"}),
        ("sold", {"sold"}),
        ("ended", {"ended", "withdrawn", "hidden"}),
    ],
)
async def test_group_lists_its_statuses(seller_client, group, expected_statuses):
    response = await seller_client.get("/me/listings", params={"group": group})

    assert {work["status"] for work in response.json()["items"]} == expected_statuses


@pytest.mark.usefixtures("work_in_each_status")
async def test_counts_match_groups(seller_client):
    response = await seller_client.get("/me/listing-counts")

    assert response.json() == {"draft": 1, "active": 2, "sold": 1, "ended": 3}


@pytest.mark.usefixtures("work_in_each_status")
async def test_list_omits_works_of_other_users(unrelated_client):
    assert (await unrelated_client.get("/me/listings")).json()["items"] == []


@pytest.mark.usefixtures("work_in_each_status")
async def test_counts_omit_works_of_other_users(unrelated_client):
    assert set((await unrelated_client.get("/me/listing-counts")).json().values()) == {0}


async def test_pages_list_each_draft_once_newest_first(seller_client, create_draft):
    draft_ids = [str((await create_draft()).id) for _ in range(PAGE_SIZE + 1)]

    first_page = (await seller_client.get("/me/listings?group=draft")).json()
    parameters = {"group": "draft", "cursor": first_page["nextCursor"]}
    second_page = (await seller_client.get("/me/listings", params=parameters)).json()

    assert [work["id"] for work in first_page["items"] + second_page["items"]] == draft_ids[::-1]


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [
        ("JAR blue", {"Blue Moon Jar"}),
        ("항아리", {"달항아리"}),
        ("%", {"100% Blue"}),
        ("canvas", set()),
        (" ", {"Blue Moon Jar", "달항아리", "100% Blue"}),
    ],
)
async def test_query_matches_every_word_in_title(
    seller_client, create_draft, query, expected_titles
):
    for title in ["Blue Moon Jar", "달항아리", "100% Blue"]:
        await create_draft(title=title, medium="Oil on canvas")

    response = await seller_client.get("/me/listings", params={"group": "draft", "query": query})

    assert {work["title"] for work in response.json()["items"]} == expected_titles


async def test_query_over_100_characters_returns_422(seller_client):
    response = await seller_client.get("/me/listings", params={"query": "a" * 101})

    assert response.status_code == 422


async def test_open_request_count_covers_unanswered_requests_of_each_work(
    seller_client, create_work, create_transaction
):
    await create_work(title="Not requested")
    work = await create_work(title="Requested")
    await create_transaction(TransactionState.DECLINED, work)
    await create_transaction(TransactionState.REQUESTED, work)

    items = (await seller_client.get("/me/listings")).json()["items"]

    counts = {item["title"]: item["openRequestCount"] for item in items}
    assert counts == {"Not requested": 0, "Requested": 1}


async def test_query_count_does_not_grow_with_list(seller_client, create_work, record_queries):
    await create_work()
    with record_queries() as short_list_queries:
        await seller_client.get("/me/listings")
    for _ in range(5):
        await create_work()

    with record_queries() as long_list_queries:
        await seller_client.get("/me/listings")

    assert len(long_list_queries) == len(short_list_queries)
