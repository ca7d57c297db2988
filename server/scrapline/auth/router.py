from fastapi import APIRouter

from scrapline.auth import service
from scrapline.auth.schemas import AuthTokens, Credentials, RefreshTokenRequest
from scrapline.dependencies import AppSettings, CurrentTime, DatabaseSession

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
async def log_in(
    credentials: Credentials, session: DatabaseSession, settings: AppSettings, now: CurrentTime
) -> AuthTokens:
    user = await service.authenticate_credentials(session, credentials)
    return await service.create_device_session(
        session, user=user, device_id=credentials.device_id, settings=settings, now=now
    )


@router.post("/refresh")
async def refresh_tokens(
    body: RefreshTokenRequest, session: DatabaseSession, settings: AppSettings, now: CurrentTime
) -> AuthTokens:
    return await service.refresh_device_session(session, body.refresh_token, settings=settings, now=now)


@router.post("/logout", status_code=204)
async def log_out(body: RefreshTokenRequest, session: DatabaseSession) -> None:
    await service.revoke_device_session(session, body.refresh_token)
