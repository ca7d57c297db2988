"""Extends the search of leads to the numbers of a vehicle, and to the phones that a role may see."""

from sqlalchemy import ColumnElement, any_, exists, false, func, select, true

from scrapline.core.search import has_digit, match_all_words
from scrapline.core.text import compact_identifier
from scrapline.leads.search import match_lead_phones, match_lead_text
from scrapline.models import CURRENT_PICKUP_STATUSES, Lead, Pickup, Role, User, Vehicle, build_enum_filter
from scrapline.pickups.access import CUSTOMER_CONTACT_ROLES

MIN_NUMBER_LENGTH = 4
# A year can be part of thousands of certificate numbers, and PostgreSQL scans the array once for each row.
MAX_NUMBER_MATCHES = 200


def build_visible_phone_filter(user: User) -> ColumnElement[bool]:
    """Return the SQL form of `can_view_customer_contact`, as a filter of leads."""
    if user.role != Role.AGENT:
        return true() if user.role in CUSTOMER_CONTACT_ROLES else false()
    return (
        exists()
        .where(Vehicle.lead_id == Lead.id, Pickup.vehicle_id == Vehicle.id, Pickup.agent_id == user.id)
        .where(build_enum_filter(Pickup.status, CURRENT_PICKUP_STATUSES), ~Pickup.is_superseded)
        .correlate(Lead)
    )


def match_vehicle_numbers(word: str) -> ColumnElement[bool]:
    """Return a filter of the leads whose vehicle has `word` in a chassis, engine or certificate number."""
    number = compact_identifier(word)
    if len(number) < MIN_NUMBER_LENGTH or not has_digit(number):
        return false()
    lead_ids = (
        select(Vehicle.lead_id)
        .where(Vehicle.search_text.contains(number))
        .order_by(Vehicle.stage_entered_at.desc())
        .limit(MAX_NUMBER_MATCHES)
        .correlate(None)
    )
    # Unlike a join, an array lets each side of the enclosing OR use an index of `leads`.
    return Lead.id == any_(func.array(lead_ids.scalar_subquery()))


def build_vehicle_search_filter(search: str, user: User) -> ColumnElement[bool]:
    """Return a filter of the leads whose vehicle matches `search` in the fields that `user` may see."""
    can_view_phones = build_visible_phone_filter(user)

    def match_word(word: str) -> ColumnElement[bool]:
        return (
            match_lead_text(word) | (match_lead_phones(word) & can_view_phones) | match_vehicle_numbers(word)
        )

    return match_all_words(search, match_word)
