import {
  addSteps,
  buildErrorResponse,
  buildErrorScene,
  type FeatureScenes,
  overrideResponse,
  type Scene,
} from '../scene';
import { expectText, fillField, pressButton } from '../steps';

const UPDATE_REQUIRED = buildErrorResponse(426, { code: 'app_update_required' });

const more: Scene = { role: 'admin', path: '/more' };
const rateLimitedSignIn = overrideResponse(
  { role: null, path: '/' },
  '/auth/login',
  buildErrorResponse(429, { code: 'rate_limited', retryAfterSeconds: 400 }),
);

export const operations = {
  LeadDetail: {
    erasureReport: overrideResponse(
      { role: 'admin', path: data => `/leads/${data.erasedLeadId}` },
      '/leads/*/erasure',
      {
        patch: {
          maskedRecordCount: 3,
          keptRecordCount: 2,
          keptVehicles: [{ id: '7b0e4d5c-3f0a-4c57-9a55-0d6a1c2b3e4f', registrationNumber: 'HR26AK7310' }],
        },
      },
    ),
    erasureUnavailable: {
      role: 'admin',
      path: data => `/leads/${data.orders.cancelled.leadId}`,
      steps: [pressButton('common.moreActions')],
    },
  },
  More: {
    serverLoading: overrideResponse(more, '/server-status', 'pending'),
    serverError: buildErrorScene(more, '/server-status'),
    serverWarnings: overrideResponse(more, '/server-status', {
      patch: { lastBackupAt: null, isBackupOverdue: true, freeDiskBytes: 1_840_000_000, isDiskLow: true },
    }),
    storageFailure: overrideResponse(more, '/server-status', {
      patch: { missingFileCount: 12, freeDiskBytes: null },
    }),
  },
  SignIn: {
    rateLimited: addSteps(
      rateLimitedSignIn,
      fillField('account.signIn.email', 'priya@example.com'),
      fillField('account.signIn.password', 'wrong-password'),
      pressButton('account.signIn.title'),
    ),
  },
  UpdateRequired: {
    content: addSteps(
      overrideResponse({ role: 'agent', path: '/home' }, '/me', UPDATE_REQUIRED),
      expectText('operations.update.title'),
    ),
  },
} satisfies FeatureScenes;
