import unicodedata

import pytest

from geolda.models.media import MediaPurpose
from geolda.models.user import UserStatus


async def test_guest_cannot_read_the_account(guest_client):
    response = await guest_client.get("/me")

    assert (response.status_code, response.headers["WWW-Authenticate"]) == (401, "Bearer")


async def test_account_omits_the_password_hash(buyer_client):
    response = await buyer_client.get("/me")

    assert "password" not in response.text


async def test_update_stores_every_editable_field(buyer_client):
    changes = {
        "displayName": "New Door",
        "bio": "Oil\nInk",
        "region": "busan",
        "isArtist": True,
        "language": "en",
    }

    await buyer_client.patch("/me", json=changes)

    assert (await buyer_client.get("/me")).json().items() >= changes.items()


async def test_omitted_and_null_fields_keep_their_values(buyer_client):
    response = await buyer_client.patch("/me", json={"bio": "Oil", "region": None})

    assert (response.json()["displayName"], response.json()["region"]) == ("Blue Door", "seoul")


async def test_read_only_fields_are_ignored(buyer_client):
    expected = (await buyer_client.get("/me")).json()
    body = {"role": "moderator", "birthYear": 1990, "guardianConsent": True, "email": "a@b.com"}

    response = await buyer_client.patch("/me", json=body)

    assert response.json() == expected


async def test_name_of_20_syllables_in_nfd_is_stored_composed(buyer_client):
    body = {"displayName": unicodedata.normalize("NFD", "한" * 20)}

    response = await buyer_client.patch("/me", json=body)

    assert response.json()["displayName"] == "한" * 20


@pytest.mark.parametrize(
    ("field", "value"),
    [("displayName", "\u3164\u200d\u200d"), ("bio", "x" * 501), ("avatarPath", "../secret")],
    ids=["invisible name", "long bio", "malformed path"],
)
async def test_invalid_value_returns_422_naming_the_field(buyer_client, field, value):
    response = await buyer_client.patch("/me", json={field: value})

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, field)


async def test_own_avatar_upload_becomes_the_avatar(buyer_client, buyer, create_media):
    media = await create_media(buyer.id, purpose=MediaPurpose.AVATAR)

    response = await buyer_client.patch("/me", json={"avatarPath": media.path})

    assert response.json()["avatarUrl"] == f"/media/{media.path}/480.webp"


async def test_upload_of_another_user_is_refused_as_avatar(buyer_client, seller, create_media):
    media = await create_media(seller.id, purpose=MediaPurpose.AVATAR)

    response = await buyer_client.patch("/me", json={"avatarPath": media.path})

    assert response.json()["code"] == "imageUnavailable"


async def test_chat_image_is_refused_as_avatar(buyer_client, buyer, create_media):
    media = await create_media(buyer.id, purpose=MediaPurpose.CHAT)

    response = await buyer_client.patch("/me", json={"avatarPath": media.path})

    assert response.json()["code"] == "imageUnavailable"


@pytest.mark.parametrize(("body", "expected"), [({"avatarPath": None}, None), ({}, "a" * 32)])
async def test_only_an_explicit_null_removes_the_avatar(
    buyer_client, buyer, update_row, body, expected
):
    await update_row(buyer, avatar_path="a" * 32)

    response = await buyer_client.patch("/me", json=body)

    assert response.json()["avatarPath"] == expected


async def test_browse_only_user_cannot_edit_the_profile(create_client, browse_only_user):
    client = await create_client(browse_only_user)

    response = await client.patch("/me", json={"bio": "Crayons", "language": "en"})

    assert (response.status_code, response.json()["code"]) == (403, "browseOnly")


async def test_browse_only_user_can_change_the_language(create_client, browse_only_user):
    client = await create_client(browse_only_user)

    response = await client.patch("/me", json={"language": "en"})

    assert response.json()["language"] == "en"


async def test_hidden_user_cannot_edit_the_profile(buyer_client, buyer, update_row):
    await update_row(buyer, status=UserStatus.HIDDEN)

    response = await buyer_client.patch("/me", json={"bio": "Oil"})

    assert (response.status_code, response.json()["code"]) == (403, "accountHidden")
