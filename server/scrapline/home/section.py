from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Generic

from sqlalchemy import ColumnElement, ScalarSelect, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from scrapline.pagination import EntityT, ItemT, Page, PageQuery, fetch_page


@dataclass(frozen=True)
class Section(Generic[EntityT, ItemT]):
    """One definition serves a section's count, its preview on Home and its full list."""

    statement: Select[EntityT]
    filters: Sequence[ColumnElement[bool]]
    sort_column: InstrumentedAttribute[datetime]
    build_item: Callable[[EntityT], ItemT]
    preview_limit: int = 3
    # Takes precedence over `sort_column` in the preview.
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
        entities, next_cursor = await fetch_page(
            session,
            self.statement.where(*self.filters).order_by(*leading_order),
            sort_column=self.sort_column,
            page_query=page_query,
            descending=self.descending,
        )
        return Page(items=[self.build_item(entity) for entity in entities], next_cursor=next_cursor)
