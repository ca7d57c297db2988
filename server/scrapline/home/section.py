from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import Any, Generic, TypeVar
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Row, ScalarSelect, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from scrapline.core.pagination import Page, PageQuery, fetch_page
from scrapline.models import User
from scrapline.pickups.slots import get_day_start

ItemT = TypeVar("ItemT")


@dataclass(frozen=True)
class SectionContext:
    user: User
    now: datetime
    timezone: ZoneInfo

    @property
    def today(self) -> date:
        return self.now.astimezone(self.timezone).date()

    @property
    def day_start(self) -> datetime:
        return get_day_start(self.today, self.timezone)

    @property
    def day_end(self) -> datetime:
        return get_day_start(self.today + timedelta(days=1), self.timezone)


@dataclass(frozen=True)
class Section(Generic[ItemT]):
    """One definition serves a section's count, its preview on Home and its full list."""

    statement: Select[*tuple[Any, ...]]
    filters: Sequence[ColumnElement[bool]]
    sort_column: InstrumentedAttribute[datetime | None]
    build_item: Callable[[Row[*tuple[Any, ...]]], ItemT]
    preview_limit: int = 3
    # `preview_order` takes precedence over `sort_column` in the preview.
    preview_order: Sequence[ColumnElement[bool]] = ()
    descending: bool = False

    def build_count_subquery(self) -> ScalarSelect[int]:
        return (
            select(func.count()).select_from(self.sort_column.class_).where(*self.filters).scalar_subquery()
        )

    async def fetch_preview(self, session: AsyncSession) -> list[ItemT]:
        page = await self.fetch_page(session, PageQuery(limit=self.preview_limit), self.preview_order)
        return page.items

    async def fetch_page(
        self, session: AsyncSession, page_query: PageQuery, leading_order: Sequence[ColumnElement[bool]] = ()
    ) -> Page[ItemT]:
        rows, next_cursor = await fetch_page(
            session,
            self.statement.where(*self.filters).order_by(*leading_order),
            sort_column=self.sort_column,
            page_query=page_query,
            descending=self.descending,
        )
        return Page(items=[self.build_item(row) for row in rows], next_cursor=next_cursor)
