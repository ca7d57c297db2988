import { screen } from '@testing-library/react-native';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { buildPage } from '../../../dev/jest/factories/pages';
import { buildPickup } from '../../../dev/jest/factories/pickups';
import { buildHome } from '../../../dev/jest/factories/tasks';
import { buildLeadSubject } from '../../../dev/jest/factories/vehicles';
import { renderApp } from '../../../dev/jest/renderApp';
import { pressButton } from '../../../dev/jest/userActions';

function buildStop(customerName, day, overrides) {
  return buildPickup({
    subject: buildLeadSubject({ customerName }),
    scheduledAt: `2026-06-${day}T09:00:00+05:30`,
    ...overrides,
  });
}

async function openAgentDay(pickups, finishedPickups = []) {
  const backend = new FakeBackend()
    .setResponse('GET /home', buildHome({ sectionOrder: ['pickups'], pickups, finishedPickups }))
    .setResponse('GET /home/pickups', buildPage(pickups));
  await renderApp({ path: 'home', backend });
  await pressButton('See all: Your pickups');
}

test('counts late and finished stops under Today', async () => {
  const finishedPickup = buildStop('Amit', 15, {
    status: 'collected',
    finishedAt: '2026-06-15T09:40:00+05:30',
    canOpen: true,
  });

  await openAgentDay([buildStop('Lata', 14), buildStop('Anil', 16)], [finishedPickup]);

  expect(await screen.findByLabelText('Today')).toHaveTextContent(/1 of 2 collected.*Lata.*Amit.*9:40 am/);
  expect(screen.getByLabelText('Tomorrow')).toHaveTextContent(/1 stop.*Anil/);
});

test('opens the first stop that is not on hold', async () => {
  await openAgentDay([
    buildStop('Lata', 14, { holdReason: 'Open loan', instructions: 'Gate 1' }),
    buildStop('Amit', 15, { instructions: 'Gate 2' }),
    buildStop('Anil', 16, { instructions: 'Gate 3' }),
  ]);

  await screen.findByLabelText('Today');
  expect(screen.getByText(/^Gate/)).toHaveTextContent('Gate 2');
});
