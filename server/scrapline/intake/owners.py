"""Decides who owns each imported lead, and when they first call its customer."""

from collections import defaultdict
from datetime import datetime
from itertools import cycle
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.access import SALES_ROLES
from scrapline.core.errors import ErrorCode, InvalidInputError
from scrapline.intake.choices import build_term_key
from scrapline.intake.parsed_file import Candidate
from scrapline.intake.scheduling import load_follow_up_times
from scrapline.models import User
from scrapline.users.service import get_assignable_user


class Assignment(NamedTuple):
    candidate: Candidate
    owner_id: UUID
    follow_up_at: datetime | None


async def find_named_owners(session: AsyncSession, candidates: list[Candidate]) -> dict[str, User]:
    """Return the active user of each owner cell that has the name or email of exactly one."""
    users_by_key = defaultdict(set)
    for user in await session.scalars(select(User).where(User.active)):
        # A first name suffices only for sales staff, so that a namesake in the yard gets no customer's phone.
        first_names = user.name.split()[:1] if user.role in SALES_ROLES else []
        for name in (user.name, user.email, *first_names):
            users_by_key[build_term_key(name)].add(user)
    owner_cells = {candidate.values["owner"] for candidate in candidates}
    matches = {cell: users_by_key[key] for cell in owner_cells if (key := build_term_key(cell))}
    return {cell: next(iter(users)) for cell, users in matches.items() if len(users) == 1}


def choose_owner_ids(
    candidates: list[Candidate], named_owners: dict[str, User], chosen_ids: list[UUID]
) -> list[UUID]:
    """Return each candidate's owner: the named one, else its customer's, else the next of `chosen_ids`."""
    owners = [named_owners.get(candidate.values["owner"]) for candidate in candidates]
    ids_by_phone = {
        candidate.phone: owner.id for candidate, owner in zip(candidates, owners, strict=True) if owner
    }
    phones = dict.fromkeys(candidate.phone for candidate in candidates if candidate.phone not in ids_by_phone)
    if phones and not chosen_ids:
        message = f"ownerIds is empty, and customer_count={len(phones)} have no active owner in the file"
        raise InvalidInputError(ErrorCode.USER_UNAVAILABLE, message)
    ids_by_phone.update(zip(phones, cycle(dict.fromkeys(chosen_ids))))
    return [
        owner.id if owner else ids_by_phone[candidate.phone]
        for candidate, owner in zip(candidates, owners, strict=True)
    ]


async def assign_leads(
    session: AsyncSession,
    candidates: list[Candidate],
    chosen_ids: list[UUID],
    *,
    timezone: ZoneInfo,
    now: datetime,
) -> list[Assignment]:
    # The open leads come first, so that the chosen owners get equal numbers of customers to call.
    candidates = sorted(candidates, key=lambda candidate: (candidate.is_lost, candidate.row_number))
    owner_ids = choose_owner_ids(candidates, await find_named_owners(session, candidates), chosen_ids)
    free_times = {}
    for owner_id in sorted({*chosen_ids, *owner_ids}):
        await get_assignable_user(session, owner_id)
        free_times[owner_id] = await load_follow_up_times(session, owner_id, timezone=timezone, now=now)

    assignments = []
    times_by_phone: dict[str, datetime | None] = {}
    for candidate, owner_id in zip(candidates, owner_ids, strict=True):
        if not candidate.is_lost and candidate.phone not in times_by_phone:
            times_by_phone[candidate.phone] = next(free_times[owner_id])
        follow_up_at = None if candidate.is_lost else times_by_phone[candidate.phone]
        assignments.append(Assignment(candidate, owner_id, follow_up_at))
    return assignments
