"""Expiring signed URLs, the only way to fetch a private or hidden image."""

import hmac

from geolda.clock import get_current_time
from geolda.media.schemas import StoredImage
from geolda.settings import Settings

EXPIRY_STEP_SECONDS = 3600


def compute_signature(settings: Settings, path: str, expires: int) -> str:
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.digest(key, f"media:{path}:{expires}".encode(), "sha256").hex()


def sign_image(settings: Settings, image: StoredImage) -> StoredImage:
    """Return `image` with URLs that last one to two hours and stay identical within an hour."""
    current_step = int(get_current_time().timestamp()) // EXPIRY_STEP_SECONDS
    expires = (current_step + 2) * EXPIRY_STEP_SECONDS
    signature = compute_signature(settings, image.path, expires)
    return image.model_copy(update={"query_string": f"?expires={expires}&signature={signature}"})


def is_signature_valid(settings: Settings, path: str, expires: int, signature: str) -> bool:
    expected_signature = compute_signature(settings, path, expires)
    return (
        hmac.compare_digest(signature.encode(), expected_signature.encode())
        and expires > get_current_time().timestamp()
    )
