import { screen, userEvent } from '@testing-library/react-native';

import { buildInteraction } from '../../../dev/jest/factories/interactions';
import { buildLead } from '../../../dev/jest/factories/leads';
import { openLead } from '../../../dev/jest/openScreens';
import { pressButton, selectOption } from '../../../dev/jest/userActions';

const SWITCH_OPTIONS = { name: /Also for their other vehicles/ };

async function selectOutcome(outcomeName, otherLead = buildLead({ customerName: 'R. Sharma' })) {
  const testContext = await openLead(buildLead({ otherLeads: [otherLead] }));
  await pressButton('Log interaction');
  await selectOption(outcomeName);
  return testContext;
}

test('Add another vehicle copies the customer but not the vehicle', async () => {
  await openLead(buildLead({ address: '7 Mall Road', formattedSecondPhone: '98111 22233' }));

  await pressButton('More actions');
  await pressButton(/Add another vehicle/);

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Rakesh Sharma');
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('98765 43210');
  expect(screen.getByLabelText('Second phone')).toHaveDisplayValue('98111 22233');
  expect(screen.getByLabelText('Address')).toHaveDisplayValue('7 Mall Road');
  expect(screen.getByLabelText('Registration')).toHaveDisplayValue('');
});

test('logs one interaction for the customer’s other vehicles', async () => {
  const { backend, lead } = await selectOutcome('Reached');
  const logRoute = `POST /leads/${lead.id}/interactions`;
  backend.setResponse(logRoute, buildInteraction());

  await userEvent.press(screen.getByRole('switch', SWITCH_OPTIONS));
  await pressButton('Save');

  await screen.findByText('Interaction saved');
  expect(backend.getBodies(logRoute)).toMatchObject([{ outcome: 'reached', coversOtherLeads: true }]);
});

test('does not offer the other vehicles for Not interested', async () => {
  await selectOutcome('Not interested');

  expect(screen.queryByRole('switch', SWITCH_OPTIONS)).not.toBeOnTheScreen();
});

test('does not offer another vehicle whose lead is lost', async () => {
  await selectOutcome('Reached', buildLead({ status: 'lost', resolvedAt: new Date().toISOString() }));

  expect(screen.queryByRole('switch', SWITCH_OPTIONS)).not.toBeOnTheScreen();
});

test('the timeline of a converted lead shows its payment', async () => {
  const payment = {
    kind: 'payment',
    occurredAt: new Date().toISOString(),
    amountPaise: 1_850_000,
    reference: 'UTR 4471',
    scheduledAt: null,
    slot: null,
  };

  await openLead(buildLead({ status: 'converted', orderEvents: [payment] }));

  expect(screen.getByText('₹18,500 · UTR 4471')).toBeOnTheScreen();
});
