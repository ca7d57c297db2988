import pytest

from scrapline.tasks.due_times import calculate_due_at
from tests.times import BUSINESS_TIMEZONE, parse_local_time


@pytest.mark.parametrize(
    ("assigned_at", "expected_due_at"),
    [
        ("2026-06-15 17:00", "2026-06-15 19:00"),
        ("2026-06-15 17:01", "2026-06-16 19:00"),
        ("2026-06-15 23:30", "2026-06-16 19:00"),
    ],
)
def test_task_is_due_at_the_first_1900_that_is_two_hours_away(assigned_at, expected_due_at):
    assert calculate_due_at(parse_local_time(assigned_at), BUSINESS_TIMEZONE) == parse_local_time(
        expected_due_at
    )
