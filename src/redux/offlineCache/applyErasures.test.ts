import { v4 as generateUuid } from 'uuid';

import { selectCachedResponses } from './cachedResponses';
import { buildLead } from '../../../dev/jest/factories/leads';
import { startLiveStore } from '../../../dev/jest/startLiveStore';
import { leadsApi } from '../../services/leadsApi';

const [erasedLead, otherLead] = [buildLead(), buildLead()];
const ERASURES = [{ id: generateUuid(), itemIds: [erasedLead.id] }];

async function startWithCachedLeads() {
  const testContext = await startLiveStore();
  const { backend, store, emitEvent } = testContext;

  async function fetchLeads() {
    for (const lead of [erasedLead, otherLead]) {
      backend.setResponse(`GET /leads/${lead.id}`, lead);
      await store.dispatch(leadsApi.endpoints.getLead.initiate({ leadId: lead.id }, { subscribe: false }));
    }
  }

  async function emitErasure() {
    await emitEvent({ type: 'customer.erased' });
    await jest.advanceTimersByTimeAsync(2000);
  }

  await fetchLeads();
  const listCachedIds = () => selectCachedResponses(store.getState(), 'getLead').map(({ id }) => id);
  return { ...testContext, fetchLeads, emitErasure, listCachedIds };
}

test('deletes the cached copy of an erased lead after the event', async () => {
  const { backend, acceptConnection, emitErasure, listCachedIds } = await startWithCachedLeads();
  await acceptConnection();
  backend.setResponse('GET /erasures', ERASURES);

  await emitErasure();

  expect(listCachedIds()).toEqual([otherLead.id]);
});

test('applies an erasure that happened while the phone was disconnected', async () => {
  const { backend, acceptConnection, listCachedIds } = await startWithCachedLeads();
  backend.setResponse('GET /erasures', ERASURES);

  await acceptConnection();

  expect(listCachedIds()).toEqual([otherLead.id]);
});

test('keeps a response that was fetched after the erasure was applied', async () => {
  const { backend, acceptConnection, fetchLeads, emitErasure, listCachedIds } = await startWithCachedLeads();
  backend.setResponse('GET /erasures', ERASURES);
  await acceptConnection();
  await fetchLeads();

  await emitErasure();

  expect(listCachedIds()).toContain(erasedLead.id);
});
