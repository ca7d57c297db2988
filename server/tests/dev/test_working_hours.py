import pytest

from dev.seed.working_hours import subtract_working_hours
from tests.times import BUSINESS_TIMEZONE, parse_local_time


@pytest.mark.parametrize(
    ("now", "hours", "expected_time"),
    [
        ("2026-06-15 14:00", 2, "2026-06-15 12:00"),
        ("2026-06-15 10:00", 2, "2026-06-14 17:00"),
        ("2026-06-15 00:30", 1, "2026-06-14 17:00"),
        ("2026-06-15 23:30", 1, "2026-06-15 17:00"),
        ("2026-06-15 23:30", -1, "2026-06-16 10:00"),
        ("2026-06-15 10:00", 27, "2026-06-12 10:00"),
    ],
)
def test_subtract_working_hours_skips_non_working_hours(now, hours, expected_time):
    result = subtract_working_hours(parse_local_time(now), hours, BUSINESS_TIMEZONE)

    assert result == parse_local_time(expected_time)
