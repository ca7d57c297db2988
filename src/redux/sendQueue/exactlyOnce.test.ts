import fc from 'fast-check';
import { v4 as generateUuid } from 'uuid';

import { editItem } from './itemThunks';
import { submitWrite } from './submitWrite';
import { buildErrorResponse, FakeBackend } from '../../../dev/jest/FakeBackend';
import { createDeferred } from '../../../dev/jest/createDeferred';
import { buildMedia } from '../../../dev/jest/factories/media';
import { TEST_USER_ID } from '../../../dev/jest/factories/users';
import { buildVehicle } from '../../../dev/jest/factories/vehicles';
import { buildMoveWrite } from '../../../dev/jest/factories/writes';
import { flushPromises } from '../../../dev/jest/flushPromises';
import { startStore } from '../../../dev/jest/startStore';
import { runBackgroundSync } from '../backgroundSync';

const VEHICLES = [buildVehicle(), buildVehicle()];

const commandArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constant('move'), vehicleIndex: fc.nat(1), photoCount: fc.nat(2) }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('write'),
      writeType: fc.constantFrom(
        'createLead',
        'logInteraction',
        'changeLeadStatus',
        'createTask',
        'addComment',
        'completeTask',
      ),
    }),
  },
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constant('fault'),
      fault: fc.constantFrom('none', 'lostRequest', 'lostResponse', 'pendingResponse', 'rejection'),
    }),
  },
  fc.record({ type: fc.constantFrom('recovery', 'yardPosition'), vehicleIndex: fc.nat(1) }),
  fc.constant({ type: 'shipment' }),
  fc.record({ type: fc.constant('restart'), isOnline: fc.boolean() }),
  fc.record({ type: fc.constant('connectivity'), isOnline: fc.boolean() }),
  fc.constant({ type: 'backgroundSync' }),
  fc.constant({ type: 'edit' }),
  fc.constant({ type: 'wait' }),
);

/** Applies each id once, as the server does. Each request consumes the first of `faults`. */
function createServer() {
  const faults = [];
  const contentById = new Map();
  const violations = [];
  const backend = new FakeBackend();

  function serveRoute(route, responseBody, parentId) {
    backend.setHandler(route, ({ body }) => {
      const content = body instanceof FormData ? { id: body.getAll('id')[0] } : { ...body, ageMs: 0 };
      const { id, mediaIds = [], relatedId, slipMediaId } = content;
      const fault = faults.shift();
      if (fault === 'lostRequest') {
        return null;
      }
      if (fault === 'rejection' && !contentById.has(id)) {
        return buildErrorResponse(422, { code: 'validation_failed' });
      }
      if (
        [...mediaIds, relatedId, slipMediaId, parentId].some(
          requiredId => requiredId && !contentById.has(requiredId),
        )
      ) {
        violations.push(`route=${route} refers to an id that was not applied`);
      }
      if (contentById.has(id) && contentById.get(id) !== JSON.stringify(content)) {
        violations.push(`route=${route} repeats an id with other content`);
      }
      contentById.set(id, JSON.stringify(content));
      if (fault === 'pendingResponse') {
        return createDeferred().promise;
      }
      return fault === 'lostResponse' ? null : { status: 200, body: responseBody ?? { id } };
    });
  }

  serveRoute('POST /media', buildMedia());
  serveRoute('POST /leads');
  serveRoute('POST /tasks');
  serveRoute('POST /materials/entries');
  for (const vehicle of VEHICLES) {
    serveRoute(`POST /vehicles/${vehicle.id}/stage`, vehicle);
    serveRoute(`PUT /vehicles/${vehicle.id}/yard-position`, vehicle);
  }
  return { backend, faults, violations, serveRoute, listAppliedIds: () => [...contentById.keys()] };
}

async function checkCommands(commands) {
  const { backend, faults, violations, serveRoute, listAppliedIds } = createServer();
  const expectedIdsByTarget = new Map();
  const mediaIds = [];
  let app = await startStore({ backend });
  let leadId;
  let taskId;

  async function queueWrite(write, targetId) {
    const id = generateUuid();
    // A rejection of the first attempt would return a write that is not deferred to its form.
    const mode = faults.includes('rejection') ? 'deferred' : 'action';
    app.store.dispatch(submitWrite(TEST_USER_ID, write, { id, mode }));
    expectedIdsByTarget.set(targetId ?? id, [...(expectedIdsByTarget.get(targetId) ?? []), id]);
    await flushPromises();
    return id;
  }

  /** Queues a write on the newest lead or task, which may itself be unsent. */
  async function queueLeadOrTaskWrite(type) {
    const isLeadAction = type === 'logInteraction' || type === 'changeLeadStatus';
    if (type === 'createLead' || (isLeadAction && !leadId)) {
      leadId = await queueWrite({ type: 'createLead', body: { customerName: 'Meena Iyer' } });
      ['interactions', 'status'].forEach(path => serveRoute(`POST /leads/${leadId}/${path}`, null, leadId));
    } else if (isLeadAction) {
      await queueWrite({ type, leadId, body: {} }, leadId);
    } else if (type === 'createTask' || !taskId) {
      taskId = await queueWrite({ type: 'createTask', body: { title: 'Visit', relatedId: leadId } });
      ['comments', 'done'].forEach(path => serveRoute(`POST /tasks/${taskId}/${path}`, null, taskId));
    } else {
      await queueWrite({ type, taskId, body: {} }, taskId);
    }
  }

  async function editRejectedItems() {
    for (const item of app.getItems().filter(({ rejection }) => rejection)) {
      await app.store.dispatch(
        editItem(item, { ...item.write, body: { ...item.write.body, note: generateUuid() } }),
      );
    }
  }

  for (const command of commands) {
    const vehicleId = VEHICLES[command.vehicleIndex]?.id;
    if (command.type === 'move') {
      const photos = await Promise.all(Array.from({ length: command.photoCount }, app.importPhoto));
      mediaIds.push(...photos.map(({ id }) => id));
      await queueWrite(buildMoveWrite(vehicleId, photos), vehicleId);
    } else if (command.type === 'recovery') {
      await queueWrite(
        { type: 'createMaterialEntry', body: { kind: 'recovery', vehicleId, weights: [] } },
        vehicleId,
      );
    } else if (command.type === 'shipment') {
      const slip = await app.importPhoto();
      mediaIds.push(slip.id);
      await queueWrite({ type: 'createMaterialEntry', slip, body: { kind: 'shipment', weights: [] } });
    } else if (command.type === 'yardPosition') {
      await queueWrite({ type: 'setYardPosition', vehicleId, body: { yardPosition: 'Row B' } }, vehicleId);
    } else if (command.type === 'write') {
      await queueLeadOrTaskWrite(command.writeType);
    } else if (command.type === 'fault') {
      faults.push(command.fault);
    } else if (command.type === 'restart') {
      app = await startStore({ ...app.killProcess(), isOnline: command.isOnline });
    } else if (command.type === 'connectivity') {
      await app.setOnline(command.isOnline);
    } else if (command.type === 'backgroundSync') {
      app.store.dispatch(runBackgroundSync());
    } else if (command.type === 'edit') {
      await editRejectedItems();
    }
    await jest.advanceTimersByTimeAsync(command.type === 'wait' ? 10_000 : 0);
  }
  // Only the background task sends what is left, because the store believes that it is offline.
  faults.length = 0;
  backend.isReachable = false;
  app = await startStore({ ...app.killProcess(), isOnline: false });
  await editRejectedItems();
  backend.isReachable = true;
  await app.store.dispatch(runBackgroundSync());
  app.killProcess();
  jest.clearAllTimers();

  const appliedIds = listAppliedIds();
  const expectedSequences = [...expectedIdsByTarget.values()];
  expect([...appliedIds].sort()).toEqual([...expectedSequences.flat(), ...mediaIds].sort());
  expect(expectedSequences.map(ids => appliedIds.filter(id => ids.includes(id)))).toEqual(expectedSequences);
  expect(violations).toEqual([]);
  expect(app.getItems()).toEqual([]);
  expect(app.platform.fileStore.fileNames.size).toBe(0);
}

test('applies every action once and in order over faults, edits, restarts and background runs', async () => {
  const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 50, size: 'max' });
  await fc.assert(fc.asyncProperty(commandsArbitrary, checkCommands), { seed: 20260615, numRuns: 100 });
});
