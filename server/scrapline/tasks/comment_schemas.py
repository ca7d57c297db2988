from datetime import datetime
from uuid import UUID

from pydantic import Field

from scrapline.core.schemas import ApiModel, RequestModel
from scrapline.idempotency import QueueableWrite
from scrapline.users.schemas import UserReference


class CommentFields(RequestModel):
    text: str = Field(min_length=1, max_length=2000)
    mentions: list[UUID] = Field(
        default=[],
        max_length=100,
        description="Users chosen from the suggestions, in order. Decides between users who share a name.",
    )


class CommentCreate(CommentFields, QueueableWrite):
    pass


class MentionsRead(RequestModel):
    comment_ids: list[UUID] = Field(max_length=1000, description="The comments that the app displayed.")


class CommentSegment(ApiModel):
    text: str
    user_id: UUID | None = Field(description="The mentioned user, or null for plain text.")


class CommentSummary(ApiModel):
    id: UUID
    task_id: UUID
    user: UserReference
    segments: list[CommentSegment]
    created_at: datetime


class CommentDetail(CommentSummary):
    text: str
    mentions: list[UUID]
    edited_at: datetime | None
    erased_at: datetime | None
    has_unread_mention: bool
    can_edit: bool
