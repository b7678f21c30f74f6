"""The CPU-bound part of an upload."""

from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import Image

from geolda.media.decoding import decode_image, downscale_image
from geolda.media.main_colors import compute_main_colors, compute_placeholder_color
from geolda.media.schemas import FULL_FILE_NAME, MEDIUM_FILE_NAME, THUMBNAIL_FILE_NAME
from geolda.models.media import Color

FULL_LONG_EDGE = 2048
MEDIUM_LONG_EDGE = 1080
THUMBNAIL_LONG_EDGE = 480


@dataclass(frozen=True)
class ProcessedImage:
    width: int
    height: int
    placeholder_color: str
    colors: list[Color]
    content_by_file_name: dict[str, bytes]


def encode_image(image: Image.Image, image_format: str, **options: int) -> bytes:
    output = BytesIO()
    image.save(output, image_format, quality=85, **options)
    return output.getvalue()


def process_image(file: BinaryIO) -> ProcessedImage:
    full = decode_image(file, FULL_LONG_EDGE)
    medium = downscale_image(full, MEDIUM_LONG_EDGE)
    thumbnail = downscale_image(medium, THUMBNAIL_LONG_EDGE)
    return ProcessedImage(
        width=full.width,
        height=full.height,
        placeholder_color=compute_placeholder_color(thumbnail),
        colors=compute_main_colors(thumbnail),
        content_by_file_name={
            FULL_FILE_NAME: encode_image(full, "JPEG"),
            MEDIUM_FILE_NAME: encode_image(medium, "WEBP", method=2),
            THUMBNAIL_FILE_NAME: encode_image(thumbnail, "WEBP", method=2),
        },
    )
