"""What staff enter and attach at each stage."""

from random import Random

from dev.seed.cars import Car, generate_identifier
from dev.seed.handovers import build_handover
from dev.seed.lead_history import SeededLead
from dev.seed.locations import generate_device_location
from scrapline.models import Fuel, MediaCategory, Stage
from scrapline.vehicles.stage_schemas import ChecklistAnswer, ChecklistItem
from scrapline.vehicles.stages import STAGE_DEFINITIONS

# The first photo becomes the vehicle's cover.
PHOTO_ANGLES = ("side", "front", "rear", "other-side")
VIDEO_CAR_COLOR = "silver"
VIDEO_SHARE = 0.4
NOTE_SHARE = 0.35
STAGE_NOTES = {
    Stage.COLLECTED: ["Both keys and the original RC received.", "Two flat tyres. Winched onto the truck."],
    Stage.RECEIVED_AT_YARD: ["Windscreen is cracked.", "No spare wheel or stereo."],
    Stage.DOCUMENTS_VERIFIED: ["No pending challans.", "Chassis number is faint but matches the RC."],
    Stage.DEPOLLUTED: ["Tank was almost empty.", "Battery was leaking. Kept in the acid tray."],
    Stage.DISMANTLED: ["Chassis number plate cut out and stored.", "Shell sent for baling."],
    Stage.CERTIFICATE_ISSUED: ["Copy sent to the customer."],
    Stage.CLOSED: ["Customer confirmed the payment."],
}


def choose_samples(random: Random, stage: Stage, car: Car) -> dict[str, MediaCategory]:
    match stage:
        case Stage.COLLECTED:
            samples = {f"vehicle-{car.color}-{angle}": MediaCategory.VEHICLE for angle in PHOTO_ANGLES}
            if car.color == VIDEO_CAR_COLOR and random.random() < VIDEO_SHARE:
                samples["walkaround"] = MediaCategory.VEHICLE
            return samples | {"registration-document": MediaCategory.REGISTRATION_DOCUMENT}
        case Stage.RECEIVED_AT_YARD:
            return {"weighbridge-slip": MediaCategory.OTHER}
        case Stage.DOCUMENTS_VERIFIED:
            return {"owner-id": MediaCategory.OWNER_ID, "ownership-proof": MediaCategory.OWNERSHIP_PROOF}
        case Stage.DEPOLLUTED:
            return dict.fromkeys(["depollution-1", "depollution-2"], MediaCategory.DEPOLLUTION)
        case Stage.DISMANTLED:
            return dict.fromkeys(["dismantling-1", "dismantling-2"], MediaCategory.DISMANTLING)
        case _:
            return {}


def build_checklist(stage: Stage, car: Car) -> dict[ChecklistItem, ChecklistAnswer]:
    requirement = STAGE_DEFINITIONS[stage].checklist
    if requirement is None:
        return {}
    is_fitted = {
        ChecklistItem.GAS_CYLINDER: car.fuel in (Fuel.CNG, Fuel.LPG),
        ChecklistItem.AIRBAGS: car.year >= 2009,
        ChecklistItem.REFRIGERANT: car.year >= 2000,
        ChecklistItem.CATALYTIC_CONVERTER: car.year >= 2000,
    }
    items = requirement.required_items + requirement.optional_items
    fitted_items = [item for item in items if is_fitted.get(item, True)]
    if stage == Stage.DISMANTLED:
        return dict.fromkeys(fitted_items, ChecklistAnswer.RECYCLED)
    return {
        item: ChecklistAnswer.REMOVED if item in fitted_items else ChecklistAnswer.NOT_APPLICABLE
        for item in items
    }


def generate_stage_note(random: Random, stage: Stage) -> str:
    return random.choice(STAGE_NOTES[stage]) if stage in STAGE_NOTES and random.random() < NOTE_SHARE else ""


def generate_stage_fields(random: Random, stage: Stage, lead: SeededLead) -> dict[str, object]:
    """Return the `StageMove` fields that only `stage` takes."""
    match stage:
        case Stage.COLLECTED:
            locality = lead.customer.locality
            return {
                "location": generate_device_location(random, locality.lat, locality.lng),
                "handover": build_handover(lead),
            }
        case Stage.RECEIVED_AT_YARD:
            return {"weight_kg": lead.car.weight_kg, "yard_position": f"Bay {lead.car.year % 8 + 1}"}
        case Stage.DOCUMENTS_VERIFIED:
            chassis_pattern = "MA%???##?00######" if lead.car.year >= 2002 else "??###-######"
            return {
                "chassis_no": generate_identifier(random, chassis_pattern),
                "engine_no": generate_identifier(random, "?%??#######"),
            }
        case Stage.CERTIFICATE_ISSUED:
            return {"certificate_no": generate_identifier(random, "COD-DL-%#######")}
        case Stage.REGISTRATION_CANCELLED:
            return {"reference_number": generate_identifier(random, "RTO/RC/%######")}
        case _:
            return {}
