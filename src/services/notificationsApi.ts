import { generatedApi, type NotificationPage } from './generated/api';
import {
  zListNotificationSettingsResponse,
  zListPendingPushesResponse,
  zListRemindersResponse,
  zNotificationPage,
  zUnreadSummary,
} from './generated/zod.gen';
import { omitUnknownItems } from './omitUnknownItems';
import { type Cursor, cursorPaginationOptions } from './pagination';

export const notificationsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getUnreadSummary: { responseSchema: zUnreadSummary, providesTags: ['Inbox'] },
      markNotificationsRead: { invalidatesTags: ['Inbox'] },
      listNotificationSettings: {
        responseSchema: omitUnknownItems(zListNotificationSettingsResponse),
        providesTags: ['NotificationSetting'],
      },
      updateNotificationSetting: {
        // A refetch after a success would revert another switch whose update is still in flight.
        invalidatesTags: (_result, error) => (error ? ['NotificationSetting'] : []),
        // Update the cache optimistically, so that the switch does not wait for the response.
        async onQueryStarted({ kind, notificationSettingUpdate }, { dispatch, queryFulfilled }) {
          const patch = dispatch(
            generatedApi.util.updateQueryData('listNotificationSettings', undefined, settings =>
              settings.map(setting =>
                setting.kind === kind ? { kind, ...notificationSettingUpdate } : setting,
              ),
            ),
          );
          await queryFulfilled.catch(patch.undo);
        },
      },
      listPendingPushes: { responseSchema: zListPendingPushesResponse },
      listReminders: { responseSchema: omitUnknownItems(zListRemindersResponse) },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listNotificationPages: build.infiniteQuery<NotificationPage, void, Cursor>({
        query: ({ pageParam }) => ({ url: '/notifications', params: { cursor: pageParam } }),
        infiniteQueryOptions: cursorPaginationOptions,
        responseSchema: zNotificationPage,
        providesTags: ['Inbox'],
      }),
    }),
  });

export const {
  useGetUnreadSummaryQuery,
  useListNotificationPagesInfiniteQuery,
  useListNotificationSettingsQuery,
  useMarkNotificationsReadMutation,
  useUpdateNotificationSettingMutation,
} = notificationsApi;
