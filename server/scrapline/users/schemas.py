from uuid import UUID

from scrapline.models import Role
from scrapline.schemas import ApiModel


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
    can_view_all_leads: bool
    can_view_reports: bool
    can_view_team_tasks: bool


class UserProfile(UserSummary):
    email: str
    phone: str | None
    permissions: UserPermissions
    business_timezone: str
