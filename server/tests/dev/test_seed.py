from collections import Counter
from datetime import timedelta

import pytest
from sqlalchemy import func, select, union_all

from dev.seed import seed_demo_data
from dev.seed.lead_scripts import QUOTE
from scrapline.home.section import SectionContext
from scrapline.home.service import get_home
from scrapline.media.storage import get_content_path
from scrapline.models import (
    OPEN_PICKUP_STATUSES,
    UNFINISHED_TASK_FILTER,
    Interaction,
    Lead,
    LeadSource,
    LeadStatus,
    LeadStatusChange,
    Media,
    MediaKind,
    Notification,
    Pickup,
    PickupStatus,
    PushStatus,
    Role,
    Stage,
    StageRecord,
    StageRecordKind,
    Task,
    User,
    Vehicle,
)
from scrapline.vehicles.overdue import build_overdue_filter
from tests.times import BUSINESS_TIMEZONE, parse_local_time

# A Sunday before opening time, when no action can be dated today.
SEED_TIME = parse_local_time("2026-06-14 06:30")
ACTION_TIME_COLUMNS = [
    Lead.created_at,
    Interaction.occurred_at,
    LeadStatusChange.occurred_at,
    Pickup.created_at,
    Pickup.started_at,
    Pickup.finished_at,
    StageRecord.occurred_at,
]


@pytest.fixture(scope="module", autouse=True)
async def isolate_test(app, settings, reset_data):
    """Override the per-test reset: these tests only read, so they share one run of the seed."""
    await reset_data()
    async with app.state.context.session_factory.begin() as session:
        await seed_demo_data(session, settings=settings, now=SEED_TIME)


@pytest.fixture
async def action_times(session):
    query = union_all(*(select(column).where(column.is_not(None)) for column in ACTION_TIME_COLUMNS))
    return [time.astimezone(BUSINESS_TIMEZONE) for time in await session.scalars(query)]


def test_actions_are_within_the_previous_twelve_weeks(action_times):
    assert min(action_times) >= SEED_TIME - timedelta(weeks=12)
    assert max(action_times) <= SEED_TIME


def test_actions_are_in_working_hours(action_times):
    assert {time.hour for time in action_times} == set(range(9, 18))


@pytest.mark.parametrize(
    ("column", "enum_type"),
    [
        (Lead.status, LeadStatus),
        (Lead.source, LeadSource),
        (Pickup.status, PickupStatus),
        (StageRecord.kind, StageRecordKind),
        (Media.kind, MediaKind),
    ],
)
async def test_every_enum_member_occurs(session, column, enum_type):
    assert set(await session.scalars(select(column))) == set(enum_type)


async def test_every_stage_has_several_vehicles(session):
    vehicle_counts = Counter(await session.scalars(select(Vehicle.stage)))

    assert min(vehicle_counts[stage] for stage in Stage) >= 3


async def test_quote_in_a_note_equals_the_quoted_price_of_its_lead(session):
    rows = await session.execute(
        select(Interaction.note, Lead.quoted_price_paise)
        .join(Lead, Lead.id == Interaction.lead_id)
        .where(Interaction.note.like(QUOTE.note.format(quote="%")), Lead.quoted_price_paise.is_not(None))
    )

    assert {note == QUOTE.note.format(quote=f"₹{paise // 100:,}") for note, paise in rows} == {True}


async def test_few_vehicles_are_overdue(session):
    overdue_count = await session.scalar(
        select(func.count(Vehicle.id)).where(build_overdue_filter(SEED_TIME))
    )

    assert 1 <= overdue_count <= 5


async def test_few_follow_ups_are_late(session):
    late_count = await session.scalar(select(func.count(Lead.id)).where(Lead.next_follow_up_at < SEED_TIME))

    assert 1 <= late_count <= 7


async def test_each_agent_has_open_pickups_today_and_tomorrow(session):
    agent_ids = await session.scalars(select(User.id).where(User.role == Role.AGENT))
    pickups = await session.scalars(select(Pickup).where(Pickup.status.in_(OPEN_PICKUP_STATUSES)))
    expected_dates = [SEED_TIME.date(), SEED_TIME.date() + timedelta(days=1)]

    bookings = {
        (pickup.agent_id, pickup.scheduled_at.astimezone(BUSINESS_TIMEZONE).date()) for pickup in pickups
    }

    assert bookings == {(agent_id, date) for agent_id in agent_ids for date in expected_dates}


async def test_every_media_row_has_a_stored_file(session, settings):
    rows = await session.execute(select(Media.sha256, Media.kind).distinct())

    paths = [get_content_path(settings.media_directory, sha256, kind) for sha256, kind in rows]

    assert {path.is_file() for path in paths} == {True}


@pytest.mark.parametrize("role", Role)
async def test_home_has_items_in_its_first_three_sections(session, settings, role):
    users = await session.scalars(select(User).where(User.role == role, User.active))

    homes = [
        await get_home(session, SectionContext(user, SEED_TIME, settings.business_timezone)) for user in users
    ]

    assert min(home.counts.model_dump()[name] for home in homes for name in home.section_order[:3]) > 0


async def test_on_time_shares_differ_between_users(session):
    on_time_share = func.count().filter(Task.done_at <= Task.due_at) / func.count(Task.done_at)

    shares = (await session.scalars(select(on_time_share).group_by(Task.assignee_id))).all()

    assert max(shares) - min(shares) > 0.15


async def test_every_user_has_an_inbox_without_pending_pushes(session):
    rows = set(await session.execute(select(Notification.user_id, Notification.push_status)))

    user_ids = await session.scalars(select(User.id).where(User.active))
    assert rows == {(user_id, PushStatus.ACKNOWLEDGED) for user_id in user_ids}


async def test_no_due_follow_up_is_left_for_the_job(session):
    leads = (await session.scalars(select(Lead).where(Lead.next_follow_up_at <= SEED_TIME))).all()

    assert {lead.notified_follow_up_at == lead.next_follow_up_at for lead in leads} == {True}


async def test_under_half_of_the_users_have_one_to_three_overdue_tasks(session):
    overdue_counts = Counter(
        await session.scalars(select(Task.assignee_id).where(UNFINISHED_TASK_FILTER, Task.due_at < SEED_TIME))
    )

    assert len(overdue_counts) < await session.scalar(select(func.count(User.id)).where(User.active)) / 2
    assert set(overdue_counts.values()) == {1, 2, 3}
