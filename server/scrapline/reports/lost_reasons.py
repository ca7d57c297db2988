"""Merges the free-text reasons of lost leads into groups."""

from collections import defaultdict
from collections.abc import Mapping
from enum import StrEnum

from scrapline.core.text import is_word_character, normalize_text


class KnownLostReason(StrEnum):
    """A reason that the app suggests. The value is its key in the app's translations."""

    PRICE = "price"
    SOLD_ELSEWHERE = "soldElsewhere"
    KEEPING = "keeping"
    DOCUMENTS = "documents"
    UNREACHABLE = "unreachable"


# A suggestion is stored as text in its user's language, and must form one group in all of them.
SUGGESTION_TEXTS = {
    KnownLostReason.PRICE: ("Price too low", "कीमत कम लगी"),
    KnownLostReason.SOLD_ELSEWHERE: ("Sold elsewhere", "कहीं और बेच दी"),
    KnownLostReason.KEEPING: ("Keeping the vehicle", "गाड़ी रखनी है"),
    KnownLostReason.DOCUMENTS: ("Documents missing", "कागज़ पूरे नहीं"),
    KnownLostReason.UNREACHABLE: ("Can't be reached", "बात नहीं हो पा रही"),
}


def build_reason_key(reason: str) -> str:
    """Return `reason` without case, spaces and punctuation."""
    return "".join(filter(is_word_character, normalize_text(reason)))


KNOWN_REASONS_BY_KEY = {
    build_reason_key(text): reason for reason, texts in SUGGESTION_TEXTS.items() for text in texts
}


def merge_lost_reasons(counts_by_text: Mapping[str, float]) -> dict[str, float]:
    """Return the counts by `KnownLostReason`, or else by the most frequent spelling of a reason."""
    labels_by_key: dict[str, str] = dict(KNOWN_REASONS_BY_KEY)
    counts_by_label = defaultdict[str, float](float)
    for text in sorted(counts_by_text, key=lambda text: (-counts_by_text[text], text)):
        counts_by_label[labels_by_key.setdefault(build_reason_key(text), text)] += counts_by_text[text]
    return counts_by_label
