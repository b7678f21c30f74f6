"""Keyset pagination. A cursor is the sort key of a page's last row, as base64url JSON."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Mapping, Sequence
from datetime import UTC, datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Label, Select, SQLColumnExpression, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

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


class Keyset:
    """A unique sort key: its ORDER BY terms, its cursor, and the condition for later rows."""

    def __init__(self, columns: Sequence[SQLColumnExpression[Any]], is_descending: bool) -> None:
        self.labels: list[Label[Any]] = [
            column.label(f"sort_key_{index}") for index, column in enumerate(columns)
        ]
        self.ordering = [column.desc() if is_descending else column.asc() for column in columns]
        row_key = tuple_(*columns)
        cursor_key = tuple_(*(bindparam(label.name, type_=label.type) for label in self.labels))
        self.is_after_cursor = row_key < cursor_key if is_descending else row_key > cursor_key

    def encode_cursor(self, row: Mapping[str, object]) -> str:
        key_values = [row[label.name] for label in self.labels]
        return urlsafe_b64encode(to_json(key_values, fallback=str)).decode()

    def decode_cursor(self, cursor: str) -> dict[str, object]:
        """Return the bind values of `is_after_cursor`."""
        try:
            key_values = from_json(urlsafe_b64decode(cursor))
            return {
                label.name: CURSOR_VALUE_ADAPTERS[label.type.python_type].validate_python(value)
                for label, value in zip(self.labels, key_values, strict=True)
            }
        except (ValueError, TypeError) as error:
            raise InvalidFieldsError({"cursor": "is not a nextCursor of this list"}) from error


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
        self._keyset = Keyset(sort_key, is_descending)
        self._first_page = (
            statement.add_columns(*self._keyset.labels)
            .order_by(*self._keyset.ordering)
            .limit(page_size + 1)
        )
        self._later_page = self._first_page.where(self._keyset.is_after_cursor)

    async def fetch_page(
        self, session: AsyncSession, cursor: str | None, **parameters: object
    ) -> Page[Item]:
        # The rows hold no entities, so the ORM's result processing is skipped.
        return await self.fetch_page_on_connection(await session.connection(), cursor, parameters)

    async def fetch_page_on_connection(
        self, connection: AsyncConnection, cursor: str | None, parameters: dict[str, object]
    ) -> Page[Item]:
        if cursor:
            result = await connection.execute(
                self._later_page, parameters | self._keyset.decode_cursor(cursor)
            )
        else:
            result = await connection.execute(self._first_page, parameters)
        column_names = list(result.keys())
        rows = [dict(zip(column_names, row, strict=True)) for row in result.all()]
        items = rows[: self._page_size]
        next_cursor = self._keyset.encode_cursor(items[-1]) if len(rows) > len(items) else None
        return self._page_type.model_validate({"items": items, "next_cursor": next_cursor})
