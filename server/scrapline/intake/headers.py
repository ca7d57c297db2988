"""Matches a sheet's column headers to lead fields."""

import re
from collections.abc import Sequence

from scrapline.core.text import is_word_character, normalize_text
from scrapline.intake.schemas import ColumnMatch, ImportField

PARENTHESIZED_TEXT = re.compile(r"\([^()]*\)")
MAX_TERM_LENGTH = 100
NUMBER_SUFFIXES = ("no", "number", "num", "nos", "no 1", "number 1", "नंबर", "नम्बर", "नं", "संख्या")


def build_term_key(term: str) -> str:
    """Keep letters, digits and combining marks. Without its vowel signs, पिता would equal पता."""
    text = normalize_text(PARENTHESIZED_TEXT.sub("", term[:MAX_TERM_LENGTH]))
    return "".join(character for character in text if is_word_character(character))


def build_term_keys(comma_separated_terms: str, suffixes: Sequence[str] = ("",)) -> list[str]:
    return [build_term_key(term + suffix) for term in comma_separated_terms.split(",") for suffix in suffixes]


# When several columns match one field, the earlier term takes precedence.
HEADER_KEYS = {
    ImportField.CUSTOMER_NAME: build_term_keys(
        "customer name, customer's name, party name, client name, cust name, name of customer, name of party,"
        "name, full name, owner name, owner's name, name of owner, seller name, lead name, contact name,"
        "contact person, customer, party, client, vehicle owner, owner, naam, ग्राहक का नाम, ग्राहक नाम,"
        "पार्टी का नाम, पार्टी नाम, नाम, मालिक का नाम, ग्राहक, पार्टी, मालिक"
    ),
    ImportField.PHONE: build_term_keys(
        "mobile, mob, phone, mobile phone, customer mobile, customer phone, party mobile, ph, mo, cell,"
        "contact, telephone, tel, whatsapp, मोबाइल, मोबाईल, मो, फोन, फ़ोन, संपर्क, सम्पर्क, दूरभाष",
        (*NUMBER_SUFFIXES, "", "1"),
    ),
    ImportField.REGISTRATION_NUMBER: [
        *build_term_keys(
            "registration, reg, regn, regd, vehicle registration, vehicle reg, पंजीकरण, रजिस्ट्रेशन",
            (*NUMBER_SUFFIXES, ""),
        ),
        *build_term_keys(
            "vehicle, veh, car, gadi, gaadi, rc, plate, गाड़ी, गाडी, गाड़ी का, वाहन", NUMBER_SUFFIXES
        ),
        *build_term_keys("number plate"),
    ],
    ImportField.MAKE: build_term_keys(
        "make, vehicle make, maker, maker name, brand, manufacturer, company, मेक, निर्माता, कंपनी, कम्पनी"
    ),
    ImportField.MODEL: build_term_keys(
        "model, vehicle model, car model, model name, make model, make and model, vehicle name, vehicle, car,"
        "मॉडल, माडल, गाड़ी, गाडी, वाहन"
    ),
    ImportField.YEAR: build_term_keys(
        "year, model year, mfg year, mfg yr, year of mfg, manufacturing year, year of manufacture, yom,"
        "mfg date, reg year, वर्ष, साल, निर्माण वर्ष"
    ),
    ImportField.FUEL: build_term_keys("fuel, fuel type, ईंधन, फ्यूल"),
    ImportField.SOURCE: build_term_keys("source, lead source, enquiry source, inquiry source, स्रोत"),
    ImportField.ADDRESS: build_term_keys(
        "address, customer address, party address, pickup address, full address, addr, add, location, area,"
        "place, city, पता, स्थान, शहर"
    ),
    ImportField.NOTES: build_term_keys(
        "notes, note, remarks, remark, comments, comment, description, टिप्पणी, नोट, रिमार्क, विवरण"
    ),
}
KNOWN_HEADER_KEYS = {key for keys in HEADER_KEYS.values() for key in keys}


def build_header_key(header: str) -> str | None:
    """Return the header's lookup key. Of alternatives such as "Name / नाम", use the first known one."""
    keys = map(build_term_key, dict.fromkeys([header, *header[:MAX_TERM_LENGTH].split("/")]))
    return next((key for key in keys if key in KNOWN_HEADER_KEYS), None)


def match_headers(headers: Sequence[str]) -> list[ColumnMatch]:
    column_keys = [build_header_key(header) for header in headers]
    if not any(column_keys):
        return []
    return [
        ColumnMatch(field=field, column_index=column_keys.index(matched_key))
        for field, keys in HEADER_KEYS.items()
        if (matched_key := next((key for key in keys if key in column_keys), None))
    ]
