"""Builds one statement for any number of metrics, which reads each dataset once."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Double,
    Executable,
    SelectBase,
    Subquery,
    Text,
    cast,
    func,
    literal,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY, array

from scrapline.models import Grouping, User
from scrapline.reports.metrics import MetricDefinition

TIME_ARRAY = ARRAY(DateTime(timezone=True))


def get_dimension_column(dataset: Subquery, dimension: Grouping) -> ColumnElement[object]:
    if dimension == Grouping.DEPARTMENT:
        return User.__table__.c.department_id
    return dataset.c.user_id if dimension == Grouping.OWNER else dataset.c[dimension]


def build_aggregates(
    dataset: Subquery, definitions: Sequence[MetricDefinition], now: datetime
) -> list[ColumnElement[Any]]:
    """Return three parallel arrays for `dataset`: indexes into `definitions`, numerators and denominators."""
    indexes, numerators, denominators = [], [], []
    for index, definition in enumerate(definitions):
        if definition.dataset is dataset:
            denominator = definition.build_denominator(now) if definition.build_denominator else 0
            indexes.append(index)
            numerators.append(cast(definition.numerator, Double[float]))
            denominators.append(cast(denominator, Double[float]))
    return [array(indexes), array(numerators), array(denominators)]


def select_time_series(
    dataset: Subquery, aggregates: list[ColumnElement[Any]], boundaries: list[datetime]
) -> SelectBase:
    """Aggregate one index range per period, which is faster than finding the period of each row."""
    periods = (
        func.unnest(literal(boundaries[:-1], TIME_ARRAY), literal(boundaries[1:], TIME_ARRAY))
        .table_valued("start_time", "end_time", with_ordinality="ordinal")
        .render_derived("periods")
    )
    period_aggregates = (
        select(*aggregates)
        .where(dataset.c.occurred_at >= periods.c.start_time, dataset.c.occurred_at < periods.c.end_time)
        .correlate(periods)
        .lateral()
    )
    period_index = cast(periods.c.ordinal - 1, Text)
    return select(period_index, period_aggregates).join_from(periods, period_aggregates, true())


def select_groups(
    dataset: Subquery,
    aggregates: list[ColumnElement[Any]],
    boundaries: list[datetime],
    dimension: Grouping | None,
    filter_values: Mapping[Grouping, object],
) -> SelectBase:
    group_column = (
        get_dimension_column(dataset, dimension)
        if dimension
        else func.width_bucket(dataset.c.occurred_at, literal(boundaries[1:], TIME_ARRAY))
    )
    return (
        select(cast(group_column, Text), *aggregates)
        .outerjoin_from(dataset, User, User.id == dataset.c.user_id)
        .where(dataset.c.occurred_at >= boundaries[0], dataset.c.occurred_at < boundaries[-1])
        .where(*(get_dimension_column(dataset, name) == value for name, value in filter_values.items()))
        .group_by(group_column)
    )


def build_metrics_statement(
    definitions: Sequence[MetricDefinition],
    boundaries: list[datetime],
    dimension: Grouping | None,
    filter_values: Mapping[Grouping, object],
    now: datetime,
) -> Executable:
    """Select a group key, then the arrays of `build_aggregates`."""
    statements = []
    for dataset in dict.fromkeys(definition.dataset for definition in definitions):
        aggregates = build_aggregates(dataset, definitions, now)
        # A filter can add a join, which a range per period would repeat for up to `MAX_RANGE_DAYS` periods.
        if dimension or filter_values:
            statements.append(select_groups(dataset, aggregates, boundaries, dimension, filter_values))
        else:
            statements.append(select_time_series(dataset, aggregates, boundaries))
    return union_all(*statements)
