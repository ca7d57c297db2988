"""Converts post office and district names to the form used in an address."""

import re

from dev.build_localities.offices import Office

# Any text after the office type repeats the district: "Saket SO South Delhi".
OFFICE_SUFFIX = re.compile(r"(?<=[\s).])(?:[BSHP]|G\.?P)(?:\. ?| )?O\b.*", re.IGNORECASE)
DELHI_DISTRICT_SUFFIX = re.compile(r"(?: (?:North|South|East|West|Central))+ Delhi\s*$")
DELIVERY_CENTER = re.compile(r"\bNDC\b|\bNodal Delivery Cent(?:re|er)\b", re.IGNORECASE)
NUMBERED_SECTOR = re.compile(r"\bsec(?:t|tor)?[\s.-]*(?=\d)", re.IGNORECASE)
UNCLOSED_PARENTHESIS = re.compile(r"\([^)]*$")
# The source omits some separators: "PhaseII", "NSMandi".
CASE_BOUNDARY = re.compile(r"(?<=[a-z]{2})(?=[A-Z])|(?<=[A-Z]{2})(?=[A-Z][a-z]{2})")
WORD = re.compile(r"(?<![A-Za-z0-9])[A-Za-z]+")
ROMAN_NUMERAL = re.compile(r"I{1,3}|IV|VI{0,3}|IX|XI{0,3}", re.IGNORECASE)
VOWEL = re.compile(r"[AEIOUY]")
MAX_ACRONYM_LENGTH = 4
DELHI_PIN_PREFIX = "110"

# Localities whose name in addresses differs from that of their post office.
NAME_OVERRIDES = {
    ("110064", "Maya Puri"): "Mayapuri",
    ("411057", "Infotech Park (Hinjawadi)"): "Hinjewadi",
}
DISTRICT_OVERRIDES = {
    "24 PARAGANAS NORTH": "North 24 Parganas",
    "24 PARAGANAS SOUTH": "South 24 Parganas",
    "AHMADABAD": "Ahmedabad",
    "BENGALURU URBAN": "Bengaluru",
    "MUMBAI SUBURBAN": "Mumbai",
}


def convert_to_proper_case(text: str) -> str:
    def convert_word(match: re.Match[str]) -> str:
        word = match.group()
        is_short_in_mixed_case = len(word) <= MAX_ACRONYM_LENGTH and not text.isupper()
        is_acronym = word.isupper() and (is_short_in_mixed_case or not VOWEL.search(word))
        return word.upper() if is_acronym or ROMAN_NUMERAL.fullmatch(word) else word.capitalize()

    return WORD.sub(convert_word, text)


def is_delivery_center(office: Office) -> bool:
    """A delivery center repeats a locality's name, often under a PIN code that no address uses."""
    return DELIVERY_CENTER.search(office.name) is not None


def format_name(office: Office) -> str:
    name = OFFICE_SUFFIX.sub("", CASE_BOUNDARY.sub(" ", office.name))
    name = DELHI_DISTRICT_SUFFIX.sub("", name)
    name = name.replace("`", "").replace("[", "(").replace("]", ")")
    name = UNCLOSED_PARENTHESIS.sub("", name).replace("()", "").replace("(", " (")
    name = NUMBERED_SECTOR.sub("Sector ", convert_to_proper_case(name))
    name = " ".join(name.split()).strip(" -")
    return NAME_OVERRIDES.get((office.pin_code, name), name)


def format_district(office: Office) -> str:
    # Delhi's districts have names such as "WEST", which no address uses.
    if office.pin_code.startswith(DELHI_PIN_PREFIX):
        return "Delhi"
    return DISTRICT_OVERRIDES.get(office.district) or convert_to_proper_case(office.district)
