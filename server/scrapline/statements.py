"""Parts for statements that are built once, since building one costs more than executing it."""

from collections.abc import Callable, Sequence
from functools import lru_cache
from typing import Any, ParamSpec, TypeVar, cast

from pydantic import BaseModel
from sqlalchemy import ColumnElement, DateTime, Uuid, bindparam
from sqlalchemy.orm import Bundle

from scrapline.models import Base

Parameters = ParamSpec("Parameters")
StatementT = TypeVar("StatementT")
SchemaT = TypeVar("SchemaT", bound=BaseModel)

MAX_STATEMENTS_PER_BUILDER = 256

NOW = bindparam("now", type_=DateTime(timezone=True))
USER_ID = bindparam("user_id", type_=Uuid())


def cache_statement(builder: Callable[Parameters, StatementT]) -> Callable[Parameters, StatementT]:
    """Memoize `builder`, whose arguments must have few distinct values. Other values need a `bindparam`."""
    return cast(Callable[Parameters, StatementT], lru_cache(MAX_STATEMENTS_PER_BUILDER)(builder))


class SchemaBundle(Bundle[SchemaT]):
    """Selects `schema` without loading an entity, or None if its first field is NULL after an outer join.

    Each field that `computed_columns` omits is read from the `model` column of the same name.
    """

    def __init__(
        self, schema: type[SchemaT], model: type[Base], **computed_columns: ColumnElement[Any] | Bundle[Any]
    ) -> None:
        columns = [
            computed_columns[name] if name in computed_columns else getattr(model, name)
            for name in schema.model_fields
        ]
        # The name is in SQLAlchemy's cache key, where it separates schemas that have the same columns.
        super().__init__(schema.__name__, *columns)
        self.schema = schema

    def create_row_processor(
        self, query: object, procs: Sequence[Callable[..., object]], labels: Sequence[str]
    ) -> Callable[..., SchemaT | None]:
        field_names = tuple(self.schema.model_fields)

        def process_row(row: object) -> SchemaT | None:
            values = [read_column(row) for read_column in procs]
            if values[0] is None:
                return None
            return self.schema.model_validate(dict(zip(field_names, values, strict=True)))

        return process_row
