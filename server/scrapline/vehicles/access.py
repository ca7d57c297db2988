from scrapline.auth.access import PAYMENT_VIEWER_ROLES, SALES_ROLES
from scrapline.core.errors import ErrorCode, ForbiddenError
from scrapline.media.access import DOCUMENT_VIEWER_ROLES
from scrapline.models import EvidenceAddition, OrderRecordKind, Role, Stage, StageRecord, User, Vehicle
from scrapline.pickups.access import CUSTOMER_CONTACT_ROLES, is_assigned_agent
from scrapline.vehicles.stages import PREVIOUS_STAGES, STAGE_DEFINITIONS, is_before_stage

ROLLBACK_ROLES = (Role.MANAGER,)
HOLD_ROLES = (Role.COMPLIANCE, Role.MANAGER)
CERTIFICATE_ROLES = (Role.COMPLIANCE,)
# These roles correct a vehicle's identity, and any stage of a closed vehicle.
FILE_CORRECTION_ROLES = (Role.COMPLIANCE, Role.MANAGER)
EVIDENCE_STRIKE_ROLES = (Role.COMPLIANCE,)
PAYER_ROLES = (Role.COMPLIANCE, Role.MANAGER)
YARD_POSITION_ROLES = (Role.YARD, Role.MANAGER)


def is_current_agent(user: User, vehicle: Vehicle) -> bool:
    return vehicle.current_pickup is not None and is_assigned_agent(user, vehicle.current_pickup)


def was_pickup_agent(user: User, vehicle: Vehicle) -> bool:
    return any(pickup.was_assigned_to(user) for pickup in vehicle.pickups)


def can_view_customer_contact(user: User, vehicle: Vehicle) -> bool:
    return user.role in CUSTOMER_CONTACT_ROLES or is_current_agent(user, vehicle)


def get_allowed_stages(user: User, vehicle: Vehicle) -> list[Stage]:
    """Return the stages of `vehicle` that `user` may enter or correct."""
    if vehicle.stage == Stage.CLOSED:
        return list(PREVIOUS_STAGES) if user.role in FILE_CORRECTION_ROLES else []
    if vehicle.is_cancelled or (user.role == Role.AGENT and not is_current_agent(user, vehicle)):
        return []
    stages = [stage for stage, definition in STAGE_DEFINITIONS.items() if user.role in definition.roles]
    # Collected holds the registration document, which only compliance replaces once it is verified.
    replaces_documents = user.role == Role.COMPLIANCE and has_verified_documents(vehicle)
    receives_drop_off = user.role == Role.YARD and vehicle.is_drop_off
    return [Stage.COLLECTED, *stages] if replaces_documents or receives_drop_off else stages


def has_verified_documents(vehicle: Vehicle) -> bool:
    return not is_before_stage(vehicle.stage, Stage.DOCUMENTS_VERIFIED)


def can_replace_documents(user: User, vehicle: Vehicle) -> bool:
    return user.role == Role.COMPLIANCE or not has_verified_documents(vehicle)


def can_add_evidence(user: User, vehicle: Vehicle, stage: Stage) -> bool:
    """Return whether `user` could have recorded `stage` at some time, since evidence can arrive late."""
    awaited_drop_off = user.role == Role.YARD and vehicle.find_last_order_record(OrderRecordKind.DROP_OFF)
    if stage == Stage.COLLECTED and (awaited_drop_off or was_pickup_agent(user, vehicle)):
        return True
    has_stage_role = user.role != Role.AGENT and user.role in STAGE_DEFINITIONS[stage].roles
    return has_stage_role or stage in get_allowed_stages(user, vehicle)


def require_stage_access(user: User, vehicle: Vehicle, stage: Stage) -> None:
    if stage not in get_allowed_stages(user, vehicle):
        message = f"user with role={user.role} may not record stage={stage} of vehicle id={vehicle.id}"
        code = ErrorCode.VEHICLE_CLOSED if vehicle.stage == Stage.CLOSED else ErrorCode.FORBIDDEN
        raise ForbiddenError(code, message)


def can_roll_back_stage(user: User, vehicle: Vehicle) -> bool:
    return user.role in ROLLBACK_ROLES and vehicle.stage in PREVIOUS_STAGES and not vehicle.is_cancelled


def can_book_pickup(user: User, vehicle: Vehicle) -> bool:
    is_unbooked = vehicle.stage == Stage.PICKUP_SCHEDULED and vehicle.current_pickup is None
    return user.role in SALES_ROLES and is_unbooked and not (vehicle.is_held or vehicle.is_cancelled)


def can_view_price(user: User, vehicle: Vehicle) -> bool:
    return user.role in PAYMENT_VIEWER_ROLES or is_current_agent(user, vehicle)


def can_set_price(user: User, vehicle: Vehicle) -> bool:
    """Return whether `user` may set the price. Sales roles may only until collection or a payment."""
    is_negotiable = vehicle.stage == Stage.PICKUP_SCHEDULED and vehicle.paid_paise == 0
    return not vehicle.is_cancelled and user.role in (PAYMENT_VIEWER_ROLES if is_negotiable else PAYER_ROLES)


def can_view_signature(user: User, collection: StageRecord | EvidenceAddition) -> bool:
    return user.role in DOCUMENT_VIEWER_ROLES or collection.user_id == user.id


def can_share_receipt(user: User, vehicle: Vehicle) -> bool:
    is_involved = can_view_customer_contact(user, vehicle) or (user.role == Role.YARD and vehicle.is_drop_off)
    return is_involved and vehicle.stage != Stage.PICKUP_SCHEDULED and not vehicle.is_cancelled


def can_set_yard_position(user: User, vehicle: Vehicle) -> bool:
    return user.role in YARD_POSITION_ROLES and vehicle.yard_received_at is not None and vehicle.is_in_process


def can_hold_vehicle(user: User, vehicle: Vehicle) -> bool:
    return user.role in HOLD_ROLES and vehicle.is_in_process and not vehicle.is_held


def get_cancellation_cutoff(user: User, vehicle: Vehicle) -> Stage | None:
    """Return the first stage at which `user` can no longer cancel, or None if `user` never can."""
    if user.role == Role.MANAGER:
        return Stage.DEPOLLUTED
    return Stage.COLLECTED if user.id == vehicle.lead.owner_id else None


def can_cancel_order(user: User, vehicle: Vehicle) -> bool:
    cutoff_stage = get_cancellation_cutoff(user, vehicle)
    return (
        not vehicle.is_cancelled and cutoff_stage is not None and is_before_stage(vehicle.stage, cutoff_stage)
    )


def can_record_certificate(user: User, vehicle: Vehicle) -> bool:
    """Return whether `user` may set the Certificate of Deposit number.

    An existing number stays editable after a cancellation or a rollback, so that it can be freed.
    """
    is_in_custody = vehicle.stage != Stage.PICKUP_SCHEDULED and not vehicle.is_cancelled
    return (
        user.role in CERTIFICATE_ROLES
        and is_before_stage(vehicle.stage, Stage.CERTIFICATE_ISSUED)
        and (is_in_custody or vehicle.deposit_certificate_no is not None)
    )
