"""Normalization of search terms. The keys in localities.csv.gz must be rebuilt when `split_words` changes."""

import re
from dataclasses import dataclass

from scrapline.core.text import normalize_text

SEPARATORS = re.compile(r"[\s,.()/&@'\-\u2010-\u2019]+")
# Long and partly typed forms reduce to the shortest form, which is a prefix of all of them.
SECTOR = re.compile(r"\bsec(?:t|to|tor)?(?: ?(\d+)|\b)")
EXTENSION = re.compile(r"\bext[ensiot]*\b")
# A shorter number beside a name is a sector, phase or house number.
PIN_PREFIX = re.compile(r"\b\d{3} \d{3}$|\b\d{4,6}\b|^\d{1,3}$")
MAX_WORD_COUNT = 12


@dataclass(frozen=True)
class LocalityTerm:
    words: list[str]
    pin_prefix: str

    @property
    def key(self) -> str:
        return "".join(self.words)

    def matches_key(self, search_key: str) -> bool:
        return all(word in search_key for word in self.words)


def split_words(text: str) -> list[str]:
    """Return ["rohini", "sec7"] for both "Rohini Sector-7" and "rohini sec 7"."""
    spaced_text = SEPARATORS.sub(" ", normalize_text(text))
    return EXTENSION.sub("ext", SECTOR.sub(r"sec\1", spaced_text)).split()


def build_key(text: str) -> str:
    return "".join(split_words(text))


def parse_term(search: str) -> LocalityTerm:
    text = " ".join(split_words(search))
    pin_prefix = max(PIN_PREFIX.findall(text), key=len, default="")
    words = PIN_PREFIX.sub("", text).split()
    return LocalityTerm(words=words[:MAX_WORD_COUNT], pin_prefix=pin_prefix.replace(" ", ""))
