from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from scrapline.auth.service import authenticate_access_token
from scrapline.dependencies import AppSettings, CurrentTime, DatabaseSession
from scrapline.errors import ErrorCode, UnauthorizedError
from scrapline.models import User

bearer_scheme = HTTPBearer(auto_error=False)


async def get_access_token(
    authorization: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> str:
    if authorization is None:
        raise UnauthorizedError(ErrorCode.UNAUTHORIZED, "Authorization header has no bearer token")
    return authorization.credentials


AccessToken = Annotated[str, Depends(get_access_token)]


async def get_current_user(
    access_token: AccessToken, session: DatabaseSession, settings: AppSettings, now: CurrentTime
) -> User:
    return await authenticate_access_token(session, access_token, settings=settings, now=now)


CurrentUser = Annotated[User, Depends(get_current_user)]
