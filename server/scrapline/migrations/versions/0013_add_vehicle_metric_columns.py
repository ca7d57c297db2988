"""Store on each vehicle the times, users and weight that metrics read from its stage records in effect."""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"

ADVANCE_ASSIGNMENTS = {
    ("pickup_scheduled", "collected"): "collected_at = advance.occurred_at",
    (
        "collected",
        "received_at_yard",
    ): "yard_received_at = advance.occurred_at, yard_receiver_id = advance.user_id",
    (
        "dismantled",
        "certificate_issued",
    ): "certified_at = advance.occurred_at, certifier_id = advance.user_id",
    ("registration_cancelled", "closed"): "closed_at = advance.occurred_at, closer_id = advance.user_id",
}
INCLUDED_COLUMNS = {
    "yard_received_at": ["yard_receiver_id", "lead_id", "weight_kg"],
    "certified_at": ["certifier_id", "lead_id", "collected_at"],
    "closed_at": ["closer_id", "lead_id"],
}


def backfill_columns() -> None:
    for (previous_stage, stage), assignments in ADVANCE_ASSIGNMENTS.items():
        op.execute(
            f"""
            UPDATE vehicles SET {assignments} FROM stage_records AS advance
            WHERE advance.vehicle_id = vehicles.id AND advance.kind = 'advance' AND advance.stage = '{stage}'
                AND NOT EXISTS (
                    SELECT FROM stage_records
                    WHERE vehicle_id = advance.vehicle_id AND kind = 'rollback' AND stage = '{previous_stage}'
                        AND sequence_number > advance.sequence_number
                )
            """
        )
    op.execute(
        """
        UPDATE vehicles SET weight_kg = (
            SELECT weight_kg FROM stage_records
            WHERE vehicle_id = vehicles.id AND stage = 'received_at_yard' AND weight_kg IS NOT NULL
            ORDER BY sequence_number DESC LIMIT 1
        )
        WHERE yard_received_at IS NOT NULL
        """
    )


def upgrade() -> None:
    for column_name in ("collected_at", "yard_received_at", "certified_at", "closed_at"):
        op.add_column("vehicles", sa.Column(column_name, sa.DateTime(timezone=True)))
    for column_name in ("yard_receiver_id", "certifier_id", "closer_id"):
        op.add_column("vehicles", sa.Column(column_name, sa.Uuid()))
    op.add_column("vehicles", sa.Column("weight_kg", sa.Double()))
    backfill_columns()

    op.create_index(op.f("ix_vehicles_stage"), "vehicles", ["stage"])
    for column_name, included_columns in INCLUDED_COLUMNS.items():
        op.create_index(
            op.f(f"ix_vehicles_{column_name}"), "vehicles", [column_name], postgresql_include=included_columns
        )
    op.drop_index(op.f("ix_stage_records_kind_stage_vehicle_id"))
    op.drop_index(op.f("ix_stage_records_kind_stage_occurred_at"))
    op.create_index(
        op.f("ix_stage_records_kind_stage_occurred_at"),
        "stage_records",
        ["kind", "stage", "occurred_at"],
        postgresql_include=["vehicle_id", "user_id"],
    )
