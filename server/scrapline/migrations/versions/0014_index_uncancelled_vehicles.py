"""Exclude cancelled vehicles from the stage indexes, and make scrapping certificate numbers unique."""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    for column_names in (["stage"], ["stage", "stage_entered_at", "id"]):
        index_name = op.f(f"ix_vehicles_{'_'.join(column_names)}")
        op.drop_index(index_name)
        op.create_index(index_name, "vehicles", column_names, postgresql_where="cancelled_at IS NULL")
    op.add_column("vehicles", sa.Column("scrapping_certificate_key", sa.Text()))
    op.create_unique_constraint(
        op.f("uq_vehicles_scrapping_certificate_key"), "vehicles", ["scrapping_certificate_key"]
    )
