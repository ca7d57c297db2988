"""Add material entries, papers, certificate copies, cut-outs and each vehicle's missing records."""

from importlib import import_module

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0031"
down_revision = "0030"

# A module whose name starts with a digit cannot be imported by a statement.
previous = import_module("scrapline.migrations.versions.0029_add_handovers_and_drop_offs")

MATERIALS = (
    "steel",
    "aluminium",
    "copper",
    "other_metals",
    "plastics",
    "rubber",
    "glass",
    "tyres",
    "reusable_parts",
    "batteries",
    "catalysts",
    "used_oil",
    "other_fluids",
    "refrigerant",
    "electronic_waste",
    "landfill_waste",
)
ENTRY_KINDS = ("recovery", "shipment", "existing_stock", "stock_count")
MISSING_RECORDS = (
    "deposit_number",
    "deposit_copy",
    "scrapping_number",
    "scrapping_copy",
    "chassis_number",
    "cutout_photo",
    "loan_problem",
    "dues_problem",
    "theft_record_problem",
    "blacklist_problem",
)
GROUPINGS = ("source", "owner", "department", "stage", "category", "lost_reason", "day", "week", "month")
MEDIA_CATEGORIES = (*previous.MEDIA_CATEGORIES, "chassis_cutout", "certificate", "shipment_slip")
NOTIFICATION_KINDS = (*previous.NOTIFICATION_KINDS, "papers_problem")
ORDER_RECORD_KINDS = (
    *previous.ORDER_RECORD_KINDS,
    "papers_change",
    "certificate_details",
    "waiver",
    "waiver_withdrawal",
)
ENUM_CONSTRAINTS = (
    ("media", "category", "mediacategory", MEDIA_CATEGORIES),
    ("media", "kind", "mediakind", ("photo", "video", "pdf")),
    ("muted_notification_kinds", "kind", "notificationkind", NOTIFICATION_KINDS),
    ("notifications", "kind", "notificationkind", NOTIFICATION_KINDS),
    ("order_records", "kind", "orderrecordkind", ORDER_RECORD_KINDS),
    ("saved_reports", "group_by", "grouping", GROUPINGS),
)
TIMESTAMP = sa.DateTime(timezone=True)

CERTIFIED_STAGES = "'certificate_issued', 'registration_cancelled', 'closed'"
DISMANTLED_STAGES = f"'dismantled', {CERTIFIED_STAGES}"
# No vehicle has a copy, a cut-out photo, papers or a waiver yet.
FILL_VEHICLES = f"""
UPDATE vehicles SET
    dismantled_at = CASE WHEN vehicles.stage IN ({DISMANTLED_STAGES}) THEN (
        SELECT occurred_at FROM stage_records
        WHERE vehicle_id = vehicles.id AND kind = 'advance' AND stage = 'dismantled'
        ORDER BY sequence_number DESC LIMIT 1
    ) END,
    missing_records = array_remove(ARRAY[
        CASE WHEN stage IN ({DISMANTLED_STAGES}) AND certificate_no IS NULL THEN 'deposit_number' END,
        CASE WHEN stage IN ({CERTIFIED_STAGES}) THEN 'deposit_copy' END,
        CASE WHEN stage IN ({CERTIFIED_STAGES}) AND scrapping_certificate_no IS NULL
            THEN 'scrapping_number' END,
        CASE WHEN stage IN ({CERTIFIED_STAGES}) THEN 'scrapping_copy' END,
        CASE WHEN chassis_no IS NULL AND NOT is_unregistered THEN 'chassis_number' END,
        CASE WHEN stage IN ({DISMANTLED_STAGES}) THEN 'cutout_photo' END
    ], NULL)
FROM leads
WHERE leads.id = lead_id AND cancelled_at IS NULL
    AND stage IN ('documents_verified', 'depolluted', {DISMANTLED_STAGES})
"""


def build_enum_type(name: str, values: tuple[str, ...]) -> sa.Enum:
    return sa.Enum(*values, name=name, native_enum=False, create_constraint=True, length=40)


def create_material_tables() -> None:
    op.create_table(
        "material_entries",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("kind", build_enum_type("materialentrykind", ENTRY_KINDS), nullable=False),
        sa.Column("vehicle_id", sa.Uuid, sa.ForeignKey("vehicles.id"), index=True),
        sa.Column("recycler_name", sa.Text, nullable=False),
        sa.Column("recycler_authorization_no", sa.Text, nullable=False),
        sa.Column("slip_media_id", sa.Uuid, sa.ForeignKey("media.id")),
        sa.Column("note", sa.Text, nullable=False),
        sa.Column("recorder_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("occurred_at", TIMESTAMP, nullable=False),
        sa.Column("received_at", TIMESTAMP, nullable=False),
        sa.Column("voided_at", TIMESTAMP),
        sa.Column("voider_id", sa.Uuid, sa.ForeignKey("users.id")),
        sa.Column("void_reason", sa.Text),
        sa.CheckConstraint("kind = 'recovery' OR vehicle_id IS NULL", name="only_recovery_has_vehicle"),
        sa.CheckConstraint("(kind = 'shipment') = (recycler_name <> '')", name="shipment_has_recycler"),
        sa.CheckConstraint("kind IN ('recovery', 'shipment') OR note <> ''", name="adjustment_has_reason"),
        sa.CheckConstraint("num_nulls(voided_at, voider_id, void_reason) IN (0, 3)", name="void_is_complete"),
        sa.Index("ix_material_entries_occurred_at_id", "occurred_at", "id"),
    )
    op.create_table(
        "material_weights",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("entry_id", sa.Uuid, sa.ForeignKey("material_entries.id"), nullable=False),
        sa.Column("material", build_enum_type("material", MATERIALS), nullable=False),
        sa.Column("weight_grams", sa.BigInteger, nullable=False),
        sa.Column("change_grams", sa.BigInteger, nullable=False),
        sa.CheckConstraint("weight_grams >= 0", name="weight_is_not_negative"),
        sa.UniqueConstraint("entry_id", "material"),
    )


def create_material_triggers() -> None:
    for definition in (
        "material_weights_append_only BEFORE DELETE OR UPDATE OF entry_id, material, weight_grams"
        " ON material_weights FOR EACH ROW",
        """
        material_entries_void_only BEFORE DELETE OR UPDATE OF kind, vehicle_id, recycler_name,
            recycler_authorization_no, slip_media_id, note, recorder_id, occurred_at, received_at
        ON material_entries FOR EACH ROW
        """,
        """
        material_entries_void_once BEFORE UPDATE ON material_entries
        FOR EACH ROW WHEN (OLD.voided_at IS NOT NULL)
        """,
    ):
        op.execute(f"CREATE TRIGGER {definition} EXECUTE FUNCTION reject_modification()")


def alter_order_records() -> None:
    for column in (
        sa.Column[object]("paper_changes", postgresql.JSONB, nullable=False, server_default="[]"),
        sa.Column("certificate_kind", build_enum_type("certificatekind", ("deposit", "scrapping"))),
        sa.Column("issue_date", sa.Date),
        sa.Column("copy_media_id", sa.Uuid, sa.ForeignKey("media.id")),
        sa.Column("missing_record", build_enum_type("missingrecord", MISSING_RECORDS)),
    ):
        op.add_column("order_records", column)
    op.create_check_constraint("waiver_has_reason", "order_records", "missing_record IS NULL OR reason <> ''")


def alter_vehicles() -> None:
    op.add_column("vehicles", sa.Column("dismantled_at", TIMESTAMP))
    op.add_column(
        "vehicles", sa.Column("missing_records", sa.ARRAY(sa.Text), nullable=False, server_default="{}")
    )
    op.create_index(
        "ix_vehicles_dismantled_at",
        "vehicles",
        ["dismantled_at"],
        postgresql_include=["lead_id", "weight_kg"],
    )
    op.create_index(
        "ix_vehicles_incomplete", "vehicles", ["created_at", "id"], postgresql_where="missing_records <> '{}'"
    )
    op.execute(FILL_VEHICLES)


def upgrade() -> None:
    create_material_tables()
    create_material_triggers()
    alter_order_records()
    op.add_column("leads", sa.Column("papers", postgresql.JSONB))
    op.add_column("stage_records", sa.Column("cutout_location", sa.Text))
    op.alter_column("media", "vehicle_id", nullable=True)
    op.create_check_constraint(
        "only_slip_lacks_vehicle", "media", "(category = 'shipment_slip') = (vehicle_id IS NULL)"
    )
    for table_name, column_name, constraint_name, values in ENUM_CONSTRAINTS:
        op.drop_constraint(constraint_name, table_name, type_="check")
        op.create_check_constraint(constraint_name, table_name, sa.column(column_name).in_(values))
    alter_vehicles()
