"""Recognizes a row that was imported before, without storing any of its text."""

import hmac
import secrets

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.core.database import build_array_filter
from scrapline.intake.parsed_file import Candidate
from scrapline.models import ImportKey, Lead

KEY_SIZE_BYTES = 32


async def load_import_key(session: AsyncSession) -> ImportKey:
    """Return the stored key, or a new one that is not yet in `session`."""
    return await session.scalar(select(ImportKey)) or ImportKey(secret=secrets.token_bytes(KEY_SIZE_BYTES))


def calculate_digest(candidate: Candidate, secret: bytes) -> bytes:
    identity = f"{candidate.phone} {candidate.vehicle_key.get_identity()}"
    return hmac.digest(secret, identity.encode(), "sha256")


def add_digests(candidates: list[Candidate], key: ImportKey) -> None:
    for candidate in candidates:
        candidate.values["import_digest"] = calculate_digest(candidate, key.secret)


async def find_imported_row_numbers(session: AsyncSession, candidates: list[Candidate]) -> set[int]:
    digests = [candidate.values["import_digest"] for candidate in candidates]
    lead_ids = [candidate.lead_id for candidate in candidates]
    stored_digests = set(
        await session.scalars(
            select(Lead.import_digest).where(build_array_filter(Lead.import_digest, digests))
        )
    )
    # The id recognizes a row of the same file even if other columns are matched, which changes its digest.
    stored_ids = set(await session.scalars(select(Lead.id).where(build_array_filter(Lead.id, lead_ids))))
    return {
        candidate.row_number
        for candidate, digest in zip(candidates, digests, strict=True)
        if digest in stored_digests or candidate.lead_id in stored_ids
    }
