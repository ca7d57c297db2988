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
  return { backend, route };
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
