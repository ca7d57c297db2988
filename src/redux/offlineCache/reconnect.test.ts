import { buildDetailEntry } from './cacheEntries';
import { selectCachedResponses } from './cachedResponses';
import { WORK_LOAD_DELAY_MS } from './loadOfflineWork';
import { responseReceived } from './offlineCacheSlice';
import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { buildLead } from '../../../dev/jest/factories/leads';
import { serveOfflineWork } from '../../../dev/jest/factories/offlineWork';
import { startLiveStore } from '../../../dev/jest/startLiveStore';
import { homeApi } from '../../services/homeApi';

const lead = buildLead();

async function startWithDigests(leads = [lead]) {
  const digests = { [lead.id]: 'lead-1', dueFollowUpPage: 'page-1' };
  const backend = serveOfflineWork(new FakeBackend(), { leads, digests });
  const { store, acceptConnection, socketServer } = await startLiveStore({ backend });
  await acceptConnection();
  await store.dispatch(homeApi.endpoints.getHome.initiate());
  await jest.advanceTimersByTimeAsync(WORK_LOAD_DELAY_MS);

  /** Returns the body of the last request for the work, which the server answers with `changes`. */
  async function reconnectSocket(changes = {}) {
    serveOfflineWork(backend, { workIds: [lead.id], dueFollowUpPage: null, ...changes });
    socketServer.getLastSocket().closeConnection();
    await jest.advanceTimersByTimeAsync(5000);
    await acceptConnection();
    await jest.advanceTimersByTimeAsync(2000);
    return backend.getBodies('POST /offline/work').at(-1);
  }

  const listSaved = endpointName => selectCachedResponses(store.getState(), endpointName);
  return { backend, store, reconnectSocket, listSaved };
}

test('sends the digests of the saved details and pages', async () => {
  const { reconnectSocket } = await startWithDigests();

  expect((await reconnectSocket()).digests).toEqual(['lead-1', 'page-1']);
});

test('sends no digest of a detail in the URL of the reference data', async () => {
  const { backend, reconnectSocket } = await startWithDigests();

  await reconnectSocket();

  expect(backend.getRequests('GET /offline/reference').at(-1).params).toEqual({ digests: ['page-1'] });
});

test('keeps the details and pages that the server omits', async () => {
  const { reconnectSocket, listSaved } = await startWithDigests();

  await reconnectSocket();

  expect(listSaved('getLead')).toMatchObject([{ id: lead.id }]);
  expect(listSaved('listDueFollowUpPages')).toHaveLength(1);
});

test('saves a missed change with its new digest', async () => {
  const { reconnectSocket, listSaved } = await startWithDigests();

  await reconnectSocket({ leads: [{ ...lead, notes: 'New note' }], digests: { [lead.id]: 'lead-2' } });

  expect(listSaved('getLead')).toMatchObject([{ notes: 'New note' }]);
  expect((await reconnectSocket()).digests).toEqual(['lead-2', 'page-1']);
});

test('deletes an item after a missed reassignment', async () => {
  const { reconnectSocket, listSaved } = await startWithDigests();

  await reconnectSocket({ workIds: [], lostIds: [lead.id] });

  expect(listSaved('getLead')).toEqual([]);
});

test('deletes an item and its digest after a missed erasure', async () => {
  const { backend, reconnectSocket, listSaved } = await startWithDigests();
  backend.setResponse('GET /erasures', [{ id: lead.customerId, itemIds: [lead.id] }]);

  const { digests } = await reconnectSocket({ workIds: [] });

  expect([listSaved('getLead'), digests]).toEqual([[], ['page-1']]);
});

test('ignores a digest that another version of the app stored', async () => {
  const { store, reconnectSocket } = await startWithDigests();
  const entry = { ...buildDetailEntry('getLead', lead), digest: { value: 'lead-1', appVersion: '0.0.0' } };
  store.dispatch(responseReceived({ entry, receivedAtMs: Date.now() }));

  expect((await reconnectSocket()).digests).toEqual(['page-1']);
});

test('asks about every item of a large backlog', async () => {
  const { reconnectSocket } = await startWithDigests(Array.from({ length: 280 }, () => buildLead()));

  expect((await reconnectSocket()).staleLeadIds).toHaveLength(280);
});
