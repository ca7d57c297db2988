import { screen } from '@testing-library/react-native';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { buildAdminProfile } from '../../../dev/jest/factories/accounts';
import { renderApp } from '../../../dev/jest/renderApp';
import type { ServerStatus } from '../../services/generated/api';

const HEALTHY_STATUS: ServerStatus = {
  lastBackupAt: '2026-06-15T02:00:00+05:30',
  isBackupOverdue: false,
  missingFileCount: 0,
  freeDiskBytes: 84_290_000_000,
  isDiskLow: false,
};

function openMore(overrides: Partial<ServerStatus> = {}) {
  const backend = new FakeBackend().setResponse('GET /server-status', { ...HEALTHY_STATUS, ...overrides });
  return renderApp({ path: 'more', profile: buildAdminProfile(), backend });
}

test('shows an admin the time of the last backup and the free disk space', async () => {
  await openMore();

  expect(await screen.findByText('Today, 2:00 am')).toBeOnTheScreen();
  expect(screen.getByText('84.2 GB')).toBeOnTheScreen();
  expect(screen.getAllByText('OK')).toHaveLength(2);
});

test.each([
  ['The server has no backup', { lastBackupAt: null, isBackupOverdue: true }],
  ['The daily backup hasn’t run', { isBackupOverdue: true }],
  ['Photos are missing on the server', { missingFileCount: 2 }],
  ['The server is almost full', { isDiskLow: true }],
  ['The server can’t store photos', { freeDiskBytes: null }],
])('warns "%s"', async (expectedTitle, overrides) => {
  await openMore(overrides);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('loads the status again when More is reopened', async () => {
  const { user, backend } = await openMore();
  await screen.findByText('84.2 GB');
  await user.press(screen.getByRole('tab', { name: 'Leads' }));
  backend.setResponse('GET /server-status', { ...HEALTHY_STATUS, isDiskLow: true });

  await user.press(screen.getByRole('tab', { name: 'More' }));

  expect(await screen.findByText('The server is almost full')).toBeOnTheScreen();
});

test('offers a retry when the status cannot be loaded', async () => {
  const backend = new FakeBackend().setError('GET /server-status', 503, { code: 'database_unavailable' });
  const { user } = await renderApp({ path: 'more', profile: buildAdminProfile(), backend });
  const retryLink = await screen.findByRole('link', { name: /Couldn’t check the server/ });
  backend.setResponse('GET /server-status', HEALTHY_STATUS);

  await user.press(retryLink);

  expect(await screen.findByText('84.2 GB')).toBeOnTheScreen();
});

test('requests no status for another role', async () => {
  const { backend } = await renderApp({ path: 'more' });
  await screen.findByRole('button', { name: 'Profile' });

  expect(backend.getRequests('GET /server-status')).toEqual([]);
});
