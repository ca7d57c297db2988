from secrets import token_hex
from uuid import uuid4

from scrapline.models import Media, MediaCategory, MediaKind
from tests.factories.persistence import save_entity
from tests.times import NOW


async def create_media(session, vehicle, **overrides):
    """Create a row without a file. A test that downloads the file uses `upload_media`."""
    defaults = {
        "vehicle_id": vehicle.id,
        "uploader_id": vehicle.creator_id,
        "category": MediaCategory.VEHICLE,
        "kind": MediaKind.PHOTO,
        "size_bytes": 1000,
        "sha256": token_hex(32),
        "created_at": NOW,
    }
    return await save_entity(session, Media(**defaults | overrides))


async def create_media_ids(session, vehicle, categories, **overrides):
    media_rows = [
        await create_media(session, vehicle, category=category, **overrides) for category in categories
    ]
    return [str(media.id) for media in media_rows]


async def upload_media(client, vehicle, content, *, filename="upload.jpg", **overrides):
    fields = {"id": str(uuid4()), "vehicleId": str(vehicle.id), "category": "vehicle"} | overrides
    return await client.post("/media", data=fields, files={"file": (filename, content)})
