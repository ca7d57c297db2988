from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.follow_ups.schemas import FollowUpRuleFields
from scrapline.models import FollowUpRule


async def save_follow_up_rule(session: AsyncSession, fields: FollowUpRuleFields) -> FollowUpRule:
    new_values = {"delay_hours": fields.delay_hours, "active": fields.active}
    rules = await session.scalars(
        insert(FollowUpRule)
        .values(on_outcome=fields.on_outcome, **new_values)
        .on_conflict_do_update(index_elements=["on_outcome"], set_=new_values)
        .returning(FollowUpRule)
    )
    return rules.one()
