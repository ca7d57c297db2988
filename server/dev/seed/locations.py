from random import Random

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.config import Settings
from scrapline.core.schemas import DeviceLocation
from scrapline.models import Locality

LOCALITY_COUNT = 200
# Localities include offices, courts and barracks, which are implausible as home addresses.
RESIDENTIAL_LABEL_PATTERN = r"^[^,]*(Nagar|Vihar|Colony|Enclave|Bagh|Garden|Park|Kunj|[Pp]uri|Sector \d+),"
MAX_OFFSET_DEGREES = 0.002


async def list_nearest_localities(session: AsyncSession, settings: Settings) -> list[Locality]:
    lat_offset = Locality.lat - settings.yard_latitude
    lng_offset = Locality.lng - settings.yard_longitude
    squared_distance = func.power(lat_offset, 2) + func.power(lng_offset, 2)
    query = (
        select(Locality)
        .where(Locality.label.regexp_match(RESIDENTIAL_LABEL_PATTERN))
        .order_by(squared_distance, Locality.id)
        .limit(LOCALITY_COUNT)
    )
    return list(await session.scalars(query))


def generate_device_location(random: Random, lat: float, lng: float) -> DeviceLocation:
    return DeviceLocation(
        lat=lat + random.uniform(-MAX_OFFSET_DEGREES, MAX_OFFSET_DEGREES),
        lng=lng + random.uniform(-MAX_OFFSET_DEGREES, MAX_OFFSET_DEGREES),
        accuracy_meters=random.randint(5, 30),
    )
