import { generatedApi } from './generated/api';
import type { IncompleteVehiclePage, ListIncompleteVehiclesApiArg, MediaDetail } from './generated/api';
import {
  zExportedFile,
  zIncompleteVehicleCounts,
  zIncompleteVehiclePage,
  zLeadPapers,
  zMediaDetail,
  zVehicleDetail,
} from './generated/zod.gen';
import { type Cursor, cursorPaginationOptions, getListTags, type PageFilters } from './pagination';
import { DOWNLOAD_TIMEOUT_MS } from './recordsApi';
import { getVehicleTags } from './vehiclesApi';

const complianceApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getLeadPapers: {
        responseSchema: zLeadPapers,
        // Compliance receives the events of the vehicle, but not those of its lead.
        providesTags: (papers, _error, { leadId }) => [
          { type: 'Lead', id: leadId },
          ...(papers?.vehicleId ? [{ type: 'Vehicle', id: papers.vehicleId } as const] : []),
        ],
        // The form reads its initial values once, so it must not start from an earlier response.
        keepUnusedDataFor: 0,
      },
      updateLeadPapers: {
        responseSchema: zLeadPapers,
        invalidatesTags: (_papers, _error, { leadId }) => [
          { type: 'Lead', id: leadId },
          'Home',
          'Pickup',
          'VehicleList',
        ],
      },
      countIncompleteVehicles: {
        responseSchema: zIncompleteVehicleCounts,
        providesTags: getListTags('VehicleList'),
      },
      updateCertificate: { responseSchema: zVehicleDetail, invalidatesTags: getVehicleTags },
      fillMissingRecord: { responseSchema: zVehicleDetail, invalidatesTags: getVehicleTags },
      setWaiver: { responseSchema: zVehicleDetail, invalidatesTags: getVehicleTags },
      exportCertificateCopy: {
        query: ({ vehicleId, certificateKind }) => ({
          url: `/vehicles/${vehicleId}/certificates/${certificateKind}/export`,
          method: 'POST',
          timeout: DOWNLOAD_TIMEOUT_MS,
        }),
        responseSchema: zExportedFile,
      },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listIncompleteVehiclePages: build.infiniteQuery<
        IncompleteVehiclePage,
        PageFilters<ListIncompleteVehiclesApiArg>,
        Cursor
      >({
        query: ({ queryArg, pageParam }) => ({
          url: '/missing-records',
          params: { ...queryArg, cursor: pageParam },
        }),
        infiniteQueryOptions: cursorPaginationOptions,
        responseSchema: zIncompleteVehiclePage,
        providesTags: list => getListTags('VehicleList', list),
      }),
      uploadMediaForm: build.mutation<MediaDetail, FormData>({
        query: form => ({ url: '/media', form }),
        responseSchema: zMediaDetail,
      }),
    }),
  });

export const {
  useCountIncompleteVehiclesQuery,
  useExportCertificateCopyMutation,
  useFillMissingRecordMutation,
  useGetLeadPapersQuery,
  useListIncompleteVehiclePagesInfiniteQuery,
  useSetWaiverMutation,
  useUpdateCertificateMutation,
  useUpdateLeadPapersMutation,
  useUploadMediaFormMutation,
} = complianceApi;
