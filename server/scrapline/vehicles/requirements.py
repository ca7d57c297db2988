"""Checks a stage's evidence against its definition."""

from collections.abc import Iterable
from uuid import UUID

from scrapline.core.errors import ErrorCode, InvalidInputError
from scrapline.models import Media, MediaCategory, MediaKind, Stage, Vehicle
from scrapline.vehicles.errors import RequirementsNotMetError
from scrapline.vehicles.evidence import Evidence
from scrapline.vehicles.stage_schemas import ChecklistItem, StageDefinition
from scrapline.vehicles.stages import STAGE_DEFINITIONS


def resolve_media(
    definition: StageDefinition, media_ids: list[UUID], vehicle_media: Iterable[Media]
) -> list[Media]:
    categories = [requirement.category for requirement in definition.media]
    usable_media = {media.id: media for media in vehicle_media if media.category in categories}
    for media_id in media_ids:
        if media_id not in usable_media:
            message = f"media id={media_id} is not an upload of this vehicle for stage={definition.stage}"
            raise InvalidInputError(ErrorCode.INVALID_MEDIA_REFERENCE, message)
    return [usable_media[media_id] for media_id in media_ids]


def find_unexpected_input(definition: StageDefinition, evidence: Evidence) -> list[str]:
    stage_fields = [requirement.field for requirement in definition.fields]
    unexpected_input: list[str] = [field for field in evidence.values if field not in stage_fields]

    checklist = definition.checklist
    items = checklist.required_items + checklist.optional_items if checklist else []
    answers = checklist.answers if checklist else []
    for item, answer in evidence.checklist.items():
        if item not in items or answer not in answers:
            unexpected_input.append(f"checklist.{item}={answer}")

    if evidence.advance_record.lat is not None and not definition.requires_location:
        unexpected_input.append("location")
    return unexpected_input


def count_distinct_photos(stage_media: list[Media], category: MediaCategory) -> int:
    photos = [media for media in stage_media if media.category == category and media.kind == MediaKind.PHOTO]
    return len({photo.sha256 for photo in photos})


def find_unmet_requirements(
    definition: StageDefinition, evidence: Evidence, stage_media: list[Media]
) -> list[str]:
    unmet_requirements: list[str] = []
    for media_requirement in definition.media:
        if count_distinct_photos(stage_media, media_requirement.category) < media_requirement.min_photo_count:
            unmet_requirements.append(f"media.{media_requirement.category}")
    for field_requirement in definition.fields:
        if field_requirement.required and field_requirement.field not in evidence.values:
            unmet_requirements.append(field_requirement.field)
    if checklist := definition.checklist:
        unanswered_items = [item for item in checklist.required_items if item not in evidence.checklist]
        unmet_requirements += [f"checklist.{item}" for item in unanswered_items]
        if not checklist.required_items and not evidence.checklist:
            unmet_requirements.append("checklist")
    if definition.requires_location and evidence.advance_record.lat is None:
        unmet_requirements.append("location")
    return unmet_requirements


def lacks_gas_cylinder_answer(vehicle: Vehicle, depollution: Evidence) -> bool:
    return vehicle.has_gas_cylinder and ChecklistItem.GAS_CYLINDER not in depollution.checklist


def validate_evidence(evidence: Evidence, vehicle: Vehicle) -> None:
    definition = STAGE_DEFINITIONS[evidence.advance_record.stage]
    if unexpected_input := find_unexpected_input(definition, evidence):
        message = f"stage={definition.stage} does not take {', '.join(unexpected_input)}"
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, message)
    stage_media = resolve_media(definition, evidence.media_ids, vehicle.media)
    unmet_requirements = find_unmet_requirements(definition, evidence, stage_media)
    if definition.stage == Stage.DEPOLLUTED and lacks_gas_cylinder_answer(vehicle, evidence):
        unmet_requirements.append(f"checklist.{ChecklistItem.GAS_CYLINDER}")
    if unmet_requirements:
        raise RequirementsNotMetError(definition.stage, unmet_requirements)
