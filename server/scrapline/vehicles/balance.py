from sqlalchemy import Boolean, case, literal_column

from scrapline.models import UNCANCELLED_VEHICLE_FILTER, Stage, Vehicle
from scrapline.models.vehicle import UNPAID_PREDICATE
from scrapline.vehicles.schemas import Balance

# The predicate has no parameters: a generic plan cannot match them to a partial index.
UNPAID_FILTER = literal_column(f"({UNPAID_PREDICATE})", Boolean)
# These columns are the SQL form of `build_balance`.
BALANCE_COLUMNS = (
    Vehicle.paid_paise,
    case((UNCANCELLED_VEHICLE_FILTER, Vehicle.agreed_price_paise - Vehicle.paid_paise)).label("due_paise"),
    UNPAID_FILTER.is_(True).label("is_unpaid"),
)


def get_due_paise(vehicle: Vehicle) -> int | None:
    if vehicle.agreed_price_paise is None or vehicle.is_cancelled:
        return None
    return vehicle.agreed_price_paise - vehicle.paid_paise


def is_unpaid(vehicle: Vehicle) -> bool:
    """Return whether `vehicle` matches `UNPAID_FILTER`."""
    if vehicle.is_cancelled or vehicle.stage == Stage.PICKUP_SCHEDULED:
        return False
    if vehicle.agreed_price_paise is None:
        return vehicle.stage != Stage.CLOSED
    return vehicle.paid_paise < vehicle.agreed_price_paise


def build_balance(vehicle: Vehicle) -> Balance:
    return Balance(
        paid_paise=vehicle.paid_paise, due_paise=get_due_paise(vehicle), is_unpaid=is_unpaid(vehicle)
    )
