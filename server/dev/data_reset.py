"""Empties a test database between tests."""

from collections.abc import Awaitable, Callable

from sqlalchemy import TextClause, insert, select, text

from scrapline.core.database import SessionFactory
from scrapline.models import (
    Base,
    EvidenceAddition,
    FollowUpRule,
    Locality,
    MaterialEntry,
    MaterialWeight,
    OrderRecord,
    Payment,
    StageRecord,
    VehicleTotals,
)

APPEND_ONLY_TABLES = [
    model.__table__
    for model in (EvidenceAddition, MaterialEntry, MaterialWeight, OrderRecord, Payment, StageRecord)
]
# Deleting the vehicles returns their totals to zero.
RETAINED_TABLES = [Locality.__table__, VehicleTotals.__table__]


def build_delete_statement() -> TextClause:
    """Empty all but `RETAINED_TABLES`. DELETE is faster on small tables, as TRUNCATE replaces files."""
    tables = [table for table in reversed(Base.metadata.sorted_tables) if table not in RETAINED_TABLES]
    # The lock keeps a concurrent request from inserting a child row between two statements.
    statements = [f"LOCK {', '.join(table.name for table in tables)} IN EXCLUSIVE MODE"]
    for table in tables:
        if table in APPEND_ONLY_TABLES:
            statements.append(
                f"IF EXISTS (SELECT FROM {table.name}) THEN TRUNCATE {table.name} CASCADE; END IF"
            )
        else:
            statements.append(f"DELETE FROM {table.name}")
    return text(f"DO $$ BEGIN {'; '.join(statements)}; END $$")


async def create_data_resetter(session_factory: SessionFactory) -> Callable[[], Awaitable[None]]:
    """Return a function that restores the state of the newly migrated database behind `session_factory`."""
    async with session_factory() as session:
        default_rules = [row._asdict() for row in await session.execute(select(FollowUpRule.__table__))]
    delete_statement = build_delete_statement()

    async def reset_data() -> None:
        async with session_factory.begin() as session:
            await session.execute(delete_statement)
            await session.execute(insert(FollowUpRule), default_rules)

    return reset_data
