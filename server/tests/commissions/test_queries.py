from datetime import timedelta

import httpx
import pytest

from geolda.clock import get_korean_date
from geolda.media.schemas import UrlSignature
from geolda.media.signing import Audience, verify_signature
from geolda.models.commission import CommissionState
from geolda.models.media import MediaPurpose
from geolda.models.user import UserStatus
from geolda.pagination import PAGE_SIZE


@pytest.fixture
async def commission_with_image(create_commission, create_media, buyer):
    media = await create_media(buyer.id, purpose=MediaPurpose.COMMISSION)
    return await create_commission(ref_image_paths=[media.path])


async def list_commissions(client, **parameters):
    return (await client.get("/commissions", params=parameters)).json()


async def test_list_and_detail_sign_reference_image(seller_client, commission_with_image, settings):
    [item] = (await list_commissions(seller_client))["items"]
    detail = (await seller_client.get(f"/commissions/{commission_with_image.id}")).json()

    for image in (item["cover"], detail["refImages"][0]):
        query = UrlSignature(**httpx.URL(image["url"]).params)
        assert verify_signature(settings, image["path"], query) is Audience.USER


async def test_detail_for_unrelated_user_returns_404(unrelated_client, commission_with_image):
    response = await unrelated_client.get(f"/commissions/{commission_with_image.id}")

    assert response.status_code == 404


async def test_list_for_unrelated_user_is_empty(unrelated_client, create_commission):
    await create_commission()

    assert (await list_commissions(unrelated_client))["items"] == []


async def test_content_of_hidden_buyer_is_omitted(
    seller_client, commission_with_image, buyer, update_row
):
    await update_row(buyer, status=UserStatus.HIDDEN)

    [item] = (await list_commissions(seller_client))["items"]
    detail = (await seller_client.get(f"/commissions/{commission_with_image.id}")).json()

    assert (item["description"], item["cover"]) == (None, None)
    assert (detail["description"], detail["sizeNote"], detail["refImages"]) == (None, None, [])


@pytest.mark.parametrize(
    ("remaining_days", "expected_actions"), [(0, ["accept", "decline"]), (-1, ["decline"])]
)
async def test_accept_action_is_listed_until_deadline(
    seller_client, create_commission, remaining_days, expected_actions
):
    await create_commission(deadline=get_korean_date() + timedelta(days=remaining_days))

    [item] = (await list_commissions(seller_client))["items"]

    assert item["allowedActions"] == expected_actions


async def test_accepted_commission_is_listed_only_under_commissions(
    post_action, create_commission, buyer_client, seller_client
):
    await post_action(seller_client, await create_commission(), "accept", 320_000)

    [item] = (await list_commissions(buyer_client))["items"]

    assert (item["transactionState"], item["quotedPrice"]) == ("promised", 320_000)
    assert (await buyer_client.get("/transactions")).json()["items"] == []


async def test_pages_list_sent_commissions_before_newer_answered_ones(
    seller_client, create_commission
):
    sent_ids = [str((await create_commission()).id) for _ in range(PAGE_SIZE + 1)][::-1]
    declined_id = str((await create_commission(state=CommissionState.DECLINED)).id)

    first_page = await list_commissions(seller_client)
    second_page = await list_commissions(seller_client, cursor=first_page["nextCursor"])

    actual_ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert actual_ids == [*sent_ids, declined_id]


@pytest.mark.parametrize("row_count", [1, 6])
async def test_list_runs_two_statements_for_any_length(
    seller_client, create_commission, record_queries, row_count
):
    for _ in range(row_count):
        await create_commission()

    with record_queries() as statements:
        await list_commissions(seller_client)

    assert len(statements) == 2
