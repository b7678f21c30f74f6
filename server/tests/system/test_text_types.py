import unicodedata

import pytest
from hypothesis import given, settings, strategies
from pydantic import TypeAdapter, ValidationError

from geolda.schemas import Email, MultilineText, SingleLineText, normalize_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        pytest.param(unicodedata.normalize("NFD", "한강 노을"), "한강 노을", id="NFD"),
        pytest.param("\u3000 노을\u00a0\n", "노을", id="outer whitespace"),
        pytest.param("a\r\nb\rc\u2028d", "a\nb\nc\nd", id="line breaks"),
        pytest.param("a\u00a0b\tc", "a b c", id="other spaces"),
        pytest.param("\ufeffa\u200bb\u00adc", "abc", id="zero-width characters"),
        pytest.param("a\x00b\x1bc", "abc", id="control characters"),
        pytest.param("a\u202eb", "ab", id="direction override"),
        pytest.param("a\ufffc", "a", id="inline image placeholder"),
        pytest.param("\u3164\u115f\u200d\u2800\u200c", "", id="blank-looking text"),
        pytest.param("👩\u200d🎨 ❤\ufe0f", "👩\u200d🎨 ❤\ufe0f", id="emoji sequences"),
        pytest.param("ㅋㅋ 10㎝ <b>", "ㅋㅋ 10㎝ <b>", id="jamo, units and markup"),
    ],
)
def test_pasted_text_is_normalized(text, expected):
    assert TypeAdapter(MultilineText).validate_python(text) == expected


def test_single_line_text_collapses_whitespace():
    assert TypeAdapter(SingleLineText).validate_python("Sea \r\n  Studio") == "Sea Studio"


def test_email_is_trimmed_and_lowercased():
    assert TypeAdapter(Email).validate_python("\u200bSea@Example.COM ") == "sea@example.com"


@pytest.mark.parametrize("value", ["a\ud83d", 5, None], ids=["surrogate", "number", "null"])
def test_value_that_is_not_text_is_refused(value):
    with pytest.raises(ValidationError):
        TypeAdapter(MultilineText).validate_python(value)


@settings(derandomize=True, deadline=None)
@given(strategies.text())
def test_normalization_is_idempotent(text):
    normalized_text = normalize_text(text)

    assert normalize_text(normalized_text) == normalized_text
