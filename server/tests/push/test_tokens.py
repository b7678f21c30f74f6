from sqlalchemy import select

from geolda.clock import get_current_time
from geolda.models.push_token import PushToken
from geolda.push.receipts import RECEIPT_DELAY, check_push_receipts

UNREGISTERED_RESULT = {"status": "error", "details": {"error": "DeviceNotRegistered"}}


async def test_token_registered_by_next_account_stops_previous_pushes(
    seller_client, device_token, notify_buyer, run_push_job, expo_server
):
    await seller_client.put("/me/push-token", json={"token": device_token})
    await notify_buyer()

    await run_push_job()

    assert expo_server.list_messages() == []


async def test_new_token_replaces_same_devices_token(buyer_client, device_token, fetch_rows):
    await buyer_client.put("/me/push-token", json={"token": "ExponentPushToken[renewed]"})

    assert await fetch_rows(select(PushToken.token)) == ["ExponentPushToken[renewed]"]


async def test_sign_out_deletes_token(guest_client, fetch_rows):
    account = {
        "email": "a@example.com",
        "password": "long enough",
        "displayName": "Blue Door",
        "region": "seoul",
    }
    tokens = (await guest_client.post("/auth/signup", json=account)).json()
    registration = await guest_client.put(
        "/me/push-token",
        json={"token": "ExponentPushToken[device-2]"},
        headers={"Authorization": f"Bearer {tokens['accessToken']}"},
    )
    registration.raise_for_status()

    await guest_client.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})

    assert await fetch_rows(select(PushToken)) == []


async def test_guest_device_can_unregister_its_token(guest_client, device_token, fetch_rows):
    await guest_client.post("/push-tokens/unregister", json={"token": device_token})

    assert await fetch_rows(select(PushToken)) == []


async def test_malformed_token_returns_422(buyer_client):
    response = await buyer_client.put("/me/push-token", json={"token": "device-1"})

    assert response.status_code == 422


async def test_unregistered_ticket_deletes_token(
    notify_buyer, run_push_job, expo_server, fetch_rows
):
    await notify_buyer()
    expo_server.ticket = UNREGISTERED_RESULT

    await run_push_job()

    assert await fetch_rows(select(PushToken)) == []


async def test_unregistered_receipt_deletes_token(
    database, push_sender, notify_buyer, run_push_job, expo_server, fetch_rows, time_machine
):
    await notify_buyer()
    await run_push_job()
    expo_server.receipt = UNREGISTERED_RESULT

    time_machine.move_to(get_current_time() + RECEIPT_DELAY)
    await check_push_receipts(database, push_sender)

    assert await fetch_rows(select(PushToken)) == []


async def test_receipt_is_not_fetched_before_delay(
    database, push_sender, notify_buyer, run_push_job, expo_server
):
    await notify_buyer()
    await run_push_job()

    await check_push_receipts(database, push_sender)

    assert expo_server.receipt_requests == []
