"""The types of a lead's papers, and of the certificates and gaps in a vehicle's file."""

from enum import StrEnum, auto
from typing import TypedDict


class SellerType(StrEnum):
    OWNER = auto()
    REPRESENTATIVE = auto()
    HEIR = auto()
    COMPANY = auto()
    AUCTION_BUYER = auto()


class Paper(StrEnum):
    ORIGINAL_RC = auto()
    # Replaces ORIGINAL_RC for a vehicle that was never registered.
    INVOICE = auto()
    IDENTITY_PROOF = auto()
    WRITTEN_AUTHORIZATION = auto()
    LETTER_OF_AUTHORITY = auto()
    REPRESENTATIVE_PROOF = auto()
    DEATH_CERTIFICATE = auto()
    SUCCESSION_PROOF = auto()
    SALE_ORDER = auto()


class RegisterCheck(StrEnum):
    """A look-up in the government's register."""

    LOAN = auto()
    DUES = auto()
    THEFT_RECORD = auto()
    BLACKLIST = auto()


class CheckResult(StrEnum):
    CLEAR = auto()
    PROBLEM = auto()
    NOT_CHECKED = auto()


class StoredCheck(TypedDict):
    result: CheckResult
    user_name: str
    # ISO 8601.
    checked_at: str


class StoredPapers(TypedDict):
    seller_type: SellerType | None
    registered_owner_name: str
    ready_papers: list[Paper]
    # A check with the result `not_checked` has no entry.
    checks: dict[RegisterCheck, StoredCheck]


class PaperChange(TypedDict):
    # "seller_type", "registered_owner_name", a `Paper` or a `RegisterCheck`.
    field: str
    old_value: str | bool | None
    new_value: str | bool | None


class CertificateKind(StrEnum):
    DEPOSIT = auto()
    SCRAPPING = auto()


class MissingRecord(StrEnum):
    DEPOSIT_NUMBER = auto()
    DEPOSIT_COPY = auto()
    SCRAPPING_NUMBER = auto()
    SCRAPPING_COPY = auto()
    CHASSIS_NUMBER = auto()
    CUTOUT_PHOTO = auto()
    LOAN_PROBLEM = auto()
    DUES_PROBLEM = auto()
    THEFT_RECORD_PROBLEM = auto()
    BLACKLIST_PROBLEM = auto()
