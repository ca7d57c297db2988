from collections import deque
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.core.schemas import ApiModel
from scrapline.notifications.gateway import WebSocketPushGateway
from scrapline.notifications.schemas import NotificationDetail

MAX_RECORDED_PUSHES = 1000


class RecordedPush(ApiModel):
    user_id: UUID
    title: str
    body: str
    data: NotificationDetail


class RecordingPushGateway(WebSocketPushGateway):
    """Records each push, and forwards it so that a connected app displays it."""

    def __init__(self) -> None:
        self.pushes = deque[RecordedPush](maxlen=MAX_RECORDED_PUSHES)

    async def send(
        self, session: AsyncSession, *, user_id: UUID, title: str, body: str, data: NotificationDetail
    ) -> None:
        await super().send(session, user_id=user_id, title=title, body=body, data=data)
        self.pushes.append(RecordedPush(user_id=user_id, title=title, body=body, data=data))
