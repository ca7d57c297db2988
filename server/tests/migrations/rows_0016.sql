-- Rows in the schema of revision 0016, with the English text that the server stored at that revision.
CREATE FUNCTION pg_temp.build_id(name text) RETURNS uuid RETURN md5(name)::uuid;

INSERT INTO users (id, name, email, role, active)
VALUES (pg_temp.build_id('user'), 'Anita Menon', 'anita@example.com', 'admin', true);

INSERT INTO customers (id, name, phone, address, created_at)
VALUES (pg_temp.build_id('customer'), 'राकेश', '+919876543210', '12 Ring Road', now());

INSERT INTO leads (
    id, customer_id, phone, customer_name, status, registration_number, lost_reason, erased_at,
    address, source, owner_id, make, model, notes, search_text, resolved_at, created_at, received_at, updated_at
)
SELECT pg_temp.build_id(name), customer_id, phone, customer_name, status, registration, lost_reason, erased_at,
    '', 'call', pg_temp.build_id('user'), 'Maruti', 'Alto', '', '', now(), now(), now(), now()
FROM (
    SELECT name, pg_temp.build_id('customer'), '+919876543210', 'राकेश', 'converted', 'DL1C1111', NULL, NULL
    FROM unnest('{in_process,first_closed,second_closed,cancelled}'::text[]) AS name
    UNION ALL
    SELECT 'erased', NULL, '', 'Erased customer', 'lost', NULL, 'Text erased', now()
) AS lead_values (name, customer_id, phone, customer_name, status, registration, lost_reason, erased_at);

INSERT INTO lead_status_changes (id, lead_id, user_id, status, lost_reason, occurred_at, received_at)
SELECT id, id, owner_id, status, lost_reason, now(), now() FROM leads;

INSERT INTO interactions (id, user_id, note, lead_id, type, occurred_at, received_at)
SELECT gen_random_uuid(), user_id, note, pg_temp.build_id('in_process'), 'note', now(), now()
FROM (VALUES
    (NULL, E'Website inquiry from Asha\nCall after 5'),
    (pg_temp.build_id('user'), 'Website inquiry from last week')
) AS interaction_values (user_id, note);

INSERT INTO vehicles (id, lead_id, stage, cancelled_at, stage_entered_at, creator_id, created_at)
SELECT pg_temp.build_id(name), pg_temp.build_id(name), stage, cancelled_at, now(), pg_temp.build_id('user'), now()
FROM (VALUES
    ('in_process', 'pickup_scheduled', NULL),
    ('first_closed', 'closed', NULL),
    ('second_closed', 'closed', NULL),
    ('cancelled', 'collected', now())
) AS vehicle_values (name, stage, cancelled_at);

INSERT INTO pickups (
    id, vehicle_id, agent_id, scheduled_at, slot, street, locality_id, created_at, status, failure_reason
)
VALUES (
    pg_temp.build_id('pickup'), pg_temp.build_id('in_process'), pg_temp.build_id('user'), now(), 'morning',
    '12 Ring Road', 1, now(), 'failed', 'The vehicle was moved back, and its agent no longer does pickups.'
);

INSERT INTO tasks (id, kind, title, description, pickup_id, assignee_id, due_at, priority, status, created_at)
SELECT pg_temp.build_id(name), kind, title, description, pickup_id,
    pg_temp.build_id('user'), now(), 'normal', 'open', now()
FROM (VALUES
    ('follow_up_task', 'follow_up', 'Follow up with राकेश', '', NULL),
    ('pickup_task', 'pickup', 'Pick up DL1C1111', '', pg_temp.build_id('pickup')),
    ('rebooking_task', 'rebooking', 'Rebook pickup for DL1C1111', (SELECT failure_reason FROM pickups), NULL),
    ('erased_task', 'manual', 'Task about an erased customer', '', NULL),
    ('manual_task', 'manual', 'Pick up the spare keys', 'Call 98765 43210', NULL)
) AS task_values (name, kind, title, description, pickup_id);

INSERT INTO comments (id, task_id, text, user_id, mention_spans, created_at, received_at)
SELECT gen_random_uuid(), pg_temp.build_id(task_name), text, pg_temp.build_id('user'), '[]', now(), now()
FROM (VALUES
    ('erased_task', 'Text erased'),
    ('manual_task', 'Text erased by rain on the RC')
) AS comment_values (task_name, text);

INSERT INTO notifications (id, task_id, subject, user_id, kind, detail, created_at, push_status, push_attempt_count)
SELECT id, id, title, assignee_id, 'task_assigned', '', now(), 'sent', 1 FROM tasks;

INSERT INTO erasures (id, user_id, item_ids, created_at)
VALUES (
    gen_random_uuid(), pg_temp.build_id('user'),
    ARRAY[pg_temp.build_id('erased'), pg_temp.build_id('erased_task')], now()
);
