"""Create account codes and rate limit counters, and make department names unique regardless of case."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "account_codes",
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_account_codes_user_id")),
        sa.PrimaryKeyConstraint("code_hash", name=op.f("pk_account_codes")),
    )
    op.create_index(op.f("ix_account_codes_user_id"), "account_codes", ["user_id"])
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_counters")),
    )
    op.create_index(op.f("ix_rate_limit_counters_expires_at"), "rate_limit_counters", ["expires_at"])
    op.drop_constraint(op.f("uq_departments_name"), "departments")
    op.create_index("uq_departments_lowercase_name", "departments", [sa.text("lower(name)")], unique=True)
