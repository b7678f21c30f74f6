from typing import Any

from sqlalchemy import JSON, ColumnElement, SQLColumnExpression, func, literal_column


def build_json_object(**columns: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    """Nest columns in one JSON value, so that a flat row validates as a nested schema."""
    arguments: list[SQLColumnExpression[Any]] = []
    for name, column in columns.items():
        arguments += [literal_column(f"'{name}'"), column]
    return func.json_build_object(*arguments, type_=JSON)
