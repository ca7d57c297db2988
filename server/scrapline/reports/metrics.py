"""The one definition of each metric, used by the dashboard, staff performance and reports."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from typing import Any

from sqlalchemy import ColumnElement, Subquery, func, or_

from scrapline.core.schemas import GRAMS_PER_KG
from scrapline.models import Grouping, LeadStatus, Material, PickupStatus
from scrapline.reports import datasets


class Metric(StrEnum):
    LEADS_ADDED = auto()
    LEADS_CONVERTED = auto()
    LEADS_LOST = auto()
    CONVERSION_RATE = auto()
    INTERACTIONS = auto()
    PICKUPS_COLLECTED = auto()
    PICKUPS_FAILED = auto()
    STAGE_MOVES = auto()
    VEHICLES_CLOSED = auto()
    WEIGHT_RECEIVED = auto()
    WEIGHT_RECOVERED = auto()
    STEEL_RECOVERED = auto()
    AMOUNT_PAID = auto()
    PRICE_PER_KG = auto()
    DAYS_TO_CERTIFICATE = auto()
    ON_TIME_SHARE = auto()


class MetricUnit(StrEnum):
    """A `ratio` is between 0 and 1."""

    ITEMS = auto()
    RATIO = auto()
    KILOGRAMS = auto()
    DAYS = auto()
    PAISE = auto()


@dataclass(frozen=True, eq=False)
class MetricDefinition:
    """The numerator and denominator are additive aggregates, so a total is computed from their sums."""

    dataset: Subquery
    numerator: ColumnElement[Any]
    # The argument of `build_denominator` is the current time.
    build_denominator: Callable[[datetime], ColumnElement[Any]] | None = None
    unit: MetricUnit = MetricUnit.ITEMS
    # The metric can be neither grouped nor filtered by these, nor by a column that its dataset lacks.
    unsupported_dimensions: tuple[Grouping, ...] = ()


CONVERTED_LEAD_COUNT = func.count().filter(datasets.RESOLVED_LEADS.c.status == LeadStatus.CONVERTED)


RECOVERED_GRAMS = func.sum(datasets.RECOVERED_WEIGHTS.c.weight_grams)
PRICED_WEIGHT_KG = func.sum(datasets.YARD_RECEIPTS.c.weight_kg).filter(
    datasets.YARD_RECEIPTS.c.agreed_price_paise.is_not(None)
)


ON_TIME_TASK_FILTER = datasets.DUE_TASKS.c.done_at <= datasets.DUE_TASKS.c.occurred_at


def build_due_task_filter(now: datetime) -> ColumnElement[bool]:
    """Return a filter for the tasks that are done or overdue."""
    return or_(datasets.DUE_TASKS.c.done_at.is_not(None), datasets.DUE_TASKS.c.occurred_at < now)


METRIC_DEFINITIONS = {
    Metric.LEADS_ADDED: MetricDefinition(datasets.ADDED_LEADS, func.count()),
    Metric.LEADS_CONVERTED: MetricDefinition(
        datasets.RESOLVED_LEADS, CONVERTED_LEAD_COUNT, unsupported_dimensions=(Grouping.LOST_REASON,)
    ),
    Metric.LEADS_LOST: MetricDefinition(
        datasets.RESOLVED_LEADS,
        func.count().filter(datasets.RESOLVED_LEADS.c.status == LeadStatus.LOST),
        unsupported_dimensions=(Grouping.STAGE,),
    ),
    Metric.CONVERSION_RATE: MetricDefinition(
        datasets.RESOLVED_LEADS,
        numerator=CONVERTED_LEAD_COUNT,
        build_denominator=lambda _now: func.count(),
        unit=MetricUnit.RATIO,
        unsupported_dimensions=(Grouping.STAGE, Grouping.LOST_REASON),
    ),
    Metric.INTERACTIONS: MetricDefinition(datasets.INTERACTIONS, func.count()),
    Metric.PICKUPS_COLLECTED: MetricDefinition(
        datasets.FINISHED_PICKUPS,
        func.count().filter(datasets.FINISHED_PICKUPS.c.status == PickupStatus.COLLECTED),
    ),
    Metric.PICKUPS_FAILED: MetricDefinition(
        datasets.FINISHED_PICKUPS,
        func.count().filter(datasets.FINISHED_PICKUPS.c.status == PickupStatus.FAILED),
    ),
    Metric.STAGE_MOVES: MetricDefinition(datasets.ADVANCES, func.count()),
    Metric.VEHICLES_CLOSED: MetricDefinition(datasets.CLOSURES, func.count()),
    Metric.WEIGHT_RECEIVED: MetricDefinition(
        datasets.YARD_RECEIPTS,
        func.sum(datasets.YARD_RECEIPTS.c.weight_kg),
        unit=MetricUnit.KILOGRAMS,
    ),
    Metric.WEIGHT_RECOVERED: MetricDefinition(
        datasets.RECOVERED_WEIGHTS, RECOVERED_GRAMS / GRAMS_PER_KG, unit=MetricUnit.KILOGRAMS
    ),
    Metric.STEEL_RECOVERED: MetricDefinition(
        datasets.RECOVERED_WEIGHTS,
        RECOVERED_GRAMS.filter(datasets.RECOVERED_WEIGHTS.c.material == Material.STEEL) / GRAMS_PER_KG,
        unit=MetricUnit.KILOGRAMS,
    ),
    Metric.PRICE_PER_KG: MetricDefinition(
        datasets.YARD_RECEIPTS,
        numerator=func.sum(datasets.YARD_RECEIPTS.c.agreed_price_paise),
        build_denominator=lambda _now: PRICED_WEIGHT_KG,
        unit=MetricUnit.PAISE,
    ),
    Metric.AMOUNT_PAID: MetricDefinition(
        datasets.PAYMENTS, func.sum(datasets.PAYMENTS.c.amount_paise), unit=MetricUnit.PAISE
    ),
    Metric.DAYS_TO_CERTIFICATE: MetricDefinition(
        datasets.CERTIFICATIONS,
        numerator=func.sum(datasets.CERTIFICATIONS.c.days_since_collection),
        build_denominator=lambda _now: func.count(),
        unit=MetricUnit.DAYS,
    ),
    Metric.ON_TIME_SHARE: MetricDefinition(
        datasets.DUE_TASKS,
        numerator=func.count().filter(ON_TIME_TASK_FILTER),
        build_denominator=lambda now: func.count().filter(build_due_task_filter(now)),
        unit=MetricUnit.RATIO,
    ),
}

# Credits the user who converted the lead, where `leads_converted` credits the lead's owner.
CONVERSIONS_MADE = MetricDefinition(datasets.CONVERSIONS, func.count())
