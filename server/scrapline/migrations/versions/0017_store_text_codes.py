"""Replace the English text that the server wrote with codes that the app translates."""

import sqlalchemy as sa
from alembic import op

revision = "0017"
down_revision = "0016"

AUTOMATIC_TITLES = {
    "Follow up with ": "[follow_up_task] ",
    "Pick up ": "[pickup_task] ",
    "Rebook pickup for ": "[rebooking_task] ",
}
ERASED_TITLE = {"Task about an erased customer": "[erased_task]"}
ERASED_TEXT = {"Text erased": "[erased_text]"}
AGENT_UNAVAILABLE = {
    "The vehicle was moved back, and its agent no longer does pickups.": "[agent_unavailable]"
}
ERASED_IDS = "(SELECT unnest(item_ids) FROM erasures)"

# Each entry is a table, a column, the condition that excludes users' own text, and codes by English prefix.
REPLACEMENTS = [
    ("tasks", "title", "kind <> 'manual'", AUTOMATIC_TITLES),
    ("tasks", "title", f"id IN {ERASED_IDS}", ERASED_TITLE),
    ("tasks", "description", "kind = 'rebooking'", AGENT_UNAVAILABLE),
    (
        "notifications",
        "subject",
        "task_id IN (SELECT id FROM tasks WHERE kind <> 'manual')",
        AUTOMATIC_TITLES,
    ),
    ("notifications", "subject", f"task_id IN {ERASED_IDS}", ERASED_TITLE),
    ("comments", "text", f"task_id IN {ERASED_IDS} AND mention_spans = '[]'", ERASED_TEXT),
    ("leads", "customer_name", "erased_at IS NOT NULL", {"Erased customer": "[erased_customer]"}),
    ("leads", "lost_reason", "erased_at IS NOT NULL", ERASED_TEXT),
    ("lead_status_changes", "lost_reason", f"lead_id IN {ERASED_IDS}", ERASED_TEXT),
    ("interactions", "note", "user_id IS NULL", {"Website inquiry from ": "[website_inquiry] "}),
    ("pickups", "failure_reason", "status = 'failed'", AGENT_UNAVAILABLE),
]


def replace_prefix(table: str, column: str, condition: str, *, old_prefix: str, new_prefix: str) -> None:
    statement = sa.text(
        f"UPDATE {table} SET {column} = :new_prefix || substr({column}, length(:old_prefix) + 1)"
        f" WHERE starts_with({column}, :old_prefix) AND {condition}"
    )
    op.execute(statement.bindparams(old_prefix=old_prefix, new_prefix=new_prefix))


def upgrade() -> None:
    for table, column, condition, codes_by_prefix in REPLACEMENTS:
        for prefix, code in codes_by_prefix.items():
            replace_prefix(table, column, condition, old_prefix=prefix, new_prefix=code)


def downgrade() -> None:
    for table, column, condition, codes_by_prefix in REPLACEMENTS:
        for prefix, code in codes_by_prefix.items():
            replace_prefix(table, column, condition, old_prefix=code, new_prefix=prefix)
