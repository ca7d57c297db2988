from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime, time, timedelta
from functools import cached_property
from typing import Generic
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, ScalarSelect, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from scrapline.core.pagination import ItemT, Page, PageQuery, RowT, fetch_page
from scrapline.models import User


@dataclass(frozen=True)
class SectionContext:
    """The values of one request."""

    session: AsyncSession
    user: User
    now: datetime
    timezone: ZoneInfo

    @cached_property
    def parameters(self) -> dict[str, object]:
        tomorrow = self.now.astimezone(self.timezone).date() + timedelta(days=1)
        day_end = datetime.combine(tomorrow, time(), self.timezone)
        return {"user_id": self.user.id, "now": self.now, "day_end": day_end}


@dataclass(frozen=True)
class Section(Generic[RowT, ItemT]):
    """One definition serves a section's count, its preview on Home and its full list."""

    statement: Select[RowT]
    filters: Sequence[ColumnElement[bool]]
    sort_column: InstrumentedAttribute[datetime]
    build_item: Callable[[RowT], ItemT]
    preview_limit: int = 3
    # Takes precedence over `sort_column` in the preview.
    preview_order: Sequence[ColumnElement[bool]] = ()
    descending: bool = False
    reuse_plan: bool = False

    @cached_property
    def list_statement(self) -> Select[RowT]:
        return self.statement.where(*self.filters)

    @cached_property
    def preview_statement(self) -> Select[RowT]:
        return self.list_statement.order_by(*self.preview_order)

    def build_count_subquery(self) -> ScalarSelect[int]:
        return (
            select(func.count()).select_from(self.sort_column.class_).where(*self.filters).scalar_subquery()
        )

    async def fetch_preview(self, context: SectionContext) -> list[ItemT]:
        page = await self.fetch_page(context, PageQuery(limit=self.preview_limit), is_preview=True)
        return page.items

    async def fetch_page(
        self, context: SectionContext, page_query: PageQuery, *, is_preview: bool = False
    ) -> Page[ItemT]:
        rows, next_cursor = await fetch_page(
            context.session,
            self.preview_statement if is_preview else self.list_statement,
            context.parameters,
            sort_column=self.sort_column,
            page_query=page_query,
            descending=self.descending,
            reuse_plan=self.reuse_plan,
        )
        return Page(items=[self.build_item(row) for row in rows], next_cursor=next_cursor)
