"""Add categories, second phones, rates, sent messages, shared interactions and searchable numbers."""

import sqlalchemy as sa
from alembic import op

revision = "0025"
down_revision = "0024"

CATEGORIES = ("two_wheeler", "three_wheeler", "car", "light_goods", "truck_or_bus")
MESSAGE_KINDS = (
    "quote",
    "papers",
    "missed_call",
    "pickup_booked",
    "on_the_way",
    "receipt",
    "payment_made",
    "certificate_ready",
)
NOTIFICATION_KINDS = (
    "pickup_booked",
    "pickup_rescheduled",
    "pickup_unassigned",
    "pickup_cancelled",
    "pickup_held",
    "pickup_released",
    "collection_reported",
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
TIMESTAMP = sa.DateTime(timezone=True)


def build_enum_type(name: str, values: tuple[str, ...]) -> sa.Enum:
    return sa.Enum(*values, name=name, native_enum=False, create_constraint=True, length=40)


def replace_check_constraint(table_name: str, name: str, condition: sa.ColumnElement[bool]) -> None:
    op.drop_constraint(name, table_name, type_="check")
    op.create_check_constraint(name, table_name, condition)


def alter_leads() -> None:
    outcome_type = build_enum_type("outcome", ("reached", "no_answer", "callback", "not_interested"))
    op.add_column("leads", sa.Column("category", build_enum_type("vehiclecategory", CATEGORIES)))
    op.add_column("leads", sa.Column("second_phone", sa.Text))
    op.add_column("leads", sa.Column("last_outcome", outcome_type))
    op.add_column("leads", sa.Column("last_outcome_at", TIMESTAMP))
    op.create_index(
        "ix_leads_second_phone", "leads", ["second_phone"], postgresql_where="second_phone IS NOT NULL"
    )


def alter_interactions() -> None:
    op.add_column("interactions", sa.Column("message_kind", build_enum_type("messagekind", MESSAGE_KINDS)))
    op.drop_constraint("only_note_lacks_outcome", "interactions", type_="check")
    op.create_check_constraint(
        "outcome_matches_type", "interactions", "type = 'message' OR (type = 'note') = (outcome IS NULL)"
    )
    op.create_table(
        "shared_interactions",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("lead_id", sa.Uuid, sa.ForeignKey("leads.id", ondelete="CASCADE"), nullable=False),
        sa.Column(
            "interaction_id",
            sa.Uuid,
            sa.ForeignKey("interactions.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.UniqueConstraint("lead_id", "interaction_id"),
    )


def upgrade() -> None:
    alter_leads()
    alter_interactions()
    for column_name in ("chassis_no", "engine_no", "certificate_no", "scrapping_certificate_no"):
        op.add_column("vehicles", sa.Column(column_name, sa.Text))
    op.add_column("vehicles", sa.Column("search_text", sa.Text, nullable=False, server_default=""))
    op.create_table(
        "category_rates",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("category", build_enum_type("vehiclecategory", CATEGORIES), nullable=False, unique=True),
        sa.Column("paise_per_kg", sa.Integer, nullable=False),
        sa.Column("updater_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("updated_at", TIMESTAMP, nullable=False),
        sa.CheckConstraint("paise_per_kg > 0", name="rate_is_positive"),
    )
    for table_name in ("notifications", "muted_notification_kinds"):
        replace_check_constraint(table_name, "notificationkind", sa.column("kind").in_(NOTIFICATION_KINDS))
