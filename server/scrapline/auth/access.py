"""Access rules that several features share. A feature's own rules are in its `access.py`."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from scrapline.core.errors import ErrorCode, ForbiddenError
from scrapline.models import Role, User

MANAGEMENT_ROLES = (Role.MANAGER, Role.ADMIN)
SALES_ROLES = (Role.TELECALLER, *MANAGEMENT_ROLES)
PAYMENT_VIEWER_ROLES = (*SALES_ROLES, Role.COMPLIANCE)
QUOTE_ROLES = (*PAYMENT_VIEWER_ROLES, Role.AGENT)
AUDIT_ROLES = (Role.COMPLIANCE, *MANAGEMENT_ROLES)
PAPER_EDITOR_ROLES = (*SALES_ROLES, Role.COMPLIANCE)
MATERIAL_VIEWER_ROLES = (Role.YARD, *AUDIT_ROLES)
MATERIAL_RECORDER_ROLES = (Role.YARD, Role.COMPLIANCE, Role.MANAGER)
STOCK_ADJUSTER_ROLES = (Role.MANAGER,)

EDIT_WINDOW = timedelta(hours=24)


def require_role(user: User, allowed_roles: Collection[Role]) -> None:
    if user.role not in allowed_roles:
        message = f"role={user.role} is not in allowed_roles=[{', '.join(allowed_roles)}]"
        raise ForbiddenError(ErrorCode.FORBIDDEN, message)


def can_edit(user: User, *, owner_id: UUID | None, created_at: datetime, now: datetime) -> bool:
    """Return True for the owner within `EDIT_WINDOW`, and for managers and admins at any time."""
    return user.role in MANAGEMENT_ROLES or (user.id == owner_id and now - created_at <= EDIT_WINDOW)


def require_edit_access(user: User, *, owner_id: UUID | None, created_at: datetime, now: datetime) -> None:
    if can_edit(user, owner_id=owner_id, created_at=created_at, now=now):
        return
    if user.id != owner_id:
        raise ForbiddenError(ErrorCode.FORBIDDEN, f"user id={user.id} is not owner_id={owner_id}")
    message = f"created_at={created_at.isoformat()} is older than EDIT_WINDOW={EDIT_WINDOW}"
    raise ForbiddenError(ErrorCode.EDIT_WINDOW_EXPIRED, message)
