import { randomUUID } from 'node:crypto';

import { addSteps, buildErrorResponse, overrideResponse, SERVER_ERROR } from '../scene';
import type { FeatureScenes, Scene } from '../scene';
import { expectText, fillField, pressButton } from '../steps';

const ID_CONFLICT = buildErrorResponse(409, { code: 'id_conflict' });

const submittedLead: Scene = {
  role: 'telecaller',
  path: '/leads',
  steps: [
    pressButton('leads.list.add'),
    fillField('leads.form.phone', '9711300002'),
    fillField('leads.form.name', 'Harpreet Kaur'),
    pressButton('leads.form.save'),
  ],
};

function buildRejectedConversion(code: 'registration_in_process' | 'registration_closed'): Scene {
  return {
    role: 'admin',
    path: data => `/leads/${data.longLeadId}`,
    responses: { '/leads/*/convert': buildErrorResponse(409, { code, vehicleId: randomUUID() }) },
    steps: [pressButton('leads.convert.action'), pressButton('leads.convert.confirm')],
  };
}

/** States in which the server did not apply what the user submitted. */
export const conflicts = {
  NewLead: {
    sendLater: addSteps(
      overrideResponse(submittedLead, '/leads', SERVER_ERROR),
      expectText('queue.sendLater'),
    ),
    earlierAttempt: addSteps(
      overrideResponse(submittedLead, '/leads', ID_CONFLICT),
      expectText('common.earlierAttempt.title'),
    ),
  },
  LeadDetail: {
    registrationInProcess: buildRejectedConversion('registration_in_process'),
    registrationClosed: buildRejectedConversion('registration_closed'),
  },
  PickupDetail: {
    reportedCollection: {
      role: 'agent',
      path: data => `/pickups/${data.orders.booked.pickupId}`,
      responses: { '/pickups/*': { patch: { reportedCollectorName: 'Deepak Verma' } } },
    },
  },
} satisfies FeatureScenes;
