import { screen, waitFor } from '@testing-library/react-native';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { buildEvidence } from '../../../dev/jest/factories/stages';
import { buildOrderRecord, buildVehicle } from '../../../dev/jest/factories/vehicles';
import { openVehicle } from '../../../dev/jest/openScreens';
import { fillField, pressButton } from '../../../dev/jest/userActions';

const RECEIVED = { stage: 'received_at_yard', weightKg: 710, yardPosition: 'Bay 3' } as const;

test('shows the facts without expanding a stage', async () => {
  await openVehicle(
    buildVehicle({
      ...RECEIVED,
      chassisNo: 'MA3EAA61',
      certificateNo: 'COD-1',
      scrappingCertificateNo: 'CVS-9',
    }),
  );

  expect(screen.getAllByText(/^(710 kg|Bay 3|MA3EAA61|COD-1|CVS-9)$/)).toHaveLength(5);
});

test('expands an earlier stage on a tap', async () => {
  const evidence = [
    buildEvidence('collected', { note: 'Both keys' }),
    buildEvidence('received_at_yard', { note: 'No stereo' }),
  ];
  await openVehicle(buildVehicle({ ...RECEIVED, evidence }));
  expect(screen.getAllByText(/Both keys|No stereo/).map(note => note.children[0])).toEqual(['No stereo']);

  await pressButton(/^Collected/);

  expect(screen.getByText('Both keys')).toBeOnTheScreen();
});

test('shows a yard position that is queued', async () => {
  await openVehicle(buildVehicle({ ...RECEIVED, canSetYardPosition: true }));
  await pressButton(/^Yard position/);
  await fillField('Yard position', 'Bay 7');

  await pressButton('Save');

  expect(await screen.findByText('Bay 7 · Pending')).toBeOnTheScreen();
});

test('shows the price that a handover proposed', async () => {
  const record = buildOrderRecord({
    kind: 'unapplied_handover_price',
    pricePaise: 1_600_000,
    reason: 'No battery',
  });

  await openVehicle(buildVehicle({ agreedPricePaise: 1_700_000, orderRecords: [record] }));

  expect(screen.getByText('₹16,000 · No battery · Kavita Rao')).toBeOnTheScreen();
});

test('turns an unbooked order into a drop-off', async () => {
  const { backend, vehicle } = await openVehicle(
    buildVehicle({ stage: 'pickup_scheduled', canBookPickup: true }),
  );
  const dropOff = { ...vehicle, isDropOff: true };
  backend
    .setResponse(`POST /vehicles/${vehicle.id}/drop-off`, dropOff)
    .setResponse(`GET /vehicles/${vehicle.id}`, dropOff);
  await pressButton('More actions');
  await pressButton('Customer brings it');

  await pressButton('Tell the yard');

  await screen.findByText('The yard has been told');
  expect(screen.queryByText('Pickup not booked')).not.toBeOnTheScreen();
});

test('marks the vehicle’s hand-off as read', async () => {
  const vehicle = buildVehicle();
  const backend = new FakeBackend().setResponse('GET /notifications/unread', {
    unreadCount: 1,
    itemIds: [vehicle.id],
  });

  await openVehicle(vehicle, backend);

  await waitFor(() =>
    expect(backend.getBodies('POST /notifications/read')).toEqual([{ itemId: vehicle.id }]),
  );
});
