import { getFreeText, type StageWrite, toEvidenceWrite } from './writeProperties';
import { buildVehicle } from '../../../dev/jest/factories/vehicles';

test('the free text of a collection that became evidence includes its handover', () => {
  const priceReduction = { pricePaise: 1_600_000, previousPricePaise: 1_800_000, reason: 'No battery' };
  const collection: StageWrite = {
    type: 'advanceStage',
    vehicleId: buildVehicle().id,
    attachments: [],
    body: {
      expectedStage: 'pickup_scheduled',
      note: 'Flat tyres',
      handover: { handedOverBy: 'Amit Gupta', priceReduction },
    },
  };

  expect(getFreeText(toEvidenceWrite(collection))).toBe('Amit Gupta\nNo battery\nFlat tyres');
});
