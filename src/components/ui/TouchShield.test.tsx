import { act, screen } from '@testing-library/react-native';

import { DOUBLE_TAP_TIMEOUT_MS } from './TouchShield';
import { renderSavedReports } from '../../../dev/jest/renderReports';
import { pressButton } from '../../../dev/jest/userActions';

async function openSheet() {
  await renderSavedReports();
  await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_TIMEOUT_MS));
  await pressButton('Actions for Leads by source');
}

test('covers a sheet that has just opened', async () => {
  await openSheet();

  expect(screen.getByTestId('touch-shield')).toBeOnTheScreen();
});

test('uncovers the sheet after the double-tap timeout', async () => {
  await openSheet();

  await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_TIMEOUT_MS));

  expect(screen.queryByTestId('touch-shield')).toBeNull();
});
