from scrapline.auth.access import MANAGEMENT_ROLES
from scrapline.models import Media, MediaCategory, Role, User

UPLOADER_ROLES = (Role.AGENT, Role.YARD, Role.COMPLIANCE, Role.MANAGER)

DOCUMENT_CATEGORIES = (
    MediaCategory.REGISTRATION_DOCUMENT,
    MediaCategory.OWNER_ID,
    MediaCategory.OWNERSHIP_PROOF,
)
DOCUMENT_VIEWER_ROLES = (Role.COMPLIANCE, *MANAGEMENT_ROLES)


def can_view_media(user: User, media: Media) -> bool:
    if media.category not in DOCUMENT_CATEGORIES:
        return True
    return user.role in DOCUMENT_VIEWER_ROLES or media.uploader_id == user.id
