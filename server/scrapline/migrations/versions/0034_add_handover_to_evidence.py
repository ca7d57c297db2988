"""Keep the handover of a rejected collection with its added evidence."""

import sqlalchemy as sa
from alembic import op

revision = "0034"
down_revision = "0033"

INDEX_NAME = "ix_evidence_additions_quoted_phones"
FREE_TEXT = "coalesce(CAST(note AS text), '') || ' and ' || coalesce(CAST(handed_over_by AS text), '')"
INDIAN_DIGITS = "".join(rf"\u{zero:04x}-\u{zero + 9:04x}" for zero in range(0x966, 0xE00, 0x80))
POSSIBLE_PHONE_PATTERN = rf"([0-9\u0660-\u07c9{INDIAN_DIGITS}\u0e50-\U0001ffff][^A-Za-z]*){{10}}"


def upgrade() -> None:
    op.add_column(
        "evidence_additions",
        sa.Column("missing_parts", sa.ARRAY(sa.Text), nullable=False, server_default="{}"),
    )
    for column_name in ("handed_over_by", "signature"):
        op.add_column(
            "evidence_additions", sa.Column(column_name, sa.Text, nullable=False, server_default="")
        )
    op.drop_index(INDEX_NAME)
    predicate = f"({FREE_TEXT}) ~ '{POSSIBLE_PHONE_PATTERN}'"
    op.create_index(INDEX_NAME, "evidence_additions", ["id"], postgresql_where=predicate)
