"""Names the user's role in each response, so that an app without a socket detects a role change."""

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

ROLE_HEADER = "X-User-Role"


class RoleHeaderMiddleware:
    """Sends `request.state.user_role`. A header that a dependency sets is missing from error responses."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        request_state = scope.setdefault("state", {})

        async def send_with_role(message: Message) -> None:
            if message["type"] == "http.response.start" and "user_role" in request_state:
                MutableHeaders(scope=message)[ROLE_HEADER] = request_state["user_role"]
            await send(message)

        await self.app(scope, receive, send_with_role)
