import type { RateDetail, VehicleModel } from '../../../src/services/generated/api';

export function buildRate(overrides: Partial<RateDetail> = {}): RateDetail {
  return {
    category: 'car',
    paisePerKg: 2500,
    updaterName: 'Vikram Sethi',
    updatedAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildVehicleModel(overrides: Partial<VehicleModel> = {}): VehicleModel {
  return {
    make: 'Maruti',
    model: 'Alto',
    category: 'car',
    weighedCount: 14,
    medianWeightKg: 720,
    lastPricesPaise: [1_750_000, 1_820_000],
    ...overrides,
  };
}
