"""Add partial indexes for open work, vehicle search and reports."""

from alembic import op

revision = "0018"
down_revision = "0017"

OPEN_LEAD = "status IN ('new', 'contacted', 'interested')"
OPEN_PICKUP = "status IN ('scheduled', 'en_route')"
IN_PROCESS_VEHICLE = "cancelled_at IS NULL AND stage <> 'closed'"


def upgrade() -> None:
    op.create_index("ix_leads_open", "leads", ["created_at", "id"], postgresql_where=OPEN_LEAD)
    op.create_index(
        "ix_leads_open_by_owner", "leads", ["owner_id", "created_at", "id"], postgresql_where=OPEN_LEAD
    )
    op.create_index("ix_pickups_open", "pickups", ["agent_id", "scheduled_at"], postgresql_where=OPEN_PICKUP)
    op.create_index(
        "ix_vehicles_in_process", "vehicles", ["stage_entered_at", "id"], postgresql_where=IN_PROCESS_VEHICLE
    )
    op.create_index(
        "ix_leads_converted_trigram",
        "leads",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
        postgresql_where="status = 'converted'",
    )
    op.drop_index("ix_interactions_occurred_at")
    op.create_index(
        "ix_interactions_occurred_at",
        "interactions",
        ["occurred_at"],
        postgresql_include=["user_id", "lead_id"],
        postgresql_where="user_id IS NOT NULL",
    )
    op.drop_index("ix_vehicles_stage")
    op.drop_index("ix_stage_records_kind_stage_occurred_at")
    op.create_index(
        "ix_stage_records_advances",
        "stage_records",
        ["occurred_at"],
        postgresql_include=["stage", "vehicle_id", "user_id"],
        postgresql_where="kind = 'advance'",
    )
    op.drop_index("ix_vehicles_yard_received_at")
    op.create_index(
        "ix_vehicles_yard_received_at",
        "vehicles",
        ["yard_received_at"],
        postgresql_include=["yard_receiver_id", "lead_id", "weight_kg"],
        postgresql_where="cancelled_at IS NULL",
    )
