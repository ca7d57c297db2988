"""The English labels of enum values in exported files."""

from scrapline.models import Grouping, LeadSource
from scrapline.reports.metrics import Metric

IRREGULAR_LABELS: dict[str, str] = {
    Grouping.WEEK: "Week from",
    Grouping.MONTH: "Month from",
    LeadSource.WALK_IN: "Walk-in",
    Metric.AMOUNT_PAID: "Amount paid (₹)",
    Metric.ON_TIME_SHARE: "Tasks on time",
    Metric.WEIGHT_RECEIVED: "Weight received (kg)",
}


def format_label(enum_value: str) -> str:
    return IRREGULAR_LABELS.get(enum_value, enum_value.replace("_", " ").capitalize())
