"""Builds one statement for any number of metrics, which reads each dataset once."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Double,
    Executable,
    Select,
    SelectBase,
    Subquery,
    Text,
    bindparam,
    cast,
    func,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY, array

from scrapline.models import Grouping, User
from scrapline.reports.metrics import MetricDefinition
from scrapline.statements import cache_statement

PERIOD_START_TIMES = bindparam("period_start_times", type_=ARRAY(DateTime(timezone=True)))
PERIOD_END_TIMES = bindparam("period_end_times", type_=ARRAY(DateTime(timezone=True)))
PERIODS = (
    func.unnest(PERIOD_START_TIMES, PERIOD_END_TIMES)
    .table_valued("start_time", "end_time", with_ordinality="ordinal")
    .render_derived("periods")
)


def get_dimension_column(dataset: Subquery, dimension: Grouping) -> ColumnElement[object]:
    if dimension == Grouping.DEPARTMENT:
        return User.__table__.c.department_id
    return dataset.c.user_id if dimension == Grouping.OWNER else dataset.c[dimension]


def select_aggregates(dataset: Subquery, definitions: Sequence[MetricDefinition]) -> Select[*tuple[Any, ...]]:
    """Select three parallel arrays: indexes into `definitions`, numerators and denominators."""
    indexes = [index for index, definition in enumerate(definitions) if definition.dataset is dataset]
    return select(
        array(indexes),
        array([cast(definitions[index].numerator, Double[float]) for index in indexes]),
        array([cast(func.coalesce(definitions[index].denominator, 0), Double[float]) for index in indexes]),
    )


def build_time_series_statement(dataset: Subquery, definitions: Sequence[MetricDefinition]) -> SelectBase:
    """Aggregate one index range per period, which is faster than finding the period of each row."""
    aggregates = (
        select_aggregates(dataset, definitions)
        .where(dataset.c.occurred_at >= PERIODS.c.start_time, dataset.c.occurred_at < PERIODS.c.end_time)
        .correlate(PERIODS)
        .lateral()
    )
    return select(cast(PERIODS.c.ordinal - 1, Text), aggregates).join_from(PERIODS, aggregates, true())


def build_grouped_statement(
    dataset: Subquery,
    definitions: Sequence[MetricDefinition],
    dimension: Grouping | None,
    filtered_dimensions: Sequence[Grouping],
) -> SelectBase:
    group_column = (
        get_dimension_column(dataset, dimension)
        if dimension
        else func.width_bucket(dataset.c.occurred_at, PERIOD_END_TIMES)
    )
    return (
        select(cast(group_column, Text), *select_aggregates(dataset, definitions).selected_columns)
        .outerjoin_from(dataset, User, User.id == dataset.c.user_id)
        .where(
            dataset.c.occurred_at >= bindparam("start_time"),
            dataset.c.occurred_at < bindparam("end_time"),
            *(
                get_dimension_column(dataset, name) == bindparam(f"{name}_filter")
                for name in filtered_dimensions
            ),
        )
        .group_by(group_column)
    )


@cache_statement
def build_metrics_statement(
    definitions: tuple[MetricDefinition, ...],
    dimension: Grouping | None,
    filtered_dimensions: tuple[Grouping, ...],
) -> Executable:
    """Select a group key, then the columns of `select_aggregates`."""
    datasets = dict.fromkeys(definition.dataset for definition in definitions)
    # A filter can add a join, which a range per period would repeat for up to `MAX_RANGE_DAYS` periods.
    if dimension is None and not filtered_dimensions:
        return union_all(*(build_time_series_statement(dataset, definitions) for dataset in datasets))
    return union_all(
        *(
            build_grouped_statement(dataset, definitions, dimension, filtered_dimensions)
            for dataset in datasets
        )
    )
