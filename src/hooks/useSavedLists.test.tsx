import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildLead } from '../../dev/jest/factories/leads';
import { buildNotification } from '../../dev/jest/factories/notifications';
import { buildPage } from '../../dev/jest/factories/pages';
import { buildComment, buildHome, buildTask } from '../../dev/jest/factories/tasks';
import { buildProfile } from '../../dev/jest/factories/users';
import { buildVehicle } from '../../dev/jest/factories/vehicles';
import { renderOfflineApp } from '../../dev/jest/renderOfflineApp';
import { pressButton, selectOption } from '../../dev/jest/userActions';

const profile = buildProfile();
const leads = [
  buildLead({ owner: profile, customerName: 'R.K. Dhondiyal', nextFollowUpAt: '2026-06-15T16:00:00+05:30' }),
  buildLead({
    owner: profile,
    customerName: 'Meena Iyer',
    status: 'interested',
    nextFollowUpAt: '2026-06-17T16:00:00+05:30',
  }),
];

test('lists today’s follow-ups under See all', async () => {
  const home = buildHome({ followUps: [buildLead()], counts: { ...buildHome().counts, followUps: 10 } });
  await renderOfflineApp({ leads }, { home, profile });

  await pressButton(/^See all/);

  expect(await screen.findByText('R.K. Dhondiyal')).toBeOnTheScreen();
  expect(screen.queryByText('Meena Iyer')).not.toBeOnTheScreen();
});

test('lists the waiting vehicles beyond the saved page under See all', async () => {
  const vehicles = ['Meena Iyer', 'Ivan Gomes'].map(customerName =>
    buildVehicle({ subject: { ...buildVehicle().subject, customerName } }),
  );
  const firstPage = vehicles.slice(0, 1);
  const home = buildHome({
    sectionOrder: ['vehicles'],
    vehicles: firstPage,
    counts: { ...buildHome().counts, vehicles: 2 },
  });
  await renderOfflineApp({ vehicles, queuedVehiclePage: buildPage(firstPage) }, { home, profile });

  await pressButton(/^See all/);

  expect(await screen.findByText(/Ivan Gomes/)).toBeOnTheScreen();
});

test('opens a lead that was never opened online', async () => {
  await renderOfflineApp({ leads }, { profile, path: `leads/${leads[1].id}` });

  expect(await screen.findByRole('heading', { name: 'Meena Iyer' })).toBeOnTheScreen();
});

test('lists and opens tomorrow’s task with its comments', async () => {
  const task = buildTask({
    assignee: profile,
    dueAt: '2026-06-16T17:00:00+05:30',
    comments: [buildComment()],
  });
  await renderOfflineApp({ tasks: [task] }, { profile, path: 'tasks' });

  await userEvent.press(await screen.findByText(task.title));

  expect(await screen.findByText('The pump is closed')).toBeOnTheScreen();
});

test('opens the inbox', async () => {
  await renderOfflineApp({ notificationPage: buildPage([buildNotification()]) }, { path: 'inbox' });

  expect(await screen.findByText(/Rakesh Sharma/)).toBeOnTheScreen();
});

test('searches the saved leads and says so', async () => {
  await renderOfflineApp({ leads }, { profile, path: 'leads' });
  await screen.findByText('Meena Iyer');

  await userEvent.paste(screen.getByRole('searchbox'), 'dhondiyal rk');

  await waitFor(() => expect(screen.queryAllByText('Meena Iyer')).toHaveLength(0));
  expect(await screen.findByText('R.K. Dhondiyal')).toBeOnTheScreen();
  expect(screen.getByText('Showing what is saved on this phone')).toBeOnTheScreen();
});

test('filters the saved leads by status', async () => {
  await renderOfflineApp({ leads }, { profile, path: 'leads' });

  await selectOption('Interested');

  expect(await screen.findByText('Meena Iyer')).toBeOnTheScreen();
  expect(screen.queryByText('R.K. Dhondiyal')).not.toBeOnTheScreen();
});

test('filters the saved vehicles by stage', async () => {
  const vehicles = [
    buildVehicle({ stage: 'collected', subject: leads[0] }),
    buildVehicle({ stage: 'depolluted', subject: leads[1] }),
  ];
  await renderOfflineApp({ vehicles }, { path: 'vehicles' });

  await pressButton('Stage');
  await selectOption(/^Depolluted/);

  expect(await screen.findByText(/Meena Iyer/)).toBeOnTheScreen();
  expect(screen.queryByText(/Dhondiyal/)).not.toBeOnTheScreen();
});

test('returns to the server’s list after a reconnect', async () => {
  const { backend, setOnline } = await renderOfflineApp({ leads }, { profile, path: 'leads' });
  backend.setResponse('GET /leads', buildPage([buildLead()]));

  await setOnline(true);

  expect(await screen.findByText('Rakesh Sharma')).toBeOnTheScreen();
  expect(screen.queryByText('Showing what is saved on this phone')).not.toBeOnTheScreen();
});
