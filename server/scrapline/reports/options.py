"""The valid combinations of metrics, filters, grouping and range."""

from scrapline.core.errors import ErrorCode, InvalidInputError
from scrapline.models import Grouping
from scrapline.reports.metrics import METRIC_DEFINITIONS, Metric
from scrapline.reports.periods import MAX_RANGE_DAYS, validate_range_length
from scrapline.reports.schemas import GroupingOption, ReportDefinition, ReportOptions

# Only a report by day can exceed this limit within MAX_RANGE_DAYS.
MAX_DAY_GROUPS = 366
# Each of these needs a dataset with a column of its name.
COLUMN_DIMENSIONS = (Grouping.SOURCE, Grouping.STAGE, Grouping.CATEGORY, Grouping.LOST_REASON)


def supports_dimension(metric: Metric, dimension: Grouping) -> bool:
    definition = METRIC_DEFINITIONS[metric]
    lacks_column = dimension in COLUMN_DIMENSIONS and dimension not in definition.dataset.c
    return not lacks_column and dimension not in definition.unsupported_dimensions


def get_max_range_days(grouping: Grouping) -> int:
    return MAX_DAY_GROUPS if grouping == Grouping.DAY else MAX_RANGE_DAYS


def validate_definition(definition: ReportDefinition) -> None:
    validate_range_length(definition)
    if definition.day_count > get_max_range_days(definition.group_by):
        message = f"day_count={definition.day_count} exceeds MAX_DAY_GROUPS={MAX_DAY_GROUPS}"
        raise InvalidInputError(ErrorCode.TOO_MANY_GROUPS, message)
    for dimension in (definition.group_by, *definition.filters.get_values()):
        for metric in definition.metrics:
            if not supports_dimension(metric, dimension):
                message = f"metric={metric} cannot be grouped or filtered by dimension={dimension}"
                raise InvalidInputError(ErrorCode.UNSUPPORTED_COMBINATION, message)


def build_report_options() -> ReportOptions:
    return ReportOptions(
        groupings=[
            GroupingOption(
                grouping=grouping,
                metrics=[metric for metric in Metric if supports_dimension(metric, grouping)],
                max_range_days=get_max_range_days(grouping),
            )
            for grouping in Grouping
        ],
        max_range_days=MAX_RANGE_DAYS,
    )
