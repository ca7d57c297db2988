"""The other tests use `ThreadExecutor`. These send each kind of work through a real helper process."""

import os
import signal
import sys
from contextlib import suppress
from dataclasses import replace

import psutil
import pytest
from anyio import (
    BrokenWorkerProcess,
    create_task_group,
    fail_after,
    run_process,
    to_process,
    wait_all_tasks_blocked,
)
from openpyxl import load_workbook
from pypdf import PdfReader

from scrapline.core.errors import InvalidInputError
from scrapline.core.executors import MAX_PROCESS_COUNT, MAX_PROCESS_MEMORY_BYTES, ProcessExecutor
from scrapline.core.text import normalize_text
from scrapline.models import Stage
from tests.factories.bulk_work import post_lead_export
from tests.factories.lead_imports import HEADER, ROW, build_xlsx, post_import, post_preview
from tests.factories.leads import create_lead
from tests.factories.materials import QUARTER
from tests.factories.media import upload_media
from tests.factories.media_files import build_image, build_video
from tests.factories.orders import post_hold, post_payment
from tests.factories.vehicle_files import build_pdf
from tests.factories.vehicles import create_vehicle
from tests.polling import wait_until
from tests.responses import decode_file, get_error

KILLED_WORKER_SCRIPT = """
import asyncio, os, signal
from scrapline.core.executors import ProcessExecutor

async def kill_worker_after_helper_starts():
    print(await ProcessExecutor().run_function(os.getpid), flush=True)
    os.kill(os.getpid(), signal.SIGKILL)

asyncio.run(kill_worker_after_helper_starts())
"""


@pytest.fixture(scope="module", autouse=True)
async def executor(app):
    executor, original_context = ProcessExecutor(), app.state.context
    # AnyIO kills its processes when the task that first used one ends, which would race with the second test.
    with suppress(BrokenWorkerProcess):
        await to_process.run_sync(os._exit, 0)
    app.state.context = replace(original_context, executor=executor)
    yield executor
    app.state.context = original_context


def has_exited(pid):
    with suppress(psutil.NoSuchProcess):
        return psutil.Process(pid).status() == psutil.STATUS_ZOMBIE
    return True


async def test_audit_file_has_the_records_of_the_vehicle(session, agent, manager_client):
    vehicle = await create_vehicle(session, stage=Stage.COLLECTED, agent=agent)
    await post_hold(manager_client, vehicle)
    await post_payment(manager_client, vehicle, 50_000)

    response = await manager_client.post(f"/vehicles/{vehicle.id}/audit-file")

    pages = PdfReader(decode_file(response)).pages
    text = " ".join(page.extract_text() for page in pages)
    assert all(part in text for part in ("45 Station Road", "1. Collected", "Open loan", "₹500"))


async def test_lead_export_lists_the_lead(session, manager_client):
    response = await post_lead_export(manager_client, [await create_lead(session)])

    assert load_workbook(decode_file(response)).active["A2"].value == "Ramesh Gupta"


async def test_register_lists_the_vehicle(session, manager_client):
    await create_vehicle(session, registration_number="DL3CAB4821")
    query = {"dateField": "order_created", "startDate": "2026-01-01", "endDate": "2026-12-31"}

    response = await manager_client.post("/vehicle-register", json=query)

    sheet = load_workbook(decode_file(response)).active
    assert sheet.cell(sheet.max_row, 1).value == "DL3CAB4821"


async def test_report_is_exported(manager_client):
    dates = {"startDate": "2026-01-01", "endDate": "2026-01-31"}
    report = {"name": "January", "metrics": ["leads_added"], "groupBy": "source", **dates}

    response = await manager_client.post("/reports/export", json=report)

    sheet = load_workbook(decode_file(response)).active
    assert sheet["B1"].value == "January"


async def test_mass_flow_is_exported(manager_client):
    response = await manager_client.post("/materials/export", json=QUARTER)

    assert load_workbook(decode_file(response))["Mass flow"]["A1"].value == "Mass-flow worksheet"


async def test_pdf_is_stored(session, manager_client):
    vehicle = await create_vehicle(session, stage=Stage.COLLECTED)

    response = await upload_media(manager_client, vehicle, build_pdf(), category="certificate")

    assert response.json()["kind"] == "pdf"


async def test_workbook_is_imported(manager_client, telecaller):
    response = await post_import(manager_client, build_xlsx([HEADER, ROW]), telecaller)

    assert response.json()["importedCount"] == 1


@pytest.mark.parametrize(("build_content", "expected_kind"), [(build_image, "photo"), (build_video, "video")])
async def test_upload_is_stored(session, manager_client, build_content, expected_kind):
    response = await upload_media(manager_client, await create_vehicle(session), build_content())

    assert response.json()["kind"] == expected_kind


async def test_cover_is_served(session, manager_client):
    upload_response = await upload_media(manager_client, await create_vehicle(session), build_image())

    response = await manager_client.get(f"/media/{upload_response.json()['id']}/cover")

    assert response.headers["Content-Type"] == "image/jpeg"


async def test_rejected_upload_leaves_no_partial_file(session, settings, manager_client):
    response = await upload_media(manager_client, await create_vehicle(session), b"plain text")

    assert get_error(response) == (422, "unsupported_media")
    assert list(settings.media_directory.rglob("*.partial")) == []


async def test_input_error_keeps_its_details(manager_client):
    response = await post_preview(manager_client, b'Name,Phone\n"Ramesh,9876543210\n')

    assert get_error(response) == (422, "import_malformed_row")
    assert response.json()["rowNumber"] == 2


async def test_unexpected_error_names_its_origin(executor):
    with pytest.raises(RuntimeError, match=r"(?s)TypeError.*in normalize_text"):
        await executor.run_function(normalize_text, None)


async def test_call_succeeds_after_a_helper_has_exited(executor):
    with pytest.raises(BrokenWorkerProcess):
        await executor.run_function(os._exit, 1)

    assert await executor.run_function(normalize_text, "Ravi") == "ravi"


@pytest.mark.skipif(sys.platform != "linux", reason="the memory limit exists only on Linux")
async def test_allocation_above_the_memory_limit_is_rejected(executor):
    with pytest.raises(InvalidInputError, match="MAX_PROCESS_MEMORY_BYTES"):
        await executor.run_function(bytes, MAX_PROCESS_MEMORY_BYTES)


async def test_largest_accepted_photo_fits_in_the_memory_limit(session, manager_client):
    content = build_image(size=(4000, 4000), image_format="WEBP")

    response = await upload_media(manager_client, await create_vehicle(session), content)

    assert response.json()["kind"] == "photo"


async def test_helper_is_killed_at_the_timeout(executor):
    # All executors share AnyIO's pool, which reuses its most recent process.
    helper_pid = await executor.run_function(os.getpid)

    with pytest.raises(BrokenWorkerProcess, match="timeout_seconds"):
        await ProcessExecutor(timeout_seconds=1).run_function(signal.pause)

    await wait_until(lambda: has_exited(helper_pid))


async def test_call_does_not_wait_for_bulk_jobs(executor):
    async with create_task_group() as task_group:
        for _ in range(MAX_PROCESS_COUNT):
            task_group.start_soon(executor.run_bulk_job, signal.pause)
        await wait_all_tasks_blocked()

        with fail_after(60):
            result = await executor.run_function(normalize_text, "Ravi")
        task_group.cancel_scope.cancel()

    assert result == "ravi"


async def test_helper_exits_when_its_worker_is_killed():
    worker = await run_process([sys.executable, "-c", KILLED_WORKER_SCRIPT], check=False)

    await wait_until(lambda: has_exited(int(worker.stdout)))


async def test_worker_imports_no_library_of_the_helpers():
    worker = await run_process([sys.executable, "-c", "import sys, scrapline.main; print(*sys.modules)"])

    assert {"av", "bs4", "fpdf", "PIL", "pypdfium2", "python_calamine", "xlsxwriter"} & set(
        worker.stdout.decode().split()
    ) == set()
