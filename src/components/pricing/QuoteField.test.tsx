import { screen } from '@testing-library/react-native';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { buildLead } from '../../../dev/jest/factories/leads';
import { buildRate, buildVehicleModel } from '../../../dev/jest/factories/pricing';
import { openLead } from '../../../dev/jest/openScreens';
import { fillField, pressButton } from '../../../dev/jest/userActions';

async function openQuoteSheet(leadOverrides = {}) {
  const backend = new FakeBackend()
    .setResponse('GET /rates', [buildRate()])
    .setResponse('GET /vehicle-models', [buildVehicleModel()]);
  const testContext = await openLead(
    buildLead({ make: 'Maruti Suzuki', model: 'ALTO', ...leadOverrides }),
    backend,
  );
  await pressButton('Quote a price');
  return testContext;
}

test('suggests the rate times the median weight, with the last prices paid', async () => {
  await openQuoteSheet();

  expect(await screen.findByText('₹18,000')).toBeOnTheScreen();
  expect(screen.getByText('720 kg × ₹25 per kg')).toBeOnTheScreen();
  expect(screen.getByText('Last paid: ₹17,500 · ₹18,200')).toBeOnTheScreen();
});

test('the owner saves the suggestion after 24 hours', async () => {
  const { backend, lead } = await openQuoteSheet({ canEdit: false, fillableFields: ['quoted_price_paise'] });
  backend.setResponse(`PATCH /leads/${lead.id}`, lead);

  await pressButton('Use');
  await pressButton('Save quote');

  await screen.findByText('Quote saved');
  expect(backend.getBodies(`PATCH /leads/${lead.id}`)).toEqual([{ quotedPricePaise: 1_800_000 }]);
});

test('marks a quote that the server rejects', async () => {
  const { backend, lead } = await openQuoteSheet();
  backend.setError(`PATCH /leads/${lead.id}`, 422, {
    code: 'validation_failed',
    invalidFields: ['quotedPricePaise'],
    fieldCauses: { quotedPricePaise: 'too_large' },
  });

  await pressButton('Use');
  await pressButton('Save quote');

  expect(await screen.findByText('This is too large')).toBeOnTheScreen();
});

test('a typed weight replaces the median', async () => {
  await openQuoteSheet();

  await fillField('Weight (kg)', '1,040');

  expect(await screen.findByText('₹26,000')).toBeOnTheScreen();
});

test('an invalid weight suggests no price', async () => {
  await openQuoteSheet();

  await fillField('Weight (kg)', '1.040');

  expect(await screen.findByText('Enter the weight in kg, such as 1,040')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Use' })).not.toBeOnTheScreen();
});

test.each([
  [/Choose a category/, { model: 'Nano' }],
  [/No rate is set for “Truck or bus”/, { category: 'truck_or_bus' }],
  [/no weight on record/, { category: 'car', make: 'Tata' }],
])('says %s instead of inventing a price', async (expectedText, leadOverrides) => {
  await openQuoteSheet(leadOverrides);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Use' })).not.toBeOnTheScreen();
});
