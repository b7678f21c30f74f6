import enum
from collections.abc import Callable
from datetime import datetime
from typing import Annotated, Any
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Dialect, Enum, ForeignKey, MetaData, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

from geolda.clock import get_current_time

PrimaryId = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
UserId = Annotated[UUID, mapped_column(ForeignKey("users.id"))]
WorkId = Annotated[UUID, mapped_column(ForeignKey("works.id"))]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]


def get_enum_values(enum_type: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_type]


ENUM_OPTIONS: dict[str, Any] = {
    "native_enum": False,
    "create_constraint": True,
    "length": 40,
    "values_callable": get_enum_values,
}


class LookupEnum(Enum):
    """For the enums on every row of GET /works: one dict lookup instead of two Python calls."""

    def result_processor(self, dialect: Dialect, coltype: object) -> Callable[[Any], Any]:
        assert self.enum_class is not None
        member_by_value = {member.value: member for member in self.enum_class}
        return {**member_by_value, None: None}.__getitem__


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
            }
        ),
        type_annotation_map={
            str: Text,
            list[str]: ARRAY(Text),
            datetime: DateTime(timezone=True),
            enum.Enum: Enum(enum.Enum, **ENUM_OPTIONS),
        },
    )
