"""Search all free text in an erasure, record what it kept, and exclude erased leads from the open ones."""

import sqlalchemy as sa
from alembic import op

revision = "0032"
down_revision = "0031"

TEXT_COLUMNS = {
    "comments": "text",
    "customers": "name address",
    "evidence_additions": "note",
    "interactions": "inquirer_name note",
    "lead_status_changes": "lost_reason",
    "leads": "customer_name address make model notes lost_reason papers"
    " unparsed_phone unparsed_registration_number unparsed_year unparsed_fuel unparsed_source",
    "material_entries": "recycler_name note void_reason",
    "notifications": "subject detail",
    "order_records": "reason yard_position changes paper_changes",
    "payments": "reference void_reason",
    "pickups": "street instructions failure_reason",
    "saved_reports": "name",
    "stage_records": "note handed_over_by yard_position cutout_location",
    "tasks": "title description",
    "vehicles": "hold_reason",
}
INDIAN_DIGITS = "".join(rf"\u{zero:04x}-\u{zero + 9:04x}" for zero in range(0x966, 0xE00, 0x80))
POSSIBLE_PHONE_PATTERN = rf"([0-9\u0660-\u07c9{INDIAN_DIGITS}\u0e50-\U0001ffff][^A-Za-z]*){{10}}"
OPEN_LEAD_INDEXES = {
    "ix_leads_open": ["created_at", "id"],
    "ix_leads_open_by_owner": ["owner_id", "created_at", "id"],
}


def replace_phone_indexes() -> None:
    for table_name in ("comments", "interactions", "leads", "notifications", "tasks"):
        op.drop_index(f"ix_{table_name}_digits")
    for table_name, column_names in TEXT_COLUMNS.items():
        expressions = (
            "papers ->> 'registered_owner_name'" if name == "papers" else f"CAST({name} AS text)"
            for name in column_names.split()
        )
        free_text = " || ' and ' || ".join(f"coalesce({expression}, '')" for expression in expressions)
        predicate = f"({free_text}) ~ '{POSSIBLE_PHONE_PATTERN}'"
        op.create_index(f"ix_{table_name}_quoted_phones", table_name, ["id"], postgresql_where=predicate)


def upgrade() -> None:
    replace_phone_indexes()
    for column_name in ("masked_row_ids", "kept_vehicle_ids"):
        op.add_column(
            "erasures", sa.Column(column_name, sa.ARRAY(sa.Uuid), nullable=False, server_default="{}")
        )
    op.add_column("erasures", sa.Column("kept_record_count", sa.Integer, nullable=False, server_default="0"))
    for index_name, column_names in OPEN_LEAD_INDEXES.items():
        op.drop_index(index_name)
        predicate = "status IN ('new', 'contacted', 'interested') AND erased_at IS NULL"
        op.create_index(index_name, "leads", column_names, postgresql_where=predicate)
