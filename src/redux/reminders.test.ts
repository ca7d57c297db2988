import { loadOfflineWork } from './offlineCache/loadOfflineWork';
import { discardItem } from './sendQueue/itemThunks';
import { submitWrite } from './sendQueue/submitWrite';
import { selectQueueItems } from './sendQueue/unsentWorkSlice';
import { FakeBackend } from '../../dev/jest/FakeBackend';
import { buildInteraction } from '../../dev/jest/factories/interactions';
import { buildLead } from '../../dev/jest/factories/leads';
import { buildNotification, buildReminder, FOLLOW_UP_TIME } from '../../dev/jest/factories/notifications';
import { serveOfflineWork } from '../../dev/jest/factories/offlineWork';
import { buildPickup } from '../../dev/jest/factories/pickups';
import { flushPromises } from '../../dev/jest/flushPromises';
import { startLiveStore } from '../../dev/jest/startLiveStore';

const CALLBACK_TIME = '2026-06-15T16:00:00+05:30';

/** Saves a lead that is due at `FOLLOW_UP_TIME` and one without a follow-up, then loses the signal. */
async function startOffline({ notificationSettings = [] } = {}) {
  const { backend, platform, profile, store, acceptConnection } = await startLiveStore();
  const [dueLead, otherLead] = [buildLead({ owner: profile }), buildLead({ owner: profile })];
  const colleagueLead = buildLead();
  const pickup = buildPickup();
  const reminders = [
    buildReminder({ itemId: dueLead.id }),
    buildReminder({ kind: 'pickup', itemId: pickup.id }),
  ];
  serveOfflineWork(backend, {
    leads: [dueLead, otherLead, colleagueLead],
    pickups: [pickup],
    notificationSettings,
  }).setResponse('GET /reminders', reminders);
  await acceptConnection();
  await store.dispatch(loadOfflineWork());
  backend.setHandler('GET /reminders', () => null);

  async function queueWrite(write) {
    const result = await store.dispatch(submitWrite(profile.id, write));
    await flushPromises();
    return result;
  }

  return {
    backend,
    store,
    dueLead,
    otherLead,
    colleagueLead,
    pickup,
    queueWrite,
    logCall: (lead, body) =>
      queueWrite({ type: 'logInteraction', leadId: lead.id, body: { type: 'call', ...body } }),
    listTimes: ({ id }) =>
      platform.reminderScheduler.scheduledReminders
        .filter(({ data }) => data.url.endsWith(id))
        .map(({ time }) => time),
  };
}

test('moves a due lead’s reminder by the rule of a queued outcome', async () => {
  const { dueLead, logCall, listTimes } = await startOffline();

  await logCall(dueLead, { outcome: 'reached' });

  expect(listTimes(dueLead)).toEqual([new Date('2026-06-18T10:00:00+05:30')]);
});

test('schedules a reminder for a queued callback', async () => {
  const { otherLead, logCall, listTimes } = await startOffline();

  await logCall(otherLead, { outcome: 'callback', callbackAt: CALLBACK_TIME });

  expect(listTimes(otherLead)).toEqual([new Date(CALLBACK_TIME)]);
});

test('moves the reminder of another lead that a queued call covers', async () => {
  const { dueLead, otherLead, logCall, listTimes } = await startOffline();

  await logCall(otherLead, { outcome: 'callback', callbackAt: CALLBACK_TIME, coversOtherLeads: true });

  expect(listTimes(dueLead)).toEqual([new Date(CALLBACK_TIME)]);
});

test('schedules the first follow-up of a queued lead', async () => {
  const { queueWrite, listTimes } = await startOffline();

  const lead = await queueWrite({
    type: 'createLead',
    body: { customerName: 'Meena', phone: '9811122233', source: 'call' },
  });

  expect(listTimes(lead)).toEqual([new Date('2026-06-15T11:00:00+05:30')]);
});

test('schedules nothing for a colleague’s lead', async () => {
  const { colleagueLead, logCall, listTimes } = await startOffline();

  await logCall(colleagueLead, { outcome: 'reached' });

  expect(listTimes(colleagueLead)).toEqual([]);
});

test('schedules nothing while follow-up alerts are switched off', async () => {
  const { otherLead, logCall, listTimes } = await startOffline({
    notificationSettings: [{ kind: 'follow_up_due', isEnabled: false }],
  });

  await logCall(otherLead, { outcome: 'reached' });

  expect(listTimes(otherLead)).toEqual([]);
});

test('cancels the reminder of a pickup whose failure is queued', async () => {
  const { pickup, queueWrite, listTimes } = await startOffline();
  expect(listTimes(pickup)).toHaveLength(1);

  await queueWrite({
    type: 'failPickup',
    pickupId: pickup.id,
    vehicleId: pickup.vehicleId,
    body: { reason: 'Absent' },
  });

  expect(listTimes(pickup)).toEqual([]);
});

test('restores a reminder when the loss of its lead is discarded', async () => {
  const { dueLead, store, queueWrite, listTimes } = await startOffline();
  await queueWrite({
    type: 'changeLeadStatus',
    leadId: dueLead.id,
    body: { status: 'lost', lostReason: 'Sold' },
  });
  expect(listTimes(dueLead)).toEqual([]);

  await store.dispatch(discardItem(selectQueueItems(store.getState())[0]));
  await flushPromises();

  expect(listTimes(dueLead)).toEqual([new Date(FOLLOW_UP_TIME)]);
});

test('keeps the reminder of an accepted callback when the refresh fails', async () => {
  const { backend, dueLead, logCall, listTimes } = await startOffline();
  backend.setResponse(`POST /leads/${dueLead.id}/interactions`, buildInteraction());

  await logCall(dueLead, { outcome: 'callback', callbackAt: CALLBACK_TIME });

  expect(listTimes(dueLead)).toEqual([new Date(CALLBACK_TIME)]);
});

test.each([
  ['2026-06-15T20:59', false],
  ['2026-06-15T21:00', true],
  ['2026-06-16T07:59', true],
  ['2026-06-16T08:00', false],
])('keeps a follow-up at %s, with isSilent=%s', async (wallClock, isSilent) => {
  const time = `${wallClock}:00+05:30`;
  const backend = new FakeBackend().setResponse('GET /reminders', [
    buildReminder({ scheduledAt: time, remindAt: time }),
  ]);

  const { platform } = await startLiveStore({ backend });

  expect(platform.reminderScheduler.scheduledReminders).toMatchObject([
    { time: new Date(time), data: { isSilent } },
  ]);
});

test('silences only a follow-up’s push at night', async () => {
  jest.setSystemTime(new Date('2026-06-15T23:00:00+05:30'));
  const pushes = [buildNotification(), buildNotification({ kind: 'lead_assigned' })];

  const { platform } = await startLiveStore({
    backend: new FakeBackend().setResponse('GET /pushes/pending', pushes),
  });

  expect(platform.pushGateway.displayedPushes.map(({ data }) => data.isSilent)).toEqual([true, false]);
});
