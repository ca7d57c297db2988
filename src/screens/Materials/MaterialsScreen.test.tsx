import { act, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { v4 as generateUuid } from 'uuid';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { createDeferred } from '../../../dev/jest/createDeferred';
import {
  buildMaterialEntry,
  buildMaterialSummary,
  buildMaterialsUser,
} from '../../../dev/jest/factories/materials';
import { buildMedia } from '../../../dev/jest/factories/media';
import { buildPage } from '../../../dev/jest/factories/pages';
import { buildStageCatalog } from '../../../dev/jest/factories/stages';
import { renderApp } from '../../../dev/jest/renderApp';
import { fillField, pressButton, selectOption } from '../../../dev/jest/userActions';
import type { MaterialEntryDetail } from '../../services/generated/api';

const CREATE_ROUTE = 'POST /materials/entries';

async function openMaterials({
  summary = buildMaterialSummary(),
  entries = [] as MaterialEntryDetail[],
  profile = buildMaterialsUser(),
} = {}) {
  const backend = new FakeBackend()
    .setResponse('GET /materials/summary', summary)
    .setResponse('GET /materials/entries', buildPage(entries))
    .setResponse('GET /materials/recyclers', [
      { recyclerName: 'Bharat Steel', recyclerAuthorizationNo: 'HSPCB/1048' },
    ])
    .setResponse('GET /stages', buildStageCatalog([]))
    .setResponse('POST /media', buildMedia())
    .setResponse(CREATE_ROUTE, { id: generateUuid() });
  const testContext = await renderApp({ path: 'materials', profile, backend });
  await screen.findByText('2 vehicles dismantled');
  return testContext;
}

async function fillShipmentWithSlip() {
  await pressButton('Send out');
  await selectOption('Bharat Steel');
  await fillField('Steel and iron', '500');
  await pressButton('Take photo');
  await screen.findByRole('button', { name: /^Photo 1/ });
}

test('shows the share of the input that was weighed', async () => {
  await openMaterials();

  expect(screen.getByText('96% weighed')).toBeOnTheScreen();
});

test('warns of more out than in, with the negative figures', async () => {
  const summary = buildMaterialSummary(
    { closingGrams: -30_500 },
    { unaccountedGrams: -12_000, overdrawnMaterials: ['steel'] },
  );

  await openMaterials({ summary });

  expect(screen.getByText(/exceed the dismantled vehicles by 12 kg/)).toBeOnTheScreen();
  expect(screen.getByText('Steel and iron −30.5 kg')).toBeOnTheScreen();
});

test('offers no entry to a user who only views', async () => {
  await openMaterials({ profile: buildMaterialsUser({ canRecordMaterials: false }) });

  expect(screen.queryByRole('button', { name: /Add weights|Send out|Adjust stock/ })).toBeNull();
});

test('sends the typed weights as grams, without the blank and zero ones', async () => {
  const { backend } = await openMaterials();
  await pressButton('Add weights');

  await fillField('Steel and iron', '1,040.5');
  await fillField('Glass', '0');
  await fillField('Refrigerant', '०.४५');
  await pressButton('Save entry');

  await screen.findByText('Entry of 1,040.95 kg saved');
  expect(backend.getBodies(CREATE_ROUTE)).toMatchObject([
    {
      kind: 'recovery',
      date: null,
      vehicleId: null,
      weights: [
        { material: 'steel', weightGrams: 1_040_500 },
        { material: 'refrigerant', weightGrams: 450 },
      ],
    },
  ]);
});

test.each([
  ['', 'Enter at least one weight'],
  ['1040,5', 'Enter the weight in kg, such as 1,040'],
  ['9876543210', 'That is over 1,000 tonnes'],
])('rejects the weight "%s"', async (text, expectedMessage) => {
  await openMaterials();
  await pressButton('Add weights');

  await fillField('Tyres', text);
  await pressButton('Save entry');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('sends a stock count with its reason and a zero', async () => {
  const { backend } = await openMaterials({ profile: buildMaterialsUser({ canAdjustStock: true }) });
  await pressButton('Adjust stock');
  await pressButton(/Count the stock/);

  await fillField('Reason', 'Monthly count');
  await fillField('Glass', '0');
  await pressButton('Save entry');

  await screen.findByText('Entry of 0 kg saved');
  expect(backend.getBodies(CREATE_ROUTE)).toMatchObject([
    { kind: 'stock_count', note: 'Monthly count', weights: [{ material: 'glass', weightGrams: 0 }] },
  ]);
});

test('warns of a shipment that exceeds the stock', async () => {
  await openMaterials();
  await pressButton('Send out');

  await fillField('Steel and iron', '961');

  expect(await screen.findByText('That is more than is in stock')).toBeOnTheScreen();
});

test('sends an offline shipment with its slip after reconnecting', async () => {
  const { backend, platform } = await openMaterials();
  await fillShipmentWithSlip();
  await act(() => platform.connectivity.emit(false));
  await pressButton('Save entry');
  await screen.findByRole('button', { name: /Sent to Bharat Steel/ });

  await act(() => platform.connectivity.emit(true));

  await waitFor(() => expect(platform.fileStore.fileNames.size).toBe(0));
  const [form] = backend.getBodies('POST /media') as FormData[];
  expect(form?.getAll('vehicleId')).toEqual([]);
  expect(backend.getBodies(CREATE_ROUTE)).toMatchObject([
    { recyclerAuthorizationNo: 'HSPCB/1048', slipMediaId: form?.getAll('id')[0] },
  ]);
});

test('reopens a rejected shipment with its weights and slip', async () => {
  const { backend, platform } = await openMaterials();
  backend.setError(CREATE_ROUTE, 422, { code: 'date_in_future' });
  await fillShipmentWithSlip();
  await pressButton('Save entry');

  await pressButton(/1 not sent/);
  await pressButton('Edit');

  expect(await screen.findByLabelText('Steel and iron')).toHaveDisplayValue('500');
  expect(screen.getByRole('button', { name: /^Photo 1/ })).toBeOnTheScreen();
  expect(platform.fileStore.fileNames.size).toBe(1);
});

test('deletes the slip of a discarded form', async () => {
  const { platform } = await openMaterials();
  await fillShipmentWithSlip();

  await pressButton('Back');
  await pressButton('Discard');

  await waitFor(() => expect(platform.fileStore.fileNames.size).toBe(0));
});

describe('when Android destroys a shipment’s form while the camera is open', () => {
  const profile = buildMaterialsUser();
  const photo = {
    uri: 'file:///cache/slip.jpg',
    kind: 'photo',
    sizeBytes: 1000,
    durationSeconds: 0,
  } as const;

  async function interruptPick() {
    const testContext = await openMaterials({ profile });
    const { deepLinks, mediaPicker } = testContext.platform;
    const pick = createDeferred();
    mediaPicker.pickMedia.mockReturnValue(pick.promise);
    await pressButton('Send out');
    await selectOption('Bharat Steel');
    await fillField('Steel and iron', '500');
    await pressButton('Take photo');
    await screen.unmountAsync();
    deepLinks.getInitialUrl.mockResolvedValue(null);
    mediaPicker.recoverCapture.mockResolvedValue(photo);
    mediaPicker.deleteTemporaryFiles.mockImplementation(async () => {
      mediaPicker.recoverCapture.mockResolvedValue(null);
    });
    return { ...testContext, pick };
  }

  test('sends the typed values and the slip after the process was killed', async () => {
    const { backend, platform } = await interruptPick();
    await renderApp({ backend, platform, profile });
    await screen.findByRole('button', { name: /^Photo 1/ });

    await pressButton('Save entry');

    await waitFor(() =>
      expect(backend.getBodies(CREATE_ROUTE)).toMatchObject([
        {
          recyclerName: 'Bharat Steel',
          weights: [{ material: 'steel', weightGrams: 500_000 }],
          slipMediaId: expect.any(String),
        },
      ]),
    );
  });

  test('shows the typed values and the slip after only the activity was destroyed', async () => {
    const { App, pick } = await interruptPick();

    await act(async () => pick.resolve({ files: [photo] }));
    await renderAsync(<App />);

    expect(await screen.findByRole('button', { name: /^Photo 1/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Steel and iron')).toHaveDisplayValue('500');
  });

  test('deletes the recovered slip when the form is discarded', async () => {
    const { backend, platform } = await interruptPick();
    await renderApp({ backend, platform, profile });
    await screen.findByRole('button', { name: /^Photo 1/ });

    await pressButton('Back');
    await pressButton('Discard');

    await waitFor(() => expect(platform.fileStore.fileNames.size).toBe(0));
  });
});

test('voids an entry with a reason', async () => {
  const entry = buildMaterialEntry();
  const voidRoute = `POST /materials/entries/${entry.id}/void` as const;
  const { backend } = await openMaterials({ entries: [entry] });
  backend.setResponse(voidRoute, { id: generateUuid() });
  await pressButton(/Sent to Bharat Steel/);

  await pressButton('Void entry');
  await selectOption('Wrong weight');
  await pressButton('Void entry');

  await screen.findByText('Entry voided');
  expect(backend.getBodies(voidRoute)).toMatchObject([{ reason: 'Wrong weight' }]);
});
