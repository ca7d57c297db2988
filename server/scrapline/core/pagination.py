"""Keyset pagination over a timestamp column, with the id as tie-breaker."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Mapping, Sequence
from datetime import datetime
from operator import attrgetter
from typing import Generic, TypeVar
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import DateTime, Integer, Select, Uuid, bindparam, literal_column, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from scrapline.core.errors import ErrorCode, InvalidInputError
from scrapline.core.schemas import ApiModel, RequestModel, Timestamp
from scrapline.statements import cache_statement

ItemT = TypeVar("ItemT")
RowT = TypeVar("RowT")

CURSOR_KEY = tuple_(
    bindparam("cursor_time", type_=DateTime(timezone=True)), bindparam("cursor_id", type_=Uuid())
)

cursor_adapter = TypeAdapter(tuple[Timestamp, UUID])


class PageQuery(RequestModel):
    cursor: str | None = Field(default=None, max_length=200)
    limit: int = Field(default=30, ge=1, le=100)


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def encode_cursor(sort_value: datetime, row_id: UUID) -> str:
    return urlsafe_b64encode(cursor_adapter.dump_json((sort_value, row_id))).decode()


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return cursor_adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, f"cursor={cursor!r} is malformed") from error


@cache_statement
def build_page_statement(
    statement: Select[RowT],
    sort_column: InstrumentedAttribute[datetime],
    *,
    descending: bool,
    has_cursor: bool,
    row_limit: int,
    reuse_plan: bool,
) -> Select[RowT]:
    key_columns = (sort_column, sort_column.class_.id)
    if has_cursor:
        row_key = tuple_(*key_columns)
        statement = statement.where(row_key < CURSOR_KEY if descending else row_key > CURSOR_KEY)
    statement = statement.order_by(*(column.desc() if descending else column for column in key_columns))
    # A generic plan costs a bound limit as a tenth of the rows, so PostgreSQL keeps planning each request.
    return statement.limit(literal_column(str(row_limit), Integer) if reuse_plan else row_limit)


async def fetch_page(
    session: AsyncSession,
    statement: Select[RowT],
    parameters: Mapping[str, object] | None = None,
    *,
    sort_column: InstrumentedAttribute[datetime],
    page_query: PageQuery,
    descending: bool = True,
    reuse_plan: bool = False,
) -> tuple[Sequence[RowT], str | None]:
    """Return the rows after `page_query.cursor`, and the cursor of the next page if there is one.

    `statement` selects one entity or `SchemaBundle` that has `id` and `sort_column`. Set `reuse_plan` only
    if one plan suits all parameter values, unlike an owner id that matches either no row or thousands.
    """
    cursor_time, cursor_id = decode_cursor(page_query.cursor) if page_query.cursor else (None, None)
    page_statement = build_page_statement(
        statement,
        sort_column,
        descending=descending,
        has_cursor=cursor_id is not None,
        # The additional row shows whether a next page exists.
        row_limit=page_query.limit + 1,
        reuse_plan=reuse_plan,
    )
    page_parameters = {**(parameters or {}), "cursor_time": cursor_time, "cursor_id": cursor_id}
    rows = (await session.scalars(page_statement, page_parameters)).all()
    if len(rows) <= page_query.limit:
        return rows, None
    last_key = attrgetter(sort_column.key, "id")(rows[page_query.limit - 1])
    return rows[: page_query.limit], encode_cursor(*last_key)
