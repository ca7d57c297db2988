import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildLead } from '../dev/jest/factories/leads';
import { buildVehicle } from '../dev/jest/factories/vehicles';
import { openLead, openVehicle } from '../dev/jest/openScreens';
import { pressButton } from '../dev/jest/userActions';

function listAnnouncements(platform) {
  return platform.screenReader.announceText.mock.calls.flat();
}

test('announces each change of the connection once', async () => {
  const { platform } = await openLead();

  await act(async () => platform.connectivity.emit(false));
  await waitFor(() => expect(listAnnouncements(platform)).toEqual(['Offline']));
  await act(async () => platform.connectivity.emit(true));

  await waitFor(() => expect(listAnnouncements(platform)).toEqual(['Offline', 'Back online']));
});

test('announces a toast', async () => {
  const { platform } = await openLead();
  platform.externalApps.openWhatsApp.mockRejectedValue(new Error('no handler'));

  await pressButton('WhatsApp');
  await pressButton('Open WhatsApp');

  expect(listAnnouncements(platform)).toEqual([
    'Message Rakesh Sharma',
    'This phone has no app that can open this.',
  ]);
});

test('announces a field error', async () => {
  const { platform } = await openLead();
  await pressButton('Log interaction');

  await pressButton('Save');

  expect(listAnnouncements(platform)).toContain('Choose an outcome');
});

test('moves the focus to the error of an invalid choice', async () => {
  const { platform } = await openLead();
  await pressButton('Log interaction');

  await pressButton('Save');

  await waitFor(() => expect(platform.screenReader.focusView).toHaveBeenCalled());
});

test('closes a sheet on the escape gesture', async () => {
  await openLead();
  await pressButton('Log interaction');

  await fireEventAsync(screen.getByRole('button', { name: 'Close' }), 'accessibilityEscape');

  expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
});

test('spells a number plate', async () => {
  await openLead(buildLead({ registrationNumber: 'DL3CAB4821' }));

  expect(screen.getByText('DL 3C AB 4821')).toHaveAccessibleName('D L, 3 C, A B, 4 8 2 1');
});

test('names the state of each stage', async () => {
  await openVehicle(buildVehicle({ stage: 'collected' }));

  const labels = screen.getAllByLabelText(/^Stage [234],/).map(marker => marker.props['aria-label']);

  expect(labels).toEqual(['Stage 2, done', 'Stage 3, next', 'Stage 4, not started']);
});
