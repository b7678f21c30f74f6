import json
from dataclasses import dataclass, field
from typing import Any

import httpx

from dev.databases import SERVER_DIRECTORY
from geolda.database import Database
from geolda.settings import Settings

DEV_DIRECTORY = SERVER_DIRECTORY.parent / "dev"
ARTWORK_DIRECTORY = DEV_DIRECTORY / "artworks"
PASSWORD: str = json.loads((DEV_DIRECTORY / "logins.json").read_text())["password"]


@dataclass
class SeedContext:
    """Users are keyed by the local part of their email, and works by their file's stem."""

    client: httpx.AsyncClient
    database: Database
    settings: Settings
    access_tokens: dict[str, str] = field(default_factory=dict)
    user_ids: dict[str, str] = field(default_factory=dict)
    works: dict[str, dict[str, Any]] = field(default_factory=dict)

    async def call_api(self, user_key: str, route: str, body: object = None, **options: Any) -> Any:
        """Call a route such as "POST /works" as a seeded user and return the JSON response."""
        method, path = route.split()
        headers = {"Authorization": f"Bearer {self.access_tokens[user_key]}"}
        response = await self.client.request(method, path, json=body, headers=headers, **options)
        if response.is_error:
            raise RuntimeError(f"{route} as {user_key} returned {response.text}")
        return response.json() if response.content else None

    async def upload_image(self, user_key: str, content: bytes, purpose: str) -> str:
        image = await self.call_api(
            user_key, "POST /media", files={"file": content}, data={"purpose": purpose}
        )
        return str(image["path"])


def read_artwork(work_key: str) -> bytes:
    return (ARTWORK_DIRECTORY / f"{work_key}.jpg").read_bytes()
