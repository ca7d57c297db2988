import { TASK_AND_HOME_TAGS } from './baseApi';
import { generatedApi } from './generated/api';
import { zBulkResult, zExportedFile, zMatchingLeadIds } from './generated/zod.gen';

// Thousands of leads take longer than the default timeout on a slow connection.
const BULK_TIMEOUT_MS = 120_000;
const CHANGED_TAGS = ['Lead', 'LeadList', ...TASK_AND_HOME_TAGS] as const;

function buildBulkRequest(action: string, body: object) {
  return { url: `/leads/bulk/${action}`, method: 'POST', body, timeout: BULK_TIMEOUT_MS };
}

const bulkLeadsApi = generatedApi.enhanceEndpoints({
  endpoints: {
    listMatchingLeadIds: { responseSchema: zMatchingLeadIds, keepUnusedDataFor: 0 },
    assignLeads: {
      query: ({ bulkAssignment }) => buildBulkRequest('assign', bulkAssignment),
      responseSchema: zBulkResult,
      invalidatesTags: CHANGED_TAGS,
    },
    markLeadsLost: {
      query: ({ bulkLoss }) => buildBulkRequest('mark-lost', bulkLoss),
      responseSchema: zBulkResult,
      invalidatesTags: CHANGED_TAGS,
    },
    exportLeads: {
      query: ({ leadSelection }) => buildBulkRequest('export', leadSelection),
      responseSchema: zExportedFile,
    },
  },
});

export const {
  useAssignLeadsMutation,
  useExportLeadsMutation,
  useListMatchingLeadIdsQuery,
  useMarkLeadsLostMutation,
} = bulkLeadsApi;
