import asyncio
from contextlib import suppress
from functools import partial
from hashlib import sha256
from uuid import uuid4

import pytest
from httpx import TransportError
from sqlalchemy import select, text

from scrapline.models import Media, StageRecord
from tests.factories.media import upload_media
from tests.factories.media_files import build_image
from tests.factories.persistence import count_rows
from tests.factories.stages import create_stage_move
from tests.factories.vehicles import create_vehicle
from tests.locks import wait_until_blocked
from tests.media_directory import list_file_names, wait_for_cleanup
from tests.polling import wait_until


async def kill_before_commit(server, session, request, *, locked_model):
    """Kill the server while `request` waits to insert a `locked_model` row, then restart it."""
    await session.execute(text(f"LOCK {locked_model.__tablename__} IN SHARE MODE"))
    request_task = asyncio.create_task(request)
    await wait_until_blocked(session, connection_count=1)
    server.kill()
    with pytest.raises(TransportError):
        await request_task
    await session.commit()
    await server.start()


async def test_partial_file_of_a_killed_upload_is_removed(server, manager_client, vehicle):
    await server.start(kill_at_fsync=True)
    with pytest.raises(TransportError):
        await upload_media(manager_client, vehicle, build_image())
    assert any(name.endswith(".partial") for name in list_file_names(server.media_directory))

    await server.start()
    await wait_for_cleanup(server.media_directory)

    assert list_file_names(server.media_directory) == []


async def test_files_of_an_upload_killed_before_its_commit_are_removed(
    server, session, manager_client, vehicle
):
    upload = upload_media(manager_client, vehicle, build_image())
    await kill_before_commit(server, session, upload, locked_model=Media)
    assert any(name.endswith(".thumbnail.jpg") for name in list_file_names(server.media_directory))

    await wait_for_cleanup(server.media_directory)

    assert list_file_names(server.media_directory) == []
    assert await count_rows(session, Media) == 0


async def test_stage_move_killed_before_its_commit_is_applied_once_when_resent(
    server, session, manager_client, vehicle
):
    stage_move = await create_stage_move(session, vehicle)
    send_move = partial(manager_client.post, f"/vehicles/{vehicle.id}/stage", json=stage_move)
    await kill_before_commit(server, session, send_move(), locked_model=StageRecord)

    response = await send_move()

    assert response.json()["stage"] == "collected"
    assert await count_rows(session, StageRecord) == 1


async def test_kill_during_concurrent_writes_loses_and_duplicates_nothing(
    server, session, manager_client, vehicle
):
    # The key of an upload is its media id, and the key of a stage move is its vehicle id.
    uploads, moves = {}, {}
    for index in range(8):
        media_id = uuid4()
        content = build_image(size=(80 + 200 * index, 600))
        uploads[media_id] = partial(upload_media, manager_client, vehicle, content, id=str(media_id))
        moved_vehicle = await create_vehicle(session)
        stage_move = await create_stage_move(session, moved_vehicle)
        moves[moved_vehicle.id] = partial(
            manager_client.post, f"/vehicles/{moved_vehicle.id}/stage", json=stage_move
        )
    acknowledged_keys = set()

    async def send_in_order(writes):
        with suppress(TransportError):
            for key, send_write in writes.items():
                (await send_write()).raise_for_status()
                acknowledged_keys.add(key)

    async def list_stored_keys():
        media_rows = (await session.scalars(select(Media).filter_by(vehicle_id=vehicle.id))).all()
        for media in media_rows:
            assert (
                sha256((await manager_client.get(f"/media/{media.id}")).content).hexdigest() == media.sha256
            )
            assert (await manager_client.get(f"/media/{media.id}/thumbnail")).status_code == 200
        moved_ids = await session.scalars(select(StageRecord.vehicle_id))
        return sorted([*(media.id for media in media_rows), *moved_ids])

    senders = asyncio.gather(send_in_order(uploads), send_in_order(moves))
    await wait_until(lambda: all(acknowledged_keys & writes.keys() for writes in (uploads, moves)))
    server.kill()
    await server.start()
    await senders
    await wait_for_cleanup(server.media_directory)
    assert acknowledged_keys <= set(await list_stored_keys())

    await send_in_order(uploads | moves)

    assert await list_stored_keys() == sorted(uploads | moves)
    assert len(list_file_names(server.media_directory)) == 2 * len(uploads)
