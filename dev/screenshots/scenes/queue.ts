import { openChecklist } from './stages';
import { LONG_NAME } from '../longText';
import type { ResponseOverride } from '../page/types';
import {
  addSteps,
  buildErrorResponse,
  type FeatureScenes,
  overrideRefetch,
  overrideResponse,
  type Scene,
} from '../scene';
import {
  addMedia,
  expectText,
  fillField,
  goOffline,
  goOnline,
  pressButton,
  selectOption,
  type Step,
} from '../steps';

const STAGE_CONFLICT = buildErrorResponse(409, {
  code: 'stage_conflict',
  currentStage: 'received_at_yard',
  movedByName: 'Manoj Tiwari',
});

/** Also waits for the confirmation toast to expire, because it covers the end of the page. */
export const waitUntilQueued: Step = async (app, t) => {
  await expectText('queue.pendingCount')(app, t);
  await app.getByText(t('queue.causes.offline')).waitFor({ state: 'hidden' });
};
const openMoreTab: Step = (app, t) => app.openTab(t('common.tabs.More'));

const draft = addSteps(
  openChecklist('yard', 'collected'),
  fillField('stages.fields.weightKg', '1,040'),
  addMedia('media.categories.other', ['weighbridge-slip.jpg']),
);
const leftDraft = addSteps(draft, expectText('queue.drafts.saved'), pressButton('common.back'));
const pendingMove = addSteps(
  draft,
  goOffline,
  pressButton('stages.actions.received_at_yard'),
  waitUntilQueued,
);
const savedLeadToast: Scene = {
  role: 'telecaller',
  path: '/leads',
  steps: [
    pressButton('leads.list.add'),
    goOffline,
    fillField('leads.form.phone', '9711300001'),
    fillField('leads.form.name', LONG_NAME),
    pressButton('leads.form.save'),
    expectText('queue.causes.offline'),
  ],
};
const pendingLead = addSteps(savedLeadToast, waitUntilQueued);
const savedCallToast: Scene = {
  role: 'admin',
  path: data => `/leads/${data.interestedLeadId}`,
  steps: [
    pressButton('interactions.log'),
    goOffline,
    selectOption('interactions.outcomes.reached'),
    pressButton('common.save'),
    expectText('queue.causes.offline'),
  ],
};

export function rejectItem(scene: Scene, requestPath: string, response: ResponseOverride): Scene {
  return addSteps(overrideResponse(scene, requestPath, response), goOnline, pressButton('queue.failedCount'));
}

export const rejectedMove = rejectItem(pendingMove, '/vehicles/*/stage', STAGE_CONFLICT);
const releasedMove = rejectItem(
  pendingMove,
  '/vehicles/*/stage',
  buildErrorResponse(409, { code: 'vehicle_held' }),
);
const heldMove = overrideRefetch(releasedMove, '/vehicles/*', { patch: { holdReason: 'Theft flag' } });
const rejectedFile = rejectItem(
  pendingMove,
  '/media',
  buildErrorResponse(422, { code: 'unsupported_media' }),
);

const pendingStart: Scene = {
  role: 'agent',
  path: data => `/pickups/${data.orders.booked.pickupId}`,
  steps: [goOffline, pressButton('pickups.detail.start'), waitUntilQueued],
};

const openedLead = addSteps(pendingLead, pressButton(new RegExp(`^${LONG_NAME}`)));
const rejectedLead = rejectItem(
  addSteps(
    openedLead,
    pressButton('interactions.log'),
    selectOption('interactions.outcomes.no_answer'),
    pressButton('common.save'),
    waitUntilQueued,
  ),
  '/leads',
  buildErrorResponse(422, { code: 'invalid_phone' }),
);

/** Loses the signal once the user's work is saved. */
export const goOfflineWithWork: Step = async (app, t) => {
  await goOffline(app, t);
  await Promise.all([app.page.waitForResponse(/offline\/work/), goOnline(app, t)]);
  await app.page.evaluate(() => window.harness.waitUntilIdle());
  await goOffline(app, t);
};
const savedLeads: Scene = {
  role: 'telecaller',
  path: '/home',
  steps: [
    goOfflineWithWork,
    (app, t) => app.openTab(t('common.tabs.Leads')),
    expectText('offline.savedList.title'),
  ],
};
const DUPLICATE = { matchedField: 'phone', ownerName: 'Neha Gupta', lead: null, vehicleId: null };
const signOutSheet = addSteps(pendingLead, openMoreTab, pressButton('account.more.signOut'));

export const queue = {
  EditQueueItem: { lead: addSteps(rejectedLead, pressButton('common.edit')) },
  LeadDetail: { unsent: openedLead, toast: savedCallToast },
  NotificationSettings: {
    lateAlarms: { role: 'agent', path: '/notification-settings', device: { areExactAlarmsDenied: true } },
  },
  // A real sign-out would end the session that the other scenes share.
  SignIn: {
    unsentWork: addSteps(
      overrideResponse(signOutSheet, '/auth/logout', 'pending'),
      pressButton('account.more.signOut'),
      expectText('offline.unsentWork.signInTitle'),
    ),
  },
  SendQueue: {
    empty: { role: 'yard', path: '/more', steps: [pressButton('queue.title')] },
    draft: addSteps(leftDraft, pressButton('common.back'), openMoreTab, pressButton('queue.title')),
    pendingMove: addSteps(pendingMove, pressButton('common.offline')),
    pendingLead: addSteps(pendingLead, pressButton('common.offline')),
    rejectedMove,
    rejectedFile,
    rejectedLead,
    dependentsSheet: addSteps(rejectedLead, (app, t) =>
      app.getByRole('button', t('queue.discard.action')).first().tap(),
    ),
    heldMove,
    heldMoveRetried: addSteps(heldMove, pressButton('queue.retry'), expectText('queue.rejectedAgain')),
    releasedMove,
    changedPickup: rejectItem(
      pendingStart,
      '/pickups/*/start',
      buildErrorResponse(409, { code: 'pickup_changed' }),
    ),
    discardSheet: addSteps(rejectedMove, pressButton('queue.discard.action')),
    evidenceSheet: addSteps(releasedMove, pressButton('queue.evidence.action')),
    skipFileSheet: addSteps(rejectedFile, pressButton('queue.skipFile.action')),
  },
  Leads: {
    pendingLead,
    toastWithAction: savedLeadToast,
    saved: savedLeads,
    sentDuplicate: addSteps(
      { ...pendingLead, responses: { '/leads/duplicates': { status: 200, body: [DUPLICATE] } } },
      goOnline,
      expectText('offline.duplicate.title'),
    ),
  },
  More: { signOutSheet },
  StageForm: {
    outdatedDraft: addSteps(
      overrideRefetch(draft, '/vehicles/*', { patch: { stage: 'received_at_yard' } }),
      expectText('queue.drafts.outdatedTitle'),
    ),
  },
  VehicleDetail: {
    pendingMove,
    rejectedMove: addSteps(rejectedMove, pressButton('common.back')),
    pendingEvidence: addSteps(
      rejectedMove,
      goOffline,
      pressButton('queue.evidence.action'),
      pressButton('common.back'),
    ),
    draft: leftDraft,
  },
  PickupDetail: { pendingStart },
  TaskDetail: {
    pendingComment: {
      role: 'compliance',
      path: data => `/tasks/${data.longTaskId}`,
      steps: [
        goOffline,
        fillField('tasks.comments.label', 'The bank will send it on Friday.'),
        pressButton('tasks.comments.send'),
        waitUntilQueued,
      ],
    },
  },
} satisfies FeatureScenes;
