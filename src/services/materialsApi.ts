import { generatedApi } from './generated/api';
import type { ListMaterialEntriesApiArg, MaterialEntryPage } from './generated/api';
import {
  zExportedFile,
  zListRecyclersResponse,
  zMaterialEntryPage,
  zMaterialSummary,
  zWriteReceipt,
} from './generated/zod.gen';
import { type Cursor, cursorPaginationOptions, getListTags, type PageFilters } from './pagination';
import { DOWNLOAD_TIMEOUT_MS } from './recordsApi';

export const materialsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getMaterialSummary: {
        responseSchema: zMaterialSummary,
        // The input weight comes from the dismantled vehicles.
        providesTags: ['Materials', ...getListTags('VehicleList')],
      },
      listRecyclers: { responseSchema: zListRecyclersResponse, providesTags: ['Materials'] },
      createMaterialEntry: { responseSchema: zWriteReceipt, invalidatesTags: ['Materials'] },
      voidMaterialEntry: { responseSchema: zWriteReceipt, invalidatesTags: ['Materials'] },
      exportMassFlow: {
        query: ({ requestedRange }) => ({
          url: '/materials/export',
          method: 'POST',
          body: requestedRange,
          timeout: DOWNLOAD_TIMEOUT_MS,
        }),
        responseSchema: zExportedFile,
        // The screen must show the figures of the file, even if it has missed an event.
        invalidatesTags: ['Materials'],
      },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listMaterialEntryPages: build.infiniteQuery<
        MaterialEntryPage,
        PageFilters<ListMaterialEntriesApiArg>,
        Cursor
      >({
        query: ({ queryArg, pageParam }) => ({
          url: '/materials/entries',
          params: { ...queryArg, cursor: pageParam },
        }),
        infiniteQueryOptions: cursorPaginationOptions,
        responseSchema: zMaterialEntryPage,
        providesTags: ['Materials'],
      }),
    }),
  });

export const {
  useExportMassFlowMutation,
  useGetMaterialSummaryQuery,
  useListMaterialEntryPagesInfiniteQuery,
  useListRecyclersQuery,
  useVoidMaterialEntryMutation,
} = materialsApi;
