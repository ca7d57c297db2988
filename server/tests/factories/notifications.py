from scrapline.models import Notification, NotificationKind, PushStatus
from tests.factories.persistence import save_entity
from tests.times import NOW


async def create_notification(session, user, *, push_status=PushStatus.PENDING, **overrides):
    defaults = {
        "user_id": user.id,
        "kind": NotificationKind.FOLLOW_UP_DUE,
        "subject": "Ramesh Gupta",
        "detail": "",
        "created_at": NOW,
        "push_status": push_status,
        "next_push_at": NOW if push_status == PushStatus.PENDING else None,
    }
    return await save_entity(session, Notification(**defaults | overrides))


async def list_notification_kinds(client):
    return sorted(item["kind"] for item in (await client.get("/notifications")).json()["items"])
