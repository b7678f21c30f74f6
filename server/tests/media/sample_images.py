"""Builds the image files that the tests upload."""

import struct
import zlib
from io import BytesIO

from PIL import ExifTags, Image

# The D50-adapted white point and primaries of Display P3.
DISPLAY_P3_XYZ_TAGS = {
    b"wtpt": (0.9642, 1.0, 0.8249),
    b"rXYZ": (0.5151, 0.2412, -0.0011),
    b"gXYZ": (0.2920, 0.6922, 0.0419),
    b"bXYZ": (0.1571, 0.0666, 0.7841),
}
SRGB_CURVE_PARAMETERS = (2.4, 1 / 1.055, 0.055 / 1.055, 1 / 12.92, 0.04045)


def encode_sample(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_solid_file(color="blue", mode="RGB", image_format="JPEG", size=(64, 48), **options):
    return encode_sample(Image.new(mode, size, color), image_format, **options)


def create_jpeg_with_metadata():
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (37.0, 33.0, 59.0)}
    profile = create_display_p3_profile()
    return create_solid_file(exif=exif, comment="private", xmp=b"private", icc_profile=profile)


def create_png_with_declared_size(width, height):
    """The pixel data does not match the header, so only a header check gives the right error."""
    content = create_solid_file(image_format="PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + header + struct.pack(">I", zlib.crc32(header)) + content[33:]


def pack_fixed_point(values):
    return b"".join(struct.pack(">i", round(value * 65536)) for value in values)


def create_display_p3_profile():
    curve = struct.pack(">4s4xH2x", b"para", 3) + pack_fixed_point(SRGB_CURVE_PARAMETERS)
    tags = dict.fromkeys((b"rTRC", b"gTRC", b"bTRC"), curve)
    for signature, xyz in DISPLAY_P3_XYZ_TAGS.items():
        tags[signature] = struct.pack(">4s4x", b"XYZ ") + pack_fixed_point(xyz)
    tag_table = struct.pack(">I", len(tags))
    offset = 132 + 12 * len(tags)
    for signature, content in tags.items():
        tag_table += struct.pack(">4sII", signature, offset, len(content))
        offset += len(content)
    header = struct.pack(">I4xB3x12s12x4s88x", offset, 4, b"mntrRGB XYZ ", b"acsp")
    return header + tag_table + b"".join(tags.values())
