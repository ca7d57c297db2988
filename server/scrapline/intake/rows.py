"""Converts the text of a row's fields to the values of a lead, and finds its errors."""

import re
from collections.abc import Callable, Mapping
from datetime import date, datetime
from functools import cache
from typing import Any, NamedTuple, Self
from zoneinfo import ZoneInfo

from pydantic import ValidationError
from pydantic.alias_generators import to_snake

from scrapline.config import Settings
from scrapline.core.schemas import SUPPORTED_YEARS
from scrapline.intake import choices, values
from scrapline.intake.schemas import REQUIRED_FIELDS, CellErrorCode, ImportField, PreviewOptions, RowValues
from scrapline.models import LeadStatus

SCIENTIFIC_NOTATION = re.compile(r"\d([.,]\d+)?e\+?\d+", re.IGNORECASE)
# Excel's plain CSV format writes "?" for each Devanagari character. People end a question with up to three.
LOST_CHARACTERS = re.compile(r"\?{4}|(?<![\w?])\?{3}|^\?\?")
REPLACEMENT_CHARACTER = "\ufffd"
# Anything longer than the "p" of Meta's "p:+919811104401".
WORD = re.compile(r"\w\w")
STORED_PHONE_COUNT = 2
# An unrecognized cell of any other field is kept in the lead's notes.
UNPARSED_FIELD_NAMES = {
    field: name for field in ImportField if (name := f"unparsed_{field}") in RowValues.model_fields
}


class Locale(NamedTuple):
    phone_region: str
    timezone: ZoneInfo
    today: date

    @classmethod
    def from_settings(cls, settings: Settings, now: datetime) -> Self:
        timezone = settings.business_timezone
        return cls(settings.phone_region, timezone, now.astimezone(timezone).date())


class ParsedRow(NamedTuple):
    # The keys are the fields of `RowValues`. A dict is much faster to unpickle than the model.
    values: dict[str, Any]
    unrecognized_cells: dict[ImportField, str]
    error_codes: dict[ImportField, CellErrorCode]


def parse_phones(text: str, region: str) -> dict[str, Any]:
    """Return `phone` and `second_phone`, and also `unparsed_phone` if `text` holds more than those."""
    phones_by_text = values.find_phones(text, region)
    phones = list(dict.fromkeys(phones_by_text.values()))[:STORED_PHONE_COUNT]
    phone_values = dict(zip(("phone", "second_phone"), phones, strict=False))
    remaining_text = text
    for phone_text in sorted(phones_by_text, key=len, reverse=True):
        if phones_by_text[phone_text] in phones:
            remaining_text = remaining_text.replace(phone_text, "")
    return phone_values | {"unparsed_phone": text} if WORD.search(remaining_text) else phone_values


def find_errors(cells: Mapping[ImportField, str], parsed: dict[str, Any]) -> dict[ImportField, CellErrorCode]:
    error_codes = {field: CellErrorCode.MISSING for field in REQUIRED_FIELDS if field not in cells}
    if ImportField.PHONE in cells and "phone" not in parsed:
        is_rounded = SCIENTIFIC_NOTATION.match(cells[ImportField.PHONE])
        error_codes[ImportField.PHONE] = (
            CellErrorCode.SCIENTIFIC_NOTATION if is_rounded else CellErrorCode.INVALID_PHONE
        )
    if ImportField.INQUIRY_DATE in cells and "inquiry_date" not in parsed:
        error_codes[ImportField.INQUIRY_DATE] = CellErrorCode.INVALID_DATE
    return error_codes


def find_lost_characters(cells: Mapping[ImportField, str]) -> dict[ImportField, CellErrorCode]:
    return {
        field: CellErrorCode.LOST_CHARACTERS
        for field, cell in cells.items()
        if REPLACEMENT_CHARACTER in cell or ("??" in cell and LOST_CHARACTERS.search(cell))
    }


class RowParser:
    def __init__(self, locale: Locale, options: PreviewOptions, headers: Mapping[ImportField, str]) -> None:
        self.locale = locale
        self.headers = headers
        self.is_month_first = options.is_month_first
        self.chosen_statuses = {
            choices.build_term_key(choice.text): choice.status for choice in options.status_choices
        }
        parsers: dict[ImportField, Callable[[str], object]] = {
            ImportField.REGISTRATION_NUMBER: values.parse_registration,
            ImportField.CATEGORY: choices.parse_category,
            ImportField.YEAR: values.parse_year,
            ImportField.FUEL: choices.parse_fuel,
            ImportField.QUOTED_PRICE_PAISE: values.parse_price,
            ImportField.SOURCE: choices.parse_source,
            ImportField.INQUIRY_DATE: self.parse_inquiry_date,
            ImportField.STATUS: self.parse_status,
        }
        # Most columns repeat a few values, and reading a date takes as long as the rest of its row.
        self.parsers = {field: cache(parse_cell) for field, parse_cell in parsers.items()}

    def parse_inquiry_date(self, cell: str) -> date | None:
        day = values.parse_date(cell, self.locale.timezone, is_month_first=self.is_month_first)
        return day if day and day.year in SUPPORTED_YEARS and day <= self.locale.today else None

    def parse_status(self, cell: str) -> LeadStatus | None:
        return choices.parse_status(cell) or self.chosen_statuses.get(choices.build_term_key(cell))

    def keep_unrecognized_cell(self, parsed: dict[str, Any], field: ImportField, cell: str) -> None:
        if field in UNPARSED_FIELD_NAMES:
            parsed[UNPARSED_FIELD_NAMES[field]] = cell
        else:
            line = ": ".join(filter(None, [self.headers.get(field), cell]))
            parsed["notes"] = f"{parsed.get('notes', '')}\n{line}".lstrip()

    def parse_row(self, cells: Mapping[ImportField, str]) -> ParsedRow:
        """Return the row. Its `values` are complete only if it has no `error_codes`."""
        parsed = parse_phones(cells.get(ImportField.PHONE, ""), self.locale.phone_region)
        unrecognized_cells = {}
        for field, cell in cells.items():
            if (value := self.parsers.get(field, str)(cell)) is None:
                unrecognized_cells[field] = cell
            elif field != ImportField.PHONE:
                parsed[field] = value
        for field, cell in unrecognized_cells.items():
            self.keep_unrecognized_cell(parsed, field, cell)
        if parsed.get("status") == LeadStatus.LOST:
            parsed["lost_reason"] = cells[ImportField.STATUS][: choices.MAX_TERM_LENGTH]

        error_codes = find_errors(cells, parsed)
        try:
            parsed = vars(RowValues.model_validate(parsed))
        except ValidationError as error:
            # After the checks above, length is the only constraint that can fail.
            for issue in error.errors():
                field_name = to_snake(str(issue["loc"][0])).removeprefix("unparsed_")
                error_codes.setdefault(ImportField(field_name), CellErrorCode.TOO_LONG)
        return ParsedRow(parsed, unrecognized_cells, error_codes)
