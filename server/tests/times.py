from datetime import datetime
from zoneinfo import ZoneInfo

BUSINESS_TIMEZONE = ZoneInfo("Asia/Kolkata")


def parse_local_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=BUSINESS_TIMEZONE)


# A Monday. Every test starts with the clock at this time.
NOW = parse_local_time("2026-06-15 10:00")
