"""The parts of a vehicle's responses that describe its file.

Every field of `VehicleFile` and `FileRecordFields` has a default, so that a response which an earlier version
of the app saved for offline use stays valid.
"""

from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from scrapline.core.schemas import ApiModel
from scrapline.leads.paper_schemas import PapersDetail
from scrapline.media.schemas import MediaDetail
from scrapline.models import CertificateKind, MissingRecord, Paper, RegisterCheck
from scrapline.users.schemas import UserReference


class CertificateDetail(ApiModel):
    kind: CertificateKind
    number: str | None
    issue_date: date | None
    copy_media: MediaDetail | None
    can_edit: bool


class WaivedRecord(ApiModel):
    missing_record: MissingRecord
    user: UserReference
    occurred_at: datetime
    reason: str


class VehicleFile(ApiModel):
    papers: PapersDetail | None = Field(
        default=None, description="null if untouched, or hidden from the user."
    )
    certificates: list[CertificateDetail] = Field(default=[], description="Those that can exist by now.")
    missing_records: list[MissingRecord] = Field(default=[], description="Empty unless the user audits.")
    waived_records: list[WaivedRecord] = []
    can_complete_file: bool = Field(default=False, description="Whether the user may fill or waive a record.")


class PaperChangeDetail(ApiModel):
    field: Paper | RegisterCheck | Literal["seller_type", "registered_owner_name"]
    old_value: str | bool | None
    new_value: str | bool | None


class FileRecordFields(ApiModel):
    paper_changes: list[PaperChangeDetail] = []
    certificate_kind: CertificateKind | None = None
    issue_date: date | None = None
    copy_media_id: UUID | None = None
    missing_record: MissingRecord | None = None
