"""Client for Expo's push API."""

from collections.abc import Sequence
from typing import Any, Literal, Protocol

import httpx
from pydantic import BaseModel

from geolda.schemas import ApiModel

EXPO_PUSH_API_URL = "https://exp.host/--/api/v2/push"
REQUEST_TIMEOUT_SECONDS = 15


class PushMessage(ApiModel):
    to: str
    title: str
    body: str
    data: dict[str, str]
    channel_id: str
    sound: Literal["default"] = "default"
    priority: Literal["high"] = "high"


class PushErrorDetails(BaseModel):
    error: str | None = None


class PushResult(BaseModel):
    """A ticket or a receipt. Only a successful ticket has an `id`."""

    status: Literal["ok", "error"]
    id: str | None = None
    details: PushErrorDetails | None = None

    @property
    def error_name(self) -> str | None:
        return self.details.error if self.details else None


class PushSender(Protocol):
    async def send_messages(self, messages: Sequence[PushMessage]) -> list[PushResult]: ...

    async def fetch_receipts(self, ticket_ids: Sequence[str]) -> dict[str, PushResult]: ...


class ExpoPushSender:
    def __init__(self, api_url: str) -> None:
        self._client = httpx.AsyncClient(base_url=api_url, timeout=REQUEST_TIMEOUT_SECONDS)

    async def send_messages(self, messages: Sequence[PushMessage]) -> list[PushResult]:
        tickets = await self._post_json("/send", [message.model_dump() for message in messages])
        return [PushResult.model_validate(ticket) for ticket in tickets]

    async def fetch_receipts(self, ticket_ids: Sequence[str]) -> dict[str, PushResult]:
        receipts = await self._post_json("/getReceipts", {"ids": list(ticket_ids)})
        return {key: PushResult.model_validate(receipt) for key, receipt in receipts.items()}

    async def _post_json(self, path: str, body: object) -> Any:
        response = await self._client.post(path, json=body)
        return response.raise_for_status().json()["data"]
