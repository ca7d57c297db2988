"""Events for connected apps. They carry ids only; an app fetches the data through the authorized routes."""

from collections.abc import Sequence
from contextlib import suppress
from typing import Literal
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.core.schemas import ApiModel
from scrapline.models import Role

EVENT_CHANNEL = "scrapline_events"
MUTATION_ID_KEY = "mutation_id"


class BaseEvent(ApiModel):
    # `type` has a default, but is present in every serialized event.
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)

    mutation_id: UUID | None = Field(
        default=None,
        exclude_if=lambda value: value is None,
        description="The `X-Mutation-Id` header of the request that caused the event.",
    )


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


class WorkChangedEvent(BaseEvent):
    """Replaces the events of many leads and tasks, which would overflow a socket's queue."""

    type: Literal["work.changed"] = "work.changed"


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


class MaterialsChangedEvent(BaseEvent):
    type: Literal["materials.changed"] = "materials.changed"


class CustomerErasedEvent(BaseEvent):
    type: Literal["customer.erased"] = "customer.erased"


class PushSentEvent(BaseEvent):
    type: Literal["push.sent"] = "push.sent"
    notification_id: UUID


BusinessEvent = (
    VehicleStageEvent
    | TaskChangedEvent
    | LeadChangedEvent
    | PickupChangedEvent
    | UserChangedEvent
    | WorkChangedEvent
)
Event = (
    BusinessEvent
    | CustomerErasedEvent
    | DashboardTickEvent
    | InboxChangedEvent
    | MaterialsChangedEvent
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


def set_mutation_id(session: AsyncSession, header_value: str) -> None:
    """Add `header_value` to the events of `session`, if it is a UUID."""
    with suppress(ValueError):
        session.info[MUTATION_ID_KEY] = UUID(header_value)


async def publish_events(session: AsyncSession, *events: tuple[Event, Audience]) -> None:
    """Send `events` to every worker when the transaction commits. A rollback discards them."""
    origin = {"mutation_id": session.info.get(MUTATION_ID_KEY)}
    payloads = [
        EventEnvelope(event=event.model_copy(update=origin), audience=audience).model_dump_json(
            by_alias=False
        )
        for event, audience in events
    ]
    # Unlike `session.execute`, the connection does not flush an entity that the caller is still changing.
    connection = await session.connection()
    await connection.execute(
        text("SELECT pg_notify(:channel, unnest(CAST(:payloads AS text[])))"),
        {"channel": EVENT_CHANNEL, "payloads": payloads},
    )


async def publish_event(session: AsyncSession, event: Event, audience: Audience) -> None:
    await publish_events(session, (event, audience))


async def publish_user_changed(session: AsyncSession, user_id: UUID) -> None:
    """Publish to all users, because every app caches the user list."""
    await publish_event(session, UserChangedEvent(user_id=user_id), ALL_USERS)
