"""Decides whether two rows, leads or inquiries of one customer describe the same vehicle."""

import re
from collections.abc import Mapping
from typing import Any, NamedTuple, Self

from scrapline.core.text import compact_identifier
from scrapline.leads.search import build_registration_key

# The current series, the series before 1989, the Bharat series, and a chassis number.
FULL_REGISTRATION = re.compile(
    r"[a-z]{2}\d{1,2}(?:[a-z]{1,3}\d{1,4}|\d{4})|[a-z]{3}\d{3,4}|\d\dbh\d{4}[a-z]{1,2}|\w{11}\d{6}"
)


class VehicleKey(NamedTuple):
    """The normalized details of a vehicle. An unknown detail is empty."""

    full_registration: str
    # Such as "hr26", which unrelated vehicles share.
    partial_registration: str
    model_words: tuple[str, ...]
    year: str
    category: str

    def get_identity(self) -> str:
        """Return the text that identifies the vehicle. Stored digests cover it, so it must not change."""
        description = "".join(self.model_words) or self.category
        return self.full_registration or f"{self.partial_registration}{description}{self.year}"

    def has_registration_of(self, other: Self) -> bool:
        registration = self.full_registration or self.partial_registration
        return (other.full_registration or other.partial_registration) in registration

    def has_model_of(self, other: Self) -> bool:
        return all(word in "".join(self.model_words) for word in other.model_words)

    def has_other_category_than(self, other: Self) -> bool:
        """Return False if both keys have a model, because offices put one model in several categories."""
        if self.model_words and other.model_words:
            return False
        return bool(self.category and other.category) and self.category != other.category

    def is_same_vehicle(self, other: Self) -> bool:
        """Return True unless a detail that both keys have differs. Two full registrations decide alone."""
        if self.full_registration and other.full_registration:
            return self.full_registration == other.full_registration
        return (
            (self.has_registration_of(other) or other.has_registration_of(self))
            and (self.has_model_of(other) or other.has_model_of(self))
            and (self.year == other.year or not self.year or not other.year)
            and not self.has_other_category_than(other)
        )

    def add_details(self, other: Self) -> Self:
        """Return this key with its unknown details taken from `other`."""
        return other._replace(**{name: detail for name, detail in self._asdict().items() if detail})


def is_full_registration(registration_number: str) -> bool:
    return FULL_REGISTRATION.fullmatch(compact_identifier(registration_number)) is not None


def build_vehicle_key(values: Mapping[Any, Any]) -> VehicleKey:
    """Return the key for the `registration_number`, `make`, `model`, `year` and `category` in `values`."""
    registration_key = build_registration_key(values["registration_number"]) or ""
    is_full = registration_key and is_full_registration(values["registration_number"])
    return VehicleKey(
        full_registration=registration_key if is_full else "",
        partial_registration="" if is_full else registration_key,
        model_words=tuple(map(compact_identifier, f"{values['make']} {values['model']}".split())),
        year=str(values["year"] or ""),
        category=str(values["category"] or ""),
    )
