"""Index the rows that an erasure searches: free text by its digits, and notifications by their task."""

import sqlalchemy as sa
from alembic import op

revision = "0020"
down_revision = "0019"

TEXT_EXPRESSIONS = {
    "comments": "text",
    "interactions": "note",
    "leads": "notes",
    "notifications": "subject || detail",
    "tasks": "title || description",
}


def upgrade() -> None:
    for table_name, expression in TEXT_EXPRESSIONS.items():
        digits = f"regexp_replace({expression}, '[^0-9]+', '', 'g')"
        op.create_index(
            f"ix_{table_name}_digits",
            table_name,
            [sa.literal_column(digits).label("digits")],
            postgresql_using="gin",
            postgresql_where=f"{digits} <> ''",
            postgresql_ops={"digits": "gin_trgm_ops"},
            postgresql_with={"fastupdate": "off"},
        )
    op.create_index(op.f("ix_notifications_task_id"), "notifications", ["task_id"])
