import { act, screen, userEvent, within } from '@testing-library/react-native';

import { buildStageDefinition } from '../../../dev/jest/factories/stages';
import { openStageForm } from '../../../dev/jest/openScreens';
import { pressButton } from '../../../dev/jest/userActions';

const DEPOLLUTION = buildStageDefinition('depolluted', {
  media: [{ category: 'depollution', minPhotoCount: 1 }],
});

async function queueMove() {
  const testContext = await openStageForm(DEPOLLUTION);
  const setOnline = isOnline => act(async () => testContext.platform.connectivity.emit(isOnline));
  await setOnline(false);
  await pressButton('Take photo');
  await pressButton('Take photo');
  await pressButton('Mark as depolluted');
  return { ...testContext, setOnline };
}

async function rejectMoveWithHold(currentHoldReason) {
  const { backend, moveRoute, vehicle, setOnline } = await queueMove();
  backend
    .setError(moveRoute, 409, { code: 'vehicle_held' })
    .setResponse(`GET /vehicles/${vehicle.id}`, { ...vehicle, holdReason: currentHoldReason });
  await setOnline(true);
  return { backend, vehicle };
}

test('deletes the item and its files only after the discard is confirmed', async () => {
  const { platform, user } = await queueMove();
  await pressButton(/1 pending/);

  await pressButton('Discard');
  expect(platform.fileStore.fileNames.size).toBe(2);
  await user.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  expect(platform.fileStore.fileNames.size).toBe(0);
});

test('sends a rejected item again on Retry', async () => {
  const { backend, moveRoute, vehicle, setOnline } = await queueMove();
  backend.setError(moveRoute, 403, { code: 'forbidden' });
  await setOnline(true);
  await pressButton(/1 not sent/);
  backend.setResponse(moveRoute, vehicle);

  await pressButton('Retry');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

test.each([
  ['media_storage_full', /^The server has no space left .* Your photos are still on this phone/],
  ['media_storage_unavailable', /^The server can’t store photos .* Your photos are still on this phone/],
])('explains %s after the first failed upload', async (code, expectedText) => {
  const { backend, setOnline } = await queueMove();
  backend.setError('POST /media', 503, { code });

  await setOnline(true);
  await pressButton(/1 not sent/);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('sends the other photos when one file is missing', async () => {
  const { backend, moveRoute, platform, user, setOnline } = await queueMove();
  await platform.fileStore.deleteFile([...platform.fileStore.fileNames][0]);
  await setOnline(true);
  await pressButton(/1 not sent/);

  await pressButton('Send without this file');
  await user.press(screen.getAllByRole('button', { name: 'Send without this file' }).at(-1));

  await screen.findByText('Everything is sent');
  expect(backend.getRequests(moveRoute)[0].body.mediaIds).toHaveLength(1);
});

test('warns with the count before signing out', async () => {
  const { user } = await queueMove();
  await pressButton('Back');
  await user.press(await screen.findByRole('tab', { name: 'More' }));

  await pressButton('Sign out');

  expect(await screen.findByText(/^Still on this phone: 1 unsent item, 2 photos\./)).toBeOnTheScreen();
});

test('shows the reason of the hold that rejected a move', async () => {
  await rejectMoveWithHold('Theft flag');

  await pressButton(/1 not sent/);

  const card = await screen.findByLabelText('Depolluted');
  expect(await within(card).findByText('On hold: Theft flag')).toBeOnTheScreen();
});

test('reports a Retry that the hold rejects again', async () => {
  await rejectMoveWithHold('Theft flag');
  await pressButton(/1 not sent/);
  expect(screen.queryByText(/^Still not sent/)).not.toBeOnTheScreen();

  await pressButton('Retry');

  expect(await screen.findByText(/^Still not sent\. This vehicle is on hold/)).toBeOnTheScreen();
});

test('prompts for a retry once the hold is released', async () => {
  await rejectMoveWithHold(null);

  await pressButton(/1 not sent/);

  expect(await screen.findByText('The hold is released')).toBeOnTheScreen();
});

test('adds a move that can be retried as evidence only after a confirmation', async () => {
  const { backend, vehicle } = await rejectMoveWithHold(null);
  const evidenceRoute = `POST /vehicles/${vehicle.id}/evidence`;
  backend.setResponse(evidenceRoute, vehicle);
  await pressButton(/1 not sent/);

  await pressButton('Add as evidence');
  expect(backend.getRequests(evidenceRoute)).toEqual([]);
  await userEvent.press(screen.getAllByRole('button', { name: 'Add as evidence' }).at(-1));

  await screen.findByText('Everything is sent');
  expect(backend.getRequests(evidenceRoute)).toHaveLength(1);
});

test('a vehicle with a rejected move links to the queue instead of a second checklist', async () => {
  await rejectMoveWithHold(null);

  expect(await screen.findByRole('button', { name: 'See what wasn’t sent' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Advance stage' })).not.toBeOnTheScreen();
});

test('opens a move with an unmet requirement as a checklist with its photos', async () => {
  const { backend, moveRoute, platform, setOnline } = await queueMove();
  backend.setError(moveRoute, 422, { code: 'requirements_not_met' });
  await setOnline(true);
  await pressButton(/1 not sent/);

  await pressButton('Edit');

  expect(await screen.findAllByRole('button', { name: /^Photo \d, Depollution/ })).toHaveLength(2);
  expect(platform.fileStore.fileNames.size).toBe(2);
});
