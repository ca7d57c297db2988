"""Store whether a vehicle is unpaid, and index the follow-ups of all owners."""

import sqlalchemy as sa
from alembic import op

revision = "0036"
down_revision = "0035"

IS_UNPAID = (
    "cancelled_at IS NULL AND stage <> 'pickup_scheduled'"
    " AND coalesce(paid_paise < agreed_price_paise, stage <> 'closed')"
)


def upgrade() -> None:
    op.drop_index("ix_vehicles_unpaid", "vehicles")
    op.add_column(
        "vehicles",
        sa.Column("is_unpaid", sa.Boolean(), sa.Computed(IS_UNPAID, persisted=True), nullable=False),
    )
    op.create_index(
        "ix_vehicles_unpaid", "vehicles", ["stage_entered_at", "id"], postgresql_where="is_unpaid"
    )
    op.create_index(
        op.f("ix_leads_next_follow_up_at_id"),
        "leads",
        ["next_follow_up_at", "id"],
        postgresql_where="next_follow_up_at IS NOT NULL",
    )
