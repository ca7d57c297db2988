"""The types in which `stages.py` defines each stage."""

from enum import StrEnum, auto
from functools import cached_property

from pydantic import ConfigDict, Field

from scrapline.core.schemas import ApiModel
from scrapline.media.schemas import MediaLimits
from scrapline.models import MediaCategory, Role, Stage


class StageField(StrEnum):
    """A typed value of a stage record. The member's value is its JSON name."""

    WEIGHT_KG = "weightKg"
    YARD_POSITION = "yardPosition"
    CHASSIS_NO = "chassisNo"
    ENGINE_NO = "engineNo"
    CUTOUT_LOCATION = "cutoutLocation"
    CERTIFICATE_NO = "certificateNo"
    SCRAPPING_CERTIFICATE_NO = "scrappingCertificateNo"
    REFERENCE_NUMBER = "referenceNumber"

    @cached_property
    def attribute_name(self) -> str:
        return self.name.lower()


class ChecklistItem(StrEnum):
    # Depollution
    FUEL = auto()
    OIL = auto()
    COOLANT = auto()
    BATTERY = auto()
    TYRES = auto()
    REFRIGERANT = auto()
    GAS_CYLINDER = auto()
    AIRBAGS = auto()

    # Dismantling
    BODY_STEEL = auto()
    ENGINE_AND_GEARBOX = auto()
    NON_FERROUS_METALS = auto()
    CATALYTIC_CONVERTER = auto()
    ELECTRICALS = auto()
    PLASTICS_AND_RUBBER = auto()
    GLASS = auto()


class ChecklistAnswer(StrEnum):
    REMOVED = auto()
    NOT_APPLICABLE = auto()
    RECYCLED = auto()


class MediaRequirement(ApiModel):
    category: MediaCategory
    min_photo_count: int


class FieldRequirement(ApiModel):
    field: StageField
    required: bool


class ChecklistRequirement(ApiModel):
    """Every required item needs an answer. Without required items, at least one optional item does."""

    answers: list[ChecklistAnswer]
    required_items: list[ChecklistItem]
    optional_items: list[ChecklistItem]


class StageDefinition(ApiModel):
    # Factories keep the defaults out of OpenAPI, where they would make the generated fields optional.
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)

    stage: Stage
    roles: list[Role]
    media: list[MediaRequirement] = Field(default_factory=list)
    fields: list[FieldRequirement] = Field(default_factory=list)
    checklist: ChecklistRequirement | None = Field(default_factory=lambda: None)
    requires_location: bool = Field(default_factory=lambda: False)


class StageCatalog(ApiModel):
    stages: list[StageDefinition]
    media_limits: MediaLimits
