"""Fill each lead's last outcome and each vehicle's numbers, and rebuild the text that a search reads.

The text is built as this revision defines it, independently of later changes to the application.
"""

import re
import unicodedata

import sqlalchemy as sa
from alembic import op

revision = "0026"
down_revision = "0025"

IGNORED_CHARACTERS = (
    r"[.\u0970\u0300-\u036f\u093c\u09bc\u0a3c\u0abc\u0b3c\u0cbc"
    r"\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f\ufeff]"
)
APOSTROPHES = r"[`\u02bc\u2018\u2019]"
FOLDED_TITLE = (
    f"lower(regexp_replace(regexp_replace(normalize(title, NFKD), '{IGNORED_CHARACTERS}', '', 'g'),"
    f" '{APOSTROPHES}', '''', 'g'))"
)
# Each value is a table, an expression and a WHERE clause.
TRIGRAM_INDEXES = {
    "ix_leads_search_text_trigram": ("leads", "search_text", ""),
    "ix_leads_converted_trigram": ("leads", "search_text", "WHERE status = 'converted'"),
    "ix_leads_phone_trigram": ("leads", "phone", ""),
    "ix_leads_second_phone_trigram": ("leads", "second_phone", "WHERE second_phone IS NOT NULL"),
    "ix_vehicles_search_text_trigram": ("vehicles", "search_text", ""),
    "ix_tasks_title_trigram": ("tasks", FOLDED_TITLE, ""),
}
STAGES = (
    "'{pickup_scheduled,collected,received_at_yard,documents_verified,depolluted,dismantled,"
    "certificate_issued,registration_cancelled,closed}'::text[]"
)
NUMBER_COLUMNS = ("chassis_no", "engine_no", "certificate_no", "scrapping_certificate_no")
# The last value counts unless a later move back undid its stage. An empty string clears the number.
EFFECTIVE_NUMBERS = """
SELECT DISTINCT ON (vehicle_id) vehicle_id, {column_name} FROM stage_records
WHERE {column_name} IS NOT NULL AND NOT EXISTS (
    SELECT FROM stage_records AS rollbacks
    WHERE rollbacks.vehicle_id = stage_records.vehicle_id AND rollbacks.kind = 'rollback'
        AND rollbacks.sequence_number > stage_records.sequence_number
        AND array_position({stages}, rollbacks.stage) < array_position({stages}, stage_records.stage)
)
ORDER BY vehicle_id, sequence_number DESC
"""
UPDATE_VEHICLE = """
UPDATE vehicles SET chassis_no = :chassis_no, engine_no = :engine_no, certificate_no = :certificate_no,
    scrapping_certificate_no = :scrapping_certificate_no, search_text = :search_text
WHERE id = :id
"""
UPDATE_LEADS = """
UPDATE leads SET search_text = new_values.search_text, (last_outcome, last_outcome_at) = (
    SELECT outcome, occurred_at FROM interactions
    WHERE lead_id = leads.id AND outcome IS NOT NULL ORDER BY occurred_at DESC LIMIT 1
)
FROM unnest(CAST(:ids AS uuid[]), CAST(:search_texts AS text[])) AS new_values (id, search_text)
WHERE new_values.id = leads.id
"""


def normalize_text(text: str) -> str:
    characters = unicodedata.normalize("NFKC", text).casefold()
    return re.sub(r"(?![0-9])\d", lambda digit: str(int(digit[0])), characters)


def compact_identifier(identifier: str | None) -> str:
    return "".join(filter(str.isalnum, normalize_text(identifier or "")))


def fold_text(text: str) -> str:
    decomposed_text = unicodedata.normalize("NFKD", normalize_text(text))
    return " ".join(re.sub(IGNORED_CHARACTERS, "", re.sub(APOSTROPHES, "'", decomposed_text)).split())


def build_search_text(lead: sa.RowMapping) -> str:
    if lead["erased_at"]:
        return ""
    parts = [
        re.sub(r"(?<!\S)(\S) (?=\S(?!\S))", r"\1", fold_text(lead["customer_name"])),
        compact_identifier(lead["registration_number"]),
        lead["registration_key"],
        re.sub(r"[\s()/+\-\u2010-\u2015]", "", fold_text(lead["make"] + lead["model"])),
    ]
    return "\n".join(filter(None, dict.fromkeys(parts)))


def fill_leads() -> None:
    connection = op.get_bind()
    columns = "id, erased_at, customer_name, registration_number, registration_key, make, model"
    leads = connection.execute(sa.text(f"SELECT {columns} FROM leads ORDER BY created_at")).mappings().all()
    connection.execute(
        sa.text(UPDATE_LEADS),
        {"ids": [lead["id"] for lead in leads], "search_texts": [build_search_text(lead) for lead in leads]},
    )


def fill_vehicles() -> None:
    connection = op.get_bind()
    deposits = connection.execute(sa.text("SELECT id, deposit_certificate_no FROM vehicles"))
    numbers_by_id = {
        vehicle_id: dict.fromkeys(NUMBER_COLUMNS) | {"certificate_no": certificate_no}
        for vehicle_id, certificate_no in deposits
    }
    for column_name in NUMBER_COLUMNS:
        statement = sa.text(EFFECTIVE_NUMBERS.format(column_name=column_name, stages=STAGES))
        for vehicle_id, number in connection.execute(statement):
            if number:
                numbers_by_id[vehicle_id][column_name] = number
    rows = [
        {"id": vehicle_id, "search_text": "\n".join(map(compact_identifier, filter(None, numbers.values())))}
        | numbers
        for vehicle_id, numbers in numbers_by_id.items()
    ]
    if rows:
        connection.execute(sa.text(UPDATE_VEHICLE), rows)


def upgrade() -> None:
    # Building a GIN index again is much faster than updating it for every row.
    for index_name in TRIGRAM_INDEXES:
        op.drop_index(index_name, if_exists=True)
    fill_leads()
    fill_vehicles()
    for index_name, (table_name, expression, where_clause) in TRIGRAM_INDEXES.items():
        op.execute(
            f"CREATE INDEX {index_name} ON {table_name} USING gin ({expression} gin_trgm_ops)"
            f" WITH (fastupdate = off) {where_clause}"
        )
