"""The base class and the field types that every feature's schemas share."""

import re
import unicodedata
from typing import Annotated

from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, EmailStr, Field
from pydantic.alias_generators import to_camel

from geolda.clock import get_korean_date

MINIMUM_PRICE = 1_000
MAXIMUM_PRICE = 100_000_000

LINE_BREAK_PATTERN = re.compile(r"\r\n?|[\v\f\x85\u2028\u2029]")
# No-break, typographic and ideographic spaces, and the blank-looking Hangul and Braille fillers.
SPACE_PATTERN = re.compile(
    r"[\t\xa0\u115f\u1160\u1680\u2000-\u200a\u202f\u205f\u2800\u3000\u3164\uffa0]"
)
# Control, zero-width and direction characters, and the placeholder of a pasted inline image.
INVISIBLE_PATTERN = re.compile(
    r"[\x00-\x08\x0e-\x1f\x7f-\x9f\xad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff\ufffc]"
)
# Emoji sequences and some scripts need the joiners U+200C and U+200D, but only inside the text.
TRIMMED_CHARACTERS = " \n\u200c\u200d"
SURROGATE_PATTERN = re.compile(r"[\ud800-\udfff]")


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )


def normalize_text(value: object) -> str:
    if not isinstance(value, str):
        raise ValueError(f"expected a string, received {type(value).__name__}")
    if SURROGATE_PATTERN.search(value):
        raise ValueError("text contains an unpaired UTF-16 surrogate")
    text = LINE_BREAK_PATTERN.sub("\n", value)
    text = SPACE_PATTERN.sub(" ", text)
    text = INVISIBLE_PATTERN.sub("", text)
    return unicodedata.normalize("NFC", text).strip(TRIMMED_CHARACTERS)


def normalize_line(value: object) -> str:
    return " ".join(normalize_text(value).split())


def normalize_identifier(value: object) -> str:
    """Also convert compatibility characters, such as full-width letters and digits."""
    return unicodedata.normalize("NFKC", normalize_line(value))


def reject_future_year(year: int) -> int:
    current_year = get_korean_date().year
    if year > current_year:
        raise ValueError(f"year={year} is after current_year={current_year}")
    return year


# Add lengths with Annotated[SingleLineText, Field(max_length=...)]; they apply after normalization.
MultilineText = Annotated[str, BeforeValidator(normalize_text)]
SingleLineText = Annotated[str, BeforeValidator(normalize_line)]
Email = Annotated[EmailStr, BeforeValidator(normalize_identifier), AfterValidator(str.lower)]
Price = Annotated[int, Field(ge=MINIMUM_PRICE, le=MAXIMUM_PRICE)]
ClientId = Annotated[str, Field(pattern=r"^[A-Za-z0-9_.:-]{1,64}$")]
