from tests.factories.stages import create_stage_move
from tests.factories.writes import build_write

SIGNATURE = "M100 300L250 80L400 310M420 200L900 180"


def build_price_reduction(**overrides):
    return {"previousPricePaise": 1_800_000, "pricePaise": 1_600_000, "reason": "Battery missing"} | overrides


async def post_next_stage(client, session, vehicle, **overrides):
    stage_move = await create_stage_move(session, vehicle, **overrides)
    response = await client.post(f"/vehicles/{vehicle.id}/stage", json=stage_move)
    await session.refresh(vehicle, ["stage"])
    return response


async def post_drop_off(client, vehicle, **overrides):
    return await client.post(f"/vehicles/{vehicle.id}/drop-off", json=build_write(**overrides))
