"""Applies random writes to one vehicle through the API, and tracks the values that must result."""

from scrapline.models import Role, Stage
from scrapline.vehicles.stages import NEXT_STAGES, PREVIOUS_STAGES, STAGE_DEFINITIONS
from tests.factories.stages import build_correction, build_rollback, create_stage_move
from tests.factories.writes import build_write
from tests.responses import get_error

STAGE_FIELDS = {
    Stage.RECEIVED_AT_YARD: "weightKg",
    Stage.DOCUMENTS_VERIFIED: "chassisNo",
    Stage.CERTIFICATE_ISSUED: "certificateNo",
}


class VehicleSimulation:
    def __init__(self, session, vehicle, clients, random):
        self.session, self.vehicle, self.clients, self.random = session, vehicle, clients, random
        self.stage = vehicle.stage
        self.is_held = False
        self.deposit_certificate_no = None
        self.stage_values = {}
        self.identity = {"customerName": vehicle.lead.customer_name, "registrationNumber": "AB12CD3456"}
        self.accepted_requests = []

    def get_expected_values(self):
        values = {"weightKg": None, "chassisNo": None, "certificateNo": self.deposit_certificate_no}
        return values | self.stage_values | self.identity | {"stage": self.stage, "isHeld": self.is_held}

    def generate_value(self, field_name):
        number = self.random.randrange(100, 1000)
        return number if field_name == "weightKg" else f"V{number}"

    async def send_write(self, role, method, path, body):
        """Return whether the server accepted the write."""
        request = (self.clients[role], method, f"/vehicles/{self.vehicle.id}/{path}", body)
        response = await self.clients[role].request(method, request[2], json=body)
        assert response.status_code in (200, 409), response.text
        if response.is_success:
            self.accepted_requests.append(request)
        return response.is_success

    async def advance_stage(self):
        if self.stage == Stage.CLOSED:
            return
        next_stage = NEXT_STAGES[self.stage]
        values = {
            name: self.generate_value(name) for stage, name in STAGE_FIELDS.items() if stage == next_stage
        }
        await self.session.refresh(self.vehicle, ["stage"])
        stage_move = await create_stage_move(self.session, self.vehicle, **values)
        role = next(role for role in STAGE_DEFINITIONS[next_stage].roles if role in self.clients)
        assert await self.send_write(role, "POST", "stage", stage_move) is not self.is_held
        if not self.is_held:
            self.stage = next_stage
            self.stage_values |= values

    async def roll_back_stage(self):
        if await self.send_write(Role.MANAGER, "POST", "rollback", build_rollback(expected_stage=self.stage)):
            self.stage_values.pop(STAGE_FIELDS.get(self.stage), None)
            self.stage = PREVIOUS_STAGES[self.stage]

    async def correct_stage(self):
        stage, field_name = self.random.choice(list(STAGE_FIELDS.items()))
        values = {field_name: self.generate_value(field_name)}
        role = Role.MANAGER if stage == Stage.RECEIVED_AT_YARD else Role.COMPLIANCE
        is_reached = field_name in self.stage_values
        assert (
            await self.send_write(role, "POST", "corrections", build_correction(stage=stage, **values))
            is is_reached
        )
        if is_reached:
            self.stage_values |= values

    async def record_deposit_certificate(self):
        certificate_no = self.generate_value("certificateNo")
        if await self.send_write(
            Role.COMPLIANCE, "PUT", "deposit-certificate", build_write(certificateNo=certificate_no)
        ):
            self.deposit_certificate_no = certificate_no

    async def toggle_hold(self):
        detail = (await self.clients[Role.MANAGER].get(f"/vehicles/{self.vehicle.id}")).json()
        path, fields = ("release", {"holdId": detail["activeHoldId"]}) if self.is_held else ("hold", {})
        if await self.send_write(Role.MANAGER, "POST", path, build_write(reason="Loan", **fields)):
            self.is_held = not self.is_held

    def generate_identity_change(self):
        field_name = self.random.choice(list(self.identity))
        return {field_name: f"{self.generate_value(field_name)}X{len(self.accepted_requests)}"}

    async def edit_lead(self):
        change = self.generate_identity_change()
        response = await self.clients[Role.MANAGER].patch(f"/leads/{self.vehicle.lead_id}", json=change)
        assert response.is_success is (self.stage == Stage.PICKUP_SCHEDULED)
        if response.is_success:
            self.identity |= change

    async def correct_identity(self):
        change = self.generate_identity_change()
        if await self.send_write(
            Role.COMPLIANCE, "POST", "identity-corrections", build_write(reason="RC", **change)
        ):
            self.identity |= change

    async def retry_write(self):
        if self.accepted_requests:
            client, method, url, body = self.random.choice(self.accepted_requests)
            (await client.request(method, url, json=body)).raise_for_status()

    async def retry_with_other_content(self):
        if self.accepted_requests:
            client, method, url, body = self.random.choice(self.accepted_requests)
            field_name = next((name for name in ("reason", "certificateNo") if name in body), "note")
            response = await client.request(method, url, json=body | {field_name: "Changed 1"})
            assert get_error(response) == (409, "id_conflict")

    async def apply_random_write(self):
        weights_by_write = {
            self.advance_stage: 9,
            self.roll_back_stage: 2,
            self.correct_stage: 2,
            self.record_deposit_certificate: 2,
            self.toggle_hold: 6 if self.is_held else 1,
            self.edit_lead: 1,
            self.correct_identity: 1,
            self.retry_write: 3,
            self.retry_with_other_content: 1,
        }
        [apply_write] = self.random.choices(list(weights_by_write), list(weights_by_write.values()))
        await apply_write()
