"""Keep the numbers of closed and cancelled vehicles in one row."""

import sqlalchemy as sa
from alembic import op

revision = "0019"
down_revision = "0018"


def upgrade() -> None:
    op.create_table(
        "vehicle_totals",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("closed_count", sa.Integer(), nullable=False),
        sa.Column("cancelled_count", sa.Integer(), nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_vehicle_totals_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vehicle_totals")),
    )
    # The fields of OLD are NULL in an INSERT, and those of NEW in a DELETE.
    op.execute(
        """
        CREATE FUNCTION update_vehicle_totals() RETURNS trigger LANGUAGE plpgsql AS $$
        DECLARE
            closed_change integer := ((NEW.stage = 'closed' AND NEW.cancelled_at IS NULL) IS TRUE)::integer
                - ((OLD.stage = 'closed' AND OLD.cancelled_at IS NULL) IS TRUE)::integer;
            cancelled_change integer := num_nonnulls(NEW.cancelled_at) - num_nonnulls(OLD.cancelled_at);
        BEGIN
            IF closed_change <> 0 OR cancelled_change <> 0 THEN
                UPDATE vehicle_totals SET closed_count = closed_count + closed_change,
                    cancelled_count = cancelled_count + cancelled_change;
            END IF;
            RETURN NULL;
        END $$
        """
    )
    # Deferring makes the totals the last row that a transaction locks, so they cause no deadlock.
    op.execute(
        """
        CREATE CONSTRAINT TRIGGER vehicles_update_totals
        AFTER INSERT OR DELETE OR UPDATE OF stage, cancelled_at ON vehicles
        INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_vehicle_totals()
        """
    )
    op.execute(
        """
        INSERT INTO vehicle_totals (id, closed_count, cancelled_count)
        SELECT 1, count(*) FILTER (WHERE stage = 'closed' AND cancelled_at IS NULL), count(cancelled_at)
        FROM vehicles
        """
    )
