import type { Home, Role } from '../../../src/services/generated/api';
import { LONG_STAFF_NAME } from '../longText';
import {
  addSteps,
  buildErrorScene,
  buildLoadingScene,
  buildQueryScenes,
  EMPTY_PAGE,
  type FeatureScenes,
  overrideResponse,
  type Scene,
} from '../scene';
import { goOffline } from '../steps';

const NO_WORK: Partial<Home> = {
  counts: { pickups: 0, followUps: 0, vehicles: 0, tasks: 0, teamTasks: 0, mentions: 0 },
  pickups: [],
  followUps: [],
  vehicles: [],
  tasks: [],
  teamTasks: [],
  mentions: [],
};

function openHome(role: Role): Scene {
  return { role, path: '/home' };
}

function openSection(
  role: Role,
  section: 'followUps' | 'mentions' | 'pickups' | 'teamTasks' | 'waiting',
): Scene {
  return addSteps(openHome(role), (app, t) =>
    app.pressButton(t('home.seeAllLabel', { title: t(`home.titles.${section}`) })),
  );
}

// The saved work would fill the list before its own response.
const followUps = overrideResponse(openSection('telecaller', 'followUps'), '/offline/work', 'pending');

export const home = {
  Home: {
    telecaller: openHome('telecaller'),
    agent: openHome('agent'),
    yard: openHome('yard'),
    compliance: openHome('compliance'),
    manager: openHome('manager'),
    admin: openHome('admin'),
    setup: overrideResponse(openHome('admin'), '/home', {
      patch: {
        ...NO_WORK,
        dayFigures: null,
        setupProgress: { missingRoles: ['yard', 'compliance'], hasRates: true, hasLeads: false },
      },
    }),
    long: overrideResponse(openHome('admin'), '/me', { patch: { name: LONG_STAFF_NAME } }),
    loading: buildLoadingScene(openHome('agent'), '/home'),
    empty: overrideResponse(openHome('agent'), '/home', { patch: NO_WORK }),
    error: buildErrorScene(openHome('agent'), '/home'),
    offline: addSteps(openHome('agent'), goOffline),
    managerOffline: addSteps(openHome('manager'), goOffline),
  },
  HomeSection: {
    ...buildQueryScenes(followUps, '/home/follow-ups'),
    empty: overrideResponse(followUps, '/home/follow-ups', EMPTY_PAGE),
    pickups: openSection('agent', 'pickups'),
    vehicles: openSection('yard', 'waiting'),
    teamTasks: openSection('manager', 'teamTasks'),
    mentions: openSection('compliance', 'mentions'),
  },
} satisfies FeatureScenes;
