"""An interaction that also counts for the customer's other open leads."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, any_, delete, func, or_, select, union, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from scrapline.leads.access import build_visible_lead_filter
from scrapline.models import OPEN_LEAD_FILTER, Interaction, Lead, Outcome, SharedInteraction, User

# A customer who is not interested in scrapping one vehicle may still scrap the others.
SHAREABLE_OUTCOMES = (Outcome.REACHED, Outcome.NO_ANSWER, Outcome.CALLBACK)


def build_lead_interaction_filter(lead_id: UUID) -> ColumnElement[bool]:
    """Return a filter for the interactions that were logged on the lead, or shared with it."""
    shared_ids = select(SharedInteraction.interaction_id).where(SharedInteraction.lead_id == lead_id)
    # Unlike IN, an array lets each side of the OR use an index.
    return or_(
        Interaction.lead_id == lead_id, Interaction.id == any_(func.array(shared_ids.scalar_subquery()))
    )


async def list_lead_interactions(session: AsyncSession, lead_id: UUID) -> Sequence[Interaction]:
    interactions = await session.scalars(
        select(Interaction)
        .where(build_lead_interaction_filter(lead_id))
        .options(joinedload(Interaction.user))
        .order_by(Interaction.occurred_at.desc())
    )
    return interactions.all()


async def lock_other_open_leads(session: AsyncSession, lead_id: UUID, user: User) -> list[Lead]:
    """Return the customer's other open leads. The lead itself is locked with them, to keep the id order."""
    phone = select(Lead.phone).where(Lead.id == lead_id, Lead.erased_at.is_(None)).correlate(None)
    leads = await session.scalars(
        select(Lead)
        .where(Lead.phone == phone.scalar_subquery(), build_visible_lead_filter(user))
        .where(or_(OPEN_LEAD_FILTER, Lead.id == lead_id))
        .order_by(Lead.id)
        .with_for_update()
    )
    return [lead for lead in leads if lead.id != lead_id]


async def lock_interaction_leads(session: AsyncSession, interaction_id: UUID) -> Sequence[Lead]:
    """Return the interaction's own lead, and the leads with which it is shared."""
    lead_ids = union(
        select(Interaction.lead_id).where(Interaction.id == interaction_id),
        select(SharedInteraction.lead_id).where(SharedInteraction.interaction_id == interaction_id),
    )
    statement = select(Lead).where(Lead.id.in_(lead_ids)).order_by(Lead.id)
    return (await session.scalars(statement.with_for_update())).all()


async def transfer_shared_interactions(session: AsyncSession, lead_id: UUID) -> None:
    """Move each shared interaction of `lead_id` to another covered lead, so that a deletion keeps it."""
    shares = await session.execute(
        select(SharedInteraction.interaction_id, SharedInteraction.lead_id)
        .join(SharedInteraction.interaction)
        .where(Interaction.lead_id == lead_id)
        .with_for_update(of=SharedInteraction)
    )
    new_lead_ids = {share.interaction_id: share.lead_id for share in shares}
    for interaction_id, new_lead_id in new_lead_ids.items():
        await session.execute(update(Interaction).filter_by(id=interaction_id).values(lead_id=new_lead_id))
        await session.execute(
            delete(SharedInteraction).filter_by(interaction_id=interaction_id, lead_id=new_lead_id)
        )
