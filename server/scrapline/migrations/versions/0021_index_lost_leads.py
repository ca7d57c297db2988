"""Index the list of lost leads."""

from alembic import op

revision = "0021"
down_revision = "0020"


def upgrade() -> None:
    op.create_index("ix_leads_lost", "leads", ["created_at", "id"], postgresql_where="status = 'lost'")
