from sqlalchemy import case

from scrapline.models import UNCANCELLED_VEHICLE_FILTER, Vehicle
from scrapline.vehicles.schemas import Balance

# These columns are the SQL form of `build_balance`.
BALANCE_COLUMNS = (
    Vehicle.paid_paise,
    case((UNCANCELLED_VEHICLE_FILTER, Vehicle.agreed_price_paise - Vehicle.paid_paise)).label("due_paise"),
    Vehicle.is_unpaid,
)


def get_due_paise(vehicle: Vehicle) -> int | None:
    if vehicle.agreed_price_paise is None or vehicle.is_cancelled:
        return None
    return vehicle.agreed_price_paise - vehicle.paid_paise


def build_balance(vehicle: Vehicle) -> Balance:
    """Return the balance of `vehicle`, whose changes must have been flushed."""
    return Balance.from_entity(vehicle, due_paise=get_due_paise(vehicle))
