"""Reads phones, numbers and dates from free-form cells. A parser returns None for an unreadable cell."""

import re
from datetime import date, datetime, timedelta
from decimal import Decimal
from zoneinfo import ZoneInfo

from dateutil import parser as date_parser
from phonenumbers import PhoneNumberMatcher

from scrapline.core.phones import parse_phone
from scrapline.core.schemas import MAX_AMOUNT_PAISE, PAISE_PER_RUPEE
from scrapline.core.text import normalize_text

# The libraries are slow on long text, and no phone cell or date is longer than this.
MAX_SEARCHED_LENGTH = 200

FORMATTED_INTEGER = re.compile(r"(\d+|\d{1,3}(?:,\d{2,3})+)(?:[.,]00?)?")
# Ten digits, of which the last four are adjacent. That excludes a date with a time.
PHONE_DIGITS = re.compile(r"(?:\d[ (),.-]{0,2}){6}\d{4}")
PLAIN_INDIAN_MOBILE = re.compile(r"(?:\+91 ?)?([6-9]\d{4}) ?(\d{5})", re.ASCII)
# The phone library would read the digits after these characters as an extension.
PHONE_SEPARATOR = re.compile(r"[,;]")
YEAR = re.compile(r"(?<!\d)(?:19|20)\d\d(?!\d)")

# A comma must separate thousands or lakhs. "18.500" could be 18,500, so three decimals do not match.
PRICE = re.compile(
    r"(?:₹|rs\.?|inr)? ?(?P<amount>(?:\d{1,9}|\d{1,3}(?:[, ]\d{2,3}){0,2}[, ]\d{3})(?!\.\d{3}\b)(?:\.\d+)?)"
    r" ?(?P<unit>k|lakh|lac|l|)s? ?(?:/[-=]?)? ?(?:₹|rs\.?|inr|rupees)?"
)
PRICE_MULTIPLIERS = {"": 1, "k": 1000, "l": 100_000, "lac": 100_000, "lakh": 100_000}
# A smaller amount is a rate per kg, or a number of thousands.
MIN_PRICE_PAISE = 200 * PAISE_PER_RUPEE

YEAR_FIRST_DATE = re.compile(r"\d{4}")
NUMERIC_DATE = re.compile(r"(\d\d?)[-/. ]+\d\d?[-/. ]+\d")
# Excel shows a date without a format as its number of days since `EXCEL_EPOCH`.
EXCEL_SERIAL_DATE = re.compile(r"(\d{5})(?:\.\d+)?")
EXCEL_EPOCH = date(1899, 12, 30)


def remove_number_format(cell: str) -> str:
    """Return "9876543210" for "9,87,65,43,210.00", and any other text unchanged."""
    match = FORMATTED_INTEGER.fullmatch(cell)
    return match[1].replace(",", "") if match else cell


def resembles_phone(cell: str) -> bool:
    return PHONE_DIGITS.search(remove_number_format(cell[:MAX_SEARCHED_LENGTH])) is not None


def parse_single_phone(text: str, region: str) -> str | None:
    # Nearly every cell has this form, and the library would take a third of the parsing time.
    if region == "IN" and (match := PLAIN_INDIAN_MOBILE.fullmatch(text)):
        return f"+91{match[1]}{match[2]}"
    return parse_phone(remove_number_format(text), region)


def find_phones(text: str, region: str) -> dict[str, str]:
    """Return the phones in `text`, in order. The keys are as written, and the values are in E.164."""
    phones = {}
    for line in text[:MAX_SEARCHED_LENGTH].splitlines():
        if phone := parse_single_phone(line, region):
            phones[line] = phone
            continue
        for match in PhoneNumberMatcher(PHONE_SEPARATOR.sub("\n", line), region):
            if phone := parse_phone(match.raw_string, region):
                phones[match.raw_string] = phone
    return phones


def parse_registration(cell: str) -> str | None:
    """Return None for text such as "not known" or "4821"."""
    return cell if any(map(str.isalpha, cell)) and any(map(str.isdecimal, cell)) else None


def is_year(cell: str) -> bool:
    return YEAR.fullmatch(remove_number_format(cell)) is not None


def parse_year(cell: str) -> int | None:
    years = YEAR.findall(normalize_text(remove_number_format(cell)))
    return int(years[0]) if len(years) == 1 else None


def parse_price(cell: str) -> int | None:
    """Return the paise of text such as "18500", "Rs. 18,500/-", "18.5k" or "1.2 lakh"."""
    match = PRICE.fullmatch(normalize_text(cell))
    if match is None:
        return None
    rupees = Decimal(re.sub("[, ]", "", match["amount"])) * PRICE_MULTIPLIERS[match["unit"]]
    paise = round(rupees * PAISE_PER_RUPEE)
    return paise if MIN_PRICE_PAISE <= paise <= MAX_AMOUNT_PAISE else None


def resembles_price(cell: str) -> bool:
    """Return True also for an unreadable price, so that its column is matched and the cell is reported."""
    return parse_price(cell) is not None or re.search(r"\d{3}", cell) is not None


def parse_iso_date(text: str, timezone: ZoneInfo) -> date | None:
    try:
        time = datetime.fromisoformat(text)
        return (time.astimezone(timezone) if time.tzinfo else time).date()
    except (ValueError, OverflowError):
        return None


def parse_written_date(text: str, *, is_month_first: bool) -> date | None:
    is_day_first = not is_month_first and not YEAR_FIRST_DATE.match(text)
    # The library takes a missing year from `default`, which would otherwise be the system's date.
    default = datetime.combine(EXCEL_EPOCH.replace(month=1, day=1), datetime.min.time())
    try:
        day = date_parser.parse(text, dayfirst=is_day_first, default=default, ignoretz=True).date()
    except (ValueError, ArithmeticError):
        return None
    # The library swaps the day and month of "01/25/2026", which would hide that "01/02/2026" is misread.
    match = NUMERIC_DATE.match(text)
    is_swapped = match and int(match[1]) != (day.month if is_month_first else day.day)
    return None if is_swapped or day.year == default.year else day


def parse_date(cell: str, timezone: ZoneInfo, *, is_month_first: bool) -> date | None:
    # Both parsers recognize a time zone only in upper case.
    text = normalize_text(cell[:MAX_SEARCHED_LENGTH]).upper()
    if match := EXCEL_SERIAL_DATE.fullmatch(text):
        return EXCEL_EPOCH + timedelta(days=int(match[1]))
    return parse_iso_date(text, timezone) or parse_written_date(text, is_month_first=is_month_first)
