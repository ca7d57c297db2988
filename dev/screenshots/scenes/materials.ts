import type { MaterialSummary, StockFlow } from '../../../src/services/generated/api';
import {
  addSteps,
  buildQueryScenes,
  EMPTY_PAGE,
  type FeatureScenes,
  overrideResponse,
  type Scene,
} from '../scene';
import {
  expectText,
  fillField,
  getSamplePath,
  goOffline,
  pickFiles,
  pressButton,
  selectOption,
} from '../steps';

const overview: Scene = { role: 'manager', path: '/materials' };
const massFlow = addSteps(
  overview,
  selectOption('reports.range.short.thisQuarter'),
  pressButton('materials.flow.title'),
);
const entries = addSteps(overview, pressButton('materials.seeAll'));
const entrySheet = addSteps(entries, pressButton(/Kiran Metal Works/));
const recoveryForm = addSteps({ ...overview, role: 'yard' }, pressButton('materials.form.titles.recovery'));
const shipmentForm = addSteps(overview, pressButton('materials.form.titles.shipment'));

const NO_FLOW: StockFlow = {
  openingGrams: 0,
  recoveredGrams: 0,
  adjustedGrams: 0,
  sentGrams: 0,
  closingGrams: 0,
};
const EMPTY_SUMMARY: MaterialSummary = {
  range: { startDate: '2026-06-01', endDate: '2026-06-30' },
  vehicleCount: 0,
  inputWeightKg: 0,
  categories: [],
  materials: [],
  totals: NO_FLOW,
  unaccountedGrams: 0,
  overdrawnMaterials: [],
};
const OVERDRAWN_FLOW = { ...NO_FLOW, recoveredGrams: 860_000, sentGrams: 1_200_000, closingGrams: -340_000 };
const OVERDRAWN_SUMMARY: MaterialSummary = {
  ...EMPTY_SUMMARY,
  vehicleCount: 1,
  inputWeightKg: 740,
  materials: [{ ...OVERDRAWN_FLOW, material: 'steel', group: 'steel' }],
  totals: OVERDRAWN_FLOW,
  unaccountedGrams: -120_000,
  overdrawnMaterials: ['steel'],
};

export const materials = {
  Materials: {
    ...buildQueryScenes(overview, '/materials/summary'),
    empty: {
      ...overview,
      responses: {
        '/materials/summary': { status: 200, body: EMPTY_SUMMARY },
        '/materials/entries': EMPTY_PAGE,
      },
    },
    warnings: overrideResponse(overview, '/materials/summary', { status: 200, body: OVERDRAWN_SUMMARY }),
    adjustMenu: addSteps(overview, pressButton('materials.form.adjust')),
    pending: addSteps(
      recoveryForm,
      goOffline,
      fillField('materials.names.steel', '480'),
      pressButton('materials.form.save'),
      expectText('queue.pending'),
    ),
  },
  MassFlow: { content: massFlow, offline: addSteps(massFlow, goOffline) },
  MaterialEntries: {
    content: entries,
    empty: addSteps(entries, selectOption('materials.entries.kinds.existing_stock')),
    ofVehicle: {
      role: 'yard',
      path: data => `/vehicles/${data.vehicleIdsByStage.dismantled}`,
      steps: [pressButton('materials.entries.ofVehicle')],
    },
    entrySheet,
    voidSheet: addSteps(entrySheet, pressButton('materials.void.action')),
  },
  MaterialEntryForm: {
    recovery: recoveryForm,
    vehicleSheet: addSteps(recoveryForm, pressButton('materials.form.vehicle')),
    shipmentInvalid: addSteps(shipmentForm, pressButton('materials.form.save')),
    shipmentOverStock: addSteps(
      shipmentForm,
      selectOption(/Bharat Steel/),
      fillField('materials.names.steel', '98,000'),
      pressButton('media.gallery'),
      pickFiles(getSamplePath('weighbridge-slip.jpg')),
    ),
    stockCount: addSteps(
      overview,
      pressButton('materials.form.adjust'),
      pressButton('materials.form.titles.stock_count'),
    ),
  },
} satisfies FeatureScenes;
