"""Builds one statement for any number of metrics, which reads each dataset once."""

from collections.abc import Sequence
from functools import lru_cache

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Double,
    Executable,
    SelectBase,
    Subquery,
    Text,
    bindparam,
    cast,
    func,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY, array

from scrapline.models import Grouping, User
from scrapline.reports.metrics import MetricDefinition

PERIOD_END_TIMES = bindparam("period_end_times", type_=ARRAY(DateTime(timezone=True)))


def get_dimension_column(dataset: Subquery, dimension: Grouping) -> ColumnElement[object]:
    if dimension == Grouping.DEPARTMENT:
        return User.__table__.c.department_id
    return dataset.c.user_id if dimension == Grouping.OWNER else dataset.c[dimension]


def build_dataset_statement(
    dataset: Subquery,
    definitions: Sequence[MetricDefinition],
    dimension: Grouping | None,
    filtered_dimensions: Sequence[Grouping],
) -> SelectBase:
    """Select a group key, then parallel arrays: indexes into `definitions`, numerators and denominators."""
    indexes = [index for index, definition in enumerate(definitions) if definition.dataset is dataset]
    group_column = (
        get_dimension_column(dataset, dimension)
        if dimension
        else func.width_bucket(dataset.c.occurred_at, PERIOD_END_TIMES)
    )
    return (
        select(
            cast(group_column, Text),
            array(indexes),
            array([cast(definitions[index].numerator, Double[float]) for index in indexes]),
            array(
                [cast(func.coalesce(definitions[index].denominator, 0), Double[float]) for index in indexes]
            ),
        )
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


# Building the statement takes as long as executing it for a month of data.
@lru_cache(maxsize=256)
def build_statement(
    definitions: tuple[MetricDefinition, ...],
    dimension: Grouping | None,
    filtered_dimensions: tuple[Grouping, ...],
) -> Executable:
    datasets = dict.fromkeys(definition.dataset for definition in definitions)
    return union_all(
        *(
            build_dataset_statement(dataset, definitions, dimension, filtered_dimensions)
            for dataset in datasets
        )
    )
