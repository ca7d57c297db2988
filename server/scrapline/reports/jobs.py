from sqlalchemy import func, select

from scrapline.dependencies import AppContext
from scrapline.models import UNFINISHED_TASK_FILTER, Task
from scrapline.vehicles.overdue import build_overdue_filter


async def check_overdue_work(context: AppContext) -> None:
    """Count the overdue tasks and vehicles, which change the dashboard without any write or event."""
    now = context.clock.now()
    task_count = select(func.count()).where(UNFINISHED_TASK_FILTER, Task.due_at < now).scalar_subquery()
    vehicle_count = select(func.count()).where(build_overdue_filter(now)).scalar_subquery()
    async with context.session_factory() as session:
        overdue_count = (await session.scalars(select(task_count + vehicle_count))).one()
    context.event_hub.set_overdue_count(overdue_count)
