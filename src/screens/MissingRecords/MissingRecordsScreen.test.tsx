import { screen, waitFor } from '@testing-library/react-native';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { buildMedia } from '../../../dev/jest/factories/media';
import { buildPage } from '../../../dev/jest/factories/pages';
import { buildComplianceUser } from '../../../dev/jest/factories/papers';
import { buildStageCatalog, buildStageDefinition } from '../../../dev/jest/factories/stages';
import { buildVehicle } from '../../../dev/jest/factories/vehicles';
import { openStageForm } from '../../../dev/jest/openScreens';
import { renderApp } from '../../../dev/jest/renderApp';
import { fillField, pressButton, selectOption } from '../../../dev/jest/userActions';
import type { MissingRecord, VehicleDetail } from '../../services/generated/api';

async function openMissingRecords(missingRecord: MissingRecord, overrides: Partial<VehicleDetail> = {}) {
  const vehicle = buildVehicle({
    stage: 'closed',
    missingRecords: [missingRecord],
    canCompleteFile: true,
    ...overrides,
  });
  const path = `/vehicles/${vehicle.id}` as const;
  const routes = {
    fill: `POST ${path}/missing-records/${missingRecord}`,
    waiver: `PUT ${path}/missing-records/${missingRecord}/waiver`,
    certificate: `PATCH ${path}/certificates/scrapping`,
  } as const;
  const backend = new FakeBackend()
    .setResponse('GET /missing-records', buildPage([vehicle]))
    .setResponse('GET /missing-records/counts', {
      totalCount: 1,
      groups: [{ group: 'cutout', vehicleCount: 1 }],
    })
    .setResponse('GET /stages', buildStageCatalog([]))
    .setResponse('POST /media', buildMedia())
    .setResponse(`GET ${path}`, vehicle);
  Object.values(routes).forEach(route => backend.setResponse(route, vehicle));
  const testContext = await renderApp({ path: 'missing-records', profile: buildComplianceUser(), backend });
  await screen.findByText('Closed');
  return { ...testContext, routes };
}

test('filters the list by the kind of record', async () => {
  const { backend } = await openMissingRecords('cutout_photo');

  await selectOption('Cut-out 1');

  await waitFor(() =>
    expect(backend.getRequests('GET /missing-records').at(-1)?.params.group).toBe('cutout'),
  );
});

test('offers no action to a user who only audits', async () => {
  await openMissingRecords('cutout_photo', { canCompleteFile: false });

  expect(screen.queryByRole('button', { name: /^(Add|Waive):/ })).toBeNull();
});

test('fills a missing number', async () => {
  const { backend, routes } = await openMissingRecords('scrapping_number');
  await pressButton('Add: Scrapping certificate number');

  await fillField('Scrapping certificate number', 'CVS-7');
  await pressButton('Save');

  await screen.findByText('Record added');
  expect(backend.getBodies(routes.fill)).toMatchObject([{ number: 'CVS-7', reason: 'Missing record added' }]);
});

test('requires a photo for the cut-out', async () => {
  await openMissingRecords('cutout_photo');
  await pressButton('Add: Chassis cut-out photo');

  await pressButton('Save');

  expect(await screen.findByText('Add a photo')).toBeOnTheScreen();
});

test('uploads a PDF copy and leaves the issue date unchanged', async () => {
  const { backend, routes } = await openMissingRecords('scrapping_copy');
  await pressButton('Add: Copy of the scrapping certificate');

  await pressButton('PDF file');
  await screen.findByRole('button', { name: 'Remove Copy' });
  await pressButton('Save');

  await screen.findByText('Certificate saved');
  const [form] = backend.getBodies('POST /media') as FormData[];
  expect(backend.getBodies(routes.certificate)).toEqual([
    { id: expect.any(String), copyMediaId: form?.getAll('id')[0], reason: '' },
  ]);
});

test('explains a PDF that the server cannot open', async () => {
  const { backend, routes } = await openMissingRecords('scrapping_copy');
  backend.setError('POST /media', 422, { code: 'unsupported_media' });
  await pressButton('Add: Copy of the scrapping certificate');
  await pressButton('PDF file');
  await screen.findByRole('button', { name: 'Remove Copy' });

  await pressButton('Save');

  expect(await screen.findByText(/a PDF without a password/)).toBeOnTheScreen();
  expect(backend.getRequests(routes.certificate)).toEqual([]);
});

test('waives a record with a reason', async () => {
  const { backend, routes } = await openMissingRecords('cutout_photo');

  await pressButton('Waive: Chassis cut-out photo');
  await selectOption('Kept in the paper file');
  await pressButton('Waive record');

  await screen.findByText('Record waived');
  expect(backend.getBodies(routes.waiver)).toMatchObject([
    { isWaived: true, reason: 'Kept in the paper file' },
  ]);
});

test('does not call a vehicle with a missing record complete at closing', async () => {
  await openStageForm(buildStageDefinition('closed'), { missingRecords: ['scrapping_number'] });

  expect(screen.getByText('1 record is still missing')).toBeOnTheScreen();
  expect(screen.getByText('Scrapping certificate number')).toBeOnTheScreen();
  expect(screen.queryByText('Every stage is complete')).toBeNull();
});
