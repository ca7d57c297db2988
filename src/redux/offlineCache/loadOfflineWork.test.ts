import { selectCachedResponses } from './cachedResponses';
import { WORK_LOAD_DELAY_MS } from './loadOfflineWork';
import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { createDeferred } from '../../../dev/jest/createDeferred';
import { buildLead } from '../../../dev/jest/factories/leads';
import { buildOfflineWork, serveOfflineWork } from '../../../dev/jest/factories/offlineWork';
import { buildHome, buildTask } from '../../../dev/jest/factories/tasks';
import { flushPromises } from '../../../dev/jest/flushPromises';
import { startLiveStore } from '../../../dev/jest/startLiveStore';
import { homeApi } from '../../services/homeApi';
import { leadsApi } from '../../services/leadsApi';
import { signOut } from '../authThunks';

const [firstLead, secondLead] = [buildLead(), buildLead()];

async function startWithSavedWork() {
  const backend = serveOfflineWork(new FakeBackend(), { leads: [firstLead, secondLead] });
  const testContext = await startLiveStore({ backend });
  const { store, acceptConnection, emitEvent } = testContext;
  await acceptConnection();
  await store.dispatch(homeApi.endpoints.getHome.initiate());
  await jest.advanceTimersByTimeAsync(WORK_LOAD_DELAY_MS);

  async function emitLeadChange(leadId) {
    await emitEvent({ type: 'lead.changed', leadId });
    await jest.advanceTimersByTimeAsync(2000);
  }

  const listSavedLeads = () => selectCachedResponses(store.getState(), 'getLead');
  return { ...testContext, emitLeadChange, listSavedLeads };
}

test('saves all of the work in two requests', async () => {
  const { backend, listSavedLeads } = await startWithSavedWork();

  expect(listSavedLeads()).toMatchObject([{ id: firstLead.id }, { id: secondLead.id }]);
  const routes = ['POST /offline/work', 'GET /offline/reference', `GET /leads/${firstLead.id}`];
  expect(routes.map(route => backend.getRequests(route).length)).toEqual([1, 1, 0]);
});

test('refreshes only the item that an event names', async () => {
  const { backend, emitLeadChange, listSavedLeads } = await startWithSavedWork();
  serveOfflineWork(backend, {
    leads: [{ ...firstLead, notes: 'New note' }],
    workIds: [firstLead.id, secondLead.id],
  });

  await emitLeadChange(firstLead.id);

  expect(backend.getBodies('POST /offline/work')[1]).toMatchObject({
    currentIds: [secondLead.id],
    staleLeadIds: [firstLead.id],
  });
  expect(listSavedLeads()).toMatchObject([{ notes: 'New note' }, { id: secondLead.id }]);
});

test('sends no request for a change to an item that is not saved', async () => {
  const { backend, emitLeadChange } = await startWithSavedWork();

  await emitLeadChange(buildLead().id);

  expect(backend.getRequests('POST /offline/work')).toHaveLength(1);
});

async function countLoadsAfterEvent(event, home?) {
  const { backend, emitEvent } = await startWithSavedWork();
  if (home) {
    backend.setResponse('GET /home', home);
  }
  await emitEvent(event);
  await jest.advanceTimersByTimeAsync(2000);
  return backend.getRequests('POST /offline/work').length - 1;
}

const otherVehicleEvent = { type: 'vehicle.stage', vehicleId: buildLead().id };

test('sends no request after a change that leaves Home as it was', async () => {
  expect(await countLoadsAfterEvent(otherVehicleEvent)).toBe(0);
});

test('loads the work after a change to the sections of Home', async () => {
  expect(await countLoadsAfterEvent(otherVehicleEvent, buildHome({ tasks: [buildTask()] }))).toBe(1);
});

test.each([{ type: 'schedule.changed' }, { type: 'task.changed', taskId: buildTask().id }])(
  'loads the work after $type, whose item may not be due today',
  async event => {
    expect(await countLoadsAfterEvent(event)).toBe(1);
  },
);

test.each([
  [{ type: 'lead.changed', leadId: firstLead.id }, true],
  [{ type: 'inbox.changed' }, false],
])('after %j, loads the work with isInboxCurrent=%s', async (event, isInboxCurrent) => {
  const { backend, emitEvent, emitLeadChange } = await startWithSavedWork();

  await emitEvent(event);
  await emitLeadChange(firstLead.id);

  expect(backend.getBodies('POST /offline/work')[1]).toMatchObject({ isInboxCurrent });
});

test('repeats a failed load after the next response of Home', async () => {
  const { backend, emitEvent, emitLeadChange } = await startWithSavedWork();
  backend.setHandler('POST /offline/work', () => ({ status: 500, body: {} }));
  await emitLeadChange(firstLead.id);

  await emitEvent(otherVehicleEvent);
  await jest.advanceTimersByTimeAsync(2000);

  expect(backend.getRequests('POST /offline/work')).toHaveLength(3);
});

test('deletes an item that the user may no longer open', async () => {
  const { backend, emitLeadChange, listSavedLeads } = await startWithSavedWork();
  serveOfflineWork(backend, { workIds: [secondLead.id], lostIds: [firstLead.id] });

  await emitLeadChange(firstLead.id);

  expect(listSavedLeads()).toMatchObject([{ id: secondLead.id }]);
});

test('requests a changed item again after a failed load', async () => {
  const { backend, emitLeadChange } = await startWithSavedWork();
  backend.setHandler('POST /offline/work', () => null);
  await emitLeadChange(firstLead.id);

  await emitLeadChange(secondLead.id);

  expect(backend.getBodies('POST /offline/work').at(-1).staleLeadIds).toEqual([firstLead.id, secondLead.id]);
});

test('refreshes everything after the socket has reconnected', async () => {
  const { acceptConnection, backend, socketServer } = await startWithSavedWork();
  socketServer.getLastSocket().closeConnection();
  await jest.advanceTimersByTimeAsync(2000);

  await acceptConnection();
  await jest.advanceTimersByTimeAsync(WORK_LOAD_DELAY_MS);

  expect(backend.getBodies('POST /offline/work')[1].staleLeadIds).toEqual([firstLead.id, secondLead.id]);
});

test('refreshes everything after a bulk change', async () => {
  const { backend, emitEvent } = await startWithSavedWork();

  await emitEvent({ type: 'work.changed' });
  await jest.advanceTimersByTimeAsync(2000);

  expect(backend.getBodies('POST /offline/work')[1].staleLeadIds).toEqual([firstLead.id, secondLead.id]);
});

async function startSlowLoad() {
  const testContext = await startWithSavedWork();
  const response = createDeferred();
  testContext.backend.setHandler('POST /offline/work', () => response.promise);
  await testContext.emitLeadChange(firstLead.id);

  async function finishLoad() {
    response.resolve({ status: 200, body: buildOfflineWork({ leads: [firstLead] }) });
    await flushPromises();
  }

  return { ...testContext, finishLoad };
}

test('discards work that arrives after sign-out', async () => {
  const { store, finishLoad, listSavedLeads } = await startSlowLoad();
  await store.dispatch(signOut('requested'));

  await finishLoad();

  expect(listSavedLeads()).toEqual([]);
});

test('keeps what the user saved while an older load was in flight', async () => {
  const { backend, store, finishLoad, listSavedLeads } = await startSlowLoad();
  backend.setResponse(`PATCH /leads/${firstLead.id}`, { ...firstLead, notes: 'New note' });
  await store.dispatch(leadsApi.endpoints.updateLead.initiate({ leadId: firstLead.id, leadChanges: {} }));

  await finishLoad();

  expect(listSavedLeads()[0]).toMatchObject({ id: firstLead.id, notes: 'New note' });
});

test('clears the device’s caches at sign-out', async () => {
  const { platform, store } = await startWithSavedWork();

  await store.dispatch(signOut('revoked'));

  expect(platform.deviceCaches.clearAllCaches).toHaveBeenCalledTimes(1);
});

test('clears the image and HTTP caches after an erasure', async () => {
  const { backend, emitEvent, platform } = await startWithSavedWork();
  backend.setResponse('GET /erasures', [{ id: firstLead.customerId, itemIds: [firstLead.id] }]);

  await emitEvent({ type: 'customer.erased' });
  await jest.advanceTimersByTimeAsync(2000);

  expect(platform.deviceCaches.clearResponseCaches).toHaveBeenCalledTimes(1);
});
