"""Create the erasure log, and let a lead outlive its customer."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.create_table(
        "erasures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("item_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_erasures_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_erasures")),
    )
    op.create_index(op.f("ix_erasures_created_at"), "erasures", ["created_at"])

    op.add_column("leads", sa.Column("erased_at", sa.DateTime(timezone=True)))
    op.alter_column("leads", "customer_id", nullable=True)
    op.create_check_constraint(
        op.f("ck_leads_only_erased_lacks_customer"),
        "leads",
        "(erased_at IS NULL) = (customer_id IS NOT NULL)",
    )
    op.create_check_constraint(
        op.f("ck_leads_erased_has_no_contact"),
        "leads",
        "erased_at IS NULL OR (phone = '' AND next_follow_up_at IS NULL)",
    )

    op.add_column("tasks", sa.Column("deleted_lead_customer_id", sa.Uuid()))
    op.create_foreign_key(
        op.f("fk_tasks_deleted_lead_customer_id"), "tasks", "customers", ["deleted_lead_customer_id"], ["id"]
    )
    op.create_index(op.f("ix_tasks_deleted_lead_customer_id"), "tasks", ["deleted_lead_customer_id"])
