"""Reads the typed fields of a lead from free-form cells."""

import re

from scrapline.core.phones import parse_phone
from scrapline.core.text import normalize_text
from scrapline.intake.headers import build_term_key, build_term_keys
from scrapline.models import Fuel, LeadSource

FORMATTED_INTEGER = re.compile(r"(\d+|\d{1,3}(?:,\d{2,3})+)(?:[.,]00?)?")
PHONE_SEPARATOR = re.compile(r"[/,;\n]")
YEAR = re.compile(r"(?<!\d)(?:19|20)\d\d(?!\d)")

FUEL_TERMS = {
    Fuel.PETROL: "petrol, p, gasoline, पेट्रोल",
    Fuel.DIESEL: "diesel, d, डीजल, डीज़ल",
    Fuel.CNG: "cng, petrol cng, cng petrol, सीएनजी",
    Fuel.LPG: "lpg, petrol lpg, lpg petrol, एलपीजी",
    Fuel.ELECTRIC: "electric, ev, battery, इलेक्ट्रिक",
    Fuel.HYBRID: "hybrid, petrol hybrid, हाइब्रिड",
}
SOURCE_TERMS = {
    LeadSource.CALL: "call, phone, phone call, कॉल, फोन, फ़ोन",
    LeadSource.WALK_IN: "walk in, visit",
    LeadSource.WEBSITE: "website, web, online, वेबसाइट",
    LeadSource.REFERRAL: "referral, reference, referred, ref, रेफरल",
    LeadSource.OTHER: "other, others, अन्य",
}
FUELS_BY_KEY = {key: fuel for fuel, terms in FUEL_TERMS.items() for key in build_term_keys(terms)}
SOURCES_BY_KEY = {key: source for source, terms in SOURCE_TERMS.items() for key in build_term_keys(terms)}


def remove_number_format(cell: str) -> str:
    """Return "9876543210" for "9,87,65,43,210.00", and any other text unchanged."""
    match = FORMATTED_INTEGER.fullmatch(cell)
    return match[1].replace(",", "") if match else cell


def parse_first_phone(cell: str, region: str) -> str | None:
    return parse_phone(PHONE_SEPARATOR.split(cell, maxsplit=1)[0], region) or parse_phone(cell, region)


def parse_registration(cell: str) -> str | None:
    """Return None for text such as "not known" or "4821", which would make unrelated rows duplicates."""
    return cell if any(map(str.isalpha, cell)) and any(map(str.isdecimal, cell)) else None


def parse_year(cell: str) -> int | None:
    years = YEAR.findall(normalize_text(remove_number_format(cell)))
    return int(years[0]) if len(years) == 1 else None


def parse_fuel(cell: str) -> Fuel | None:
    return FUELS_BY_KEY.get(build_term_key(cell))


def parse_source(cell: str) -> LeadSource | None:
    return SOURCES_BY_KEY.get(build_term_key(cell))
