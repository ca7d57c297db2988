import { act, screen, userEvent } from '@testing-library/react-native';
import { v4 as generateUuid } from 'uuid';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { createTestPlatform } from '../../../dev/jest/createTestPlatform';
import { buildMedia } from '../../../dev/jest/factories/media';
import { buildEvidence, buildStageCatalog, buildStageDefinition } from '../../../dev/jest/factories/stages';
import { buildProfile } from '../../../dev/jest/factories/users';
import { buildVehicle } from '../../../dev/jest/factories/vehicles';
import { renderApp } from '../../../dev/jest/renderApp';
import { pressButton, selectOption } from '../../../dev/jest/userActions';
import { i18n } from '../../i18n';
import { writeUnsentWork } from '../../redux/sendQueue/storage';
import { listAttachments, NO_UNSENT_WORK } from '../../redux/sendQueue/unsentWork';

const profile = buildProfile();
const vehicle = buildVehicle({
  stage: 'documents_verified',
  allowedStages: ['collected', 'documents_verified', 'depolluted', 'dismantled', 'certificate_issued'],
});
const MOVE_ROUTE = `POST /vehicles/${vehicle.id}/stage`;
const EVIDENCE_ROUTE = `POST /vehicles/${vehicle.id}/evidence`;
const media = [{ category: 'other', minPhotoCount: 1 }];
const catalog = buildStageCatalog([
  buildStageDefinition('documents_verified', { media }),
  buildStageDefinition('depolluted', { media, requiresLocation: true }),
  buildStageDefinition('dismantled', { media }),
  buildStageDefinition('certificate_issued', { media, fields: [{ field: 'certificateNo', required: true }] }),
]);
const HOUR_MS = 3_600_000;

function buildItem(write, rejection = null) {
  return {
    id: generateUuid(),
    userId: profile.id,
    submittedAtMs: Date.now() - HOUR_MS,
    subject: { name: 'Rakesh Sharma', registrationNumber: null },
    write,
    rejection: rejection && { message: '', httpStatus: 409, ...rejection },
  };
}

function buildPhoto() {
  const id = generateUuid();
  return { id, category: 'other', kind: 'photo', fileName: `${profile.id}_${id}.jpg` };
}

function buildMove(body, rejection) {
  return buildItem(
    { type: 'advanceStage', vehicleId: vehicle.id, attachments: [buildPhoto()], body },
    rejection,
  );
}

async function storeQueue(items) {
  const platform = createTestPlatform();
  const work = { ...NO_UNSENT_WORK, items };
  listAttachments(work).forEach(({ fileName }) => platform.fileStore.fileNames.add(fileName));
  await writeUnsentWork(platform.keyValueStorage, profile.id, work);
  return platform;
}

async function openQueue(items, vehicleChanges = {}) {
  const backend = new FakeBackend()
    .setResponse('GET /stages', catalog)
    .setResponse(`GET /vehicles/${vehicle.id}`, { ...vehicle, ...vehicleChanges })
    .setResponse('POST /media', buildMedia())
    .setResponse(MOVE_ROUTE, vehicle)
    .setResponse(EVIDENCE_ROUTE, vehicle);
  const testContext = await renderApp({ backend, profile, path: 'more', platform: await storeQueue(items) });
  await pressButton(/^Waiting to send/);
  return testContext;
}

test('reopens a duplicate certificate number with its note and photo', async () => {
  const move = buildMove(
    { expectedStage: 'dismantled', certificateNo: 'COD-1', note: 'From VAHAN' },
    { code: 'certificate_in_use' },
  );
  const { backend } = await openQueue([move], { stage: 'dismantled' });

  await pressButton('Edit');
  await userEvent.paste(await screen.findByDisplayValue('COD-1'), 'COD-2');
  await pressButton(i18n.t('stages.actions.certificate_issued'));

  await screen.findByText('Everything is sent');
  expect(backend.getBodies(MOVE_ROUTE)).toMatchObject([
    { certificateNo: 'COD-2', note: 'From VAHAN', mediaIds: [move.write.attachments[0].id] },
  ]);
});

test('sends an edited move with its original time and location, before the move that waits for it', async () => {
  const location = { lat: 1, lng: 2, accuracyMeters: 3 };
  const moves = [
    buildMove({ expectedStage: 'documents_verified', location }, { code: 'requirements_not_met' }),
    buildMove({ expectedStage: 'depolluted' }),
  ];
  const { backend } = await openQueue(moves);

  await pressButton('Edit');
  await pressButton('Mark as depolluted');

  await screen.findByText('Everything is sent');
  const bodies = backend.getBodies(MOVE_ROUTE);
  expect(bodies).toMatchObject([{ id: moves[0].id, location }, { id: moves[1].id }]);
  expect(bodies[0].ageMs).toBeGreaterThanOrEqual(HOUR_MS);
});

test('does not restore a reused photo that the rejected move had removed', async () => {
  const collectionMedia = [buildMedia({ category: 'other' }), buildMedia({ category: 'other' })];
  const move = buildMove({ expectedStage: 'received_at_yard' }, { code: 'requirements_not_met' });
  move.write.reusedMediaIds = [collectionMedia[1].id];
  const evidence = [buildEvidence('collected', { media: collectionMedia })];
  const { backend } = await openQueue([move], { stage: 'received_at_yard', evidence });

  await pressButton('Edit');
  await pressButton(i18n.t('stages.actions.documents_verified'));

  await screen.findByText('Everything is sent');
  expect(backend.getBodies(MOVE_ROUTE)).toMatchObject([
    { mediaIds: [collectionMedia[1].id, move.write.attachments[0].id] },
  ]);
});

test('resends rejected evidence with its note, and without a removed photo', async () => {
  const attachments = [buildPhoto(), buildPhoto()];
  const body = { stage: 'depolluted', note: 'Oil drained' };
  const { backend } = await openQueue([
    buildItem(
      { type: 'addEvidence', vehicleId: vehicle.id, attachments, body },
      { code: 'validation_failed' },
    ),
  ]);

  await pressButton('Edit');
  await pressButton(/^Remove Photo 1/);
  await pressButton('Save');

  await screen.findByText('Everything is sent');
  expect(backend.getBodies(EVIDENCE_ROUTE)).toMatchObject([{ ...body, mediaIds: [attachments[1].id] }]);
});

test('keeps a rejected move when its form is left', async () => {
  await openQueue([buildMove({ expectedStage: 'documents_verified' }, { code: 'requirements_not_met' })]);
  await pressButton('Edit');
  await screen.findByLabelText('Note');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

test('resends a rejected correction with its value, photo and removal', async () => {
  const removedMedia = buildMedia({ category: 'other' });
  const photo = buildPhoto();
  const body = {
    stage: 'certificate_issued',
    certificateNo: 'COD-2',
    supersededMediaIds: [removedMedia.id],
    reason: 'Typo',
  };
  const item = buildItem(
    { type: 'correctStage', vehicleId: vehicle.id, attachments: [photo], body },
    { code: 'certificate_in_use' },
  );
  const evidence = [buildEvidence('certificate_issued', { media: [removedMedia] })];
  const { backend } = await openQueue([item], { stage: 'certificate_issued', evidence });
  const route = `POST /vehicles/${vehicle.id}/corrections`;
  backend.setResponse(route, vehicle);

  await pressButton('Edit');
  await pressButton('Save correction');

  await screen.findByText('Everything is sent');
  expect(backend.getBodies(route)).toMatchObject([{ ...body, mediaIds: [photo.id] }]);
});

test.each([
  [
    'POST /leads/1/interactions',
    'note',
    { type: 'logInteraction', leadId: '1', body: { type: 'visit', outcome: 'reached' } },
  ],
  ['POST /leads/1/status', 'lostReason', { type: 'changeLeadStatus', leadId: '1', body: { status: 'lost' } }],
  ['POST /tasks/1/comments', 'text', { type: 'addComment', taskId: '1', body: { mentions: [profile.id] } }],
  [
    'POST /pickups/1/failure',
    'reason',
    { type: 'failPickup', pickupId: '1', vehicleId: '2', body: { expectedRevision: 3 } },
  ],
  ['PUT /vehicles/1/yard-position', 'yardPosition', { type: 'setYardPosition', vehicleId: '1', body: {} }],
])('edits the rejected write of %s in its sheet', async (route, field, write) => {
  const item = buildItem(
    { ...write, body: { ...write.body, [field]: 'First text' } },
    { code: 'validation_failed' },
  );
  const { backend } = await openQueue([item]);

  await pressButton('Edit');
  await userEvent.paste(screen.getByDisplayValue('First text'), 'Second text');
  await pressButton('Save');

  expect(backend.getBodies(route)).toMatchObject([{ ...write.body, id: item.id, [field]: 'Second text' }]);
});

test.each([
  ['Call', true],
  ['Note', undefined],
])(
  'saves a call that covered other leads as a %s with coversOtherLeads=%s',
  async (typeLabel, expectedValue) => {
    const body = { type: 'call', outcome: 'reached', note: 'Both cars', coversOtherLeads: true };
    const { backend } = await openQueue([
      buildItem({ type: 'logInteraction', leadId: '1', body }, { code: 'validation_failed' }),
    ]);

    await pressButton('Edit');
    await selectOption(typeLabel);
    await pressButton('Save');

    expect(backend.getBodies('POST /leads/1/interactions')[0].coversOtherLeads).toBe(expectedValue);
  },
);

test('explains a rejected start and collection once, and resolves both with Add as evidence', async () => {
  const start = buildItem(
    { type: 'startPickup', pickupId: '1', vehicleId: vehicle.id, body: {} },
    { code: 'pickup_finished' },
  );
  const conflict = { code: 'stage_conflict', currentStage: 'collected', movedByName: 'Vikram Sethi' };
  const { backend } = await openQueue([start, buildMove({ expectedStage: 'pickup_scheduled' }, conflict)]);
  expect(await screen.findByText(/^Vikram Sethi moved this vehicle first/)).toBeOnTheScreen();
  expect(screen.queryByText(/already over/)).not.toBeOnTheScreen();

  await pressButton('Add as evidence');

  await screen.findByText('Everything is sent');
  expect(backend.getRequests(EVIDENCE_ROUTE)).toHaveLength(1);
});

test('names the lower price that Add as evidence does not apply, before it replaces the collection', async () => {
  const priceReduction = { previousPricePaise: 1_800_000, pricePaise: 1_600_000, reason: 'No battery' };
  const { backend } = await openQueue([
    buildMove(
      { expectedStage: 'pickup_scheduled', handover: { priceReduction } },
      { code: 'stage_conflict', currentStage: 'collected' },
    ),
  ]);

  await pressButton('Add as evidence');

  expect(await screen.findByText(/The lower price of ₹16,000 won’t apply yet/)).toBeOnTheScreen();
  expect(backend.getRequests(EVIDENCE_ROUTE)).toEqual([]);
});

test('sends the signed handover of a rejected collection with its evidence', async () => {
  const handover = { missingParts: ['battery'], handedOverBy: 'Amit Gupta', signature: 'M1 1L9 9' };
  const { backend } = await openQueue([
    buildMove(
      { expectedStage: 'pickup_scheduled', handover },
      { code: 'stage_conflict', currentStage: 'collected' },
    ),
  ]);

  await pressButton('Add as evidence');

  await screen.findByText('Everything is sent');
  expect(backend.getBodies(EVIDENCE_ROUTE)).toMatchObject([{ handover }]);
});

test.each([
  ['depolluted', 1, 1],
  ['dismantled', 2, 0],
])(
  'resolves two moves behind a colleague at %s as %i evidence and %i move',
  async (currentStage, evidenceCount, moveCount) => {
    const { backend } = await openQueue([
      buildMove({ expectedStage: 'documents_verified' }, { code: 'stage_conflict', currentStage }),
      buildMove({ expectedStage: 'depolluted' }),
    ]);

    await pressButton('Add as evidence');

    await screen.findByText('Everything is sent');
    expect([EVIDENCE_ROUTE, MOVE_ROUTE].map(route => backend.getRequests(route).length)).toEqual([
      evidenceCount,
      moveCount,
    ]);
  },
);

async function discardFirstOfTwoMoves() {
  const testContext = await openQueue([
    buildMove({ expectedStage: 'documents_verified' }, { code: 'forbidden' }),
    buildMove({ expectedStage: 'depolluted' }),
  ]);
  await userEvent.press((await screen.findAllByRole('button', { name: 'Discard' }))[0]);
  await screen.findByText(/Dismantled depends on it/);
  await userEvent.press(screen.getAllByRole('button', { name: 'Discard' })[1]);
  return testContext;
}

test('turns the move after a discarded one into a checklist with its photo, after a warning', async () => {
  const { backend, platform } = await discardFirstOfTwoMoves();

  expect(await screen.findByText('Unfinished checklists')).toBeOnTheScreen();
  expect(platform.fileStore.fileNames.size).toBe(1);
  expect(backend.getRequests(MOVE_ROUTE)).toEqual([]);
});

test('names the missing stage when that checklist is submitted', async () => {
  const { backend } = await discardFirstOfTwoMoves();
  await pressButton('Continue');

  await pressButton('Mark as dismantled');

  expect(await screen.findByText(/^Record “Depolluted” first/)).toBeOnTheScreen();
  expect(backend.getRequests(MOVE_ROUTE)).toEqual([]);
});

test('shows on Sign in how much work is waiting, without its content', async () => {
  const platform = await storeQueue([buildMove({ expectedStage: 'depolluted' })]);

  await renderApp({ platform, profile: null });

  expect(await screen.findByText(/^1 unsent item, 1 photo\./)).toBeOnTheScreen();
  expect(screen.queryByText(/Rakesh|Dismantled/)).not.toBeOnTheScreen();
});

test('tells a deactivated user about their unfinished checklist', async () => {
  const { backend, platform } = await discardFirstOfTwoMoves();
  backend
    .setError('GET /me', 401, { code: 'unauthorized' })
    .setError('POST /auth/refresh', 401, { code: 'unauthorized' });

  await act(async () => platform.appLifecycle.emit(true));

  expect(await screen.findByText(/^1 unfinished checklist, 1 photo\./)).toBeOnTheScreen();
});
