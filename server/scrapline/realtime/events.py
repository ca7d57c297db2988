"""Events for connected apps. They carry ids only; an app fetches the data through the authorized routes."""

from collections.abc import Sequence
from typing import Literal
from uuid import UUID
from weakref import WeakKeyDictionary

from pydantic import BaseModel, ConfigDict, Field
from sqlalchemy import ARRAY, Text, bindparam, func, select
from sqlalchemy.event import listens_for
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session, SessionTransaction

from scrapline.core.schemas import ApiModel
from scrapline.models import Role

EVENT_CHANNEL = "scrapline_events"
NOTIFY_STATEMENT = select(
    func.pg_notify(EVENT_CHANNEL, func.unnest(bindparam("payloads", type_=ARRAY(Text))))
)

# The keys are weak, so the payloads of a transaction that rolls back are discarded with it.
pending_payloads = WeakKeyDictionary[SessionTransaction, list[str]]()


class BaseEvent(ApiModel):
    # `type` has a default, but is present in every serialized event.
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)


class VehicleStageEvent(BaseEvent):
    type: Literal["vehicle.stage"] = "vehicle.stage"
    vehicle_id: UUID


class TaskChangedEvent(BaseEvent):
    type: Literal["task.changed"] = "task.changed"
    task_id: UUID


class LeadChangedEvent(BaseEvent):
    type: Literal["lead.changed"] = "lead.changed"
    lead_id: UUID


class PickupChangedEvent(BaseEvent):
    type: Literal["pickup.changed"] = "pickup.changed"
    pickup_id: UUID


class UserChangedEvent(BaseEvent):
    """The sockets of `user_id` authenticate again, and close if their session has ended."""

    type: Literal["user.changed"] = "user.changed"
    user_id: UUID


class DashboardTickEvent(BaseEvent):
    """Follows any vehicle, task, lead, pickup or user event, so a service need not publish it."""

    type: Literal["dashboard.tick"] = "dashboard.tick"


class ScheduleChangedEvent(BaseEvent):
    """A lead or pickup of the recipient changed, which affects their Home and reminders."""

    type: Literal["schedule.changed"] = "schedule.changed"


class InboxChangedEvent(BaseEvent):
    type: Literal["inbox.changed"] = "inbox.changed"


class CustomerErasedEvent(BaseEvent):
    type: Literal["customer.erased"] = "customer.erased"


class PushSentEvent(BaseEvent):
    type: Literal["push.sent"] = "push.sent"
    notification_id: UUID


BusinessEvent = (
    VehicleStageEvent | TaskChangedEvent | LeadChangedEvent | PickupChangedEvent | UserChangedEvent
)
Event = (
    BusinessEvent
    | CustomerErasedEvent
    | DashboardTickEvent
    | InboxChangedEvent
    | PushSentEvent
    | ScheduleChangedEvent
)


class Audience(BaseModel):
    """The users in `user_ids`, and every user who has one of `roles`."""

    user_ids: Sequence[UUID] = ()
    roles: Sequence[Role] = ()

    def includes_user(self, user_id: UUID, role: Role) -> bool:
        return user_id in self.user_ids or role in self.roles


ALL_USERS = Audience(roles=tuple(Role))


class EventEnvelope(BaseModel):
    event: Event = Field(discriminator="type")
    audience: Audience


def get_innermost_transaction(session: Session) -> SessionTransaction:
    return session.get_nested_transaction() or session.get_transaction() or session.begin()


@listens_for(Session, "before_commit")
def send_pending_events(session: Session) -> None:
    """Send the events of a transaction or savepoint in one statement."""
    if payloads := pending_payloads.pop(get_innermost_transaction(session), None):
        session.connection().execute(NOTIFY_STATEMENT, {"payloads": payloads})


def publish_event(session: AsyncSession, event: Event, audience: Audience) -> None:
    """Send `event` to every worker when the transaction commits. A rollback discards it."""
    payload = EventEnvelope(event=event, audience=audience).model_dump_json()
    pending_payloads.setdefault(get_innermost_transaction(session.sync_session), []).append(payload)


def publish_user_changed(session: AsyncSession, user_id: UUID) -> None:
    """Every app caches the user list, so all users receive this event."""
    publish_event(session, UserChangedEvent(user_id=user_id), ALL_USERS)
