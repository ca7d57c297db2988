import { act, screen } from '@testing-library/react-native';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { buildInteraction } from '../../../dev/jest/factories/interactions';
import { buildLead } from '../../../dev/jest/factories/leads';
import { buildPage } from '../../../dev/jest/factories/pages';
import { buildPickup } from '../../../dev/jest/factories/pickups';
import { buildHome, buildTask } from '../../../dev/jest/factories/tasks';
import { buildVehicle } from '../../../dev/jest/factories/vehicles';
import { renderApp } from '../../../dev/jest/renderApp';
import { pressButton, selectOption } from '../../../dev/jest/userActions';

function openHome(home = buildHome()) {
  return renderApp({ path: 'home', backend: new FakeBackend().setResponse('GET /home', home) });
}

async function logFollowUpCall(outcomeLabel) {
  const lead = buildLead();
  const { backend, platform } = await openHome(buildHome({ followUps: [lead] }));
  await pressButton('Call Rakesh Sharma');
  await act(async () => platform.appLifecycle.emit(true));
  await selectOption(outcomeLabel);
  backend
    .setResponse(`POST /leads/${lead.id}/interactions`, buildInteraction())
    .setResponse('GET /home', buildHome());
  await pressButton('Save');
}

test('shows the sections that have items, in the order of the server', async () => {
  await openHome(
    buildHome({
      sectionOrder: ['tasks', 'mentions', 'followUps'],
      followUps: [buildLead()],
      tasks: [buildTask()],
    }),
  );

  await screen.findByText('Refuel the tow truck');
  expect(screen.getAllByRole('heading').map(heading => heading.children[0])).toEqual([
    'Priya Nair',
    'Today’s tasks',
    'Today’s follow-ups',
  ]);
});

test('refreshes after a follow-up call is logged, without a socket event', async () => {
  await logFollowUpCall('No answer');

  expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
});

test('offers to mark the lead as lost when the customer is not interested', async () => {
  await logFollowUpCall('Not interested');

  expect(await screen.findByRole('button', { name: 'Mark as lost' })).toBeOnTheScreen();
});

test('navigates to the address of the next pickup', async () => {
  const pickup = buildPickup();
  const { platform } = await openHome(buildHome({ sectionOrder: ['pickups'], pickups: [pickup] }));

  await pressButton('Navigate');

  expect(platform.externalApps.openMaps).toHaveBeenCalledWith(pickup.address);
});

test('names the next action of a waiting vehicle', async () => {
  await openHome(buildHome({ vehicleQueue: 'waiting', vehicles: [buildVehicle({ stage: 'depolluted' })] }));

  expect(await screen.findByText('Next: Mark as dismantled')).toBeOnTheScreen();
});

test('See all lists the items beyond the preview', async () => {
  const { backend } = await openHome(buildHome({ followUps: [buildLead()] }));
  backend.setResponse('GET /home/follow-ups', buildPage([buildLead({ customerName: 'Lata Mishra' })]));

  await pressButton('See all: Today’s follow-ups');

  expect(await screen.findByText('Lata Mishra')).toBeOnTheScreen();
});

test('loads on retry after a failure', async () => {
  const { backend } = await renderApp({ path: 'home' });
  await screen.findByText('Couldn’t load your day');
  backend.setResponse('GET /home', buildHome({ tasks: [buildTask()] }));

  await pressButton('Try again');

  expect(await screen.findByText('Refuel the tow truck')).toBeOnTheScreen();
});
