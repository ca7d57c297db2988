"""Store each vehicle's remaining stage times and reference, so that the register reads no stage record."""

import sqlalchemy as sa
from alembic import op

revision = "0035"
down_revision = "0034"

TIME_COLUMN_NAMES = ("verified_at", "depolluted_at", "deregistered_at")
DEREGISTERED_STAGES = "'registration_cancelled', 'closed'"
DEPOLLUTED_STAGES = f"'depolluted', 'dismantled', 'certificate_issued', {DEREGISTERED_STAGES}"
LAST_ADVANCE_TIME = """(
    SELECT occurred_at FROM stage_records WHERE vehicle_id = vehicles.id AND kind = 'advance' AND stage = '{}'
    ORDER BY sequence_number DESC LIMIT 1
)"""
# Each advance to Registration cancelled has a reference, so the last one belongs to the evidence in effect.
FILL_VEHICLES = f"""
UPDATE vehicles SET
    verified_at = {LAST_ADVANCE_TIME.format("documents_verified")},
    depolluted_at = CASE WHEN stage IN ({DEPOLLUTED_STAGES})
        THEN {LAST_ADVANCE_TIME.format("depolluted")} END,
    deregistered_at = CASE WHEN stage IN ({DEREGISTERED_STAGES})
        THEN {LAST_ADVANCE_TIME.format("registration_cancelled")} END,
    reference_number = CASE WHEN stage IN ({DEREGISTERED_STAGES}) THEN (
        SELECT reference_number FROM stage_records
        WHERE vehicle_id = vehicles.id AND reference_number IS NOT NULL ORDER BY sequence_number DESC LIMIT 1
    ) END
WHERE stage IN ('documents_verified', {DEPOLLUTED_STAGES})
"""


def upgrade() -> None:
    for column_name in TIME_COLUMN_NAMES:
        op.add_column("vehicles", sa.Column(column_name, sa.DateTime(timezone=True)))
    op.add_column("vehicles", sa.Column("reference_number", sa.Text()))
    op.execute(FILL_VEHICLES)
