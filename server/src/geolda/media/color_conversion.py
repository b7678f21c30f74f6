"""Converts any pixel format and color space to the sRGB pixels that a photo viewer shows."""

from contextlib import suppress
from io import BytesIO

from PIL import Image, ImageCms

SRGB_PROFILE = ImageCms.createProfile("sRGB")
DISPLAY_GAMMA = 2.2
LEVELS_PER_8_BIT_LEVEL = 257


def reduce_to_8_bits(image: Image.Image) -> Image.Image:
    """Image.convert() would clip 16-bit gray levels to 255 instead of scaling them."""
    reduced = image.point(lambda level: level / LEVELS_PER_8_BIT_LEVEL).convert("L")
    if "transparency" in image.info:
        reduced.info["transparency"] = image.info["transparency"] // LEVELS_PER_8_BIT_LEVEL
    return reduced


def normalize_mode(image: Image.Image) -> Image.Image:
    """Return `image` in a mode that resamples smoothly: L, LA, RGB, RGBA or CMYK."""
    if image.mode == "CMYK":
        return image
    if image.mode == "I;16":
        image = reduce_to_8_bits(image)
    opaque_mode = "L" if image.mode in ("1", "L", "LA") else "RGB"
    mode = f"{opaque_mode}A" if image.has_transparency_data else opaque_mode
    return image if image.mode == mode else image.convert(mode)


def flatten_on_white(image: Image.Image) -> Image.Image:
    background = Image.new(image.mode.removesuffix("A"), image.size, "white")
    background.paste(image, mask=image.getchannel("A"))
    return background


def apply_png_gamma(image: Image.Image, gamma: float) -> Image.Image:
    exponent = 1 / (gamma * DISPLAY_GAMMA)
    return image.point(lambda level: 255 * (level / 255) ** exponent)


def convert_to_srgb(image: Image.Image) -> Image.Image:
    """`image` is a result of normalize_mode()."""
    metadata = image.info
    if image.mode in ("LA", "RGBA"):
        image = flatten_on_white(image)
    if profile := metadata.get("icc_profile"):
        # Viewers ignore a profile that is malformed or is for another color model.
        with suppress(ImageCms.PyCMSError):
            transform = ImageCms.buildTransform(BytesIO(profile), SRGB_PROFILE, image.mode, "RGB")
            return transform.apply(image)
    elif metadata.get("gamma") and "srgb" not in metadata:
        image = apply_png_gamma(image, metadata["gamma"])
    return image.convert("RGB")
