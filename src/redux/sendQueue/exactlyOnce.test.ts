import fc from 'fast-check';

import { selectAwaitedItemIds } from './attemptsSlice';
import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { createDeferred } from '../../../dev/jest/createDeferred';
import { buildMedia } from '../../../dev/jest/factories/media';
import { buildVehicle } from '../../../dev/jest/factories/vehicles';
import { buildMoveWrite } from '../../../dev/jest/factories/writes';
import { startStore } from '../../../dev/jest/startStore';

const VEHICLES = [buildVehicle(), buildVehicle()];

const commandArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constant('enqueue'), vehicleIndex: fc.nat(1), photoCount: fc.nat(2) }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('fault'),
      fault: fc.constantFrom('none', 'lostRequest', 'lostResponse', 'pendingResponse'),
    }),
  },
  fc.record({ type: fc.constant('restart'), isOnline: fc.boolean() }),
  fc.record({ type: fc.constant('connectivity'), isOnline: fc.boolean() }),
  fc.constant({ type: 'wait' }),
);

/** Applies each id once, as the server does. Each request consumes the first of `faults`. */
function createServer() {
  const faults = [];
  const appliedIds = VEHICLES.map(() => new Set());
  const uploadedIds = new Set();
  const missingMediaIds = [];

  const createFaultyHandler =
    (applyRequest, responseBody) =>
    ({ body }) => {
      const fault = faults.shift();
      if (fault === 'lostRequest') {
        return null;
      }
      applyRequest(body);
      if (fault === 'pendingResponse') {
        return createDeferred().promise;
      }
      return fault === 'lostResponse' ? null : { status: 200, body: responseBody };
    };

  const backend = new FakeBackend().setHandler(
    'POST /media',
    createFaultyHandler(form => uploadedIds.add(form.getAll('id')[0]), buildMedia()),
  );
  VEHICLES.forEach((vehicle, vehicleIndex) => {
    function applyMove({ id, mediaIds }) {
      appliedIds[vehicleIndex].add(id);
      missingMediaIds.push(...mediaIds.filter(mediaId => !uploadedIds.has(mediaId)));
    }
    backend.setHandler(`POST /vehicles/${vehicle.id}/stage`, createFaultyHandler(applyMove, vehicle));
  });
  return { backend, faults, appliedIds, missingMediaIds };
}

async function checkCommands(commands) {
  const { backend, faults, appliedIds, missingMediaIds } = createServer();
  const expectedIds = VEHICLES.map(() => []);
  let app = await startStore({ backend });

  for (const command of commands) {
    if (command.type === 'enqueue') {
      const photos = await Promise.all(Array.from({ length: command.photoCount }, app.importPhoto));
      app.submitWrite(buildMoveWrite(VEHICLES[command.vehicleIndex].id, photos));
      expectedIds[command.vehicleIndex].push(selectAwaitedItemIds(app.store.getState()).at(-1));
    } else if (command.type === 'fault') {
      faults.push(command.fault);
    } else if (command.type === 'restart') {
      app = await startStore({ ...app.killProcess(), isOnline: command.isOnline });
    } else if (command.type === 'connectivity') {
      await app.setOnline(command.isOnline);
    }
    await jest.advanceTimersByTimeAsync(command.type === 'wait' ? 10_000 : 0);
  }
  faults.length = 0;
  app = await startStore(app.killProcess());
  app.killProcess();
  jest.clearAllTimers();

  expect(appliedIds.map(ids => [...ids])).toEqual(expectedIds);
  expect(missingMediaIds).toEqual([]);
  expect(app.getItems()).toEqual([]);
  expect(app.platform.fileStore.fileNames.size).toBe(0);
}

test('applies every action once and in order over lost requests, lost responses and restarts', async () => {
  const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 25, size: 'max' });
  await fc.assert(fc.asyncProperty(commandsArbitrary, checkCommands), { seed: 20260615, numRuns: 100 });
});
