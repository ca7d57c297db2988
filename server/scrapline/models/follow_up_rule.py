from sqlalchemy import CheckConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped

from scrapline.models.base import Entity
from scrapline.models.interaction import Outcome


class FollowUpRule(Entity):
    """The delay after an outcome. The rule whose `on_outcome` is NULL sets a new lead's first follow-up."""

    __tablename__ = "follow_up_rules"
    __table_args__ = (
        UniqueConstraint("on_outcome", postgresql_nulls_not_distinct=True),
        CheckConstraint("delay_hours BETWEEN 1 AND 720", name="delay_hours_in_range"),
    )

    on_outcome: Mapped[Outcome | None]
    delay_hours: Mapped[int]
    active: Mapped[bool]
