"""The declarative base and the column types that tables share."""

from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, DateTime, Enum, ForeignKey, MetaData, String, Text
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

from sketchtally.core.client_ids import CLIENT_ID_MAX_LENGTH

_NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=_NAMING_CONVENTION),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            StrEnum: Enum(
                StrEnum,
                native_enum=False,
                length=32,
                values_callable=lambda members: [member.value for member in members],
            ),
        },
    )


class ContentStatus(StrEnum):
    VISIBLE = auto()
    REMOVED = auto()


UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
UserReference = Annotated[UUID, mapped_column(ForeignKey("users.id"))]
DrawingReference = Annotated[UUID, mapped_column(ForeignKey("drawings.id", ondelete="CASCADE"))]
ClientIdColumn = Annotated[str, mapped_column(String(CLIENT_ID_MAX_LENGTH))]


def build_month_check(column_name: str) -> CheckConstraint:
    """Require the date in `column_name` to be the first day of a month."""
    return CheckConstraint(f"EXTRACT(DAY FROM {column_name}) = 1", name=f"{column_name}_first_day")
