from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from scrapline.auth.access import MATERIAL_RECORDER_ROLES, STOCK_ADJUSTER_ROLES, can_edit
from scrapline.models import ADJUSTMENT_KINDS, MaterialEntryKind, Role, User


def get_recorder_roles(kind: MaterialEntryKind) -> Collection[Role]:
    return STOCK_ADJUSTER_ROLES if kind in ADJUSTMENT_KINDS else MATERIAL_RECORDER_ROLES


def can_void_entry(
    user: User, *, kind: MaterialEntryKind, recorder_id: UUID, received_at: datetime, now: datetime
) -> bool:
    """Return whether `user` may void the entry. The yard voids only its own, within `EDIT_WINDOW`."""
    is_recent_own_entry = can_edit(user, owner_id=recorder_id, created_at=received_at, now=now)
    return user.role in get_recorder_roles(kind) and (user.role != Role.YARD or is_recent_own_entry)
