import { act, screen } from '@testing-library/react-native';
import { v4 as generateUuid } from 'uuid';

import { buildInteraction } from '../../../dev/jest/factories/interactions';
import { buildLead } from '../../../dev/jest/factories/leads';
import { openLead } from '../../../dev/jest/openScreens';
import { fillField, pickDate, pressButton, selectOption } from '../../../dev/jest/userActions';

async function openLeadWithRules() {
  const { backend, lead, platform } = await openLead();
  const logRoute = `POST /leads/${lead.id}/interactions`;
  backend.setResponse(logRoute, buildInteraction());
  backend.setResponse('GET /follow-up-rules', [
    { id: generateUuid(), onOutcome: 'no_answer', delayHours: 4, active: true },
  ]);
  return { backend, logRoute, platform };
}

async function openSheet() {
  const testContext = await openLeadWithRules();
  await pressButton('Log interaction');
  return testContext;
}

test('logs an outcome in two taps after returning from a call', async () => {
  const { backend, logRoute, platform } = await openLeadWithRules();
  await pressButton('Call');
  await act(async () => platform.appLifecycle.emit(true));

  await selectOption('No answer');
  await pressButton('Save');

  await screen.findByText('Interaction saved');
  expect(platform.externalApps.openDialer).toHaveBeenCalledWith('+919876543210');
  expect(backend.getRequests(logRoute)).toMatchObject([{ body: { type: 'call', outcome: 'no_answer' } }]);
});

test('previews the follow-up that the rule sets', async () => {
  await openSheet();

  await selectOption('No answer');

  expect(await screen.findByText('Next follow-up: Today, 2:00 pm')).toBeOnTheScreen();
});

test.each([
  ['Call', 'Choose an outcome'],
  ['Note', 'Write the note'],
])('rejects an empty %s', async (type, expectedMessage) => {
  await openSheet();

  await selectOption(type);
  await pressButton('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('sends the callback time as picked in the business time zone', async () => {
  const { backend, logRoute } = await openSheet();

  await selectOption('Callback');
  await pickDate('Call back at', '2026-06-16T11:30');
  await pressButton('Save');

  await screen.findByText('Interaction saved');
  expect(backend.getRequests(logRoute)).toMatchObject([{ body: { callbackAt: '2026-06-16T06:00:00.000Z' } }]);
});

test('warns that a callback on a converted lead sets no reminder', async () => {
  await openLead(buildLead({ status: 'converted', resolvedAt: new Date().toISOString() }));
  await pressButton('Log interaction');

  await selectOption('Callback');

  expect(screen.getByText('You won’t get a reminder')).toBeOnTheScreen();
});

test('rejects a callback time in the past without sending it', async () => {
  const { backend, logRoute } = await openSheet();

  await selectOption('Callback');
  await pickDate('Call back at', '2026-06-15T09:59');
  await pressButton('Save');

  expect(await screen.findByText('Choose a callback time in the future')).toBeOnTheScreen();
  expect(backend.getRequests(logRoute)).toEqual([]);
});

test('offers Mark as lost after Not interested', async () => {
  await openSheet();

  await selectOption('Not interested');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Mark as lost' })).toBeOnTheScreen();
});

test('keeps the note when the server rejects the interaction', async () => {
  const { backend, logRoute } = await openSheet();
  backend.setError(logRoute, 403, { code: 'forbidden' });

  await selectOption('Reached');
  await fillField('Note', 'Asked for a quote');
  await pressButton('Save');

  expect(await screen.findByText('Your role can’t do this.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Asked for a quote');
});
