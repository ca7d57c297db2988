import { v4 as generateUuid } from 'uuid';

import { JUNE } from './reports';
import { buildProfile } from './users';
import type {
  MaterialEntryDetail,
  MaterialSummary,
  StockFlow,
  UserPermissions,
  UserProfile,
} from '../../../src/services/generated/api';
import { zMaterial } from '../../../src/services/generated/zod.gen';

const NO_FLOW: StockFlow = {
  openingGrams: 0,
  recoveredGrams: 0,
  adjustedGrams: 0,
  sentGrams: 0,
  closingGrams: 0,
};

export function buildMaterialsUser(permissions: Partial<UserPermissions> = {}): UserProfile {
  const profile = buildProfile({ role: 'yard' });
  return {
    ...profile,
    permissions: { ...profile.permissions, canViewMaterials: true, canRecordMaterials: true, ...permissions },
  };
}

/** Returns a summary in which only steel has figures. */
export function buildMaterialSummary(
  steel: Partial<StockFlow> = {},
  overrides: Partial<MaterialSummary> = {},
): MaterialSummary {
  const totals = { ...NO_FLOW, recoveredGrams: 960_000, closingGrams: 960_000, ...steel };
  return {
    range: JUNE,
    vehicleCount: 2,
    inputWeightKg: 1000,
    categories: [{ category: 'car', vehicleCount: 2, inputWeightKg: 1000 }],
    materials: zMaterial.options.map(material =>
      material === 'steel'
        ? { ...totals, material, group: 'steel' }
        : { ...NO_FLOW, material, group: 'other' },
    ),
    totals,
    unaccountedGrams: 40_000,
    overdrawnMaterials: [],
    ...overrides,
  };
}

export function buildMaterialEntry(overrides: Partial<MaterialEntryDetail> = {}): MaterialEntryDetail {
  return {
    id: generateUuid(),
    kind: 'shipment',
    weights: [{ material: 'steel', weightGrams: 500_000, changeGrams: -500_000 }],
    changeGrams: -500_000,
    vehicleId: null,
    registrationNumber: null,
    recyclerName: 'Bharat Steel',
    recyclerAuthorizationNo: 'HSPCB/1048',
    slipMediaId: null,
    note: '',
    recorderName: 'Suresh Pal',
    occurredAt: new Date().toISOString(),
    receivedAt: new Date().toISOString(),
    voiderName: null,
    voidedAt: null,
    voidReason: null,
    canVoid: true,
    ...overrides,
  };
}
