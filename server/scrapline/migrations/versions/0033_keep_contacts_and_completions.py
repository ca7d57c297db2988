"""Store each lead's last contact, and the completion that reopening a task withdraws."""

import sqlalchemy as sa
from alembic import op

revision = "0033"
down_revision = "0032"

TIMESTAMP = sa.DateTime(timezone=True)
UPDATE_LEADS = """
UPDATE leads SET last_contact_at = contacts.occurred_at
FROM (
    SELECT covered.lead_id, max(interactions.occurred_at) AS occurred_at
    FROM (
        SELECT id AS interaction_id, lead_id FROM interactions
        UNION ALL
        SELECT interaction_id, lead_id FROM shared_interactions
    ) AS covered
    JOIN interactions ON interactions.id = covered.interaction_id
    WHERE interactions.outcome <> 'no_answer'
    GROUP BY covered.lead_id
) AS contacts
WHERE contacts.lead_id = leads.id
"""


def upgrade() -> None:
    op.add_column("leads", sa.Column("last_contact_at", TIMESTAMP))
    op.add_column("task_changes", sa.Column("previous_done_at", TIMESTAMP))
    op.alter_column("task_changes", "missed_due_at", new_column_name="passed_due_at")
    op.execute("ALTER INDEX ix_task_changes_missed_due_at RENAME TO ix_task_changes_passed_due_at")
    op.execute(UPDATE_LEADS)
