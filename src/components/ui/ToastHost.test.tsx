import { act, screen, within } from '@testing-library/react-native';

import { Sheet } from './Sheet';
import { renderSavedReports } from '../../../dev/jest/renderReports';
import { pressButton } from '../../../dev/jest/userActions';

const ERROR_TEXT = /^Can’t reach the server/;

async function showToastInSheet() {
  await renderSavedReports();
  await pressButton('Actions for Leads by source');
  await pressButton('Delete');
  await screen.findByText('Delete this report?');
  await pressButton('Delete');
  await screen.findByText(ERROR_TEXT);
}

test('shows a toast above the open sheet', async () => {
  await showToastInSheet();

  expect(within(screen.UNSAFE_getByType(Sheet)).getByText(ERROR_TEXT)).toBeOnTheScreen();
});

test('keeps a toast visible after its sheet closes', async () => {
  await showToastInSheet();

  await pressButton('Cancel');

  expect(screen.getByText(ERROR_TEXT)).toBeOnTheScreen();
});

test('does not repeat an expired toast after its sheet closes', async () => {
  await showToastInSheet();
  await act(() => jest.advanceTimersByTimeAsync(7000));

  await pressButton('Cancel');

  expect(screen.queryByText(ERROR_TEXT)).toBeNull();
});
