"""Add pickup instructions, drop-offs, handovers, yard positions, payment dates and hand-offs."""

import sqlalchemy as sa
from alembic import op

revision = "0029"
down_revision = "0028"

MEDIA_CATEGORIES = (
    "vehicle",
    "registration_document",
    "owner_id",
    "ownership_proof",
    "chassis_number",
    "depollution",
    "dismantling",
    "other",
)
NOTIFICATION_KINDS = (
    "pickup_booked",
    "pickup_rescheduled",
    "pickup_unassigned",
    "pickup_cancelled",
    "pickup_held",
    "pickup_released",
    "collection_reported",
    "price_lowered",
    "hand_off",
    "follow_up_due",
    "lead_assigned",
    "lead_unassigned",
    "leads_assigned",
    "leads_unassigned",
    "leads_exchanged",
    "leads_lost",
    "leads_transferred",
    "mention",
    "task_assigned",
    "task_unassigned",
    "task_rescheduled",
    "task_cancelled",
    "task_reopened",
    "website_inquiry",
)
ORDER_RECORD_KINDS = (
    "hold",
    "inherited_hold",
    "hold_transfer",
    "release",
    "cancellation",
    "deposit_certificate",
    "agreed_price",
    "handover_price",
    "unapplied_handover_price",
    "drop_off",
    "yard_position",
    "details_change",
    "identity_correction",
    "evidence_strike",
    "reported_collection",
)
STAGES = (
    "pickup_scheduled",
    "collected",
    "received_at_yard",
    "documents_verified",
    "depolluted",
    "dismantled",
    "certificate_issued",
    "registration_cancelled",
    "closed",
)
TASK_KINDS = ("manual", "follow_up", "pickup", "rebooking", "price_review")
ENUM_CONSTRAINTS = (
    ("media", "category", "mediacategory", MEDIA_CATEGORIES),
    ("muted_notification_kinds", "kind", "notificationkind", NOTIFICATION_KINDS),
    ("notifications", "kind", "notificationkind", NOTIFICATION_KINDS),
    ("order_records", "kind", "orderrecordkind", ORDER_RECORD_KINDS),
    ("tasks", "kind", "taskkind", TASK_KINDS),
)


def build_enum_column(name: str, values: tuple[str, ...]) -> sa.Column[str]:
    return sa.Column(
        name,
        sa.Enum(*values, name=name.replace("_", ""), native_enum=False, create_constraint=True, length=40),
    )


def add_payment_date() -> None:
    paid_at = sa.Computed("coalesce(backdated_to, created_at)", persisted=True)
    op.add_column("payments", sa.Column("backdated_to", sa.DateTime(timezone=True)))
    op.add_column(
        "payments", sa.Column("paid_at", sa.DateTime(timezone=True), paid_at, nullable=False, index=True)
    )
    op.drop_index("ix_payments_created_at")
    op.execute("DROP TRIGGER payments_void_only ON payments")
    op.execute(
        """
        CREATE TRIGGER payments_void_only
        BEFORE DELETE
        OR UPDATE OF vehicle_id, amount_paise, method, reference, recorder_id, created_at, backdated_to
        ON payments FOR EACH ROW EXECUTE FUNCTION reject_modification()
        """
    )


def upgrade() -> None:
    op.add_column("pickups", sa.Column("instructions", sa.Text, nullable=False, server_default=""))
    op.add_column("pickups", build_enum_column("transport_method", ("drive", "tow", "crane")))
    op.create_index("ix_pickups_scheduled_at", "pickups", ["scheduled_at"])
    op.add_column("vehicles", sa.Column("is_drop_off", sa.Boolean, nullable=False, server_default="false"))
    for table_name in ("order_records", "stage_records", "vehicles"):
        op.add_column(table_name, sa.Column("yard_position", sa.Text))
    op.add_column(
        "stage_records", sa.Column("missing_parts", sa.ARRAY(sa.Text), nullable=False, server_default="{}")
    )
    for column_name in ("handed_over_by", "signature"):
        op.add_column("stage_records", sa.Column(column_name, sa.Text, nullable=False, server_default=""))
    op.add_column("notifications", sa.Column("vehicle_id", sa.Uuid, sa.ForeignKey("vehicles.id"), index=True))
    op.add_column("notifications", build_enum_column("stage", STAGES))
    add_payment_date()
    for table_name, column_name, constraint_name, values in ENUM_CONSTRAINTS:
        op.drop_constraint(constraint_name, table_name, type_="check")
        op.create_check_constraint(constraint_name, table_name, sa.column(column_name).in_(values))
