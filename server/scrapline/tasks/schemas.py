from datetime import datetime
from enum import StrEnum, auto
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from scrapline.idempotency import QueueableWrite
from scrapline.models import TaskKind, TaskPriority, TaskStatus
from scrapline.pagination import Page, PageQuery
from scrapline.schemas import ApiModel, Note, RequestModel, Timestamp
from scrapline.tasks.comment_schemas import CommentDetail
from scrapline.users.schemas import UserReference


class RelatedType(StrEnum):
    LEAD = auto()
    VEHICLE = auto()
    NONE = auto()


class TaskView(StrEnum):
    MINE = auto()
    DELEGATED = auto()
    TEAM = auto()


class TaskFields(RequestModel):
    title: str = Field(min_length=1, max_length=150)
    description: Note = ""
    assignee_id: UUID
    due_at: Timestamp
    priority: TaskPriority = TaskPriority.NORMAL


class TaskCreate(TaskFields, QueueableWrite):
    related_type: RelatedType = RelatedType.NONE
    related_id: UUID | None = None

    @model_validator(mode="after")
    def validate_related_id(self) -> Self:
        if (self.related_type == RelatedType.NONE) != (self.related_id is None):
            raise ValueError("relatedId is required if and only if relatedType is lead or vehicle")
        return self


class TaskTransition(QueueableWrite):
    pass


class WriteReceipt(ApiModel):
    """Holds no task data, so a replay succeeds even after the user has lost access to the task."""

    id: UUID


class TaskListQuery(PageQuery):
    view: TaskView = TaskView.MINE
    status: TaskStatus | None = Field(default=None, description="Omit for open and in_progress.")
    assignee_id: UUID | None = None


class TaskSubject(ApiModel):
    customer_name: str
    registration_number: str | None


class TaskSummary(ApiModel):
    id: UUID
    kind: TaskKind
    title: str
    assignee: UserReference
    due_at: datetime
    priority: TaskPriority
    status: TaskStatus
    done_at: datetime | None
    related_type: RelatedType
    related_id: UUID | None
    pickup_id: UUID | None
    subject: TaskSubject | None = Field(description="null unless canOpenRelated.")
    can_open_related: bool
    can_start: bool = Field(description="A pickup task starts through its pickup.")
    can_complete: bool = Field(description="An automatic task completes through its lead or vehicle.")


class TaskPage(Page[TaskSummary]):
    pass


class TaskDetail(TaskSummary):
    description: str
    creator: UserReference | None
    created_at: datetime
    comments: list[CommentDetail]
    can_open_pickup: bool
    can_edit: bool = Field(description="Covers editing, reassigning and cancelling.")
