import { v4 as generateUuid } from 'uuid';

import { buildPage } from './pages';
import { buildStageCatalog } from './stages';
import { buildHome } from './tasks';
import type { OfflineReference, OfflineWork, StageDefinition } from '../../../src/services/generated/api';
import { FakeBackend } from '../FakeBackend';

export function buildOfflineWork(overrides: Partial<OfflineWork> = {}): OfflineWork {
  const { leads = [], tasks = [], pickups = [], vehicles = [] } = overrides;
  return {
    digests: {},
    lostIds: [],
    workIds: [...leads, ...tasks, ...pickups, ...vehicles].map(({ id }) => id),
    leads,
    tasks,
    pickups,
    vehicles,
    assignedPickupPage: buildPage([]),
    dueFollowUpPage: buildPage([]),
    queuedVehiclePage: buildPage([]),
    unreadMentionPage: buildPage([]),
    notificationPage: buildPage([]),
    notificationSettings: [],
    ...overrides,
  };
}

function buildOfflineReference(stages: StageDefinition[]): OfflineReference {
  return {
    digests: {},
    rates: [],
    vehicleModels: [],
    stageCatalog: buildStageCatalog(stages),
    followUpRules: [
      { id: generateUuid(), onOutcome: null, delayHours: 1, active: true },
      { id: generateUuid(), onOutcome: 'reached', delayHours: 72, active: true },
    ],
    users: [],
    leadPage: buildPage([]),
    taskPage: buildPage([]),
    vehiclePage: buildPage([]),
    vehicleCounts: {
      totalCount: 0,
      overdueCount: 0,
      cancelledCount: 0,
      heldCount: 0,
      unpaidCount: null,
      unpaidPaise: null,
      stages: [],
    },
  };
}

/** Makes `backend` answer Home and the two requests that save the user's work. */
export function serveOfflineWork(
  backend: FakeBackend,
  work: Partial<OfflineWork>,
  home = buildHome(),
  stages: StageDefinition[] = [],
): FakeBackend {
  return backend
    .setResponse('GET /home', home)
    .setResponse('GET /offline/reference', buildOfflineReference(stages))
    .setResponse('POST /offline/work', buildOfflineWork(work));
}
