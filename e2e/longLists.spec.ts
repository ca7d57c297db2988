import { addMinutes } from 'date-fns';

import type { AppDriver } from './support/AppDriver';
import { createLead, importLeads } from './support/factories';
import { expect, test } from './support/fixtures';

const PAGE_SIZE = 30;

async function scrollToOldestLead(app: AppDriver): Promise<void> {
  await expect(async () => {
    await app.scrollList('end');
    expect(await app.getByText('Sita Devi').isVisible()).toBe(true);
  }).toPass({ intervals: [100] });
}

test.beforeEach(async ({ server }) => {
  await createLead(server, { customerName: 'Sita Devi' });
  await server.setTime(addMinutes(server.currentTime, 1));
  await importLeads(server, 5 * PAGE_SIZE);
  await server.setTime(addMinutes(server.currentTime, 1));
});

test('a list of six pages keeps less than a page of rows mounted', async ({ openApp }) => {
  const app = await openApp('telecaller', { path: '/leads' });

  await scrollToOldestLead(app);

  expect(await app.page.getByText(/^Customer \d+$/).count()).toBeLessThan(PAGE_SIZE);
});

test('a lead added during a long scroll appears on returning to the top', async ({ server, openApp }) => {
  const app = await openApp('telecaller', { path: '/leads' });
  await scrollToOldestLead(app);
  await createLead(server, { customerName: 'Rakesh Sharma' });

  await app.scrollList('start');

  await expect(app.getByText('Rakesh Sharma')).toBeInViewport();
});
