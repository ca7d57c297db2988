"""Create notifications."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "muted_notification_kinds",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "pickup_booked",
                "pickup_rescheduled",
                "pickup_unassigned",
                "follow_up_due",
                "mention",
                "task_assigned",
                name="notificationkind",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_muted_notification_kinds_user_id")),
        sa.PrimaryKeyConstraint("user_id", "kind", name=op.f("pk_muted_notification_kinds")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "pickup_booked",
                "pickup_rescheduled",
                "pickup_unassigned",
                "follow_up_due",
                "mention",
                "task_assigned",
                name="notificationkind",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("detail", sa.Text(), nullable=False),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lead_id", sa.Uuid(), nullable=True),
        sa.Column("pickup_id", sa.Uuid(), nullable=True),
        sa.Column("task_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "push_status",
            sa.Enum(
                "pending",
                "muted",
                "failed",
                "sent",
                "acknowledged",
                name="pushstatus",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("push_attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_push_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(push_status = 'pending') = (next_push_at IS NOT NULL)",
            name=op.f("ck_notifications_pending_has_time"),
        ),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id")),
        sa.ForeignKeyConstraint(
            ["lead_id"], ["leads.id"], name=op.f("fk_notifications_lead_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["pickup_id"], ["pickups.id"], name=op.f("fk_notifications_pickup_id")),
        sa.ForeignKeyConstraint(["task_id"], ["tasks.id"], name=op.f("fk_notifications_task_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_lead_id"), "notifications", ["lead_id"], unique=False)
    op.create_index(
        "ix_notifications_pending",
        "notifications",
        ["next_push_at"],
        unique=False,
        postgresql_where="next_push_at IS NOT NULL",
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where="read_at IS NULL",
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.add_column("device_sessions", sa.Column("push_token", sa.Text(), nullable=True))
    op.add_column("leads", sa.Column("notified_follow_up_at", sa.DateTime(timezone=True), nullable=True))
    op.create_index(
        "ix_leads_unnotified_follow_up",
        "leads",
        ["next_follow_up_at"],
        unique=False,
        postgresql_where="next_follow_up_at IS DISTINCT FROM notified_follow_up_at",
    )
    op.create_index(
        "uq_tasks_unfinished_follow_up",
        "tasks",
        ["lead_id"],
        unique=True,
        postgresql_where="kind = 'follow_up' AND status IN ('open', 'in_progress')",
    )
