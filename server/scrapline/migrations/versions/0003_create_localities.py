"""Create localities and load the bundled place data."""

import gzip
from importlib.resources import files
from io import BytesIO

import sqlalchemy as sa
from alembic import op
from sqlalchemy.ext.asyncio import AsyncConnection

revision = "0003"
down_revision = "0002"


async def copy_localities(connection: AsyncConnection) -> None:
    csv_bytes = gzip.decompress(files("scrapline.localities").joinpath("localities.csv.gz").read_bytes())
    driver_connection = (await connection.get_raw_connection()).driver_connection
    assert driver_connection is not None
    await driver_connection.copy_to_table("localities", source=BytesIO(csv_bytes), format="csv", header=True)


def upgrade() -> None:
    op.create_table(
        "localities",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("pin_code", sa.Text(collation="C"), nullable=False),
        sa.Column("name_key", sa.Text(collation="C"), nullable=False),
        sa.Column("district_key", sa.Text(collation="C"), nullable=False),
        sa.Column("search_key", sa.Text(collation="C"), nullable=False),
    )
    # Building the indexes after COPY is faster than maintaining them per row.
    op.run_async(copy_localities)
    op.create_primary_key(op.f("pk_localities"), "localities", ["id"])
    for column_name in ("pin_code", "district_key", "search_key"):
        op.create_index(op.f(f"ix_localities_{column_name}"), "localities", [column_name])
    op.create_index(
        "ix_localities_name_key",
        "localities",
        ["name_key"],
        postgresql_using="gin",
        postgresql_ops={"name_key": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        "ix_localities_point", "localities", [sa.text("point(lng, lat)")], postgresql_using="gist"
    )
    op.execute("ANALYZE localities")
