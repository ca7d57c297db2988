"""Replace the "[code]" markers in text columns with columns of their own."""

import re

import sqlalchemy as sa
from alembic import op

revision = "0024"
down_revision = "0023"

UNPARSED_COLUMNS = {
    "phone": "unparsed_phone",
    "registration": "unparsed_registration_number",
    "year": "unparsed_year",
    "fuel": "unparsed_fuel",
    "source": "unparsed_source",
}
IMPORT_MARKER = re.compile(rf"(?:^|\n)\[imported_({'|'.join(UNPARSED_COLUMNS)})\] ")
TASK_MARKER = r"'^\[(follow_up|pickup|rebooking)_task\] ?'"

# Each condition excludes a user's own text that only looks like a marker.
UPDATES = [
    "tasks SET erased_at = erased.created_at"
    " FROM (SELECT unnest(item_ids) AS id, created_at FROM erasures) AS erased WHERE erased.id = tasks.id",
    "tasks SET title = '' WHERE erased_at IS NOT NULL AND title = '[erased_task]'",
    f"tasks SET title = regexp_replace(title, {TASK_MARKER}, '') WHERE kind <> 'manual'",
    "tasks SET description = '' WHERE kind = 'rebooking' AND description = '[agent_unavailable]'",
    f"notifications SET subject = regexp_replace(subject, {TASK_MARKER}, '')"
    " WHERE task_id IN (SELECT id FROM tasks WHERE kind <> 'manual')",
    "notifications SET subject = ''"
    " WHERE subject = '[erased_task]' AND task_id IN (SELECT id FROM tasks WHERE erased_at IS NOT NULL)",
    "comments SET text = '', erased_at = tasks.erased_at FROM tasks"
    " WHERE tasks.id = task_id AND tasks.erased_at IS NOT NULL AND text = '[erased_text]'",
    "leads SET customer_name = '', lost_reason = CASE WHEN status = 'lost' THEN '' END"
    " WHERE erased_at IS NOT NULL",
    "lead_status_changes SET lost_reason = ''"
    " WHERE lost_reason IS NOT NULL AND lead_id IN (SELECT id FROM leads WHERE erased_at IS NOT NULL)",
    r"interactions SET inquirer_name = substring(note FROM '^\[website_inquiry\] ([^\n]*)'),"
    r" note = regexp_replace(note, '^[^\n]*\n?', '')"
    " WHERE user_id IS NULL AND starts_with(note, '[website_inquiry] ')",
    "pickups SET failure_reason = '', is_agent_unavailable = true"
    " WHERE failure_reason = '[agent_unavailable]'",
]


def move_unparsed_cells() -> None:
    """Move each "[imported_<field>] <cell>" from the end of a lead's notes to its column."""
    leads = sa.table("leads", *map(sa.column, ["id", "notes", *UNPARSED_COLUMNS.values()]))
    statement = sa.select(leads.c.id, leads.c.notes).where(leads.c.notes.contains("[imported"))
    for lead_id, notes in op.get_bind().execute(statement).all():
        user_notes, *parts = IMPORT_MARKER.split(notes)
        values = {"notes": user_notes}
        for field, cell in zip(parts[::2], parts[1::2], strict=True):
            column_name = UNPARSED_COLUMNS[field]
            values[column_name] = f"{values[column_name]}\n{cell}" if column_name in values else cell
        op.execute(leads.update().where(leads.c.id == lead_id).values(values))


def upgrade() -> None:
    for column_name in UNPARSED_COLUMNS.values():
        op.add_column("leads", sa.Column(column_name, sa.Text, nullable=False, server_default=""))
    op.add_column("tasks", sa.Column("erased_at", sa.DateTime(timezone=True)))
    op.add_column("comments", sa.Column("erased_at", sa.DateTime(timezone=True)))
    op.add_column("interactions", sa.Column("inquirer_name", sa.Text))
    op.add_column(
        "pickups", sa.Column("is_agent_unavailable", sa.Boolean, nullable=False, server_default="false")
    )
    op.drop_constraint("text_length", "comments", type_="check")
    op.create_check_constraint(
        "text_length", "comments", "char_length(text) BETWEEN 1 AND 2000 OR erased_at IS NOT NULL"
    )

    op.drop_index("ix_leads_digits")
    for update in UPDATES:
        op.execute(f"UPDATE {update}")
    move_unparsed_cells()
    digits = f"regexp_replace({' || '.join(['notes', *UNPARSED_COLUMNS.values()])}, '[^0-9]+', '', 'g')"
    op.execute(
        f"CREATE INDEX ix_leads_digits ON leads USING gin ({digits} gin_trgm_ops)"
        f" WITH (fastupdate = off) WHERE {digits} <> ''"
    )
