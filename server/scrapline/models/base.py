from collections.abc import Iterable, Mapping
from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Enum,
    Index,
    Label,
    MetaData,
    SQLColumnExpression,
    Text,
    literal_column,
)
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        # A CHECK constraint, unlike a native enum type, can be replaced within a migration's transaction.
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            create_constraint=True,
            length=40,
            values_callable=lambda enum_class: [member.value for member in enum_class],
        ),
    }


class Entity(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)

    def set_values(self, values: Mapping[str, object]) -> None:
        for attribute_name, value in values.items():
            setattr(self, attribute_name, value)


def build_trigram_index(index_name: str, column: str | Label[str], *, predicate: str | None = None) -> Index:
    column_name = column if isinstance(column, str) else column.name
    return Index(
        index_name,
        column,
        postgresql_using="gin",
        postgresql_where=predicate,
        postgresql_ops={column_name: "gin_trgm_ops"},
        # A pending list makes bulk inserts several times faster. Every search scans it, so it has 128 kB.
        postgresql_with={"fastupdate": "on", "gin_pending_list_limit": 128},
    )


def build_enum_filter(
    column: SQLColumnExpression[StrEnum], members: Iterable[StrEnum]
) -> ColumnElement[bool]:
    """Render `members` as literals, because a generic plan cannot match parameters to a partial index."""
    return column.in_([literal_column(f"'{member.value}'") for member in members])
