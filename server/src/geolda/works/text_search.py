"""Substring search in any script: the GIN index finds candidates and LIKE confirms them."""

import re
import unicodedata
from collections.abc import Sequence
from itertools import pairwise

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, all_, bindparam, func
from sqlalchemy.dialects.postgresql import ARRAY

LIKE_METACHARACTER_PATTERN = re.compile(r"[\\%_]")
# At each position, the longest token that get_search_tokens indexes.
TOKEN_PATTERN = re.compile(r"(?=([!-~]{3,4}|\S{2}|\S))")


def bind_lowercase_words(parameter_name: str) -> ColumnElement[Sequence[str]]:
    """PostgreSQL lowercases Work.search_text, and Python's rules differ for some letters."""
    return func.string_to_array(func.lower(bindparam(parameter_name)), " ", type_=ARRAY(Text))


def build_token_condition(search_text: SQLColumnExpression[str]) -> ColumnElement[bool]:
    """Match a superset of the pattern condition's rows, through the GIN index on `search_text`."""
    tokens = func.get_search_tokens(search_text, type_=ARRAY(Text))
    return tokens.contains(bind_lowercase_words("search_tokens"))


def build_pattern_condition(search_text: SQLColumnExpression[str]) -> ColumnElement[bool]:
    """Require every word in `search_text`, which must be NFKC-normalized and lowercased."""
    return search_text.like(all_(bind_lowercase_words("search_patterns")))


def list_query_tokens(query: str) -> list[str]:
    """Omit a token that its predecessor contains, because it would exclude no further row."""
    tokens = TOKEN_PATTERN.findall(query)
    return [token for previous, token in pairwise(["", *tokens]) if token not in previous]


def build_text_parameters(query: str) -> dict[str, str]:
    """Return the bind values with which the conditions require every word of `query`."""
    normalized_query = unicodedata.normalize("NFKC", query)
    escaped_words = LIKE_METACHARACTER_PATTERN.sub(r"\\\g<0>", normalized_query).split()
    return {
        "search_tokens": " ".join(list_query_tokens(normalized_query)),
        "search_patterns": " ".join(f"%{word}%" for word in escaped_words),
    }
