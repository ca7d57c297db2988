from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from scrapline.models.base import Entity


class LeadImport(Entity):
    """The counts and times of a finished import, which a retry with the same id returns."""

    __tablename__ = "lead_imports"

    result: Mapped[dict[str, Any]] = mapped_column(JSONB)


class ImportKey(Entity):
    """The one key of every `Lead.import_digest`. It is not a setting, because it must never be rotated."""

    __tablename__ = "import_keys"

    secret: Mapped[bytes]
