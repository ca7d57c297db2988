"""Add prices, payments, holds, cancellation and the certificate numbers."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"

ORDER_RECORD_KINDS = (
    "hold",
    "inherited_hold",
    "release",
    "cancellation",
    "deposit_certificate",
    "agreed_price",
)
PAYMENT_METHODS = ("bank_transfer", "upi", "cheque")
PICKUP_STATUSES = ("scheduled", "en_route", "collected", "failed", "cancelled")
NOTIFICATION_KINDS = (
    "pickup_booked",
    "pickup_rescheduled",
    "pickup_unassigned",
    "pickup_cancelled",
    "follow_up_due",
    "mention",
    "task_assigned",
)
VEHICLE_LIST_PREDICATES = {
    "ix_vehicles_cancelled": "cancelled_at IS NOT NULL",
    "ix_vehicles_held": "hold_reason IS NOT NULL",
    "ix_vehicles_unpaid": (
        "cancelled_at IS NULL AND stage <> 'pickup_scheduled' AND (paid_paise < agreed_price_paise"
        " OR agreed_price_paise IS NULL AND paid_paise = 0 AND stage <> 'closed')"
    ),
}


def build_enum_type(name: str, values: tuple[str, ...]) -> sa.Enum:
    return sa.Enum(*values, name=name, native_enum=False, create_constraint=True, length=40)


def replace_enum_values(table_name: str, column_name: str, enum_name: str, values: tuple[str, ...]) -> None:
    constraint_name = op.f(f"ck_{table_name}_{enum_name}")
    op.drop_constraint(constraint_name, table_name)
    op.create_check_constraint(constraint_name, table_name, sa.column(column_name).in_(values))


def create_order_records() -> None:
    op.create_table(
        "order_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("kind", build_enum_type("orderrecordkind", ORDER_RECORD_KINDS), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("certificate_no", sa.Text()),
        sa.Column("price_paise", sa.BigInteger()),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "kind IN ('deposit_certificate', 'agreed_price') OR reason <> ''",
            name=op.f("ck_order_records_decision_has_reason"),
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_order_records_user_id")),
        sa.ForeignKeyConstraint(["vehicle_id"], ["vehicles.id"], name=op.f("fk_order_records_vehicle_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_records")),
    )
    op.create_index(op.f("ix_order_records_vehicle_id"), "order_records", ["vehicle_id"])
    op.execute(
        """
        CREATE TRIGGER order_records_append_only BEFORE UPDATE OR DELETE ON order_records
        FOR EACH ROW EXECUTE FUNCTION reject_modification()
        """
    )


def create_payments() -> None:
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("amount_paise", sa.BigInteger(), nullable=False),
        sa.Column("method", build_enum_type("paymentmethod", PAYMENT_METHODS), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("recorder_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("voided_at", sa.DateTime(timezone=True)),
        sa.Column("voider_id", sa.Uuid()),
        sa.Column("void_reason", sa.Text()),
        sa.CheckConstraint("amount_paise > 0", name=op.f("ck_payments_amount_is_positive")),
        sa.CheckConstraint(
            "num_nulls(voided_at, voider_id, void_reason) IN (0, 3)",
            name=op.f("ck_payments_void_is_complete"),
        ),
        sa.ForeignKeyConstraint(["recorder_id"], ["users.id"], name=op.f("fk_payments_recorder_id")),
        sa.ForeignKeyConstraint(["vehicle_id"], ["vehicles.id"], name=op.f("fk_payments_vehicle_id")),
        sa.ForeignKeyConstraint(["voider_id"], ["users.id"], name=op.f("fk_payments_voider_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
    )
    op.create_index(op.f("ix_payments_vehicle_id"), "payments", ["vehicle_id"])
    op.create_index(op.f("ix_payments_created_at"), "payments", ["created_at"])
    op.execute(
        """
        CREATE TRIGGER payments_void_only
        BEFORE DELETE OR UPDATE OF vehicle_id, amount_paise, method, reference, recorder_id, created_at
        ON payments FOR EACH ROW EXECUTE FUNCTION reject_modification()
        """
    )


def alter_vehicles() -> None:
    op.add_column("vehicles", sa.Column("hold_reason", sa.Text()))
    op.add_column("vehicles", sa.Column("cancelled_at", sa.DateTime(timezone=True)))
    op.add_column("vehicles", sa.Column("deposit_certificate_no", sa.Text()))
    op.add_column("vehicles", sa.Column("agreed_price_paise", sa.BigInteger()))
    op.add_column("vehicles", sa.Column("paid_paise", sa.BigInteger(), nullable=False, server_default="0"))
    op.create_check_constraint(
        op.f("ck_vehicles_paid_within_price"), "vehicles", "paid_paise BETWEEN 0 AND agreed_price_paise"
    )
    op.drop_constraint(op.f("uq_vehicles_lead_id"), "vehicles")
    op.create_index(op.f("ix_vehicles_lead_id"), "vehicles", ["lead_id"])
    op.create_index(
        "uq_vehicles_uncancelled_lead",
        "vehicles",
        ["lead_id"],
        unique=True,
        postgresql_where="cancelled_at IS NULL",
    )
    for index_name, predicate in VEHICLE_LIST_PREDICATES.items():
        op.create_index(index_name, "vehicles", ["stage_entered_at", "id"], postgresql_where=predicate)


def upgrade() -> None:
    create_order_records()
    create_payments()
    alter_vehicles()
    op.add_column("leads", sa.Column("quoted_price_paise", sa.BigInteger()))
    op.add_column("stage_records", sa.Column("scrapping_certificate_no", sa.Text()))
    replace_enum_values("pickups", "status", "pickupstatus", PICKUP_STATUSES)
    for table_name in ("notifications", "muted_notification_kinds"):
        replace_enum_values(table_name, "kind", "notificationkind", NOTIFICATION_KINDS)
