"""Allow the notification kind website_inquiry, and interactions without a user."""

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"

NOTIFICATION_KINDS = (
    "pickup_booked",
    "pickup_rescheduled",
    "pickup_unassigned",
    "pickup_cancelled",
    "follow_up_due",
    "mention",
    "task_assigned",
    "website_inquiry",
)


def upgrade() -> None:
    op.alter_column("interactions", "user_id", nullable=True)
    for table_name in ("notifications", "muted_notification_kinds"):
        constraint_name = op.f(f"ck_{table_name}_notificationkind")
        op.drop_constraint(constraint_name, table_name)
        op.create_check_constraint(constraint_name, table_name, sa.column("kind").in_(NOTIFICATION_KINDS))
