from datetime import datetime

from scrapline.audit.document import Document
from scrapline.audit.file_sections import (
    write_certificates,
    write_missing_records,
    write_papers,
    write_recovered_materials,
)
from scrapline.audit.formatting import format_registration, format_time, join_details
from scrapline.audit.history import write_evidence_additions, write_stage_records
from scrapline.audit.orders import write_order_records, write_payments
from scrapline.audit.photos import PhotoWriter
from scrapline.audit.summary import write_summary
from scrapline.config import Settings
from scrapline.core.files import ExportedFile, build_file_stem
from scrapline.models import User, Vehicle


def build_audit_file(vehicle: Vehicle, *, user: User, settings: Settings, now: datetime) -> ExportedFile:
    """Return the PDF. It blocks on the CPU and on media files, so call it through an `Executor`."""
    timezone = settings.business_timezone
    registration_number = vehicle.lead.registration_number or ""
    document = Document()
    document.set_properties(
        join_details("Vehicle audit file", registration_number), settings.business_name, now
    )

    photos = PhotoWriter(document, vehicle, settings.media_directory)
    write_summary(document, vehicle, settings)
    write_missing_records(document, vehicle, timezone)
    write_papers(document, vehicle.lead, timezone)
    write_stage_records(document, vehicle, photos, timezone)
    write_evidence_additions(document, vehicle, photos, timezone)
    write_certificates(document, vehicle, photos)
    write_recovered_materials(document, vehicle, timezone)
    write_order_records(document, vehicle, photos, settings)
    write_payments(document, vehicle, timezone)
    origin = f"Exported {format_time(now, timezone)} by {user.name}"
    document.write_footers(
        join_details(
            format_registration(registration_number), origin, f"Times in {now.astimezone(timezone):%Z}"
        )
    )

    return ExportedFile.from_content(
        bytes(document.output()),
        file_name=f"Audit-file_{build_file_stem(registration_number, default='Vehicle')}.pdf",
        media_type="application/pdf",
    )
