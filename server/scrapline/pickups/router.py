from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from scrapline.auth.access import SALES_ROLES, require_role
from scrapline.auth.dependencies import CurrentUser
from scrapline.dependencies import AppSettings, CurrentTime, DatabaseSession
from scrapline.idempotency import WriteReceipt, get_detail_or_receipt
from scrapline.pickups import board, booking, progress, queries
from scrapline.pickups.board_schemas import BoardQuery, PickupBoard
from scrapline.pickups.schemas import (
    AgentAvailability,
    LocalitySuggestion,
    LocalitySuggestionQuery,
    PickupChanges,
    PickupCreate,
    PickupDetail,
    PickupFailure,
    PickupStart,
    SlotSelection,
)

router = APIRouter(tags=["pickups"])


@router.get("/pickup-board")
async def get_pickup_board(
    query: Annotated[BoardQuery, Query()],
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    now: CurrentTime,
) -> PickupBoard:
    require_role(user, SALES_ROLES)
    return await board.get_pickup_board(session, query.date, timezone=settings.business_timezone, now=now)


@router.get("/pickups/suggested-locality")
async def suggest_locality(
    query: Annotated[LocalitySuggestionQuery, Query()],
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
) -> LocalitySuggestion:
    require_role(user, SALES_ROLES)
    return await queries.suggest_locality(session, query.vehicle_id, settings)


@router.get("/pickups/agents")
async def list_agent_availability(
    selection: Annotated[SlotSelection, Query()],
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
) -> list[AgentAvailability]:
    require_role(user, SALES_ROLES)
    return await queries.list_agent_availability(session, selection, settings)


@router.post("/pickups", status_code=201)
async def book_pickup(
    pickup_create: PickupCreate,
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    now: CurrentTime,
) -> PickupDetail | WriteReceipt:
    await booking.book_pickup(session, pickup_create, user=user, settings=settings, now=now)
    return await get_detail_or_receipt(
        pickup_create,
        queries.get_pickup_detail(session, pickup_create.id, user=user, settings=settings, now=now),
    )


@router.get("/pickups/{pickup_id}")
async def get_pickup(
    pickup_id: UUID, session: DatabaseSession, user: CurrentUser, settings: AppSettings, now: CurrentTime
) -> PickupDetail:
    return await queries.get_pickup_detail(session, pickup_id, user=user, settings=settings, now=now)


@router.patch("/pickups/{pickup_id}")
async def update_pickup(
    pickup_id: UUID,
    changes: PickupChanges,
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    now: CurrentTime,
) -> PickupDetail:
    await booking.update_pickup(
        session, pickup_id=pickup_id, changes=changes, user=user, settings=settings, now=now
    )
    return await queries.get_pickup_detail(session, pickup_id, user=user, settings=settings, now=now)


@router.post("/pickups/{pickup_id}/start")
async def start_pickup(
    pickup_id: UUID,
    pickup_start: PickupStart,
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    now: CurrentTime,
) -> PickupDetail | WriteReceipt:
    await progress.start_pickup(session, pickup_id=pickup_id, pickup_start=pickup_start, user=user, now=now)
    return await get_detail_or_receipt(
        pickup_start, queries.get_pickup_detail(session, pickup_id, user=user, settings=settings, now=now)
    )


@router.post("/pickups/{pickup_id}/failure")
async def fail_pickup(
    pickup_id: UUID,
    failure: PickupFailure,
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    now: CurrentTime,
) -> PickupDetail | WriteReceipt:
    await progress.fail_pickup(
        session, pickup_id=pickup_id, failure=failure, user=user, settings=settings, now=now
    )
    return await get_detail_or_receipt(
        failure, queries.get_pickup_detail(session, pickup_id, user=user, settings=settings, now=now)
    )
