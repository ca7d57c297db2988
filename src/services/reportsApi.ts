import {
  generatedApi,
  type ReportDefinition,
  type ReportResult,
  type SavedReportPage,
} from './generated/api';
import {
  zDashboard,
  zListStaffPerformanceResponse,
  zReportExport,
  zReportOptions,
  zReportResult,
  zSavedReportDetail,
  zSavedReportPage,
} from './generated/zod.gen';
import { type Cursor, cursorPaginationOptions } from './pagination';
import { allowReceipt } from './writeReceipt';

export const reportsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getDashboard: { responseSchema: zDashboard, providesTags: ['Dashboard'] },
      listStaffPerformance: { responseSchema: zListStaffPerformanceResponse, providesTags: ['Dashboard'] },
      getReportOptions: { responseSchema: zReportOptions },
      exportReport: { responseSchema: zReportExport },
      getSavedReport: { responseSchema: zSavedReportDetail },
      createSavedReport: {
        responseSchema: allowReceipt(zSavedReportDetail),
        invalidatesTags: ['SavedReportList'],
      },
      updateSavedReport: { responseSchema: zSavedReportDetail, invalidatesTags: ['SavedReportList'] },
      deleteSavedReport: { invalidatesTags: ['SavedReportList'] },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      // The generator makes every POST a mutation, but this one only reads.
      getReportResult: build.query<ReportResult, ReportDefinition>({
        query: definition => ({ url: '/reports/run', method: 'POST', body: definition }),
        responseSchema: zReportResult,
      }),
      listSavedReportPages: build.infiniteQuery<SavedReportPage, void, Cursor>({
        query: ({ pageParam }) => ({ url: '/saved-reports', params: { cursor: pageParam } }),
        infiniteQueryOptions: cursorPaginationOptions,
        responseSchema: zSavedReportPage,
        providesTags: ['SavedReportList'],
      }),
    }),
  });

export const {
  useCreateSavedReportMutation,
  useDeleteSavedReportMutation,
  useExportReportMutation,
  useGetDashboardQuery,
  useGetReportOptionsQuery,
  useGetReportResultQuery,
  useGetSavedReportQuery,
  useListSavedReportPagesInfiniteQuery,
  useListStaffPerformanceQuery,
  useUpdateSavedReportMutation,
} = reportsApi;
