from uuid import uuid4

from sqlalchemy import select

from scrapline.models import Locality, Pickup, PickupSlot, PickupStatus
from scrapline.pickups.pickup_tasks import build_pickup_task
from tests.factories.persistence import save_entity
from tests.times import parse_local_time


async def get_locality(session):
    """Return one of the localities that the migrations load."""
    return (await session.scalars(select(Locality).order_by(Locality.id).limit(1))).one()


async def create_pickup(session, vehicle, *, agent):
    """Create a pickup, with its task, for the afternoon of `NOW`."""
    pickup = Pickup(
        vehicle_id=vehicle.id,
        agent_id=agent.id,
        scheduled_at=parse_local_time("2026-06-15 12:00"),
        slot=PickupSlot.AFTERNOON,
        street="45 Station Road",
        locality=await get_locality(session),
        status=PickupStatus.SCHEDULED,
        created_at=vehicle.created_at,
    )
    await save_entity(session, pickup)
    await save_entity(session, build_pickup_task(pickup, vehicle, creator=vehicle.creator))
    return pickup


def build_pickup_fields(agent, locality, **overrides):
    defaults = {
        "agentId": str(agent.id),
        "date": "2026-06-15",
        "slot": "afternoon",
        "street": "45 Station Road",
        "localityId": locality.id,
    }
    return defaults | overrides


def build_pickup_create(vehicle, agent, locality, **overrides):
    return build_pickup_fields(agent, locality, id=str(uuid4()), vehicleId=str(vehicle.id)) | overrides


def build_location(**overrides):
    return {"lat": 28.64, "lng": 77.12, "accuracyMeters": 12} | overrides


def build_pickup_start(**overrides):
    return {"id": str(uuid4()), "location": build_location()} | overrides


def build_pickup_failure(**overrides):
    return {"id": str(uuid4()), "reason": "Customer not at home"} | overrides
