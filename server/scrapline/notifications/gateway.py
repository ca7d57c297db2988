from typing import Protocol
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.models import DeviceSession
from scrapline.notifications.schemas import NotificationDetail
from scrapline.realtime.events import Audience, PushSentEvent, publish_event


class PushGateway(Protocol):
    async def register(self, session: AsyncSession, *, device_session_id: UUID, token: str) -> None: ...

    async def send(
        self, session: AsyncSession, *, user_id: UUID, title: str, body: str, data: NotificationDetail
    ) -> None:
        """Raise to have the push retried."""


class WebSocketPushGateway:
    """Tells the user's running apps to fetch the notification, which they localize."""

    async def register(self, session: AsyncSession, *, device_session_id: UUID, token: str) -> None:
        await session.execute(
            update(DeviceSession).where(DeviceSession.id == device_session_id).values(push_token=token)
        )

    async def send(
        self, session: AsyncSession, *, user_id: UUID, title: str, body: str, data: NotificationDetail
    ) -> None:
        await publish_event(session, PushSentEvent(notification_id=data.id), Audience(user_ids=[user_id]))
