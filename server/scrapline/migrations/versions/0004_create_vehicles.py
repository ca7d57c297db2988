"""Create vehicles with their pickups, media and append-only stage records."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "vehicles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=False),
        sa.Column(
            "stage",
            sa.Enum(
                "pickup_scheduled",
                "collected",
                "received_at_yard",
                "documents_verified",
                "depolluted",
                "dismantled",
                "certificate_issued",
                "registration_cancelled",
                "closed",
                name="stage",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("stage_entered_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("certificate_key", sa.Text(), nullable=True),
        sa.Column("cover_media_id", sa.Uuid(), nullable=True),
        sa.Column("creator_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["creator_id"], ["users.id"], name=op.f("fk_vehicles_creator_id")),
        sa.ForeignKeyConstraint(["lead_id"], ["leads.id"], name=op.f("fk_vehicles_lead_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vehicles")),
        sa.UniqueConstraint("certificate_key", name=op.f("uq_vehicles_certificate_key")),
        sa.UniqueConstraint("lead_id", name=op.f("uq_vehicles_lead_id")),
    )
    op.create_index(op.f("ix_vehicles_stage_entered_at_id"), "vehicles", ["stage_entered_at", "id"])
    op.create_index(
        op.f("ix_vehicles_stage_stage_entered_at_id"), "vehicles", ["stage", "stage_entered_at", "id"]
    )
    op.create_table(
        "pickups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "slot",
            sa.Enum(
                "morning",
                "afternoon",
                "evening",
                name="pickupslot",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("street", sa.Text(), nullable=False),
        sa.Column("locality_id", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "en_route",
                "collected",
                "failed",
                name="pickupstatus",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("start_lat", sa.Double(), nullable=True),
        sa.Column("start_lng", sa.Double(), nullable=True),
        sa.Column("start_accuracy_meters", sa.Double(), nullable=True),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'failed') = (failure_reason IS NOT NULL)", name=op.f("ck_pickups_failed_has_reason")
        ),
        sa.ForeignKeyConstraint(["agent_id"], ["users.id"], name=op.f("fk_pickups_agent_id")),
        sa.ForeignKeyConstraint(["locality_id"], ["localities.id"], name=op.f("fk_pickups_locality_id")),
        sa.ForeignKeyConstraint(["vehicle_id"], ["vehicles.id"], name=op.f("fk_pickups_vehicle_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pickups")),
    )
    op.create_index(op.f("ix_pickups_agent_id_scheduled_at"), "pickups", ["agent_id", "scheduled_at"])
    op.create_index(op.f("ix_pickups_vehicle_id"), "pickups", ["vehicle_id"])
    op.create_index(
        "uq_pickups_current_attempt",
        "pickups",
        ["vehicle_id"],
        unique=True,
        postgresql_where="status <> 'failed'",
    )
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "vehicle",
                "registration_document",
                "owner_id",
                "ownership_proof",
                "depollution",
                "dismantling",
                "other",
                name="mediacategory",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "kind",
            sa.Enum("photo", "video", name="mediakind", native_enum=False, create_constraint=True, length=40),
            nullable=False,
        ),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["uploader_id"], ["users.id"], name=op.f("fk_media_uploader_id")),
        sa.ForeignKeyConstraint(["vehicle_id"], ["vehicles.id"], name=op.f("fk_media_vehicle_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_vehicle_id"), "media", ["vehicle_id"])
    op.create_table(
        "stage_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "advance",
                "rollback",
                "correction",
                name="stagerecordkind",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "stage",
            sa.Enum(
                "pickup_scheduled",
                "collected",
                "received_at_yard",
                "documents_verified",
                "depolluted",
                "dismantled",
                "certificate_issued",
                "registration_cancelled",
                "closed",
                name="stage",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("checklist", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("media_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("superseded_media_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("weight_kg", sa.Double(), nullable=True),
        sa.Column("chassis_no", sa.Text(), nullable=True),
        sa.Column("engine_no", sa.Text(), nullable=True),
        sa.Column("certificate_no", sa.Text(), nullable=True),
        sa.Column("reference_number", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("accuracy_meters", sa.Double(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "kind = 'advance' OR note <> ''", name=op.f("ck_stage_records_amendment_has_reason")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_stage_records_user_id")),
        sa.ForeignKeyConstraint(["vehicle_id"], ["vehicles.id"], name=op.f("fk_stage_records_vehicle_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stage_records")),
    )
    op.create_index(
        op.f("ix_stage_records_vehicle_id_sequence_number"),
        "stage_records",
        ["vehicle_id", "sequence_number"],
    )
    op.execute(
        """
        CREATE FUNCTION reject_modification() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE EXCEPTION '% is not allowed on append-only table %', TG_OP, TG_TABLE_NAME;
        END $$
        """
    )
    op.execute(
        """
        CREATE TRIGGER stage_records_append_only BEFORE UPDATE OR DELETE ON stage_records
        FOR EACH ROW EXECUTE FUNCTION reject_modification()
        """
    )
