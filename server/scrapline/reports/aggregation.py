from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.models import Grouping
from scrapline.reports.metrics import MetricDefinition
from scrapline.reports.periods import DateRange, get_period_boundaries
from scrapline.reports.schemas import ReportFilters
from scrapline.reports.statements import build_metrics_statement

# An enum value, an id, or the index of a period. None groups the users without a department.
GroupKey = str | None


@dataclass(frozen=True)
class Aggregate:
    numerator: float = 0
    denominator: float = 0


@dataclass(frozen=True)
class MetricSeries:
    definition: MetricDefinition
    aggregates: dict[GroupKey, Aggregate]

    def get_aggregate(self, group_key: GroupKey) -> Aggregate:
        return self.aggregates.get(group_key, Aggregate())

    def get_value(self, group_key: GroupKey) -> float | None:
        return self.compute_value(self.get_aggregate(group_key))

    def compute_total(self) -> float | None:
        numerator = sum(aggregate.numerator for aggregate in self.aggregates.values())
        denominator = sum(aggregate.denominator for aggregate in self.aggregates.values())
        return self.compute_value(Aggregate(numerator, denominator))

    def compute_value(self, aggregate: Aggregate) -> float | None:
        if self.definition.build_denominator is None:
            return aggregate.numerator
        return aggregate.numerator / aggregate.denominator if aggregate.denominator else None


async def aggregate_metrics(
    session: AsyncSession,
    definitions: Sequence[MetricDefinition],
    *,
    periods: list[DateRange],
    dimension: Grouping | None = None,
    filters: ReportFilters | None = None,
    timezone: ZoneInfo,
    now: datetime,
) -> list[MetricSeries]:
    """Return a series per definition over the consecutive `periods`, by `dimension` or else by period."""
    series_list = [MetricSeries(definition, {}) for definition in definitions]
    filter_values = filters.get_values() if filters else {}
    boundaries = get_period_boundaries(periods, timezone)
    rows = await session.execute(
        build_metrics_statement(definitions, boundaries, dimension, filter_values, now)
    )
    for group_key, series_indexes, numerators, denominators in rows:
        for index, numerator, denominator in zip(series_indexes, numerators, denominators, strict=True):
            if numerator or denominator:
                series_list[index].aggregates[group_key] = Aggregate(numerator, denominator)
    return series_list
