from fastapi import APIRouter

from scrapline.auth.dependencies import CurrentAdmin, CurrentUser
from scrapline.dependencies import DatabaseSession
from scrapline.leads import follow_ups
from scrapline.leads.follow_up_schemas import FollowUpRuleDetail, FollowUpRuleFields

router = APIRouter(prefix="/follow-up-rules", tags=["follow-ups"])


@router.get("")
async def list_follow_up_rules(session: DatabaseSession, _user: CurrentUser) -> list[FollowUpRuleDetail]:
    return [
        FollowUpRuleDetail.model_validate(rule) for rule in await follow_ups.list_follow_up_rules(session)
    ]


@router.put("")
async def save_follow_up_rule(
    fields: FollowUpRuleFields, session: DatabaseSession, _admin: CurrentAdmin
) -> FollowUpRuleDetail:
    """Create or replace the rule for `onOutcome`. Follow-ups that are already scheduled keep their time."""
    return FollowUpRuleDetail.model_validate(await follow_ups.save_follow_up_rule(session, fields))
