from scrapline.auth.access import MANAGEMENT_ROLES, MATERIAL_VIEWER_ROLES, PAYMENT_VIEWER_ROLES
from scrapline.models import Media, MediaCategory, Role, User

UPLOADER_ROLES = (Role.AGENT, Role.YARD, Role.COMPLIANCE, Role.MANAGER)

DOCUMENT_CATEGORIES = (
    MediaCategory.REGISTRATION_DOCUMENT,
    MediaCategory.OWNER_ID,
    MediaCategory.OWNERSHIP_PROOF,
)
DOCUMENT_VIEWER_ROLES = (Role.COMPLIANCE, *MANAGEMENT_ROLES)


# A certificate states the seller's address and the price.
CERTIFICATE_VIEWER_ROLES = PAYMENT_VIEWER_ROLES
PRIVATE_CATEGORIES = (*DOCUMENT_CATEGORIES, MediaCategory.CERTIFICATE)


def can_view_media(user: User, media: Media) -> bool:
    if media.category == MediaCategory.CERTIFICATE:
        return user.role in CERTIFICATE_VIEWER_ROLES
    if media.category == MediaCategory.SHIPMENT_SLIP:
        return user.role in MATERIAL_VIEWER_ROLES or media.uploader_id == user.id
    if media.category not in DOCUMENT_CATEGORIES:
        return True
    return user.role in DOCUMENT_VIEWER_ROLES or media.uploader_id == user.id
