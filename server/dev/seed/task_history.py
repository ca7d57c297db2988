"""Twelve weeks of finished routine tasks, inserted in bulk."""

from collections.abc import Iterator
from itertools import cycle

from sqlalchemy import insert

from dev.seed.context import SeedContext
from dev.seed.working_hours import HISTORY_HOURS, WORKDAY_HOURS
from scrapline.models import Role, Task, TaskKind, TaskPriority, TaskStatus, User

TASKS_PER_USER = 48
CANCELLED_SHARE = 0.05
ON_TIME_SHARES = (0.94, 0.78, 0.88, 0.66, 0.85, 0.72, 0.97, 0.9, 0.82)
ROUTINE_TITLES = {
    Role.TELECALLER: [
        "Call back the missed calls",
        "Answer the website inquiries",
        "Thank this week's referrers",
        "Confirm tomorrow's pickups",
    ],
    Role.AGENT: [
        "Refuel the tow truck",
        "Hand in the toll receipts",
        "Check the tow straps and lights",
        "Drop the original RCs at the office",
    ],
    Role.YARD: [
        "Empty the waste oil drums",
        "Count the batteries for the recycler",
        "Grease the baler",
        "Clear the receiving bay",
    ],
    Role.COMPLIANCE: [
        "File the week's certificates",
        "Update the hazardous waste register",
        "Match our records with VAHAN",
        "Courier the chassis cut-outs to the RTO",
    ],
    Role.MANAGER: ["Review the overdue vehicles", "Approve the fuel bills", "Plan next week's shifts"],
    Role.ADMIN: ["Recharge the staff SIM cards", "Check the backup", "Order printer paper and gloves"],
}


def generate_task_rows(context: SeedContext, user: User, on_time_share: float) -> Iterator[dict[str, object]]:
    random = context.random
    for _ in range(TASKS_PER_USER):
        due_age_hours = random.uniform(WORKDAY_HOURS, HISTORY_HOURS - 3 * WORKDAY_HOURS)
        due_at = context.get_rounded_time(due_age_hours)
        is_on_time = random.random() < on_time_share
        done_at = context.get_time(due_age_hours + random.uniform(0.5, 6) * (1 if is_on_time else -1))
        is_cancelled = random.random() < CANCELLED_SHARE
        yield {
            "id": context.generate_id(),
            "kind": TaskKind.MANUAL,
            "title": random.choice(ROUTINE_TITLES[user.role]),
            "assignee_id": user.id,
            "creator_id": random.choice([user, context.choose_user(Role.MANAGER)]).id,
            "due_at": due_at,
            "priority": random.choices(list(TaskPriority), [1, 6, 2])[0],
            "status": TaskStatus.CANCELLED if is_cancelled else TaskStatus.DONE,
            "done_at": None if is_cancelled else done_at,
            "created_at": context.get_time(due_age_hours + random.uniform(1, 2) * WORKDAY_HOURS),
        }


async def seed_task_history(context: SeedContext) -> None:
    rows = [
        row
        for user, on_time_share in zip(context.users, cycle(ON_TIME_SHARES))
        for row in generate_task_rows(context, user, on_time_share)
    ]
    await context.session.execute(insert(Task).execution_options(render_nulls=True), rows)
