import pytest

from geolda.models.region import Region
from geolda.models.user import UserStatus
from geolda.models.work import Category, WorkStatus
from geolda.works.search import build_filter_query


@pytest.mark.parametrize("status", sorted(set(WorkStatus) - {WorkStatus.ACTIVE}))
async def test_list_excludes_inactive_work(list_titles, create_work, status):
    await create_work(status=status)

    assert await list_titles() == []


@pytest.mark.parametrize("status", [UserStatus.HIDDEN, UserStatus.DELETION_REQUESTED])
async def test_list_excludes_work_of_inactive_seller(list_titles, create_work, create_user, status):
    await create_work((await create_user(status=status)).id)

    assert await list_titles() == []


async def test_list_item_has_cover_and_seller_name(guest_client, create_work):
    work = await create_work()

    [item] = (await guest_client.get("/works")).json()["items"]

    assert item["cover"]["thumbnailUrl"] == f"/media/{work.image_paths[0]}/480.webp"
    assert item["sellerName"] == "Sea Studio"


@pytest.mark.parametrize(
    ("parameters", "matching_values", "other_values"),
    [
        ({"category": "craft"}, {"category": Category.CRAFT}, {"category": Category.OTHER}),
        ({"region": "jeonnamGwangju"}, {"region": Region.JEONNAM_GWANGJU}, {"region": Region.JEJU}),
        ({"minPrice": 40_000}, {"price": 40_000}, {"price": 39_999}),
        ({"maxPrice": 60_000}, {"price": 60_000}, {"price": 60_001}),
        ({"color": "blue"}, {"colors": ["white", "blue"]}, {"colors": ["white", "red"]}),
        ({"maxWidthCm": 72.7}, {"width_cm": 72.7, "height_cm": 200}, {"width_cm": 72.8}),
        ({"maxHeightCm": 60}, {"width_cm": 200, "height_cm": 60}, {"height_cm": 60.5}),
    ],
)
async def test_filter_returns_only_matching_work(
    list_titles, create_work, parameters, matching_values, other_values
):
    await create_work(title="Matching", **matching_values)
    await create_work(title="Other", **other_values)

    assert await list_titles(**parameters) == ["Matching"]


@pytest.mark.parametrize("sale_type", ["fixed", "auction"])
async def test_sale_type_returns_only_that_type(
    list_titles, create_work, create_auction, sale_type
):
    await create_work(title="fixed")
    await create_auction(title="auction")

    assert await list_titles(saleType=sale_type) == [sale_type]


async def test_price_filter_uses_highest_offer_else_start_price(list_titles, create_auction):
    await create_auction(title="Without offers", start_price=100_000)
    await create_auction(title="With an offer", start_price=100_000, highest_offer=120_000)

    assert await list_titles(maxPrice=110_000) == ["Without offers"]


async def test_max_price_of_zero_matches_nothing(list_titles, create_work):
    await create_work()

    assert await list_titles(maxPrice=0) == []


@pytest.mark.parametrize(
    ("size", "expected_titles"),
    [("small", {"40x10"}), ("medium", {"10x40.5", "100x100"}), ("large", {"100.5x10"})],
)
async def test_size_preset_uses_longer_side(list_titles, create_work, size, expected_titles):
    for width_cm, height_cm in [(40, 10), (10, 40.5), (100, 100), (100.5, 10)]:
        await create_work(title=f"{width_cm}x{height_cm}", width_cm=width_cm, height_cm=height_cm)

    assert set(await list_titles(size=size)) == expected_titles


@pytest.mark.parametrize("parameters", [{"size": "small"}, {"maxWidthCm": 500}])
async def test_size_filter_excludes_work_without_dimensions(list_titles, create_work, parameters):
    await create_work(width_cm=None, height_cm=None)

    assert await list_titles(**parameters) == []


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("query", "가" * 101),
        ("category", "music"),
        ("color", "teal"),
        ("size", "huge"),
        ("sort", "oldest"),
        ("minPrice", -1),
        ("maxPrice", 2**63),
        ("maxWidthCm", "nan"),
        ("maxHeightCm", "inf"),
        ("cursor", "not-a-cursor"),
    ],
)
async def test_invalid_parameter_returns_422_with_its_name(guest_client, name, value):
    response = await guest_client.get("/works", params={name: value})

    assert response.status_code == 422
    assert [error["field"] for error in response.json()["fields"]] == [name]


async def test_signed_in_filtered_list_runs_one_statement(
    buyer_client, create_work, record_queries
):
    for _ in range(3):
        await create_work()

    with record_queries() as statements:
        await buyer_client.get("/works", params={"region": "jeju", "category": "painting"})

    assert len(statements) == 1


async def test_same_filter_names_build_one_statement(list_titles):
    build_filter_query.cache_clear()

    await list_titles(region="jeju", category="painting")
    await list_titles(category="craft", region="seoul")

    assert build_filter_query.cache_info().misses == 1
