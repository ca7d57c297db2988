from scrapline.errors import ErrorCode, ForbiddenError
from scrapline.models import Role, Stage, User, Vehicle
from scrapline.pickups.access import CUSTOMER_CONTACT_ROLES, is_assigned_agent
from scrapline.vehicles.stages import STAGE_DEFINITIONS

ROLLBACK_ROLES = (Role.MANAGER,)


def is_current_agent(user: User, vehicle: Vehicle) -> bool:
    return vehicle.current_pickup is not None and is_assigned_agent(user, vehicle.current_pickup)


def can_view_customer_contact(user: User, vehicle: Vehicle) -> bool:
    return user.role in CUSTOMER_CONTACT_ROLES or is_current_agent(user, vehicle)


def get_allowed_stages(user: User, vehicle: Vehicle) -> list[Stage]:
    """Return the stages of `vehicle` that `user` may enter or correct."""
    if user.role == Role.AGENT and not is_current_agent(user, vehicle):
        return []
    return [stage for stage, definition in STAGE_DEFINITIONS.items() if user.role in definition.roles]


def require_stage_access(user: User, vehicle: Vehicle, stage: Stage) -> None:
    if stage not in get_allowed_stages(user, vehicle):
        message = f"user with role={user.role} may not record stage={stage} of vehicle id={vehicle.id}"
        raise ForbiddenError(ErrorCode.FORBIDDEN, message)
