import {
  addSteps,
  buildErrorScene,
  buildLoadingScene,
  buildQueryScenes,
  EMPTY_ARRAY,
  type FeatureScenes,
  overrideResponse,
  type Scene,
} from '../scene';
import { awaitRequest, fillSearch, goOffline, pressButton, selectOption } from '../steps';

const pickup: Scene = { role: 'agent', path: data => `/pickups/${data.orders.booked.pickupId}` };
const longPickup: Scene = { role: 'agent', path: data => `/pickups/${data.orders.long.pickupId}` };
const failedPickup: Scene = { role: 'telecaller', path: data => `/pickups/${data.orders.failed.pickupId}` };
const failureSheet = addSteps(pickup, pressButton('pickups.failure.action'));
const startAttempt = addSteps(pickup, pressButton('pickups.detail.start'));
const booking: Scene = {
  role: 'telecaller',
  path: data => `/vehicles/${data.orders.unbooked.id}`,
  steps: [pressButton('pickups.book')],
};
const localitySheet = addSteps(booking, pressButton('pickups.form.locality'));
const board: Scene = { role: 'telecaller', path: '/pickup-board' };
const vehicleSheet = addSteps(board, pressButton('pickups.board.freeSlot'));

export const pickups = {
  PickupBoard: {
    ...buildQueryScenes(board, '/pickup-board'),
    noAgents: overrideResponse(board, '/pickup-board', { patch: { agents: [], unbookedCount: 0 } }),
    vehicleSheet,
    vehicleSheetEmpty: overrideResponse(vehicleSheet, '/pickup-board', {
      patch: { unbookedVehicles: [], unbookedCount: 0 },
    }),
    moveSheet: addSteps(board, pressButton(/8 8 0 1/)),
    dateSheet: addSteps(board, pressButton('pickups.board.chooseDay')),
  },
  PickupDetail: {
    ...buildQueryScenes(pickup, '/pickups/*'),
    loadingFromList: buildLoadingScene(
      {
        role: 'telecaller',
        path: data => `/vehicles/${data.orders.booked.id}`,
        steps: [pressButton(/Imran Khan/)],
      },
      '/pickups/*',
    ),
    telecaller: { ...pickup, role: 'telecaller' },
    long: longPickup,
    started: { role: 'agent', path: data => `/pickups/${data.orders.started.pickupId}` },
    failed: failedPickup,
    collectedFromTask: {
      role: 'agent',
      path: '/tasks',
      steps: [
        selectOption('tasks.statuses.done'),
        pressButton('tasks.automaticTitles.pickup'),
        pressButton('tasks.detail.openPickup'),
      ],
    },
    cancelled: { role: 'agent', path: data => `/pickups/${data.orders.cancelled.pickupId}` },
    interactionSheet: addSteps(pickup, pressButton('interactions.log')),
    failureSheet,
    failureSheetInvalid: addSteps(failureSheet, pressButton('pickups.failure.confirm')),
    locationDeniedSheet: { ...startAttempt, device: { locationState: 'permissionDenied' } },
    locationOffSheet: { ...startAttempt, device: { locationState: 'servicesDisabled' } },
    locationTimeoutSheet: { ...startAttempt, device: { locationState: 'timeout' } },
  },
  BookPickup: {
    blank: booking,
    fromBoard: addSteps(vehicleSheet, pressButton('pickups.board.waiting')),
    rebooking: addSteps(failedPickup, pressButton('pickups.book')),
    invalid: addSteps(booking, pressButton('pickups.book')),
    offline: addSteps(booking, goOffline),
    agentsLoading: buildLoadingScene(booking, '/pickups/agents'),
    agentsError: buildErrorScene(booking, '/pickups/agents'),
    noAgents: overrideResponse(booking, '/pickups/agents', EMPTY_ARRAY),
    dateSheet: addSteps(booking, pressButton('pickups.form.date')),
    localitySheet,
    localitySheetLoading: buildLoadingScene(localitySheet, '/localities'),
    localitySheetError: buildErrorScene(localitySheet, '/localities'),
    localitySheetNoMatch: addSteps(localitySheet, awaitRequest(fillSearch('Zzyzx'))),
  },
  EditPickup: {
    content: addSteps({ ...pickup, role: 'telecaller' }, pressButton('pickups.form.editTitle')),
    long: addSteps({ ...longPickup, role: 'telecaller' }, pressButton('pickups.form.editTitle')),
  },
} satisfies FeatureScenes;
