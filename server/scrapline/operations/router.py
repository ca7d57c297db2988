from fastapi import APIRouter, Depends, Response

from scrapline.auth.dependencies import get_admin_without_transaction
from scrapline.dependencies import Context, CurrentTime
from scrapline.operations import service
from scrapline.operations.schemas import ServerStatus

router = APIRouter(tags=["operations"])


@router.get("/ready", response_class=Response)
@router.head("/ready", include_in_schema=False)
async def check_readiness(context: Context) -> Response:
    """Return 200 if the database and the media directory accept writes, and otherwise 503."""
    await service.require_readiness(context)
    return Response(headers={"Cache-Control": "no-store"})


@router.get("/server-status", dependencies=[Depends(get_admin_without_transaction)])
async def get_server_status(context: Context, now: CurrentTime) -> ServerStatus:
    return await service.get_server_status(context, now)
