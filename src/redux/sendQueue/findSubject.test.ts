import { buildLead } from '../../../dev/jest/factories/leads';
import { buildPage } from '../../../dev/jest/factories/pages';
import { startStore } from '../../../dev/jest/startStore';
import { buildEntry, toPages } from '../offlineCache/cacheEntries';
import { responseReceived } from '../offlineCache/offlineCacheSlice';

test('names a queued call after a lead that is saved only as a list row', async () => {
  const { store, submitWrite, getItems } = await startStore({ isOnline: false });
  const lead = buildLead({ customerName: 'Meena Joshi' });
  const entry = buildEntry('listLeadPages', toPages(buildPage([lead])), { search: '' });
  store.dispatch(responseReceived({ entry, receivedAtMs: Date.now() }));

  await submitWrite({ type: 'logInteraction', leadId: lead.id, body: { type: 'call', outcome: 'reached' } });

  expect(getItems()).toMatchObject([{ subject: { name: 'Meena Joshi' } }]);
});
