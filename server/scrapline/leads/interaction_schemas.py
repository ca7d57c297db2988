from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import MISSING, Field, model_validator

from scrapline.core.schemas import ApiModel, Note, RequestModel, Timestamp
from scrapline.idempotency import QueueableWrite
from scrapline.models import InteractionType, MessageKind, Outcome
from scrapline.users.schemas import UserReference


class InteractionFields(RequestModel):
    type: InteractionType
    outcome: Outcome | None = None
    note: Note = ""
    callback_at: Timestamp | None = Field(default=None, description="Overrides the callback rule's delay.")

    @model_validator(mode="after")
    def validate_combination(self) -> Self:
        is_note = self.type == InteractionType.NOTE
        if is_note and (self.outcome or not self.note):
            raise ValueError("type=note requires note and takes no outcome")
        if self.type in (InteractionType.CALL, InteractionType.VISIT) and not self.outcome:
            raise ValueError(f"type={self.type} requires outcome")
        if self.callback_at and self.outcome != Outcome.CALLBACK:
            raise ValueError("callbackAt requires outcome=callback")
        return self


class InteractionCreate(InteractionFields, QueueableWrite):
    message_kind: MessageKind | None = Field(default=None, description="Ignored unless `type` is message.")
    covers_other_leads: bool = Field(
        default=False,
        description="Applies the outcome to the customer's other open leads, unless it is not_interested.",
    )


class InteractionChanges(RequestModel):
    """An omitted field keeps its value. The result must be a valid `InteractionFields`."""

    type: InteractionType | MISSING = MISSING
    outcome: Outcome | MISSING | None = MISSING
    note: Note | MISSING = MISSING
    callback_at: Timestamp | MISSING | None = MISSING


class InteractionDetail(ApiModel):
    id: UUID
    lead_id: UUID
    user: UserReference | None = Field(description="null for the note of a website inquiry.")
    type: InteractionType
    outcome: Outcome | None
    message_kind: MessageKind | None = None
    note: str
    callback_at: datetime | None
    occurred_at: datetime
    inquirer_name: str | None = Field(description="Set on the note of a repeated website inquiry.")
    can_edit: bool
