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
import { omitUnknownItems } from './omitUnknownItems';
import { type Cursor, cursorPaginationOptions } from './pagination';
import { allowReceipt } from './writeReceipt';

const savedReportSchema = omitUnknownItems(zSavedReportDetail);
// A report whose metrics were all chosen in a newer app cannot be run.
const savedReportPageSchema = omitUnknownItems(zSavedReportPage).transform(page => ({
  ...page,
  items: page.items.filter(report => report.metrics.length > 0),
}));

export const reportsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getDashboard: { responseSchema: omitUnknownItems(zDashboard), providesTags: ['Dashboard'] },
      listStaffPerformance: { responseSchema: zListStaffPerformanceResponse, providesTags: ['Dashboard'] },
      getReportOptions: { responseSchema: omitUnknownItems(zReportOptions) },
      exportReport: { responseSchema: zReportExport },
      getSavedReport: { responseSchema: savedReportSchema },
      createSavedReport: {
        responseSchema: allowReceipt(zSavedReportDetail),
        invalidatesTags: ['SavedReportList'],
      },
      updateSavedReport: { responseSchema: savedReportSchema, invalidatesTags: ['SavedReportList'] },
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
        responseSchema: savedReportPageSchema,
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
