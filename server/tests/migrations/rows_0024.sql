CREATE FUNCTION pg_temp.build_id(name text) RETURNS uuid RETURN md5(name)::uuid;

INSERT INTO users (id, name, email, role, active, password_hash)
VALUES (pg_temp.build_id('manager'), 'Vikram Sethi', 'vikram@example.com', 'manager', true, '!');

INSERT INTO customers (id, name, phone, address, created_at)
VALUES (pg_temp.build_id('customer'), 'José', '+919876543210', '', now());

CREATE TEMPORARY TABLE orders (name) AS VALUES ('corrected'), ('moved_back');

INSERT INTO leads (
    id, status, registration_number, registration_key, customer_id, phone, customer_name, address, source,
    owner_id, make, model, notes, search_text, resolved_at, created_at, received_at, updated_at
)
SELECT pg_temp.build_id(name), 'converted', 'DL 01 C 1111', 'dl1c1111', pg_temp.build_id('customer'),
    '+919876543210', 'R. K. José D’Mellow फ़िरोज़ २', '', 'call', pg_temp.build_id('manager'), 'Maruti', 'Wagon-R',
    '', '', now(), now(), now(), now()
FROM orders;

INSERT INTO interactions (id, lead_id, user_id, type, outcome, note, occurred_at, received_at)
SELECT gen_random_uuid(), pg_temp.build_id('corrected'), pg_temp.build_id('manager'), type, outcome, 'Text',
    now() - age_days * interval '1 day', now()
FROM (VALUES ('call', 'no_answer', 3), ('call', 'reached', 2), ('note', NULL, 1)) AS logged (type, outcome, age_days);

INSERT INTO vehicles (id, lead_id, stage, stage_entered_at, creator_id, created_at)
SELECT pg_temp.build_id(name), pg_temp.build_id(name), 'received_at_yard', now(), pg_temp.build_id('manager'), now()
FROM orders;

INSERT INTO stage_records (
    id, vehicle_id, kind, stage, chassis_no, engine_no, user_id, checklist, media_ids, superseded_media_ids, note,
    occurred_at, received_at
)
SELECT gen_random_uuid(), pg_temp.build_id(name), kind, stage, chassis_no, engine_no, pg_temp.build_id('manager'),
    '{}', '{}', '{}', 'Reason', now(), now()
FROM (
    VALUES
        ('corrected', 'advance', 'documents_verified', 'MA3-1111', 'F8D-1'),
        ('corrected', 'correction', 'documents_verified', 'MA3-2222', ''),
        ('corrected', 'advance', 'depolluted', NULL, NULL),
        ('corrected', 'rollback', 'documents_verified', NULL, NULL),
        ('moved_back', 'advance', 'documents_verified', 'MA3-3333', NULL),
        ('moved_back', 'rollback', 'received_at_yard', NULL, NULL)
) AS records (name, kind, stage, chassis_no, engine_no);
