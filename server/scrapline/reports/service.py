from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.core.errors import ErrorCode, InvalidInputError
from scrapline.models import Department, Grouping, LeadSource, Stage, User, VehicleCategory
from scrapline.reports.aggregation import Aggregate, GroupKey, MetricSeries, aggregate_metrics
from scrapline.reports.lost_reasons import KnownLostReason, merge_lost_reasons
from scrapline.reports.metrics import METRIC_DEFINITIONS
from scrapline.reports.options import validate_definition
from scrapline.reports.periods import TIME_GROUPINGS, DateRange, split_range
from scrapline.reports.schemas import ReportColumn, ReportDefinition, ReportGroup, ReportResult


async def get_filter_name(
    session: AsyncSession, model: type[User | Department], entity_id: UUID | None
) -> str | None:
    if entity_id is None:
        return None
    name = await session.scalar(select(model.name).where(model.id == entity_id))
    if name is None:
        message = f"filter id={entity_id} is not in table={model.__tablename__}"
        raise InvalidInputError(ErrorCode.UNKNOWN_FILTER_VALUE, message)
    return name


def merge_lost_reason_series(series: MetricSeries) -> MetricSeries:
    counts = merge_lost_reasons(
        {key or "": aggregate.numerator for key, aggregate in series.aggregates.items()}
    )
    return MetricSeries(series.definition, {label: Aggregate(count) for label, count in counts.items()})


def build_lost_reason_group(key: GroupKey) -> ReportGroup:
    if isinstance(key, KnownLostReason):
        return ReportGroup(lost_reason=key)
    # An erasure empties the reason.
    return ReportGroup(name=key) if key else ReportGroup(lost_reason="none")


async def list_dimension_groups(
    session: AsyncSession, definition: ReportDefinition, series_list: list[MetricSeries]
) -> dict[GroupKey, ReportGroup]:
    """Return stages in process order, and other groups in descending order of the first metric."""
    filters = definition.filters
    if definition.group_by == Grouping.STAGE:
        return {stage: ReportGroup(stage=stage) for stage in Stage if filters.stage in (None, stage)}

    groups: dict[GroupKey, ReportGroup]
    if definition.group_by == Grouping.SOURCE:
        groups = {
            source: ReportGroup(source=source) for source in LeadSource if filters.source in (None, source)
        }
    elif definition.group_by == Grouping.CATEGORY:
        groups = {category: ReportGroup(category=category or "none") for category in (*VehicleCategory, None)}
    elif definition.group_by == Grouping.LOST_REASON:
        groups = {key: build_lost_reason_group(key) for key in series_list[0].aggregates}
    else:
        model = User if definition.group_by == Grouping.OWNER else Department
        rows = await session.execute(select(model.id, model.name).order_by(model.name, model.id))
        names = [*((str(entity_id), name) for entity_id, name in rows), (None, None)]
        used_keys = {key for series in series_list for key in series.aggregates}
        groups = {key: ReportGroup(name=name) for key, name in names if key in used_keys}
    sorted_keys = sorted(groups, key=lambda key: series_list[0].get_value(key) or 0, reverse=True)
    return {key: groups[key] for key in sorted_keys}


async def run_report(
    session: AsyncSession, definition: ReportDefinition, *, timezone: ZoneInfo, now: datetime
) -> ReportResult:
    validate_definition(definition)
    owner_name = await get_filter_name(session, User, definition.filters.owner_id)
    # A saved report outlives its department, and then runs without that filter.
    department_id = definition.filters.department_id
    department = await session.get(Department, department_id) if department_id else None
    filters = definition.filters.model_copy(update={"department_id": department and department.id})

    is_time_series = definition.group_by in TIME_GROUPINGS
    periods: list[DateRange] = (
        split_range(definition, definition.group_by) if is_time_series else [definition]
    )
    series_list = await aggregate_metrics(
        session,
        [METRIC_DEFINITIONS[metric] for metric in definition.metrics],
        periods=periods,
        dimension=None if is_time_series else definition.group_by,
        filters=filters,
        timezone=timezone,
        now=now,
    )
    if definition.group_by == Grouping.LOST_REASON:
        series_list = [merge_lost_reason_series(series) for series in series_list]
    groups: dict[GroupKey, ReportGroup] = (
        {str(index): ReportGroup(period=period) for index, period in enumerate(periods)}
        if is_time_series
        else await list_dimension_groups(session, definition, series_list)
    )
    return ReportResult(
        groups=list(groups.values()),
        columns=[
            ReportColumn(
                metric=metric,
                unit=series.definition.unit,
                values=[series.get_value(key) for key in groups],
                total=series.compute_total(),
            )
            for metric, series in zip(definition.metrics, series_list, strict=True)
        ],
        is_empty=not any(series.aggregates for series in series_list),
        owner_name=owner_name,
        department_name=department.name if department else None,
    )
