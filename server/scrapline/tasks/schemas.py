from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Self
from uuid import UUID

from pydantic import MISSING, Field, model_validator

from scrapline.core.pagination import Page, PageQuery
from scrapline.core.schemas import ApiModel, Note, RequestModel, Timestamp
from scrapline.core.task_names import TaskName
from scrapline.idempotency import ConditionalWrite, IdempotentWrite, QueueableWrite
from scrapline.models import TaskChangeKind, TaskPriority, TaskStatus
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


TaskTitle = Annotated[str, Field(min_length=1, max_length=150)]


class TaskChanges(RequestModel):
    """An omitted field keeps its value."""

    title: TaskTitle | MISSING = MISSING
    description: Note | MISSING = MISSING
    assignee_id: UUID | MISSING = MISSING
    due_at: Timestamp | MISSING = MISSING
    priority: TaskPriority | MISSING = MISSING


class TaskCreate(QueueableWrite):
    title: TaskTitle
    description: Note = ""
    assignee_id: UUID
    due_at: Timestamp
    priority: TaskPriority = TaskPriority.NORMAL
    related_type: RelatedType = RelatedType.NONE
    related_id: UUID | None = None

    @model_validator(mode="after")
    def validate_related_id(self) -> Self:
        if (self.related_type == RelatedType.NONE) != (self.related_id is None):
            raise ValueError("relatedId is required if and only if relatedType is lead or vehicle")
        return self


class TaskTransition(ConditionalWrite):
    pass


class TaskReopening(IdempotentWrite):
    pass


class TaskListQuery(PageQuery):
    view: TaskView = TaskView.MINE
    status: TaskStatus | None = Field(default=None, description="Omit for open and in_progress.")
    assignee_id: UUID | None = None
    overdue: bool = False


class TaskSubject(ApiModel):
    customer_name: str
    registration_number: str | None


class TaskSummary(TaskName):
    id: UUID
    assignee: UserReference
    due_at: datetime
    priority: TaskPriority
    status: TaskStatus
    done_at: datetime | None
    revision: int = Field(description="The number of reopenings. A pickup task has its pickup's revision.")
    related_type: RelatedType
    related_id: UUID | None
    pickup_id: UUID | None
    subject: TaskSubject | None = Field(description="null unless canOpenRelated.")
    can_open_related: bool
    can_start: bool = Field(description="A pickup task starts through its pickup.")
    can_complete: bool = Field(description="An automatic task completes through its lead or vehicle.")


class TaskPage(Page[TaskSummary]):
    pass


class TaskChangeDetail(ApiModel):
    id: UUID
    kind: TaskChangeKind
    user: UserReference | None = Field(description="null when the server made the change.")
    assignee: UserReference
    due_at: datetime
    occurred_at: datetime


class TaskDetail(TaskSummary):
    description: str
    is_agent_unavailable: bool = Field(description="The cause of a rebooking task without a description.")
    creator: UserReference | None
    created_at: datetime
    comments: list[CommentDetail]
    changes: list[TaskChangeDetail] = Field(description="Newest first.")
    can_open_pickup: bool
    can_reopen: bool
    can_edit: bool = Field(description="Covers editing, reassigning and cancelling.")
