"""The English labels of enum values in exported files."""

from scrapline.models import Grouping, LeadSource, Material, VehicleCategory
from scrapline.reports.metrics import Metric

IRREGULAR_LABELS: dict[str, str] = {
    Grouping.WEEK: "Week from",
    Grouping.MONTH: "Month from",
    LeadSource.WALK_IN: "Walk-in",
    Material.REUSABLE_PARTS: "Parts for reuse",
    Material.STEEL: "Steel and iron",
    Metric.AMOUNT_PAID: "Amount paid (₹)",
    Metric.ON_TIME_SHARE: "Tasks on time",
    Metric.PRICE_PER_KG: "Price per kg (₹)",
    Metric.STEEL_RECOVERED: "Steel recovered (kg)",
    Metric.WEIGHT_RECEIVED: "Weight received (kg)",
    Metric.WEIGHT_RECOVERED: "Weight recovered (kg)",
    VehicleCategory.THREE_WHEELER: "Three-wheeler",
    VehicleCategory.TWO_WHEELER: "Two-wheeler",
}


def format_label(enum_value: str) -> str:
    return IRREGULAR_LABELS.get(enum_value, enum_value.replace("_", " ").capitalize())
