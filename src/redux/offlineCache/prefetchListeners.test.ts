import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { buildPage } from '../../../dev/jest/factories/pages';
import { buildPickup } from '../../../dev/jest/factories/pickups';
import { buildHome } from '../../../dev/jest/factories/tasks';
import { buildVehicle } from '../../../dev/jest/factories/vehicles';
import { startStore } from '../../../dev/jest/startStore';
import { homeApi } from '../../services/homeApi';

const COMMON_PATHS = [
  '/stages',
  '/follow-up-rules',
  '/users',
  '/vehicles',
  '/vehicles/counts',
  '/leads',
  '/tasks',
];

test.each([
  ['vehicles', buildVehicle()],
  ['pickups', buildPickup()],
])('prefetches the details of %s beyond the preview on Home', async (section, row) => {
  const home = buildHome({ vehicleQueue: 'waiting' });
  const backend = new FakeBackend()
    .setResponse('GET /home', { ...home, counts: { ...home.counts, [section]: 1 } })
    .setResponse(`GET /home/${section}`, buildPage([row]))
    .setResponse(`GET /${section}/${row.id}`, row);
  // A route without a handler is a connection failure, which would stop the prefetch.
  COMMON_PATHS.forEach(path => backend.setError(`GET ${path}`, 404, { code: 'not_found' }));
  const { store } = await startStore({ backend });

  await store.dispatch(homeApi.endpoints.getHome.initiate());
  await jest.advanceTimersByTimeAsync(0);

  expect(backend.getRequests(`GET /${section}/${row.id}`)).toHaveLength(1);
});
