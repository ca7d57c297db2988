import { generatedApi } from './generated/api';
import { zOfflineReference, zOfflineWork } from './generated/zod.gen';

// A whole day's work takes longer than the default timeout on a slow connection.
const WORK_TIMEOUT_MS = 60_000;

export const offlineApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getOfflineReference: {
      // The server expects a repeated parameter without brackets.
      query: params => ({ url: '/offline/reference', params, paramsSerializer: { indexes: null } }),
      responseSchema: zOfflineReference,
    },
    loadOfflineWork: {
      query: ({ offlineWorkQuery }) => ({
        url: '/offline/work',
        method: 'POST',
        body: offlineWorkQuery,
        timeout: WORK_TIMEOUT_MS,
      }),
      responseSchema: zOfflineWork,
    },
  },
});
