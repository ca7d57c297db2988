import { v4 as generateUuid } from 'uuid';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { createDeferred } from '../../../dev/jest/createDeferred';
import { buildLead } from '../../../dev/jest/factories/leads';
import { buildPage } from '../../../dev/jest/factories/pages';
import { buildHome, buildTask } from '../../../dev/jest/factories/tasks';
import { startLiveStore } from '../../../dev/jest/startLiveStore';
import { homeApi } from '../homeApi';
import { leadsApi } from '../leadsApi';
import { MAX_SHORT_LIST_PAGES } from '../pagination';
import { vehiclesApi } from '../vehiclesApi';

const LONG_LIST_PAGES = MAX_SHORT_LIST_PAGES + 1;
const LEADS = Array.from({ length: LONG_LIST_PAGES }, () => buildLead({ id: generateUuid() }));
const LEAD_TASK = buildTask({ relatedType: 'lead', relatedId: generateUuid() });

/** Subscribes to Home and to a list with one lead on each page. */
async function subscribeToScreens(pageCount = 1) {
  const backend = new FakeBackend()
    .setResponse('GET /home', buildHome({ tasks: [LEAD_TASK] }))
    .setHandler('GET /leads', ({ params }) => {
      const pageIndex = Number(params.cursor);
      return { status: 200, body: buildPage([LEADS[pageIndex]], String(pageIndex + 1)) };
    });
  const { store, acceptConnection, emitEvent } = await startLiveStore({ backend });
  await acceptConnection();
  await store.dispatch(homeApi.endpoints.getHome.initiate());
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    await store.dispatch(
      leadsApi.endpoints.listLeadPages.initiate({ source: 'call' }, { direction: 'forward' }),
    );
  }

  async function countRefetches(route, event) {
    const previousCount = backend.getRequests(route).length;
    await emitEvent(event);
    await jest.advanceTimersByTimeAsync(5000);
    return backend.getRequests(route).length - previousCount;
  }
  return { store, backend, countRefetches };
}

function buildLeadEvent(leadId = generateUuid()) {
  return { type: 'lead.changed', leadId };
}

test('refetches a short list after a change to any lead', async () => {
  const { countRefetches } = await subscribeToScreens(MAX_SHORT_LIST_PAGES);

  expect(await countRefetches('GET /leads', buildLeadEvent())).toBe(MAX_SHORT_LIST_PAGES);
});

test('does not refetch a long list for a lead that it does not contain', async () => {
  const { countRefetches } = await subscribeToScreens(LONG_LIST_PAGES);

  expect(await countRefetches('GET /leads', buildLeadEvent())).toBe(0);
});

test('refetches a long list for a lead on its last page', async () => {
  const { countRefetches } = await subscribeToScreens(LONG_LIST_PAGES);

  expect(await countRefetches('GET /leads', buildLeadEvent(LEADS.at(-1).id))).toBe(LONG_LIST_PAGES);
});

test('refetches the vehicle counts after a change to any vehicle', async () => {
  const { store, countRefetches } = await subscribeToScreens();
  await store.dispatch(vehiclesApi.endpoints.countVehicles.initiate({ search: '' }));
  const event = { type: 'vehicle.stage', vehicleId: generateUuid() };

  expect(await countRefetches('GET /vehicles/counts', event)).toBe(1);
});

test('does not refetch Home for the lead of a colleague', async () => {
  const { countRefetches } = await subscribeToScreens();

  expect(await countRefetches('GET /home', buildLeadEvent())).toBe(0);
});

test('refetches Home for the lead of one of its tasks', async () => {
  const { countRefetches } = await subscribeToScreens();

  expect(await countRefetches('GET /home', buildLeadEvent(LEAD_TASK.relatedId))).toBe(1);
});

test('refetches Home when the schedule of the user changes', async () => {
  const { countRefetches } = await subscribeToScreens();

  expect(await countRefetches('GET /home', { type: 'schedule.changed' })).toBe(1);
});

test('refetches a list while another request is pending', async () => {
  const { store, backend, countRefetches } = await subscribeToScreens();
  backend.setHandler(`GET /leads/${LEADS[0].id}`, () => createDeferred().promise);
  store.dispatch(leadsApi.endpoints.getLead.initiate({ leadId: LEADS[0].id }));

  expect(await countRefetches('GET /leads', buildLeadEvent())).toBe(1);
});
