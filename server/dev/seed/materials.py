"""Recovered weights for the dismantled vehicles, weekly shipments, two adjustments and a voided entry."""

from collections import Counter
from datetime import datetime, timedelta
from itertools import groupby
from uuid import UUID

from sqlalchemy import select

from dev.seed.context import SeedContext
from dev.seed.media import add_media_rows
from scrapline.core.schemas import GRAMS_PER_KG
from scrapline.materials.schemas import MaterialEntryCreate, MaterialEntryVoid
from scrapline.materials.service import create_material_entry, void_material_entry
from scrapline.materials.summary import HAZARDOUS_MATERIALS
from scrapline.models import ADJUSTMENT_KINDS, Material, MaterialEntryKind, MediaCategory, Role, Vehicle

# Each value is a share of a car's weight. Together they leave about 4% unaccounted for.
WEIGHT_SHARES = {
    Material.STEEL: 0.66,
    Material.ALUMINIUM: 0.055,
    Material.COPPER: 0.011,
    Material.OTHER_METALS: 0.006,
    Material.PLASTICS: 0.05,
    Material.RUBBER: 0.012,
    Material.GLASS: 0.026,
    Material.TYRES: 0.035,
    Material.REUSABLE_PARTS: 0.04,
    Material.BATTERIES: 0.013,
    Material.CATALYSTS: 0.003,
    Material.USED_OIL: 0.005,
    Material.OTHER_FLUIDS: 0.006,
    Material.REFRIGERANT: 0.0004,
    Material.ELECTRONIC_WASTE: 0.004,
    Material.LANDFILL_WASTE: 0.035,
}
# Each key is a recycler's name and authorization number.
MATERIALS_BY_RECYCLER = {
    ("Kiran Metal Works", "HSPCB/RC/2291"): [Material.ALUMINIUM, Material.COPPER, Material.OTHER_METALS],
    ("Green Loop Polymers", "DPCC/PW/0874"): [
        Material.PLASTICS,
        Material.RUBBER,
        Material.TYRES,
        Material.GLASS,
    ],
    ("Safe Earth Recyclers", "UPPCB/HW/5530"): list(HAZARDOUS_MATERIALS),
    ("Mayapuri Auto Spares", ""): [Material.REUSABLE_PARTS],
    ("City Waste Services", "DPCC/SW/0312"): [Material.LANDFILL_WASTE],
    ("Bharat Steel", "HSPCB/RC/1048"): [Material.STEEL],
}
# Each recycler collects once in this many days with a dismantling.
SHIPMENT_INTERVAL = 12
SHIPPED_SHARE = 0.85
# The latest vehicles are weighed one by one, and the earlier ones in daily batches.
SINGLE_VEHICLE_AGE = timedelta(days=5)
SCALE_STEP_GRAMS = 100
LARGE_SCALE_STEP_GRAMS = 1000
MAX_SMALL_SCALE_GRAMS = 5000


def round_to_scale(weight_grams: float) -> int:
    step_grams = SCALE_STEP_GRAMS if weight_grams < MAX_SMALL_SCALE_GRAMS else LARGE_SCALE_STEP_GRAMS
    return max(1, round(weight_grams / step_grams)) * step_grams


class StockSeeder:
    def __init__(self, context: SeedContext) -> None:
        self.context = context
        self.stock_grams = Counter[Material]()

    async def add_entry(
        self, kind: MaterialEntryKind, weights: dict[Material, int], now: datetime, **fields: object
    ) -> UUID:
        context = self.context
        entry_create = MaterialEntryCreate(
            id=context.generate_id(),
            kind=kind,
            weights=[{"material": material, "weight_grams": grams} for material, grams in weights.items()],
            **fields,
        )
        user = context.choose_user(Role.MANAGER if kind in ADJUSTMENT_KINDS else Role.YARD)
        await create_material_entry(
            context.session, entry_create, user=user, timezone=context.settings.business_timezone, now=now
        )
        return entry_create.id

    async def add_recovery(self, weight_kg: float, now: datetime, vehicle_id: UUID | None = None) -> None:
        weights = {
            material: round_to_scale(
                weight_kg * GRAMS_PER_KG * share * self.context.random.uniform(0.97, 1.02)
            )
            for material, share in WEIGHT_SHARES.items()
        }
        self.stock_grams.update(weights)
        await self.add_entry(MaterialEntryKind.RECOVERY, weights, now, vehicle_id=vehicle_id)

    async def add_shipment(self, recycler: tuple[str, str], now: datetime) -> None:
        weights = {
            material: round_to_scale(self.stock_grams[material] * SHIPPED_SHARE)
            for material in MATERIALS_BY_RECYCLER[recycler]
        }
        self.stock_grams.subtract(weights)
        [slip_media_id] = add_media_rows(
            self.context,
            {"weighbridge-slip": MediaCategory.SHIPMENT_SLIP},
            vehicle_id=None,
            user=self.context.choose_user(Role.YARD),
            now=now,
        )
        name, authorization_no = recycler
        await self.add_entry(
            MaterialEntryKind.SHIPMENT,
            weights,
            now,
            recycler_name=name,
            recycler_authorization_no=authorization_no,
            slip_media_id=slip_media_id,
        )

    async def add_count_and_voided_entry(self, now: datetime) -> None:
        self.stock_grams[Material.TYRES] -= 6 * GRAMS_PER_KG
        counted_grams = {Material.TYRES: self.stock_grams[Material.TYRES]}
        await self.add_entry(MaterialEntryKind.STOCK_COUNT, counted_grams, now, note="Monthly count")
        entry_id = await self.add_entry(MaterialEntryKind.RECOVERY, {Material.COPPER: 1_200_000}, now)
        await void_material_entry(
            self.context.session,
            entry_id=entry_id,
            entry_void=MaterialEntryVoid(id=self.context.generate_id(), reason="Wrong material"),
            user=self.context.choose_user(Role.MANAGER),
            now=now,
        )


async def seed_materials(context: SeedContext) -> None:
    seeder, timezone = StockSeeder(context), context.settings.business_timezone
    result = await context.session.execute(
        select(Vehicle.id, Vehicle.dismantled_at, Vehicle.weight_kg)
        .where(Vehicle.dismantled_at.is_not(None))
        .order_by(Vehicle.dismantled_at)
    )
    batches = [
        list(rows)
        for _day, rows in groupby(result, lambda row: row.dismantled_at.astimezone(timezone).date())
    ]

    existing_grams = {Material.STEEL: 4_200_000, Material.ALUMINIUM: 310_000, Material.TYRES: 450_000}
    seeder.stock_grams.update(existing_grams)
    await seeder.add_entry(
        MaterialEntryKind.EXISTING_STOCK,
        existing_grams,
        batches[0][0].dismantled_at,
        note="From the paper register",
    )
    for index, batch in enumerate(batches):
        now = batch[-1].dismantled_at
        if context.now - now < SINGLE_VEHICLE_AGE:
            for row in batch:
                await seeder.add_recovery(row.weight_kg, row.dismantled_at, row.id)
        else:
            await seeder.add_recovery(sum(row.weight_kg for row in batch), now)
        remaining_count = len(batches) - index
        for offset, recycler in enumerate(MATERIALS_BY_RECYCLER):
            if remaining_count % SHIPMENT_INTERVAL == 2 * offset + 1:
                await seeder.add_shipment(recycler, now)
        if remaining_count == SHIPMENT_INTERVAL // 2:
            await seeder.add_count_and_voided_entry(now)
    await context.session.flush()
