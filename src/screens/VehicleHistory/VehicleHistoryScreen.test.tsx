import { screen } from '@testing-library/react-native';

import { buildMedia } from '../../../dev/jest/factories/media';
import { buildStageRecord } from '../../../dev/jest/factories/stages';
import { buildVehicle } from '../../../dev/jest/factories/vehicles';
import { openVehicle } from '../../../dev/jest/openScreens';
import { pressButton } from '../../../dev/jest/userActions';

async function openHistory(stageRecords) {
  await openVehicle(buildVehicle({ stageRecords }));
  await pressButton('More actions');
  await pressButton('Full history');
  await screen.findByText('Scrap order created');
}

test('lists the records newest first', async () => {
  await openHistory([
    buildStageRecord('collected'),
    buildStageRecord('received_at_yard'),
    buildStageRecord('collected', { kind: 'rollback' }),
  ]);

  const [newestTitle, oldestTitle] = screen.getAllByText(/Collected/);
  expect(newestTitle).toHaveTextContent('Moved back to Collected');
  expect(oldestTitle).toHaveTextContent('Collected');
});

test('shows media that a correction superseded', async () => {
  await openHistory([buildStageRecord('collected', { kind: 'correction', supersededMedia: [buildMedia()] })]);

  expect(screen.getByText('Taken out of the evidence')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Photo 1, Vehicle photos' })).toBeOnTheScreen();
});
