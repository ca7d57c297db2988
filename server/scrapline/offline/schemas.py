from typing import Annotated
from uuid import UUID

from pydantic import Field

from scrapline.core.schemas import ApiModel, RequestModel
from scrapline.home.schemas import AssignedPickupPage, DueFollowUpPage, UnreadMentionPage
from scrapline.leads.follow_up_schemas import FollowUpRuleDetail
from scrapline.leads.schemas import LeadDetail, LeadPage
from scrapline.notifications.schemas import NotificationPage, NotificationSetting
from scrapline.pickups.schemas import PickupDetail
from scrapline.pricing.schemas import RateDetail, VehicleModel
from scrapline.tasks.schemas import TaskDetail, TaskPage
from scrapline.users.schemas import UserSummary
from scrapline.vehicles.schemas import VehicleCounts, VehicleDetail, VehiclePage
from scrapline.vehicles.stage_schemas import StageCatalog

# This exceeds the largest possible work, together with the other details that a phone saves.
MAX_SAVED_ITEMS = 5000

StaleIds = Annotated[
    list[UUID],
    Field(
        max_length=MAX_SAVED_ITEMS,
        description="Saved items to refresh, also if they are not the user's work.",
    ),
]


SentDigests = Annotated[
    dict[str, str], Field(description="The digest of each part that is present, by field name or item id.")
]


class DigestQuery(RequestModel):
    digests: list[Annotated[str, Field(max_length=64)]] = Field(
        default=[], max_length=MAX_SAVED_ITEMS, description="Omits the parts that still have these digests."
    )


class OfflineWorkQuery(DigestQuery):
    current_ids: list[UUID] = Field(
        default=[],
        max_length=MAX_SAVED_ITEMS,
        description="Items to omit, because their saved details are current.",
    )
    is_inbox_current: bool = Field(default=False, description="Omits the notifications and their settings.")
    stale_lead_ids: StaleIds = []
    stale_task_ids: StaleIds = []
    stale_pickup_ids: StaleIds = []
    stale_vehicle_ids: StaleIds = []


class OfflineWork(ApiModel):
    """A user's current work. A detail is absent, and a page is null, if the phone has it."""

    digests: SentDigests
    lost_ids: list[UUID] = Field(description="The stale items that the user may no longer open.")

    work_ids: list[UUID] = Field(description="Every item of the user's work, including the omitted ones.")
    leads: list[LeadDetail]
    tasks: list[TaskDetail]
    pickups: list[PickupDetail]
    vehicles: list[VehicleDetail]
    assigned_pickup_page: AssignedPickupPage | None
    due_follow_up_page: DueFollowUpPage | None
    queued_vehicle_page: VehiclePage | None
    unread_mention_page: UnreadMentionPage | None
    notification_page: NotificationPage | None
    notification_settings: list[NotificationSetting] | None


class OfflineReference(ApiModel):
    """The data that forms need offline, and the first page of each tab. A part that the phone has is null."""

    digests: SentDigests
    stage_catalog: StageCatalog | None
    follow_up_rules: list[FollowUpRuleDetail] | None
    rates: list[RateDetail] | None
    vehicle_models: list[VehicleModel] | None
    users: list[UserSummary] | None
    lead_page: LeadPage | None
    task_page: TaskPage | None
    vehicle_page: VehiclePage | None
    vehicle_counts: VehicleCounts | None
