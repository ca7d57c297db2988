import { screen } from '@testing-library/react-native';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import {
  buildStageCatalog,
  buildStageDefinition,
  buildStageRecord,
} from '../../../dev/jest/factories/stages';
import { buildOrderRecord, buildVehicle } from '../../../dev/jest/factories/vehicles';
import { openVehicle } from '../../../dev/jest/openScreens';
import { fillField, pressButton, selectOption } from '../../../dev/jest/userActions';

test('a held vehicle shows the warning and offers no advance', async () => {
  await openVehicle(buildVehicle({ holdReason: 'Open loan', allowedStages: ['received_at_yard'] }));

  expect(screen.getByText('Do not dismantle')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Advance stage|Release hold/ })).not.toBeOnTheScreen();
});

test('a release names the hold that the user saw', async () => {
  const { id: holdId } = buildOrderRecord();
  const { backend, vehicle } = await openVehicle(
    buildVehicle({ holdReason: 'Open loan', activeHoldId: holdId, canRelease: true }),
  );
  backend.setResponse(`POST /vehicles/${vehicle.id}/release`, vehicle);

  await pressButton('Release hold');
  await selectOption('Held by mistake');
  await pressButton('Release');

  await screen.findByText('Hold released');
  expect(backend.getRequests(`POST /vehicles/${vehicle.id}/release`)).toMatchObject([
    { body: { holdId, reason: 'Held by mistake' } },
  ]);
});

test('the cancellation sheet warns of the amount already paid', async () => {
  await openVehicle(
    buildVehicle({ canCancel: true, balance: { paidPaise: 500_000, duePaise: 0, isUnpaid: false } }),
  );

  await pressButton('More actions');
  await pressButton('Cancel order');

  expect(await screen.findByText(/₹5,000 has been paid/)).toBeOnTheScreen();
});

test('a vehicle without a balance or a price shows no money', async () => {
  await openVehicle(buildVehicle({ balance: null, agreedPricePaise: null }));

  expect(screen.queryByText(/₹|price|paid/i)).not.toBeOnTheScreen();
});

test('punctuation is not a certificate number', async () => {
  await openVehicle(buildVehicle({ canRecordCertificate: true }));

  await pressButton(/Certificate of Deposit/);
  await fillField('Certificate of Deposit number', '-');
  await pressButton('Save number');

  expect(await screen.findByText('Enter the certificate number')).toBeOnTheScreen();
});

test('an early certificate number prefills the checklist', async () => {
  const definition = buildStageDefinition('certificate_issued', {
    fields: [{ field: 'certificateNo', required: true }],
  });
  await openVehicle(
    buildVehicle({ stage: 'dismantled', allowedStages: ['certificate_issued'], certificateNo: 'COD/17' }),
    new FakeBackend().setResponse('GET /stages', buildStageCatalog([definition])),
  );

  await pressButton('Advance stage');

  expect(await screen.findByLabelText('Certificate of Deposit number')).toHaveDisplayValue('COD/17');
});

test('replaces the hold that a lost response had saved', async () => {
  const { backend, vehicle } = await openVehicle(buildVehicle({ canHold: true }));
  const route = `POST /vehicles/${vehicle.id}/hold`;
  await pressButton('More actions');
  await pressButton('Put on hold');
  await fillField('Reason', 'Open loan');
  await pressButton('Hold vehicle');
  const [{ id }] = backend.getBodies(route);
  backend
    .setError(route, 409, { code: 'id_conflict' })
    .setResponse(`GET /vehicles/${vehicle.id}`, { ...vehicle, holdReason: 'Open loan', activeHoldId: id });
  await fillField('Reason', 'Police inquiry');
  await pressButton('Hold vehicle');
  await screen.findByText(/^Open loan\sSave again/);

  await pressButton('Hold vehicle');

  expect(backend.getBodies(route).at(-1)).toMatchObject({ reason: 'Police inquiry', replacedHoldId: id });
});

test('compliance strikes out added evidence with a reason', async () => {
  const addition = { ...buildStageRecord('collected'), strike: null };
  const { backend, vehicle, user } = await openVehicle(
    buildVehicle({ canStrikeEvidence: true, evidenceAdditions: [addition] }),
  );
  const route = `POST /vehicles/${vehicle.id}/evidence/${addition.id}/strike`;
  backend.setResponse(route, vehicle);
  await pressButton('Strike out');

  await fillField('Reason', 'Another car');
  await user.press(screen.getAllByRole('button', { name: 'Strike out' }).at(-1));

  await screen.findByText('Evidence struck out');
  expect(backend.getBodies(route)).toMatchObject([{ reason: 'Another car' }]);
});
