"""The one definition of each stage's roles and requirements. The app renders its checklists from it."""

from itertools import pairwise

from scrapline.media.limits import MAX_FILE_BYTES, MAX_PDF_BYTES, MAX_PHOTO_EDGE_PIXELS, MAX_VIDEO_SECONDS
from scrapline.media.schemas import MediaLimits
from scrapline.models import MediaCategory, Role, Stage
from scrapline.vehicles.stage_schemas import (
    ChecklistAnswer,
    ChecklistItem,
    ChecklistRequirement,
    FieldRequirement,
    MediaRequirement,
    StageCatalog,
    StageDefinition,
    StageField,
)

OPTIONAL_MEDIA = MediaRequirement(category=MediaCategory.OTHER, min_photo_count=0)
CHASSIS_PHOTO = MediaRequirement(category=MediaCategory.CHASSIS_NUMBER, min_photo_count=0)

STAGE_CATALOG = StageCatalog(
    media_limits=MediaLimits(
        max_file_bytes=MAX_FILE_BYTES,
        max_pdf_bytes=MAX_PDF_BYTES,
        max_video_seconds=MAX_VIDEO_SECONDS,
        max_photo_edge_pixels=MAX_PHOTO_EDGE_PIXELS,
    ),
    stages=[
        StageDefinition(stage=Stage.PICKUP_SCHEDULED, roles=[]),
        StageDefinition(
            stage=Stage.COLLECTED,
            roles=[Role.AGENT, Role.MANAGER],
            media=[
                MediaRequirement(category=MediaCategory.VEHICLE, min_photo_count=4),
                MediaRequirement(category=MediaCategory.REGISTRATION_DOCUMENT, min_photo_count=1),
                MediaRequirement(category=MediaCategory.OWNER_ID, min_photo_count=0),
                CHASSIS_PHOTO,
            ],
            requires_location=True,
        ),
        StageDefinition(
            stage=Stage.RECEIVED_AT_YARD,
            roles=[Role.YARD, Role.MANAGER],
            fields=[
                FieldRequirement(field=StageField.WEIGHT_KG, required=True),
                FieldRequirement(field=StageField.YARD_POSITION, required=False),
            ],
            media=[OPTIONAL_MEDIA],
        ),
        StageDefinition(
            stage=Stage.DOCUMENTS_VERIFIED,
            roles=[Role.COMPLIANCE],
            fields=[
                FieldRequirement(field=StageField.CHASSIS_NO, required=False),
                FieldRequirement(field=StageField.ENGINE_NO, required=False),
            ],
            media=[
                MediaRequirement(category=MediaCategory.OWNER_ID, min_photo_count=1),
                MediaRequirement(category=MediaCategory.OWNERSHIP_PROOF, min_photo_count=1),
                CHASSIS_PHOTO,
            ],
        ),
        StageDefinition(
            stage=Stage.DEPOLLUTED,
            roles=[Role.YARD],
            checklist=ChecklistRequirement(
                answers=[ChecklistAnswer.REMOVED, ChecklistAnswer.NOT_APPLICABLE],
                required_items=[
                    ChecklistItem.FUEL,
                    ChecklistItem.OIL,
                    ChecklistItem.COOLANT,
                    ChecklistItem.BATTERY,
                    ChecklistItem.TYRES,
                    ChecklistItem.REFRIGERANT,
                ],
                optional_items=[ChecklistItem.GAS_CYLINDER, ChecklistItem.AIRBAGS],
            ),
            media=[MediaRequirement(category=MediaCategory.DEPOLLUTION, min_photo_count=1)],
        ),
        StageDefinition(
            stage=Stage.DISMANTLED,
            roles=[Role.YARD],
            checklist=ChecklistRequirement(
                answers=[ChecklistAnswer.RECYCLED],
                required_items=[],
                optional_items=[
                    ChecklistItem.BODY_STEEL,
                    ChecklistItem.ENGINE_AND_GEARBOX,
                    ChecklistItem.NON_FERROUS_METALS,
                    ChecklistItem.CATALYTIC_CONVERTER,
                    ChecklistItem.ELECTRICALS,
                    ChecklistItem.PLASTICS_AND_RUBBER,
                    ChecklistItem.GLASS,
                ],
            ),
            fields=[FieldRequirement(field=StageField.CUTOUT_LOCATION, required=False)],
            media=[
                MediaRequirement(category=MediaCategory.DISMANTLING, min_photo_count=1),
                MediaRequirement(category=MediaCategory.CHASSIS_CUTOUT, min_photo_count=0),
            ],
        ),
        StageDefinition(
            stage=Stage.CERTIFICATE_ISSUED,
            roles=[Role.COMPLIANCE],
            fields=[
                FieldRequirement(field=StageField.CERTIFICATE_NO, required=True),
                FieldRequirement(field=StageField.SCRAPPING_CERTIFICATE_NO, required=False),
            ],
        ),
        StageDefinition(
            stage=Stage.REGISTRATION_CANCELLED,
            roles=[Role.COMPLIANCE],
            fields=[FieldRequirement(field=StageField.REFERENCE_NUMBER, required=True)],
        ),
        StageDefinition(stage=Stage.CLOSED, roles=[Role.COMPLIANCE, Role.MANAGER]),
    ],
)

STAGE_DEFINITIONS = {definition.stage: definition for definition in STAGE_CATALOG.stages}
NEXT_STAGES = dict(pairwise(Stage))
PREVIOUS_STAGES = {next_stage: stage for stage, next_stage in NEXT_STAGES.items()}
STAGE_INDEXES = {stage: index for index, stage in enumerate(Stage)}


def is_before_stage(stage: Stage, other_stage: Stage) -> bool:
    return STAGE_INDEXES[stage] < STAGE_INDEXES[other_stage]
