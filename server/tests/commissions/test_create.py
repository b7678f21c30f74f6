import pytest

from geolda.clock import get_korean_date
from geolda.models.block import Block
from geolda.models.media import MediaPurpose
from geolda.models.notification import NotificationType
from geolda.models.user import UserStatus


@pytest.fixture
def send_commission(buyer_client, seller):
    async def send_commission(client=buyer_client, **fields):
        body = {
            "artistId": str(seller.id),
            "subjectType": "object",
            "description": "A moon jar",
            "sizeNote": "40 × 30 cm",
            "budget": 300_000,
            "deadline": get_korean_date().isoformat(),
        }
        return await client.post("/commissions", json=body | fields)

    return send_commission


async def test_valid_commission_is_created_as_sent(send_commission):
    response = await send_commission()

    assert response.status_code == 201
    assert response.json()["state"] == "sent"


async def test_commission_notifies_artist(send_commission, seller, fetch_notification_types):
    await send_commission()

    assert await fetch_notification_types(seller) == [NotificationType.COMMISSION_RECEIVED]


async def test_repeated_client_id_returns_first_commission(send_commission):
    first_response = await send_commission(clientId="commission-1")

    response = await send_commission(clientId="commission-1")

    assert response.json()["id"] == first_response.json()["id"]


async def test_repeated_client_id_notifies_artist_once(
    send_commission, seller, fetch_notification_types
):
    await send_commission(clientId="commission-1")

    await send_commission(clientId="commission-1")

    assert await fetch_notification_types(seller) == [NotificationType.COMMISSION_RECEIVED]


async def test_reference_images_keep_order_without_duplicates(send_commission, create_media, buyer):
    paths = [(await create_media(buyer.id, purpose=MediaPurpose.COMMISSION)).path for _ in range(3)]

    response = await send_commission(refImagePaths=[*paths, paths[0]])

    assert response.json()["refImagePaths"] == paths


async def test_reference_image_of_other_user_is_refused(send_commission, create_media, seller):
    media = await create_media(seller.id, purpose=MediaPurpose.COMMISSION)

    assert (await send_commission(refImagePaths=[media.path])).json()["code"] == "imageUnavailable"


async def test_public_image_as_reference_is_refused(send_commission, create_media, buyer):
    media = await create_media(buyer.id, purpose=MediaPurpose.WORK)

    assert (await send_commission(refImagePaths=[media.path])).json()["code"] == "imageUnavailable"


@pytest.mark.parametrize(
    "fields",
    [
        {"subjectType": "landscape"},
        {"description": " \n"},
        {"description": "a" * 1001},
        {"refImagePaths": [f"{index:032x}" for index in range(6)]},
        {"sizeNote": ""},
        {"sizeNote": "a" * 101},
        {"budget": 999},
        {"budget": 100_000_001},
        {"deadline": "2020-01-01"},
    ],
)
async def test_invalid_field_is_named_in_error(send_commission, fields):
    response = await send_commission(**fields)

    assert [error["field"] for error in response.json()["fields"]] == list(fields)


async def test_commission_to_self_is_refused(send_commission, seller_client):
    assert (await send_commission(seller_client)).json()["code"] == "selfAction"


async def test_commission_by_blocked_buyer_is_refused(send_commission, insert_row, buyer, seller):
    await insert_row(Block(blocker_id=seller.id, blocked_id=buyer.id))

    assert (await send_commission()).json()["code"] == "blocked"


async def test_commission_by_browse_only_user_is_refused(
    send_commission, create_client, browse_only_user
):
    response = await send_commission(await create_client(browse_only_user))

    assert response.json()["code"] == "browseOnly"


async def test_commission_to_hidden_artist_is_refused(send_commission, seller, update_row):
    await update_row(seller, status=UserStatus.HIDDEN)

    assert (await send_commission()).json()["code"] == "userUnavailable"
