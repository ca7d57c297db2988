"""Make the stored vehicles and pickups agree with their records, and fill the columns of revision 0022."""

import unicodedata
from uuid import UUID

import sqlalchemy as sa
from alembic import op

revision = "0023"
down_revision = "0022"

# Notifications are the only trace of a pickup's earlier agents and changes.
FILL_PICKUP_HISTORY = """
UPDATE pickups SET former_agent_ids = history.agent_ids, revision = 1, revised_at = history.revised_at
FROM (
    SELECT pickups.id, max(notifications.created_at) AS revised_at,
        array_remove(array_agg(DISTINCT notifications.user_id), pickups.agent_id) AS agent_ids
    FROM pickups JOIN notifications ON notifications.pickup_id = pickups.id
    WHERE notifications.kind IN ('pickup_booked', 'pickup_rescheduled')
    GROUP BY pickups.id HAVING count(*) > 1
) AS history
WHERE history.id = pickups.id
"""
COPY_PICKUP_REVISIONS = """
UPDATE tasks SET revision = pickups.revision FROM pickups
WHERE pickups.id = tasks.pickup_id AND pickups.revision > 0
"""
SUPERSEDE_PICKUPS = """
UPDATE pickups SET is_superseded = true FROM vehicles
WHERE vehicles.id = pickups.vehicle_id AND (
    pickups.status = 'failed' AND vehicles.stage <> 'pickup_scheduled'
    OR EXISTS (
        SELECT FROM pickups AS later_pickups
        JOIN vehicles AS later_vehicles ON later_vehicles.id = later_pickups.vehicle_id
        WHERE later_vehicles.lead_id = vehicles.lead_id AND later_pickups.created_at > pickups.created_at
    )
)
"""
CLEAR_PLACEHOLDER_KEYS = "UPDATE leads SET registration_key = NULL WHERE registration_key !~ '[1-9]'"
LAST_HOLD_RECORDS = """(
    SELECT DISTINCT ON (vehicle_id) * FROM order_records
    WHERE kind IN ('hold', 'inherited_hold', 'release') ORDER BY vehicle_id, sequence_number DESC
)"""
# A cancelled vehicle lost its hold without a record when a new order inherited it.
RECORD_HOLD_TRANSFERS = f"""
INSERT INTO order_records (id, vehicle_id, kind, user_id, reason, occurred_at)
SELECT gen_random_uuid(), vehicles.id, 'hold_transfer', holds.user_id, '', coalesce(
    (
        SELECT min(occurred_at) FROM order_records
        WHERE kind = 'inherited_hold' AND reason = holds.reason AND occurred_at >= vehicles.cancelled_at
    ),
    vehicles.cancelled_at
)
FROM vehicles JOIN {LAST_HOLD_RECORDS} AS holds ON holds.vehicle_id = vehicles.id
WHERE vehicles.cancelled_at IS NOT NULL AND vehicles.hold_reason IS NULL AND holds.kind <> 'release'
"""
PROPAGATE_HOLDS = f"""
WITH inherited_holds AS (
    INSERT INTO order_records (id, vehicle_id, kind, user_id, reason, occurred_at)
    SELECT DISTINCT ON (vehicles.id)
        gen_random_uuid(), vehicles.id, 'inherited_hold', holds.user_id, holds.reason, now()
    FROM vehicles
    JOIN leads ON leads.id = vehicles.lead_id
    JOIN leads AS held_leads ON held_leads.registration_key = leads.registration_key
    JOIN vehicles AS held_vehicles ON held_vehicles.lead_id = held_leads.id
    JOIN {LAST_HOLD_RECORDS} AS holds ON holds.vehicle_id = held_vehicles.id
    WHERE held_vehicles.hold_reason IS NOT NULL AND vehicles.hold_reason IS NULL
        AND vehicles.cancelled_at IS NULL AND vehicles.stage <> 'closed'
    ORDER BY vehicles.id, holds.sequence_number DESC
    RETURNING vehicle_id, reason
)
UPDATE vehicles SET hold_reason = inherited_holds.reason FROM inherited_holds
WHERE vehicles.id = inherited_holds.vehicle_id
"""
# Certificate issued overwrote deposit_certificate_no, and a move back did not restore it.
OVERWRITTEN_DEPOSITS = """
SELECT vehicles.id, vehicles.certified_at, deposits.certificate_no FROM vehicles
JOIN (
    SELECT DISTINCT ON (vehicle_id) * FROM order_records
    WHERE kind = 'deposit_certificate' ORDER BY vehicle_id, sequence_number DESC
) AS deposits ON deposits.vehicle_id = vehicles.id
WHERE vehicles.deposit_certificate_no <> deposits.certificate_no
"""
# The clearing is attributed to the move back, as `clear_reused_deposit_certificate` does.
RECORD_CLEARED_DEPOSIT = """
INSERT INTO order_records (id, vehicle_id, kind, user_id, reason, occurred_at)
SELECT gen_random_uuid(), vehicle_id, 'deposit_certificate', user_id, '', now() FROM stage_records
WHERE vehicle_id = :id AND kind = 'rollback' ORDER BY sequence_number DESC LIMIT 1
"""
VEHICLES = sa.table(
    "vehicles", sa.column("id"), sa.column("deposit_certificate_no"), sa.column("certificate_key")
)


def build_certificate_key(certificate_no: str) -> str:
    """Return the key as this revision computes it, independently of later changes to the application."""
    characters = unicodedata.normalize("NFKC", certificate_no).casefold()
    return "".join(
        str(unicodedata.decimal(character, character)) for character in characters if character.isalnum()
    )


def update_vehicle(vehicle_id: UUID, **values: str | None) -> None:
    op.execute(VEHICLES.update().where(VEHICLES.c.id == vehicle_id).values(values))


def restore_deposit_certificates() -> None:
    connection = op.get_bind()
    vehicles = connection.execute(sa.text(OVERWRITTEN_DEPOSITS)).all()
    for vehicle in vehicles:
        update_vehicle(vehicle.id, deposit_certificate_no=vehicle.certificate_no)
    uncertified_vehicles = [vehicle for vehicle in vehicles if vehicle.certified_at is None]
    # Every wrong key is freed first, because it may be the right key of another of these vehicles.
    for vehicle in uncertified_vehicles:
        update_vehicle(vehicle.id, certificate_key=None)
    for vehicle in uncertified_vehicles:
        key = build_certificate_key(vehicle.certificate_no)
        if connection.scalar(sa.select(VEHICLES.c.id).where(VEHICLES.c.certificate_key == key)):
            update_vehicle(vehicle.id, deposit_certificate_no=None)
            connection.execute(sa.text(RECORD_CLEARED_DEPOSIT), {"id": vehicle.id})
        else:
            update_vehicle(vehicle.id, certificate_key=key)


def upgrade() -> None:
    op.execute(FILL_PICKUP_HISTORY)
    op.execute(COPY_PICKUP_REVISIONS)
    op.execute(SUPERSEDE_PICKUPS)
    op.execute(CLEAR_PLACEHOLDER_KEYS)
    op.execute(RECORD_HOLD_TRANSFERS)
    op.execute(PROPAGATE_HOLDS)
    restore_deposit_certificates()
