"""Rewrite leads and vehicles in list order. The backfills leave them bloated and out of index order."""

import sqlalchemy as sa
from alembic import op

revision = "0037"
down_revision = "0036"

INDEX_NAMES_BY_TABLE = {"leads": "ix_leads_created_at_id", "vehicles": "ix_vehicles_stage_entered_at_id"}


def upgrade() -> None:
    # Statistics of empty tables would give a new installation bad plans.
    if not op.get_bind().scalar(sa.text("SELECT EXISTS (SELECT FROM leads)")):
        return
    # CLUSTER keeps the row versions that its own transaction has replaced, so the backfills commit first.
    with op.get_context().autocommit_block():
        for table_name, index_name in INDEX_NAMES_BY_TABLE.items():
            op.execute(f"CLUSTER {table_name} USING {index_name}")
            op.execute(f"VACUUM ANALYZE {table_name}")
