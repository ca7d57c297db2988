import { screen } from '@testing-library/react-native';

import { buildVehicle } from '../../../dev/jest/factories/vehicles';
import { openVehicle } from '../../../dev/jest/openScreens';
import { fillField, pressButton } from '../../../dev/jest/userActions';

async function openCorrectionForm() {
  const { backend, vehicle } = await openVehicle(buildVehicle({ canCorrectIdentity: true }));
  const route = `POST /vehicles/${vehicle.id}/identity-corrections`;
  backend.setResponse(route, vehicle);
  await pressButton('More actions');
  await pressButton('Correct vehicle details');
  return { backend, route, vehicle };
}

test('sends the changed field and the reason', async () => {
  const { backend, route } = await openCorrectionForm();

  await fillField('Seller’s name', 'Rakesh Verma');
  await fillField('Reason for the correction', 'As on the RC');
  await pressButton('Save correction');

  await screen.findByText('Correction saved');
  expect(backend.getBodies(route)).toEqual([
    { id: expect.any(String), customerName: 'Rakesh Verma', reason: 'As on the RC' },
  ]);
});

test('sends no correction that changes nothing', async () => {
  const { backend, route } = await openCorrectionForm();

  await fillField('Reason for the correction', 'As on the RC');
  await pressButton('Save correction');

  await screen.findByText('Change at least one detail first.');
  expect(backend.getRequests(route)).toEqual([]);
});

test('does not undo a colleague’s correction after an id conflict', async () => {
  const { backend, route, vehicle } = await openCorrectionForm();
  backend
    .setError(route, 409, { code: 'id_conflict' })
    .setResponse(`GET /vehicles/${vehicle.id}`, { ...vehicle, subject: { ...vehicle.subject, year: 2009 } });
  await fillField('Seller’s name', 'Rakesh Verma');
  await fillField('Reason for the correction', 'As on the RC');
  await pressButton('Save correction');
  await screen.findByText(/2009\sSave again/);

  await pressButton('Save correction');

  expect(Object.keys(backend.getBodies(route)[1])).toEqual(['customerName', 'id', 'reason']);
});
