import { screen, waitFor } from '@testing-library/react-native';

import { buildMedia } from '../../../dev/jest/factories/media';
import { buildEvidence, buildStageDefinition } from '../../../dev/jest/factories/stages';
import { openStageForm } from '../../../dev/jest/openScreens';
import { fillField, pressButton } from '../../../dev/jest/userActions';

const RECEIPT = buildStageDefinition('received_at_yard', { fields: [{ field: 'weightKg', required: true }] });
const CERTIFICATION = buildStageDefinition('certificate_issued', {
  fields: [{ field: 'certificateNo', required: true }],
});

async function submitWeight(text) {
  await fillField('Weight (kg)', text);
  await pressButton('Mark as received');
}

test('sends the weight as a number', async () => {
  const { backend, moveRoute } = await openStageForm(RECEIPT);

  await submitWeight('1,040 kg');

  await screen.findByText('Moved to Received at yard');
  expect(backend.getRequests(moveRoute)).toMatchObject([
    { body: { expectedStage: 'collected', weightKg: 1040 } },
  ]);
});

test.each(['0', '1040,5'])('rejects the weight %p', async text => {
  await openStageForm(RECEIPT);

  await submitWeight(text);

  expect(await screen.findByText('Enter the weight in kg, such as 1,040')).toBeOnTheScreen();
});

test.each(['', ' - '])('treats the certificate number %p as missing', async text => {
  await openStageForm(CERTIFICATION);

  await fillField('Certificate of Deposit number', text);
  await pressButton('Record certificate');

  expect(await screen.findByText('Certificate of Deposit number needed')).toBeOnTheScreen();
});

test('shows a duplicate certificate number as a field error as well as a toast', async () => {
  const { backend, moveRoute } = await openStageForm(CERTIFICATION);
  backend.setError(moveRoute, 409, { code: 'certificate_in_use' });

  await fillField('Certificate of Deposit number', 'COD-17');
  await pressButton('Record certificate');

  await waitFor(() => expect(screen.getAllByText(/^Another vehicle already has/)).toHaveLength(2));
});

test('shows the collected registration document during verification', async () => {
  const media = [buildMedia({ category: 'vehicle' }), buildMedia({ category: 'registration_document' })];

  await openStageForm(buildStageDefinition('documents_verified'), {
    evidence: [buildEvidence('collected', { media })],
  });

  expect(screen.getByRole('button', { name: 'Photo 1, Registration document' })).toBeOnTheScreen();
});

test('warns of the amount due before closing', async () => {
  await openStageForm(buildStageDefinition('closed'), {
    balance: { paidPaise: 0, duePaise: 500_000, isUnpaid: true },
  });

  expect(screen.getByText('The customer is still owed ₹5,000')).toBeOnTheScreen();
});

test('closes a vehicle with only a confirmation', async () => {
  await openStageForm(buildStageDefinition('closed'));

  await pressButton('Close vehicle');

  expect(await screen.findByText('Moved to Closed')).toBeOnTheScreen();
});

test('shows the current stage and keeps the input after a 409', async () => {
  const { backend, moveRoute } = await openStageForm(RECEIPT);
  backend.setError(moveRoute, 409, {
    code: 'stage_conflict',
    currentStage: 'received_at_yard',
    movedByName: 'Suresh Yadav',
  });

  await submitWeight('1040');

  expect(
    await screen.findByText('Suresh Yadav moved this vehicle first. It is now at Received at yard.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight (kg)')).toHaveDisplayValue('1040');
});
