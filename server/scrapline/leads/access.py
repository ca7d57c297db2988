from sqlalchemy import ColumnElement, exists, or_, true

from scrapline.auth.access import SALES_ROLES
from scrapline.models import Lead, Pickup, Role, User, Vehicle


def can_open_lead(user: User, lead: Lead) -> bool:
    return user.role in SALES_ROLES or lead.owner_id == user.id


def build_visible_lead_filter(user: User) -> ColumnElement[bool]:
    """Return the SQL form of `can_open_lead`."""
    return true() if user.role in SALES_ROLES else Lead.owner_id == user.id


def build_loggable_lead_filter(user: User) -> ColumnElement[bool]:
    """Return a filter for the leads that `user` may open, or whose customer they contact about an order."""
    if user.role == Role.COMPLIANCE:
        return or_(build_visible_lead_filter(user), exists().where(Vehicle.lead_id == Lead.id))
    if user.role != Role.AGENT:
        return build_visible_lead_filter(user)
    has_pickup = exists().where(
        Vehicle.lead_id == Lead.id,
        Pickup.vehicle_id == Vehicle.id,
        Pickup.agent_id == user.id,
        ~Pickup.is_superseded,
    )
    return or_(build_visible_lead_filter(user), has_pickup)
