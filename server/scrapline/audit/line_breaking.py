"""Breaks text into lines, measuring each word once.

fpdf2's `multi_cell` shapes the whole line again for each character, which takes seconds for a long note.
"""

import re
import unicodedata
from collections.abc import Callable, Iterator
from functools import cache

WidthFunction = Callable[[str], float]

WORD_OR_SPACE = re.compile(r"[^ ]+| ")
ZERO_WIDTH_JOINER, ZERO_WIDTH_NON_JOINER = "\u200d", "\u200c"
VIRAMA_COMBINING_CLASS = 9


def continues_cluster(previous_character: str, character: str) -> bool:
    return (
        unicodedata.category(character).startswith("M")
        or character in (ZERO_WIDTH_JOINER, ZERO_WIDTH_NON_JOINER)
        or previous_character == ZERO_WIDTH_JOINER
        or unicodedata.combining(previous_character) == VIRAMA_COMBINING_CLASS
    )


def split_clusters(word: str) -> list[str]:
    """Split the text into clusters: a letter or a conjunct with its combining marks."""
    clusters: list[str] = []
    for character in word:
        if clusters and continues_cluster(clusters[-1][-1], character):
            clusters[-1] += character
        else:
            clusters.append(character)
    return clusters


def split_segments(paragraph: str, max_width: float, measure_width: WidthFunction) -> Iterator[str]:
    """Yield the largest units that fit `max_width`: words, otherwise clusters, otherwise characters."""
    for word in WORD_OR_SPACE.findall(paragraph):
        if measure_width(word) <= max_width:
            yield word
            continue
        for cluster in split_clusters(word):
            if measure_width(cluster) <= max_width:
                yield cluster
            else:
                yield from cluster


def break_paragraph(paragraph: str, max_width: float, measure_width: WidthFunction) -> list[str]:
    if measure_width(paragraph) <= max_width:
        return [paragraph]
    lines, line_width = [""], 0.0
    for segment in split_segments(paragraph, max_width, measure_width):
        if segment != " " and line_width + measure_width(segment) > max_width:
            lines.append("")
            line_width = 0
        lines[-1] += segment
        line_width += measure_width(segment)
    return [line.rstrip(" ") for line in lines]


def break_lines(text: str, max_width: float, measure_width: WidthFunction) -> list[str]:
    measure_width = cache(measure_width)
    return [
        line
        for paragraph in text.split("\n")
        for line in break_paragraph(paragraph, max_width, measure_width)
    ]
