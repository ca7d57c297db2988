"""Create customers, leads, their history and the default follow-up rules."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "customers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customers")),
        sa.UniqueConstraint("id", "phone", name=op.f("uq_customers_id_phone")),
        sa.UniqueConstraint("phone", name=op.f("uq_customers_phone")),
    )
    op.create_index(op.f("ix_customers_created_at_id"), "customers", ["created_at", "id"])
    op.create_table(
        "leads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("customer_name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "call",
                "walk_in",
                "website",
                "referral",
                "other",
                name="leadsource",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "new",
                "contacted",
                "interested",
                "converted",
                "lost",
                name="leadstatus",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("registration_number", sa.Text(), nullable=True),
        sa.Column("registration_key", sa.Text(), nullable=True),
        sa.Column("make", sa.Text(), nullable=False),
        sa.Column("model", sa.Text(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=True),
        sa.Column(
            "fuel",
            sa.Enum(
                "petrol",
                "diesel",
                "cng",
                "lpg",
                "electric",
                "hybrid",
                name="fuel",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("next_follow_up_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lost_reason", sa.Text(), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'lost') = (lost_reason IS NOT NULL)", name=op.f("ck_leads_lost_has_reason")
        ),
        sa.CheckConstraint(
            "(status IN ('converted', 'lost')) = (resolved_at IS NOT NULL)",
            name=op.f("ck_leads_resolved_has_time"),
        ),
        sa.CheckConstraint(
            "status <> 'converted' OR registration_number IS NOT NULL",
            name=op.f("ck_leads_converted_has_registration"),
        ),
        sa.CheckConstraint(
            "resolved_at IS NULL OR next_follow_up_at IS NULL",
            name=op.f("ck_leads_resolved_has_no_follow_up"),
        ),
        sa.ForeignKeyConstraint(
            ["customer_id", "phone"],
            ["customers.id", "customers.phone"],
            name=op.f("fk_leads_customer_id_phone"),
            onupdate="CASCADE",
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_leads_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_leads")),
    )
    op.create_index(op.f("ix_leads_created_at_id"), "leads", ["created_at", "id"])
    op.create_index(op.f("ix_leads_owner_id_created_at_id"), "leads", ["owner_id", "created_at", "id"])
    op.create_index(op.f("ix_leads_phone"), "leads", ["phone"])
    op.create_index(
        "ix_leads_phone_trigram",
        "leads",
        ["phone"],
        postgresql_using="gin",
        postgresql_ops={"phone": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(op.f("ix_leads_registration_key"), "leads", ["registration_key"])
    op.create_index(
        "ix_leads_search_text_trigram",
        "leads",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(op.f("ix_leads_status_created_at_id"), "leads", ["status", "created_at", "id"])
    op.create_table(
        "interactions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "call",
                "visit",
                "message",
                "note",
                name="interactiontype",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "outcome",
            sa.Enum(
                "reached",
                "no_answer",
                "callback",
                "not_interested",
                name="outcome",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("callback_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(type = 'note') = (outcome IS NULL)", name=op.f("ck_interactions_only_note_lacks_outcome")
        ),
        sa.ForeignKeyConstraint(
            ["lead_id"], ["leads.id"], name=op.f("fk_interactions_lead_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_interactions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_interactions")),
    )
    op.create_index(op.f("ix_interactions_lead_id_occurred_at"), "interactions", ["lead_id", "occurred_at"])
    op.create_table(
        "lead_status_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "new",
                "contacted",
                "interested",
                "converted",
                "lost",
                name="leadstatus",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("lost_reason", sa.Text(), nullable=True),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["lead_id"], ["leads.id"], name=op.f("fk_lead_status_changes_lead_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_lead_status_changes_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lead_status_changes")),
    )
    op.create_index(op.f("ix_lead_status_changes_lead_id"), "lead_status_changes", ["lead_id"])
    op.create_table(
        "follow_up_rules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "on_outcome",
            sa.Enum(
                "reached",
                "no_answer",
                "callback",
                "not_interested",
                name="outcome",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("delay_hours", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "delay_hours BETWEEN 1 AND 720", name=op.f("ck_follow_up_rules_delay_hours_in_range")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_follow_up_rules")),
        sa.UniqueConstraint(
            "on_outcome", name=op.f("uq_follow_up_rules_on_outcome"), postgresql_nulls_not_distinct=True
        ),
    )
    op.execute(
        """
        INSERT INTO follow_up_rules (id, on_outcome, delay_hours, active) VALUES
            (gen_random_uuid(), NULL, 1, true),
            (gen_random_uuid(), 'no_answer', 4, true),
            (gen_random_uuid(), 'callback', 24, true),
            (gen_random_uuid(), 'reached', 72, true),
            (gen_random_uuid(), 'not_interested', 720, false)
        """
    )
