from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from scrapline.auth.dependencies import CurrentUser
from scrapline.dependencies import CurrentTime, DatabaseSession
from scrapline.idempotency import WriteReceipt, get_detail_or_receipt
from scrapline.tasks import comments, mentions, queries, service
from scrapline.tasks.comment_schemas import CommentCreate, CommentFields, MentionsRead
from scrapline.tasks.schemas import (
    TaskChanges,
    TaskCreate,
    TaskDetail,
    TaskListQuery,
    TaskPage,
    TaskReopening,
    TaskTransition,
)

router = APIRouter(tags=["tasks"])


@router.get("/tasks")
async def list_tasks(
    query: Annotated[TaskListQuery, Query()], session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> TaskPage:
    return await queries.list_tasks(session, query, user, now)


@router.post("/tasks", status_code=201)
async def create_task(
    task_create: TaskCreate, session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> TaskDetail | WriteReceipt:
    await service.create_task(session, task_create, user=user, now=now)
    return await get_detail_or_receipt(
        task_create, queries.get_task_detail(session, task_create.id, user=user, now=now)
    )


@router.get("/tasks/{task_id}")
async def get_task(
    task_id: UUID, session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> TaskDetail:
    return await queries.get_task_detail(session, task_id, user=user, now=now)


@router.patch("/tasks/{task_id}")
async def update_task(
    task_id: UUID, changes: TaskChanges, session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> TaskDetail:
    await service.update_task(session, task_id=task_id, changes=changes, user=user, now=now)
    return await queries.get_task_detail(session, task_id, user=user, now=now)


@router.post("/tasks/{task_id}/cancel")
async def cancel_task(
    task_id: UUID, session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> TaskDetail:
    await service.cancel_task(session, task_id=task_id, user=user, now=now)
    return await queries.get_task_detail(session, task_id, user=user, now=now)


@router.post("/tasks/{task_id}/reopen")
async def reopen_task(
    task_id: UUID, reopening: TaskReopening, session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> WriteReceipt:
    await service.reopen_task(session, task_id=task_id, reopening=reopening, user=user, now=now)
    return WriteReceipt(id=reopening.id)


@router.post("/tasks/{task_id}/start")
async def start_task(
    task_id: UUID, transition: TaskTransition, session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> WriteReceipt:
    await service.start_task(session, task_id=task_id, transition=transition, user=user, now=now)
    return WriteReceipt(id=transition.id)


@router.post("/tasks/{task_id}/done")
async def complete_task(
    task_id: UUID, transition: TaskTransition, session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> WriteReceipt:
    await service.complete_task(session, task_id=task_id, transition=transition, user=user, now=now)
    return WriteReceipt(id=transition.id)


@router.post("/tasks/{task_id}/comments", status_code=201)
async def add_comment(
    task_id: UUID,
    comment_create: CommentCreate,
    session: DatabaseSession,
    user: CurrentUser,
    now: CurrentTime,
) -> WriteReceipt:
    await comments.add_comment(session, task_id=task_id, comment_create=comment_create, user=user, now=now)
    return WriteReceipt(id=comment_create.id)


@router.put("/comments/{comment_id}")
async def update_comment(
    comment_id: UUID, fields: CommentFields, session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> WriteReceipt:
    await comments.update_comment(session, comment_id=comment_id, fields=fields, user=user, now=now)
    return WriteReceipt(id=comment_id)


@router.delete("/comments/{comment_id}", status_code=204)
async def delete_comment(
    comment_id: UUID, session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> None:
    await comments.delete_comment(session, comment_id=comment_id, user=user, now=now)


@router.post("/mentions/read", status_code=204)
async def mark_mentions_read(
    mentions_read: MentionsRead, session: DatabaseSession, user: CurrentUser, now: CurrentTime
) -> None:
    await mentions.mark_mentions_read(session, mentions_read.comment_ids, user=user, now=now)
