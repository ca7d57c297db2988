import { randomUUID } from 'node:crypto';

import { parseLocalTime } from './support/TestServer';
import { createLead, createVehicle, VEHICLE_CARD_NAME } from './support/factories';
import { expect, expectLive, test } from './support/fixtures';

test('no answer at 10:00 gives the owner a task and one push at 14:00', async ({ server, openApp }) => {
  const lead = await createLead(server);
  const app = await openApp('telecaller', { path: `/leads/${lead.id}` });
  await app.pressButton('Log interaction');
  await app.selectOption('No answer');
  await app.pressButton('Save');
  await expect(app.getByText('Follow-up: Today, 2:00 pm')).toBeVisible();
  await app.pressButton('Back');
  await app.openTab('Tasks');

  await server.setTime(parseLocalTime('2026-06-15 13:59'));
  await server.runJobs();
  expect((await (await server.createClient('telecaller')).get('/tasks')).data.items).toEqual([]);
  expect(await server.listPushes()).toEqual([]);
  expect(await app.listDisplayedPushes()).toEqual([]);

  // A local reminder has the same text as the push, but only a push from the server is acknowledged.
  const acknowledgement = app.page.waitForRequest(
    request => request.postData()?.includes('notificationIds') ?? false,
  );
  await server.setTime(parseLocalTime('2026-06-15 14:00'));
  await server.runJobs();

  await expectLive(app.getByRole('button', /^Follow up with Rakesh Sharma/)).toBeVisible();
  expect((await acknowledgement).postDataJSON().notificationIds).toHaveLength(1);
  expect(await server.listPushes()).toMatchObject([
    { userId: lead.owner.id, title: 'Follow-up due', body: 'Rakesh Sharma' },
  ]);
  await expect
    .poll(() => app.listDisplayedPushes())
    .toMatchObject([{ title: 'Follow-up due', body: 'Rakesh Sharma · Today, 2:00 pm' }]);
});

test('converting a lead and booking its pickup gives the agent a task and a push', async ({
  server,
  openApp,
}) => {
  const lead = await createLead(server);
  const client = await server.createClient('telecaller');
  await client.post(`/leads/${lead.id}/status`, { id: randomUUID(), status: 'interested' });
  const agentApp = await openApp('agent', { path: '/tasks' });
  const app = await openApp('telecaller', { path: `/leads/${lead.id}` });

  await app.pressButton('Convert');
  await app.pressButton('Convert and book pickup');
  await app.selectOption(/^Imran Khan/);
  await app.pressButton(/^Area or PIN code/);
  await app.pressButton('Mayapuri, Delhi 110064');
  await app.fillFields({ 'House and street': 'B-42, Phase 1' });
  await app.pressButton('Book pickup');

  await expect(agentApp.getByRole('button', /^Pick up/)).toContainText('DL 3C AB 4821');
  await expect.poll(() => agentApp.listDisplayedPushes()).toMatchObject([{ title: 'New pickup' }]);
  await agentApp.openTab('Vehicles');
  await expect(agentApp.getByRole('button', VEHICLE_CARD_NAME)).toContainText('Pickup scheduled');
});

test('a push missed by a closed app appears at its start, and a tap opens the item', async ({
  server,
  openApp,
}) => {
  await createVehicle(server, 'pickup_scheduled');
  const app = await openApp('agent');

  await app.getByRole('link', /New pickup/).tap();

  await expect(app.getByRole('heading', 'Pickup')).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getByRole('button', 'Notifications')).toBeVisible();
});

test('a disabled notification kind reaches the inbox without a push', async ({ server, openApp }) => {
  const app = await openApp('agent', { path: '/inbox' });
  await app.pressButton('Notification settings');
  await Promise.all([
    app.page.waitForResponse('**/notification-settings/pickup_booked'),
    app.getByRole('switch', /^New pickups/).tap(),
  ]);
  await app.pressButton('Back');

  await createVehicle(server, 'pickup_scheduled');
  await server.runJobs();

  await expect(app.getByRole('button', /^New pickup .* Unread$/)).toBeVisible();
  expect(await server.listPushes()).toEqual([]);
});

test('a user who has switched hand-offs off receives no push for one', async ({ server, openApp }) => {
  const app = await openApp('yard', { path: '/inbox' });
  await app.pressButton('Notification settings');
  await Promise.all([
    app.page.waitForResponse('**/notification-settings/hand_off'),
    app.getByRole('switch', /^Vehicle hand-offs/).tap(),
  ]);
  await app.pressButton('Back');

  await createVehicle(server, 'collected');
  await server.runJobs();

  await expect(app.getByRole('button', /^Vehicle collected .* Unread$/)).toBeVisible();
  const { userId } = await server.logIn('yard');
  expect((await server.listPushes()).filter(push => push.userId === userId)).toEqual([]);
});
