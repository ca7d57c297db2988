from typing import Annotated

from fastapi import APIRouter, Query

from scrapline.auth.dependencies import AccessToken, CurrentUser
from scrapline.auth.tokens import read_device_session_id
from scrapline.core.pagination import PageQuery
from scrapline.dependencies import Context, CurrentTime, DatabaseSession
from scrapline.models import NotificationKind
from scrapline.notifications import preferences, queries, reminders, service
from scrapline.notifications.schemas import (
    NotificationDetail,
    NotificationPage,
    NotificationSetting,
    NotificationSettingUpdate,
    PushAcknowledgement,
    PushRegistration,
    ReadSelection,
    Reminder,
    UnreadSummary,
)

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    page_query: Annotated[PageQuery, Query()], session: DatabaseSession, user: CurrentUser
) -> NotificationPage:
    return await queries.list_notifications(session, page_query, user)


@router.get("/notifications/unread")
async def get_unread_summary(session: DatabaseSession, user: CurrentUser) -> UnreadSummary:
    return await queries.get_unread_summary(session, user)


@router.post("/notifications/read", status_code=204)
async def mark_notifications_read(
    selection: ReadSelection, session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> None:
    await service.mark_notifications_read(
        session, service.build_selection_filter(selection), user=user, now=now
    )


@router.get("/notification-settings")
async def list_notification_settings(
    session: DatabaseSession, user: CurrentUser
) -> list[NotificationSetting]:
    return await preferences.list_notification_settings(session, user)


@router.put("/notification-settings/{kind}", status_code=204)
async def update_notification_setting(
    kind: NotificationKind, setting: NotificationSettingUpdate, session: DatabaseSession, user: CurrentUser
) -> None:
    await preferences.update_notification_setting(
        session, kind=kind, is_enabled=setting.is_enabled, user=user
    )


@router.put("/pushes/token", status_code=204)
async def register_push_token(
    registration: PushRegistration,
    session: DatabaseSession,
    _user: CurrentUser,
    access_token: AccessToken,
    context: Context,
    now: CurrentTime,
) -> None:
    device_session_id = read_device_session_id(access_token, settings=context.settings, now=now)
    await context.push_gateway.register(
        session, device_session_id=device_session_id, token=registration.token
    )


@router.get("/pushes/pending")
async def list_pending_pushes(session: DatabaseSession, user: CurrentUser) -> list[NotificationDetail]:
    return await queries.list_pending_pushes(session, user)


@router.post("/pushes/acknowledge", status_code=204)
async def acknowledge_pushes(
    acknowledgement: PushAcknowledgement, session: DatabaseSession, user: CurrentUser
) -> None:
    await service.acknowledge_pushes(session, acknowledgement.notification_ids, user)


@router.get("/reminders")
async def list_reminders(session: DatabaseSession, user: CurrentUser, now: CurrentTime) -> list[Reminder]:
    return await reminders.list_reminders(session, user, now)
