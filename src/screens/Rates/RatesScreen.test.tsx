import { screen } from '@testing-library/react-native';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { buildRate } from '../../../dev/jest/factories/pricing';
import { buildProfile } from '../../../dev/jest/factories/users';
import { renderApp } from '../../../dev/jest/renderApp';
import { fillField, pressButton } from '../../../dev/jest/userActions';

function createBackend() {
  const backend = new FakeBackend().setResponse('GET /rates', []).setHandler('PUT /rates/car', ({ body }) => {
    backend.setResponse('GET /rates', [buildRate(body)]);
    return { status: 204, body: '' };
  });
  return backend;
}

async function saveCarRate(text, backend = createBackend()) {
  const permissions = { ...buildProfile().permissions, canImportLeads: true, canManageSales: true };
  await renderApp({ path: 'more', backend, profile: buildProfile({ permissions }) });
  await pressButton(/Rates per kg/);
  await pressButton(/Car/);
  await fillField('Rate (₹ per kg)', text);
  await pressButton('Save rate');
}

test('lists a saved rate', async () => {
  await saveCarRate('25.50');

  expect(await screen.findByText('₹25.50')).toBeOnTheScreen();
});

test.each(['0', '25,000'])('rejects a rate of %s', async text => {
  await saveCarRate(text);

  expect(await screen.findByText('Enter a rate above ₹0 and up to ₹1,000')).toBeOnTheScreen();
});

test('marks a rate that the server rejects', async () => {
  const backend = createBackend().setError('PUT /rates/car', 422, {
    code: 'validation_failed',
    invalidFields: ['paisePerKg'],
    fieldCauses: { paisePerKg: 'too_large' },
  });

  await saveCarRate('900', backend);

  expect(await screen.findByText('This is too large')).toBeOnTheScreen();
});
