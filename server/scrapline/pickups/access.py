from scrapline.auth.access import SALES_ROLES
from scrapline.models import Pickup, Role, User

CUSTOMER_CONTACT_ROLES = (*SALES_ROLES, Role.COMPLIANCE)


def can_open_pickup(user: User, pickup: Pickup) -> bool:
    """Return whether `user` may see the customer's phone and address, which a pickup shows."""
    return user.role in CUSTOMER_CONTACT_ROLES or is_assigned_agent(user, pickup)


def is_assigned_agent(user: User, pickup: Pickup) -> bool:
    return user.role == Role.AGENT and pickup.agent_id == user.id and not pickup.is_superseded


def can_perform_pickup(user: User, pickup: Pickup) -> bool:
    return user.role == Role.MANAGER or is_assigned_agent(user, pickup)
