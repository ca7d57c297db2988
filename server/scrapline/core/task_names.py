from datetime import datetime

from pydantic import Field

from scrapline.core.schemas import ApiModel
from scrapline.models import TaskKind


class TaskName(ApiModel):
    """The values from which a task's heading is worded."""

    kind: TaskKind
    title: str = Field(description="For an automatic task, the customer's name or the registration.")
    erased_at: datetime | None = Field(description="The time at which an erasure emptied `title`.")
