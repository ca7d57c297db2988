"""Masks a customer's details in text that quotes their phone but is not linked to their leads."""

import re
from collections.abc import Collection, Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Text, Uuid, literal_column, select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.core.text import MASK_CHARACTER
from scrapline.erasure.phone_search import Span, build_quoted_phone_filter, find_phone_spans
from scrapline.leads.service import set_registration
from scrapline.models import Entity, Lead
from scrapline.models.free_text import AUDITED_TEXT_COLUMNS, MUTABLE_TEXT_COLUMNS, render_free_text

# These columns describe another customer, who can have the same name or address as the erased one.
NAME_COLUMN_NAMES = ("customer_name", "name", "inquirer_name", "papers", "make", "model")
ADDRESS_COLUMN_NAMES = ("address", "street")


@dataclass(frozen=True)
class CustomerDetails:
    phones: list[str]
    phone_region: str
    names: set[str]
    addresses: set[str]

    def list_phone_spans(self, text: str) -> list[Span]:
        return [span for phone in self.phones for span in find_phone_spans(text, phone, self.phone_region)]


def list_phrase_spans(text: str, phrases: Collection[str]) -> list[Span]:
    patterns = (r"\s+".join(map(re.escape, phrase.split())) for phrase in phrases if phrase.strip())
    return [
        match.span()
        for pattern in patterns
        for match in re.finditer(rf"(?<![^\W\d]){pattern}(?![^\W\d])", text, re.IGNORECASE)
    ]


def mask_spans(text: str, spans: Iterable[Span]) -> str:
    """Return the masked text. It keeps its length, on which a comment's mention spans depend."""
    for start, end in spans:
        text = text[:start] + MASK_CHARACTER * (end - start) + text[end:]
    return text


def mask_text(text: str, column_name: str, details: CustomerDetails) -> str:
    phone_spans = details.list_phone_spans(text)
    if not phone_spans and column_name in (*NAME_COLUMN_NAMES, *ADDRESS_COLUMN_NAMES):
        return text
    phrases = details.names if column_name in ADDRESS_COLUMN_NAMES else details.names | details.addresses
    return mask_spans(text, phone_spans + list_phrase_spans(text, phrases))


def mask_row(row: Entity, details: CustomerDetails) -> None:
    for column in MUTABLE_TEXT_COLUMNS[type(row)]:
        if isinstance(text := getattr(row, column.key), str):
            setattr(row, column.key, mask_text(text, column.key, details))
    if isinstance(row, Lead):
        # The search text repeats the name, the make and the model.
        set_registration(row, row.registration_number or "")
        if row.papers:
            owner_name = mask_text(row.papers["registered_owner_name"], "papers", details)
            row.papers = {**row.papers, "registered_owner_name": owner_name}


async def mask_customer_details(session: AsyncSession, details: CustomerDetails) -> list[UUID]:
    """Mask each row that holds one of the phones, and return the ids. A name alone is ambiguous."""
    masked_ids = []
    for model in MUTABLE_TEXT_COLUMNS:
        rows = await session.execute(
            select(model, literal_column(render_free_text(model), Text))
            .where(build_quoted_phone_filter(model, details.phones))
            .with_for_update(key_share=True)
        )
        for row, free_text in rows:
            if details.list_phone_spans(free_text):
                mask_row(row, details)
                masked_ids.append(row.id)
    return masked_ids


async def list_kept_record_vehicle_ids(session: AsyncSession, details: CustomerDetails) -> list[UUID | None]:
    """Return the `vehicle_id` of each audited record that holds one of the phones."""
    vehicle_ids: list[UUID | None] = []
    for model in AUDITED_TEXT_COLUMNS:
        rows = await session.execute(
            select(literal_column("vehicle_id", Uuid), literal_column(render_free_text(model), Text))
            .select_from(model)
            .where(build_quoted_phone_filter(model, details.phones))
        )
        vehicle_ids += [vehicle_id for vehicle_id, free_text in rows if details.list_phone_spans(free_text)]
    return vehicle_ids
