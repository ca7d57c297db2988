"""Keyset pagination over a timestamp column, with the id as tie-breaker."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import datetime
from typing import Generic, TypeVar, TypeVarTuple
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import Row, Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute
from sqlalchemy.sql.elements import KeyedColumnElement

from scrapline.core.errors import ErrorCode, InvalidInputError
from scrapline.core.schemas import ApiModel, RequestModel, Timestamp

ItemT = TypeVar("ItemT")
Columns = TypeVarTuple("Columns")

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


async def fetch_page(
    session: AsyncSession,
    statement: Select[*Columns],
    *,
    sort_column: InstrumentedAttribute[datetime | None] | KeyedColumnElement[datetime],
    id_column: KeyedColumnElement[UUID] | None = None,
    page_query: PageQuery,
    descending: bool = True,
) -> tuple[Sequence[Row[*Columns]], str | None]:
    """Return the rows after `page_query.cursor`, and the cursor of the next page if there is one.

    `statement` must select `sort_column` and `id_column`, which defaults to the `id` of the same model.
    """
    key_columns = (sort_column, sort_column.class_.id if id_column is None else id_column)
    if page_query.cursor:
        row_key, cursor_key = tuple_(*key_columns), decode_cursor(page_query.cursor)
        statement = statement.where(row_key < cursor_key if descending else row_key > cursor_key)
    statement = statement.order_by(*(column.desc() if descending else column for column in key_columns))

    # The additional row shows whether a next page exists.
    rows = (await session.execute(statement.limit(page_query.limit + 1))).all()
    if len(rows) <= page_query.limit:
        return rows, None
    last_row = rows[-2]
    return rows[:-1], encode_cursor(getattr(last_row, str(sort_column.key)), last_row.id)
