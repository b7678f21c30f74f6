from io import BytesIO

import pytest
from PIL import ExifTags, Image, PngImagePlugin

from geolda.media.decoding import decode_image
from tests.media.sample_images import create_display_p3_profile, create_solid_file, encode_sample

RED = (255, 0, 0)
WHITE = (255, 255, 255)
MID_GRAY = (128, 128, 128)

# What a camera does to an upright picture when it records each orientation.
TRANSPOSITIONS_BY_ORIENTATION = {
    1: [],
    2: [Image.Transpose.FLIP_LEFT_RIGHT],
    3: [Image.Transpose.ROTATE_180],
    4: [Image.Transpose.FLIP_TOP_BOTTOM],
    5: [Image.Transpose.TRANSPOSE],
    6: [Image.Transpose.ROTATE_90],
    7: [Image.Transpose.TRANSVERSE],
    8: [Image.Transpose.ROTATE_270],
}


def assert_corner_color(content, expected_color):
    actual_color = decode_image(BytesIO(content), 32).getpixel((2, 2))
    assert actual_color == pytest.approx(expected_color, abs=4)


def create_oriented_file(orientation, image_format="JPEG"):
    """Upright, the picture is 96 x 64 with a red top left corner."""
    image = Image.new("RGB", (96, 64), "blue")
    image.paste(RED, (0, 0, 32, 32))
    for transposition in TRANSPOSITIONS_BY_ORIENTATION[orientation]:
        image = image.transpose(transposition)
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    return encode_sample(image, image_format, exif=exif)


@pytest.mark.parametrize("orientation", range(1, 9))
def test_exif_orientation_gives_upright_pixels(orientation):
    assert_corner_color(create_oriented_file(orientation), RED)


@pytest.mark.parametrize("orientation", range(1, 9))
async def test_exif_orientation_gives_upright_stored_size(upload_file, orientation):
    image = (await upload_file(create_oriented_file(orientation))).json()

    assert (image["width"], image["height"]) == (96, 64)


@pytest.mark.parametrize("image_format", ["PNG", "WEBP"])
def test_exif_orientation_of_png_and_webp_is_applied(image_format):
    assert_corner_color(create_oriented_file(6, image_format), RED)


def test_malformed_exif_is_ignored():
    assert_corner_color(create_solid_file(RED, exif=b"Exif\0\0malformed", dpi=(72, 72)), RED)


@pytest.mark.parametrize(
    ("mode", "image_format"), [("RGB", "JPEG"), ("RGBA", "PNG"), ("P", "PNG"), ("RGB", "WEBP")]
)
def test_display_p3_color_is_converted_to_srgb(mode, image_format):
    profile = create_display_p3_profile()
    content = create_solid_file((200, 80, 60), mode, image_format, icc_profile=profile)

    assert_corner_color(content, (216, 69, 50))


def test_malformed_color_profile_is_ignored():
    assert_corner_color(create_solid_file(RED, icc_profile=b"malformed"), RED)


def test_rgb_profile_of_grayscale_image_is_ignored():
    content = create_solid_file(128, "L", icc_profile=create_display_p3_profile())

    assert_corner_color(content, MID_GRAY)


def test_cmyk_jpeg_is_not_inverted():
    assert_corner_color(create_solid_file((0, 255, 255, 0), "CMYK"), RED)


def test_16_bit_grayscale_is_scaled_instead_of_clipped():
    assert_corner_color(create_solid_file(0x8080, "I;16", "PNG"), MID_GRAY)


def test_bilevel_scan_is_decoded():
    assert_corner_color(create_solid_file(1, "1", "PNG"), WHITE)


def test_linear_gamma_png_is_converted_to_display_gamma():
    chunks = PngImagePlugin.PngInfo()
    chunks.add(b"gAMA", (100_000).to_bytes(4))

    assert_corner_color(create_solid_file(56, "L", "PNG", pnginfo=chunks), MID_GRAY)


@pytest.mark.parametrize(
    ("color", "mode", "image_format", "options"),
    [
        ((0, 0, 0, 0), "RGBA", "PNG", {}),
        ((0, 0, 0, 0), "RGBA", "WEBP", {}),
        ((0, 0), "LA", "PNG", {}),
        (RED, "P", "PNG", {"transparency": 0}),
        (RED, "RGB", "PNG", {"transparency": RED}),
        (0x8080, "I;16", "PNG", {"transparency": 0x8080}),
    ],
)
def test_transparent_pixels_become_white(color, mode, image_format, options):
    assert_corner_color(create_solid_file(color, mode, image_format, **options), WHITE)


@pytest.mark.parametrize("image_format", ["MPO", "PNG", "WEBP"])
def test_multi_frame_file_gives_first_frame(image_format):
    frames = [Image.new("RGB", (64, 48), "blue")]
    content = create_solid_file(RED, "RGB", image_format, save_all=True, append_images=frames)

    assert_corner_color(content, RED)
