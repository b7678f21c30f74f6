"""Keyset pagination. A cursor is the sort key of a page's last row, as base64url JSON."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Mapping, Sequence
from datetime import UTC, datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Label, Select, SQLColumnExpression, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.errors import InvalidFieldsError
from geolda.schemas import ApiModel

PAGE_SIZE = 24

Cursor = Annotated[str, Field(max_length=200)]
Item = TypeVar("Item")

# The bounds keep a forged cursor inside the range of PostgreSQL's column types.
CURSOR_VALUE_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    int: TypeAdapter(Annotated[int, Field(ge=0, lt=2**31)]),
    UUID: TypeAdapter(UUID),
    datetime: TypeAdapter(
        Annotated[
            AwareDatetime,
            Field(ge=datetime(1970, 1, 1, tzinfo=UTC), le=datetime(9999, 1, 1, tzinfo=UTC)),
        ]
    ),
}


class Page(ApiModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


class PagedQuery(Generic[Item]):
    """A SELECT whose column labels are the item's field names, ordered by a unique sort key.

    Build it once, with `bindparam` for request values: SQLAlchemy then reuses the compiled SQL
    without traversing the statement on each request.
    """

    def __init__(
        self,
        page_type: type[Page[Item]],
        statement: Select[*tuple[Any, ...]],
        sort_key: Sequence[SQLColumnExpression[Any]],
        *,
        is_descending: bool = True,
        page_size: int = PAGE_SIZE,
    ) -> None:
        self._page_type = page_type
        self._page_size = page_size
        self._key_columns: list[Label[Any]] = [
            key.label(f"sort_key_{index}") for index, key in enumerate(sort_key)
        ]
        self._first_page = (
            statement.add_columns(*self._key_columns)
            .order_by(*(key.desc() if is_descending else key.asc() for key in sort_key))
            .limit(page_size + 1)
        )
        row_key = tuple_(*sort_key)
        cursor_key = tuple_(*(bindparam(key.name, type_=key.type) for key in self._key_columns))
        self._later_page = self._first_page.where(
            row_key < cursor_key if is_descending else row_key > cursor_key
        )

    async def fetch_page(
        self, session: AsyncSession, cursor: str | None, **parameters: object
    ) -> Page[Item]:
        # The rows hold no entities, so the ORM's result processing is skipped.
        connection = await session.connection()
        if cursor:
            result = await connection.execute(
                self._later_page, parameters | self._decode_cursor(cursor)
            )
        else:
            result = await connection.execute(self._first_page, parameters)
        column_names = list(result.keys())
        rows = [dict(zip(column_names, row, strict=True)) for row in result.all()]
        items = rows[: self._page_size]
        next_cursor = self._encode_cursor(items[-1]) if len(rows) > len(items) else None
        return self._page_type.model_validate({"items": items, "next_cursor": next_cursor})

    def _encode_cursor(self, row: Mapping[str, object]) -> str:
        key_values = [row[column.name] for column in self._key_columns]
        return urlsafe_b64encode(to_json(key_values, fallback=str)).decode()

    def _decode_cursor(self, cursor: str) -> dict[str, object]:
        try:
            key_values = from_json(urlsafe_b64decode(cursor))
            return {
                column.name: CURSOR_VALUE_ADAPTERS[column.type.python_type].validate_python(value)
                for column, value in zip(self._key_columns, key_values, strict=True)
            }
        except (ValueError, TypeError) as error:
            raise InvalidFieldsError({"cursor": "is not a nextCursor of this list"}) from error
