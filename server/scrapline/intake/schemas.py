from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field, field_validator

from scrapline.core.schemas import ApiModel, RequestModel
from scrapline.intake.limits import MAX_COLUMN_COUNT, MAX_FILE_BYTES, MAX_OWNER_COUNT
from scrapline.leads.schemas import LeadFields, UnparsedCells


class ImportField(StrEnum):
    """The values are attribute names of `LeadFields`."""

    CUSTOMER_NAME = auto()
    PHONE = auto()
    REGISTRATION_NUMBER = auto()
    MAKE = auto()
    MODEL = auto()
    YEAR = auto()
    FUEL = auto()
    SOURCE = auto()
    ADDRESS = auto()
    NOTES = auto()


REQUIRED_FIELDS = (ImportField.CUSTOMER_NAME, ImportField.PHONE)


class ColumnMatch(RequestModel):
    field: ImportField
    column_index: int = Field(ge=0, lt=MAX_COLUMN_COUNT)


class PreviewOptions(RequestModel):
    sheet_index: int | None = Field(default=None, ge=0)
    matches: list[ColumnMatch] | None = Field(default=None, description="null matches columns by header.")

    @field_validator("matches")
    @classmethod
    def validate_matches(cls, matches: list[ColumnMatch] | None) -> list[ColumnMatch] | None:
        if matches and len({match.field for match in matches}) < len(matches):
            raise ValueError("matches must not repeat a field")
        return matches


class ImportOptions(PreviewOptions):
    owner_ids: list[UUID] = Field(min_length=1, max_length=MAX_OWNER_COUNT)


class PreviewForm(ApiModel):
    file: bytes = Field(max_length=MAX_FILE_BYTES)
    options: PreviewOptions = PreviewOptions()


class ImportForm(PreviewForm):
    options: ImportOptions


class ImportColumn(ApiModel):
    index: int
    letter: str
    header: str
    sample_value: str


class CellErrorCode(StrEnum):
    MISSING = auto()
    TOO_LONG = auto()
    INVALID_PHONE = auto()
    SCIENTIFIC_NOTATION = auto()
    LOST_CHARACTERS = auto()


class CellError(ApiModel):
    field: ImportField
    code: CellErrorCode
    value: str


class ImportRow(ApiModel):
    row_number: int = Field(description="As a spreadsheet program shows it.")
    customer_name: str


class InvalidRow(ImportRow):
    errors: list[CellError]


class DuplicateReason(StrEnum):
    EARLIER_ROW = auto()
    ALREADY_IMPORTED = auto()
    REGISTRATION = auto()
    PHONE = auto()


class DuplicateRow(ImportRow):
    registration_number: str
    reason: DuplicateReason
    earlier_row_number: int | None


class NewRow(UnparsedCells, LeadFields):
    row_number: int


class ImportPreview(ApiModel):
    sheet_names: list[str] = Field(description="Empty for a text file.")
    sheet_index: int
    columns: list[ImportColumn]
    matches: list[ColumnMatch]
    required_fields: list[ImportField]
    row_count: int
    new_count: int
    duplicate_count: int
    new_rows: list[NewRow] = Field(description="The first rows only.")
    duplicate_rows: list[DuplicateRow] = Field(description="The first rows only.")
    invalid_rows: list[InvalidRow]


class ImportResult(ApiModel):
    imported_count: int
    duplicate_count: int
    invalid_count: int
    first_follow_up_at: datetime | None
    last_follow_up_at: datetime | None
