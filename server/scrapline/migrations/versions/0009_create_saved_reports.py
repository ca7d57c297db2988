"""Create saved reports, and the covering indexes that metrics read."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "saved_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("metrics", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("filters", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "group_by",
            sa.Enum(
                "source",
                "owner",
                "department",
                "stage",
                "day",
                "week",
                "month",
                name="grouping",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("cardinality(metrics) > 0", name=op.f("ck_saved_reports_has_metric")),
        sa.CheckConstraint("start_date <= end_date", name=op.f("ck_saved_reports_dates_are_ordered")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_saved_reports_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_reports")),
    )
    op.create_index(
        op.f("ix_saved_reports_owner_id_created_at_id"), "saved_reports", ["owner_id", "created_at", "id"]
    )
    op.create_index(
        op.f("ix_interactions_occurred_at"),
        "interactions",
        ["occurred_at"],
        postgresql_include=["user_id", "lead_id"],
    )
    op.create_index(
        op.f("ix_leads_created_at"), "leads", ["created_at"], postgresql_include=["source", "owner_id"]
    )
    op.create_index(
        op.f("ix_leads_resolved_at"),
        "leads",
        ["resolved_at"],
        postgresql_include=["status", "source", "owner_id"],
    )
    op.create_index(
        op.f("ix_pickups_finished_at"),
        "pickups",
        ["finished_at"],
        postgresql_include=["status", "agent_id", "vehicle_id"],
    )
    op.create_index(
        op.f("ix_stage_records_kind_stage_occurred_at"),
        "stage_records",
        ["kind", "stage", "occurred_at"],
        postgresql_include=["vehicle_id", "sequence_number", "user_id", "weight_kg"],
    )
    op.create_index(
        op.f("ix_stage_records_kind_stage_vehicle_id"),
        "stage_records",
        ["kind", "stage", "vehicle_id"],
        postgresql_include=["sequence_number", "occurred_at"],
    )
    op.create_index(
        op.f("ix_tasks_due_at"), "tasks", ["due_at"], postgresql_include=["status", "done_at", "assignee_id"]
    )
    op.create_index(
        op.f("ix_vehicles_created_at"), "vehicles", ["created_at"], postgresql_include=["creator_id"]
    )
