"""Link each mention notification to its comment, and delete those whose mention no longer exists."""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.add_column("notifications", sa.Column("comment_id", sa.Uuid(), nullable=True))
    op.create_foreign_key(
        op.f("fk_notifications_comment_id"), "notifications", "comments", ["comment_id"], ["id"]
    )
    op.create_index(op.f("ix_notifications_comment_id"), "notifications", ["comment_id"])
    op.execute(
        """
        UPDATE notifications SET comment_id = comments.id
        FROM mentions JOIN comments ON comments.id = mentions.comment_id
        WHERE notifications.kind = 'mention'
          AND notifications.task_id = comments.task_id
          AND notifications.user_id = mentions.user_id
          AND notifications.created_at = mentions.created_at
        """
    )
    op.execute("DELETE FROM notifications WHERE kind = 'mention' AND comment_id IS NULL")


def downgrade() -> None:
    op.drop_column("notifications", "comment_id")
