"""The agent's task for a pickup."""

from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.models import Pickup, PickupStatus, Task, TaskKind, TaskStatus, TextCode, User, Vehicle
from scrapline.pickups.slots import SLOT_DURATION
from scrapline.tasks.automatic_tasks import TASK_UPDATE, update_tasks

TASK_STATUS_BY_PICKUP_STATUS = {
    PickupStatus.SCHEDULED: TaskStatus.OPEN,
    PickupStatus.EN_ROUTE: TaskStatus.IN_PROGRESS,
    PickupStatus.COLLECTED: TaskStatus.DONE,
    PickupStatus.FAILED: TaskStatus.CANCELLED,
    PickupStatus.CANCELLED: TaskStatus.CANCELLED,
}
SYNC_STATEMENT = TASK_UPDATE.where(Task.pickup_id == bindparam("synced_pickup_id")).values(
    assignee_id=bindparam("new_assignee_id"),
    due_at=bindparam("new_due_at"),
    status=bindparam("new_status"),
    done_at=bindparam("new_done_at"),
)


def build_pickup_task(pickup: Pickup, vehicle: Vehicle, creator: User) -> Task:
    return Task(
        kind=TaskKind.PICKUP,
        title=TextCode.PICKUP_TASK.build_text(vehicle.lead.registration_number),
        assignee_id=pickup.agent_id,
        creator_id=creator.id,
        vehicle_id=vehicle.id,
        pickup_id=pickup.id,
        due_at=pickup.scheduled_at + SLOT_DURATION,
        created_at=pickup.created_at,
    )


async def sync_pickup_task(
    session: AsyncSession, pickup: Pickup, *, previous_agent_id: UUID | None = None
) -> None:
    """The caller holds the vehicle's row lock, and no other code changes a pickup task."""
    parameters = {
        "synced_pickup_id": pickup.id,
        "new_assignee_id": pickup.agent_id,
        "new_due_at": pickup.scheduled_at + SLOT_DURATION,
        "new_status": TASK_STATUS_BY_PICKUP_STATUS[pickup.status],
        "new_done_at": pickup.finished_at if pickup.status == PickupStatus.COLLECTED else None,
    }
    previous_user_ids = [previous_agent_id] if previous_agent_id else []
    await update_tasks(session, SYNC_STATEMENT, parameters, previous_user_ids=previous_user_ids)
