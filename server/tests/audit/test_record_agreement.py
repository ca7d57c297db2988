from random import Random

import pytest
from openpyxl import load_workbook

from scrapline.audit.formatting import format_registration, format_term
from scrapline.models import Role
from tests.audit.vehicle_simulation import VehicleSimulation
from tests.factories.reports import JUNE
from tests.factories.vehicles import create_vehicle
from tests.responses import decode_file

ROUND_COUNT = 4
WRITES_PER_ROUND = 10


def format_expected_status(values):
    stage_name = format_term(values["stage"])
    return f"On hold ({stage_name})" if values["isHeld"] else stage_name


async def read_vehicle_values(client, vehicle):
    detail = (await client.get(f"/vehicles/{vehicle.id}")).json()
    weights = [
        entry["values"]["weightKg"] for entry in detail["evidence"] if entry["stage"] == "received_at_yard"
    ]
    return {
        "weightKg": weights[0] if weights else None,
        "isHeld": detail["holdReason"] is not None,
        **{name: detail[name] for name in ("stage", "chassisNo", "certificateNo")},
        **{name: detail["subject"][name] for name in ("customerName", "registrationNumber")},
    }


async def assert_register_row(client, values):
    response = await client.post("/vehicle-register", json=JUNE | {"dateField": "order_created"})
    headings, cells = load_workbook(decode_file(response)).active.iter_rows(min_row=6, values_only=True)
    expected_cells = {
        "Registration": values["registrationNumber"],
        "Customer": values["customerName"],
        "Status": format_expected_status(values),
        "Weight (kg)": values["weightKg"],
        "Chassis no.": values["chassisNo"],
        "Certificate of Deposit no.": values["certificateNo"],
    }
    assert expected_cells.items() <= dict(zip(headings, cells, strict=True)).items()


def assert_audit_summary(text, values):
    summary, _, _history = text.partition(" Stages Stage ")
    expected_texts = {
        "Vehicle audit file": format_registration(values["registrationNumber"]),
        "Customer": values["customerName"],
        "Status": format_expected_status(values),
        "Weight": values["weightKg"],
        "Chassis no.": values["chassisNo"],
        "Certificate of Deposit no.": values["certificateNo"],
    }
    for label, value in expected_texts.items():
        assert f"{label} {value}" in summary if value else label not in summary, summary


@pytest.mark.parametrize("seed", range(8))
async def test_vehicle_register_and_audit_summary_agree_after_random_writes(
    session, manager_client, compliance_client, yard_client, export_text, seed
):
    vehicle = await create_vehicle(session)
    clients = {Role.MANAGER: manager_client, Role.COMPLIANCE: compliance_client, Role.YARD: yard_client}
    simulation = VehicleSimulation(session, vehicle, clients, Random(seed))

    for _ in range(ROUND_COUNT):
        for _ in range(WRITES_PER_ROUND):
            await simulation.apply_random_write()
            assert await read_vehicle_values(manager_client, vehicle) == simulation.get_expected_values()
        await assert_register_row(manager_client, simulation.get_expected_values())
        assert_audit_summary(await export_text(vehicle), simulation.get_expected_values())
