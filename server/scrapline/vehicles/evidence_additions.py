from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.errors import ErrorCode, InvalidInputError, NotFoundError
from scrapline.idempotency import claim_write_id
from scrapline.models import EvidenceAddition, Media, User, Vehicle
from scrapline.realtime.events import ALL_USERS, VehicleStageEvent, publish_event
from scrapline.vehicles.schemas import EvidenceAdditionCreate


async def add_evidence(
    session: AsyncSession, *, vehicle_id: UUID, addition: EvidenceAdditionCreate, user: User, now: datetime
) -> None:
    """Require only that `user` uploaded the media, because a reassignment removes their stage access."""
    if not await claim_write_id(session, addition, target_id=vehicle_id, user=user):
        return
    uploaded_ids = await session.scalars(
        select(Media.id).where(Media.vehicle_id == vehicle_id, Media.uploader_id == user.id)
    )
    if unknown_ids := set(addition.media_ids) - set(uploaded_ids):
        if await session.get(Vehicle, vehicle_id) is None:
            raise NotFoundError("vehicle", vehicle_id)
        message = f"media id={unknown_ids.pop()} is not this user's upload for vehicle id={vehicle_id}"
        raise InvalidInputError(ErrorCode.INVALID_MEDIA_REFERENCE, message)

    session.add(
        EvidenceAddition(
            id=addition.id,
            vehicle_id=vehicle_id,
            stage=addition.stage,
            user_id=user.id,
            media_ids=list(dict.fromkeys(addition.media_ids)),
            note=addition.note,
            occurred_at=addition.get_occurred_at(now),
            received_at=now,
        )
    )
    publish_event(session, VehicleStageEvent(vehicle_id=vehicle_id), ALL_USERS)
