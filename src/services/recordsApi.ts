import { TASK_AND_HOME_TAGS } from './baseApi';
import { generatedApi } from './generated/api';
import { zErasureDetail, zExportedFile, zListRecentErasuresResponse } from './generated/zod.gen';

// A file of a few megabytes takes longer than the default timeout on a slow connection.
export const DOWNLOAD_TIMEOUT_MS = 120_000;

export const ERASURE_TAGS = [
  'Inbox',
  'Lead',
  'LeadList',
  'Pickup',
  'Vehicle',
  'VehicleList',
  ...TASK_AND_HOME_TAGS,
] as const;

export const recordsApi = generatedApi.enhanceEndpoints({
  endpoints: {
    exportAuditFile: {
      query: ({ vehicleId }) => ({
        url: `/vehicles/${vehicleId}/audit-file`,
        method: 'POST',
        timeout: DOWNLOAD_TIMEOUT_MS,
      }),
      responseSchema: zExportedFile,
    },
    exportVehicleRegister: {
      query: ({ registerQuery }) => ({
        url: '/vehicle-register',
        method: 'POST',
        body: registerQuery,
        timeout: DOWNLOAD_TIMEOUT_MS,
      }),
      responseSchema: zExportedFile,
    },
    exportReceipt: { responseSchema: zExportedFile },
    eraseCustomer: { invalidatesTags: ERASURE_TAGS },
    getLeadErasure: { responseSchema: zErasureDetail },
    listRecentErasures: { responseSchema: zListRecentErasuresResponse },
  },
});

export const {
  useEraseCustomerMutation,
  useExportAuditFileMutation,
  useExportReceiptMutation,
  useExportVehicleRegisterMutation,
  useGetLeadErasureQuery,
} = recordsApi;
