from datetime import datetime

from scrapline.audit.register_rows import RegisterRow
from scrapline.audit.schemas import RegisterQuery
from scrapline.config import Settings
from scrapline.core.files import ExportedFile
from scrapline.models import User, Vehicle


def render_audit_file(vehicle: Vehicle, user: User, settings: Settings, now: datetime) -> ExportedFile:
    """Return the PDF. The import is local, so that only an `Executor` process loads fpdf2."""
    from scrapline.audit.audit_file import build_audit_file

    return build_audit_file(vehicle, user=user, settings=settings, now=now)


def render_receipt_file(vehicle: Vehicle, user: User, settings: Settings, now: datetime) -> ExportedFile:
    """Return the PDF. The import is local, so that only an `Executor` process loads fpdf2."""
    from scrapline.audit.receipt_file import build_receipt_file

    return build_receipt_file(vehicle, user=user, settings=settings, now=now)


def render_register_file(query: RegisterQuery, rows: list[RegisterRow], business_name: str) -> ExportedFile:
    """Return the workbook. The import is local, so that only an `Executor` process loads XlsxWriter."""
    from scrapline.audit.register_file import build_register_file

    return build_register_file(query, rows, business_name)
