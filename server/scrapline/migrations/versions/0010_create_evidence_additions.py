"""Create the append-only table of media that was attached to a vehicle without a stage move."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0010"
down_revision = "0009"

STAGE_TYPE = sa.Enum(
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
)


def upgrade() -> None:
    op.create_table(
        "evidence_additions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("stage", STAGE_TYPE, nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("media_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_evidence_additions_user_id")),
        sa.ForeignKeyConstraint(
            ["vehicle_id"], ["vehicles.id"], name=op.f("fk_evidence_additions_vehicle_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_evidence_additions")),
    )
    op.create_index(op.f("ix_evidence_additions_vehicle_id"), "evidence_additions", ["vehicle_id"])
    op.execute(
        """
        CREATE TRIGGER evidence_additions_append_only BEFORE UPDATE OR DELETE ON evidence_additions
        FOR EACH ROW EXECUTE FUNCTION reject_modification()
        """
    )
