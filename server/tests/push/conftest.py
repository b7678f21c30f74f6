import json
import threading
from http.server import BaseHTTPRequestHandler, HTTPServer
from uuid import uuid4

import pytest

from geolda.models.notification import Notification, NotificationType
from geolda.push.jobs import send_due_pushes
from geolda.push.sender import ExpoPushSender


class FakeExpoHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        if self.path == "/send":
            self.server.send_requests.append(body)
            data = [self.server.ticket or {"status": "ok", "id": str(uuid4())} for _ in body]
        else:
            self.server.receipt_requests.append(body["ids"])
            data = dict.fromkeys(body["ids"], self.server.receipt)
        if self.server.status_code is None:
            return
        self.send_response(self.server.status_code)
        self.end_headers()
        self.wfile.write(json.dumps({"data": data}).encode())


class FakeExpoServer(HTTPServer):
    """Expo's push API on loopback. status_code=None drops the connection without a response."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), FakeExpoHandler)
        self.status_code = 200
        self.ticket = None
        self.receipt = {"status": "ok"}
        self.send_requests = []
        self.receipt_requests = []

    def list_messages(self):
        return [message for request in self.send_requests for message in request]


@pytest.fixture
def expo_server():
    with FakeExpoServer() as server:
        threading.Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.shutdown()


@pytest.fixture
def push_sender(expo_server):
    return ExpoPushSender(f"http://127.0.0.1:{expo_server.server_port}")


@pytest.fixture
def run_push_job(database, push_sender):
    return lambda: send_due_pushes(database, push_sender)


@pytest.fixture
async def device_token(buyer_client):
    token = "ExponentPushToken[device-1]"
    (await buyer_client.put("/me/push-token", json={"token": token})).raise_for_status()
    return token


@pytest.fixture
def notify_buyer(insert_row, buyer, device_token):
    async def notify_buyer(notification_type=NotificationType.OUTBID, **values):
        return await insert_row(Notification(user_id=buyer.id, type=notification_type, **values))

    return notify_buyer
