from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from pydantic import Field, field_validator

from scrapline.core.schemas import ApiModel, RequestModel
from scrapline.idempotency import IdempotentWrite
from scrapline.intake.choices import MAX_TERM_LENGTH
from scrapline.intake.limits import (
    MAX_COLUMN_COUNT,
    MAX_CORRECTION_LENGTH,
    MAX_FILE_BYTES,
    MAX_OWNER_COUNT,
    MAX_ROW_COUNT,
)
from scrapline.leads.schemas import LeadFields, UnparsedCells
from scrapline.models import Fuel, LeadSource, LeadStatus, VehicleCategory


class ImportField(StrEnum):
    """The values are attribute names of `RowValues`."""

    CUSTOMER_NAME = auto()
    PHONE = auto()
    REGISTRATION_NUMBER = auto()
    CATEGORY = auto()
    MAKE = auto()
    MODEL = auto()
    YEAR = auto()
    FUEL = auto()
    QUOTED_PRICE_PAISE = auto()
    SOURCE = auto()
    INQUIRY_DATE = auto()
    STATUS = auto()
    OWNER = auto()
    ADDRESS = auto()
    NOTES = auto()


REQUIRED_FIELDS = (ImportField.CUSTOMER_NAME, ImportField.PHONE)
# The fields that can take several columns, with the text that joins their cells.
SEPARATORS_BY_FIELD = {
    ImportField.CUSTOMER_NAME: " ",
    ImportField.PHONE: "\n",
    ImportField.ADDRESS: ", ",
    ImportField.NOTES: "\n",
}


class RowValues(UnparsedCells, LeadFields):
    source: LeadSource = LeadSource.OTHER
    status: LeadStatus = LeadStatus.NEW
    lost_reason: str | None = None
    inquiry_date: date | None = None
    owner: str = ""


class ColumnMatch(RequestModel):
    field: ImportField
    column_index: int = Field(ge=0, lt=MAX_COLUMN_COUNT)


class CellCorrection(RequestModel):
    row_number: int
    field: ImportField
    value: str = Field(max_length=MAX_CORRECTION_LENGTH, description="Replaces the text of the field.")


class StatusChoice(RequestModel):
    text: str = Field(max_length=MAX_TERM_LENGTH, description="One of the preview's `unknownStatuses`.")
    status: LeadStatus


class DuplicateChoice(RequestModel):
    row_number: int
    is_imported: bool


class PreviewOptions(RequestModel):
    sheet_index: int | None = Field(default=None, ge=0)
    matches: list[ColumnMatch] | None = Field(
        default=None,
        max_length=MAX_COLUMN_COUNT,
        description="null matches columns by header. The columns of one field are joined in this order.",
    )
    is_month_first: bool = Field(default=False, description="Reads 01/02/2026 as 2 January.")
    corrections: list[CellCorrection] = Field(default=[], max_length=MAX_ROW_COUNT)
    status_choices: list[StatusChoice] = Field(default=[], max_length=MAX_ROW_COUNT)

    @field_validator("matches")
    @classmethod
    def validate_matches(cls, matches: list[ColumnMatch] | None) -> list[ColumnMatch] | None:
        column_indexes = [match.column_index for match in matches or []]
        if len(set(column_indexes)) < len(column_indexes):
            raise ValueError("matches must not repeat a columnIndex")
        fields = [match.field for match in matches or [] if match.field not in SEPARATORS_BY_FIELD]
        if len(set(fields)) < len(fields):
            raise ValueError(f"matches may repeat only these fields: {', '.join(SEPARATORS_BY_FIELD)}")
        return matches


class ImportOptions(PreviewOptions, IdempotentWrite):
    id: UUID = Field(default_factory=uuid4, description="A retry with this id returns the first result.")
    owner_ids: list[UUID] = Field(max_length=MAX_OWNER_COUNT, description="For the rows without an owner.")
    duplicate_choices: list[DuplicateChoice] = Field(
        default=[],
        max_length=MAX_ROW_COUNT,
        description="A possible duplicate without a choice is imported unless `isSameVehicle`.",
    )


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
    INVALID_DATE = auto()
    SCIENTIFIC_NOTATION = auto()
    LOST_CHARACTERS = auto()
    MERGED_PRICE = auto()


class CellError(ApiModel):
    field: ImportField
    code: CellErrorCode
    value: str


class ImportRow(ApiModel):
    row_number: int = Field(description="As a spreadsheet program shows it.")
    customer_name: str


class InvalidRow(ImportRow):
    errors: list[CellError]


class RowSubject(ApiModel):
    """The details by which a user compares a row with a lead or another row."""

    customer_name: str
    phones: list[str] = Field(description="Formatted for display.")
    registration_number: str | None
    make: str
    model: str
    year: int | None
    status: LeadStatus


class ValidRow(RowSubject):
    row_number: int
    category: VehicleCategory | None
    fuel: Fuel | None
    quoted_price_paise: int | None
    address: str
    inquiry_date: date | None
    owner_name: str | None


class MatchedRecord(RowSubject):
    row_number: int | None = Field(description="null for a lead.")


class DuplicateRow(ApiModel):
    row: ValidRow
    match: MatchedRecord
    is_same_vehicle: bool


class UnrecognizedCells(ApiModel):
    field: ImportField
    row_count: int
    sample_values: list[str]


class ImportPreview(ApiModel):
    sheet_names: list[str] = Field(description="Empty for a text file.")
    sheet_index: int
    columns: list[ImportColumn]
    matches: list[ColumnMatch]
    required_fields: list[ImportField]
    multi_column_fields: list[ImportField]
    row_count: int
    new_count: int
    imported_before_count: int
    new_rows: list[ValidRow] = Field(description="The first rows only.")
    imported_before_rows: list[ValidRow] = Field(description="The first rows only.")
    won_rows: list[ImportRow]
    duplicate_rows: list[DuplicateRow]
    invalid_rows: list[InvalidRow]
    ownerless_count: int = Field(description="The new rows that need `ownerIds`.")
    unrecognized_cells: list[UnrecognizedCells]
    unknown_statuses: list[str] = Field(description="The most frequent only. Each can have a `StatusChoice`.")


class ImportResult(ApiModel):
    imported_count: int
    lost_count: int = Field(description="The part of `importedCount` that was imported as lost.")
    imported_before_count: int
    duplicate_count: int = Field(description="The possible duplicates that were skipped.")
    won_count: int
    invalid_count: int
    first_follow_up_at: datetime | None
    last_follow_up_at: datetime | None
