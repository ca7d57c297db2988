"""Reads the fields that have a fixed set of values. Each function returns None for an unknown term."""

import re
from typing import TypeVar

from scrapline.core.text import is_word_character, normalize_text
from scrapline.models import Fuel, LeadSource, LeadStatus, VehicleCategory

ChoiceT = TypeVar("ChoiceT")

MAX_TERM_LENGTH = 100
# As in "Junk Lead", "Closed Won" and "Working - Contacted".
STATUS_AFFIX = re.compile(r"^(closed|deal|lead|open|working)(?=.)|(?<=.)lead$")


def build_term_key(term: str) -> str:
    """Return the letters, digits and combining marks of `term`."""
    key = normalize_text(term[:MAX_TERM_LENGTH])
    return key if key.isalnum() else "".join(filter(is_word_character, key))


def index_terms(terms_by_choice: dict[ChoiceT, str]) -> dict[str, ChoiceT]:
    return {
        build_term_key(term): choice for choice, terms in terms_by_choice.items() for term in terms.split(",")
    }


FUELS_BY_KEY = index_terms(
    {
        Fuel.PETROL: "petrol, p, gasoline, पेट्रोल",
        Fuel.DIESEL: "diesel, d, डीजल, डीज़ल",
        Fuel.CNG: "cng, petrol cng, cng petrol, cng only, सीएनजी",
        Fuel.LPG: "lpg, petrol lpg, lpg petrol, lpg only, एलपीजी",
        Fuel.ELECTRIC: "electric, electric bov, ev, battery, इलेक्ट्रिक",
        Fuel.HYBRID: "hybrid, petrol hybrid, हाइब्रिड",
    }
)
SOURCES_BY_KEY = index_terms(
    {
        LeadSource.CALL: "call, phone, phone call, cold call, incoming call, phone inquiry, कॉल, फोन, फ़ोन",
        LeadSource.WALK_IN: "walk in, visit",
        LeadSource.WEBSITE: "website, web, web form, online, वेबसाइट",
        LeadSource.REFERRAL: "referral, reference, referred, ref, employee referral, external referral, रेफरल",
        LeadSource.OTHER: "other, others, अन्य",
    }
)
CATEGORIES_BY_KEY = index_terms(
    {
        VehicleCategory.TWO_WHEELER: "two wheeler, 2 wheeler, 2w, bike, motorbike, motorcycle, scooter,"
        "scooty, moped, m-cycle/scooter, दोपहिया, टू व्हीलर, बाइक, स्कूटर, मोटरसाइकिल",
        VehicleCategory.THREE_WHEELER: "three wheeler, 3 wheeler, 3w, auto, auto rickshaw, rickshaw,"
        "e-rickshaw, तिपहिया, थ्री व्हीलर, ऑटो",
        VehicleCategory.CAR: "car, motor car, four wheeler, 4 wheeler, 4w, lmv, hatchback, sedan, suv, muv,"
        "jeep, taxi, कार",
        VehicleCategory.LIGHT_GOODS: "light goods, light goods vehicle, light commercial vehicle, lcv, lgv,"
        "pickup, tempo, mini truck, टेम्पो, टेंपो",
        VehicleCategory.TRUCK_OR_BUS: "truck or bus, truck/bus, truck, bus, lorry, hcv, hgv, hmv, ट्रक, बस",
    }
)
# "Closed", "Done" and "Sold" are absent, because offices use them for both won and lost inquiries.
STATUSES_BY_KEY = index_terms(
    {
        LeadStatus.NEW: "new, open, fresh, pending, not contacted, uncontacted, not called, नई, नया",
        LeadStatus.CONTACTED: "contacted, called, connected, working, in progress, attempted to contact,"
        "contact in future, follow up, call back, call later, no answer, no response, not reachable, ringing,"
        "busy, switched off, बात हुई, फॉलो अप",
        LeadStatus.INTERESTED: "interested, qualified, pre-qualified, hot, warm, quoted, quote sent,"
        "negotiation, proposal, proposition, इच्छुक",
        LeadStatus.CONVERTED: "won, converted, deal done, purchased, bought, collected, picked up, scrapped,"
        "कन्वर्ट, सौदा पक्का, खरीद ली",
        LeadStatus.LOST: "lost, junk, dead, spam, invalid, wrong number, wrong no, duplicate, not interested,"
        "unqualified, not qualified, disqualified, not converted, cancel, cancelled, canceled, rejected,"
        "dropped, do not contact, do not call, sold elsewhere, already sold, मना किया, रद्द, कैंसल",
    }
)


def parse_fuel(cell: str) -> Fuel | None:
    return FUELS_BY_KEY.get(build_term_key(cell))


def parse_source(cell: str) -> LeadSource | None:
    return SOURCES_BY_KEY.get(build_term_key(cell))


def parse_category(cell: str) -> VehicleCategory | None:
    return CATEGORIES_BY_KEY.get(build_term_key(cell))


def parse_status(cell: str) -> LeadStatus | None:
    key = build_term_key(cell)
    return STATUSES_BY_KEY.get(key) or STATUSES_BY_KEY.get(STATUS_AFFIX.sub("", key))
