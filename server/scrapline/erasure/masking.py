"""Masks a customer's details in text that quotes their phone but is not linked to their leads."""

import re
from collections.abc import Sequence

import phonenumbers
from sqlalchemy import Select, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from scrapline.core.database import force_custom_plans
from scrapline.models import Comment, Customer, Entity, Interaction, Lead, Notification, Task
from scrapline.models.base import extract_digits
from scrapline.models.lead import UNPARSED_COLUMN_NAMES

# Each model has a `build_digits_index` of these columns, in this order.
FREE_TEXT_COLUMNS: dict[type[Entity], list[InstrumentedAttribute[str]]] = {
    Lead: [Lead.notes, *(getattr(Lead, name) for name in UNPARSED_COLUMN_NAMES)],
    Interaction: [Interaction.note],
    Task: [Task.title, Task.description],
    Comment: [Comment.text],
    Notification: [Notification.subject, Notification.detail],
}


def build_phone_pattern(phone: str) -> str:
    """Match `phone` with or without its prefix and separators, in both PostgreSQL and Python."""
    number = phonenumbers.parse(phone)
    digits = "[ .-]?".join(str(number.national_number))
    return rf"(?<!\d)(?:\+?{number.country_code}[ -]?|0)?{digits}(?!\d)"


def select_rows_with_phone(model: type[Entity], phone: str) -> Select[Entity]:
    columns = FREE_TEXT_COLUMNS[model]
    digits = extract_digits(*(column.key for column in columns))
    return select(model).where(
        # This condition repeats the predicate of the partial index, so that PostgreSQL uses it.
        digits != "",
        # The index finds a superset: the digits may be part of a longer number, or of several.
        digits.contains(str(phonenumbers.parse(phone).national_number)),
        or_(*(column.regexp_match(build_phone_pattern(phone)) for column in columns)),
    )


async def mask_customer_details(session: AsyncSession, customer: Customer, leads: Sequence[Lead]) -> None:
    """Mask the phone, name and address in each row that holds the phone. A name alone is ambiguous."""
    phone_pattern = build_phone_pattern(customer.phone)
    details = {customer.name, customer.address}
    details.update(detail for lead in leads for detail in (lead.customer_name, lead.address))
    # Sort the longest first, so that a first name does not match in place of the full name.
    detail_patterns = [
        rf"(?<!\w){re.escape(detail)}(?!\w)" for detail in sorted(details - {""}, key=len, reverse=True)
    ]
    pattern = re.compile("|".join([phone_pattern, *detail_patterns]), re.IGNORECASE)

    await force_custom_plans(session)
    for model, columns in FREE_TEXT_COLUMNS.items():
        for row in await session.scalars(select_rows_with_phone(model, customer.phone).with_for_update()):
            for column in columns:
                # The mask keeps the text's length, on which a comment's mention spans depend.
                masked_text = pattern.sub(lambda match: "*" * len(match[0]), getattr(row, column.key))
                setattr(row, column.key, masked_text)
