"""Give each trigram index a short pending list, so that an import updates it in batches."""

import sqlalchemy as sa
from alembic import op

revision = "0030"
down_revision = "0029"

INDEX_NAMES_QUERY = (
    "SELECT indexname FROM pg_indexes WHERE schemaname = current_schema() AND indexdef ~ 'gin_trgm_ops'"
)


def upgrade() -> None:
    for index_name in op.get_bind().scalars(sa.text(INDEX_NAMES_QUERY)).all():
        op.execute(f'ALTER INDEX "{index_name}" SET (fastupdate = on, gin_pending_list_limit = 128)')
