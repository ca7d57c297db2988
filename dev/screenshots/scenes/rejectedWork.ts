import { rejectedMove, rejectItem, waitUntilQueued } from './queue';
import { stages } from './stages';
import { drawSignature } from '../../../e2e/support/drawSignature';
import { buildOrderRecord } from '../../jest/factories/vehicles';
import { addSteps, buildErrorResponse, type FeatureScenes, type Scene } from '../scene';
import { expectText, fillField, goOffline, pressButton } from '../steps';

const INVALID_INPUT = buildErrorResponse(422, { code: 'validation_failed' });
const LOWER_PRICE_RECORD = buildOrderRecord({ kind: 'handover_price', pricePaise: 1_600_000 });

const pendingPosition: Scene = {
  role: 'yard',
  path: data => `/vehicles/${data.vehicleIdsByStage.documents_verified}`,
  steps: [
    (app, t) => app.getByRole('button', new RegExp(`^${t('stages.fields.yardPosition')}`)).tap(),
    goOffline,
    fillField('stages.fields.yardPosition', 'Row C, bay 12'),
    pressButton('common.save'),
    waitUntilQueued,
  ],
};

const rejectedCollection = rejectItem(
  addSteps(
    stages.StageForm.collectedComplete,
    pressButton('forms.optional.handover'),
    pressButton('payments.agreedPrice'),
    fillField('stages.handover.price.label', '16000'),
    fillField('common.reason.label', 'No battery'),
    pressButton('payments.price.save'),
    pressButton('stages.handover.signature'),
    (app, t) => drawSignature(app.getByRole('img', t('stages.handover.signHere'))),
    pressButton('common.done'),
    goOffline,
    pressButton('stages.actions.collected'),
    waitUntilQueued,
  ),
  '/vehicles/*/stage',
  buildErrorResponse(409, { code: 'stage_conflict', currentStage: 'collected', movedByName: 'Manoj Tiwari' }),
);
const lowerPriceSheet = addSteps(rejectedCollection, pressButton('queue.evidence.action'));

/** What a user can still do with work that the server has rejected or a manager undoes. */
export const rejectedWork = {
  SendQueue: {
    editPosition: addSteps(
      rejectItem(pendingPosition, '/vehicles/*/yard-position', INVALID_INPUT),
      pressButton('common.edit'),
    ),
    editEvidence: addSteps(
      { ...rejectedMove, responses: { ...rejectedMove.responses, '/vehicles/*/evidence': INVALID_INPUT } },
      pressButton('queue.evidence.action'),
      pressButton('common.edit'),
    ),
    lowerPriceSheet,
  },
  VehicleDetail: {
    addedHandover: addSteps(
      lowerPriceSheet,
      goOffline,
      (app, t) => app.getByRole('button', t('queue.evidence.action')).last().tap(),
      pressButton('common.back'),
      expectText('queue.evidence.title'),
    ),
    lowerPriceRollback: {
      role: 'manager',
      path: data => `/vehicles/${data.vehicleIdsByStage.collected}`,
      responses: { '/vehicles/*': { patch: { orderRecords: [LOWER_PRICE_RECORD] } } },
      steps: [pressButton('common.moreActions'), pressButton('vehicles.rollback.action')],
    },
  },
} satisfies FeatureScenes;
