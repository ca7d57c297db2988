from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from scrapline.core.pagination import Page, PageQuery
from scrapline.core.schemas import ApiModel, CalendarDate, Reason, RequestModel
from scrapline.idempotency import IdempotentWrite, QueueableWrite
from scrapline.models import ADJUSTMENT_KINDS, Material, MaterialEntryKind, VehicleCategory
from scrapline.reports.periods import DateRange
from scrapline.vehicles.schemas import Identifier

# The limit is 1,000 tonnes of one material.
MAX_WEIGHT_GRAMS = 1_000_000_000

Grams = Annotated[int, Field(strict=True, ge=0, le=MAX_WEIGHT_GRAMS)]


class MaterialGroup(StrEnum):
    STEEL = auto()
    OTHER = auto()
    HAZARDOUS = auto()


class MaterialWeightInput(RequestModel):
    material: Material
    weight_grams: Grams = Field(description="Only a stock count accepts 0.")


class MaterialEntryCreate(QueueableWrite):
    kind: MaterialEntryKind
    weights: list[MaterialWeightInput] = Field(min_length=1, max_length=len(Material))
    date: CalendarDate | None = Field(default=None, description="Default: the day of the action.")
    vehicle_id: UUID | None = Field(default=None, description="Only for a recovery. null is a batch.")
    recycler_name: str = Field(default="", max_length=100, description="Required for a shipment.")
    recycler_authorization_no: Identifier = ""
    slip_media_id: UUID | None = None
    note: str = Field(default="", max_length=500, description="Required for an adjustment, as its reason.")

    @model_validator(mode="after")
    def validate_weights(self) -> Self:
        if len({weight.material for weight in self.weights}) < len(self.weights):
            raise ValueError("weights must have distinct materials")
        if self.kind != MaterialEntryKind.STOCK_COUNT and any(
            not weight.weight_grams for weight in self.weights
        ):
            raise ValueError(f"weightGrams must be positive for kind={self.kind}")
        return self

    @model_validator(mode="after")
    def validate_kind_fields(self) -> Self:
        is_shipment = self.kind == MaterialEntryKind.SHIPMENT
        if self.vehicle_id and self.kind != MaterialEntryKind.RECOVERY:
            raise ValueError(f"kind={self.kind} takes no vehicleId")
        if is_shipment and not self.recycler_name:
            raise ValueError("kind=shipment requires recyclerName")
        if not is_shipment and (self.recycler_name or self.recycler_authorization_no or self.slip_media_id):
            raise ValueError(f"kind={self.kind} takes no recycler and no slipMediaId")
        if self.kind in ADJUSTMENT_KINDS and not self.note:
            raise ValueError(f"kind={self.kind} requires a reason in note")
        return self


class MaterialEntryVoid(IdempotentWrite):
    reason: Reason


class MaterialEntryQuery(PageQuery):
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None
    kind: MaterialEntryKind | None = None
    material: Material | None = None
    vehicle_id: UUID | None = None


class MaterialWeightDetail(ApiModel):
    material: Material
    weight_grams: int = Field(description="As entered.")
    change_grams: int = Field(description="The signed effect on the stock.")


class Recycler(ApiModel):
    recycler_name: str
    recycler_authorization_no: str


class MaterialEntryDetail(Recycler):
    id: UUID
    kind: MaterialEntryKind
    weights: list[MaterialWeightDetail]
    change_grams: int = Field(description="The signed effect of all weights on the stock.")
    vehicle_id: UUID | None
    registration_number: str | None
    slip_media_id: UUID | None
    note: str
    recorder_name: str
    occurred_at: datetime
    received_at: datetime
    voider_name: str | None
    voided_at: datetime | None
    void_reason: str | None
    can_void: bool


class MaterialEntryPage(Page[MaterialEntryDetail]):
    pass


class CategoryInput(ApiModel):
    category: VehicleCategory | None
    vehicle_count: int
    input_weight_kg: float


class StockFlow(ApiModel):
    """Closing stock is opening stock plus recovered plus adjusted minus sent."""

    opening_grams: int
    recovered_grams: int
    adjusted_grams: int
    sent_grams: int
    closing_grams: int


class MaterialFlow(StockFlow):
    material: Material
    group: MaterialGroup


class MaterialSummary(ApiModel):
    range: DateRange
    vehicle_count: int = Field(description="The vehicles that were dismantled in the range.")
    input_weight_kg: float = Field(description="Their weight at Received at yard, after corrections.")
    categories: list[CategoryInput]
    materials: list[MaterialFlow]
    totals: StockFlow
    unaccounted_grams: int = Field(description="Input minus recovered. Negative if more was recovered.")
    overdrawn_materials: list[Material] = Field(description="Those with a negative closing stock.")
