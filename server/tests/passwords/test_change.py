from geolda.models.user import UserStatus

BODY = {"currentPassword": "old password", "newPassword": "new password"}


async def test_change_replaces_the_password(buyer_client, can_sign_in):
    await buyer_client.put("/me/password", json=BODY)

    assert await can_sign_in("new password")
    assert not await can_sign_in("old password")


async def test_wrong_current_password_returns_403_and_changes_nothing(buyer_client, can_sign_in):
    response = await buyer_client.put("/me/password", json=BODY | {"currentPassword": "wrong"})

    assert (response.status_code, response.json()["code"]) == (403, "wrongPassword")
    assert await can_sign_in("old password")


async def test_too_short_new_password_returns_422(buyer_client):
    response = await buyer_client.put("/me/password", json=BODY | {"newPassword": "short"})

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, "newPassword")


async def test_change_keeps_the_calling_device_signed_in(buyer_client):
    await buyer_client.put("/me/password", json=BODY)

    assert (await buyer_client.get("/me")).status_code == 200


async def test_change_revokes_other_devices(buyer_client, buyer, create_client):
    other_device_client = await create_client(buyer)

    await buyer_client.put("/me/password", json=BODY)

    assert (await other_device_client.get("/me")).status_code == 401


async def test_change_keeps_other_users_signed_in(buyer_client, seller_client):
    await buyer_client.put("/me/password", json=BODY)

    assert (await seller_client.get("/me")).status_code == 200


async def test_change_invalidates_a_pending_reset_code(buyer_client, request_code, reset_password):
    code = await request_code()

    await buyer_client.put("/me/password", json=BODY)

    assert (await reset_password(code)).status_code == 400


async def test_hidden_user_can_change_the_password(buyer_client, buyer, update_row):
    await update_row(buyer, status=UserStatus.HIDDEN)

    assert (await buyer_client.put("/me/password", json=BODY)).status_code == 204


async def test_guest_cannot_change_a_password(guest_client):
    assert (await guest_client.put("/me/password", json=BODY)).status_code == 401
