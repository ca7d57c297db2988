import { drawSignature } from '../../../e2e/support/drawSignature';
import { VEHICLE_PHOTOS } from '../../../e2e/support/factories';
import type { Role, Stage } from '../../../src/services/generated/api';
import {
  addSteps,
  buildErrorResponse,
  buildErrorScene,
  buildLoadingScene,
  type FeatureScenes,
  overrideResponse,
  type Scene,
} from '../scene';
import { addMedia, expectText, fillField, goOffline, pressButton, toggleCheckbox } from '../steps';

export const CERTIFICATE_IN_USE = buildErrorResponse(409, { code: 'certificate_in_use' });

/** Opens the checklist of the stage after `currentStage`. */
export function openChecklist(role: Role, currentStage: Stage): Scene {
  return {
    role,
    path: data => `/vehicles/${data.vehicleIdsByStage[currentStage]}`,
    steps: [pressButton('vehicles.detail.advance')],
  };
}

const collected: Scene = {
  role: 'agent',
  path: data => `/vehicles/${data.orders.started.id}`,
  steps: [pressButton('vehicles.detail.advance')],
};
const received = openChecklist('yard', 'collected');
const verified = openChecklist('compliance', 'received_at_yard');
const depolluted = openChecklist('yard', 'documents_verified');
const dismantled = openChecklist('yard', 'depolluted');
const certified = openChecklist('compliance', 'dismantled');
const deregistered = openChecklist('compliance', 'certificate_issued');
const closed = openChecklist('compliance', 'registration_cancelled');

const collectedComplete = addSteps(
  collected,
  addMedia('media.categories.vehicle', [...VEHICLE_PHOTOS, 'walkaround.mp4']),
  addMedia('media.categories.registration_document', ['registration-document.jpg'], 'media.takePhoto'),
);
const priceSheet = addSteps(
  collected,
  addMedia('media.categories.vehicle', VEHICLE_PHOTOS.slice(1, 3)),
  pressButton('forms.optional.handover'),
  toggleCheckbox('stages.handover.parts.battery'),
  pressButton('payments.agreedPrice'),
);
const signatureSheet = addSteps(
  priceSheet,
  fillField('stages.handover.price.label', '16000'),
  fillField('common.reason.label', 'No battery'),
  pressButton('payments.price.save'),
  pressButton('stages.handover.signature'),
  (app, t) => drawSignature(app.getByRole('img', t('stages.handover.signHere'))),
);
const draft = addSteps(
  received,
  addMedia('media.categories.other', ['walkaround.mp4', 'weighbridge-slip.jpg']),
  expectText('queue.drafts.saved'),
);
const correction: Scene = {
  role: 'yard',
  path: data => `/vehicles/${data.vehicleIdsByStage.received_at_yard}`,
  steps: [pressButton('common.moreActions'), pressButton('vehicles.correction.action')],
};

export const stages = {
  StageForm: {
    gasCylinder: { ...depolluted, path: data => `/vehicles/${data.orders.corrected.id}` },
    weightCheck: addSteps(
      received,
      fillField('stages.fields.weightKg', '9500'),
      pressButton('stages.actions.received_at_yard'),
    ),
    loading: buildLoadingScene(received, '/stages'),
    error: buildErrorScene(received, '/stages'),
    offline: addSteps(received, goOffline),
    collected,
    collectedWithoutPrice: overrideResponse(collected, '/vehicles/*', { patch: { agreedPricePaise: null } }),
    collectedInvalid: addSteps(collected, pressButton('stages.actions.collected')),
    collectedComplete,
    priceSheetInvalid: addSteps(priceSheet, pressButton('payments.price.save')),
    signatureSheet,
    handover: addSteps(signatureSheet, pressButton('common.done')),
    received,
    receivedInvalid: addSteps(received, pressButton('stages.actions.received_at_yard')),
    verified,
    verifiedInvalid: addSteps(verified, pressButton('stages.actions.documents_verified')),
    depolluted,
    depollutedInvalid: addSteps(depolluted, pressButton('stages.actions.depolluted')),
    dismantled,
    dismantledInvalid: addSteps(dismantled, pressButton('stages.actions.dismantled')),
    certified,
    certifiedInvalid: addSteps(certified, pressButton('stages.actions.certificate_issued')),
    certifiedDuplicate: addSteps(
      overrideResponse(certified, '/vehicles/*/stage', CERTIFICATE_IN_USE),
      fillField('stages.fields.certificateNo', 'COD2026DL004417'),
      pressButton('stages.actions.certificate_issued'),
      expectText('errors.certificate_in_use'),
    ),
    deregistered,
    deregisteredInvalid: addSteps(deregistered, pressButton('stages.actions.registration_cancelled')),
    closed,
    closedWithAmountDue: overrideResponse(closed, '/vehicles/*', {
      patch: { balance: { isUnpaid: true, paidPaise: 1_000_000, duePaise: 850_000 } },
    }),
    correction,
    correctionInvalid: addSteps(correction, pressButton('vehicles.correction.save')),
    draft,
    videoViewer: addSteps(draft, (app, t) =>
      app.pressButton(
        t('media.itemLabel', {
          kind: t('media.kinds.video'),
          number: 1,
          category: t('media.categories.other'),
        }),
      ),
    ),
    discardDraftSheet: addSteps(draft, pressButton('queue.drafts.discard')),
    removePhotoSheet: addSteps(draft, pressButton('media.removeItem')),
    cameraDeniedSheet: addSteps(
      { ...received, device: { isCameraDenied: true } },
      pressButton('media.takePhoto'),
    ),
    locationDeniedSheet: addSteps(
      { ...collectedComplete, device: { locationState: 'permissionDenied' } },
      pressButton('stages.actions.collected'),
    ),
  },
} satisfies FeatureScenes;
