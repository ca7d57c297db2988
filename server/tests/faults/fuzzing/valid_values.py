"""Seeds rows, and lists the field values with which each operation succeeds on them."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from pydantic_core import to_jsonable_python

from scrapline.core.pagination import encode_cursor
from scrapline.models import Department, Pickup, Role, Stage
from tests.factories.accounts import issue_code
from tests.factories.interactions import create_interaction
from tests.factories.leads import create_lead
from tests.factories.materials import build_entry, create_entry
from tests.factories.media import upload_media
from tests.factories.media_files import build_image
from tests.factories.notifications import create_notification
from tests.factories.orders import post_hold, post_payment, put_price
from tests.factories.persistence import load_entity, save_entity
from tests.factories.pickups import build_location
from tests.factories.reports import build_named_report, build_saved_report_create
from tests.factories.stages import post_evidence
from tests.factories.tasks import create_task, post_comment
from tests.factories.users import DEFAULT_PASSWORD, create_user
from tests.factories.vehicle_files import add_certificate_copy
from tests.factories.vehicles import create_vehicle
from tests.times import NOW

ADDITION_ID, COMMENT_ID, MEDIA_ID, PAYMENT_ID, REPORT_ID, UNUSED_ID = (
    str(UUID(int=index, version=4)) for index in range(6)
)


@dataclass(frozen=True)
class ValidValues:
    by_field_name: dict
    overrides_by_operation_id: dict

    def get_values(self, operation_id):
        return self.by_field_name | self.overrides_by_operation_id.get(operation_id, {})


async def seed_valid_values(session, users, clients, refresh_token):
    """A field that any value of its schema satisfies needs no entry."""
    manager, agent, client = users[Role.MANAGER], users[Role.AGENT], clients[Role.MANAGER]
    other_agent = await create_user(session, role=Role.AGENT)
    department = await save_entity(session, Department(name="Yard"))
    lead = await create_lead(session, owner=manager, registration_number="DL1CAA1111")
    erased_lead = await create_lead(session)
    await clients[Role.ADMIN].post(f"/customers/{erased_lead.customer_id}/erase")
    interaction = await create_interaction(session, lead)
    task = await create_task(session, assignee=manager)
    notification = await create_notification(session, manager)
    vehicle = await create_vehicle(session, stage=Stage.COLLECTED, agent=agent)
    booked_vehicle = await create_vehicle(session, agent=agent)
    unbooked_vehicle = await create_vehicle(session)
    held_vehicle = await create_vehicle(
        session, stage=Stage.DOCUMENTS_VERIFIED, registration_number="HR26AK7310"
    )
    verified_vehicle = await create_vehicle(session, stage=Stage.DOCUMENTS_VERIFIED)
    await create_vehicle(session, stage=Stage.CLOSED)
    pickup = await load_entity(session, Pickup, vehicle_id=booked_vehicle.id)
    await upload_media(client, vehicle, build_image(), id=MEDIA_ID)
    await post_evidence(client, vehicle, [MEDIA_ID], id=ADDITION_ID)
    await put_price(client, vehicle, 2_000_000)
    await post_payment(client, vehicle, 100, id=PAYMENT_ID)
    await post_comment(client, task, f"@{agent.name} see this", id=COMMENT_ID)
    await client.post("/saved-reports", json=build_saved_report_create(id=REPORT_ID))

    await add_certificate_copy(client, vehicle)

    by_field_name = build_named_report() | {
        "certificate_kind": "deposit",
        "entry_id": await create_entry(client),
        "missing_record": "chassis_number",
        "addition_id": ADDITION_ID,
        "comment_id": COMMENT_ID,
        "customer_id": lead.customer_id,
        "department_id": department.id,
        "interaction_id": interaction.id,
        "lead_id": lead.id,
        "media_id": MEDIA_ID,
        "payment_id": PAYMENT_ID,
        "pickup_id": pickup.id,
        "report_id": REPORT_ID,
        "task_id": task.id,
        "user_id": agent.id,
        "vehicle_id": vehicle.id,
        "agentId": other_agent.id,
        "agreedPricePaise": 3_000_000,
        "assigneeId": agent.id,
        "category": "vehicle",
        "code": await issue_code(clients[Role.ADMIN], other_agent.id),
        "commentIds": [COMMENT_ID],
        "currentPassword": DEFAULT_PASSWORD,
        "cursor": encode_cursor(NOW + timedelta(days=1), lead.id),
        "date": "2026-06-16",
        "departmentId": department.id,
        "dueAt": "2026-06-16T10:00:00Z",
        "email": "ravi@example.com",
        "holdId": (await post_hold(client, held_vehicle)).json()["activeHoldId"],
        "id": UNUSED_ID,
        "leadIds": [lead.id],
        "localityId": pickup.locality_id,
        "location": build_location(),
        "matches": [{"field": "customer_name", "columnIndex": 0}, {"field": "phone", "columnIndex": 1}],
        "mentions": [agent.id],
        "newPassword": DEFAULT_PASSWORD,
        "notificationId": notification.id,
        "notificationIds": [notification.id],
        "ownerId": manager.id,
        "ownerIds": [users[Role.TELECALLER].id],
        "paidOn": "2026-06-14",
        "password": DEFAULT_PASSWORD,
        "phone": "9876543210",
        "pickupAgentId": other_agent.id,
        "refreshToken": refresh_token,
        "replacedHoldId": None,
        "secondPhone": "9811122233",
        "successorId": manager.id,
        "vehicleId": unbooked_vehicle.id,
    }
    callback = {"type": "call", "outcome": "callback", "callbackAt": "2026-06-16T10:00:00Z"}
    overrides_by_operation_id = {
        "add_evidence": {"mediaIds": [MEDIA_ID], "stage": "collected"},
        "advance_stage": {"expectedStage": "collected", "weightKg": 740, "location": None, "handover": None},
        "arrange_drop_off": {"vehicle_id": unbooked_vehicle.id},
        "cancel_order": {"vehicle_id": booked_vehicle.id},
        "correct_stage": {"vehicle_id": verified_vehicle.id, "stage": "documents_verified"},
        "create_lead": {"category": "car"},
        "create_task": {"relatedType": "lead", "relatedId": lead.id},
        "create_material_entry": build_entry(vehicleId=verified_vehicle.id, date="2026-06-15", id=UNUSED_ID),
        "fill_missing_record": {"vehicle_id": verified_vehicle.id, "number": "MA3EAA61"},
        "set_waiver": {"vehicle_id": verified_vehicle.id, "isWaived": True},
        "get_lead_erasure": {"lead_id": erased_lead.id},
        "log_in": {"email": agent.email},
        "log_interaction": callback,
        "record_deposit_certificate": {"vehicle_id": verified_vehicle.id, "certificateNo": "COD-1"},
        "release_hold": {"vehicle_id": held_vehicle.id},
        "roll_back_stage": {"expectedStage": "collected"},
        "set_yard_position": {"vehicle_id": verified_vehicle.id},
        "update_interaction": callback,
        "update_lead": {"category": "car"},
    }
    return ValidValues(to_jsonable_python(by_field_name), to_jsonable_python(overrides_by_operation_id))
