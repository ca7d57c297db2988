from unittest.mock import Mock

import pytest

from scrapline.audit import styles
from scrapline.audit.document import COLUMN_GAP, Document
from scrapline.audit.line_breaking import break_lines

MIXED_SCRIPT_NOTE = "गाड़ीCarகார்গাড়ি" * 120


@pytest.mark.parametrize(
    ("text", "expected_lines"),
    [
        ("ab cd ef", ["ab cd", "ef"]),
        ("abcde   fg", ["abcde", "fg"]),
        ("abcdefg h", ["abcde", "fg h"]),
        ("a\n\nb", ["a", "", "b"]),
    ],
)
def test_text_is_broken_into_lines_of_max_width(text, expected_lines):
    assert break_lines(text, 5, len) == expected_lines


def test_long_word_is_not_broken_within_a_conjunct():
    assert break_lines("परीक्षित", 5, len) == ["परी", "क्षित"]


def test_cluster_that_exceeds_max_width_is_broken():
    assert break_lines("क्क्क्क", 4, len) == ["क्क्", "क्क"]


def test_measured_length_is_linear_in_the_length_of_an_unbroken_note():
    measure_width = Mock(side_effect=len)

    break_lines(MIXED_SCRIPT_NOTE, 60, measure_width)

    assert sum(len(call.args[0]) for call in measure_width.call_args_list) < 3 * len(MIXED_SCRIPT_NOTE)


def test_shaped_lines_do_not_reach_the_next_column():
    document = Document()

    lines = document.prepare_lines(MIXED_SCRIPT_NOTE[:300], styles.BODY, 100)
    line_widths = [document.get_string_width(line) for line in lines]
    # Closes the font files.
    document.output()

    assert max(line_widths) < 100 + COLUMN_GAP
