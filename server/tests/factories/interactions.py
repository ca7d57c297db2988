from uuid import uuid4

from scrapline.models import Interaction, InteractionType, Outcome
from tests.factories.persistence import save_entity
from tests.times import NOW


async def create_interaction(session, lead, *, occurred_at=NOW, **overrides):
    defaults = {
        "lead_id": lead.id,
        "user_id": lead.owner_id,
        "type": InteractionType.CALL,
        "outcome": Outcome.NO_ANSWER,
        "note": "",
        "occurred_at": occurred_at,
        "received_at": occurred_at,
    }
    return await save_entity(session, Interaction(**defaults | overrides))


def build_interaction_fields(**overrides):
    return {"type": "call", "outcome": "no_answer"} | overrides


def build_interaction_create(**overrides):
    return build_interaction_fields(id=str(uuid4())) | overrides
