import { screen } from '@testing-library/react-native';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { buildHome } from '../../../dev/jest/factories/tasks';
import { renderApp } from '../../../dev/jest/renderApp';

function openSetup(overrides = {}) {
  const setupProgress = { missingRoles: ['agent', 'yard'], hasRates: false, hasLeads: false, ...overrides };
  const backend = new FakeBackend().setResponse('GET /home', buildHome({ setupProgress }));
  return renderApp({ path: 'home', backend });
}

test('names the roles that nobody has yet', async () => {
  await openSetup();

  expect(await screen.findByText('Still to invite: Pickup agent, Yard operator')).toBeOnTheScreen();
});

test('counts a finished step, which is no longer a button', async () => {
  await openSetup({ hasRates: true });

  expect(await screen.findByText('1 of 3 done')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Set your rates/ })).not.toBeOnTheScreen();
});

test('replaces the message that there is nothing to do', async () => {
  await openSetup();

  await screen.findByText('Set up Scrapline');
  expect(screen.queryByText('You’re all caught up')).not.toBeOnTheScreen();
});
