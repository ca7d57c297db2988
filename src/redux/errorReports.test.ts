import { buildLead } from '../../dev/jest/factories/leads';
import { buildMoveWrite } from '../../dev/jest/factories/writes';
import { startStore } from '../../dev/jest/startStore';
import { leadsApi } from '../services/leadsApi';

async function listReportedErrors(handler) {
  const { store, backend, platform } = await startStore();
  backend.setHandler('GET /leads/lead-id', handler);
  await store.dispatch(leadsApi.endpoints.getLead.initiate({ leadId: 'lead-id' }));
  return platform.crashReporter.recordError.mock.calls.flat();
}

test('reports the endpoint and field path of a response that fails its schema', async () => {
  const errors = await listReportedErrors(() => ({
    status: 200,
    body: buildLead({ owner: { id: 'Rakesh', name: '' } }),
  }));

  expect(errors.map(error => error.message)).toEqual(['operation=getLead schema rejected fields=[owner.id]']);
});

test('reports the type and stack of an exception, without its message', async () => {
  const [error] = await listReportedErrors(() => {
    throw new RangeError('Rakesh Sharma');
  });

  expect(error.message).toContain('operation=getLead type=RangeError');
  expect(error.stack).toContain('errorReports.test.ts');
  expect(error.message + error.stack).not.toContain('Rakesh');
});

test('does not report a connection failure', async () => {
  expect(await listReportedErrors(() => null)).toEqual([]);
});

test('reports an upload response that fails its schema', async () => {
  const { backend, platform, submitWrite, importPhoto } = await startStore();
  backend.setResponse('POST /media', {});

  await submitWrite(buildMoveWrite('vehicle-id', [await importPhoto()]));

  expect(platform.crashReporter.recordError.mock.lastCall[0].message).toMatch(
    /^operation=uploadMedia schema/,
  );
});
