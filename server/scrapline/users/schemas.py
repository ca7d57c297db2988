import unicodedata
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from scrapline.core.schemas import ApiModel, FieldCause, RequestModel
from scrapline.models import Role


def normalize_name(name: str) -> str:
    single_line_name = " ".join(unicodedata.normalize("NFC", name).split())
    if any(unicodedata.category(character) == "Cc" for character in single_line_name):
        raise PydanticCustomError(FieldCause.INVALID_CHARACTERS, "name must not contain control characters")
    if not any(character.isalnum() for character in single_line_name):
        raise PydanticCustomError(FieldCause.MISSING, "name must contain a letter or a digit")
    return single_line_name


DisplayName = Annotated[str, Field(min_length=1, max_length=100), AfterValidator(normalize_name)]


class UserReference(ApiModel):
    id: UUID
    name: str


class DepartmentSummary(ApiModel):
    id: UUID
    name: str


class UserSummary(UserReference):
    role: Role
    department: DepartmentSummary | None
    active: bool


class UserPermissions(ApiModel):
    can_administer: bool
    can_book_pickups: bool = False
    can_adjust_stock: bool = False
    can_edit_papers: bool = False
    can_record_materials: bool = False
    can_view_materials: bool = False
    can_export_records: bool
    can_import_leads: bool
    can_manage_sales: bool = Field(default=False, description="Covers the rates and bulk work on leads.")
    can_view_all_leads: bool
    can_view_payments: bool
    can_view_quotes: bool
    can_view_reports: bool
    can_view_team_tasks: bool


class UserProfile(UserSummary):
    email: str
    phone: str | None
    permissions: UserPermissions
    business_name: str = Field(default="", description="Signs customer messages. Empty unless configured.")
    business_timezone: str
    phone_region: str = Field(default="", description="The country of a phone without a country code.")


class DepartmentFields(RequestModel):
    name: DisplayName


class DepartmentDetail(DepartmentSummary):
    member_count: int = Field(description="Excludes deactivated users.")
