from typing import Annotated, Literal

from pydantic import Field, computed_field

from geolda.schemas import ApiModel

FULL_FILE_NAME = "2048.jpg"
MEDIUM_FILE_NAME = "1080.webp"
THUMBNAIL_FILE_NAME = "480.webp"

MediaPath = Annotated[str, Field(pattern="^[0-9a-f]{32}$")]
MediaFileName = Literal["2048.jpg", "1080.webp", "480.webp"]


class UrlSignature(ApiModel):
    """The query parameters of a signed URL. A public image needs none."""

    expires: Annotated[int, Field(ge=0, lt=2**40)] = 0
    signature: Annotated[str, Field(pattern="^[0-9a-f]{0,64}$")] = ""


def build_media_url(path: str, file_name: str, query_string: str = "") -> str:
    return f"/media/{path}/{file_name}{query_string}"


class StoredImage(ApiModel):
    """An uploaded image in three sizes. The URLs are relative to the API's base URL."""

    path: str
    width: int
    height: int
    placeholder_color: str
    # Set by sign_image() for an image that is not public.
    query_string: Annotated[str, Field(exclude=True)] = ""

    @computed_field
    def url(self) -> str:
        return build_media_url(self.path, FULL_FILE_NAME, self.query_string)

    @computed_field
    def medium_url(self) -> str:
        return build_media_url(self.path, MEDIUM_FILE_NAME, self.query_string)

    @computed_field
    def thumbnail_url(self) -> str:
        return build_media_url(self.path, THUMBNAIL_FILE_NAME, self.query_string)
