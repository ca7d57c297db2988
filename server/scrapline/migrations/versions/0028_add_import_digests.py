"""Recognize imported rows by a keyed digest, and keep the result of each import."""

import hmac
import re
import secrets
import unicodedata
from uuid import uuid4

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0028"
down_revision = "0027"

FULL_REGISTRATION = re.compile(
    r"[a-z]{2}\d{1,2}(?:[a-z]{1,3}\d{1,4}|\d{4})|[a-z]{3}\d{3,4}|\d\dbh\d{4}[a-z]{1,2}|\w{11}\d{6}"
)
# Only the importer has created version 5 UUIDs.
IMPORTED_LEADS_QUERY = """
    SELECT id, phone, registration_number, registration_key, make, model, year FROM leads
    WHERE substr(id::text, 15, 1) = '5' AND erased_at IS NULL
"""


def compact_text(text: str) -> str:
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", text).casefold()))


def add_digests_of_imported_leads() -> None:
    connection, secret = op.get_bind(), secrets.token_bytes(32)
    digests = []
    for lead in connection.execute(sa.text(IMPORTED_LEADS_QUERY)):
        vehicle = lead.registration_key or ""
        if not FULL_REGISTRATION.fullmatch(compact_text(lead.registration_number or "")):
            vehicle += compact_text(f"{lead.make}{lead.model}{lead.year or ''}")
        digest = hmac.digest(secret, f"{lead.phone} {vehicle}".encode(), "sha256")
        digests.append({"id": lead.id, "digest": digest})
    if digests:
        key = {"id": uuid4(), "secret": secret}
        connection.execute(sa.text("INSERT INTO import_keys VALUES (:id, :secret)"), key)
        connection.execute(sa.text("UPDATE leads SET import_digest = :digest WHERE id = :id"), digests)


def upgrade() -> None:
    op.create_table(
        "import_keys",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("secret", sa.LargeBinary, nullable=False),
    )
    op.create_table(
        "lead_imports", sa.Column("id", sa.Uuid, primary_key=True), sa.Column("result", JSONB, nullable=False)
    )
    op.add_column("leads", sa.Column("import_digest", sa.LargeBinary))
    op.add_column(
        "leads", sa.Column("is_imported_as_lost", sa.Boolean, nullable=False, server_default="false")
    )
    op.create_index(None, "leads", ["import_digest"], postgresql_where="import_digest IS NOT NULL")
    op.drop_index("ix_leads_resolved_at")
    op.create_index(
        None,
        "leads",
        ["resolved_at"],
        postgresql_include=["status", "source", "owner_id", "resolving_owner_id", "is_imported_as_lost"],
    )
    add_digests_of_imported_leads()
