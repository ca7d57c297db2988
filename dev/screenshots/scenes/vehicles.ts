import { CERTIFICATE_IN_USE } from './stages';
import {
  addSteps,
  buildLoadingScene,
  buildQueryScenes,
  EMPTY_PAGE,
  type FeatureScenes,
  overrideResponse,
  type Scene,
} from '../scene';
import {
  awaitRequest,
  expectText,
  fillField,
  fillSearch,
  goOffline,
  pressButton,
  selectOption,
} from '../steps';

const list: Scene = { role: 'manager', path: '/vehicles' };
const vehicle: Scene = {
  role: 'manager',
  path: data => `/vehicles/${data.vehicleIdsByStage.documents_verified}`,
};
const booked: Scene = { role: 'telecaller', path: data => `/vehicles/${data.orders.booked.id}` };
const closed: Scene = { role: 'compliance', path: data => `/vehicles/${data.vehicleIdsByStage.closed}` };
const held: Scene = { role: 'compliance', path: data => `/vehicles/${data.heldVehicleId}` };
const long: Scene = { role: 'manager', path: data => `/vehicles/${data.orders.long.id}` };
const corrected: Scene = { role: 'compliance', path: data => `/vehicles/${data.orders.corrected.id}` };
const register: Scene = { role: 'compliance', path: '/more', steps: [pressButton('records.register.title')] };

const stageSheet = addSteps(list, pressButton('vehicles.list.stageFilter'));
const openMenu = pressButton('common.moreActions');
const holdSheet = addSteps(vehicle, openMenu, pressButton('orders.hold.action'));
const certificateSheet = addSteps(
  { ...vehicle, role: 'compliance' },
  pressButton('orders.certificate.title'),
);

export const vehicles = {
  Vehicles: {
    ...buildQueryScenes(list, '/vehicles'),
    empty: overrideResponse(list, '/vehicles', EMPTY_PAGE),
    noMatch: addSteps(list, awaitRequest(fillSearch('Zzyzx'))),
    long: addSteps(list, awaitRequest(fillSearch('CAW 880'))),
    unpaid: addSteps(list, selectOption('payments.unpaid')),
    stageSheet,
    scheduled: addSteps(stageSheet, selectOption('stages.names.pickup_scheduled')),
  },
  VehicleDetail: {
    ...buildQueryScenes({ ...vehicle, role: 'yard' }, '/vehicles/*'),
    loadingFromList: buildLoadingScene(
      addSteps({ ...list, role: 'telecaller' }, pressButton(/Maruti/)),
      '/vehicles/*',
    ),
    long,
    devanagari: { role: 'agent', path: data => `/vehicles/${data.orders.started.id}` },
    unbooked: { role: 'telecaller', path: data => `/vehicles/${data.orders.unbooked.id}` },
    booked,
    dropOff: overrideResponse(booked, '/vehicles/*', {
      patch: { isDropOff: true, pickups: [], canBookPickup: true },
    }),
    dropOffSheet: {
      role: 'telecaller',
      path: data => `/vehicles/${data.orders.unbooked.id}`,
      steps: [openMenu, pressButton('pickups.dropOff.title')],
    },
    receipt: { role: 'manager', path: data => `/vehicles/${data.vehicleIdsByStage.collected}` },
    overdue: { role: 'manager', path: data => `/vehicles/${data.overdueVehicleId}` },
    held,
    cancelled: { role: 'telecaller', path: data => `/vehicles/${data.orders.cancelled.id}` },
    closed,
    corrected,
    strikeSheet: addSteps(corrected, pressButton('vehicles.strike.action')),
    photoViewer: addSteps(vehicle, pressButton('media.kinds.photo')),
    menuSheet: addSteps(vehicle, openMenu),
    holdSheet,
    holdSheetInvalid: addSteps(holdSheet, pressButton('orders.hold.confirm')),
    releaseSheet: addSteps(held, pressButton('orders.release.action')),
    rollbackSheet: addSteps(vehicle, openMenu, pressButton('vehicles.rollback.action')),
    cancelSheet: addSteps(booked, openMenu, pressButton('orders.cancel.action')),
    cancelSheetPaid: addSteps(long, openMenu, pressButton('orders.cancel.action')),
    certificateSheet,
    certificateSheetInvalid: addSteps(certificateSheet, pressButton('orders.certificate.save')),
    certificateSheetDuplicate: addSteps(
      overrideResponse(certificateSheet, '/vehicles/*/deposit-certificate', CERTIFICATE_IN_USE),
      fillField('stages.fields.certificateNo', 'COD2026DL004417'),
      pressButton('orders.certificate.save'),
      expectText('errors.certificate_in_use'),
    ),
  },
  IdentityCorrection: { content: addSteps(corrected, openMenu, pressButton('vehicles.identity.action')) },
  VehicleHistory: {
    corrected: addSteps(corrected, openMenu, pressButton('vehicles.history.title')),
    content: addSteps(closed, openMenu, pressButton('vehicles.history.title')),
    long: addSteps(long, openMenu, pressButton('vehicles.history.title')),
  },
  VehicleRegister: {
    content: register,
    offline: addSteps(register, goOffline, pressButton('records.register.action')),
  },
} satisfies FeatureScenes;
