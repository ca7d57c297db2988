from fastapi import APIRouter

from scrapline.auth.dependencies import CurrentUser
from scrapline.dependencies import AppSettings, DatabaseSession
from scrapline.users import service
from scrapline.users.schemas import UserProfile, UserSummary

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_profile(session: DatabaseSession, user: CurrentUser, settings: AppSettings) -> UserProfile:
    await session.refresh(user, ["department"])
    return service.build_user_profile(user, settings)


@router.get("/users")
async def list_users(session: DatabaseSession, _user: CurrentUser) -> list[UserSummary]:
    """Return the whole staff directory, which is small enough to need no pagination."""
    return [UserSummary.model_validate(user) for user in await service.list_users(session)]
