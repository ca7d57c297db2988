from collections.abc import Awaitable, Callable, Iterable
from contextlib import suppress
from datetime import datetime
from functools import partial
from typing import TypeVar
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.config import Settings
from scrapline.core.errors import NotFoundError
from scrapline.core.pagination import PageQuery
from scrapline.home import sections
from scrapline.home.section import SectionContext
from scrapline.home.service import SECTION_ORDERS
from scrapline.leads.follow_up_schemas import FollowUpRuleDetail
from scrapline.leads.follow_ups import list_follow_up_rules
from scrapline.leads.listing import list_leads
from scrapline.leads.queries import list_lead_details
from scrapline.leads.schemas import LeadListQuery
from scrapline.models import User
from scrapline.notifications import preferences
from scrapline.notifications.queries import list_notifications
from scrapline.offline.digests import Detail, DigestFilter
from scrapline.offline.schemas import DigestQuery, OfflineReference, OfflineWork, OfflineWorkQuery
from scrapline.offline.vehicle_details import list_vehicle_details
from scrapline.offline.work_ids import (
    MAX_WORK_ITEMS,
    list_open_lead_ids,
    list_unfinished_task_ids,
    list_waiting_vehicle_ids,
)
from scrapline.pickups.queries import get_pickup_detail
from scrapline.pricing.rates import list_rates
from scrapline.pricing.vehicle_models import list_vehicle_models
from scrapline.tasks.queries import get_task_detail, list_tasks
from scrapline.tasks.schemas import TaskListQuery
from scrapline.users.schemas import UserSummary
from scrapline.users.service import list_users
from scrapline.vehicles.counts import count_vehicles
from scrapline.vehicles.listing import list_vehicles
from scrapline.vehicles.schemas import VehicleListQuery
from scrapline.vehicles.stages import STAGE_CATALOG

DetailT = TypeVar("DetailT")

FIRST_PAGE = PageQuery()
# `model_construct` skips the maximum that applies to a client's `limit`.
WORK_PAGE = PageQuery.model_construct(limit=MAX_WORK_ITEMS)


async def list_details(
    get_detail: Callable[[UUID], Awaitable[DetailT]], item_ids: Iterable[UUID]
) -> list[DetailT]:
    """Return the details of those `item_ids` that exist and that the user may open."""
    details = []
    for item_id in item_ids:
        with suppress(NotFoundError):
            details.append(await get_detail(item_id))
    return details


def list_lost_ids(query: OfflineWorkQuery, details: Iterable[Detail]) -> list[UUID]:
    """Return the stale ids of `query` that have none of `details`."""
    found_ids = {detail.id for detail in details}
    stale_ids = [
        *query.stale_lead_ids,
        *query.stale_task_ids,
        *query.stale_pickup_ids,
        *query.stale_vehicle_ids,
    ]
    return [item_id for item_id in stale_ids if item_id not in found_ids]


async def load_offline_work(
    session: AsyncSession, query: OfflineWorkQuery, context: SectionContext, settings: Settings
) -> OfflineWork:
    user, now = context.user, context.now
    pickup_page = await sections.build_pickup_section(context).fetch_page(session, WORK_PAGE)
    vehicle_page = await sections.build_vehicle_section(context).fetch_page(session, FIRST_PAGE)
    mention_page = await sections.build_mention_section(context).fetch_page(session, FIRST_PAGE)

    lead_ids = await list_open_lead_ids(session, user)
    task_ids = [*await list_unfinished_task_ids(session, user), *(row.task_id for row in mention_page.items)]
    pickup_ids = [pickup.id for pickup in pickup_page.items]
    vehicle_ids = [pickup.vehicle_id for pickup in pickup_page.items]
    # The vehicles that wait for an agent's role include those of every other agent.
    if "vehicles" in SECTION_ORDERS[user.role]:
        vehicle_ids += await list_waiting_vehicle_ids(session, context)
    if "teamTasks" in SECTION_ORDERS[user.role]:
        task_ids += [
            task.id for task in await sections.build_team_task_section(context).fetch_preview(session)
        ]
    current_ids = set(query.current_ids)

    def list_outdated_ids(*item_ids: UUID) -> list[UUID]:
        return [item_id for item_id in dict.fromkeys(item_ids) if item_id not in current_ids]

    vehicles = await list_vehicle_details(
        session, list_outdated_ids(*vehicle_ids, *query.stale_vehicle_ids), context, settings
    )
    leads = await list_lead_details(
        session, list_outdated_ids(*lead_ids, *query.stale_lead_ids), user=user, settings=settings, now=now
    )
    tasks = await list_details(
        partial(get_task_detail, session, user=user, now=now),
        list_outdated_ids(*task_ids, *query.stale_task_ids),
    )
    pickups = await list_details(
        partial(get_pickup_detail, session, user=user, settings=settings, now=now),
        list_outdated_ids(*pickup_ids, *query.stale_pickup_ids),
    )
    follow_up_page = await sections.build_follow_up_section(context).fetch_page(session, FIRST_PAGE)

    digest_filter = DigestFilter(query.digests)
    filter_part = digest_filter.filter_part
    notification_page = notification_settings = None
    if not query.is_inbox_current:
        notification_page = filter_part(
            "notificationPage", await list_notifications(session, FIRST_PAGE, user)
        )
        notification_settings = filter_part(
            "notificationSettings", await preferences.list_notification_settings(session, user)
        )
    return OfflineWork(
        work_ids=list(dict.fromkeys([*pickup_ids, *vehicle_ids, *task_ids, *lead_ids])),
        lost_ids=list_lost_ids(query, [*leads, *tasks, *pickups, *vehicles]),
        leads=digest_filter.filter_details(leads),
        tasks=digest_filter.filter_details(tasks),
        pickups=digest_filter.filter_details(pickups),
        vehicles=digest_filter.filter_details(vehicles),
        assigned_pickup_page=filter_part("assignedPickupPage", pickup_page),
        due_follow_up_page=filter_part("dueFollowUpPage", follow_up_page),
        queued_vehicle_page=filter_part("queuedVehiclePage", vehicle_page),
        unread_mention_page=filter_part("unreadMentionPage", mention_page),
        notification_page=notification_page,
        notification_settings=notification_settings,
        digests=digest_filter.sent_digests,
    )


async def get_offline_reference(
    session: AsyncSession, query: DigestQuery, user: User, now: datetime
) -> OfflineReference:
    digest_filter = DigestFilter(query.digests)
    filter_part = digest_filter.filter_part
    rules = [FollowUpRuleDetail.model_validate(rule) for rule in await list_follow_up_rules(session)]
    users = [UserSummary.model_validate(colleague) for colleague in await list_users(session)]
    return OfflineReference(
        stage_catalog=filter_part("stageCatalog", STAGE_CATALOG),
        follow_up_rules=filter_part("followUpRules", rules),
        rates=filter_part("rates", await list_rates(session, user)),
        vehicle_models=filter_part("vehicleModels", await list_vehicle_models(session, user)),
        users=filter_part("users", users),
        lead_page=filter_part("leadPage", await list_leads(session, LeadListQuery(), user, now)),
        task_page=filter_part("taskPage", await list_tasks(session, TaskListQuery(), user, now)),
        vehicle_page=filter_part("vehiclePage", await list_vehicles(session, VehicleListQuery(), user, now)),
        vehicle_counts=filter_part("vehicleCounts", await count_vehicles(session, "", user, now)),
        digests=digest_filter.sent_digests,
    )
