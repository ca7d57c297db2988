import { act, screen } from '@testing-library/react-native';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { openLead } from '../../../dev/jest/openScreens';
import { renderApp } from '../../../dev/jest/renderApp';

async function restartWithUnreachableServer() {
  const { lead, platform } = await openLead();
  await act(async () => platform.appLifecycle.emit(false));
  await screen.unmountAsync();
  return { lead, ...(await renderApp({ profile: null, backend: new FakeBackend(), platform })) };
}

test('shows cached data and its time after a cold start with an unreachable server', async () => {
  const { lead } = await restartWithUnreachableServer();

  expect(await screen.findByRole('heading', { name: lead.customerName })).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('Last updated 10:00 am')).toBeOnTheScreen();
});

test('refetches when the server returns without a connectivity event', async () => {
  const { backend, lead } = await restartWithUnreachableServer();
  backend
    .setResponse('GET /health', {})
    .setResponse(`GET /leads/${lead.id}`, { ...lead, customerName: 'Meena Iyer' });

  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(await screen.findByRole('heading', { name: 'Meena Iyer' })).toBeOnTheScreen();
});
