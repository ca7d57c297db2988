"""Lists the records behind a figure. Both read the same dataset, so they cannot disagree."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Select, Subquery, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from scrapline.core.pagination import fetch_page
from scrapline.leads.queries import LEAD_SUMMARY_COLUMNS
from scrapline.models import Lead, Task, User, Vehicle
from scrapline.reports import datasets
from scrapline.reports.aggregation import aggregate_metrics
from scrapline.reports.metrics import (
    CONVERSIONS_MADE,
    METRIC_DEFINITIONS,
    ON_TIME_TASK_FILTER,
    Metric,
    MetricDefinition,
    build_due_task_filter,
)
from scrapline.reports.periods import get_period_boundaries, validate_range_length
from scrapline.reports.record_schemas import Figure, FigureRecordPage, FigureRecordQuery
from scrapline.reports.schemas import ReportFilters


@dataclass(frozen=True)
class FigureDefinition:
    metric: MetricDefinition
    # Each column is labelled with a field of `FigureRecord`.
    detail_columns: Sequence[ColumnElement[Any]] = ()
    # Selects the rows of the dataset that the metric counts. Its argument is the current time.
    build_filter: Callable[[datetime], ColumnElement[bool]] = lambda _now: true()


FIGURE_DEFINITIONS = {
    Figure.LEADS_ADDED: FigureDefinition(METRIC_DEFINITIONS[Metric.LEADS_ADDED]),
    Figure.CONVERSION_RATE: FigureDefinition(METRIC_DEFINITIONS[Metric.CONVERSION_RATE]),
    Figure.CONVERSIONS_MADE: FigureDefinition(CONVERSIONS_MADE),
    Figure.INTERACTIONS: FigureDefinition(
        METRIC_DEFINITIONS[Metric.INTERACTIONS],
        [datasets.INTERACTIONS.c.type.label("interaction_type"), datasets.INTERACTIONS.c.outcome],
    ),
    Figure.STAGE_MOVES: FigureDefinition(
        METRIC_DEFINITIONS[Metric.STAGE_MOVES], [datasets.ADVANCES.c.stage.label("entered_stage")]
    ),
    Figure.VEHICLES_CLOSED: FigureDefinition(METRIC_DEFINITIONS[Metric.VEHICLES_CLOSED]),
    Figure.WEIGHT_RECEIVED: FigureDefinition(
        METRIC_DEFINITIONS[Metric.WEIGHT_RECEIVED], [datasets.YARD_RECEIPTS.c.weight_kg.label("value")]
    ),
    Figure.AMOUNT_PAID: FigureDefinition(
        METRIC_DEFINITIONS[Metric.AMOUNT_PAID], [datasets.PAYMENTS.c.amount_paise.label("value")]
    ),
    Figure.DAYS_TO_CERTIFICATE: FigureDefinition(
        METRIC_DEFINITIONS[Metric.DAYS_TO_CERTIFICATE],
        [datasets.CERTIFICATIONS.c.days_since_collection.label("value")],
    ),
    Figure.ON_TIME_SHARE: FigureDefinition(
        METRIC_DEFINITIONS[Metric.ON_TIME_SHARE],
        [ON_TIME_TASK_FILTER.is_(True).label("is_on_time")],
        build_due_task_filter,
    ),
}


def select_records(dataset: Subquery) -> Select[*tuple[Any, ...]]:
    """Select each row of `dataset` with its user, and with the task, vehicle or lead that it is about."""
    columns = dataset.c
    statement = select(columns.id, columns.occurred_at, User.name.label("user_name")).outerjoin_from(
        dataset, User, User.id == columns.user_id
    )
    if "task_id" in columns:
        task = Bundle[Any]("task", Task.id, Task.kind, Task.title, Task.erased_at)
        return statement.join(Task, Task.id == columns.task_id).add_columns(task)
    lead = Bundle[Any]("lead", *LEAD_SUMMARY_COLUMNS)
    if "lead_id" in columns:
        return statement.join(Lead, Lead.id == columns.lead_id).add_columns(lead)
    return (
        statement.join(Vehicle, Vehicle.id == columns.vehicle_id)
        .join(Vehicle.lead)
        .add_columns(lead, columns.vehicle_id)
    )


async def list_figure_records(
    session: AsyncSession, query: FigureRecordQuery, *, timezone: ZoneInfo, now: datetime
) -> FigureRecordPage:
    """Return a page of the records that `query.figure` counts, the latest first."""
    validate_range_length(query)
    definition = FIGURE_DEFINITIONS[query.figure]
    dataset = definition.metric.dataset
    start_time, end_time = get_period_boundaries([query], timezone)
    statement = (
        select_records(dataset)
        .add_columns(*definition.detail_columns)
        .where(dataset.c.occurred_at >= start_time, dataset.c.occurred_at < end_time)
        .where(definition.build_filter(now))
    )
    if query.user_id:
        statement = statement.where(dataset.c.user_id == query.user_id)
    rows, next_cursor = await fetch_page(
        session, statement, sort_column=dataset.c.occurred_at, id_column=dataset.c.id, page_query=query
    )
    [series] = await aggregate_metrics(
        session,
        [definition.metric],
        periods=[query],
        filters=ReportFilters(owner_id=query.user_id),
        timezone=timezone,
        now=now,
    )
    return FigureRecordPage(
        items=rows, next_cursor=next_cursor, unit=definition.metric.unit, total=series.compute_total()
    )
