"""Create comments and mentions, and index the unfinished tasks and due follow-ups."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("mention_spans", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("char_length(text) BETWEEN 1 AND 2000", name=op.f("ck_comments_text_length")),
        sa.ForeignKeyConstraint(["task_id"], ["tasks.id"], name=op.f("fk_comments_task_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_comments_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
    )
    op.create_index(
        op.f("ix_comments_task_id_created_at"), "comments", ["task_id", "created_at"], unique=False
    )
    op.create_table(
        "mentions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("comment_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["comment_id"], ["comments.id"], name=op.f("fk_mentions_comment_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_mentions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_mentions")),
        sa.UniqueConstraint("comment_id", "user_id", name=op.f("uq_mentions_comment_id_user_id")),
    )
    op.create_index(
        "ix_mentions_unread",
        "mentions",
        ["user_id", "created_at", "id"],
        unique=False,
        postgresql_where="read_at IS NULL",
    )
    op.create_index(
        op.f("ix_leads_owner_id_next_follow_up_at_id"),
        "leads",
        ["owner_id", "next_follow_up_at", "id"],
        unique=False,
        postgresql_where="next_follow_up_at IS NOT NULL",
    )
    op.create_index(
        "ix_tasks_delegated",
        "tasks",
        ["creator_id", "status", "due_at", "id"],
        unique=False,
        postgresql_where="creator_id <> assignee_id",
    )
    op.create_index(op.f("ix_tasks_status_due_at_id"), "tasks", ["status", "due_at", "id"], unique=False)
    op.create_index(
        "ix_tasks_unfinished",
        "tasks",
        ["due_at", "id"],
        unique=False,
        postgresql_where="status IN ('open', 'in_progress')",
    )
    op.create_index(
        "ix_tasks_unfinished_by_assignee",
        "tasks",
        ["assignee_id", "due_at", "id"],
        unique=False,
        postgresql_where="status IN ('open', 'in_progress')",
    )
