import asyncio
import logging
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.dependencies import AppContext
from scrapline.models import Notification, PushStatus
from scrapline.notifications.gateway import PushGateway
from scrapline.notifications.preferences import is_muted
from scrapline.notifications.push_text import PUSH_TITLES, format_push_body
from scrapline.notifications.queries import get_notification_detail

RETRY_DELAYS = (timedelta(seconds=10), timedelta(minutes=1), timedelta(minutes=5))
SEND_TIMEOUT_SECONDS = 10


logger = logging.getLogger(__name__)


async def send_push(session: AsyncSession, notification: Notification, gateway: PushGateway) -> PushStatus:
    detail = await get_notification_detail(session, notification.id)
    attempt_count = notification.push_attempt_count + 1
    try:
        # The savepoint keeps a gateway's failed statement from aborting the record of this attempt.
        async with session.begin_nested(), asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await gateway.send(
                session,
                user_id=notification.user_id,
                title=PUSH_TITLES[notification.kind],
                body=format_push_body(detail),
                data=detail,
            )
    except Exception:
        will_retry = attempt_count <= len(RETRY_DELAYS)
        logger.exception(
            "push of notification id=%s failed after attempt_count=%s, will_retry=%s",
            notification.id,
            attempt_count,
            will_retry,
        )
        return PushStatus.PENDING if will_retry else PushStatus.FAILED
    return PushStatus.SENT


async def deliver_next_push(session: AsyncSession, gateway: PushGateway, now: datetime) -> bool:
    """Return False if no push is due."""
    notification = await session.scalar(
        select(Notification)
        .where(Notification.next_push_at <= now)
        .order_by(Notification.next_push_at)
        .limit(1)
        .with_for_update(of=Notification, skip_locked=True)
    )
    if notification is None:
        return False
    if await is_muted(session, notification.user_id, notification.kind):
        notification.push_status = PushStatus.MUTED
    else:
        # Change the row only after sending. A second UPDATE in one transaction rechecks its foreign keys,
        # which deadlocks with a request that has locked the lead or vehicle and waits for this row.
        notification.push_status = await send_push(session, notification, gateway)
        notification.push_attempt_count += 1
    will_retry = notification.push_status == PushStatus.PENDING
    notification.next_push_at = (
        now + RETRY_DELAYS[notification.push_attempt_count - 1] if will_retry else None
    )
    return True


async def deliver_due_pushes(context: AppContext) -> None:
    while True:
        async with context.session_factory.begin() as session:
            if not await deliver_next_push(session, context.push_gateway, context.clock.now()):
                return
