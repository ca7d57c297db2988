from fastapi import APIRouter, Response

router = APIRouter(tags=["health"])


@router.get("/health", response_class=Response)
@router.head("/health", include_in_schema=False)
async def check_health() -> Response:
    """Return 200. Phones poll this route to detect a reconnect, so it needs no token and runs no query."""
    return Response(headers={"Cache-Control": "no-store"})
