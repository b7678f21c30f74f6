"""Names the colors that a person would use to describe an image."""

from collections import Counter

from PIL import Image, ImageOps

from geolda.models.media import Color

SAMPLE_SIZE = (40, 40)
MAXIMUM_COLOR_COUNT = 3
MINIMUM_COLOR_SHARE = 0.12
# Paper, walls and backdrops are neutral, so a chromatic pixel says more about the work.
NEUTRAL_COLORS = (Color.BEIGE, Color.WHITE, Color.GRAY, Color.BLACK)
CHROMATIC_PIXEL_WEIGHT = 3


def classify_neutral(value: float) -> Color:
    if value < 0.22:
        return Color.BLACK
    return Color.GRAY if value < 0.8 else Color.WHITE


def classify_red_hue(saturation: float, value: float) -> Color:
    if saturation >= 0.55:
        return Color.RED
    return Color.PINK if value >= 0.6 else Color.BROWN


def classify_warm_hue(hue: float, saturation: float, value: float) -> Color:
    if saturation < 0.38 and value >= 0.5:
        return Color.BEIGE
    if value < 0.72:
        return Color.BROWN if hue < 52 else Color.GREEN
    return Color.ORANGE if hue < 38 else Color.YELLOW


def classify_color(hue: float, saturation: float, value: float) -> Color:
    """`hue` is in degrees; `saturation` and `value` run from 0 to 1."""
    if saturation < 0.12 or saturation * value < 0.08:
        return classify_neutral(value)
    if hue < 13 or hue >= 345:
        return classify_red_hue(saturation, value)
    if hue < 66:
        return classify_warm_hue(hue, saturation, value)
    if hue < 175:
        return Color.GREEN
    if hue < 250:
        return Color.BLUE
    return Color.PURPLE if hue < 310 or value < 0.6 else Color.PINK


def compute_color_weights(image: Image.Image) -> Counter[Color]:
    # Nearest-neighbor sampling, because blending adjacent strokes would invent colors.
    samples = image.resize(SAMPLE_SIZE, Image.Resampling.NEAREST).convert("HSV")
    weights: Counter[Color] = Counter()
    for hue, saturation, value in zip(*(band.tobytes() for band in samples.split()), strict=True):
        color = classify_color(hue / 255 * 360, saturation / 255, value / 255)
        weights[color] += 1 if color in NEUTRAL_COLORS else CHROMATIC_PIXEL_WEIGHT
    return weights


def compute_main_colors(image: Image.Image) -> list[Color]:
    """Return one to three colors of an RGB image, the most prominent first."""
    # The center counts twice, because the edges of an object's photo show only its backdrop.
    center = ImageOps.crop(image, (image.width // 5, image.height // 5))
    weights = compute_color_weights(image) + compute_color_weights(center)
    minimum_weight = min(weights.total() * MINIMUM_COLOR_SHARE, max(weights.values()))
    ranking = weights.most_common(MAXIMUM_COLOR_COUNT)
    return [color for color, weight in ranking if weight >= minimum_weight]


def compute_placeholder_color(image: Image.Image) -> str:
    """Return the mean color of an RGB image as #rrggbb."""
    return f"#{image.resize((1, 1), Image.Resampling.BOX).tobytes().hex()}"
