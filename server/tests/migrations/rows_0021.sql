-- Rows in the schema of revision 0021, in each state that a later revision changes.
CREATE FUNCTION pg_temp.build_id(name text) RETURNS uuid RETURN md5(name)::uuid;

INSERT INTO users (id, name, email, role, active)
SELECT pg_temp.build_id(name), name, name || '@example.com', role, true
FROM (VALUES ('manager', 'manager'), ('first_agent', 'agent'), ('second_agent', 'agent')) AS rows (name, role);

INSERT INTO customers (id, name, phone, address, created_at)
VALUES (pg_temp.build_id('customer'), 'राकेश', '+919876543210', '12 Ring Road', now());

CREATE TEMPORARY TABLE orders (name, registration, stage, cancelled_at, hold_reason, certificate_no) AS VALUES
    ('held', 'DL1C1111', 'collected', NULL, 'Open loan', NULL),
    ('twin', 'DL1C1111', 'pickup_scheduled', NULL, NULL, NULL),
    ('cancelled', 'DL1C2222', 'collected', now(), NULL, NULL),
    ('held_placeholder', 'NA', 'collected', NULL, 'Theft flag', NULL),
    ('placeholder', 'NA', 'collected', NULL, NULL, NULL),
    ('moved_back', 'DL1C3333', 'dismantled', NULL, NULL, 'Y1'),
    ('number_taken', 'DL1C4444', 'dismantled', NULL, NULL, 'Y2'),
    ('number_holder', 'DL1C5555', 'dismantled', NULL, NULL, 'X2');

INSERT INTO leads (
    id, status, lost_reason, registration_number, registration_key, customer_id, phone, customer_name, address,
    source, owner_id, make, model, notes, search_text, resolved_at, created_at, received_at, updated_at
)
SELECT pg_temp.build_id(name), CASE WHEN cancelled_at IS NULL THEN 'converted' ELSE 'lost' END,
    CASE WHEN cancelled_at IS NOT NULL THEN 'Sold elsewhere' END, registration, lower(registration),
    pg_temp.build_id('customer'), '+919876543210', 'राकेश', '', 'call', pg_temp.build_id('manager'),
    'Maruti', 'Alto', '', '', now(), now(), now(), now()
FROM orders;

INSERT INTO vehicles (
    id, lead_id, stage, cancelled_at, hold_reason, deposit_certificate_no, certificate_key,
    stage_entered_at, creator_id, created_at
)
SELECT pg_temp.build_id(name), pg_temp.build_id(name), stage, cancelled_at, hold_reason, certificate_no,
    lower(certificate_no), now(), pg_temp.build_id('manager'), now()
FROM orders;

INSERT INTO order_records (id, vehicle_id, kind, reason, certificate_no, user_id, occurred_at)
SELECT gen_random_uuid(), pg_temp.build_id(name), kind, reason, certificate_no, pg_temp.build_id('manager'), now()
FROM (VALUES
    ('held', 'hold', 'Open loan', NULL),
    ('cancelled', 'hold', 'Dispute', NULL),
    ('cancelled', 'cancellation', 'Sold elsewhere', NULL),
    ('held_placeholder', 'hold', 'Theft flag', NULL),
    ('moved_back', 'deposit_certificate', '', 'X-1'),
    ('number_taken', 'deposit_certificate', '', 'X2'),
    ('number_holder', 'deposit_certificate', '', 'X2')
) AS rows (name, kind, reason, certificate_no);

INSERT INTO stage_records (
    id, vehicle_id, kind, stage, user_id, checklist, media_ids, superseded_media_ids, note, occurred_at, received_at
)
VALUES (
    gen_random_uuid(), pg_temp.build_id('number_taken'), 'rollback', 'dismantled', pg_temp.build_id('manager'),
    '{}', '{}', '{}', 'Wrong number', now(), now()
);

INSERT INTO pickups (
    id, agent_id, status, failure_reason, created_at, vehicle_id, scheduled_at, slot, street, locality_id
)
SELECT pg_temp.build_id(name), pg_temp.build_id(agent_name), status, failure_reason, created_at,
    pg_temp.build_id('twin'), now(), 'morning', '12 Ring Road', (SELECT min(id) FROM localities)
FROM (VALUES
    ('failed_pickup', 'first_agent', 'failed', 'Not at home', now() - interval '1 day'),
    ('reassigned_pickup', 'second_agent', 'scheduled', NULL, now())
) AS rows (name, agent_name, status, failure_reason, created_at);

INSERT INTO notifications (id, user_id, pickup_id, kind, subject, detail, created_at, push_status, push_attempt_count)
SELECT gen_random_uuid(), pg_temp.build_id(name), pg_temp.build_id('reassigned_pickup'), 'pickup_booked',
    'DL1C1111', '', now(), 'sent', 1
FROM unnest('{first_agent,second_agent}'::text[]) AS name;

INSERT INTO applied_writes (id, target_id, user_id)
VALUES (pg_temp.build_id('write'), pg_temp.build_id('held'), pg_temp.build_id('manager'));

UPDATE leads SET notes = E'[urgent] Call\n[imported_phone] 9876543210\n9811122233\n[imported_year] 08'
WHERE id = pg_temp.build_id('twin');

INSERT INTO device_sessions (id, user_id, device_id, refresh_token_hash, expires_at)
VALUES (pg_temp.build_id('session'), pg_temp.build_id('manager'), 'device-1', 'hash', now());
