import { screen } from '@testing-library/react-native';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { DEVICE_LOCATION } from '../../../dev/jest/createTestPlatform';
import { buildEvidence, buildStageCatalog, buildStageDefinition } from '../../../dev/jest/factories/stages';
import { buildVehicle } from '../../../dev/jest/factories/vehicles';
import { openVehicle } from '../../../dev/jest/openScreens';
import { pressButton } from '../../../dev/jest/userActions';

test('shows the person, time and values of a stage', async () => {
  const evidence = buildEvidence('received_at_yard', { values: { weightKg: 1040 }, isCorrected: true });

  await openVehicle(buildVehicle({ stage: 'received_at_yard', evidence: [evidence] }));

  expect(screen.getByText('Today, 10:00 am · Imran Khan')).toBeOnTheScreen();
  expect(screen.getByText('1,040 kg')).toBeOnTheScreen();
  expect(screen.getByText('Corrected')).toBeOnTheScreen();
});

test('opens the location of a stage in the maps app', async () => {
  const evidence = buildEvidence('collected', { hasLocation: true, location: DEVICE_LOCATION });
  const { platform } = await openVehicle(buildVehicle({ evidence: [evidence] }));

  await pressButton('View location (within 10 m)');

  expect(platform.externalApps.openMaps).toHaveBeenCalledWith('28.63,77.12');
});

test('names the next action to a user who may take it', async () => {
  await openVehicle(buildVehicle({ stage: 'depolluted', allowedStages: ['dismantled'] }));

  expect(screen.getByText('Next: Mark as dismantled')).toBeOnTheScreen();
});

test('names the responsible role instead of an action that the user may not take', async () => {
  const catalog = buildStageCatalog([buildStageDefinition('certificate_issued', { roles: ['compliance'] })]);

  await openVehicle(
    buildVehicle({ stage: 'dismantled', allowedStages: ['dismantled'] }),
    new FakeBackend().setResponse('GET /stages', catalog),
  );

  expect(await screen.findByText('Waiting for: Compliance officer')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Advance stage' })).not.toBeOnTheScreen();
});

test('warns that the pickup is not booked', async () => {
  await openVehicle(buildVehicle({ stage: 'pickup_scheduled' }));

  expect(screen.getByText('Pickup not booked')).toBeOnTheScreen();
});
