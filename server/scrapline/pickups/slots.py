from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from scrapline.models import PickupSlot

SLOT_START_TIMES = {PickupSlot.MORNING: time(9), PickupSlot.AFTERNOON: time(12), PickupSlot.EVENING: time(15)}
SLOT_DURATION = timedelta(hours=3)


def get_slot_start(day: date, slot: PickupSlot, timezone: ZoneInfo) -> datetime:
    return datetime.combine(day, SLOT_START_TIMES[slot], timezone)


def get_day_start(day: date, timezone: ZoneInfo) -> datetime:
    return datetime.combine(day, time(), timezone)
