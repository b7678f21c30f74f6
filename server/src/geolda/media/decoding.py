"""Turns an uploaded file into upright sRGB pixels, or refuses it with the cause."""

import struct
from typing import BinaryIO

from PIL import ExifTags, Image, ImageOps, UnidentifiedImageError

from geolda.errors import ApiError, ErrorCode
from geolda.media.color_conversion import convert_to_srgb, normalize_mode

# Pillow's JPEG reader also opens MPO, the multi-picture JPEG of phone cameras.
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAXIMUM_PIXEL_COUNT = 50_000_000
UPRIGHT_ORIENTATION = 1
# Pillow has no common exception class for malformed data.
MALFORMED_DATA_ERRORS = (OSError, SyntaxError, ValueError, TypeError, EOFError, struct.error)


def open_image(file: BinaryIO) -> Image.Image:
    """Read only the header, so that an oversized image is refused before it is decoded."""
    image = Image.open(file, formats=ACCEPTED_FORMATS)
    if image.width * image.height > MAXIMUM_PIXEL_COUNT:
        raise Image.DecompressionBombError(f"size={image.size}")
    return image


def read_orientation(image: Image.Image) -> int:
    try:
        return int(image.getexif().get(ExifTags.Base.Orientation, UPRIGHT_ORIENTATION))
    except MALFORMED_DATA_ERRORS:
        # Viewers show a photo whose EXIF block is malformed.
        return UPRIGHT_ORIENTATION


def get_downscaled_size(image: Image.Image, long_edge: int) -> tuple[int, int]:
    """Image.thumbnail() can round the short edge of a very narrow image to 0."""
    scale = min(1, long_edge / max(image.size))
    return max(1, round(image.width * scale)), max(1, round(image.height * scale))


def downscale_image(image: Image.Image, long_edge: int) -> Image.Image:
    size = get_downscaled_size(image, long_edge)
    return image.resize(size, Image.Resampling.LANCZOS, reducing_gap=2)


def render_image(source: Image.Image, long_edge: int) -> Image.Image:
    # Makes the JPEG decoder skip the resolution that is not needed.
    source.draft(None, get_downscaled_size(source, long_edge))
    image = convert_to_srgb(downscale_image(normalize_mode(source), long_edge))
    # exif_transpose() re-serializes EXIF and fails on a malformed tag, so it gets only this one.
    image.info = {}
    image.getexif()[ExifTags.Base.Orientation] = read_orientation(source)
    return ImageOps.exif_transpose(image)


def decode_image(file: BinaryIO, long_edge: int) -> Image.Image:
    """Return the first frame without metadata, at most `long_edge` pixels on its long edge."""
    try:
        return render_image(open_image(file), long_edge)
    except UnidentifiedImageError as error:
        message = "file is not a JPEG, PNG or WebP image"
        raise ApiError(ErrorCode.UNSUPPORTED_IMAGE_FORMAT, message) from error
    except Image.DecompressionBombError as error:
        message = f"image has more than maximum_pixel_count={MAXIMUM_PIXEL_COUNT} pixels"
        raise ApiError(ErrorCode.IMAGE_TOO_MANY_PIXELS, message) from error
    except MALFORMED_DATA_ERRORS as error:
        message = f"image data is truncated or corrupt: {error}"
        raise ApiError(ErrorCode.CORRUPT_IMAGE, message) from error
