"""Expiring signed URLs, the only way to fetch a private or hidden image."""

import hmac
from enum import StrEnum

from geolda.clock import get_current_time
from geolda.media.schemas import StoredImage, UrlSignature
from geolda.settings import Settings

EXPIRY_STEP_SECONDS = 3600


class Audience(StrEnum):
    USER = "user"
    # Also valid while the image or its owner is hidden.
    MODERATOR = "moderator"


def compute_signature(settings: Settings, path: str, expires: int, audience: Audience) -> str:
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.digest(key, f"media:{audience}:{path}:{expires}".encode(), "sha256").hex()


def sign_image(
    settings: Settings, image: StoredImage, audience: Audience = Audience.USER
) -> StoredImage:
    """Return `image` with URLs that last one to two hours and stay identical within an hour."""
    current_step = int(get_current_time().timestamp()) // EXPIRY_STEP_SECONDS
    expires = (current_step + 2) * EXPIRY_STEP_SECONDS
    signature = compute_signature(settings, image.path, expires, audience)
    return image.model_copy(update={"query_string": f"?expires={expires}&signature={signature}"})


def verify_signature(settings: Settings, path: str, url_signature: UrlSignature) -> Audience | None:
    """Return the URL's audience, or None if its signature is missing, wrong or expired."""
    if url_signature.expires <= get_current_time().timestamp():
        return None
    for audience in Audience:
        expected_signature = compute_signature(settings, path, url_signature.expires, audience)
        if hmac.compare_digest(url_signature.signature.encode(), expected_signature.encode()):
            return audience
    return None
