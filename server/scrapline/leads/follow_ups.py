from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.leads.follow_up_schemas import FollowUpRuleFields
from scrapline.models import FollowUpRule, Interaction, Outcome, Task, TaskKind


def build_follow_up_task_filter(lead_id: UUID) -> ColumnElement[bool]:
    return and_(Task.kind == TaskKind.FOLLOW_UP, Task.lead_id == lead_id)


async def list_follow_up_rules(session: AsyncSession) -> Sequence[FollowUpRule]:
    return (await session.scalars(select(FollowUpRule).order_by(FollowUpRule.delay_hours))).all()


async def add_rule_delay(
    session: AsyncSession, outcome: Outcome | None, start_time: datetime
) -> datetime | None:
    delay_hours = await session.scalar(
        select(FollowUpRule.delay_hours).where(FollowUpRule.on_outcome == outcome, FollowUpRule.active)
    )
    return None if delay_hours is None else start_time + timedelta(hours=delay_hours)


async def calculate_first_follow_up(session: AsyncSession, opened_at: datetime) -> datetime | None:
    return await add_rule_delay(session, None, opened_at)


async def calculate_next_follow_up(session: AsyncSession, interaction: Interaction) -> datetime | None:
    if interaction.callback_at:
        return interaction.callback_at
    return await add_rule_delay(session, interaction.outcome, interaction.occurred_at)


async def save_follow_up_rule(session: AsyncSession, fields: FollowUpRuleFields) -> FollowUpRule:
    new_values = {"delay_hours": fields.delay_hours, "active": fields.active}
    rules = await session.scalars(
        insert(FollowUpRule)
        .values(on_outcome=fields.on_outcome, **new_values)
        .on_conflict_do_update(index_elements=["on_outcome"], set_=new_values)
        .returning(FollowUpRule)
    )
    return rules.one()
