import {
  type FigureRecordPage,
  generatedApi,
  type ListFigureRecordsApiArg,
  type ReportDefinition,
  type ReportResult,
  type SavedReportPage,
} from './generated/api';
import {
  zDashboard,
  zFigureRecordPage,
  zListStaffPerformanceResponse,
  zReportExport,
  zReportOptions,
  zReportResult,
  zSavedReportDetail,
  zSavedReportPage,
} from './generated/zod.gen';
import { omitUnknownItems } from './omitUnknownItems';
import { type Cursor, cursorPaginationOptions, MAX_SHORT_LIST_PAGES, type PageFilters } from './pagination';
import { allowReceipt } from './writeReceipt';

/** The records show customers' names, so an erasure must refetch them with every other `LeadList`. */
const FIGURE_RECORDS_TAG = { type: 'LeadList', id: 'figureRecords' } as const;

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
      listFigureRecordPages: build.infiniteQuery<
        FigureRecordPage,
        PageFilters<ListFigureRecordsApiArg>,
        Cursor
      >({
        query: ({ queryArg, pageParam }) => ({
          url: '/reports/records',
          params: { ...queryArg, cursor: pageParam },
        }),
        infiniteQueryOptions: cursorPaginationOptions,
        responseSchema: zFigureRecordPage,
        // A tick would refetch every page of a long list.
        providesTags: list => [
          FIGURE_RECORDS_TAG,
          ...((list?.pages.length ?? 0) <= MAX_SHORT_LIST_PAGES ? (['Dashboard'] as const) : []),
        ],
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
  useListFigureRecordPagesInfiniteQuery,
  useListSavedReportPagesInfiniteQuery,
  useListStaffPerformanceQuery,
  useUpdateSavedReportMutation,
} = reportsApi;
