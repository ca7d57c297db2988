"""Add write digests, revisions, timelines, recorded details and the kinds that they need."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0022"
down_revision = "0021"

ORDER_RECORD_KINDS = (
    "hold",
    "inherited_hold",
    "hold_transfer",
    "release",
    "cancellation",
    "deposit_certificate",
    "agreed_price",
    "details_change",
    "identity_correction",
    "evidence_strike",
    "reported_collection",
)
NOTIFICATION_KINDS = (
    "pickup_booked",
    "pickup_rescheduled",
    "pickup_unassigned",
    "pickup_cancelled",
    "pickup_held",
    "pickup_released",
    "collection_reported",
    "follow_up_due",
    "lead_assigned",
    "lead_unassigned",
    "leads_transferred",
    "mention",
    "task_assigned",
    "task_unassigned",
    "task_rescheduled",
    "task_cancelled",
    "task_reopened",
    "website_inquiry",
)
TASK_CHANGE_KIND_TYPE = sa.Enum(
    "reassigned",
    "rescheduled",
    "cancelled",
    "reopened",
    name="taskchangekind",
    native_enum=False,
    create_constraint=True,
    length=40,
)
TIMESTAMP = sa.DateTime(timezone=True)


def replace_check_constraint(table_name: str, name: str, condition: str | sa.ColumnElement[bool]) -> None:
    constraint_name = op.f(f"ck_{table_name}_{name}")
    op.drop_constraint(constraint_name, table_name)
    op.create_check_constraint(constraint_name, table_name, condition)


def alter_leads() -> None:
    op.add_column("leads", sa.Column("resolving_owner_id", sa.Uuid()))
    op.add_column("leads", sa.Column("is_unregistered", sa.Boolean(), nullable=False, server_default="false"))
    op.drop_index("ix_leads_resolved_at")
    op.create_index(
        "ix_leads_resolved_at",
        "leads",
        ["resolved_at"],
        postgresql_include=["status", "source", "owner_id", "resolving_owner_id"],
    )
    op.create_table(
        "lead_owner_changes",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "lead_id", sa.Uuid(), sa.ForeignKey("leads.id", ondelete="CASCADE"), nullable=False, index=True
        ),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id")),
        sa.Column("previous_owner_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("owner_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("occurred_at", TIMESTAMP, nullable=False),
    )


def alter_tasks() -> None:
    op.add_column("tasks", sa.Column("reassigned_at", TIMESTAMP))
    op.add_column("tasks", sa.Column("revision", sa.Integer(), nullable=False, server_default="0"))
    op.add_column("tasks", sa.Column("reopened_at", TIMESTAMP))
    op.drop_index("ix_tasks_due_at")
    op.create_index(
        "ix_tasks_due_at",
        "tasks",
        ["due_at"],
        postgresql_include=["status", "done_at", "assignee_id", "reassigned_at"],
    )
    op.create_table(
        "task_changes",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("task_id", sa.Uuid(), sa.ForeignKey("tasks.id"), nullable=False, index=True),
        sa.Column("kind", TASK_CHANGE_KIND_TYPE, nullable=False),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id")),
        sa.Column("occurred_at", TIMESTAMP, nullable=False),
        sa.Column("assignee_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("due_at", TIMESTAMP, nullable=False),
        sa.Column("previous_assignee_id", sa.Uuid(), sa.ForeignKey("users.id")),
        sa.Column("missed_due_at", TIMESTAMP),
    )
    op.create_index(
        "ix_task_changes_missed_due_at",
        "task_changes",
        ["missed_due_at"],
        postgresql_where="missed_due_at IS NOT NULL",
    )


def alter_pickups() -> None:
    op.add_column("pickups", sa.Column("revision", sa.Integer(), nullable=False, server_default="0"))
    op.add_column("pickups", sa.Column("revised_at", TIMESTAMP))
    op.add_column(
        "pickups",
        sa.Column("former_agent_ids", postgresql.ARRAY(sa.Uuid()), nullable=False, server_default="{}"),
    )
    op.add_column("pickups", sa.Column("is_superseded", sa.Boolean(), nullable=False, server_default="false"))


def alter_vehicles() -> None:
    op.add_column("vehicles", sa.Column("reported_collector_name", sa.Text()))
    op.drop_index("ix_vehicles_unpaid")
    op.create_index(
        "ix_vehicles_unpaid",
        "vehicles",
        ["stage_entered_at", "id"],
        postgresql_where="cancelled_at IS NULL AND stage <> 'pickup_scheduled'"
        " AND (paid_paise < agreed_price_paise OR agreed_price_paise IS NULL AND stage <> 'closed')",
    )


def alter_order_records() -> None:
    op.add_column(
        "order_records", sa.Column("changes", postgresql.JSONB(), nullable=False, server_default="[]")
    )
    op.add_column(
        "order_records", sa.Column("evidence_addition_id", sa.Uuid(), sa.ForeignKey("evidence_additions.id"))
    )
    replace_check_constraint("order_records", "orderrecordkind", sa.column("kind").in_(ORDER_RECORD_KINDS))
    replace_check_constraint(
        "order_records",
        "decision_has_reason",
        "kind NOT IN ('hold', 'inherited_hold', 'release', 'cancellation', 'identity_correction',"
        " 'evidence_strike') OR reason <> ''",
    )


def upgrade() -> None:
    op.add_column("applied_writes", sa.Column("digest", sa.Text()))
    op.create_index("ix_applied_writes_target_id", "applied_writes", ["target_id"])
    op.add_column("account_codes", sa.Column("is_used", sa.Boolean(), nullable=False, server_default="false"))
    alter_leads()
    alter_tasks()
    alter_pickups()
    alter_vehicles()
    alter_order_records()
    for table_name in ("notifications", "muted_notification_kinds"):
        replace_check_constraint(table_name, "notificationkind", sa.column("kind").in_(NOTIFICATION_KINDS))
