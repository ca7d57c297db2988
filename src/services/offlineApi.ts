import { generatedApi } from './generated/api';
import { zOfflineReference, zOfflineWork } from './generated/zod.gen';

// A whole day's work takes longer than the default timeout on a slow connection.
const WORK_TIMEOUT_MS = 60_000;

export const offlineApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getOfflineReference: { responseSchema: zOfflineReference },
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
