"""What the owner of a lead may still change after `EDIT_WINDOW`."""

from datetime import datetime
from typing import Any

from scrapline.auth.access import QUOTE_ROLES, require_edit_access
from scrapline.leads.schemas import OptionalLeadField
from scrapline.models import Lead, User


def list_fillable_fields(lead: Lead, user: User) -> list[OptionalLeadField]:
    """Return the quote and the empty fields if `user` owns `lead`, and otherwise none."""
    if user.id != lead.owner_id or lead.erased_at:
        return []
    return [
        field
        for field in OptionalLeadField
        if (
            user.role in QUOTE_ROLES
            if field == OptionalLeadField.QUOTED_PRICE_PAISE
            else not getattr(lead, field)
        )
    ]


def require_lead_edit_access(lead: Lead, values: dict[str, Any], *, user: User, now: datetime) -> None:
    """Raise ForbiddenError unless `user` may edit `lead`, or owns it and changes only fillable fields."""
    changed_names = {name for name, value in values.items() if value != getattr(lead, name)}
    if user.id != lead.owner_id or not changed_names.issubset(list_fillable_fields(lead, user)):
        require_edit_access(user, owner_id=lead.owner_id, created_at=lead.created_at, now=now)
