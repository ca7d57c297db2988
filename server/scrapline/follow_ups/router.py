from fastapi import APIRouter

from scrapline.auth.dependencies import CurrentUser
from scrapline.dependencies import DatabaseSession
from scrapline.follow_ups import service
from scrapline.follow_ups.schemas import FollowUpRuleDetail

router = APIRouter(prefix="/follow-up-rules", tags=["follow-ups"])


@router.get("")
async def list_follow_up_rules(session: DatabaseSession, _user: CurrentUser) -> list[FollowUpRuleDetail]:
    return [FollowUpRuleDetail.model_validate(rule) for rule in await service.list_follow_up_rules(session)]
