import { screen } from '@testing-library/react-native';

import { buildMedia } from '../../../dev/jest/factories/media';
import { buildStageRecord } from '../../../dev/jest/factories/stages';
import { buildOrderRecord, buildVehicle } from '../../../dev/jest/factories/vehicles';
import { openVehicle } from '../../../dev/jest/openScreens';
import { pressButton } from '../../../dev/jest/userActions';

async function openHistory(stageRecords, orderRecords = []) {
  await openVehicle(buildVehicle({ stageRecords, orderRecords }));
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

test('orders holds and releases among the stage records', async () => {
  await openHistory(
    [
      buildStageRecord('collected', { occurredAt: '2026-06-10T05:00:00Z' }),
      buildStageRecord('received_at_yard', { occurredAt: '2026-06-13T05:00:00Z' }),
    ],
    [
      buildOrderRecord({ kind: 'hold', occurredAt: '2026-06-11T05:00:00Z' }),
      buildOrderRecord({ kind: 'release', occurredAt: '2026-06-12T05:00:00Z' }),
    ],
  );

  const titles = screen.getAllByText(/^(Collected|Received at yard|Put on hold|Hold released)$/);
  expect(titles.map(title => title.props.children)).toEqual([
    'Received at yard',
    'Hold released',
    'Put on hold',
    'Collected',
  ]);
});
