from io import BytesIO

import pytest
from PIL import Image

from dev.seed.context import read_artwork
from geolda.media.main_colors import compute_main_colors
from geolda.media.processing import process_image

SAMPLE_BY_COLOR = {
    "red": "#d32f2f",
    "orange": "#f57c00",
    "yellow": "#fdd835",
    "green": "#388e3c",
    "blue": "#1976d2",
    "purple": "#7b1fa2",
    "pink": "#f48fb1",
    "brown": "#6d4c41",
    "beige": "#e8d9bd",
    "white": "#fafafa",
    "gray": "#9e9e9e",
    "black": "#151515",
}


def create_striped_image(colors):
    image = Image.new("RGB", (10 * len(colors), 10))
    for index, color in enumerate(colors):
        image.paste(color, (10 * index, 0, 10 * index + 10, 10))
    return image


@pytest.mark.parametrize(("expected_color", "sample"), SAMPLE_BY_COLOR.items())
def test_solid_image_has_only_its_color(expected_color, sample):
    assert compute_main_colors(create_striped_image([sample])) == [expected_color]


def test_image_with_every_color_has_one_to_three_main_colors():
    assert 1 <= len(compute_main_colors(create_striped_image(SAMPLE_BY_COLOR.values()))) <= 3


def test_small_accent_is_not_a_main_color():
    assert compute_main_colors(create_striped_image(["red", *["blue"] * 19])) == ["blue"]


def test_drawing_on_white_paper_lists_its_ink_first():
    image = create_striped_image(["white", "red", "white"])

    assert compute_main_colors(image) == ["red", "white"]


@pytest.mark.parametrize(
    ("work_key", "expected_color"),
    [
        ("hyeopjae_surf", "blue"),
        ("moon_over_reeds", "blue"),
        ("canola_in_april", "yellow"),
        ("barley_wind", "green"),
        ("violet_hour", "purple"),
    ],
)
def test_sample_work_has_expected_color(work_key, expected_color):
    assert expected_color in process_image(BytesIO(read_artwork(work_key))).colors


def test_monochrome_photograph_has_only_neutral_colors():
    colors = process_image(BytesIO(read_artwork("still_tide"))).colors

    assert set(colors) <= {"white", "gray", "black"}
