from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from scrapline.auth.access import require_role
from scrapline.auth.service import authenticate_access_token
from scrapline.core.errors import ErrorCode, UnauthorizedError
from scrapline.dependencies import Context, DatabaseSession, get_app_context
from scrapline.models import Role, User

bearer_scheme = HTTPBearer(auto_error=False)


async def get_access_token(
    authorization: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> str:
    if authorization is None:
        raise UnauthorizedError(ErrorCode.UNAUTHORIZED, "Authorization header has no bearer token")
    return authorization.credentials


AccessToken = Annotated[str, Depends(get_access_token)]


async def get_current_user(request: Request, access_token: AccessToken, session: DatabaseSession) -> User:
    context = get_app_context(request)
    user = await authenticate_access_token(
        session, access_token, settings=context.settings, now=context.clock.now()
    )
    request.state.user_role = user.role
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_current_admin(user: CurrentUser) -> User:
    require_role(user, [Role.ADMIN])
    return user


CurrentAdmin = Annotated[User, Depends(get_current_admin)]


async def get_user_without_transaction(request: Request, access_token: AccessToken, context: Context) -> User:
    """Authenticate without keeping a pooled connection, for a route that then does slow work."""
    async with context.read_session_factory() as session:
        return await get_current_user(request, access_token, session)


UserWithoutTransaction = Annotated[User, Depends(get_user_without_transaction)]


async def get_admin_without_transaction(user: UserWithoutTransaction) -> User:
    return await get_current_admin(user)


AdminWithoutTransaction = Annotated[User, Depends(get_admin_without_transaction)]


async def get_client_address(request: Request) -> str:
    """Return the client's IP address.

    uvicorn takes the address from X-Forwarded-For if the peer is in `--forwarded-allow-ips`.
    """
    return request.client.host if request.client else ""


ClientAddress = Annotated[str, Depends(get_client_address)]
